// What the last requests found out. It stands apart from api.js, so that the first screen can be drawn without axios.
import { createObservable } from '../utils/observable';

/** Whether the server answered the last time that it was asked. */
export const isOnline = createObservable(true);

/** The id of the last session whose token the server turned down. */
export const rejectedSession = createObservable(null);
