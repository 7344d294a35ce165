import { sql } from 'kysely';
import { chainedPageOf } from '../../database/paging.js';
import { contains } from '../../database/rows.js';
import { searchWords, underParents } from '../../database/search.js';
import { groupBy } from '../../groupBy.js';
import { ofCaseType } from '../../database/subsets.js';
import { visiblePeople } from '../../policies/people.js';
import { visibleStays } from '../../policies/stays.js';
import { ofCompany } from '../../records/companies.js';
import { staysWithNames, withStatus } from '../../records/stays.js';
import { withInvites } from '../../services/invites/states.js';
import { withAway } from '../../services/stays/away.js';
import { isStillThere } from '../inbox/filters.js';
import { hasPhoneNumber, liveStays, ofProject } from './filters.js';
import { sortedBy } from './sorting.js';

const BY_NAME = { searchText: 'users.searchText', id: 'users.id' };

// On the day of a room change, the night is spent in the new room.
const isSleptIn = (today) => sql`(stays.start <= ${today} and stays."end" >= ${today} and not exists (
  select 1 from "awayPeriods" as away
  where away."stayId" = stays.id and away.start <= ${today} and away."end" >= ${today}
) and (stays."end" > ${today} or not exists (
  select 1 from stays as moved
  where moved."previousStayId" = stays.id and moved."userId" = stays."userId"
    and moved."closedAt" is null and moved.start <= ${today}
)))`;

/** By the resident's own word in their move-out, which may wait days for its approval. */
const hasNotLeft = (clock) => sql`not exists (
  select 1 from cases
  where cases."stayId" = stays.id and ${ofCaseType('move_out')}
    and cases."leavesAt" is not null and not ${isStillThere(clock)}
)`;

const isStayAskedFor =
  ({ db, now, today }, { propertyId, project, tonight }) =>
  (eb) =>
    eb.and(
      [
        ofProject(project)(eb),
        propertyId &&
          eb('stays.roomId', 'in', db.selectFrom('rooms').select('id').where('propertyId', '=', propertyId)),
        tonight && isSleptIn(today),
        tonight && hasNotLeft({ now, today }),
      ].filter(Boolean),
    );

const staysAskedFor = (call, filters, stays) => liveStays(call, stays).where(isStayAskedFor(call, filters));

const matchesSearch = (call, search) => (eb) => {
  const inProject = (word) =>
    liveStays(call).select('stays.userId').where(contains('stays.projectKey', word));
  const holds = (word) =>
    eb.or([
      contains('users.searchText', word),
      contains('users.email', word),
      eb('users.id', 'in', inProject(word)),
    ]);
  return eb.or([eb.and(searchWords(search).map(holds)), hasPhoneNumber(search)]);
};

const withPersonFilters = (call, query, { companyId, notAccepted, noPhone, q }) =>
  query
    .where(visiblePeople(call.user))
    .where('users.erasedAt', 'is', null)
    .$if(Boolean(companyId), (all) => all.where(ofCompany('users.companyId', companyId)))
    .$if(Boolean(notAccepted), (all) =>
      all.where('activatedAt', 'is', null).where('deactivatedAt', 'is', null),
    )
    .$if(Boolean(noPhone), (all) => all.where('users.phone', 'is', null))
    .$if(Boolean(q), (all) => all.where(matchesSearch(call, q)));

/** Sorted by room, the list goes house by house and stops when the page is full. */
const staysToSort = (db, sort) =>
  sort === 'room'
    ? underParents(db, 'rooms', 'properties', 'rooms.propertyId')
        .crossJoin('stays')
        .whereRef('stays.roomId', '=', 'rooms.id')
    : db.selectFrom('stays');

/** Each person once, joined with the first of their stays that the filters ask for. */
function peopleByFirstStay(call, filters) {
  const own = staysAskedFor(call, filters).select(['stays.id', 'stays.userId', 'stays.start']);
  const stays = staysAskedFor(call, filters, staysToSort(call.db, filters.sort))
    .crossJoin('users')
    .whereRef('users.id', '=', 'stays.userId').where(sql`not exists (
      select 1 from ${own} as earlier
      where earlier."userId" = users.id and (earlier.start, earlier.id) < (stays.start, stays.id)
    )`);
  return withPersonFilters(call, stays, filters);
}

/** Sorted by anything but the name, people without a stay come last. */
function sourcesOf(call, filters) {
  const { propertyId, project, tonight, sort } = filters;
  const needsStay = propertyId || project || tonight;
  const people = withPersonFilters(call, call.db.selectFrom('users').select(Object.values(BY_NAME)), filters);
  const ownStays = staysAskedFor(call, filters).select('stays.id').whereRef('stays.userId', '=', 'users.id');
  if (sort === 'name' && !propertyId && !project) {
    return [{ query: tonight ? people.where(({ exists }) => exists(ownStays)) : people, order: BY_NAME }];
  }

  const housed = sortedBy(call.db, peopleByFirstStay(call, filters).select('users.id'), sort);
  const others = { query: people.where(({ not, exists }) => not(exists(ownStays))), order: BY_NAME };
  return needsStay ? housed : [...housed, others];
}

async function describePeople(call, ids, filters) {
  const people = await call.db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'users.name', 'email', 'users.phone', 'role', 'language'])
    .select(['activatedAt', 'deactivatedAt', 'companies.name as companyName'])
    .where('users.id', 'in', ids)
    .execute();
  const stays = await staysWithNames(call.db)
    .where('stays.userId', 'in', ids)
    .where('closedAt', 'is', null)
    .where(visibleStays(call.user))
    .where(isStayAskedFor(call, filters))
    .orderBy('start')
    .orderBy('stays.id')
    .execute();
  const byPerson = groupBy(
    (await withAway(call, stays)).map((stay) => withStatus(stay, call.today)),
    ({ userId }) => userId,
  );
  const byId = new Map((await withInvites(call, people)).map((person) => [person.id, person]));
  return ids.map((id) => ({ ...byId.get(id), stays: byPerson.get(id) ?? [] }));
}

const countByProperty = (call, filters, people) =>
  peopleByFirstStay(call, filters)
    .where('properties.id', 'in', [...new Set(people.map(({ propertyIdKey }) => propertyIdKey))])
    .select([
      'rooms.propertyId',
      sql`count(*)`.as('people'),
      sql`count(*) - count(stays."arrivedAt")`.as('unconfirmed'),
    ])
    .groupBy('rooms.propertyId')
    .execute();

/** People, each with the state of their invite and those of their open stays that the filters ask for. */
export async function listPeople(call, asked) {
  const filters = { ...asked, sort: asked.sort ?? (asked.tonight ? 'room' : 'name') };
  const page = await chainedPageOf(sourcesOf(call, filters), filters, filters.order);
  const ids = page.items.map(({ id }) => id);
  const isByProperty = filters.tonight && filters.sort === 'room';
  const [items, headcounts] = await Promise.all([
    describePeople(call, ids, filters),
    isByProperty ? countByProperty(call, filters, page.items) : undefined,
  ]);
  return { ...page, items, headcounts };
}
