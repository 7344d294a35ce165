// A view is `{ scale, x, y }`. Its offset and every point are fractions of the pane, measured from its centre,
// so that one view serves panes of any size. Gestures call the worklets among these on the UI thread.

export const WHOLE = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

export function within(value, low, high) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** How much of the pane's width and height the whole pictures of these `shapes` (width by height) cover together. */
export function coverOf(pane, shapes) {
  if (!pane || shapes.includes(null)) return { x: 1, y: 1 };
  const relative = shapes.map((shape) => shape / (pane.width / pane.height));
  return { x: Math.min(1, Math.max(...relative)), y: Math.min(1, 1 / Math.min(...relative)) };
}

/** Moves the picture, but never so far that its edge leaves the pane's. */
export function panned(view, by, cover) {
  'worklet';
  const along = (axis) => {
    const slack = Math.max(0, (view.scale * cover[axis] - 1) / 2);
    return within(view[axis] + by[axis], -slack, slack);
  };
  return { scale: view.scale, x: along('x'), y: along('y') };
}

/** Scales the picture so that what is under `focus` stays there. */
export function zoomed(view, factor, focus, cover) {
  'worklet';
  const scale = within(view.scale * factor, 1, MAX_SCALE);
  const growth = scale / view.scale - 1;
  return panned(
    { ...view, scale },
    { x: (view.x - focus.x) * growth, y: (view.y - focus.y) * growth },
    cover,
  );
}
