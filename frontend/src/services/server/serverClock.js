import { storage } from '../../platform/storage/storage';
import { createObservable } from '../../utils/observable';

const KEY = 'clockOffset';
const NETWORK_JITTER = 2000;

/** How far the server's clock is ahead of the device's, in milliseconds. */
export const clockOffset = createObservable(0);

/** The time by the server's clock, as of the last reply. Use it for all that is sent or decided by time. */
export const serverNow = () => new Date(Date.now() + clockOffset.get());

export function noteServerTime(instant) {
  const offset = Date.parse(instant) - Date.now();
  if (Math.abs(offset - clockOffset.get()) > NETWORK_JITTER) {
    clockOffset.set(offset);
    storage.set(KEY, offset).catch(() => {});
  }
}

export const restoreServerClock = async () => clockOffset.set((await storage.get(KEY)) ?? 0);
