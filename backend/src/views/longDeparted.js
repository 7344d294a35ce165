import { DAY, later } from '@tenant-housing/common/rules/dates';
import { sql } from 'kysely';
import { pageOf } from '../database/paging.js';

const TWO_YEARS = 731 * DAY;

const HAS_OPEN_CASE = sql`exists (select 1 from cases where cases."reporterId" = users.id and cases."isOpen" = 1)`;

/** A finding that stands although someone's last word on it is no, or a disputed item of a move-out never approved. */
const HAS_DISPUTE = sql`exists (
  select 1 from stays
  join findings on findings."stayId" = stays.id and findings."withdrawnAt" is null
  join "findingResponses" as said on said."stayId" = stays.id and said."findingId" = findings.id and said.agrees = 0
  where stays."userId" = users.id and not exists (
    select 1 from "findingResponses" as since
    where since."stayId" = stays.id and since."findingId" = findings.id
      and since."byUserId" = said."byUserId" and since.id > said.id
  )
  union all
  select 1 from stays join "moveOutAnswers" as answers on answers."stayId" = stays.id
  where stays."userId" = users.id and answers.dispute is not null and stays."closeReason" <> 'approved'
)`;

// An open stay counts as closing at the end of time.
const LAST_CLOSED_AT = sql`(select max(coalesce("closedAt", '9999')) from stays where stays."userId" = users.id)`;

/** Residents whose last stay closed over two years ago, with nothing open or disputed and no new invite. */
export const longDeparted = ({ db, now }) =>
  db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'users.name', 'users.searchText', 'companies.name as companyName'])
    .select(LAST_CLOSED_AT.as('lastClosedAt'))
    .where('role', '=', 'resident')
    .where('erasedAt', 'is', null)
    // Spares reading the stays of all who came since.
    .where('users.createdAt', '<', later(now, -TWO_YEARS))
    .where(LAST_CLOSED_AT, '<', later(now, -TWO_YEARS))
    .where(sql`not ${HAS_OPEN_CASE} and not ${HAS_DISPUTE}`)
    .where(
      sql`not exists (select 1 from invites where invites."userId" = users.id and "expiresAt" > ${now})`,
    );

export const listLongDeparted = (call, page) =>
  pageOf(longDeparted(call), page, { searchText: 'users.searchText', id: 'users.id' });
