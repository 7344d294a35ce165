import { addDays } from '@tenant-housing/common/rules/dates';
import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { contains } from '../../database/rows.js';
import { rowsWith, searched, underParents } from '../../database/search.js';
import { invalidField } from '../../errors.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';
import { ofCompany } from '../../records/companies.js';
import { phoneColumns } from '../../services/invites/people.js';

// Three digits are more likely a room.
const PART_OF_PHONE_NUMBER = /^[\s+(]*(\d[\s()./-]*){4,}$/;

export const ofProject = (project) => (eb) =>
  project ? eb('stays.projectKey', '=', fold(project)) : eb.and([]);

/** A filter on `users`: the search is a part of their number, however either is spaced. */
export const hasPhoneNumber = (search = '') =>
  PART_OF_PHONE_NUMBER.test(search)
    ? contains('users.phoneDigits', phoneColumns(search).phoneDigits)
    : sql`false`;

/** The stays that the user sees and that are under way or to come. */
export const liveStays = ({ db, user, today }, stays = db.selectFrom('stays')) =>
  stays.where('stays.closedAt', 'is', null).where('stays.end', '>=', today).where(visibleStays(user));

const openStays = (eb) =>
  eb
    .selectFrom('stays')
    .select('stays.roomId')
    .whereRef('stays.roomId', '=', 'rooms.id')
    .where('stays.closedAt', 'is', null);

export const takes = (eb, { start, end }) =>
  eb.and([eb('stays.end', '>=', start), eb('stays.start', '<=', end)]);

const isSoon = (eb, column, today) => eb.between(column, today, addDays(today, SOON_DAYS));

const movesSoon = (eb, column, { today, user }, { project }) =>
  eb.and([
    eb('stays.end', '>=', today),
    isSoon(eb, column, today),
    eb('stays.userId', 'is not', null),
    visibleStays(user)(eb),
    ofProject(project)(eb),
  ]);

/** A resident or a block has the room. A room with neither is vacant. */
export const takesToday = (eb, { today }) => takes(eb, { start: today, end: today });

/** What each tile counts, and filters by: the rooms that have such an open stay. */
export const STAY_STATES = {
  occupied: (eb, call) => takesToday(eb, call).and('stays.userId', 'is not', null),
  arriving: (eb, call, filters) => movesSoon(eb, 'stays.start', call, filters),
  leaving: (eb, call, filters) => movesSoon(eb, 'stays.end', call, filters),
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

/** The rooms in which each word is found: in the label, the property, or the person or project of a live stay. */
const searchedRooms = (call, search) =>
  searched(call.db, 'rooms', search, (word) => [
    inPropertyName(call.db, word),
    {
      column: 'rooms.id',
      among: liveStays(
        call,
        rowsWith(call.db, 'users', word).innerJoin('stays', 'stays.userId', 'users.id'),
      ).select('stays.roomId as id'),
    },
    {
      column: 'rooms.id',
      among: liveStays(call).select('stays.roomId as id').where(contains('stays.projectKey', word)),
    },
  ]);

/** The rooms in use that the user sees, of one property, company or project if asked. */
export const roomsInScope = (call, { propertyId, companyId, project }, rooms = call.db.selectFrom('rooms')) =>
  rooms
    .where(visibleRooms(call.user))
    .$if(Boolean(project), (query) =>
      query.where('rooms.id', 'in', liveStays(call).select('stays.roomId').where(ofProject(project))),
    )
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
          filters[state] ? hasStay(holds(eb, call, filters)) : [],
        ),
        ...(filters.vacant ? [eb.not(hasStay(takesToday(eb, call)))] : []),
        ...(period ? [eb.not(hasStay(takes(eb, period)))] : []),
      ]);
    });
}
