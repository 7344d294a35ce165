import { addDays } from '@tenant-housing/common/rules/dates';
import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { contains, unindexed } from '../../database/rows.js';
import { invalidField } from '../../errors.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';

const MOST_WORDS = 6;

export const searchWords = (text = '') => fold(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);

/** The `companyId` of a filter is an id, or `none` for what belongs to no company. */
export const ofCompany = (column, companyId) => (eb) =>
  companyId === 'none' ? eb(column, 'is', null) : eb(column, '=', companyId);

const openStays = (eb) =>
  eb
    .selectFrom('stays')
    .select('stays.roomId')
    .whereRef('stays.roomId', '=', 'rooms.id')
    .where('stays.closedAt', 'is', null);

const isTaken = (eb, start, end) =>
  eb.exists(openStays(eb).where('stays.end', '>=', start).where('stays.start', '<=', end));

const hasSoon = (eb, column, { today, user }) =>
  eb.exists(
    openStays(eb)
      .where('stays.end', '>=', today)
      .where(eb.between(column, today, addDays(today, SOON_DAYS)))
      .where('stays.userId', 'is not', null)
      .where(unindexed(visibleStays(user))),
  );

/** What each tile counts, and filters by. */
export const ROOM_STATES = {
  occupied: (eb, { today }) => isTaken(eb, today, today),
  vacant: (eb, { today }) => eb.not(isTaken(eb, today, today)),
  arriving: (eb, call) => hasSoon(eb, 'stays.start', call),
  leaving: (eb, call) => hasSoon(eb, 'stays.end', call),
};

/** With only one of the two dates, the period is that day, or runs from today. */
export function isFree(eb, { today }, { freeFrom = today, freeTo = freeFrom }) {
  if (freeTo < freeFrom) throw invalidField('freeTo', 'end_before_start');
  return eb.not(isTaken(eb, freeFrom, freeTo));
}

const peopleNamed = (eb, word) =>
  eb.selectFrom('users').select('users.id').where(contains('users.searchText', word));

const matchesWord = (eb, { today, user }, word) =>
  eb.or([
    contains('rooms.searchText', word),
    contains('properties.searchText', word),
    eb.exists(
      openStays(eb)
        .where('stays.end', '>=', today)
        .where(unindexed(visibleStays(user)))
        .where(unindexed(() => eb('stays.userId', 'in', peopleNamed(eb, word)))),
    ),
  ]);

/** The rooms in use that the user sees, of one property or company if asked. */
export const roomsInScope = ({ db, user }, { propertyId, companyId }, rooms = db.selectFrom('rooms')) =>
  rooms
    .where(visibleRooms(user))
    .where('rooms.archivedAt', 'is', null)
    .$if(Boolean(propertyId), (query) => query.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(companyId), (query) => query.where(ofCompany('rooms.contractCompanyId', companyId)));

// SQLite keeps the order of a cross join, so it goes property by property and stops at the end of the page.
const roomsByProperty = ({ db }) =>
  db.selectFrom('properties').crossJoin('rooms').whereRef('rooms.propertyId', '=', 'properties.id');

export const roomsMatching = (call, filters) =>
  roomsInScope(call, filters, roomsByProperty(call))
    .where('properties.archivedAt', 'is', null)
    .where((eb) =>
      eb.and([
        ...Object.entries(ROOM_STATES).flatMap(([state, holds]) => (filters[state] ? holds(eb, call) : [])),
        ...(filters.freeFrom || filters.freeTo ? [isFree(eb, call, filters)] : []),
        ...searchWords(filters.q).map((word) => matchesWord(eb, call, word)),
      ]),
    );
