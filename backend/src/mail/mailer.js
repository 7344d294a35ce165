import { later, MINUTE } from '@tenant-housing/common/rules/dates';
import { sql } from 'kysely';
import { updateRow } from '../database/rows.js';
import { startCall, transact } from '../database/write.js';
import { composeMail } from './compose.js';
import { openTransport } from './transport.js';

const BATCH = 8;
const LEASE = 5 * MINUTE;

const retryDelay = (attempts) => Math.min(5_000 * 2 ** attempts, 10 * MINUTE);

/** Only a refused recipient or message is final. A server that is down or misconfigured is tried until it works. */
const isFinal = (error) => error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

const isDue = (now) => (eb) => eb.and([eb('status', '=', 'waiting'), eb('nextAttemptAt', '<=', now)]);

/** Sign-in codes go first: someone is waiting for them, perhaps behind a crew's invites. */
const dueMails = ({ db, now }) =>
  db
    .selectFrom('mails')
    .select('id')
    .where(isDue(now))
    .orderBy(sql`"secretUntil" is null`)
    .orderBy('id')
    .limit(BATCH)
    .execute();

/** Moving the next attempt ahead takes the mails from other processes, and gives them back if this one dies. */
const lease = ({ db, now }, ids) =>
  db
    .updateTable('mails')
    .set({ nextAttemptAt: later(now, LEASE) })
    .where('id', 'in', ids)
    .where(isDue(now))
    .returningAll()
    .execute();

export function createMailer(runtime) {
  let transport;
  let delivering = Promise.resolve();
  let queued = false;
  let stopped = false;

  const forget = (mail) =>
    transact(runtime, null, ({ db }) => db.deleteFrom('mails').where('id', '=', mail.id).execute());

  const record = (mail, changes) =>
    transact(runtime, null, ({ db }) =>
      updateRow(db, 'mails', mail.id, { attempts: mail.attempts + 1, ...changes }),
    );

  async function send(mail) {
    const { db, now, settings } = startCall(runtime);
    const reader = await db.selectFrom('users').selectAll().where('id', '=', mail.userId).executeTakeFirst();
    if (reader.deactivatedAt || (mail.secretUntil && mail.secretUntil <= now)) return forget(mail);

    try {
      transport ??= openTransport(settings.smtpUrl);
      const message = await composeMail(JSON.parse(mail.parts), reader, settings);
      await (await transport).sendMail(message);
    } catch (error) {
      // A mail server may quote the message in its answer, so the answer about a secret mail is not kept.
      const lastError = mail.secretUntil ? (error.code ?? 'refused') : error.message.slice(0, 300);
      runtime.log.warn(`A mail could not be sent: ${lastError}`);
      const status = isFinal(error) ? 'failed' : 'waiting';
      return record(mail, { status, lastError, nextAttemptAt: later(now, retryDelay(mail.attempts)) });
    }
    return mail.secretUntil ? forget(mail) : record(mail, { status: 'sent', lastError: null, parts: '[]' });
  }

  async function sendAllDue() {
    queued = false;
    while (!stopped) {
      const ids = (await dueMails(startCall(runtime))).map(({ id }) => id);
      if (ids.length === 0) return;
      await Promise.all((await transact(runtime, null, (call) => lease(call, ids))).map(send));
    }
  }

  return {
    /** Sends what is due, and resolves when that is done. Without a mail server, mails wait. */
    deliver() {
      if (runtime.settings.smtpUrl && !queued) {
        queued = true;
        delivering = delivering
          .then(sendAllDue)
          .catch((err) => runtime.log.error({ err }, 'Sending mail failed'));
      }
      return delivering;
    },
    async stop() {
      stopped = true;
      await delivering;
      (await transport)?.close();
    },
  };
}
