import { addDays } from '@tenant-housing/common/rules/dates';
import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { contains, unindexed } from '../../database/rows.js';
import { anyOf, shortlistedIfFew } from '../../database/shortlists.js';
import { idsWith } from '../../database/wordIndex.js';
import { invalidField } from '../../errors.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';
import { roomsNamed, roomsOfOpen, roomsOfPeopleNamed } from './shortlists.js';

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

export const takes = (eb, { start, end }) =>
  eb.and([eb('stays.end', '>=', start), eb('stays.start', '<=', end)]);

const isSoon = (eb, column, today) => eb.between(column, today, addDays(today, SOON_DAYS));

const movesSoon = (eb, column, { today, user }) =>
  eb.and([
    eb('stays.end', '>=', today),
    isSoon(eb, column, today),
    eb('stays.userId', 'is not', null),
    unindexed(visibleStays(user))(eb),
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

const matchesWord = (eb, { db, today, user }, word) =>
  eb.or([
    contains('rooms.searchText', word),
    contains('properties.searchText', word),
    eb.exists(
      openStays(eb)
        .where('stays.end', '>=', today)
        .where(unindexed(visibleStays(user)))
        .where(unindexed(() => eb('stays.userId', 'in', idsWith(db, 'users', word)))),
    ),
  ]);

/** The rooms in use that the user sees, of one property or company if asked. */
export const roomsInScope = ({ db, user }, { propertyId, companyId }, rooms = db.selectFrom('rooms')) =>
  rooms
    .where(visibleRooms(user))
    .where('rooms.archivedAt', 'is', null)
    .$if(Boolean(propertyId), (query) => query.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(companyId), (query) => query.where(ofCompany('rooms.contractCompanyId', companyId)));

/** Each of these holds every room that the filters can match. */
function shortlistsFor({ db, today }, { arriving, q }) {
  const shortlists = searchWords(q).map((word) => anyOf(roomsNamed(db, word), roomsOfPeopleNamed(db, word)));
  if (arriving)
    shortlists.push(roomsOfOpen(db.selectFrom('stays').where((eb) => isSoon(eb, 'stays.start', today))));
  return shortlists;
}

// SQLite keeps the order of a cross join. Going property by property, it stops at the end of the page.
async function roomsWithProperty(call, filters) {
  const fewRooms = await shortlistedIfFew(call.db, 'rooms', shortlistsFor(call, filters));
  const [first, second] = fewRooms ? [fewRooms, 'properties'] : ['properties', 'rooms'];
  return call.db.selectFrom(first).crossJoin(second).whereRef('rooms.propertyId', '=', 'properties.id');
}

export async function roomsMatching(call, filters) {
  const period = periodOf(call, filters);
  return roomsInScope(call, filters, await roomsWithProperty(call, filters))
    .where('properties.archivedAt', 'is', null)
    .where((eb) => {
      const hasStay = (condition) => eb.exists(openStays(eb).where(condition));
      return eb.and([
        ...Object.entries(STAY_STATES).flatMap(([state, holds]) =>
          filters[state] ? hasStay(holds(eb, call)) : [],
        ),
        ...(filters.vacant ? [eb.not(hasStay(STAY_STATES.occupied(eb, call)))] : []),
        ...(period ? [eb.not(hasStay(takes(eb, period)))] : []),
        ...searchWords(filters.q).map((word) => matchesWord(eb, call, word)),
      ]);
    });
}
