import { later } from '@tenant-housing/common/rules/dates';
import { startCall, transact } from '../database/write.js';
import { CONNECTIONS, openTransport, SEND_DEADLINE, sendInTime } from './transport.js';

const LEASE = SEND_DEADLINE + 15_000;

const isDue = (now) => (eb) => eb.and([eb('status', '=', 'waiting'), eb('nextAttemptAt', '<=', now)]);

/** Moving the next attempt ahead takes the mail from other processes, and gives it back if this one dies. */
const lease = ({ db, now }, id) =>
  db
    .updateTable('mails')
    .set({ nextAttemptAt: later(now, LEASE) })
    .where('id', '=', id)
    .where(isDue(now))
    .returningAll()
    .executeTakeFirst();

/**
 * Works through the due mails that `filter` picks, on connections of its own, with `attempt(mail, send)`.
 * A person has one mail under way at a time, so an address that hangs takes one connection.
 */
export function createLane(runtime, { filter, longestPause, backOff, attempt }) {
  const underWay = new Map();
  let transport;
  let filling = Promise.resolve();
  let isFillQueued = false;
  let isStopped = false;

  const hasRoom = () =>
    !isStopped && !backOff.isPaused(longestPause) && underWay.size < (backOff.isInDoubt() ? 1 : CONNECTIONS);
  const logFailure = (err) => runtime.log.error({ err }, 'Sending mail failed');

  const nextDue = ({ db, now }) =>
    db
      .selectFrom('mails')
      .select('id')
      .where(isDue(now))
      .where(filter)
      .where('userId', 'not in', [...underWay.keys()])
      .orderBy('nextAttemptAt')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();

  function start(mail) {
    const controller = new AbortController();
    const send = async (message) =>
      sendInTime(await (transport ??= openTransport(runtime.settings.smtpUrl)), message, controller);
    const done = attempt(mail, send)
      .catch(logFailure)
      .then(() => {
        underWay.delete(mail.userId);
        wake();
      });
    underWay.set(mail.userId, { controller, done });
  }

  async function fill() {
    isFillQueued = false;
    while (hasRoom()) {
      const next = await nextDue(startCall(runtime));
      if (!next) return;
      const mail = await transact(runtime, null, (call) => lease(call, next.id));
      if (mail) start(mail);
    }
  }

  function wake() {
    if (!isFillQueued) filling = filling.then(fill).catch(logFailure);
    isFillQueued = true;
  }

  async function idle() {
    for (let awaited; awaited !== filling;) {
      await (awaited = filling);
      await Promise.all([...underWay.values()].map(({ done }) => done));
    }
  }

  return {
    wake,
    idle,
    /** Gives the mails under way `grace` to finish. The rest wait for the next start. */
    async stop(grace) {
      isStopped = true;
      const cutOff = setInterval(() => underWay.forEach(({ controller }) => controller.abort()), grace);
      await idle();
      clearInterval(cutOff);
      (await transport)?.close();
    },
  };
}
