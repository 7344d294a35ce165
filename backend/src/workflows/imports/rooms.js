import { inTurns } from '../../database/inTurns.js';
import { lockInstallation } from '../../database/rows.js';
import { createCompany } from '../../services/places/companies.js';
import { createProperty } from '../../services/places/properties.js';
import { createRoom } from '../../services/places/rooms.js';
import { loadBookings, lockBookings } from '../../services/stays/bookings.js';
import { book, loadCalendar } from './calendar.js';
import { compareDetails } from './details.js';
import { addNotice, isSound, toEntry } from './entries.js';
import { matchKnownStays } from './knownStays.js';
import { checkListedRooms, hasOccupant, matchRooms, refuseOtherCompany } from './listedRooms.js';
import { checkOccupants, identifyOccupants } from './occupants.js';
import {
  describeEntry,
  firstDayOf,
  lockListedRooms,
  needsRoom,
  refuseSurprises,
  writeStays,
} from './stayPlan.js';

const newAmong = (records) => [...new Set(records)].filter((record) => record && !record.id);

async function planRooms(call, { rows, ...options }, readBookings) {
  const entries = rows.map(toEntry);
  const occupied = entries.filter(hasOccupant);
  checkListedRooms(entries);
  checkOccupants(occupied, options);
  const calendar = await loadCalendar(call, firstDayOf(call, occupied.filter(isSound)));
  const roomById = new Map(calendar.map((room) => [room.id, room]));
  await matchRooms(call, entries, roomById);
  await identifyOccupants(call, occupied);

  const plans = await matchKnownStays(call, occupied.filter(isSound), roomById, readBookings);
  occupied.filter(needsRoom).forEach(refuseOtherCompany);
  for (const entry of occupied.filter(isSound)) {
    if (needsRoom(entry)) book(entry, entry.listedRoom, options);
    else if (entry.bookedRoom && entry.bookedRoom !== entry.listedRoom) addNotice(entry, 'keeps_room');
  }
  occupied.filter(isSound).forEach(compareDetails);
  const bookings = occupied.filter(needsRoom);
  // People who already live there should hear of the app from the operator first.
  for (const entry of bookings) entry.holdBack = entry.start <= call.today;

  const sound = entries.filter(isSound);
  for (const entry of sound) {
    entry.action = entry.listedRoom.id ? (entry.action ?? 'unchanged') : 'new';
  }
  const rooms = newAmong(sound.map(({ listedRoom }) => listedRoom));
  const properties = newAmong(rooms.map(({ property }) => property));
  const companies = newAmong(rooms.map(({ company }) => company));
  return { entries, properties, companies, rooms, plans, bookings };
}

/** What confirming these rows would do. It writes nothing. */
export async function previewRooms(call, input) {
  const { entries, properties, companies } = await planRooms(call, input, loadBookings);
  return {
    rows: entries.map(describeEntry),
    newProperties: properties.map(({ name, city }) => `${name} (${city})`),
    newCompanies: companies.map(({ name }) => name),
  };
}

export async function importRooms(call, input) {
  // Two lists that name the same new property must not each add it.
  await lockInstallation(call.db);
  await lockListedRooms(call, input.rows);
  const plan = await planRooms(call, input, lockBookings);
  refuseSurprises(plan.entries);

  await inTurns(plan.companies, async (company) => (company.id = await createCompany(call, company)));
  await inTurns(plan.properties, async (property) => (property.id = await createProperty(call, property)));
  await inTurns(plan.rooms, async (room) => {
    const { property, label, doorCode, company } = room;
    room.id = await createRoom(call, {
      propertyId: property.id,
      label,
      doorCode,
      contractCompanyId: company?.id,
    });
  });
  await writeStays(call, plan);
}
