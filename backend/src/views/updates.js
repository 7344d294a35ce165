// The bell's list: a person's own notices, together with the latest activity on the cases that they may see.
import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { placeName } from '@tenant-housing/common/text/names';
import { mergedPageOf } from '../database/paging.js';
import { countRows, updateRow } from '../database/rows.js';
import { publish } from '../events/hints.js';
import { maskForReader } from '../policies/masking/maskCodes.js';
import { caseRows } from '../services/cases/reading.js';
import { countUnread, IN_INBOX, isOthersActivity } from '../services/cases/unread.js';

const noticesOf = ({ db, user }) => db.selectFrom('notices').where('userId', '=', user.id);

const noticeUpdate = (notice) => ({ ...notice, unread: !notice.readAt });

const caseUpdate = (user, { id, at, unread, type, status, overdue, text, ...record }) => ({
  id,
  at,
  unread,
  link: (user.role === 'resident' && CASE_KINDS[type].ownLink?.(record)) || `/cases/${id}`,
  text: 'updates.case',
  params: { type, status, overdue: Boolean(overdue), summary: text, place: placeName(record) },
});

export async function listUpdates(call, page) {
  const activity = caseRows(call)
    .select('cases.activityAt as at')
    .where(IN_INBOX)
    .where(isOthersActivity(call.user));

  const { items, next } = await mergedPageOf(
    [
      { query: noticesOf(call).selectAll(), order: { at: 'at', id: 'id' } },
      { query: activity, order: { at: 'cases.activityAt', id: 'cases.id' } },
    ],
    page,
  );
  await maskForReader(call, items);
  return { items: items.map((row) => (row.link ? noticeUpdate(row) : caseUpdate(call.user, row))), next };
}

export async function countUpdates(call) {
  const notices = await countRows(call.db, noticesOf(call).select('readAt').where('readAt', 'is', null));
  return { unread: (await countUnread(call)) + notices };
}

export async function markAllRead(call, { only }) {
  const { db, user, now } = call;
  if (only !== 'notices') await updateRow(db, 'users', user.id, { inboxReadAt: now });
  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
  publish(call, 'status:changed', { userId: user.id }, { kind: 'read' });
}
