import { DAY } from '@tenant-housing/common/rules/dates';
import { AppError } from '../utils/AppError.js';
import { localPhotosIn } from '../utils/localPhotos.js';
import { createObservable } from '../utils/observable.js';
import { isUnsent, isUrgent, replacedBy } from './order.js';
import { createSender } from './sender.js';
import { createStore } from './store.js';

// A sent entry is kept for a while, so that a screen can still lay it over data fetched before it was sent.
const SENT_ENTRIES = { keptFor: 7 * DAY, atMost: 200 };

const UNTRIED = { state: 'waiting', attempts: 0, retryAt: 0, lastError: null, wasRefused: false };

/** The payload's photos, with the keys of those that an entry has uploaded already. */
function photosOf(payload, entries) {
  const localPhotoPaths = localPhotosIn(payload);
  const known = Object.assign({}, ...entries.map((entry) => entry.uploaded));
  const uploaded = localPhotoPaths.filter((photo) => known[photo]).map((photo) => [photo, known[photo]]);
  return { localPhotoPaths, uploaded: Object.fromEntries(uploaded) };
}

/**
 * One user's outbox. Its I/O is injected:
 *   storage   get, set, remove, entries
 *   link      send(request), upload(photo), isReachable(), and isStillDown(), which asks only during an outage
 *   clock     now(), after(delay, work) → cancel, and serverNow() for the time that screens show
 */
export function createOutbox({ userId, storage, link, clock, withLock, newId, onWrite, onSent }) {
  const store = createStore({ userId, storage, withLock, onWrite });
  const sending = createObservable([]);
  const onSending = (clientId, isSending) =>
    sending.set(isSending ? [...sending.get(), clientId] : sending.get().filter((id) => id !== clientId));

  const shared = { store, link, clock, withLock, onSending, onSent };
  const senders = [
    createSender({ ...shared, name: 'outbox-urgent', takes: isUrgent }),
    createSender({ ...shared, name: 'outbox-ordinary', takes: (entry) => !isUrgent(entry) }),
  ];
  const run = () => Promise.all(senders.map((sender) => sender.run()));
  const hurry = () => Promise.all(senders.map((sender) => sender.hurry()));

  async function save(work) {
    const result = await store.change(work).catch((cause) => {
      throw cause instanceof AppError ? cause : new AppError('storage_full', { cause });
    });
    run();
    return result;
  }

  /** Resolves once the entry is safely stored. `label` is shown in the outbox, and is not sent. */
  const add = (kind, payload, { label } = {}) =>
    save(async ({ load, put, remove }) => {
      const entries = await load();
      const entry = {
        ...UNTRIED,
        ...photosOf(payload, entries),
        clientId: newId(),
        kind,
        payload,
        label,
        // Not the time, which the user can turn back.
        position: (entries.at(-1)?.position ?? 0) + 1,
        createdAt: clock.serverNow().toISOString(),
      };
      const replaced = replacedBy(entry, entries);
      await put(entry);
      // Should this fail, both are sent, in order.
      if (replaced) await remove(replaced.clientId).catch(() => {});
      return entry;
    });

  const edit = (clientId, payload) =>
    save(async ({ load, put }) => {
      const entries = await load();
      const entry = entries.find((other) => other.clientId === clientId);
      if (!entry?.wasRefused) throw new AppError('not_editable');
      await put({ ...entry, ...UNTRIED, ...photosOf(payload, entries), payload });
    });

  /** Takes back an entry that is certain not to have reached the server. */
  const withdraw = (clientId) =>
    save(async ({ load, remove }) => {
      const entry = (await load()).find((other) => other.clientId === clientId);
      if (entry?.mayBeStored) throw new AppError('not_editable');
      await remove(clientId);
    });

  /** Tries again at once: one entry that needs attention, or with no `clientId` all of them. */
  async function retry(clientId) {
    await save(async ({ load, put }) => {
      const stuck = (await load()).filter((entry) => entry.state === 'attention');
      for (const entry of stuck.filter((other) => !clientId || other.clientId === clientId)) {
        await put({ ...entry, ...UNTRIED });
      }
    });
    await hurry();
  }

  const forgetOldSent = () =>
    store.change(async ({ load, remove }) => {
      const sent = (await load()).filter((entry) => !isUnsent(entry)).reverse();
      const isOld = (entry, index) =>
        index >= SENT_ENTRIES.atMost || Math.abs(clock.now() - entry.sentAt) > SENT_ENTRIES.keptFor;
      for (const entry of sent.filter(isOld)) await remove(entry.clientId);
    });

  return {
    entries: store.entries,
    sending,
    open: forgetOldSent,
    add,
    edit,
    retry,
    withdraw,
    discard: (clientId) => save(({ remove }) => remove(clientId)),
    /** Catches up with what another tab wrote. */
    refresh: () => store.reload().then(run),
    /** Cuts a backoff short, as when the network returns. */
    hurry,
    stop: () => senders.forEach((sender) => sender.stop()),
  };
}
