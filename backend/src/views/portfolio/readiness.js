import { addDays } from '@tenant-housing/common/rules/dates';
import { ARRIVALS_AHEAD_DAYS } from '@tenant-housing/common/rules/stays';
import { sql } from 'kysely';
import { chainedPageOf } from '../../database/paging.js';
import { holdsWords } from '../../database/search.js';
import { visiblePeople } from '../../policies/people.js';
import { visibleStays } from '../../policies/stays.js';
import { ofCompany } from '../../records/companies.js';
import { staysWithNames, withStatus } from '../../records/stays.js';
import { withAway } from '../../services/stays/away.js';
import { hasCompleteReferences } from './referenceCoverage.js';
import { hasUnsignedDocuments } from '../../services/documents/reading.js';
import { withInvites } from '../../services/invites/states.js';
import { hasLockJob, needsCleaningAfter, ofLastResident } from '../turnarounds/conditions.js';
import { hasPhoneNumber, ofProject } from './filters.js';
import { sortedBy } from './sorting.js';

/** No job to change the code is open or was given up, and nobody who knows it lives there before this arrival. */
const isDoorCodeChanged = (today) => sql`(not exists (
  select 1 from stays as earlier
  where earlier."roomId" = stays."roomId" and earlier."closedAt" is null and earlier."end" >= ${today}
    and earlier."start" < stays."start" and earlier."userId" != stays."userId"
) and not exists (
  select 1 from stays as earlier
  where earlier."doorCodeState" in ('known', 'unchanged') and earlier."roomId" = stays."roomId"
    and earlier."userId" != stays."userId"
) and not ${hasLockJob})`;

const awaitsCleaning = ofLastResident(
  'stays.roomId',
  sql`lived."userId" != stays."userId" and ${needsCleaningAfter('lived')}`,
  sql`lived.start <= stays.start and lived.id != stays.id`,
);

// The cheapest come first, since a stay that fails one needs no other for its place in the list.
const checksOn = (today) => ({
  inviteAccepted: sql`(users."activatedAt" is not null)`,
  doorCodeChanged: isDoorCodeChanged(today),
  roomCleaned: sql`(${awaitsCleaning} is not true)`,
  documentsSigned: sql`(not ${hasUnsignedDocuments})`,
  photosTaken: sql`${hasCompleteReferences}`,
});

// Someone who is booked by name alone cannot sign in.
const NEEDS_ADDRESS = ['inviteAccepted', 'documentsSigned'];

const isReadyOn = (today) =>
  sql.join(
    Object.entries(checksOn(today)).map(([name, check]) =>
      NEEDS_ADDRESS.includes(name) ? sql`(users.email is null or ${check})` : check,
    ),
    sql` and `,
  );

const hasDocuments = sql`exists (
  select 1 from documents where documents."propertyId" = rooms."propertyId" and documents."archivedAt" is null
)`;

function checksNotNeeded({ email, hasDocuments }) {
  if (!email) return NEEDS_ADDRESS;
  return hasDocuments ? [] : ['documentsSigned'];
}

const residentsStays = ({ db, user }) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .innerJoin('users', 'users.id', 'stays.userId')
    .where('stays.closedAt', 'is', null)
    .where(visibleStays(user));

/** A Map from those of the stays that are still to come to their checks and the state of their invite. */
export async function readinessOf(call, stayIds) {
  const rows = await residentsStays(call)
    .select(['stays.id as stayId', 'users.id', 'users.email', 'activatedAt', 'deactivatedAt'])
    .select(Object.entries({ ...checksOn(call.today), hasDocuments }).map(([name, check]) => check.as(name)))
    .where('stays.id', 'in', stayIds)
    .where('stays.start', '>=', call.today)
    .execute();
  return new Map(
    (await withInvites(call, rows)).map((row) => [row.stayId, { ...row, notNeeded: checksNotNeeded(row) }]),
  );
}

const SEARCHED = ['users.searchText', 'rooms.searchText', 'properties.searchText', 'stays.projectKey'];

/** Unless sorted, those who are due come first, then those not ready, and each group by date. */
function sourcesOf(call, { propertyId, companyId, project, notAccepted, q, sort }) {
  const { db, user, today } = call;
  const stays = residentsStays(call)
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['stays.id', 'stays.start'])
    .where(ofProject(project))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(companyId), (all) => all.where(ofCompany('stays.companyId', companyId)))
    .$if(Boolean(notAccepted), (all) => all.where('users.activatedAt', 'is', null))
    .$if(Boolean(q), (all) =>
      all.where((eb) =>
        eb.or([holdsWords(q, SEARCHED)(eb), eb.and([hasPhoneNumber(q), visiblePeople(user)(eb)])]),
      ),
    );
  const until = (date) =>
    stays
      .where('stays.start', '<=', date)
      .where(sql`(stays.start >= ${today} or (stays."arrivedAt" is null and stays."end" >= ${today}))`);
  const horizon = addDays(today, ARRIVALS_AHEAD_DAYS);
  if (sort) return sortedBy(db, until(horizon), sort);

  const coming = until(horizon).where('stays.start', '>', today);
  const isReady = isReadyOn(today);
  return [until(today), coming.where(sql`not (${isReady})`), coming.where(sql`(${isReady}) is true`)].map(
    (query) => ({
      query,
      order: { start: 'stays.start', id: 'stays.id' },
    }),
  );
}

/** The coming weeks' arrivals, and earlier ones that nobody has confirmed. */
export async function listArrivals(call, filters) {
  const { items, next } = await chainedPageOf(
    sourcesOf(call, filters),
    filters,
    filters.sort && filters.order,
  );
  const ids = items.map(({ id }) => id);
  const stays = await staysWithNames(call.db)
    .select((eb) =>
      eb.case().when(visiblePeople(call.user)(eb)).then(eb.ref('users.phone')).end().as('phone'),
    )
    .where('stays.id', 'in', ids)
    .execute();
  const byId = new Map((await withAway(call, stays)).map((stay) => [stay.id, withStatus(stay, call.today)]));
  const readiness = await readinessOf(call, ids);
  return { items: ids.map((id) => ({ ...byId.get(id), readiness: readiness.get(id) ?? null })), next };
}
