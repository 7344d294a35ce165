import { onForeground } from './foreground';
import { reloadApp } from './reload';

/** Up to 1.2.0 the scope was /app/. That worker goes once `root` can take its place. */
async function replaceNarrowScope(root) {
  const nearest = await navigator.serviceWorker.getRegistration('/app/');
  if (root.active && nearest && nearest.scope !== root.scope) await nearest.unregister();
}

async function register() {
  // The root scope lets the server's bare address open the app offline.
  const registration = await navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' });
  registration.installing?.addEventListener('statechange', () => replaceNarrowScope(registration));
  await replaceNarrowScope(registration);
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
  const check = () => register().catch(() => {});
  check();
  return onForeground(check);
}
