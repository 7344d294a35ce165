import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { visibleCases } from '../../policies/cases.js';

export const NEWEST_ACTIVITY = { activityAt: 'cases.activityAt', id: 'cases.id' };

/** The cases that the user may see, with their place and people. */
export const casesWithNames = ({ db, user }) =>
  db
    .selectFrom('cases')
    .innerJoin('rooms', 'rooms.id', 'cases.roomId')
    .innerJoin('properties', 'properties.id', 'cases.propertyId')
    .leftJoin('users as reporter', 'reporter.id', 'cases.reporterId')
    .leftJoin('users as assignee', 'assignee.id', 'cases.assigneeId')
    .selectAll('cases')
    .select(['rooms.label as roomLabel', 'properties.name as propertyName'])
    .select(['reporter.name as reporterName', 'assignee.name as assigneeName'])
    .where(visibleCases(user));

export async function loadCase(call, id, type) {
  const record = found(await casesWithNames(call).where('cases.id', '=', id).executeTakeFirst());
  return found((!type || record.type === type) && record);
}

export const listCases = (call, type, page) =>
  pageOf(casesWithNames(call).where('cases.type', '=', type), page, NEWEST_ACTIVITY, 'desc');

const visibleEvents = ({ db, user }) =>
  db
    .selectFrom('statusEvents')
    .innerJoin('cases', 'cases.id', 'statusEvents.targetId')
    .leftJoin('users', 'users.id', 'statusEvents.byUserId')
    .selectAll('statusEvents')
    .select(['users.name as byName', 'users.role as byRole'])
    .where(visibleCases(user));

export const listEvents = (call, caseId) =>
  visibleEvents(call).where('targetId', '=', caseId).orderBy('at').orderBy('statusEvents.id').execute();

export const loadEvent = async (call, id) =>
  found(await visibleEvents(call).where('statusEvents.id', '=', id).executeTakeFirst());
