import { onForeground } from './foreground';

/** Keeps the app on the device for use offline. Calls `onReady(reload)` when a newer release is there too. */
export function watchReleases(onReady) {
  if (__DEV__) return () => {};
  const { serviceWorker } = navigator;
  let runningRelease = serviceWorker.controller;
  serviceWorker.oncontrollerchange = () => {
    if (runningRelease) onReady(() => location.reload());
    runningRelease = serviceWorker.controller;
  };
  // This fails without a connection, and is tried again at the next return to the app.
  const check = () =>
    serviceWorker
      .register('/app/service-worker.js')
      .then((registration) => registration?.update())
      .catch(() => {});
  check();
  // The bare address lies outside the worker's scope, and offline leads here only by a remembered redirect.
  fetch('/', { redirect: 'manual' }).catch(() => {});
  return onForeground(check);
}
