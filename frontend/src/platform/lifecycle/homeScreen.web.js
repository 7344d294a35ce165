import { createObservable } from '../../utils/observable';
import { hasMouse } from '../inputs/pointer.web';

function offerByHand() {
  const { userAgent, serviceWorker } = navigator;
  // An Android app's embedded browser has service workers, but no way back to the page except through that app.
  if (!serviceWorker || !window.indexedDB || userAgent.includes('; wv)')) return { way: 'otherBrowser' };
  if (hasMouse() || matchMedia('(display-mode: standalone)').matches) return null;
  // An iPad calls itself a Macintosh.
  return { way: /iPhone|iPad|Macintosh/.test(userAgent) ? 'shareSheet' : 'menu' };
}

/** Null, or the `way` onto the home screen: `shareSheet`, `menu`, `otherBrowser`, or `prompt` with its function. */
export const homeScreenOffer = createObservable(offerByHand());

/** Call it at launch: a browser offers its own prompt once, and early. */
export function watchInstallPrompt() {
  window.addEventListener('appinstalled', () => homeScreenOffer.set(null));
  window.addEventListener('beforeinstallprompt', (event) => {
    // A computer has no home screen.
    if (!homeScreenOffer.get()) return;
    event.preventDefault();
    homeScreenOffer.set({ way: 'prompt', prompt: () => event.prompt() });
  });
}
