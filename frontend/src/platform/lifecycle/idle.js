/** Does `work` once the app has nothing else to do, or after `timeout` at the latest. Returns a function that cancels it. */
export function whenIdle(work, timeout) {
  const request = requestIdleCallback(work, { timeout });
  return () => cancelIdleCallback(request);
}
