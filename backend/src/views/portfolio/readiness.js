import { addDays } from '@tenant-housing/common/rules/dates';
import { ARRIVALS_AHEAD_DAYS } from '@tenant-housing/common/rules/stays';
import { sql } from 'kysely';
import { chainedPageOf } from '../../database/paging.js';
import { holdsWords } from '../../database/search.js';
import { visibleStays } from '../../policies/stays.js';
import { hasCompleteReferences } from './referenceCoverage.js';
import { hasUnsignedDocuments } from '../../services/documents/reading.js';
import { withInvites } from '../../services/invites/states.js';
import { hasLockJob, needsCleaningAfter, ofLastResident } from '../turnarounds/conditions.js';
import { ofCompany } from './filters.js';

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

const comingStays = ({ db, user, today }) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .innerJoin('users', 'users.id', 'stays.userId')
    .where('stays.closedAt', 'is', null)
    .where('stays.start', '>=', today)
    .where(visibleStays(user));

/** A Map from those of the stays that are still to come to their checks and the state of their invite. */
export async function readinessOf(call, stayIds) {
  const rows = await comingStays(call)
    .select(['stays.id as stayId', 'users.id', 'activatedAt', 'deactivatedAt'])
    .select(Object.entries(checksOn(call.today)).map(([name, check]) => check.as(name)))
    .where('stays.id', 'in', stayIds)
    .execute();
  return new Map((await withInvites(call, rows)).map((row) => [row.stayId, row]));
}

/** The coming weeks' arrivals: those not ready first, and then by date. */
export async function listArrivals(call, { propertyId, companyId, q, ...page }) {
  const isReady = sql.join(Object.values(checksOn(call.today)), sql` and `);
  const arrivals = comingStays(call)
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['stays.id', 'stays.roomId', 'stays.userId', 'stays.start', 'stays.end'])
    .select(['users.name as userName', 'rooms.label as roomLabel', 'properties.name as propertyName'])
    .where('stays.start', '<=', addDays(call.today, ARRIVALS_AHEAD_DAYS))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId))
    .$if(Boolean(companyId), (all) => all.where(ofCompany('stays.companyId', companyId)))
    .where(holdsWords(q, ['users.searchText', 'rooms.searchText', 'properties.searchText']));

  const order = { start: 'stays.start', id: 'stays.id' };
  const { items, next } = await chainedPageOf(
    [sql`not (${isReady})`, sql`(${isReady}) is true`].map((rank) => ({
      query: arrivals.where(rank),
      order,
    })),
    page,
  );
  const readiness = await readinessOf(
    call,
    items.map(({ id }) => id),
  );
  return { items: items.map((stay) => ({ ...stay, readiness: readiness.get(stay.id) ?? null })), next };
}
