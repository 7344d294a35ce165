import { INBOX_TYPES } from '@tenant-housing/common/rules/cases';
import { visibleProperties } from '../../policies/places.js';
import { countCases, inboxCases } from '../cases/unread.js';
import { filtered } from './filters.js';

// The columns of the index `cases_tally`, in its order: the tally is one pass over it, with no sort.
const TALLIED = ['companyId', 'overdue', 'isOpen', 'type', 'propertyId'];

async function tally(call) {
  const groups = await inboxCases(call)
    .select(['type', 'isOpen', 'propertyId'])
    .select((eb) => eb.fn.countAll().as('count'))
    .groupBy(TALLIED)
    .execute();
  for (const group of groups) group.state = group.isOpen ? 'open' : 'closed';
  return groups;
}

/** For each value of one filter, how many items choosing it would give, with the other filters as they are. */
function countsBy(field, groups, filters) {
  const others = Object.entries(filters).filter(([other, value]) => other !== field && value);
  const counts = {};
  for (const group of groups) {
    counts[group[field]] ??= 0;
    if (others.every(([other, value]) => group[other] === value)) counts[group[field]] += group.count;
  }
  return counts;
}

/** A company's earlier properties are listed for as long as it has items from them. */
async function propertiesWith({ db, user }, counts) {
  const properties = await db
    .selectFrom('properties')
    .select(['id', 'name'])
    .where((eb) => eb.or([eb('id', 'in', Object.keys(counts)), visibleProperties(user)(eb)]))
    .orderBy('sortKey')
    .execute();
  return properties.map((property) => ({ ...property, count: counts[property.id] ?? 0 }));
}

export async function countInbox(call, { type, propertyId, state }) {
  const { user } = call;
  const filters = { type, propertyId, state };
  const groups = await tally(call);
  const types = countsBy('type', groups, filters);
  const { open = 0, closed = 0 } = countsBy('state', groups, filters);
  const countWith = (more) => countCases(call, filtered(inboxCases(call), user, { ...filters, ...more }));

  return {
    types: Object.fromEntries(INBOX_TYPES.map((one) => [one, types[one] ?? 0])),
    properties: await propertiesWith(call, countsBy('propertyId', groups, filters)),
    open,
    closed,
    unread: await countWith({ unread: true }),
    needsDecision: await countWith({ needsDecision: true }),
    ...(user.role === 'staff' && {
      mine: await countWith({ assignee: 'me' }),
      unassigned: await countWith({ assignee: 'none' }),
    }),
  };
}
