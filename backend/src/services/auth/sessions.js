import { createHash, randomBytes } from 'node:crypto';
import { DAY, HOUR, later } from '@tenant-housing/common/rules/dates';
import { prepared } from '../../database/prepared.js';
import { startCall, transact } from '../../database/write.js';
import { Refusal } from '../../errors.js';
import { channels, disconnect } from '../../events/hints.js';

export const SESSION_LIFE = 90 * DAY;

export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');

export async function openSession({ db, now }, userId, issuedBy = null) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ hash: hashOf(token), userId, issuedBy, lastUsedAt: now, createdAt: now })
    .execute();
  return token;
}

const findSession = prepared(({ db }, { hash }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'name', 'role', 'companyId', 'language', 'inboxReadAt'])
    .select(['hash as sessionHash', 'issuedBy', 'lastUsedAt'])
    .where('hash', '=', hash)
    .where('deactivatedAt', 'is', null),
);

/** The user behind a token, as every call carries it. `issuedBy` names the issuer of a hand-issued code. */
export async function authenticate(runtime, token) {
  const { db, now } = startCall(runtime);
  const user = typeof token === 'string' && (await findSession({ db }, { hash: hashOf(token) })).rows[0];
  if (!user || user.lastUsedAt <= later(now, -SESSION_LIFE)) throw new Refusal('signed_out');

  if (user.lastUsedAt < later(now, -HOUR)) {
    // A resident must get their door code even when the disk is full.
    await transact(runtime, user, (call) =>
      call.db.updateTable('sessions').set({ lastUsedAt: now }).where('hash', '=', user.sessionHash).execute(),
    ).catch((err) => runtime.log.error({ err }, 'A session could not be renewed'));
  }
  return user;
}

export async function endSession(call) {
  await call.db.deleteFrom('sessions').where('hash', '=', call.user.sessionHash).execute();
  disconnect(call, channels.session(call.user.sessionHash));
}

export async function endAllSessions(call, userId) {
  for (const table of ['sessions', 'signInCodes', 'signInLinks'])
    await call.db.deleteFrom(table).where('userId', '=', userId).execute();
  disconnect(call, channels.user(userId));
}
