import { later } from '@tenant-housing/common/rules/dates';
import { sql } from 'kysely';
import { updateRow } from '../database/rows.js';
import { startCall, transact } from '../database/write.js';
import { createBackOff, retryDelay } from './backOff.js';
import { composeMail } from './compose.js';
import { faultOf } from './faults.js';
import { createLane } from './lane.js';

const STOP_GRACE = 5000;

// Someone is waiting for a sign-in code, so codes never queue behind other mail.
// Nor does a lock-out queue behind the thousands of a house notice.
const LANES = [
  { filter: sql`"secretUntil" is not null`, longestPause: 30_000 },
  { filter: sql`"secretUntil" is null and "houseNoticeId" is null` },
  { filter: sql`"houseNoticeId" is not null` },
];

/** Shows staff why the mails that have not had their turn are waiting. */
const blameServer = (db, lastError) =>
  db
    .updateTable('mails')
    .set({ lastError })
    .where('status', '=', 'waiting')
    .where('lastError', 'is', null)
    .execute();

/** `currentParts(runtime, mail, reader)` gives what a mail should say when its turn comes, or null to drop it. */
export function createMailer(runtime, currentParts) {
  const backOff = createBackOff(runtime.clock);

  const forget = (mail) =>
    transact(runtime, null, ({ db }) => db.deleteFrom('mails').where('id', '=', mail.id).execute());

  const record = (db, mail, changes) =>
    updateRow(db, 'mails', mail.id, { attempts: mail.attempts + 1, ...changes });

  function recordFailure(mail, error) {
    const fault = faultOf(error, mail);
    if (fault === 'server') backOff.fail(error);
    // A mail server may quote the message in its answer, so the answer about a secret mail is not kept.
    const lastError = mail.secretUntil ? (error.code ?? 'refused') : error.message.slice(0, 300);
    runtime.log.warn(`A mail could not be sent: ${lastError}`);

    return transact(runtime, null, async ({ db, now }) => {
      const nextAttemptAt = later(now, retryDelay(fault === 'server' ? 0 : mail.attempts));
      await record(db, mail, {
        status: fault === 'refused' ? 'failed' : 'waiting',
        lastError,
        nextAttemptAt,
      });
      if (fault === 'server') await blameServer(db, lastError);
    });
  }

  async function attempt(mail, send) {
    const { db, now, settings } = startCall(runtime);
    const reader = await db.selectFrom('users').selectAll().where('id', '=', mail.userId).executeTakeFirst();
    if (reader.deactivatedAt || (mail.secretUntil && mail.secretUntil <= now)) return forget(mail);
    const parts = await currentParts(runtime, mail, reader);
    if (!parts) return forget(mail);

    try {
      await send(await composeMail(parts, reader, settings));
    } catch (error) {
      return recordFailure(mail, error);
    }
    backOff.reset();
    if (mail.secretUntil) return forget(mail);
    const sent = { status: 'sent', lastError: null, parts: '[]' };
    return transact(runtime, null, (call) => record(call.db, mail, sent));
  }

  // Without a mail server, mails wait.
  const lanes = runtime.settings.smtpUrl
    ? LANES.map((lane) => createLane(runtime, { ...lane, backOff, attempt }))
    : [];
  const wake = () => lanes.forEach((lane) => lane.wake());

  return {
    /** Starts sending what is due. */
    wake,
    /** Sends what is due, and resolves when that is done. */
    async deliver() {
      wake();
      await Promise.all(lanes.map((lane) => lane.idle()));
    },
    /** Cuts the server's back-off short. */
    retryNow() {
      backOff.reset();
      wake();
    },
    stop: () => Promise.all(lanes.map((lane) => lane.stop(STOP_GRACE))),
  };
}
