import { randomInt } from 'node:crypto';
import { HOUR, later, MINUTE } from '@tenant-housing/common/rules/dates';
import { newId } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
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
  return { code, expiresAt };
}

const unexpiredCodes = ({ db, now }, userId) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();

export async function mailCode(call, userId, language) {
  const mailed = (await unexpiredCodes(call, userId)).filter(({ handedOver }) => !handedOver);
  if (mailed.length >= LIVE_CODES_PER_ADDRESS) {
    if (call.settings.demo) return;
    throw new Refusal('too_many_codes');
  }
  const { code, expiresAt } = await issueCode(call, userId, { life: MAILED_CODE_LIFE, handedOver: false });
  await queueMail(call, userId, [{ text: 'mail.code', params: { code }, language }], {
    secretUntil: expiresAt,
  });
}

/** A code that staff or the command line hand over: `{ code, expiresAt }`. */
export const issueHandedCode = (call, userId) =>
  issueCode(call, userId, { life: HANDED_CODE_LIFE, handedOver: true });

/** Uses up the code that matches. A miss costs every live code of the person one try. */
export async function spendCode(call, userId, code, { handedOnly }) {
  const live = (await unexpiredCodes(call, userId)).filter(
    ({ tries, handedOver }) => tries < TRIES_PER_CODE && (handedOver || !handedOnly),
  );
  const match = live.find(({ id, hash }) => hash === hashOf(id + code));

  if (match) {
    await call.db.deleteFrom('signInCodes').where('id', '=', match.id).execute();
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
