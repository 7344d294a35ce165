import { createObservable } from '../utils/observable.js';

export const OUTBOX_PREFIX = 'outbox:';

const byPosition = (one, other) => one.position - other.position;

/** One user's entries, one storage key each. Storage is the truth, since another tab may change it. */
export function createStore({ userId, storage, withLock, onWrite }) {
  const prefix = `${OUTBOX_PREFIX}${userId}:`;
  const entries = createObservable([]);
  // Progress that a full disk refused. Sending must go on, because sending is what frees the disk.
  const unsaved = new Map();

  const withUnsaved = (entry) => ({ ...entry, ...unsaved.get(entry.clientId) });
  const others = (clientId) => entries.get().filter((entry) => entry.clientId !== clientId);
  const show = (list) => entries.set(list.sort(byPosition));

  async function load() {
    const stored = (await storage.entries(prefix)).map(([, entry]) => withUnsaved(entry)).sort(byPosition);
    // Usually nothing has changed, and then no screen needs to re-render.
    if (JSON.stringify(stored) !== JSON.stringify(entries.get())) entries.set(stored);
    return entries.get();
  }

  async function put(entry) {
    await storage.set(prefix + entry.clientId, entry);
    unsaved.delete(entry.clientId);
    show([...others(entry.clientId), entry]);
    onWrite();
  }

  async function remove(clientId) {
    await storage.remove(prefix + clientId);
    show(others(clientId));
    onWrite();
  }

  /** Runs `work` while nobody else, in any tab, changes the outbox. */
  const change = (work) => withLock('outbox', () => work({ load, put, remove }));

  /** Notes progress on an entry. Returns the entry, or null when it was discarded or replaced meanwhile. */
  const note = (clientId, changes) =>
    change(async () => {
      const stored = await storage.get(prefix + clientId);
      if (!stored) {
        show(others(clientId));
        return null;
      }
      const entry = { ...withUnsaved(stored), ...changes };
      await put(entry).catch(() => {
        unsaved.set(clientId, { ...unsaved.get(clientId), ...changes });
        show([...others(clientId), entry]);
      });
      return entry;
    });

  return { entries, change, note, reload: () => change(load) };
}
