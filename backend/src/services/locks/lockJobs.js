// An offline phone keeps a door code until its next contact, so after each stay the lock itself must change.
// Dates can be edited afterwards, so `stays.doorCodeState` records what a resident could have seen:
//   null        nothing: the stay has not begun
//   known       the room's present code. Without the room, that means an open lock job
//   unchanged   the present code too, but staff closed the job with a reason
//   outdated    only codes that have been replaced, or what another stay of theirs now stands for
import { dateIn } from '@tenant-housing/common/rules/dates';
import { isDoorCodeWindowOpen } from '@tenant-housing/common/rules/stays';
import { sql } from 'kysely';
import { updateRow } from '../../database/rows.js';
import { noteCodesGiven } from '../../records/codes.js';
import { createCase, moveCase } from '../cases/lifecycle.js';

export const IS_LOCK_JOB = sql`cases.type = 'door_code'`;
export const IS_OPEN_LOCK_JOB = sql`${IS_LOCK_JOB} and cases."isOpen" = 1`;

export const openLockJobs = ({ db }, roomId) =>
  db.selectFrom('cases').selectAll().where('roomId', '=', roomId).where(IS_OPEN_LOCK_JOB).execute();

const residentsStays = (db) => db.selectFrom('stays').innerJoin('users', 'users.id', 'stays.userId');

const unsettledStays = ({ db }, roomId) =>
  residentsStays(db)
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['stays.id', 'userId', 'start', 'end', 'closedAt', 'doorCodeState', 'deactivatedAt'])
    .select(['propertyId', 'doorCodeChangedAt'])
    .where('roomId', '=', roomId)
    .where(sql`("closedAt" is null or coalesce("doorCodeState", '') <> 'outdated')`)
    .orderBy('start', 'desc')
    .execute();

const holdsRoom = (stay, today) => isDoorCodeWindowOpen(stay, today) && !stay.deactivatedAt;

/** For days that passed unrecorded: the server was down, or the stay was entered afterwards. */
function coveredPresentCode({ today, settings }, { start, end, ...stay }) {
  const dayOf = (instant) => (instant ? dateIn(settings.timeZone, instant) : today);
  const [lastDay] = [end, today, dayOf(stay.closedAt), dayOf(stay.deactivatedAt)].sort();
  return start <= lastDay && (!stay.doorCodeChangedAt || dayOf(stay.doorCodeChangedAt) <= lastDay);
}

function nextState(call, stay, { holders, before }) {
  if (holdsRoom(stay, call.today)) return 'known';
  const settled = stay.start > call.today && !stay.closedAt ? null : 'outdated';
  if (holders.has(stay.userId) || stay.doorCodeState === 'outdated') return settled;
  if (stay.doorCodeState) return stay.doorCodeState;
  const asBefore = stay.id === before?.id ? { ...stay, start: before.start, end: before.end } : stay;
  return coveredPresentCode(call, stay) || coveredPresentCode(call, asBefore) ? 'known' : settled;
}

/** Whoever was given the room to turn around. */
async function assigneeOf({ db }, stayId) {
  const assignee = await db
    .selectFrom('turnarounds')
    .innerJoin('users', 'users.id', 'assigneeId')
    .select('id')
    .where('stayId', '=', stayId)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
  return assignee?.id;
}

/**
 * Opens and withdraws a locked room's lock jobs, so that each resident who could have seen its present code and no
 * longer holds it has one. Idempotent. Call it after any change to a stay, with that stay as it was `before`.
 */
export async function reviewLock(call, roomId, before) {
  const stays = await unsettledStays(call, roomId);
  const holders = new Set(stays.filter((stay) => holdsRoom(stay, call.today)).map(({ userId }) => userId));
  for (const stay of stays) {
    const doorCodeState = nextState(call, stay, { holders, before });
    if (doorCodeState !== stay.doorCodeState) await updateRow(call.db, 'stays', stay.id, { doorCodeState });
    stay.doorCodeState = doorCodeState;
  }
  if (!stays.some(({ doorCodeState }) => doorCodeState === 'known')) return;
  for (const userId of holders) await noteCodesGiven(call, userId, roomId);

  const covered = new Set(holders);
  for (const job of await openLockJobs(call, roomId)) {
    const userId = stays.find(({ id }) => id === job.stayId)?.userId;
    if (holders.has(userId)) await moveCase(call, job, { to: 'withdrawn' });
    covered.add(userId);
  }
  for (const { id: stayId, userId, propertyId, doorCodeState } of stays) {
    if (doorCodeState !== 'known' || covered.has(userId)) continue;
    // With no company and no reporter, only staff see the job.
    await createCase(call, {
      type: 'door_code',
      roomId,
      propertyId,
      stayId,
      assigneeId: await assigneeOf(call, stayId),
    });
    covered.add(userId);
  }
}

/** The rooms in which the date alone has given `reviewLock` something to do. */
export async function roomsDueForReview({ db, today }) {
  const holds = sql`("start" <= ${today} and "end" >= ${today} and "deactivatedAt" is null)`;
  const hasJob = sql`exists (
    select 1 from cases where cases."roomId" = stays."roomId" and cases."stayId" = stays.id and ${IS_OPEN_LOCK_JOB}
  )`;
  const rooms = await residentsStays(db)
    .select('roomId')
    .distinct()
    .where('closedAt', 'is', null)
    .where(
      sql`case
        when "doorCodeState" is null then "start" <= ${today}
        when "doorCodeState" = 'known' then ${holds} = ${hasJob}
        else ${holds} end`,
    )
    .execute();
  return rooms.map(({ roomId }) => roomId);
}
