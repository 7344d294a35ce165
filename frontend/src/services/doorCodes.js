// The codes on this device. They are in memory and in one encrypted record, and nowhere else.
import { MINUTE } from '@tenant-housing/common/rules/dates';
import { onForeground } from '../platform/lifecycle/foreground';
import { onOtherTab, tellOtherTabs } from '../platform/storage/tabs';
import { createLocks } from '../utils/locks';
import { createObservable } from '../utils/observable';
import { sealedStorage } from './session/privateStorage';
import { clockOffset, serverNow } from './server/serverClock';
import { onSessionEnd, session } from './session/session';

const NAME = 'codes';
const UNREAD = { isRead: false, isStored: true, checkedAt: null, codes: [] };

/** `codes` has `{ stayId, lapsesAt, doorCode, entranceCode, wifiPassword }` for each stay whose window is open. */
export const heldCodes = createObservable(UNREAD);

const withLock = createLocks();

// The time when the codes arrived, beside a monotonic timer, which setting the phone's clock does not move.
let lastKnown = { time: 0, stopwatch: 0 };
const now = () => Math.max(serverNow(), lastKnown.time + performance.now() - lastKnown.stopwatch);

const isCurrent = ({ lapsesAt }) => now() < Date.parse(lapsesAt);

const store = () =>
  withLock(NAME, async () => {
    const held = heldCodes.get();
    const { isRead, checkedAt, codes } = held;
    if (!isRead) return;
    const writing = codes.length ? sealedStorage.set(NAME, { checkedAt, codes }) : sealedStorage.remove(NAME);
    // A locked keychain or a full disk: `syncCodes` tries again.
    const isStored = await writing.then(
      () => true,
      () => false,
    );
    if (heldCodes.get() === held && isStored !== held.isStored) heldCodes.set({ ...held, isStored });
  });

function hold(checkedAt, codes) {
  lastKnown = { time: serverNow().getTime(), stopwatch: performance.now() };
  heldCodes.set({ ...heldCodes.get(), isRead: true, checkedAt, codes: codes.filter(isCurrent) });
}

/** Replaces all that the device holds with what a Home reply holds, which may be nothing. */
export async function keepCodesOf(stays) {
  const codes = stays
    .filter((stay) => stay.doorCode)
    .map(({ id, doorCodeLapsesAt, doorCode, entranceCode, wifiPassword }) => ({
      stayId: id,
      lapsesAt: doorCodeLapsesAt,
      doorCode,
      entranceCode,
      wifiPassword,
    }));
  hold(serverNow().toISOString(), codes);
  await store();
  if (heldCodes.get().isStored) tellOtherTabs(NAME);
}

/** Takes up the stored record, which another tab may have replaced, and clears it of what has lapsed. */
async function read() {
  const sessionId = session.get().id;
  const held = heldCodes.get();
  const { checkedAt = null, codes = [] } = (await withLock(NAME, () => sealedStorage.get(NAME))) ?? {};
  // A reply that came meanwhile is newer.
  if (heldCodes.get() !== held || session.get().id !== sessionId) return;
  if (!held.isRead || checkedAt !== held.checkedAt) hold(checkedAt, codes);
  if (heldCodes.get().codes.length < codes.length) await store();
}

/** Reads the codes if that is still to do, wipes those that have lapsed, and stores what could not be stored. */
export async function syncCodes() {
  const held = heldCodes.get();
  // A locked keychain throws, and is asked again at the next turn.
  if (!held.isRead) return read().catch(() => {});
  const codes = held.codes.filter(isCurrent);
  const hasLapsed = codes.length < held.codes.length;
  if (hasLapsed) heldCodes.set({ ...held, codes });
  if (!held.isStored) await store();
  // A tab that has slept must not wipe a later code that another tab has stored.
  else if (hasLapsed) await read().catch(store);
}

/** Syncs the codes now, when one lapses, and whenever the time may have jumped. Returns a function that stops it. */
export function watchCodes() {
  let timer;
  function wait() {
    clearTimeout(timer);
    const untilLapses = heldCodes.get().codes.map(({ lapsesAt }) => Date.parse(lapsesAt) - now());
    timer = setTimeout(tend, Math.min(MINUTE, ...untilLapses));
  }
  function tend() {
    syncCodes();
    wait();
  }
  const stops = [
    heldCodes.subscribe(wait),
    onForeground(tend),
    clockOffset.subscribe(tend),
    onOtherTab(NAME, () => read().catch(() => {})),
  ];
  tend();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}

onSessionEnd(() => heldCodes.set(UNREAD));
