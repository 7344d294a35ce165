// The bell's list: what no inbox holds. That is a person's own notices and, for a resident, the news on their cases.
import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { happeningOf } from '@tenant-housing/common/rules/cases';
import { placeName } from '@tenant-housing/common/text/names';
import { mergedPageOf } from '../database/paging.js';
import { countRows, updateRow } from '../database/rows.js';
import { IN_INBOX } from '../database/subsets.js';
import { publish } from '../events/hints.js';
import { caseRows, listEvents } from '../services/cases/reading.js';
import { countUnread, othersActivityAt } from '../services/cases/unread.js';

const noticesOf = ({ db, user }) => db.selectFrom('notices').where('userId', '=', user.id);

const noticeUpdate = (notice) => ({ ...notice, unread: !notice.readAt });

const caseUpdate = (
  { id, at, unread, type, status, overdue, serviceType, lockOut, text, ...record },
  event,
) => ({
  id,
  at,
  unread,
  link: CASE_KINDS[type].ownLink?.(record) ?? `/cases/${id}`,
  text: 'updates.case',
  params: {
    ...{ type, status, overdue: Boolean(overdue), summary: text, place: placeName(record) },
    ...{ serviceType, lockOut: Boolean(lockOut), findingCount: record.findingCount },
    ...(event && {
      // The reader's own later step, such as "not fixed", is no news to them.
      status: event.to,
      about: happeningOf({ ...event, photoKeys: JSON.parse(event.photoKeys) }),
      byName: event.byName,
    }),
  },
});

const hasInbox = ({ role }) => role !== 'resident';

/** A Map from each case's id to the latest event by someone else. */
async function latestNews(call, caseIds) {
  const events = await listEvents(call, caseIds);
  return new Map(
    events.filter(({ byUserId }) => byUserId !== call.user.id).map((event) => [event.targetId, event]),
  );
}

export async function listUpdates(call, page) {
  const { db, user } = call;
  const activity = caseRows(call).select(othersActivityAt(user).as('at')).where(IN_INBOX);
  const queries = [
    noticesOf(call),
    ...(hasInbox(user) ? [] : [db.selectFrom(activity.as('news')).where('at', 'is not', null)]),
  ];
  const sources = queries.map((query) => ({ query: query.selectAll(), order: { at: 'at', id: 'id' } }));
  const { items, next } = await mergedPageOf(sources, page);
  const news = await latestNews(
    call,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((row) => (row.type ? caseUpdate(row, news.get(row.id)) : noticeUpdate(row))),
    next,
  };
}

export async function countUpdates(call) {
  const notices = await countRows(call.db, noticesOf(call).select('readAt').where('readAt', 'is', null));
  return { unread: notices + (hasInbox(call.user) ? 0 : await countUnread(call)) };
}

export async function markAllRead(call, { only }) {
  const { db, user, now } = call;
  if (only !== 'notices') await updateRow(db, 'users', user.id, { inboxReadAt: now });
  if (only !== 'cases')
    await db
      .updateTable('notices')
      .set({ readAt: now })
      .where('userId', '=', user.id)
      .where('readAt', 'is', null)
      .execute();
  publish(call, 'status:changed', { userId: user.id }, { kind: 'read' });
}
