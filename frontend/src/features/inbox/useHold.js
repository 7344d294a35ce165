import { useEffect, useRef, useState } from 'react';

const AIMING_TIME = 1000;
const NEAR_TOP = 24;

/** A list `isHeld` while it is scrolled down, under a finger, or under a mouse that has just moved. */
export function useHold() {
  const [isScrolled, setScrolled] = useState(false);
  const [isAimedAt, setAimedAt] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  function grab() {
    clearTimeout(timer.current);
    setAimedAt(true);
  }

  function letGoSoon() {
    grab();
    timer.current = setTimeout(() => setAimedAt(false), AIMING_TIME);
  }

  return {
    isHeld: isScrolled || isAimedAt,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NEAR_TOP),
    handlers: {
      onTouchStart: grab,
      onTouchEnd: letGoSoon,
      onTouchCancel: letGoSoon,
      onPointerMove: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && letGoSoon(),
    },
    release() {
      setScrolled(false);
      setAimedAt(false);
    },
  };
}
