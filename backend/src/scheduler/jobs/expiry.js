import { later } from '@tenant-housing/common/rules/dates';
import { transact } from '../../database/write.js';
import { SESSION_LIFE } from '../../services/auth/sessions.js';

export default (runtime) =>
  transact(runtime, null, async ({ db, now }) => {
    for (const table of ['signInCodes', 'signInLinks'])
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    await db
      .deleteFrom('mails')
      .where('status', 'in', ['waiting', 'failed'])
      .where('secretUntil', '<=', now)
      .execute();
    await db.deleteFrom('sessions').where('lastUsedAt', '<=', later(now, -SESSION_LIFE)).execute();
  });
