// The bell's list: a person's own notices, together with the latest activity on the cases that they may see.
import { sql } from 'kysely';
import { mergedPageOf } from '../database/paging.js';
import { updateRow } from '../database/rows.js';
import { publish } from '../events/hints.js';
import { visibleCases } from '../policies/cases.js';
import { casesWithNames } from './cases/reading.js';
import { isUnreadBy } from './cases/unread.js';

const noticesOf = ({ db, user }) => db.selectFrom('notices').where('userId', '=', user.id);

const noticeUpdate = (notice) => ({ ...notice, unread: !notice.readAt });

const caseUpdate = ({ id, at, unread, type, status, text, roomLabel, propertyName }) => ({
  id,
  at,
  unread,
  link: `/cases/${id}`,
  text: 'updates.case',
  params: { type, status, summary: text, place: `${propertyName} ${roomLabel}` },
});

export async function listUpdates(call, page) {
  const { user } = call;
  const activity = casesWithNames(call)
    .select(['cases.activityAt as at', isUnreadBy(user).as('unread')])
    .where(
      sql`coalesce(cases."activityBy", '') <> ${user.id} and (cases.status <> 'draft' or cases.overdue = 1)`,
    );

  const { items, next } = await mergedPageOf(
    [
      { query: noticesOf(call).selectAll(), order: { at: 'at', id: 'id' } },
      { query: activity, order: { at: 'cases.activityAt', id: 'cases.id' } },
    ],
    page,
  );
  return { items: items.map((row) => (row.link ? noticeUpdate(row) : caseUpdate(row))), next };
}

export async function countUpdates(call) {
  const count = async (query) =>
    (await query.select((eb) => eb.fn.countAll().as('rows')).executeTakeFirst()).rows;
  const cases = call.db.selectFrom('cases').where(visibleCases(call.user)).where(isUnreadBy(call.user));
  return { unread: (await count(cases)) + (await count(noticesOf(call).where('readAt', 'is', null))) };
}

export async function markAllRead(call) {
  const { db, user, now } = call;
  await updateRow(db, 'users', user.id, { inboxReadAt: now });
  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
  publish(call, 'status:changed', { userId: user.id }, { kind: 'read' });
}
