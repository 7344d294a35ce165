import { Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { loadBookings, lockBookings } from '../../services/stays/bookings.js';
import { book, hold, isFree, isFreeAfterChangeover, loadCalendar } from './calendar.js';
import { compareDetails } from './details.js';
import {
  addError,
  addNotice,
  hasPeriod,
  isSound,
  nameKey,
  namesRoomOf,
  pointOutReformatted,
  toEntry,
} from './entries.js';
import { matchKnownStays } from './knownStays.js';
import { checkOccupants, identifyOccupants } from './occupants.js';
import { proposeRooms } from './proposals.js';
import {
  describeEntry,
  firstDayOf,
  lockListedRooms,
  needsRoom,
  refuseSurprises,
  writeStays,
} from './stayPlan.js';

const ROOM_WORD = /^(room|vaerelse|zimmer|camera|stanza|pokoj)/;

/** A function from a row to the rooms that it could mean; it gives null for a row that names none. */
function createRoomFinder(rooms) {
  const byId = groupBy(rooms, ({ id }) => id);
  const byLabel = groupBy(rooms, ({ label }) => nameKey(label).replace(ROOM_WORD, ''));
  const byFullName = groupBy(rooms, ({ propertyName, label }) => nameKey(propertyName + label));
  return ({ roomId, property, room }) => {
    if (roomId) return byId.get(roomId) ?? [];
    if (!room) return null;
    const label = nameKey(room).replace(ROOM_WORD, '');
    const named = byFullName.get(nameKey(property + room)) ?? byFullName.get(nameKey(property) + label);
    return named ?? ((!property && byLabel.get(label)) || []);
  };
}

function bookNamedRooms(entries, rooms, options) {
  const findRooms = createRoomFinder(rooms);
  for (const entry of entries.filter(isSound)) {
    const named = findRooms(entry.given);
    const value = `${entry.given.property} ${entry.given.room}`.trim();
    if (!named) continue;
    if (named.length === 0 && needsRoom(entry)) pointOutReformatted(entry, 'room');
    if (!needsRoom(entry)) {
      const isItsRoom =
        named.includes(entry.bookedRoom) || (entry.sameStay && namesRoomOf(entry, entry.sameStay));
      if (entry.bookedRoom && !isItsRoom) addNotice(entry, 'keeps_room');
    } else if (named.length === 1) book(entry, named[0], options);
    else addError(entry, 'room', named.length === 0 ? 'unknown_room' : 'ambiguous_room', { value });
  }
}

const isWaiting = (entry) => needsRoom(entry) && !entry.bookedRoom;

async function bookProposedRooms(entries, rooms, options) {
  const take = (entry, room) => book(entry, room, options);
  const colleagues = entries;
  const roomById = new Map(rooms.map((room) => [room.id, room]));
  const roomsByProperty = groupBy(rooms, ({ propertyName }) => nameKey(propertyName));

  for (const [property, waiting] of groupBy(entries.filter(isWaiting), ({ given }) =>
    nameKey(given.property),
  )) {
    // A "Building" column may as well be the building site, so only one of the company's own narrows the choice.
    const choice = roomsByProperty.get(property) ?? rooms;
    for (const entry of waiting) {
      const lastRoom = roomById.get(entry.person.stays.at(-1)?.roomId);
      if (choice.includes(lastRoom) && isFree(lastRoom, entry)) take(entry, lastRoom);
    }
    const left = await proposeRooms(waiting.filter(isWaiting), choice, { colleagues, take });
    const homeless = await proposeRooms(left, choice, {
      colleagues,
      fits: isFreeAfterChangeover,
      take(entry, room) {
        take(entry, room);
        // Held even while it is only an offer, so that no two rows are offered one room.
        if (!entry.bookedRoom) hold(room, entry);
      },
    });
    for (const entry of homeless) addError(entry, 'room', 'no_room', { start: entry.start, end: entry.end });
  }
}

/** "Use Møllehuset 2 instead", for rows whose own wish cannot be met. */
function offerAlternatives(entries, rooms) {
  const refused = entries.filter(
    ({ errors, bookedRoom, given }) =>
      !bookedRoom && errors[0]?.field === 'room' && (given.roomId || given.room || given.property),
  );
  return proposeRooms(refused, rooms, {
    colleagues: entries,
    take(entry, room) {
      hold(room, entry);
      entry.alternative = { roomId: room.id, roomLabel: room.label, propertyName: room.propertyName };
    },
  });
}

async function planCrew(call, { rows, ...options }, readBookings) {
  const { user } = call;
  const companyId = options.companyId ?? (user.role === 'staff' ? null : user.companyId);
  if (user.role !== 'staff' && companyId !== user.companyId) throw new Refusal('forbidden');

  const entries = rows.map((row) => ({ ...toEntry(row), companyId }));
  checkOccupants(entries, options);
  await identifyOccupants(call, entries, { mayLackDates: true });
  const calendar = await loadCalendar(call, firstDayOf(call, entries.filter(hasPeriod)));
  const plans = await matchKnownStays(
    call,
    entries.filter(hasPeriod),
    new Map(calendar.map((room) => [room.id, room])),
    readBookings,
  );

  const rooms = calendar.filter(({ contractCompanyId }) => contractCompanyId === companyId);
  bookNamedRooms(entries, rooms, options);
  await bookProposedRooms(entries, rooms, options);
  await offerAlternatives(entries, rooms);
  entries.filter(isSound).forEach(compareDetails);
  return { entries, plans };
}

/** What confirming these rows would do. It writes nothing. */
export async function previewCrew(call, input) {
  const { entries } = await planCrew(call, input, loadBookings);
  return { rows: entries.map(describeEntry) };
}

export async function importCrew(call, input) {
  await lockListedRooms(call, input.rows);
  const { entries, plans } = await planCrew(call, input, lockBookings);
  refuseSurprises(entries);
  await writeStays(call, { entries, plans, bookings: entries.filter(needsRoom) });
}
