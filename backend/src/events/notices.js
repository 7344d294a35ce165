import { insertRow } from '../database/prepared.js';
import { newId } from '../database/rows.js';
import { queueMail } from '../mail/queue.js';
import { maskParams } from '../policies/masking/maskCodes.js';
import { publish } from './hints.js';

/**
 * Tells one person something, under the bell and, with `mail`, by mail too. `text` is a locale key with
 * `.title` and `.body` below it, and `link` is a path in the app. Codes in a quoted text are masked.
 */
export async function notify(call, userId, { mail = false, ...notice }) {
  const { text, link, byUserId = call.user?.id } = notice;
  const params = await maskParams(call, userId, notice);
  const id = newId();
  await insertRow(call, 'notices', {
    id,
    userId,
    text,
    params: JSON.stringify(params),
    link,
    byUserId,
    at: call.now,
  });
  publish(call, 'status:changed', { userId }, { kind: 'notice', id });
  if (mail) await queueMail(call, userId, [{ ...notice, params, byUserId }]);
}
