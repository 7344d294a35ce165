import { sql } from 'kysely';
import { loadRoom } from '../../records/rooms.js';
import { IS_OPEN_LOCK_JOB, openLockJobs } from '../../services/locks/lockJobs.js';
import { offerCode } from '../../services/locks/offeredCodes.js';
import { nextArrivalAfter } from './conditions.js';

/** Of the jobs that are the user's or nobody's: in the same building while it has one, and the next arrival first. */
const nextJob = ({ db, user, today }, room) =>
  db
    .selectFrom('cases')
    .innerJoin('rooms', 'rooms.id', 'cases.roomId')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['cases.id', 'label as roomLabel', 'name as propertyName'])
    .where(IS_OPEN_LOCK_JOB)
    .where(sql`coalesce("assigneeId", ${user.id})`, '=', user.id)
    .where('roomId', '!=', room.id)
    .orderBy(sql`properties.id <> ${room.propertyId}`)
    .orderBy(sql`coalesce(${nextArrivalAfter('cases', 'stayId', today)}, '9999')`)
    .orderBy('properties.sortKey')
    // A room that was passed over comes up again last.
    .orderBy(sql`properties.id = ${room.propertyId} and rooms."sortKey" < ${room.sortKey}`)
    .orderBy('rooms.sortKey')
    .limit(1)
    .executeTakeFirst();

/** A room's present code and who set it. With a job open, also a new code to use and the job to go on to. */
export async function describeLock(call, { id }, inTransaction) {
  const room = await loadRoom(call, id);
  const changer = await call.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', room.doorCodeChangedBy)
    .executeTakeFirst();
  const lock = { ...room, doorCodeChangedByName: changer?.name ?? null, job: null };
  if ((await openLockJobs(call, id)).length === 0) return lock;

  const doorCode = room.offeredDoorCode ?? (await inTransaction((writing) => offerCode(writing, id)));
  return { ...lock, job: { doorCode, next: (await nextJob(call, room)) ?? null } };
}
