import { sql } from 'kysely';
import { startCall, transact } from '../database/write.js';

/**
 * A scheduled job that runs once for each subject and due date, across restarts and processes.
 * `find(call)` is a query whose rows have `subjectId` and `dueDate`; `run(call, row)` does the work.
 */
export const onceWhenDue =
  ({ kind, find, run }) =>
  async (runtime) => {
    const call = startCall(runtime);
    const isDone = call.db
      .selectFrom('dueWork')
      .select('kind')
      .where('kind', '=', kind)
      .whereRef('dueWork.subjectId', '=', sql.ref('due.subjectId'))
      .whereRef('dueWork.dueDate', '=', sql.ref('due.dueDate'));
    const rows = await call.db
      .selectFrom(find(call).as('due'))
      .selectAll()
      .where((eb) => eb.not(eb.exists(isDone)))
      .execute();

    for (const row of rows) {
      await transact(runtime, null, async (write) => {
        const claim = await write.db
          .insertInto('dueWork')
          .values({ kind, subjectId: row.subjectId, dueDate: row.dueDate })
          .onConflict((conflict) => conflict.doNothing())
          .executeTakeFirst();
        if (claim.numInsertedOrUpdatedRows) await run(write, row);
      }).catch((err) => runtime.log.error({ err }, `A scheduled job failed, and is tried again: ${kind}`));
    }
  };
