// Beginning and ending a session, and all that is opened or wiped with it.
import { DAY } from '@tenant-housing/common/rules/dates';
import { isUnsent } from '../outbox/order';
import { removeTemporaryFiles } from '../platform/device/files';
import { newId } from '../platform/device/ids';
import { serverAddress } from '../platform/device/serverAddress';
import { storage } from '../platform/storage/storage';
import { onOtherTab } from '../platform/storage/tabs';
import { AppError } from '../utils/AppError';
import { localPhotosMentionedIn } from '../utils/localPhotos';
import { createLocks } from '../utils/locks';
import { api } from './server/api';
import { removeAllDrafts, removeDraftsOfOthers, restoreDrafts, storedDrafts } from './forms/drafts';
import { restoreInstallation } from './installation';
import { entriesOfOthers, openOutbox, removeSentEntries, storedEntries } from './outbox/outbox';
import { wipePhotoCache } from './photos/photoCache';
import { removeUnusedPhotos } from './photos/photos';
import { wipePrivateStorage } from './session/privateStorage';
import { revoke } from './session/revocations';
import { restoreQueries } from './server/queryStorage';
import { restoreServerClock } from './server/serverClock';
import { rejectedSession } from './server/serverStatus';
import {
  readStoredSession,
  removeStoredSession,
  runSessionEndHandlers,
  session,
  storeSession,
  tokenOf,
} from './session/session';

const SIGNED_OUT = { status: 'signedOut', user: null };

const withLock = createLocks();
const inTurn = (work) => withLock('session', work);

async function sweepPhotos(savedBefore) {
  const owners = [...(await storedEntries()), ...(await storedDrafts())];
  await removeUnusedPhotos(localPhotosMentionedIn(owners), savedBefore);
}

/** With a day's grace, for a photo that another tab has only just taken. */
export const sweepOldPhotos = () => sweepPhotos(Date.now() - DAY).catch(() => {});

async function open(state) {
  if (!state.user) return session.set(state);
  session.set({ ...state, status: 'loading' });
  await Promise.allSettled([restoreQueries(), restoreDrafts(state.user.id), openOutbox(state.user.id)]);
  session.set(state);
}

/** Leaves nothing of the last session but its drafts, its unsent entries and their photos. */
async function wipe() {
  await runSessionEndHandlers();
  await Promise.allSettled([
    wipePrivateStorage(),
    wipePhotoCache(),
    removeTemporaryFiles(),
    removeSentEntries().then(() => sweepPhotos(Infinity)),
  ]);
}

/** Reads from the device alone, so that nothing at start-up waits for the network. */
export const restoreSession = () =>
  inTurn(async () => {
    const [stored] = await Promise.all([
      readStoredSession(),
      serverAddress.restore(),
      restoreInstallation(),
      restoreServerClock(),
    ]);
    await open(stored);
    // The app may have been killed halfway through a sign-out.
    if (!stored.user) await wipe();
  });

export const requestCode = (email, language) =>
  api.post('/auth/code', { email, language }, { isPublic: true });

/** `confirmDiscard(count)` is asked when another user's work waits on this device. Declining cancels. */
export async function signIn(credentials, confirmDiscard) {
  const url = credentials.key ? '/auth/verify-link' : '/auth/verify';
  const { token, user } = await api.post(url, credentials, { isPublic: true });
  const foreign = await entriesOfOthers(user.id);
  const unsent = foreign.filter(([, entry]) => isUnsent(entry));
  if (unsent.length && !(await confirmDiscard(unsent.length))) {
    revoke(token);
    return false;
  }
  await inTurn(async () => {
    for (const [key] of foreign) await storage.remove(key);
    await removeDraftsOfOthers(user.id);
    await wipe();
    const state = { status: 'signedIn', id: newId(), user };
    await storeSession(state, token).catch((cause) => {
      throw new AppError('storage_full', { cause });
    });
    await open(state);
  });
  return true;
}

/** Works without a connection too: the server is then told later. */
export const signOut = () =>
  inTurn(async () => {
    const token = await tokenOf(session.get().id).catch(() => null);
    if (token) await revoke(token);
    await removeStoredSession();
    session.set(SIGNED_OUT);
    await removeAllDrafts();
    await wipe();
  });

async function keepUser(sessionId, user) {
  const state = session.get();
  if (state.id !== sessionId || JSON.stringify(user) === JSON.stringify(state.user)) return;
  session.set({ ...state, user });
  if ((await readStoredSession()).id === sessionId) await storeSession(session.get());
}

async function syncUser(request) {
  const { id } = session.get();
  const { clientId, ...user } = await api.request({ url: '/me', ...request });
  await inTurn(() => keepUser(id, user));
}

export const refreshUser = () => syncUser({ method: 'get' });

export const updateProfile = (changes) =>
  syncUser({ method: 'patch', data: { ...changes, clientId: newId() } });

rejectedSession.subscribe((sessionId) =>
  inTurn(async () => {
    const { id, user } = session.get();
    if (id !== sessionId) return;
    const expired = { ...SIGNED_OUT, expiredEmail: user.email };
    session.set(expired);
    if ((await readStoredSession()).id === id) await removeStoredSession();
    await wipe();
  }),
);

onOtherTab('session', () =>
  inTurn(async () => {
    const stored = await readStoredSession();
    if (stored.id === session.get().id) return stored.user && session.set(stored);
    session.set(SIGNED_OUT);
    await runSessionEndHandlers();
    await open(stored);
  }),
);
