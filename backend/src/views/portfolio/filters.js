import { addDays } from '@tenant-housing/common/rules/dates';
import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { rowsWith, searched, underParents } from '../../database/search.js';
import { invalidField } from '../../errors.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';

/** The `companyId` of a filter is an id, or `none` for what belongs to no company. */
export const ofCompany = (column, companyId) => (eb) =>
  companyId === 'none' ? eb(column, 'is', null) : eb(column, '=', companyId);

const openStays = (eb) =>
  eb
    .selectFrom('stays')
    .select('stays.roomId')
    .whereRef('stays.roomId', '=', 'rooms.id')
    .where('stays.closedAt', 'is', null);

export const takes = (eb, { start, end }) =>
  eb.and([eb('stays.end', '>=', start), eb('stays.start', '<=', end)]);

const isSoon = (eb, column, today) => eb.between(column, today, addDays(today, SOON_DAYS));

const movesSoon = (eb, column, { today, user }) =>
  eb.and([
    eb('stays.end', '>=', today),
    isSoon(eb, column, today),
    eb('stays.userId', 'is not', null),
    visibleStays(user)(eb),
  ]);

/** What each tile counts, and filters by: the rooms that have such an open stay. The vacant are those left over. */
export const STAY_STATES = {
  occupied: (eb, { today }) => takes(eb, { start: today, end: today }),
  arriving: (eb, call) => movesSoon(eb, 'stays.start', call),
  leaving: (eb, call) => movesSoon(eb, 'stays.end', call),
};

/** The period in which rooms should be free, if any. With only one date, it is that day, or runs from today. */
export function periodOf({ today }, { freeFrom, freeTo }) {
  if (!freeFrom && !freeTo) return null;
  const period = { start: freeFrom ?? today, end: freeTo ?? freeFrom };
  if (period.end < period.start) throw invalidField('freeTo', 'end_before_start');
  return period;
}

export const inPropertyName = (db, word) => ({
  column: 'rooms.propertyId',
  among: rowsWith(db, 'properties', word).select('id'),
});

/** The rooms in which each word is found: in the label, the property, or who lives there or is to come. */
const searchedRooms = ({ db, today, user }, search) =>
  searched(db, 'rooms', search, (word) => [
    inPropertyName(db, word),
    {
      column: 'rooms.id',
      among: rowsWith(db, 'users', word)
        .innerJoin('stays', 'stays.userId', 'users.id')
        .select('stays.roomId as id')
        .where('stays.closedAt', 'is', null)
        .where('stays.end', '>=', today)
        .where(visibleStays(user)),
    },
  ]);

/** The rooms in use that the user sees, of one property or company if asked. */
export const roomsInScope = ({ db, user }, { propertyId, companyId }, rooms = db.selectFrom('rooms')) =>
  rooms
    .where(visibleRooms(user))
    .where('rooms.archivedAt', 'is', null)
    .$if(Boolean(propertyId), (query) => query.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(companyId), (query) => query.where(ofCompany('rooms.contractCompanyId', companyId)));

export async function roomsMatching(call, filters) {
  const period = periodOf(call, filters);
  const rooms = await searchedRooms(call, filters.q);
  return roomsInScope(call, filters, underParents(call.db, rooms, 'properties', 'rooms.propertyId'))
    .where('properties.archivedAt', 'is', null)
    .where((eb) => {
      const hasStay = (condition) => eb.exists(openStays(eb).where(condition));
      return eb.and([
        ...Object.entries(STAY_STATES).flatMap(([state, holds]) =>
          filters[state] ? hasStay(holds(eb, call)) : [],
        ),
        ...(filters.vacant ? [eb.not(hasStay(STAY_STATES.occupied(eb, call)))] : []),
        ...(period ? [eb.not(hasStay(takes(eb, period)))] : []),
      ]);
    });
}
