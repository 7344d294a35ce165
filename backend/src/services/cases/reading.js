import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { found } from '../../errors.js';
import { visibleCases, visibleEvents } from '../../policies/cases.js';
import { isUnreadBy } from './unread.js';

export const NEWEST_ACTIVITY = { activityAt: 'cases.activityAt', id: 'cases.id' };

// A case with no place is known by its company.
const COMPANY_NAME = sql`case when cases."propertyId" is null
  then (select name from companies where companies.id = cases."companyId") end`;

const commenterName = (user) => sql`case when cases."commenterId" <> ${user.id}
  then (select name from users where users.id = cases."commenterId") end`;

const joinedCases = ({ db, user }, cases = 'cases') =>
  db
    .selectFrom(cases)
    .leftJoin('rooms', 'rooms.id', 'cases.roomId')
    .leftJoin('properties', 'properties.id', 'cases.propertyId')
    .leftJoin('users as reporter', 'reporter.id', 'cases.reporterId')
    .leftJoin('users as assignee', 'assignee.id', 'cases.assigneeId')
    .select(['rooms.label as roomLabel', 'properties.name as propertyName', COMPANY_NAME.as('companyName')])
    .select(['reporter.name as reporterName', 'assignee.name as assigneeName'])
    .where(visibleCases(user));

/** The cases that the user may see, with their place and people. `cases` may stand for a part of the table. */
export const casesWithNames = (call, cases) => joinedCases(call, cases).selectAll('cases');

// Each column costs time in every row of a page, so a list takes only what it shows.
const ROW_COLUMNS = [
  ...['id', 'clientId', 'type', 'status', 'roomId', 'propertyId', 'stayId', 'text', 'photoKeys'],
  ...['serviceType', 'scheduledDate', 'requestedEnd', 'round', 'itemCount', 'exceptionCount'],
  ...['urgent', 'overdue', 'waitingSince', 'activityAt', 'reporterId'],
  ...['reason', 'lockOut', 'chased', 'askedBy', 'unansweredSince'],
  ...['damagedCount', 'missingCount', 'photoCount', 'skippedPhotoCount'],
  ...['findingCount', 'disputedFindingCount', 'inspectedAt', 'leavesAt'],
].map((column) => `cases.${column}`);

/** What a case says to this reader alone. */
export const newsFor = (user) => [isUnreadBy(user).as('unread'), commenterName(user).as('commenterName')];

/** The same cases as rows of a list: what `caseRowReply` takes. */
export const caseRows = (call, cases) =>
  joinedCases(call, cases).select(ROW_COLUMNS).select(newsFor(call.user));

const findCase = prepared((call, { id }) => casesWithNames(call).where('cases.id', '=', id));

export async function loadCase(call, id, type) {
  const record = found((await findCase(call, { id })).rows[0]);
  return found((!type || record.type === type) && record);
}

export const listCases = (call, type, page) =>
  pageOf(casesWithNames(call).where('cases.type', '=', type), page, NEWEST_ACTIVITY, 'desc');

/** The defects and requests that the user has sent. */
export const listOwnReports = (call, page) =>
  pageOf(
    caseRows(call).where('cases.reporterId', '=', call.user.id).where('cases.type', 'in', REPORT_TYPES),
    page,
    NEWEST_ACTIVITY,
    'desc',
  );

const eventsOf = ({ db, user }) =>
  db
    .selectFrom('statusEvents')
    .innerJoin('cases', 'cases.id', 'statusEvents.targetId')
    .leftJoin('users', 'users.id', 'statusEvents.byUserId')
    .leftJoin('users as assignee', 'assignee.id', 'statusEvents.assigneeId')
    .selectAll('statusEvents')
    .select(['users.name as byName', 'users.role as byRole', 'assignee.name as assigneeName'])
    .where(visibleCases(user))
    .where(visibleEvents(user));

/** The timeline of one case, or of several. */
export const listEvents = (call, caseIds) =>
  eventsOf(call).where('targetId', 'in', [caseIds].flat()).orderBy('at').orderBy('statusEvents.id').execute();

export const loadEvent = async (call, id) =>
  found(await eventsOf(call).where('statusEvents.id', '=', id).executeTakeFirst());
