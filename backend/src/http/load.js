// What one process takes on at a time. The rest gets a 503, which the outbox retries.
import { Refusal } from '../errors.js';

export const MOST_REQUESTS = 2000;
// Room for two of the largest pictures, or some 100 of the app's own.
const MOST_BODY_BYTES = 42 * 1024 * 1024;
/** A body this small, such as a report's, never waits behind uploads. */
const SMALL_BODY_BYTES = 16 * 1024;
const PATIENCE = 10_000;

/** No person gets more than half, so that one stalled device cannot shut out the others. */
function createBudget(most) {
  const held = new Map();
  const waiting = new Set();
  let heldInAll = 0;

  function add(userId, amount) {
    heldInAll += amount;
    const own = (held.get(userId) ?? 0) + amount;
    if (own > 0) held.set(userId, own);
    else held.delete(userId);
  }

  /** Returns a function that hands the amount back, or null when it does not fit. */
  function take(userId, amount) {
    if (heldInAll + amount > most || (held.get(userId) ?? 0) + amount > most / 2) return null;
    add(userId, amount);
    return () => {
      add(userId, -amount);
      for (const tryAgain of waiting) tryAgain();
    };
  }

  const waitFor = (userId, amount) =>
    new Promise((resolve) => {
      const giveUp = setTimeout(settle, PATIENCE, null);
      function settle(giveBack) {
        clearTimeout(giveUp);
        waiting.delete(tryAgain);
        resolve(giveBack);
      }
      function tryAgain() {
        const giveBack = take(userId, amount);
        if (giveBack) settle(giveBack);
      }
      waiting.add(tryAgain);
      tryAgain();
    });

  return { take, waitFor };
}

const requests = createBudget(MOST_REQUESTS);
const bodyBytes = createBudget(MOST_BODY_BYTES);
const releases = new WeakMap();

/** A body of unknown length counts as the largest. One past the limit is refused unread, and counts as none. */
function expectedBytes({ headers, routeOptions: { bodyLimit } }) {
  const announced = Number(headers['content-length'] ?? (headers['transfer-encoding'] ? bodyLimit : 0));
  return announced > bodyLimit ? 0 : announced;
}

/** For `onRequest`, once the user is known. A large body waits unread, in the network's buffers, for its turn. */
export async function claimShare(request, reply) {
  const shares = [];
  const release = () => shares.splice(0).forEach((giveBack) => giveBack());
  releases.set(request, release);

  function hold(giveBack) {
    if (giveBack) shares.push(giveBack);
    if (!giveBack || reply.raw.destroyed) throw new Refusal('busy');
  }
  hold(requests.take(request.user.id, 1));
  const bytes = expectedBytes(request);
  if (bytes > SMALL_BODY_BYTES) hold(await bodyBytes.waitFor(request.user.id, bytes));
  reply.raw.once('close', release);
}

/** For `preHandler`. A client that hangs up from here on leaves its work running, so the share stays taken. */
export async function keepShare(request, reply) {
  reply.raw.off('close', releases.get(request));
}

/** For `onSend`. */
export async function releaseShare(request) {
  releases.get(request)?.();
}
