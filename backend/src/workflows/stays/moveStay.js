import { placeName } from '@tenant-housing/common/text/names';
import { lockRows } from '../../database/rows.js';
import { invalidField } from '../../errors.js';
import { lockRoom } from '../../records/rooms.js';
import { bookStay } from './bookStay.js';
import { redateStay } from './changeDates.js';
import { endWithoutApproval } from './cancelStay.js';
import { loadStay, lockOpenStay } from '../../records/stays.js';
import { tellResident } from '../../services/stays/residentNotices.js';

/**
 * A room change is a second, linked stay. The resident holds both rooms on the day of the move, unless they
 * have yet to arrive: then the first stay is cancelled. Gives the new stay's id.
 */
export async function moveStay(call, { id, roomId, date, endEarlierStay }) {
  await lockRows(call.db, 'rooms', [(await loadStay(call, id)).roomId, roomId]);
  const stay = await lockOpenStay(call, id);
  const room = await lockRoom(call, roomId);
  if (!stay.userId) throw invalidField('roomId', 'invalid');
  if (roomId === stay.roomId) throw invalidField('roomId', 'same_room');
  if (date < stay.start || date > stay.end) throw invalidField('date', 'outside_stay');

  const { userId, end, note } = stay;
  const next = await bookStay(call, room, {
    userId,
    start: date,
    end,
    note,
    previousStayId: id,
    endEarlierStay,
  });
  const movesBeforeArrival = stay.status === 'upcoming' && date === stay.start;
  if (movesBeforeArrival) await endWithoutApproval(call, stay, 'cancelled');
  else await redateStay(call, stay, { end: date }, 'moved');

  await tellResident(
    call,
    { ...next, roomLabel: room.label, propertyName: room.propertyName },
    movesBeforeArrival ? 'stays.notices.rebooked' : 'stays.notices.moved',
    { oldRoom: placeName(stay) },
  );
  return next.id;
}
