import { MINUTE } from '@tenant-housing/common/rules/dates';
import { loadFolder } from '../loadFolder.js';
import { queueActivityMail } from '../views/inbox/mail.js';

const MAIL_INTERVAL = 5_000;

/** Runs each file of duties/ at start and every minute. A duty is a function of the runtime. */
export async function createScheduler(runtime) {
  const duties = (await loadFolder(new URL('./duties/', import.meta.url))).flat();
  const timers = [];
  let sweeping = Promise.resolve();

  const attempt = (duty) =>
    duty(runtime).catch((err) => runtime.log.error({ err }, 'Due work failed, and is tried again'));

  async function runDuties() {
    for (const duty of duties) await attempt(duty);
  }

  async function sweep() {
    await (sweeping = sweeping.then(runDuties));
    await sendMail();
  }

  async function sendMail() {
    await (sweeping = sweeping.then(() => attempt(queueActivityMail)));
    await runtime.mailer.deliver();
  }

  return {
    sweep,
    start() {
      timers.push(setInterval(sweep, MINUTE), setInterval(sendMail, MAIL_INTERVAL));
      sweep();
    },
    async stop() {
      timers.forEach(clearInterval);
      await sweeping;
    },
  };
}
