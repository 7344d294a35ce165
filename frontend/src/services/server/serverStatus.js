// State that the app shares with its HTTP client. It is outside api.js, so that the first screen renders without axios.
import { startsConnected } from '../../platform/device/connectivity';
import { createObservable } from '../../utils/observable';

/** The server gives checklists, titles and files in this language. */
export const replyLanguage = createObservable(null);

/** Whether the server answered the last time that it was asked. */
export const isOnline = createObservable(startsConnected);

/** The id of the last session whose token the server turned down. */
export const rejectedSession = createObservable(null);
