import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { ARRIVALS_AHEAD_DAYS, hasMovedIn, lastDayOf, stayStatus } from '@tenant-housing/common/rules/stays';
import { pageOf } from '../../database/paging.js';
import { casesInRooms } from '../../database/subsets.js';
import { found } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { visibleCases } from '../../policies/cases.js';
import { visibleRooms } from '../../policies/places.js';
import { withAway } from '../../services/stays/away.js';
import { noteFor, stayVisibility } from '../../records/stays.js';
import { roomsMatching } from './filters.js';
import { readinessOf } from './readiness.js';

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
  'properties.city',
  'properties.sortKey as propertySortKey',
];

/** A stay that the user may not see still takes its days, so it shows as dates and nothing else. */
function asShown({ user, today, settings }, stay) {
  const { roomId, start, end } = stay;
  const status = stayStatus(stay, today);
  if (!stay.isVisible) return { id: null, roomId, start, end, status, userId: null, userName: null };
  return {
    ...stay,
    status,
    end: lastDayOf(stay, settings.timeZone),
    hasMovedIn: hasMovedIn(stay, today),
    note: noteFor(user, stay),
    closedOn: stay.closedAt && dateIn(settings.timeZone, stay.closedAt),
  };
}

/** Open stays from today on or, for a timeline that looks back to `from`, also those that took place since. */
async function staysOf(call, roomIds, from) {
  const { db, user, today } = call;
  const stays = await db
    .selectFrom('stays')
    .leftJoin('users', 'users.id', 'stays.userId')
    .select([
      'stays.id',
      'roomId',
      'userId',
      'start',
      'end',
      'note',
      'noteBy',
      'noteRoomId',
      'staffNote',
      'project',
    ])
    .select(['moveOutStatus', 'closedAt', 'closeReason', 'arrivedAt', 'doorCodeSentAt'])
    .select(['users.name as userName', stayVisibility(user)])
    .where('roomId', 'in', roomIds)
    .where('end', '>=', from < today ? from : today)
    .where((eb) => {
      const isOpen = eb('closedAt', 'is', null);
      return from ? eb.or([isOpen, eb('closeReason', '!=', 'cancelled')]) : isOpen;
    })
    .orderBy('start')
    .execute();
  return (await withAway(call, stays))
    .filter((stay) => stay.isVisible || (!stay.closedAt && stay.end >= today))
    .map((stay) => asShown(call, stay));
}

const openCasesOf = ({ db, user }, roomIds) =>
  casesInRooms(db, roomIds)
    .select(['id', 'roomId', 'type', 'waitingSince'])
    .where('isOpen', '=', 1)
    .where(visibleCases(user))
    .execute();

const byRoom = (rows) => groupBy(rows, ({ roomId }) => roomId);

async function withOccupancy(call, rooms, from) {
  const ids = rooms.map(({ id }) => id);
  const stays = await staysOf(call, ids, from);
  const horizon = addDays(call.today, ARRIVALS_AHEAD_DAYS);
  const arriving = stays.filter(({ id, start }) => id && call.today <= start && start <= horizon);
  const readiness = await readinessOf(
    call,
    arriving.map(({ id }) => id),
  );
  const staysByRoom = byRoom(stays.map((stay) => ({ ...stay, readiness: readiness.get(stay.id) })));
  const casesByRoom = byRoom(await openCasesOf(call, ids));

  return rooms.map((room) => {
    const cases = casesByRoom.get(room.id) ?? [];
    return {
      ...room,
      stays: staysByRoom.get(room.id) ?? [],
      openReports: cases.filter(({ type }) => REPORT_TYPES.includes(type)).length,
      decisions: cases.filter(({ waitingSince }) => waitingSince),
    };
  });
}

export async function listRooms(call, { from, ...filters }) {
  const { items, next } = await pageOf(
    (await roomsMatching(call, filters)).select(ROOM_COLUMNS),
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
    .select([...ROOM_COLUMNS, 'properties.address', 'companies.name as companyName'])
    .where('rooms.id', '=', id)
    .where(visibleRooms(call.user))
    .executeTakeFirst();
  const [occupied] = await withOccupancy(call, [found(room)]);
  return occupied;
}
