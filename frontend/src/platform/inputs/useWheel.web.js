import { useEffect, useEffectEvent } from 'react';

/** Calls `onWheel({ distance, x, y })` for the mouse wheel, or a pinch on a touchpad, over the view in `ref`. */
export function useWheel(ref, onWheel) {
  const handle = useEffectEvent((event) => {
    event.preventDefault();
    const { left, top } = ref.current.getBoundingClientRect();
    // A pinch arrives as small steps of the wheel with Ctrl held.
    const distance = event.deltaY * (event.ctrlKey ? 5 : 1);
    onWheel({ distance, x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => {
    const view = ref.current;
    const listener = (event) => handle(event);
    // React's own listener is passive, and could not keep the page from zooming as well.
    view.addEventListener('wheel', listener, { passive: false });
    return () => view.removeEventListener('wheel', listener);
  }, [ref]);
}
