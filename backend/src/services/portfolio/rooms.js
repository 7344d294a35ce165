import { dateIn } from '@tenant-housing/common/rules/dates';
import { stayStatus } from '@tenant-housing/common/rules/stays';
import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { visibleCases } from '../../policies/cases.js';
import { visibleRooms } from '../../policies/places.js';
import { visibleStays } from '../../policies/stays.js';
import { roomsMatching } from './filters.js';

const NATURAL_ORDER = {
  propertySortKey: 'properties.sortKey',
  propertyId: 'properties.id',
  sortKey: 'rooms.sortKey',
  id: 'rooms.id',
};

const ROOM_COLUMNS = [
  'rooms.id',
  'rooms.label',
  'rooms.sortKey',
  'rooms.propertyId',
  'rooms.contractCompanyId',
  'properties.name as propertyName',
  'properties.sortKey as propertySortKey',
];

/** A stay that the user may not see still takes its days, so it shows as dates and nothing else. */
function asShown({ today, settings }, stay) {
  const { roomId, start, end } = stay;
  const status = stayStatus(stay, today);
  if (!stay.isVisible) return { id: null, roomId, start, end, status, userId: null, userName: null };
  return { ...stay, status, closedOn: stay.closedAt && dateIn(settings.timeZone, stay.closedAt) };
}

/** Open stays from today on or, for a timeline that looks back to `from`, also those that took place since. */
async function staysOf(call, roomIds, from) {
  const { db, user, today } = call;
  const stays = await db
    .selectFrom('stays')
    .leftJoin('users', 'users.id', 'stays.userId')
    .select(['stays.id', 'roomId', 'userId', 'start', 'end', 'note', 'moveOutStatus', 'closedAt'])
    .select((eb) => ['users.name as userName', eb.parens(visibleStays(user)(eb)).as('isVisible')])
    .where('roomId', 'in', roomIds)
    .where('end', '>=', from < today ? from : today)
    .where((eb) => {
      const isOpen = eb('closedAt', 'is', null);
      return from ? eb.or([isOpen, eb('closeReason', '!=', 'cancelled')]) : isOpen;
    })
    .orderBy('start')
    .execute();
  return stays
    .filter((stay) => stay.isVisible || (!stay.closedAt && stay.end >= today))
    .map((stay) => asShown(call, stay));
}

const openCasesOf = ({ db, user }, roomIds) =>
  db
    .selectFrom('cases')
    .select(['id', 'roomId', 'type', 'waitingSince'])
    .where('roomId', 'in', roomIds)
    .where((eb) => eb('isOpen', '=', eb.lit(1)))
    .where(visibleCases(user))
    .execute();

export function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) (groups.get(row[field]) ?? groups.set(row[field], []).get(row[field])).push(row);
  return (key) => groups.get(key) ?? [];
}

async function withOccupancy(call, rooms, from) {
  const ids = rooms.map(({ id }) => id);
  const staysIn = groupBy(await staysOf(call, ids, from), 'roomId');
  const casesIn = groupBy(await openCasesOf(call, ids), 'roomId');
  return rooms.map((room) => ({
    ...room,
    stays: staysIn(room.id),
    openReports: casesIn(room.id).filter(({ type }) => type === 'defect' || type === 'request').length,
    decisions: casesIn(room.id).filter(({ waitingSince }) => waitingSince),
  }));
}

export async function listRooms(call, { from, ...filters }) {
  const { items, next } = await pageOf(
    roomsMatching(call, filters).select(ROOM_COLUMNS),
    filters,
    NATURAL_ORDER,
  );
  return { items: await withOccupancy(call, items, from), next };
}

export async function loadPortfolioRoom(call, { id }) {
  const room = await call.db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('companies', 'companies.id', 'rooms.contractCompanyId')
    .select([...ROOM_COLUMNS, 'properties.city', 'properties.address', 'companies.name as companyName'])
    .where('rooms.id', '=', id)
    .where(visibleRooms(call.user))
    .executeTakeFirst();
  const [occupied] = await withOccupancy(call, [found(room)]);
  return occupied;
}
