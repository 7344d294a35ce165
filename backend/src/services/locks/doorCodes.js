import { isSameCode } from '@tenant-housing/common/rules/doorCodes';
import { lockRows, updateRow } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { maskNewCodes } from '../../policies/masking/newCodes.js';
import { keepPastCodes } from '../../records/codes.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { lockRoom } from '../../records/rooms.js';
import { moveCase } from '../cases/lifecycle.js';
import { announceRoom } from '../places/rooms.js';
import { currentStays } from '../stays/running.js';
import { openLockJobs, reviewLock } from './lockJobs.js';

const setStates = ({ db }, roomId, doorCodeState) =>
  db
    .updateTable('stays')
    .set({ doorCodeState })

    .where('roomId', '=', roomId);

/** The ways in which the room has had this code, its present one included. */
export async function earlierSpellings({ db }, room, doorCode) {
  const past = await db.selectFrom('pastCodes').select('code').where('placeId', '=', room.id).execute();
  return [room.doorCode, ...past.map(({ code }) => code)].filter((code) => isSameCode(code, doorCode));
}

async function tellResidents(call, room) {
  for (const { userId } of await currentStays(call).where('stays.roomId', '=', room.id).execute()) {
    await notify(call, userId, {
      text: 'home.notices.codeChanged',
      params: { room: room.label, property: room.propertyName },
      link: '/home',
      mail: true,
    });
  }
}

/**
 * Records the code that is now on the lock. Only a code that the room has not had closes its jobs. Going back to
 * an earlier one, as after an entry in the wrong room, opens a job for each former resident who was given it.
 */
export async function changeDoorCode(call, { id, doorCode, base }) {
  const { db } = call;
  const room = await lockRoom(call, id);
  refuseStaleEdit(room, { doorCode, base });
  await reviewLock(call, id);
  const jobs = await openLockJobs(call, id);
  const spellings = await earlierSpellings(call, room, doorCode);
  if (spellings.length > 0 && jobs.length > 0) throw invalidField('doorCode', 'code_used_before');
  if (doorCode === room.doorCode) return id;

  for (const job of jobs) await moveCase(call, job, { to: 'done' });
  await keepPastCodes(call, id, [room.doorCode]);
  await updateRow(db, 'rooms', id, {
    doorCode,
    doorCodeChangedAt: call.now,
    doorCodeChangedBy: call.user.id,
    offeredDoorCode: null,
  });
  await setStates(call, id, 'outdated').where('doorCodeState', 'in', ['known', 'unchanged']).execute();
  if (spellings.length > 0) {
    const given = db.selectFrom('givenCodes').select('userId').where('code', 'in', spellings);
    await setStates(call, id, 'known').where('userId', 'in', given).execute();
  }
  await reviewLock(call, id);
  await maskNewCodes(call, { roomId: id, propertyId: room.propertyId }, [doorCode]);
  announceRoom(call, room, 'turnaround');
  await tellResidents(call, room);
  return id;
}

/** Closes the room's lock jobs without a new code. Readiness says "not changed" until there is one. */
export async function leaveLockUnchanged(call, { id, reason }) {
  const room = await lockRoom(call, id);
  await reviewLock(call, id);
  const jobs = await openLockJobs(call, id);
  if (jobs.length === 0) throw new Refusal('status_not_allowed');
  for (const job of jobs) await moveCase(call, job, { to: 'cancelled', comment: reason });
  await setStates(call, id, 'unchanged').where('doorCodeState', '=', 'known').execute();
  await reviewLock(call, id);
  announceRoom(call, room, 'turnaround');
  return id;
}

/** Whether sending this stay's code to its resident would be news to `noteCodeSent`. */
export const isSendingUnnoted = (stay) => !stay.doorCodeSentAt || stay.doorCodeState !== 'known';

export async function noteCodeSent(call, stay) {
  await lockRows(call.db, 'rooms', [stay.roomId]);
  const doorCodeSentAt = stay.doorCodeSentAt ?? call.now;
  await updateRow(call.db, 'stays', stay.id, { doorCodeSentAt, doorCodeState: 'known' });
  await reviewLock(call, stay.roomId);
}
