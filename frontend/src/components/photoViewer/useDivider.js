import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { within } from './zoom';

const STEP = 0.05;

/** A place across the pane, from 0 to 1. Gestures move `position` without rendering, and call `restAt` when they end. */
export function useDivider() {
  const position = useSharedValue(0.5);
  const [restingPosition, setRestingPosition] = useState(0.5);

  function restAt(place) {
    const inside = within(place, 0, 1);
    position.set(inside);
    setRestingPosition(inside);
  }

  return { position, restingPosition, restAt, step: (steps) => restAt(position.get() + steps * STEP) };
}
