// Who is signed in. Signing in and out is in account.js; this file only holds the outcome.
import { secrets } from '../../platform/storage/secrets';
import { storage } from '../../platform/storage/storage';
import { tellOtherTabs } from '../../platform/storage/tabs';
import { AppError } from '../../utils/AppError';
import { createObservable } from '../../utils/observable';

const KEY = 'session';

/** `{ status, user }`, and after an expiry `expiredEmail`. `id` is new with each sign-in. */
export const session = createObservable({ status: 'loading', user: null });

let known = { sessionId: null, token: null };

export const readStoredSession = async () => (await storage.get(KEY)) ?? { status: 'signedOut', user: null };

export async function storeSession(state, token) {
  if (token) await secrets.set(KEY, JSON.stringify({ sessionId: state.id, token }));
  await storage.set(KEY, state);
  tellOtherTabs('session');
}

export async function removeStoredSession() {
  await storage.remove(KEY);
  tellOtherTabs('session');
  // A locked keychain keeps the token, which nothing reads without the record above.
  await secrets.remove(KEY).catch(() => {});
}

/** Read at first use, so that a locked keychain delays requests and signs nobody out. */
export async function tokenOf(sessionId) {
  if (known.sessionId === sessionId) return known.token;
  const stored = await secrets.get(KEY).catch((cause) => {
    throw new AppError('offline', { cause });
  });
  // With no token, as after restoring a backup, the server's 401 leads to sign-in.
  if (!stored) return null;
  known = JSON.parse(stored);
  if (known.sessionId !== sessionId) throw new AppError('session_ended');
  return known.token;
}

const endHandlers = new Set();

/**
 * Registers what to drop from memory when a session ends, by sign-out, by expiry or in another tab.
 * What is on disk belongs in privateStorage: a module that was never loaded has registered nothing.
 */
export function onSessionEnd(handler) {
  endHandlers.add(handler);
  return () => endHandlers.delete(handler);
}

export function runSessionEndHandlers() {
  known = { sessionId: null, token: null };
  return Promise.allSettled([...endHandlers].map(async (handler) => handler()));
}
