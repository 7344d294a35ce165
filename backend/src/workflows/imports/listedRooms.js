// Matches the rows of a room list to the properties, companies and rooms there are. A new one has no `id` yet.
import { listedRoomInput } from '@tenant-housing/common/rules/inputs/imports';
import { groupBy } from '../../groupBy.js';
import { addError, addNotice, checkCells, isSound, nameKey, pointOutReformatted } from './entries.js';

export const hasOccupant = ({ given }) => Boolean(given.name || given.email);

export function checkListedRooms(entries) {
  for (const entry of entries) {
    const { property, city, room, doorCode, company } = entry.given;
    checkCells(entry, listedRoomInput, { property, city, room, doorCode, company });
  }

  // Excel drops the zero of 0471 when it takes the code for a number, and a CSV file keeps no trace of it.
  const numeric = entries.filter(({ doorCode }) => /^\d+$/.test(doorCode));
  for (const neighbours of groupBy(numeric, ({ property }) => nameKey(property)).values()) {
    const count = Math.max(4, ...neighbours.map(({ doorCode }) => doorCode.length));
    for (const entry of neighbours.filter(({ doorCode }) => doorCode.length < count)) {
      addNotice(entry, 'short_code', { value: entry.doorCode });
    }
  }
}

function matchProperty(entry, propertiesByName) {
  const key = nameKey(entry.property);
  const namesakes = propertiesByName.get(key) ?? [];
  const matches = namesakes.filter(({ city }) => !entry.city || nameKey(city) === nameKey(entry.city));
  if (matches.length === 1) return matches[0];
  if (!entry.city) return addError(entry, 'city', 'required');
  if (matches.length > 1) return addError(entry, 'property', 'ambiguous_property', { value: entry.property });
  const property = { name: entry.property, city: entry.city };
  propertiesByName.set(key, [...namesakes, property]);
  return property;
}

function matchCompany({ company: name }, companiesByName) {
  if (!name) return null;
  if (!companiesByName.has(nameKey(name))) companiesByName.set(nameKey(name), { name });
  return companiesByName.get(nameKey(name));
}

/** An older list must not undo a door code or a contract that has changed since. */
function compareWithStored(entry, stored, company) {
  if (stored.archivedAt) return addError(entry, 'room', 'archived');
  if (stored.doorCode !== entry.doorCode) addNotice(entry, 'code_kept');
  if (stored.contractCompanyId !== (company && company.id)) addNotice(entry, 'company_kept');
}

/** A stay takes its company from the room's contract, so a row that names another cannot be booked. */
export function refuseOtherCompany(entry) {
  const notice = entry.notices.find(({ code }) => code === 'company_kept');
  if (!notice || !entry.company) return;
  entry.notices = entry.notices.filter((other) => other !== notice);
  addError(entry, 'company', 'other_contract', { value: entry.company });
}

/** A room may come again for its next occupant, as the same room. */
function compareWithListed(entry, listed, company) {
  const isSame = listed.doorCode === entry.doorCode && listed.company === company;
  if (!isSame || !hasOccupant(entry)) addError(entry, 'room', 'duplicate_room', { line: listed.line });
}

/** Gives each sound entry its `listedRoom`: one of the `calendar`, or a new one. */
export async function matchRooms({ db }, entries, roomById) {
  const properties = await db.selectFrom('properties').select(['id', 'name', 'city', 'archivedAt']).execute();
  const companies = await db
    .selectFrom('companies')
    .select(['id', 'name'])
    .where('archivedAt', 'is', null)
    .execute();
  const stored = await db
    .selectFrom('rooms')
    .select(['id', 'propertyId', 'label', 'doorCode', 'contractCompanyId', 'archivedAt'])
    .execute();
  const propertiesByName = groupBy(properties, ({ name }) => nameKey(name));
  const companiesByName = new Map(companies.map((company) => [nameKey(company.name), company]));
  const storedByProperty = groupBy(stored, ({ propertyId }) => propertyId);

  for (const entry of entries.filter(isSound)) {
    const property = matchProperty(entry, propertiesByName);
    if (property?.archivedAt) addError(entry, 'property', 'archived');
    if (!isSound(entry)) continue;
    const storedRooms = storedByProperty.get(property.id) ?? [];
    property.rooms ??= new Map(storedRooms.map((room) => [nameKey(room.label), room]));

    const company = matchCompany(entry, companiesByName);
    const known = property.rooms.get(nameKey(entry.room));
    // A company that the list adds has no id yet, and goes by its name.
    entry.companyId = known?.id ? known.contractCompanyId : company && (company.id ?? company.name);
    if (!known) pointOutReformatted(entry, 'room', storedRooms);
    if (known?.doorCode !== entry.doorCode) pointOutReformatted(entry, 'doorCode');
    if (known?.id) compareWithStored(entry, known, company);
    else if (known) compareWithListed(entry, known, company);
    else {
      const { line, room: label, doorCode } = entry;
      const room = { line, label, doorCode, property, company, propertyName: property.name, stays: [] };
      property.rooms.set(nameKey(label), room);
    }
    entry.listedRoom = roomById.get(known?.id) ?? property.rooms.get(nameKey(entry.room));
  }
}
