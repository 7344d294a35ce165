import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { coverOf, panned, WHOLE, zoomed } from './zoom';

const STEP = 1.5;
const DOUBLE_TAP_SCALE = 2.5;
const PAN_KEYS = {
  ArrowLeft: { x: 0.1, y: 0 },
  ArrowRight: { x: -0.1, y: 0 },
  ArrowUp: { x: 0, y: 0.1 },
  ArrowDown: { x: 0, y: -0.1 },
};
const SIDEWAYS_KEYS = { ArrowLeft: -1, ArrowRight: 1 };

/**
 * One zoom for the `photos` on show, in panes of one size.
 * Gestures move `view` without rendering, and set `restingScale` when they end.
 * While there is nothing to pan, left and right go to `onSideways(±1)`.
 */
export function useZoom(photos, onSideways) {
  const view = useSharedValue(WHOLE);
  const [restingScale, setRestingScale] = useState(1);
  const [size, setSize] = useState(null);
  const [shapes, setShapes] = useState({});
  const cover = coverOf(
    size,
    photos.map((photo) => shapes[photo] ?? null),
  );
  const noteShape = (photo, { width, height }) =>
    setShapes((known) => ({ ...known, [photo]: width / height }));

  function show(next) {
    view.set(next);
    setRestingScale(next.scale);
  }

  const scaleBy = (factor, focus = WHOLE) => show(zoomed(view.get(), factor, focus, cover));
  const panBy = (distance) => show(panned(view.get(), distance, cover));
  const zoomIn = () => scaleBy(STEP);
  const zoomOut = () => scaleBy(1 / STEP);
  const reset = () => show(WHOLE);

  function actionOf(key) {
    if (restingScale > 1 && PAN_KEYS[key]) return () => panBy(PAN_KEYS[key]);
    if (SIDEWAYS_KEYS[key]) return () => onSideways(SIDEWAYS_KEYS[key]);
    return { '+': zoomIn, '=': zoomIn, '-': zoomOut, 0: reset }[key];
  }

  function onKeyDown(event) {
    const action = !event.ctrlKey && !event.metaKey && !event.altKey && actionOf(event.key);
    if (!action) return;
    event.preventDefault();
    action();
  }

  const toggleAt = (focus) => (restingScale > 1 ? reset() : scaleBy(DOUBLE_TAP_SCALE, focus));
  return {
    view,
    cover,
    restingScale,
    setRestingScale,
    size,
    setSize,
    noteShape,
    zoomIn,
    zoomOut,
    reset,
    toggleAt,
    onKeyDown,
  };
}
