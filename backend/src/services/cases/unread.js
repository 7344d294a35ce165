import { MOST_COUNTED } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { preparedWithoutPlan } from '../../database/prepared.js';
import { IN_INBOX } from '../../database/subsets.js';
import { publish } from '../../events/hints.js';
import { visibleCases } from '../../policies/cases.js';

const unlessOwn = (user, prior, latest) =>
  sql`case when cases."activityBy" = ${user.id} then ${sql.ref(prior)} else ${sql.ref(latest)} end`;

/** When someone else last acted on a case, or null. */
export const othersActivityAt = (user) => unlessOwn(user, 'cases.priorAt', 'cases.activityAt');

const readMark = (user, column) => sql`(
  select ${sql.ref(column)} from "caseReads" as seen where seen."userId" = ${user.id} and seen."caseId" = cases.id
)`;

const hasUnreadActivity = (user) => sql`(
  coalesce(${othersActivityAt(user)}, '') > ${user.inboxReadAt}
  and ${unlessOwn(user, 'cases.priorRevision', 'cases.revision')} > coalesce(${readMark(user, 'seen.revision')}, 0)
)`;

const hasUnreadNote = (user) => sql`(
  cases."noteAt" is not null and exists (
    select 1 from "statusEvents" as note
    where note."targetId" = cases.id and note.internal = 1 and note."byUserId" <> ${user.id}
      and note.at > ${user.inboxReadAt} and note.at > coalesce(${readMark(user, 'seen.noteAt')}, '')
  )
)`;

/** Activity by someone else that the user has neither opened nor passed with "mark all read". */
export const isUnreadBy = (user) =>
  user.role === 'staff'
    ? sql`(${hasUnreadActivity(user)} or ${hasUnreadNote(user)})`
    : hasUnreadActivity(user);

/** The same as a filter, with a bound that spares the older history. A note moves no case up, so it can lie further back. */
export function onlyUnreadBy(user) {
  const noted = sql`(
    select min(case when noted."activityAt" < ${user.inboxReadAt} then noted."activityAt" end)
    from cases as noted where noted."noteAt" > ${user.inboxReadAt}
  )`;
  const oldest = user.role === 'staff' ? sql`coalesce(${noted}, ${user.inboxReadAt})` : user.inboxReadAt;
  return sql`(cases."activityAt" >= ${oldest} and ${isUnreadBy(user)})`;
}

export const inboxCases = ({ db, user }, cases = 'cases') =>
  db.selectFrom(cases).where(visibleCases(user)).where(IN_INBOX);

/** An expression for how many cases `query` has, up to `MOST_COUNTED`. */
export const countOfCases = (query) =>
  sql`(select count(*) from ${query.select('cases.id').limit(sql.lit(MOST_COUNTED))} as counted)`;

const findUnreadCount = preparedWithoutPlan((call) =>
  call.db.selectNoFrom(countOfCases(inboxCases(call).where(onlyUnreadBy(call.user))).as('count')),
);

export const countUnread = async (call) => (await findUnreadCount(call, {})).rows[0].count;

/** `revision` and `noteAt` are the latest on the reader's screen, so that what has come since stays unread. */
export async function markRead(call, record, { revision, noteAt = record.noteAt }) {
  const shown = {
    revision: Math.min(revision, record.revision),
    noteAt: [noteAt ?? '', record.noteAt ?? ''].sort()[0],
  };
  const advanced = (column) => {
    const [stored, given] = [sql.ref(`caseReads.${column}`), sql.ref(`excluded.${column}`)];
    return sql`case when ${stored} < ${given} then ${given} else ${stored} end`;
  };
  await call.db
    .insertInto('caseReads')
    .values({ userId: call.user.id, caseId: record.id, ...shown })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'caseId'])
        .doUpdateSet({ revision: advanced('revision'), noteAt: advanced('noteAt') }),
    )
    .execute();
  publish(call, 'status:changed', { userId: call.user.id }, { kind: 'read', id: record.id });
}
