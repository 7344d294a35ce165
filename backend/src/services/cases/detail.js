import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { found } from '../../errors.js';
import { lookAtCase } from './progress.js';
import { caseRows, casesWithNames, listEvents } from './reading.js';
import { isUnreadBy } from './unread.js';

const EARLIER_SHOWN = 5;

/** The policy keeps these to the reader's own time in the room. */
const earlierReports = (call, record) =>
  caseRows(call)
    .where('cases.roomId', '=', record.roomId)
    .where('cases.type', 'in', REPORT_TYPES)
    .where('cases.createdAt', '<', record.createdAt)
    .orderBy('cases.createdAt', 'desc')
    .limit(EARLIER_SHOWN)
    .execute();

/** All that the screen of a case shows, whatever its type. */
export async function describeCase(call, { id }, inTransaction) {
  await lookAtCase(call, { id }, inTransaction);
  const record = found(
    await casesWithNames(call)
      .select(isUnreadBy(call.user).as('unread'))
      .where('cases.id', '=', id)
      .executeTakeFirst(),
  );
  return { ...record, events: await listEvents(call, id), earlier: await earlierReports(call, record) };
}
