import { addDays } from '@tenant-housing/common/rules/dates';
import { lockRows, newId } from '../../database/rows.js';
import { invalidField } from '../../errors.js';
import { visibleStays } from '../../policies/stays.js';
import { loadRoom } from '../places/rooms.js';
import { changeStayDates } from './changeDates.js';
import { recordStayChange } from './records.js';
import { refuseOverlap } from './vacancy.js';

export async function lockRoom(call, roomId) {
  await lockRows(call.db, 'rooms', [roomId]);
  return loadRoom(call, roomId);
}

/** A same-day changeover: the resident whose last day is `start` leaves the day before, and is told. */
async function endStayBefore(call, room, start) {
  const earlier = await call.db
    .selectFrom('stays')
    .select('id')
    .where((eb) => eb.and({ roomId: room.id, end: start }))
    .where('start', '<', start)
    .where('closedAt', 'is', null)
    .where('userId', 'is not', null)
    .where(visibleStays(call.user))
    .executeTakeFirst();
  if (earlier) await changeStayDates(call, earlier.id, { end: addDays(start, -1) });
}

/** Books a room that `lockRoom` gave. Without `userId` the stay is a block. */
export async function bookStay(
  call,
  room,
  { userId = null, start, end, note, previousStayId, endEarlierStay },
) {
  if (end < call.today && call.user.role !== 'staff') throw invalidField('end', 'in_the_past');
  const stay = { id: newId(), roomId: room.id, userId, companyId: room.contractCompanyId, start, end };
  if (endEarlierStay) await endStayBefore(call, room, start);
  await refuseOverlap(call, stay);
  await call.db
    .insertInto('stays')
    .values({ ...stay, note, previousStayId, bookedOn: call.today, createdAt: call.now })
    .execute();
  await recordStayChange(call, stay, 'booked', { start, end });
  return stay;
}
