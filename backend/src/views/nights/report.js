import { Readable } from 'node:stream';
import { inBatches } from '../../database/inTurns.js';
import { addNights, nightCounter, noNights } from './counter.js';
import { GROUPINGS, headcount } from './groups.js';
import { exactFrom, roomsEverIn, scopeOf, withStays } from './ledger.js';

// PostgreSQL reads the next batches while one is counted.
const READING_AHEAD = { concurrency: 3 };

/**
 * Counts into `groups` a batch of rooms at a time, and yields each from `batches`, so that only a few batches of
 * stays are in memory. `nights` and `totals()` are whole once all have been read. With `filters.listsStays`,
 * rooms come in the portfolio's order and stays have their `id`, which figures alone need not wait for.
 */
export function startCount(call, filters, groups) {
  const scope = scopeOf(call, filters);
  const { nights, countRoom } = nightCounter(filters, call.settings.timeZone);
  async function* batches() {
    const all = Readable.from(inBatches(await roomsEverIn(call, scope, filters)));
    for await (const rooms of all.map((batch) => withStays(call, scope, batch, filters), READING_AHEAD)) {
      for (const room of rooms) {
        const figures = countRoom(room);
        for (const group of groups) group.add(room, figures);
      }
      yield rooms;
    }
  }
  return { scope, batches: batches(), nights, totals: () => nights.reduce(addNights, noNights()) };
}

async function countAll(call, filters, groups) {
  const count = startCount(call, filters, groups);
  while (!(await count.batches.next()).done);
  return count;
}

/** Beside all companies, staff get the totals of the rooms that had no contract. Otherwise null. */
export async function totalsWithoutContract(call, filters) {
  if (scopeOf(call, filters).companyId !== undefined) return null;
  return (await countAll(call, { ...filters, companyId: 'none' }, [])).totals();
}

export async function reportNights(call, { by, ...filters }) {
  const group = GROUPINGS[by]();
  const people = headcount();
  const [{ nights, totals }, firstExactDate, withoutContract] = await Promise.all([
    countAll(call, filters, [group, people]),
    exactFrom(call, scopeOf(call, filters)),
    totalsWithoutContract(call, filters),
  ]);
  return {
    ...(await group.list(call, filters)),
    by,
    totals: totals(),
    people: people.userIds.size,
    nights,
    exactFrom: firstExactDate,
    withoutContract,
  };
}
