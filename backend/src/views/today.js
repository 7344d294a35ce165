import { sql } from 'kysely';
import { pageOf } from '../database/paging.js';
import { IS_FOR_ANYONE, IS_OPEN } from '../database/subsets.js';
import { caseRows } from '../services/cases/reading.js';
import { IS_LOCK_JOB } from '../services/locks/lockJobs.js';
import { nextArrivalAfter } from './turnarounds/conditions.js';

/** Today's groups, in order. All but `mine` hold unassigned jobs, which every staff member sees. */
export const JOB_GROUPS = ['urgent', 'mine', 'overdue', 'doorCodes'];

// Two digits: the index in JOB_GROUPS, then 0 for an urgent job.
const RANK = sql`case
  when cases."assigneeId" is not null and cases.urgent = 1 then '10'
  when cases."assigneeId" is not null then '11'
  when cases.urgent = 1 then '00'
  when cases.overdue = 1 then '21'
  else '31' end`;

const nextArrival = (today) =>
  sql`case when ${IS_LOCK_JOB} then ${nextArrivalAfter('cases', 'stayId', today)} end`;

const dueAt = (today) => sql`case when ${IS_LOCK_JOB}
  then coalesce(${nextArrival(today)}, '9999')
  else coalesce(cases."scheduledDate", cases."preferredDate", cases."createdAt") end`;

function rankedJobs({ db, user, today }) {
  const open = db
    .selectFrom('cases')
    .select(['id', 'type', RANK.as('rank'), dueAt(today).as('dueAt')])
    .where(IS_OPEN);
  return db.selectFrom(open.where('assigneeId', '=', user.id).unionAll(open.where(IS_FOR_ANYONE)).as('jobs'));
}

const FOLDS_FROM = 4;

/** Of many jobs of one type in a group only the first is left, with their number as `alike`. An urgent job never folds. */
function folded({ db }, jobs) {
  const counted = jobs.select([
    sql`cast(count(*) over (partition by rank, type) as integer)`.as('count'),
    sql`row_number() over (partition by rank, type order by "dueAt", id)`.as('place'),
  ]);
  const alike = sql`case when count >= ${FOLDS_FROM} and rank like '_1' then count end`;
  return db
    .selectFrom(counted.as('jobs'))
    .select(['id', 'rank', 'dueAt', alike.as('alike')])
    .where(sql`(place = 1 or ${alike} is null)`);
}

/** Every job has to be ranked, but only the page's need their place and people. */
export async function listJobs(call, { fold, group, type, ...page }) {
  const jobs = rankedJobs(call)
    .selectAll()
    .$if(Boolean(group), (all) => all.where('rank', 'like', `${JOB_GROUPS.indexOf(group)}_`))
    .$if(Boolean(type), (all) => all.where('type', '=', type));
  const order = { rank: 'rank', dueAt: 'dueAt', id: 'id' };
  const { items, next } = await pageOf(fold ? folded(call, jobs) : jobs, page, order);
  const rows = await caseRows(call)
    .select(nextArrival(call.today).as('nextArrival'))
    .where(
      'cases.id',
      'in',
      items.map(({ id }) => id),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return {
    items: items.map(({ id, rank, alike = null }) => ({
      ...byId.get(id),
      alike,
      group: JOB_GROUPS[rank[0]],
    })),
    next,
  };
}
