// What would otherwise grow for ever, and is nobody's record.
import { DAY, later } from '@tenant-housing/common/rules/dates';
import { transact } from '../../database/write.js';
import { discardLongUnused, markUsed, removeFiles } from '../../services/uploads.js';

// Other writes get in between the batches.
const BATCH = 500;

async function deleteBatch(db, table, filter) {
  const batch = db.selectFrom(table).select('id').where(filter).limit(BATCH);
  return Number((await db.deleteFrom(table).where('id', 'in', batch).executeTakeFirst()).numDeletedRows);
}

const deleteSentMail = ({ db, now }) =>
  deleteBatch(db, 'mails', (eb) =>
    eb('status', '=', 'sent').and('nextAttemptAt', '<', later(now, -30 * DAY)),
  );

const deleteReadNotices = ({ db, now }) =>
  deleteBatch(db, 'notices', (eb) => eb('readAt', '<', later(now, -180 * DAY)));

async function prune(runtime) {
  for (const step of [deleteSentMail, deleteReadNotices, markUsed, discardLongUnused]) {
    let count = BATCH;
    while (count === BATCH) count = await transact(runtime, null, (call) => step(call, BATCH));
  }
}

async function removeLeftoverFiles(runtime) {
  const rows = await runtime.database.db.selectFrom('discardedMedia').select('key').limit(BATCH).execute();
  if (rows.length > 0)
    await removeFiles(
      runtime,
      rows.map(({ key }) => key),
    );
}

export default [removeLeftoverFiles, prune];
