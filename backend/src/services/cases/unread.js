import { sql } from 'kysely';

/** Activity by someone else that the user has neither opened nor passed with "mark all read". */
export const isUnreadBy = (user) => sql`(
  cases."activityAt" > ${user.inboxReadAt}
  and coalesce(cases."activityBy", '') <> ${user.id}
  and (cases.status <> 'draft' or cases.overdue = 1)
  and not exists (
    select 1 from "caseReads" as seen
    where seen."userId" = ${user.id} and seen."caseId" = cases.id and seen.revision >= cases.revision
  )
)`;
