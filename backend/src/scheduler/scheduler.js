import { MINUTE } from '@tenant-housing/common/rules/dates';
import pLimit from 'p-limit';
import { loadFolder } from '../loadFolder.js';
import { queueActivityMail } from '../views/inbox/mail.js';

const MAIL_INTERVAL = 5_000;

/** Runs `work` now and at each interval, except while it still runs: runs would pile up behind a hung database. */
function repeat(work, interval) {
  let running;
  const run = () => (running ??= work().finally(() => (running = null)));
  run();
  return setInterval(run, interval);
}

/** Runs each file of duties/ at start and every minute. A duty is a function of the runtime. */
export async function createScheduler(runtime) {
  const duties = (await loadFolder(new URL('./duties/', import.meta.url))).flat();
  const inTurn = pLimit(1);
  const timers = [];
  let isStopped = false;

  async function attempt(duty) {
    if (isStopped) return;
    await duty(runtime).catch((err) => runtime.log.error({ err }, 'Due work failed, and is tried again'));
  }

  async function runDuties() {
    for (const duty of duties) await inTurn(attempt, duty);
  }
  const queueMail = () => inTurn(attempt, queueActivityMail);

  return {
    async sweep() {
      await runDuties();
      await queueMail();
      await runtime.mailer.deliver();
    },
    start() {
      timers.push(
        repeat(runDuties, MINUTE),
        repeat(queueMail, MAIL_INTERVAL),
        setInterval(runtime.mailer.wake, MAIL_INTERVAL),
      );
      runtime.mailer.wake();
    },
    /** Resolves once the duty under way has ended. */
    stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      return inTurn(() => {});
    },
  };
}
