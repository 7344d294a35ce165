import { randomInt } from 'node:crypto';
import { HOUR, later, MINUTE } from '@tenant-housing/common/rules/dates';
import { newId } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
import { issueLink, issueMailedLink } from './links.js';
import { hashOf } from './sessions.js';

const MAILED_CODE_LIFE = 10 * MINUTE;
const HANDED_CODE_LIFE = 72 * HOUR;
const TRIES_PER_CODE = 5;
const LIVE_CODES_PER_ADDRESS = 5;

async function issueCode({ db, now, user }, userId, { life, handedOver }) {
  const id = newId();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = later(now, life);
  await db
    .insertInto('signInCodes')
    .values({
      id,
      userId,
      hash: hashOf(id + code),
      handedOver: Number(handedOver),
      issuedBy: handedOver ? user?.id : null,
      expiresAt,
      createdAt: now,
    })
    .execute();
  return { id, code, expiresAt };
}

const unexpiredCodes = ({ db, now }, userId) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();

/**
 * Mails a way in, and gives `{ hasCode, hasLink }`. Once wrong tries have locked the address or used up its codes,
 * that includes a link, since whoever made them could do the same to the next code.
 */
export async function mailWayIn(call, person, { language, isLockedOut }) {
  const mailed = (await unexpiredCodes(call, person.id)).filter(({ handedOver }) => !handedOver);
  const hasCode = !isLockedOut && mailed.length < LIVE_CODES_PER_ADDRESS;
  const hasLink = isLockedOut || (mailed.length > 0 && mailed.every(({ tries }) => tries >= TRIES_PER_CODE));
  if (!hasCode && !hasLink) {
    if (call.settings.demo) return { hasCode: true, hasLink };
    throw new Refusal('too_many_codes');
  }

  const code = hasCode && (await issueCode(call, person.id, { life: MAILED_CODE_LIFE, handedOver: false }));
  const link = hasLink && (await issueMailedLink(call, person, code.id));
  if (code || link) {
    const text = code && link ? 'mail.codeAndLink' : code ? 'mail.code' : 'mail.link';
    await queueMail(call, person.id, [{ text, params: { code: code.code }, link: link?.link, language }], {
      secretUntil: (code || link).expiresAt,
    });
  }
  return { hasCode, hasLink };
}

/** What staff or the command line hand over: `{ code, link, expiresAt }`. */
export async function issueHandedCode(call, userId) {
  const person = await call.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  const { id, code, expiresAt } = await issueCode(call, userId, { life: HANDED_CODE_LIFE, handedOver: true });
  const path = await issueLink(call, person, { codeId: id, issuedBy: call.user?.id, expiresAt });
  return { code, link: `${call.settings.publicUrl}/app${path}`, expiresAt };
}

/** Uses up the code that matches. A miss costs every live code of the person one try. */
export async function spendCode(call, userId, code, { handedOnly }) {
  const live = (await unexpiredCodes(call, userId)).filter(
    ({ tries, handedOver }) => tries < TRIES_PER_CODE && (handedOver || !handedOnly),
  );
  const match = live.find(({ id, hash }) => hash === hashOf(id + code));

  if (match) {
    await call.db.deleteFrom('signInCodes').where('id', '=', match.id).execute();
    await call.db
      .deleteFrom('signInLinks')
      .where((eb) => eb.and({ userId, codeId: match.id }))
      .execute();
  } else {
    await call.db
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where(
        'id',
        'in',
        live.map(({ id }) => id),
      )
      .execute();
  }
  return { match, wasGuess: !match && live.length > 0 };
}
