import { INBOX_TYPES } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { acrossHistory, tallyOfOpenCases } from '../../database/subsets.js';
import { visibleCases } from '../../policies/cases.js';
import { visibleProperties } from '../../policies/places.js';
import { countCases, inboxCases } from '../../services/cases/unread.js';
import { APPROVABLE } from './approvable.js';
import { filtered } from './filters.js';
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

export async function countInbox(call, { q, type, propertyId, state }) {
  const { db, user } = call;
  const matches = q ? await searchedCases(call, q) : undefined;
  const groups = await tallyOfOpenCases(db, matches).where(visibleCases(user)).execute();
  const types = countsBy('type', groups, { propertyId });
  const narrowed = (more) => filtered(inboxCases(call, matches), call, { type, propertyId, state, ...more });
  const countWith = (more) => countCases(call, narrowed(more));
  const countInHistory = (more) => countCases(call, acrossHistory(narrowed(more)));

  return {
    types: Object.fromEntries(INBOX_TYPES.map((one) => [one, types[one] ?? 0])),
    properties: await propertiesWith(call, countsBy('propertyId', groups, { type })),
    open: (type ? [type] : INBOX_TYPES).reduce((sum, one) => sum + (types[one] ?? 0), 0),
    closed: await countInHistory({ state: 'closed' }),
    unread: await countInHistory({ unread: true }),
    needsDecision: await countWith({ needsDecision: true }),
    stillThere: await countWith({ needsDecision: true, stillThere: true }),
    approvable: await countWith(APPROVABLE),
    damageFound: await countWith({ damageFound: true, state: undefined }),
    ...(user.role === 'staff' && {
      mine: await countWith({ assignee: 'me' }),
      unassigned: await countWith({ assignee: 'none' }),
    }),
  };
}
