// Safari cannot tell when it is idle, so there a pause stands in for it.
const PAUSE = 200;

export function whenIdle(work, timeout) {
  if (!window.requestIdleCallback) {
    const timer = setTimeout(work, PAUSE);
    return () => clearTimeout(timer);
  }
  const request = requestIdleCallback(work, { timeout });
  return () => cancelIdleCallback(request);
}
