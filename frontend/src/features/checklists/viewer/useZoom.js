import { useState } from 'react';
import { panned, WHOLE, zoomed } from './zoom';

const STEP = 1.5;
const DOUBLE_TAP_SCALE = 2.5;
const PAN_KEYS = {
  ArrowLeft: { x: 0.1, y: 0 },
  ArrowRight: { x: -0.1, y: 0 },
  ArrowUp: { x: 0, y: 0.1 },
  ArrowDown: { x: 0, y: -0.1 },
};
const SIDEWAYS_KEYS = { ArrowLeft: -1, ArrowRight: 1 };

/** One zoom for any number of panes. While there is nothing to pan, left and right go to `onSideways(±1)`. */
export function useZoom(onSideways) {
  const [view, setView] = useState(WHOLE);
  const isZoomed = view.scale > 1;
  const scaleBy = (factor, focus) => setView((current) => zoomed(current, factor, focus));
  const panBy = (distance) => setView((current) => panned(current, distance));
  const zoomIn = () => scaleBy(STEP);
  const zoomOut = () => scaleBy(1 / STEP);
  const reset = () => setView(WHOLE);

  function actionOf(key) {
    if (isZoomed && PAN_KEYS[key]) return () => panBy(PAN_KEYS[key]);
    if (SIDEWAYS_KEYS[key]) return () => onSideways(SIDEWAYS_KEYS[key]);
    return { '+': zoomIn, '=': zoomIn, '-': zoomOut, 0: reset }[key];
  }

  function onKeyDown(event) {
    const action = !event.ctrlKey && !event.metaKey && !event.altKey && actionOf(event.key);
    if (!action) return;
    event.preventDefault();
    action();
  }

  const toggleAt = (focus) => (isZoomed ? reset() : scaleBy(DOUBLE_TAP_SCALE, focus));
  return { view, isZoomed, scaleBy, panBy, zoomIn, zoomOut, reset, toggleAt, onKeyDown };
}
