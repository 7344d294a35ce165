import { insertRow } from '../../database/prepared.js';
import { newId } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { lockRoom } from '../../records/rooms.js';
import { endStayBefore } from './changeDates.js';
import { recordStayChange } from '../../records/stays.js';
import { refuseOverlap } from '../../services/stays/vacancy.js';

/** Books a room that `lockRoom` gave. Without `userId` the stay is a block. */
export async function bookStay(
  call,
  room,
  { userId = null, start, end, note, previousStayId, endEarlierStay },
) {
  if (!room.isBookable) throw new Refusal('room_archived');
  if (end < call.today && call.user.role !== 'staff') throw invalidField('end', 'in_the_past');
  const stay = { id: newId(), roomId: room.id, userId, companyId: room.contractCompanyId, start, end };
  if (endEarlierStay) await endStayBefore(call, stay);
  await refuseOverlap(call, stay);
  await insertRow(call, 'stays', {
    ...stay,
    note,
    previousStayId,
    bookedOn: call.today,
    createdAt: call.now,
  });
  await recordStayChange(call, stay, 'booked', { start, end });
  return stay;
}

export async function blockRoom(call, { id, start, end, note }) {
  return (await bookStay(call, await lockRoom(call, id), { start, end, note })).id;
}
