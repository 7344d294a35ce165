import { insertRow } from '../database/prepared.js';
import { newId } from '../database/rows.js';
import { maskParams } from '../policies/masking/maskCodes.js';

/**
 * Stores a mail with the write that causes it, so that a dead mail server loses nothing and fails no request.
 * Each part is `{ text, params, link, advice }`, worded in the reader's language when the mail is sent. The first
 * may name another `language` for the whole mail, and another address to send it `to`. Gives the mail's id, or
 * null for someone with no address.
 */
export async function queueMail(call, userId, parts, { secretUntil = null } = {}) {
  const reader = await call.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!reader.email) return null;
  const id = newId();
  const masked = [];
  for (const part of parts) masked.push({ ...part, params: await maskParams(call, userId, part) });
  await insertRow(call, 'mails', {
    id,
    userId,
    parts: JSON.stringify(masked),
    status: 'waiting',
    nextAttemptAt: call.now,
    secretUntil,
    createdAt: call.now,
  });
  call.afterCommit.push(({ mailer }) => mailer?.wake());
  return id;
}
