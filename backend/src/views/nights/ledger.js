// Reads what nights are counted from: rooms, each with its contracts and its stays.
import { sql } from 'kysely';
import { WAS_NOT_CANCELLED } from '../../database/subsets.js';
import { groupBy } from '../../groupBy.js';
import { ofCompany } from '../portfolio/filters.js';

/**
 * Whose nights are counted: a contact's own company or, for staff, one company, all of them, or `none`.
 * `includes(companyId)` and the filter `on(column)` say the same.
 */
export function scopeOf({ user }, filters) {
  const companyId = user.role === 'staff' ? filters.companyId : user.companyId;
  if (companyId === undefined) {
    return { includes: (id) => id !== null, on: (column) => (eb) => eb(column, 'is not', null) };
  }
  return {
    companyId,
    includes: (id) => (id ?? 'none') === companyId,
    on: (column) => ofCompany(column, companyId),
  };
}

/** The rooms that were ever in the scope, in the portfolio's order. */
export const roomsEverIn = ({ db }, scope, { propertyId }) =>
  db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['rooms.id', 'rooms.propertyId'])
    .where('rooms.id', 'in', db.selectFrom('roomContracts').select('roomId').where(scope.on('companyId')))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId))
    .orderBy('properties.sortKey')
    .orderBy('properties.id')
    .orderBy('rooms.sortKey')
    .orderBy('rooms.id')
    .execute();

// A room is often entered together with stays that began earlier, so its first contract reaches back to them.
const EARLIER_USE = sql`case when contract.position = 0 then (
  select min(lived.start) from stays as lived
  where lived."roomId" = contract."roomId" and lived.start < contract.start and ${WAS_NOT_CANCELLED}
    and (lived."userId" is null or lived."companyId" is not distinct from contract."companyId")
) end`;

const contractsOf = ({ db }, roomIds, scope, { from }) =>
  db
    .selectFrom('roomContracts as contract')
    .select(['roomId', 'end'])
    .select(sql`coalesce(case when start > ${from} then ${EARLIER_USE} end, start)`.as('start'))
    .where('roomId', 'in', roomIds)
    .where(scope.on('companyId'))
    .execute();

const AWAY_PERIODS = sql`(
  select string_agg(away.start || '/' || away."end", ' ') from "awayPeriods" as away where away."stayId" = lived.id
)`;

/** Everyone's stays and blocks, since those of others take nights too. `awayPeriods` is `start/end start/end`, or null. */
const staysOf = ({ db }, roomIds, { from, to }) =>
  db
    .selectFrom('stays as lived')
    .select(['id', 'roomId', 'userId', 'companyId', 'project', 'start', 'end', 'closedAt'])
    .select(AWAY_PERIODS.as('awayPeriods'))
    .where('roomId', 'in', roomIds)
    .where(WAS_NOT_CANCELLED)
    .where('start', '<=', to)
    .where('end', '>=', from)
    .orderBy('roomId')
    .orderBy('start')
    .orderBy('id')
    .execute();

/** Adds to each room its `contracts` within the scope, and its `stays` in the period, in order of start. */
export async function withLedgers(call, rooms, scope, period) {
  const ids = rooms.map(({ id }) => id);
  const byRoom = (rows) => groupBy(rows, ({ roomId }) => roomId);
  const contracts = byRoom(await contractsOf(call, ids, scope, period));
  const stays = byRoom(await staysOf(call, ids, period));
  return rooms.map(({ id, propertyId }) => ({
    id,
    propertyId,
    contracts: contracts.get(id) ?? [],
    stays: stays.get(id) ?? [],
  }));
}

/** The first date on which the scope's contracts were recorded, not worked out from stays. Null if there are none. */
export async function exactFrom({ db }, scope) {
  const { date } = await db
    .selectFrom('roomContracts')
    .select(({ fn }) => fn.min('start').as('date'))
    .where('isEstimate', '=', 0)
    .where('roomId', 'in', db.selectFrom('roomContracts').select('roomId').where(scope.on('companyId')))
    .executeTakeFirst();
  return date;
}
