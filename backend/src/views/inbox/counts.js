import { INBOX_TYPES, MOST_COUNTED } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { preparedWithoutPlan } from '../../database/prepared.js';
import { isShortlisted } from '../../database/search.js';
import { acrossHistory, IS_OPEN, TALLY_GROUPS, tallyOfOpenCases } from '../../database/subsets.js';
import { visibleCases } from '../../policies/cases.js';
import { visibleProperties } from '../../policies/places.js';
import { countOfCases, inboxCases } from '../../services/cases/unread.js';
import { APPROVABLE } from './approvable.js';
import { filtered, passes } from './filters.js';
import { searchedCases } from './search.js';

/** For each value of one filter, how many open items choosing it would give, with the other as it is. */
function countsBy(field, groups, otherFilter) {
  const others = Object.entries(otherFilter).filter(([, value]) => value);
  const counts = {};
  for (const group of groups) {
    counts[group[field]] ??= 0;
    if (others.every(([other, value]) => group[other] === value)) counts[group[field]] += group.count;
  }
  return counts;
}

/** A company's earlier properties are listed for as long as it has open items in them. */
async function propertiesWith({ db, user }, counts) {
  const properties = await db
    .selectFrom('properties')
    .select((eb) => ['id', 'name', sql`(${visibleProperties(user)(eb)})`.as('isVisible')])
    .orderBy('sortKey')
    .execute();
  return properties
    .filter(({ id, isVisible }) => isVisible || id in counts)
    .map(({ id, name }) => ({ id, name, count: counts[id] ?? 0 }));
}

/** What each count adds to the filters that are set. */
const countsFor = ({ role }) => ({
  closed: { state: 'closed' },
  unread: { unread: true },
  needsDecision: { needsDecision: true },
  stillThere: { needsDecision: true, stillThere: true },
  approvable: APPROVABLE,
  damageFound: { damageFound: true, state: undefined },
  ...(role === 'staff' && { mine: { assignee: 'me' }, unassigned: { assignee: 'none' } }),
});

const IN_HISTORY = ['closed', 'unread'];

/** Each count reads its own index, and stops at `MOST_COUNTED`. */
const countedApart = (call, cases, wanted) =>
  call.db.selectNoFrom(
    wanted.map(([name, filters]) => {
      const narrowed = filtered(cases, call, filters);
      return countOfCases(IN_HISTORY.includes(name) ? acrossHistory(narrowed) : narrowed).as(name);
    }),
  );

/** The counts and the `groups` of open cases, in one pass over all of `cases`. */
async function countTogether(call, cases, wanted) {
  const rows = await cases
    .select((eb) => [
      ...['type', 'propertyId', eb.fn.countAll().filterWhere(IS_OPEN).as('count')],
      ...wanted.map(([name, filters]) => eb.fn.countAll().filterWhere(passes(call, filters)).as(name)),
    ])
    .groupBy(TALLY_GROUPS)
    .execute();
  const totalOf = (name) =>
    Math.min(
      MOST_COUNTED,
      rows.reduce((sum, row) => sum + row[name], 0),
    );
  return {
    groups: rows.filter(({ count }) => count > 0),
    counts: Object.fromEntries(wanted.map(([name]) => [name, totalOf(name)])),
  };
}

const findGroups = preparedWithoutPlan(({ db, user }) => tallyOfOpenCases(db).where(visibleCases(user)));

const findCounts = preparedWithoutPlan((call, time, wanted) =>
  countedApart({ ...call, ...time }, inboxCases(call), wanted),
);

async function countAll(call, wanted) {
  const { now, today } = call;
  const { rows: groups } = await findGroups(call, {});
  return { groups, counts: (await findCounts(call, { now, today }, wanted)).rows[0] };
}

const mayBeClosed = ([, { state, needsDecision, assignee }]) =>
  !needsDecision && (state ? state === 'closed' : !assignee);

/** Each query searches anew, so as many counts as possible share one. */
async function countMatches(call, wanted, search) {
  const matches = await searchedCases(call, search, { isForCounting: true });
  const cases = inboxCases(call, matches);
  if (isShortlisted(matches)) return countTogether(call, cases, wanted);
  const [{ groups, counts }, ...others] = await Promise.all([
    countTogether(
      call,
      cases.where(IS_OPEN),
      wanted.filter((one) => !mayBeClosed(one)),
    ),
    ...wanted.filter(mayBeClosed).map((one) => countedApart(call, cases, [one]).executeTakeFirst()),
  ]);
  return { groups, counts: Object.assign(counts, ...others) };
}

export async function countInbox(call, { q, type, propertyId, state }) {
  const wanted = Object.entries(countsFor(call.user)).map(([name, more]) => [
    name,
    { type, propertyId, state, ...more },
  ]);
  const { groups, counts } = await (q ? countMatches(call, wanted, q) : countAll(call, wanted));
  const types = countsBy('type', groups, { propertyId });
  return {
    types: Object.fromEntries(INBOX_TYPES.map((one) => [one, types[one] ?? 0])),
    properties: await propertiesWith(call, countsBy('propertyId', groups, { type })),
    open: (type ? [type] : INBOX_TYPES).reduce((sum, one) => sum + (types[one] ?? 0), 0),
    ...counts,
  };
}
