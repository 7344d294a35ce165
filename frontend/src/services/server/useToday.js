import { dateIn, endOfDay, MINUTE } from '@tenant-housing/common/rules/dates';
import { useSyncExternalStore } from 'react';
import { onForeground } from '../../platform/lifecycle/foreground';
import { installation } from '../installation';
import { clockOffset, serverNow } from './serverClock';

/** The server's midnight may come a moment after ours. */
export const MIDNIGHT_LAG = 3000;

const today = () => dateIn(installation.get().timeZone, serverNow());

function subscribe(onChange) {
  let timer;
  function check() {
    onChange();
    clearTimeout(timer);
    const untilMidnight = Date.parse(endOfDay(installation.get().timeZone, today())) - serverNow();
    // Timers stand still while a device sleeps, and know nothing of a clock that is set.
    timer = setTimeout(check, Math.min(untilMidnight, MINUTE));
  }
  check();
  const stops = [onForeground(check), clockOffset.subscribe(check), installation.subscribe(check)];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

/** Today's date in the operator's zone, by the server's clock. It changes at midnight. */
export const useToday = () => useSyncExternalStore(subscribe, today);

/** Returns a function that stops it. */
export function onNewDay(handler) {
  let known = today();
  return subscribe(() => {
    if (today() !== known) handler();
    known = today();
  });
}
