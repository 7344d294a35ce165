import { found } from '../errors.js';
import { loadRoom } from '../records/rooms.js';
import { lockRoomsOfStays, lockStay } from '../records/stays.js';
import { assignCase, refuseUnassignable } from '../services/cases/assigning.js';
import { findOpenCaseOfStay } from '../services/cases/ofStay.js';
import { openLockJobs } from '../services/locks/lockJobs.js';
import { announceRoom } from '../services/places/rooms.js';

async function storeTurnaround(call, stay, columns) {
  found(stay.userId);
  await call.db
    .insertInto('turnarounds')
    .values({ stayId: stay.id, ...columns })
    .onConflict((conflict) => conflict.column('stayId').doUpdateSet(columns))
    .execute();
  announceRoom(call, await loadRoom(call, stay.roomId), 'turnaround');
}

export async function markCleaned(call, { id, cleaned, end }) {
  const stay = await lockStay(call, id);
  const cleanedSince = await call.db
    .selectFrom('turnarounds')
    .select('stayId')
    .where('stayId', '=', id)
    .where('cleanedAt', '>', call.writtenAt)
    .where('cleanedBy', '!=', call.user.id)
    .executeTakeFirst();
  // A tap that waited in an outbox does not undo a colleague's later one.
  if (cleanedSince) return id;
  await storeTurnaround(call, stay, {
    cleanedForEnd: cleaned ? (end ?? stay.end) : null,
    cleanedAt: call.writtenAt,
    cleanedBy: call.user.id,
  });
  return id;
}

/** Hands over each room with its move-out and its lock job, also one that opens later. */
export async function assignRooms(call, { stayIds, assigneeId }) {
  await refuseUnassignable(call, assigneeId);
  await lockRoomsOfStays(call, stayIds);
  for (const stayId of stayIds) {
    const stay = await lockStay(call, stayId);
    await storeTurnaround(call, stay, { assigneeId });
    const jobs = [
      await findOpenCaseOfStay(call, stayId, 'move_out'),
      ...(await openLockJobs(call, stay.roomId)),
    ];
    for (const { id } of jobs.filter(Boolean)) await assignCase(call, { id, assigneeId });
  }
}
