import { insertRow } from '../database/prepared.js';
import { newId } from '../database/rows.js';
import { maskParams } from '../policies/masking/maskCodes.js';

const ROWS_PER_INSERT = 500;

const waitingMail = ({ now }, userId, parts) => ({
  id: newId(),
  userId,
  parts: JSON.stringify(parts),
  status: 'waiting',
  nextAttemptAt: now,
  createdAt: now,
});

const wakeMailer = (call) => call.afterCommit.push(({ mailer }) => mailer?.wake());

/**
 * Stores a mail with the write that causes it, so that a dead mail server loses nothing and fails no request.
 * Each part is `{ text, params, link, advice }`, worded in the reader's language when the mail is sent. The first
 * may name another `language` for the whole mail, and another address to send it `to`. Returns the mail's id, or
 * null for someone with no address.
 */
export async function queueMail(call, userId, parts, { secretUntil = null } = {}) {
  const reader = await call.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!reader.email) return null;
  const masked = [];
  for (const part of parts) masked.push({ ...part, params: await maskParams(call, userId, part) });
  const mail = { ...waitingMail(call, userId, masked), secretUntil };
  await insertRow(call, 'mails', mail);
  wakeMailer(call);
  return mail.id;
}

/** The same mail to many people who have an address, with further `columns`. Its parts must quote nothing. */
export async function queueForMany(call, userIds, parts, columns) {
  const mails = userIds.map((userId) => ({ ...waitingMail(call, userId, parts), ...columns }));
  while (mails.length > 0)
    await call.db.insertInto('mails').values(mails.splice(0, ROWS_PER_INSERT)).execute();
  wakeMailer(call);
}
