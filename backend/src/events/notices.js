import { newId } from '../database/rows.js';
import { queueMail } from '../mail/queue.js';
import { publish } from './hints.js';

/**
 * Tells one person something, under the bell and, with `mail`, by mail too. `text` is a locale key with
 * `.title` and `.body` below it, and `link` is a path in the app. Never pass a door code.
 */
export async function notify(call, userId, { text, params = {}, link, mail = false }) {
  const id = newId();
  await call.db
    .insertInto('notices')
    .values({ id, userId, text, params: JSON.stringify(params), link, at: call.now })
    .execute();
  publish(call, 'status:changed', { userId }, { kind: 'notice', id });
  if (mail) await queueMail(call, userId, [{ text, params, link }]);
}
