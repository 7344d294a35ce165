// One thread for each resident, with all of staff as the other side.
import { sql } from 'kysely';
import { pageOf } from '../database/paging.js';
import { lockRows, newId } from '../database/rows.js';
import { holdsWords } from '../database/search.js';
import { found, invalidField } from '../errors.js';
import { publish } from '../events/hints.js';
import { confidants } from '../policies/people.js';
import { attachPhotos } from './photos.js';

const threadAudience = (userId) => ({ staff: true, userId });

/** Messages that the user's side has not read. */
const unreadBy = (user) =>
  sql`messages."readAt" is null and messages."senderId" ${sql.raw(user.role === 'staff' ? '=' : '<>')} messages."threadUserId"`;

const threadOwner = async ({ db, user }, userId) =>
  found(
    await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where((eb) => eb.and({ id: userId, role: 'resident' }))
      .where('erasedAt', 'is', null)
      .where(confidants(user))
      .executeTakeFirst(),
  );

const visibleMessages = ({ db, user }) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.threadUserId')
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .selectAll('messages')
    .select('sender.name as senderName')
    .where(confidants(user));

export async function sendMessage(call, { text, photoKey = null, threadUserId }) {
  const { db, user, now, clientId, writtenAt } = call;
  if (user.role === 'staff' && !threadUserId) throw invalidField('threadUserId', 'required');
  const userId = threadUserId ?? user.id;
  await lockRows(db, 'users', [userId]);
  await threadOwner(call, userId);
  if (photoKey) await attachPhotos(call, [photoKey], 'person', userId);

  const id = newId();
  await db
    .insertInto('messages')
    .values({ id, clientId, threadUserId: userId, senderId: user.id, text, photoKey, writtenAt, sentAt: now })
    .execute();
  const latest = { lastMessageId: id, lastAt: now };
  await db
    .insertInto('threads')
    .values({ userId, ...latest })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(latest))
    .execute();
  publish(call, 'message:new', threadAudience(userId), { kind: 'message', id, threadUserId: userId });
  return id;
}

export const loadMessage = async (call, id) =>
  found(await visibleMessages(call).where('messages.id', '=', id).executeTakeFirst());

export async function listMessages(call, { userId, ...page }) {
  const { name } = await threadOwner(call, userId);
  const thread = visibleMessages(call).where('threadUserId', '=', userId);
  return { name, ...(await pageOf(thread, page, { sentAt: 'messages.sentAt', id: 'messages.id' }, 'desc')) };
}

/** `upTo` is the `sentAt` of the newest message on the reader's screen: a later one stays unread. */
export async function markThreadRead(call, { userId, upTo = call.now }) {
  await threadOwner(call, userId);
  const { numUpdatedRows } = await call.db
    .updateTable('messages')
    .set({ readAt: call.now })
    .where('threadUserId', '=', userId)
    .where('sentAt', '<=', upTo)
    .where(unreadBy(call.user))
    .executeTakeFirst();
  if (numUpdatedRows)
    publish(call, 'message:read', threadAudience(userId), { kind: 'read', threadUserId: userId });
}

const countOfUnread = ({ db, user }) =>
  db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll().as('count'))
    .where(unreadBy(user));

export function listThreads(call, { q, ...page }) {
  const threads = call.db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.userId')
    .innerJoin('messages as last', 'last.id', 'threads.lastMessageId')
    .select(['userId', 'users.name', 'lastAt'])
    .select(['last.text as lastText', 'last.photoKey as lastPhotoKey', 'last.senderId as lastSenderId'])
    .select(countOfUnread(call).whereRef('messages.threadUserId', '=', 'threads.userId').as('unread'))
    .where(confidants(call.user))
    .where(holdsWords(q, ['users.searchText']));
  return pageOf(threads, page, { lastAt: 'threads.lastAt', userId: 'threads.userId' }, 'desc');
}

export const countUnreadMessages = (call) =>
  countOfUnread(call)
    .innerJoin('users', 'users.id', 'messages.threadUserId')
    .where(confidants(call.user))
    .executeTakeFirst();

/** A resident's unread messages, for Home. */
export async function unreadMessages({ db, user }) {
  const unread = await db
    .selectFrom('messages')
    .select('text')
    .where('threadUserId', '=', user.id)
    .where(unreadBy(user))
    .orderBy('id', 'desc')
    .execute();
  return { count: unread.length, latestText: unread[0]?.text ?? null };
}
