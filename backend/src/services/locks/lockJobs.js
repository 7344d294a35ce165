// An offline phone keeps a door code until its next contact, so after each stay the lock itself must change.
import { endOfDay } from '@tenant-housing/common/rules/dates';
import { moveCase, createCase } from '../cases/lifecycle.js';
import { findOpenCaseOfStay } from '../cases/ofStay.js';

const doorCodeJobs = ({ db }, roomId) =>
  db.selectFrom('cases').selectAll().where('roomId', '=', roomId).where('type', '=', 'door_code');

/** As when a move-out is approved a week after the stay ended. */
const wasChangedSinceEnd = (call, stay) =>
  doorCodeJobs(call, stay.roomId)
    .where('stayId', '=', stay.id)
    .where('status', '=', 'done')
    .where('activityAt', '>=', endOfDay(call.settings.timeZone, stay.end))
    .executeTakeFirst();

/** Gives staff a "change the door code" job, if the resident may have had the code. */
export async function openTurnover(call, stay) {
  if (!stay.userId || stay.start > call.today || (await findOpenCaseOfStay(call, stay.id, 'door_code')))
    return;
  if (await wasChangedSinceEnd(call, stay)) return;
  // With no company and no reporter, only staff see the job.
  await createCase(call, {
    type: 'door_code',
    roomId: stay.roomId,
    propertyId: stay.propertyId,
    stayId: stay.id,
  });
}

/** A deactivated resident still knows the code, however long their stay now runs, so that job stands. */
export async function withdrawTurnover(call, stay) {
  const job = await findOpenCaseOfStay(call, stay.id, 'door_code');
  if (!job) return;
  const { deactivatedAt } = await call.db
    .selectFrom('users')
    .select('deactivatedAt')
    .where('id', '=', stay.userId)
    .executeTakeFirst();
  if (!deactivatedAt) await moveCase(call, job, { to: 'withdrawn' });
}

/** One new code on the lock settles the jobs of all earlier stays in the room. */
export async function finishTurnovers(call, roomId) {
  const jobs = await doorCodeJobs(call, roomId).where('isOpen', '=', 1).execute();
  for (const job of jobs) await moveCase(call, job, { to: 'done' });
}
