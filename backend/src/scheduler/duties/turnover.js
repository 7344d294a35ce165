import { lockRows } from '../../database/rows.js';
import { staysWithNames } from '../../records/stays.js';
import { openTurnover } from '../../services/locks/lockJobs.js';
import { onceWhenDue } from '../dueWork.js';

const endedStays = ({ db, today }) =>
  staysWithNames(db).where('closedAt', 'is', null).where('end', '<', today).where('userId', 'is not', null);

export default onceWhenDue({
  kind: 'turnover',
  find: (call) => endedStays(call).select(['stays.id as subjectId', 'end as dueDate']),
  async run(call, { id, roomId }) {
    await lockRows(call.db, 'rooms', [roomId]);
    const stay = await endedStays(call).where('stays.id', '=', id).executeTakeFirst();
    if (stay) await openTurnover(call, stay);
  },
});
