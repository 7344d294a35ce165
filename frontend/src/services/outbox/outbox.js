// The signed-in user's outbox, joined to the device and the server.
import { isUnsent } from '../../outbox/order';
import { createOutbox } from '../../outbox/outbox';
import { OUTBOX_PREFIX } from '../../outbox/store';
import { newId } from '../../platform/device/ids';
import { storage } from '../../platform/storage/storage';
import { onOtherTab, tellOtherTabs, withLock } from '../../platform/storage/tabs';
import { createObservable } from '../../utils/observable';
import { api, isServerReachable, isServerStillDown } from '../server/api';
import { uploadPhoto } from '../photos/photos';
import { refreshAfterQuietWrite } from '../server/refreshing';
import { serverNow } from '../server/serverClock';
import { onSessionEnd } from '../session/session';

const link = {
  send: (request) => api.request(request),
  upload: uploadPhoto,
  isStillDown: isServerStillDown,
  isReachable: () => isServerReachable(),
};

const clock = {
  now: () => Date.now(),
  serverNow,
  after(delay, work) {
    const timer = setTimeout(work, delay);
    return () => clearTimeout(timer);
  },
};

/** The open outbox's entries, oldest first. One that is on its way has the state `sending`. */
export const outboxEntries = createObservable([]);

let outbox = null;

export async function openOutbox(userId) {
  const onWrite = () => tellOtherTabs('outbox');
  const opened = createOutbox({
    userId,
    storage,
    link,
    clock,
    withLock,
    newId,
    onWrite,
    onSent: refreshAfterQuietWrite,
  });
  const isSending = (entry) => entry.state === 'waiting' && opened.sending.get().includes(entry.clientId);
  const publish = () =>
    outbox === opened &&
    outboxEntries.set(
      opened.entries.get().map((entry) => (isSending(entry) ? { ...entry, state: 'sending' } : entry)),
    );

  outbox = opened;
  opened.entries.subscribe(publish);
  opened.sending.subscribe(publish);
  await opened.open();
}

/** Queues a write. Resolves with the entry once it is stored, and rejects with `storage_full`. */
export const enqueue = (kind, payload, options) => outbox.add(kind, payload, options);
export const editEntry = (clientId, payload) => outbox.edit(clientId, payload);
export const retryEntries = (clientId) => outbox.retry(clientId);
export const withdrawEntry = (clientId) => outbox.withdraw(clientId);
export const discardEntry = (clientId) => outbox.discard(clientId);
export const hurryOutbox = () => outbox?.hurry();

/** Every entry on the device, whoever it belongs to, as `[key, entry]`. */
export const storedEntries = () => storage.entries(OUTBOX_PREFIX);

export async function entriesOfOthers(userId) {
  return (await storedEntries()).filter(([key]) => !key.startsWith(`${OUTBOX_PREFIX}${userId}:`));
}

export async function removeSentEntries() {
  for (const [key, entry] of await storedEntries()) if (!isUnsent(entry)) await storage.remove(key);
}

onOtherTab('outbox', () => outbox?.refresh());

onSessionEnd(() => {
  outbox?.stop();
  outbox = null;
  outboxEntries.set([]);
});
