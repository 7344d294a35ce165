// The stays behind a row of the tables, each with its own nights.
import { pageOf } from '../../database/paging.js';
import { visibleStays } from '../../policies/stays.js';
import { staysWithNames } from '../../records/stays.js';
import { ofProject } from '../portfolio/filters.js';
import { lastNightOf, nightCounter } from './counter.js';
import { scopeOf, withStays } from './ledger.js';

/** The stays of people, not the blocks, that belong to the scope. */
export const staysIn = ({ db, user }, scope) =>
  staysWithNames(db)
    .clearSelect()
    .select(['stays.id', 'roomId', 'project', 'start', 'end', 'closedAt', 'closeReason'])
    .select(['users.name as userName', 'properties.name as propertyName', 'rooms.label as roomLabel'])
    .where(visibleStays(user))
    .where(scope.on('stays.companyId'))
    .where('stays.userId', 'is not', null);

export async function listCountedStays(call, filters) {
  const { from, to, propertyId, userId, project, noProject } = filters;
  const { timeZone } = call.settings;
  const scope = scopeOf(call, filters);
  const stays = staysIn(call, scope)
    .where('stays.closeReason', 'is distinct from', 'cancelled')
    .where('stays.start', '<=', to)
    .where('stays.end', '>=', from)
    .where(ofProject(project))
    .$if(Boolean(noProject), (all) => all.where('stays.projectKey', 'is', null))
    .$if(Boolean(userId), (all) => all.where('stays.userId', '=', userId))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId));
  const { items, next } = await pageOf(stays, filters, { start: 'stays.start', id: 'stays.id' });

  const rooms = [...new Set(items.map(({ roomId }) => roomId))].map((id) => ({ id, contracts: [] }));
  const ledgers = await withStays(call, scope, rooms, { from, to, listsStays: true });
  ledgers.forEach(nightCounter(filters, timeZone).countRoom);
  const counted = new Map(ledgers.flatMap((room) => room.stays).map((stay) => [stay.id, stay]));
  return {
    items: items
      .map((stay) => ({ ...stay, ...counted.get(stay.id), end: lastNightOf(stay, timeZone) }))
      .filter(({ booked }) => booked > 0),
    next,
  };
}
