// The codes that the author of a text was given. Masking any other would let its author test guesses.
import { prepared } from '../../database/prepared.js';
import { isAmong, jsonListOf } from '../../database/rows.js';
import { groupBy } from '../../groupBy.js';

const PLACE_QUERIES = {
  rooms: (db) => db.selectFrom('rooms').select(['id', 'id as roomId', 'propertyId']),
  cases: (db) => db.selectFrom('cases').select(['id', 'roomId', 'propertyId', 'companyId']),
  properties: (db) => db.selectFrom('properties').select(['id', 'id as propertyId']),
  users: (db) => db.selectFrom('users').select(['id', 'companyId']),
  stays: (db) =>
    db
      .selectFrom('stays')
      .innerJoin('rooms', 'rooms.id', 'roomId')
      .select(['stays.id', 'roomId', 'propertyId']),
};

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

const rowsWith = (query, column, ids) => (ids.length > 0 ? query.where(column, 'in', ids).execute() : []);

const findGivenCodes = prepared(({ db }, { userIds }) =>
  db
    .selectFrom('users')
    .select((eb) => [
      'id',
      eb
        .selectFrom('givenCodes')
        .select(jsonListOf(db, 'code').as('list'))
        .whereRef('userId', '=', 'users.id')
        .as('codes'),
    ])
    .where(isAmong(db, 'users.id', userIds))
    .where('role', '<>', 'staff'),
);

/** A Map from those of the authors who are not staff to their codes. A contact has none. */
async function codesOfPeople(db, userIds) {
  if (userIds.length === 0) return new Map();
  const { rows } = await findGivenCodes({ db }, { userIds: JSON.stringify(userIds) });
  return new Map(rows.map(({ id, codes }) => [id, JSON.parse(codes)]));
}

/** A place without a room stands for its property's rooms, and one without a property for all that its company has had. */
function scopeOf({ id, roomId, propertyId, companyId }) {
  if (roomId) return { id, column: 'roomId', value: roomId };
  return propertyId
    ? { id, column: 'propertyId', value: propertyId }
    : { id, column: 'companyId', value: companyId };
}

async function roomsWithCodes(db, column, values) {
  const all = db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['rooms.id as roomId', 'propertyId', 'doorCode', 'entranceCode', 'wifiPassword'])
    .$if(column === 'companyId', (query) =>
      query.innerJoin('roomContracts', 'roomContracts.roomId', 'rooms.id').select('companyId'),
    );
  const rooms = await rowsWith(all, column === 'roomId' ? 'rooms.id' : column, values);
  const placeIds = [...distinct(rooms, 'roomId'), ...distinct(rooms, 'propertyId')];
  const past = groupBy(
    await rowsWith(db.selectFrom('pastCodes').selectAll(), 'placeId', placeIds),
    (row) => row.placeId,
  );
  const pastOf = (placeId) => distinct(past.get(placeId) ?? [], 'code');
  return rooms.map(({ doorCode, entranceCode, wifiPassword, ...room }) => ({
    ...room,
    codes: [doorCode, entranceCode, wifiPassword, ...pastOf(room.roomId), ...pastOf(room.propertyId)].filter(
      Boolean,
    ),
  }));
}

/** A Map from each place's id to its present and past codes. */
async function codesOfPlaces(db, places) {
  const scopes = [];
  for (const [table, wanted] of groupBy(places, (place) => place.table)) {
    scopes.push(
      ...(await rowsWith(PLACE_QUERIES[table](db), `${table}.id`, distinct(wanted, 'id'))).map(scopeOf),
    );
  }
  const codes = new Map();
  for (const [column, alike] of groupBy(scopes, (scope) => scope.column)) {
    const rooms = groupBy(await roomsWithCodes(db, column, distinct(alike, 'value')), (room) => room[column]);
    for (const { id, value } of alike)
      codes.set(id, [...new Set(rooms.get(value)?.flatMap((room) => room.codes))]);
  }
  return codes;
}

/** Gives a function from one of the `texts` to its codes. A text with no known author counts as staff's. */
export async function knownCodes({ db }, texts) {
  const ofPeople = await codesOfPeople(db, distinct(texts, 'authorId'));
  const byStaff = texts.filter(({ authorId }) => !ofPeople.has(authorId));
  const ofPlaces = await codesOfPlaces(db, distinct(byStaff, 'place'));
  return ({ authorId, place }) => ofPeople.get(authorId) ?? ofPlaces.get(place?.id) ?? [];
}
