import { MOST_COUNTED } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { countRows } from '../../database/rows.js';
import { IN_INBOX } from '../../database/subsets.js';
import { publish } from '../../events/hints.js';
import { visibleCases } from '../../policies/cases.js';

export { IN_INBOX };

export const isOthersActivity = (user) => sql`coalesce(cases."activityBy", '') <> ${user.id}`;

/** Activity by someone else that the user has neither opened nor passed with "mark all read". */
export const isUnreadBy = (user) => sql`(
  cases."activityAt" > ${user.inboxReadAt}
  and ${isOthersActivity(user)}
  and not exists (
    select 1 from "caseReads" as seen
    where seen."userId" = ${user.id} and seen."caseId" = cases.id and seen.revision >= cases.revision
  )
)`;

export const inboxCases = ({ db, user }) => db.selectFrom('cases').where(visibleCases(user)).where(IN_INBOX);

/** How many cases `query` has, up to `MOST_COUNTED`. */
export const countCases = ({ db }, query) => countRows(db, query.select('cases.id').limit(MOST_COUNTED));

export const countUnread = (call) => countCases(call, inboxCases(call).where(isUnreadBy(call.user)));

/** `revision` is the one on the reader's screen, so that activity since then stays unread. */
export async function markRead(call, record, revision) {
  const read = { userId: call.user.id, caseId: record.id, revision: Math.min(revision, record.revision) };
  await call.db
    .insertInto('caseReads')
    .values(read)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'caseId'])
        .doUpdateSet({ revision: read.revision })
        .where('caseReads.revision', '<', read.revision),
    )
    .execute();
  publish(call, 'status:changed', { userId: call.user.id }, { kind: 'read', id: record.id });
}
