// An offline phone keeps a door code until its next contact, so after each stay the lock itself must change.
import { moveCase, openCase, openCaseOfStay } from './cases/lifecycle.js';

/** Gives staff a "change the door code" job, if the resident may have had the code. */
export async function openTurnover(call, stay) {
  if (!stay.userId || stay.start > call.today || (await openCaseOfStay(call, stay.id, 'door_code'))) return;
  // With no company and no reporter, only staff see the job.
  await openCase(call, {
    type: 'door_code',
    roomId: stay.roomId,
    propertyId: stay.propertyId,
    stayId: stay.id,
  });
}

export async function withdrawTurnover(call, stay) {
  const job = await openCaseOfStay(call, stay.id, 'door_code');
  if (job) await moveCase(call, job, { to: 'withdrawn' });
}

/** One new code on the lock settles the jobs of all earlier stays in the room. */
export async function finishTurnovers(call, roomId) {
  const jobs = await call.db
    .selectFrom('cases')
    .selectAll()
    .where('roomId', '=', roomId)
    .where('type', '=', 'door_code')
    .where('isOpen', '=', 1)
    .execute();
  for (const job of jobs) await moveCase(call, job, { to: 'done' });
}
