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

/** Runs each file of jobs/ at start and every minute. A job is a function of the runtime. */
export async function createScheduler(runtime) {
  const jobs = (await loadFolder(new URL('./jobs/', import.meta.url))).flat();
  const inTurn = pLimit(1);
  const timers = [];
  let isStopped = false;

  async function attempt(job) {
    if (isStopped) return;
    await job(runtime).catch((err) =>
      runtime.log.error({ err }, 'A scheduled job failed, and is tried again'),
    );
  }

  async function runJobs() {
    for (const job of jobs) await inTurn(attempt, job);
  }
  const queueMail = () => inTurn(attempt, queueActivityMail);

  return {
    async sweep() {
      await runJobs();
      await queueMail();
      await runtime.mailer.deliver();
    },
    start() {
      timers.push(
        repeat(runJobs, MINUTE),
        repeat(queueMail, MAIL_INTERVAL),
        setInterval(runtime.mailer.wake, MAIL_INTERVAL),
      );
      runtime.mailer.wake();
    },
    /** Resolves once the job under way has ended. */
    stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      return inTurn(() => {});
    },
  };
}
