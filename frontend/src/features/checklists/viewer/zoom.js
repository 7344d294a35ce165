// A view is `{ scale, x, y }`. Its offset and every point are fractions of the pane, measured from its centre,
// so that one view serves panes of any size.

export const WHOLE = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

export const within = (value, low, high) => Math.min(high, Math.max(low, value));

/** Moves the picture, but never so far that its edge leaves the pane's. */
export function panned({ scale, x, y }, by) {
  const slack = (scale - 1) / 2;
  return { scale, x: within(x + by.x, -slack, slack), y: within(y + by.y, -slack, slack) };
}

/** Scales the picture so that what is under `focus` stays there. */
export function zoomed(view, factor, focus = WHOLE) {
  const scale = within(view.scale * factor, 1, MAX_SCALE);
  const growth = scale / view.scale - 1;
  return panned({ ...view, scale }, { x: (view.x - focus.x) * growth, y: (view.y - focus.y) * growth });
}
