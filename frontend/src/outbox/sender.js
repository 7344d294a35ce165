import { AppError } from '../utils/AppError.js';
import { localPhotoId, mapPhotos } from '../utils/localPhotos.js';
import { afterFailure, backoffLeft } from './failures.js';
import { KINDS } from './kinds.js';
import { firstInLine } from './order.js';

const AFTER_STORAGE_FAILURE = 30_000;

/** Only our server knows the clientId, so a captive portal's 200 does not pass for a receipt. */
function echoed(reply, clientId) {
  if (reply?.clientId !== clientId) throw new AppError('offline');
  return reply;
}

/** Sends the entries that `takes` accepts, one at a time and oldest first, from one tab at a time. */
export function createSender({ name, takes, store, link, clock, withLock, onSending, onSent }) {
  let isStopped = false;
  // Null until a backoff is cut short. From then on, only the entries that have failed since keep theirs.
  let triedSinceHurry = null;
  let queuedRun = null;
  let cancelTimer = () => {};

  async function deliver(first) {
    const { clientId } = first;
    let entry = first;
    for (const photo of first.localPhotoPaths.filter((path) => !first.uploaded[path])) {
      const { key } = echoed(await link.upload(photo), localPhotoId(photo));
      entry = await store.note(clientId, { uploaded: { ...entry.uploaded, [photo]: key } });
      if (!entry || isStopped) return;
    }
    // A tried entry can no longer be withdrawn, so none is tried during a known outage.
    if (await link.isStillDown()) throw new AppError('offline');
    entry = await store.note(clientId, { mayBeStored: true });
    if (!entry || isStopped) return;

    const payload = mapPhotos(entry.payload, (photo) => entry.uploaded[photo] ?? photo);
    const request = KINDS[entry.kind].request(payload);
    const data = { ...request.data, clientId, writtenAt: entry.createdAt };
    const reply = echoed(await link.send({ ...request, data }), clientId);
    await store.note(clientId, { state: 'sent', sentAt: clock.now(), recordId: reply.id, lastError: null });
    onSent();
  }

  /** A restore or pruning can take an uploaded photo from the server. The device still has it. */
  async function deliverWithNewKeys({ clientId, localPhotoPaths }, error) {
    if (error.code !== 'unknown_photo' || localPhotoPaths.length === 0) throw error;
    const entry = await store.note(clientId, { uploaded: {}, mayBeStored: false });
    if (entry && !isStopped) await deliver(entry);
  }

  async function attempt(entry) {
    onSending(entry.clientId, true);
    try {
      await deliver(entry).catch((error) => deliverWithNewKeys(entry, error));
    } catch (error) {
      // An ended session is no fault of the entry, which waits for the next sign-in.
      if (error.status === 401 || error.code === 'session_ended') isStopped = true;
      if (isStopped) return;
      if (KINDS[entry.kind].obsoleteOn?.includes(error.code)) {
        await store.change(({ remove }) => remove(entry.clientId));
        return onSent();
      }
      const serverIsThere = error.code !== 'offline' || (await link.isReachable());
      await store.note(entry.clientId, afterFailure(entry, error, { now: clock.now(), serverIsThere }));
    } finally {
      onSending(entry.clientId, false);
    }
  }

  function runIn(delay) {
    cancelTimer();
    if (!isStopped) cancelTimer = clock.after(delay, run);
  }

  async function drain() {
    queuedRun = null;
    cancelTimer();
    if (!isStopped) await store.reload();
    while (!isStopped) {
      const entry = firstInLine(store.entries.get().filter(takes));
      if (!entry) break;
      const wait = triedSinceHurry?.has(entry.clientId) === false ? 0 : backoffLeft(entry, clock.now());
      if (wait > 0) return runIn(wait);
      triedSinceHurry?.add(entry.clientId);
      await attempt(entry);
    }
    triedSinceHurry = null;
  }

  /** Resolves when all that can go now has been tried. */
  function run() {
    queuedRun ??= withLock(name, drain).catch(() => runIn(AFTER_STORAGE_FAILURE));
    return queuedRun;
  }

  function hurry() {
    triedSinceHurry = new Set();
    return run();
  }

  function stop() {
    isStopped = true;
    cancelTimer();
  }

  return { run, hurry, stop };
}
