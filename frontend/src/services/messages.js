import { keepPreviousData } from '@tanstack/react-query';
import { useWaiting } from './outbox/useOutbox';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useThreads = (q) => usePagedList('/threads', { q: q || undefined });

export const useResidentSearch = (q) =>
  usePagedList(
    '/users',
    { role: 'resident', q: q || undefined, limit: 20 },
    { meta: { persist: false }, placeholderData: keepPreviousData },
  );

export const useUnreadMessages = () => useResource('/messages/unread').data?.count ?? 0;

export const useMarkThreadRead = (userId) =>
  useWrite((data) => ({ url: `/threads/${userId}/read`, data }), { kind: 'read', threadUserId: userId });

/** A thread's `messages`, newest first. Those still in the outbox come first, each with its `entry`. */
export function useThread(userId, sender) {
  const query = usePagedList(`/threads/${userId}/messages`);
  const waiting = useWaiting('message', query, query.items)
    .filter(({ payload }) => payload.threadUserId === userId)
    .map((entry) => ({
      ...entry.payload,
      id: entry.clientId,
      senderId: sender.id,
      sentAt: entry.createdAt,
      entry,
    }));
  return { query, name: query.data?.pages[0].name, messages: [...waiting.reverse(), ...query.items] };
}
