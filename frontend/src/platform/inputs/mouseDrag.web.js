// Dragging with a mouse. Touch is left alone, so that it scrolls.
const CLICK_SLACK = 4;
const EDGE = { height: 16, scrollStep: 6 };

/** Props for a view that can be dragged over. */
export const dropTarget = (id) => ({ dataSet: { dropTarget: id } });

export const scrollIntoView = (view) => void view?.scrollIntoView({ block: 'nearest' });

const targetAround = (element) => element?.closest('[data-drop-target]');
const scrollerOf = (element) =>
  getComputedStyle(element).overflowY === 'auto' ? element : scrollerOf(element.parentElement);

// Releasing over the same element would also click it.
function swallowClick() {
  const swallow = (event) => event.stopPropagation();
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}

// It listens on the window, since a long list removes the source when that scrolls away.
function follow(press, { onMove, onDrop, onCancel }) {
  const origin = targetAround(press.target);
  const scroller = scrollerOf(origin);
  const { left } = origin.getBoundingClientRect();
  const listeners = new AbortController();
  let [pointer, targetId, phase] = [press, origin.dataset.dropTarget, 'pressed'];

  function report() {
    targetId =
      targetAround(document.elementFromPoint(pointer.clientX, pointer.clientY))?.dataset.dropTarget ??
      targetId;
    onMove({ fromX: press.clientX - left, x: pointer.clientX - left, targetId });
  }

  function everyFrame() {
    if (phase !== 'dragging') return;
    const { top, bottom } = scroller.getBoundingClientRect();
    const isOnOwnRow = targetAround(document.elementFromPoint(pointer.clientX, pointer.clientY)) === origin;
    if (!isOnOwnRow && pointer.clientY < top + EDGE.height) scroller.scrollTop -= EDGE.scrollStep;
    if (!isOnOwnRow && pointer.clientY > bottom - EDGE.height) scroller.scrollTop += EDGE.scrollStep;
    report();
    requestAnimationFrame(everyFrame);
  }

  function cancel() {
    phase = 'over';
    onCancel();
  }

  const listen = (type, listener) =>
    window.addEventListener(type, listener, { capture: true, signal: listeners.signal });
  listen('pointermove', (event) => {
    pointer = event;
    if (
      phase !== 'pressed' ||
      Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY) < CLICK_SLACK
    )
      return;
    phase = 'dragging';
    everyFrame();
  });
  listen('keydown', ({ key }) => key === 'Escape' && cancel());
  listen('pointercancel', () => {
    listeners.abort();
    cancel();
  });
  listen('pointerup', () => {
    listeners.abort();
    if (phase !== 'pressed') swallowClick();
    if (phase !== 'dragging') return;
    phase = 'over';
    report();
    onDrop();
  });
}

/**
 * Props for a view inside a `dropTarget` in a scrolling list. `onMove({ fromX, x, targetId })` runs once a frame, with
 * positions from the targets' left edge, and is followed by `onDrop()` or `onCancel()`.
 */
export const dragSource = (handlers) => ({
  onPointerDown(event) {
    if (event.pointerType !== 'mouse' || event.button !== 0 || event.ctrlKey) return;
    event.stopPropagation();
    follow(event.nativeEvent, handlers);
  },
});
