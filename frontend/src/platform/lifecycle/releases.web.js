import { onForeground } from './foreground';
import { reloadApp } from './reload';

async function register(serviceWorker) {
  // The root scope lets the server's bare address open the app offline.
  const registration = await serviceWorker.register('/app/service-worker.js', { scope: '/' });
  // Up to 1.2.0 the scope was /app/. That worker goes once this one can take its place.
  const nearest = await serviceWorker.getRegistration('/app/');
  if (registration.active && nearest.scope !== registration.scope) await nearest.unregister();
  await registration.update();
}

/** Keeps the app on the device for use offline. Calls `onReady(reload)` when a newer release is there too. */
export function watchReleases(onReady) {
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return () => {};
  let runningRelease = serviceWorker.controller;
  serviceWorker.oncontrollerchange = () => {
    if (runningRelease) onReady(reloadApp);
    runningRelease = serviceWorker.controller;
  };
  // This fails without a connection, and is tried again at the next return to the app.
  const check = () => register(serviceWorker).catch(() => {});
  check();
  return onForeground(check);
}
