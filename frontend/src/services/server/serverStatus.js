// What the app and its requests tell each other. It stands apart from api.js, so that the first screen can be drawn without axios.
import { startsConnected } from '../../platform/device/connectivity';
import { createObservable } from '../../utils/observable';

/** The server words checklists, titles and files in this language. */
export const replyLanguage = createObservable(null);

/** Whether the server answered the last time that it was asked. */
export const isOnline = createObservable(startsConnected);

/** The id of the last session whose token the server turned down. */
export const rejectedSession = createObservable(null);
