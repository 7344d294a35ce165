// A sign-in link is too long to guess, so it counts no tries, and a stranger cannot use it up.
import { randomBytes } from 'node:crypto';
import { HOUR, later } from '@tenant-housing/common/rules/dates';
import { countRows } from '../../database/rows.js';
import { hashOf } from './sessions.js';

const MAILED_LINK_LIFE = HOUR;
const LIVE_LINKS_PER_ADDRESS = 5;

/** Returns the link's path in the app. Using either the link or the code `codeId` spends both. */
export async function issueLink({ db, now }, person, { codeId, issuedBy, expiresAt }) {
  // Mail programs leave a last dash out of a link, so the key is not base64url.
  const key = randomBytes(24).toString('hex');
  await db
    .insertInto('signInLinks')
    .values({ hash: hashOf(key), userId: person.id, codeId, issuedBy, expiresAt, createdAt: now })
    .execute();
  return `/sign-in?${new URLSearchParams({ email: person.email, key })}`;
}

/** Returns `{ link, expiresAt }` for a mail, or nothing while the mailbox holds enough links that work. */
export async function issueMailedLink(call, person, codeId) {
  const expiresAt = later(call.now, MAILED_LINK_LIFE);
  const live = call.db
    .selectFrom('signInLinks')
    .select('hash')
    .where('userId', '=', person.id)
    .where('issuedBy', 'is', null)
    .where('createdAt', '>', later(call.now, -MAILED_LINK_LIFE));
  if ((await countRows(call.db, live)) >= LIVE_LINKS_PER_ADDRESS) return;
  return { link: await issueLink(call, person, { codeId, expiresAt }), expiresAt };
}

/** Uses up the link with this key, and gives its row. */
export async function spendLink({ db, now }, userId, key) {
  const link = await db
    .deleteFrom('signInLinks')
    .where((eb) => eb.and({ hash: hashOf(key), userId }))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (link?.codeId) await db.deleteFrom('signInCodes').where('id', '=', link.codeId).execute();
  return link;
}
