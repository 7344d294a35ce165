// One row for each room that is being vacated, from a week before the last day until it is ready or lived in again.
import { addDays } from '@tenant-housing/common/rules/dates';
import { isStillLivingThere } from '@tenant-housing/common/rules/moveOuts';
import { lastDayOf, SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { staysWithNames } from '../../records/stays.js';
import { caseRows } from '../../services/cases/reading.js';
import { IS_OPEN_LOCK_JOB } from '../../services/locks/lockJobs.js';
import { moveOutCases } from '../../services/moveOuts/state.js';
import {
  hasLockJob,
  needsCleaningAfter,
  nextArrivalAfter,
  ofLastResident,
  wasCleanedAfter,
} from './conditions.js';

/** How long a finished room stays listed, so that a wrong tap can be undone. */
const FINISHED_DAYS = 2;

function vacatedRooms({ db, today }) {
  const lately = addDays(today, -FINISHED_DAYS);
  const soon = addDays(today, SOON_DAYS);
  // True of most rooms, and quicker to tell than who lived there last.
  const staysOccupied = sql`rooms.id in (
    select staying."roomId" from stays as staying
    where staying."closedAt" is null and staying."userId" is not null
      and staying.start < ${today} and staying."end" > ${soon}
    group by staying."roomId"
  )`;
  const leaving = ofLastResident(
    'rooms.id',
    sql`case when lived."closedAt" is not null or lived."end" <= ${soon} then lived.id end`,
    sql`lived.start <= ${today} and (lived.start < ${today} or lived."closedAt" is not null)`,
  );
  return db
    .selectFrom('rooms')
    .innerJoin('stays', (join) => join.on('stays.id', '=', leaving))
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('turnarounds', 'turnarounds.stayId', 'stays.id')
    .where(sql`not ${staysOccupied}`)
    .where(sql`coalesce(rooms."archivedAt", properties."archivedAt") is null`)
    .where(
      sql`(coalesce("cleanedAt", "closedAt", "end") >= ${lately} or ${needsCleaningAfter('stays')} or ${hasLockJob})`,
    );
}

const LOCK_STATE = sql`case
  when ${hasLockJob} then 'due'
  when "doorCodeState" = 'outdated' then 'changed'
  when "doorCodeState" = 'unchanged' then 'unchanged'
  else 'in_use' end`;

const detailsOf = ({ db, today }, stayIds) =>
  staysWithNames(db)
    .innerJoin('checklistCounts', 'checklistCounts.roomId', 'rooms.id')
    .leftJoin('turnarounds', 'turnarounds.stayId', 'stays.id')
    .leftJoin('users as assignee', (join) =>
      join.onRef('assignee.id', '=', 'turnarounds.assigneeId').on('assignee.deactivatedAt', 'is', null),
    )
    .select(['assignee.id as assigneeId', 'assignee.name as assigneeName', LOCK_STATE.as('lock')])
    .select([
      wasCleanedAfter('stays').as('isCleaned'),
      nextArrivalAfter('stays', 'id', today).as('nextArrival'),
    ])
    .select([sql`"itemCount" > 0`.as('hasChecklist'), sql`"missingCount" + "retakeCount"`.as('photosDue')])
    .select(sql`exists (select 1 from inspections where inspections."stayId" = stays.id)`.as('isInspected'))
    .select((eb) => [
      moveOutCases(eb).select('leavesAt').whereRef('cases.stayId', '=', 'stays.id').as('leavesAt'),
    ])
    .where('stays.id', 'in', stayIds)
    .execute();

/** By property, and both those and their rooms by the next arrival. A row's `id` is that of the ending stay. */
export async function listTurnarounds(call, { propertyId, mine, ...page }) {
  const dueOn = sql`coalesce(${nextArrivalAfter('stays', 'id', call.today)}, '9999')`;
  const rooms = vacatedRooms(call)
    .select([
      'stays.id',
      'rooms.sortKey',
      'propertyId',
      'properties.sortKey as propertyKey',
      dueOn.as('dueOn'),
    ])
    .$if(Boolean(propertyId), (all) => all.where('propertyId', '=', propertyId))
    .$if(Boolean(mine), (all) => all.where('assigneeId', '=', call.user.id));
  const propertyDueOn = sql`min("dueOn") over (partition by "propertyId")`.as('propertyDueOn');
  const ranked = call.db
    // Otherwise each use of `dueOn` would look it up anew.
    .with(
      (named) => named('vacated').materialized(),
      () => rooms,
    )
    .selectFrom((eb) => eb.selectFrom('vacated').selectAll().select(propertyDueOn).as('ranked'));
  const order = ['propertyDueOn', 'propertyKey', 'propertyId', 'dueOn', 'sortKey', 'id'];
  const { items, next } = await pageOf(
    ranked.selectAll(),
    page,
    Object.fromEntries(order.map((column) => [column, column])),
  );

  const details = await detailsOf(
    call,
    items.map(({ id }) => id),
  );
  const jobs = await caseRows(call)
    .where(IS_OPEN_LOCK_JOB)
    .where(
      'cases.roomId',
      'in',
      details.map(({ roomId }) => roomId),
    )
    .execute();
  const rowOf = (stay) => ({
    ...stay,
    lockJob: jobs.find(({ roomId }) => roomId === stay.roomId) ?? null,
    lastDay: lastDayOf(stay, call.settings.timeZone),
    hasLeft: Boolean(stay.closedAt) || !isStillLivingThere(stay, call),
  });
  return { items: items.map((item) => rowOf(details.find(({ id }) => id === item.id))), next };
}

/** The properties that the list has, with how many of their rooms are unfinished, and how many of those are the user's. */
export async function countTurnarounds(call) {
  const isUnfinished = sql`(${needsCleaningAfter('stays')} or "doorCodeState" = 'known' or ${hasLockJob})`;
  const countOf = (filter) => sql`cast(count(*) filter (where ${filter}) as integer)`;
  const properties = await vacatedRooms(call)
    .select(['properties.id', 'properties.name', countOf(isUnfinished).as('unfinished')])
    .select(countOf(sql`"assigneeId" = ${call.user.id} and ${isUnfinished}`).as('mine'))
    .groupBy('properties.id')
    .orderBy('properties.sortKey')
    .execute();
  return { properties };
}
