import { sql } from 'kysely';
import { pageOf } from '../database/paging.js';
import { IS_FOR_ANYONE, IS_OPEN } from '../database/subsets.js';
import { caseRows } from '../services/cases/reading.js';

/** Today's groups, in order. All but `mine` hold unassigned jobs, which every staff member sees. */
export const JOB_GROUPS = ['urgent', 'mine', 'overdue', 'doorCodes'];

// Two digits: the index in JOB_GROUPS, then 0 for an urgent job.
const RANK = sql`case
  when cases."assigneeId" is not null and cases.urgent = 1 then '10'
  when cases."assigneeId" is not null then '11'
  when cases.urgent = 1 then '00'
  when cases.overdue = 1 then '21'
  else '31' end`;

// Someone who has moved in already counts too: the last resident still knows their code.
const nextArrival = (today) => sql`case when cases.type = 'door_code' then (
  select min(stays.start) from stays
  where stays."roomId" = cases."roomId" and stays.id <> cases."stayId"
    and stays."closedAt" is null and stays."userId" is not null and stays."end" >= ${today}
) end`;

const dueAt = (today) => sql`case when cases.type = 'door_code'
  then coalesce(${nextArrival(today)}, '9999')
  else coalesce(cases."scheduledDate", cases."preferredDate", cases."createdAt") end`;

function rankedJobs({ db, user, today }) {
  const open = db
    .selectFrom('cases')
    .select(['id', RANK.as('rank'), dueAt(today).as('dueAt')])
    .where(IS_OPEN);
  return db.selectFrom(open.where('assigneeId', '=', user.id).unionAll(open.where(IS_FOR_ANYONE)).as('jobs'));
}

/** Every job has to be ranked, but only the page's need their place and people. */
export async function listJobs(call, page) {
  const order = { rank: 'rank', dueAt: 'dueAt', id: 'id' };
  const { items, next } = await pageOf(rankedJobs(call).selectAll(), page, order);
  const rows = await caseRows(call)
    .select(nextArrival(call.today).as('nextArrival'))
    .where(
      'cases.id',
      'in',
      items.map(({ id }) => id),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { items: items.map(({ id, rank }) => ({ ...byId.get(id), group: JOB_GROUPS[rank[0]] })), next };
}
