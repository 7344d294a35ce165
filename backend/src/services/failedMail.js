import { pageOf } from '../database/paging.js';
import { IS_UNSENT } from '../database/subsets.js';
import { found } from '../errors.js';
import { publish } from '../events/hints.js';

/** A mail with a sign-in code is never among these. */
const shownMails = (db) =>
  db
    .selectFrom('mails')
    .innerJoin('users', 'users.id', 'mails.userId')
    .selectAll('mails')
    .select(['users.name', 'users.email'])
    .where('secretUntil', 'is', null);

export const describeMailServer = ({ settings }) => ({ hasMailServer: Boolean(settings.smtpUrl) });

/** Mails that were refused or are being tried again. Without a mail server, that is every waiting one. */
export async function listFailedMails({ db, settings }, page) {
  const unsent = shownMails(db)
    .where(IS_UNSENT)
    .$if(Boolean(settings.smtpUrl), (all) => all.where('lastError', 'is not', null));
  return {
    ...describeMailServer({ settings }),
    ...(await pageOf(unsent, page, { id: 'mails.id' }, 'desc')),
  };
}

export const loadMail = async ({ db }, id) =>
  found(await shownMails(db).where('mails.id', '=', id).executeTakeFirst());

/** Tries the mail `id` again now, or all that are stuck. */
export async function retryMails(call, { id }) {
  await call.db
    .updateTable('mails')
    .set({ status: 'waiting', lastError: null, nextAttemptAt: call.now })
    .where(IS_UNSENT)
    .where('secretUntil', 'is', null)
    // One with no error may be on its way at this moment.
    .where('lastError', 'is not', null)
    .$if(Boolean(id), (all) => all.where('id', '=', id))
    .execute();
  call.afterCommit.push(({ mailer }) => mailer.retryNow());
  publish(call, 'status:changed', { staff: true }, { kind: 'mail', id });
  return id;
}
