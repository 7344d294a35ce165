// Rooms with their open `stays`, in memory, on which a whole list is tried before anything is written.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { groupBy } from '../../groupBy.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';
import { canLeaveEarlyFor, conflictAmong } from '../../services/stays/vacancy.js';
import { addError, addNotice } from './entries.js';

/** The caller's rooms in natural order, each with its open stays that reach `from`. */
export async function loadCalendar({ db, user }, from) {
  const rooms = await db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['rooms.id', 'label', 'propertyId', 'contractCompanyId', 'properties.name as propertyName'])
    .where(visibleRooms(user))
    .where('rooms.archivedAt', 'is', null)
    .where('properties.archivedAt', 'is', null)
    .orderBy('properties.sortKey')
    .orderBy('rooms.sortKey')
    .execute();

  await nextTurn();
  const stays = await db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    // Another company's stay fills the room, and has no name.
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'stays.userId').on(visibleStays(user)))
    .select(['stays.id', 'roomId', 'start', 'end', 'users.name as userName'])
    .where(visibleRooms(user))
    .where('end', '>=', from)
    .where('closedAt', 'is', null)
    .execute();

  await nextTurn();
  const staysByRoom = groupBy(stays, ({ roomId }) => roomId);
  for (const room of rooms) room.stays = staysByRoom.get(room.id) ?? [];
  return rooms;
}

export const isFree = (room, period) => !room.stays.some((stay) => overlaps(stay, period));

const conflictIn = ({ stays }, period) =>
  conflictAmong(
    stays.toSorted((one, other) => one.start.localeCompare(other.start)),
    period,
  );

// A stay gives up one day at most, and one that is still to be booked cannot end in the past.
const canEndSooner = ({ start, end, keepsEnd }) => start < end && !keepsEnd;

const sharesOneDay = (stay, entry) =>
  (canLeaveEarlyFor(stay, entry) && canEndSooner(stay.id ? stay : stay.entry)) ||
  (stay.start === entry.end && canEndSooner(entry));

/** Whether the room would be free if, on each day that two stays share, the earlier one ended the day before. */
export const isFreeAfterChangeover = (room, period) =>
  room.stays.every((stay) => !overlaps(stay, period) || sharesOneDay(stay, period));

export function addConflict(entry, room, { name, start, end, firstFreeDate }) {
  const params = { name, room: nameOfRoom(room), start, end, firstFreeDate };
  addError(entry, 'room', name ? 'overlap' : 'room_taken', params);
}

export function hold(room, entry) {
  room.stays.push({ start: entry.start, end: entry.end, userName: entry.name, entry });
}

/** Shows a planned change to a stored stay. An archived room is not on the calendar. */
export function redate(room, { id, start, end, closedAt }) {
  const held = room?.stays.find((stay) => stay.id === id);
  if (held && closedAt) room.stays = room.stays.filter((stay) => stay !== held);
  else if (held) Object.assign(held, { start, end });
}

function endDayBefore(entry, day) {
  Object.assign(entry, { end: addDays(day, -1), keepsEnd: true });
  addNotice(entry, 'ends_for_changeover', { end: entry.end });
}

function changeOver(entry, sharing) {
  for (const stay of sharing) {
    if (stay.start > entry.start) {
      endDayBefore(entry, stay.start);
      continue;
    }
    Object.assign(stay, { end: addDays(entry.start, -1), keepsEnd: true });
    addNotice(entry, 'changeover', { name: stay.userName, end: stay.end });
    if (stay.entry) endDayBefore(stay.entry, entry.start);
    // A stay that this very list books gets the shorter dates from the start.
    entry.endEarlierStay = Boolean(stay.id);
  }
}

/** Gives the entry this room, or the error that says who is in the way. */
export function book(entry, room, { endEarlierStays }) {
  if (!isFreeAfterChangeover(room, entry)) return addConflict(entry, room, conflictIn(room, entry));
  const sharing = room.stays.filter((stay) => overlaps(stay, entry));
  if (sharing.length > 0 && !endEarlierStays) {
    const date = sharing[0].start > entry.start ? entry.end : entry.start;
    return addError(entry, 'room', 'changeover', { room: nameOfRoom(room), date });
  }
  changeOver(entry, sharing);
  hold(room, entry);
  entry.bookedRoom = room;
}
