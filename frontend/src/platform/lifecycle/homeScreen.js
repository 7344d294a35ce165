import { createObservable } from '../../utils/observable';

/** How the web app gets onto this device's home screen. The phone app is there already. */
export const homeScreenOffer = createObservable(null);
