import { lockRows } from '../../database/rows.js';
import { isPastDue } from '../../services/moveOuts/overdue.js';
import { followStayChange } from '../../services/moveOuts/stayChanges.js';
import { staysWithNames } from '../../records/stays.js';
import { onceWhenDue } from '../dueWork.js';

export default onceWhenDue({
  kind: 'moveOutOverdue',
  find: ({ db, today }) =>
    db
      .selectFrom('stays')
      .select(['id as subjectId', 'end as dueDate', 'roomId'])
      .where('closedAt', 'is', null)
      .where(isPastDue(today))
      .where('userId', 'is not', null),
  async run(call, { subjectId, roomId }) {
    await lockRows(call.db, 'rooms', [roomId]);
    await followStayChange(
      call,
      await staysWithNames(call.db).where('stays.id', '=', subjectId).executeTakeFirst(),
    );
  },
});
