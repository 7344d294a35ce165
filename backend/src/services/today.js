import { sql } from 'kysely';
import { pageOf } from '../database/paging.js';
import { caseRows } from './cases/reading.js';

/** Today's groups, in order. All but `mine` hold unassigned jobs, which every staff member sees. */
export const JOB_GROUPS = ['urgent', 'mine', 'overdue', 'doorCodes'];

const FOR_ANYONE = sql`cases."assigneeId" is null and (cases.urgent = 1 or cases.overdue = 1 or cases.type = 'door_code')`;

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

export async function listJobs(call, page) {
  const { db, user, today } = call;
  const jobs = caseRows(call)
    .select([RANK.as('rank'), dueAt(today).as('dueAt'), nextArrival(today).as('nextArrival')])
    // Spelled as in the partial index, which SQLite otherwise passes over.
    .where(sql`cases."isOpen" = 1`)
    .where(sql`(cases."assigneeId" = ${user.id} or ${FOR_ANYONE})`);
  const order = { rank: 'rank', dueAt: 'dueAt', id: 'id' };
  const { items, next } = await pageOf(db.selectFrom(jobs.as('jobs')).selectAll(), page, order);
  return { items: items.map((job) => ({ ...job, group: JOB_GROUPS[job.rank[0]] })), next };
}
