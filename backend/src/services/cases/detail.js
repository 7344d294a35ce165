import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { found } from '../../errors.js';
import { visiblePeople } from '../../policies/people.js';
import { lookAtCase } from './progress.js';
import { caseRows, casesWithNames, listEvents, newsFor } from './reading.js';

const EARLIER_SHOWN = 5;

/** In the same room, or the same property's shared areas. The policy keeps these to the reader's own. */
const earlierReports = (call, record) =>
  caseRows(call)
    .where('cases.roomId', record.roomId ? '=' : 'is', record.roomId)
    .$if(!record.roomId, (shared) => shared.where('cases.propertyId', '=', record.propertyId))
    .where('cases.type', 'in', REPORT_TYPES)
    .where('cases.createdAt', '<', record.createdAt)
    .orderBy('cases.createdAt', 'desc')
    .limit(EARLIER_SHOWN)
    .execute();

/** A contact gets the numbers of their own people alone. */
const reporterPhone = ({ db, user }) =>
  db
    .selectFrom('users')
    .select('phone')
    .whereRef('users.id', '=', 'cases.reporterId')
    .where(visiblePeople(user))
    .as('reporterPhone');

/** All that the screen of a case shows, whatever its type. */
export async function readCase(call, id) {
  const record = found(
    await casesWithNames(call)
      .select([...newsFor(call.user), reporterPhone(call), 'reporter.erasedAt as reporterErasedAt'])
      .where('cases.id', '=', id)
      .executeTakeFirst(),
  );
  return { ...record, events: await listEvents(call, id), earlier: await earlierReports(call, record) };
}

export async function describeCase(call, { id }, inTransaction) {
  await lookAtCase(call, { id }, inTransaction);
  return readCase(call, id);
}
