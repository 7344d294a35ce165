// Reads what nights are counted from: rooms, each with its contracts and its stays.
import { sql } from 'kysely';
import { WAS_NOT_CANCELLED } from '../../database/subsets.js';
import { groupBy } from '../../groupBy.js';
import { ofCompany } from '../../records/companies.js';

/**
 * Whose nights are counted: a contact's own company or, for staff, one company, all of them, or `none`.
 * `on(column)` is the filter for a column of companies.
 */
export function scopeOf({ user }, filters) {
  const companyId = user.role === 'staff' ? filters.companyId : user.companyId;
  if (companyId === undefined) return { on: (column) => (eb) => eb(column, 'is not', null) };
  return { companyId, on: (column) => ofCompany(column, companyId) };
}

// A room is often entered together with stays that began earlier, so its first contract reaches back to them.
const EARLIER_USE = sql`case when contract.position = 0 then (
  select min(lived.start) from stays as lived
  where lived."roomId" = contract."roomId" and lived.start < contract.start and ${WAS_NOT_CANCELLED}
    and (lived."userId" is null or lived."companyId" is not distinct from contract."companyId")
) end`;

const inPortfolioOrder = (contracts) =>
  contracts
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .orderBy('properties.sortKey')
    .orderBy('properties.id')
    .orderBy('rooms.sortKey');

/** The rooms that were ever in the scope, each with its `contracts` there. */
export async function roomsEverIn({ db }, scope, { from, propertyId, listsStays }) {
  const contracts = await db
    .selectFrom('roomContracts as contract')
    .innerJoin('rooms', 'rooms.id', 'contract.roomId')
    .select(['rooms.id', 'rooms.propertyId', 'end'])
    .select(sql`coalesce(case when start > ${from} then ${EARLIER_USE} end, start)`.as('start'))
    .where(scope.on('contract.companyId'))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(listsStays), inPortfolioOrder)
    .orderBy('contract.roomId')
    .execute();
  const rooms = [];
  for (const contract of contracts) {
    if (rooms.at(-1)?.id === contract.id) rooms.at(-1).contracts.push(contract);
    else rooms.push({ id: contract.id, propertyId: contract.propertyId, contracts: [contract] });
  }
  return rooms;
}

const AWAY_PERIODS = sql`(
  select string_agg(away.start || '/' || away."end", ' ') from "awayPeriods" as away where away."stayId" = lived.id
)`;

/**
 * Everyone's stays and blocks. One from outside the scope has no `userId`, since it takes the room as a block does.
 * `awayPeriods` is `start/end start/end`, or null.
 */
const staysOf = ({ db }, scope, roomIds, { from, to, listsStays }) =>
  db
    .selectFrom('stays as lived')
    .select(['roomId', 'project', 'start', 'end', 'closedAt'])
    .select((eb) => eb.case().when(scope.on('companyId')(eb)).then(eb.ref('userId')).end().as('userId'))
    .$if(Boolean(listsStays), (all) => all.select('id'))
    .select(AWAY_PERIODS.as('awayPeriods'))
    // For the counter to fill in. Adding fields to thousands of rows afterwards would be slow.
    .select([sql`0`.as('booked'), sql`0`.as('away')])
    .where('roomId', 'in', roomIds)
    .where(WAS_NOT_CANCELLED)
    .where('start', '<=', to)
    .where('end', '>=', from)
    .orderBy('roomId')
    .orderBy('start')
    .orderBy('id')
    .execute();

/** Adds to each room its `stays` in the period, in order of start. */
export async function withStays(call, scope, rooms, filters) {
  const ids = rooms.map(({ id }) => id);
  const byRoom = groupBy(await staysOf(call, scope, ids, filters), ({ roomId }) => roomId);
  return rooms.map(({ id, propertyId, contracts }) => ({
    id,
    propertyId,
    contracts,
    stays: byRoom.get(id) ?? [],
  }));
}

/** The date from which the scope's contracts were recorded, and not worked out from stays. */
export async function exactFrom({ db }, scope) {
  const { own, anyones } = await db
    .selectFrom('roomContracts')
    .select(({ fn }) => [
      fn.min('start').filterWhere(scope.on('companyId')).as('own'),
      fn.min('start').as('anyones'),
    ])
    .where('isEstimate', '=', 0)
    .executeTakeFirst();
  // A company that had left before recording began has only estimates.
  return own ?? anyones;
}
