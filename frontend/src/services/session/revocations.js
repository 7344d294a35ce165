// A sign-out without a connection must still end the session on the server, so its token is kept until it has.
import { serverAddress } from '../../platform/device/serverAddress';
import { secrets } from '../../platform/storage/secrets';
import { withLock } from '../../platform/storage/tabs';
import { api } from '../server/api';

const KEY = 'revocations';

const readWaiting = async () => JSON.parse(await secrets.get(KEY)) ?? [];

const changeWaiting = (change) =>
  withLock(KEY, async () => {
    const waiting = change(await readWaiting());
    await (waiting.length ? secrets.set(KEY, JSON.stringify(waiting)) : secrets.remove(KEY));
  });

async function send({ baseURL, token }) {
  try {
    await api.post(
      '/auth/sign-out',
      {},
      { isPublic: true, baseURL, headers: { Authorization: `Bearer ${token}` } },
    );
  } catch (error) {
    // With a 401 the session has ended already.
    if (error.status !== 401) throw error;
  }
  await changeWaiting((waiting) => waiting.filter((other) => other.token !== token));
}

/** Ends the session of `token` on the server, now or at a later connection. It does not wait for the network. */
export async function revoke(token) {
  // A phone may be pointed at another server meanwhile, which must not see this token.
  const revocation = { baseURL: serverAddress.get(), token };
  await changeWaiting((waiting) => [...waiting, revocation]).catch(() => {});
  send(revocation).catch(() => {});
}

/** Never fails: what does not arrive waits for the next call. */
export const sendRevocations = () =>
  readWaiting()
    .then((waiting) => Promise.all(waiting.map(send)))
    .catch(() => {});
