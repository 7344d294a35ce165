/** Known before the first screen, which then need not be rendered twice. */
export const startsConnected = navigator.onLine;

export function onConnectivityHint(handler) {
  const report = () => handler(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
