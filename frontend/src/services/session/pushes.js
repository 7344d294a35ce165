import { awaitsDecision, CASE_TYPES } from '@tenant-housing/common/rules/cases';

/**
 * The push that a socket hint means for `user`, as `{ about, kind, status, link }`, or null.
 * Staff and contacts hear of new work only: every step of every case would drown it.
 */
export function pushFor(user, event, { kind, id, status, by, threadUserId }) {
  if (by === user.id) return null;
  const isResident = user.role === 'resident';
  if (event === 'message:new') {
    if (isResident) return { about: 'message', link: '/messages' };
    return by === threadUserId ? { about: 'message', link: `/threads/${threadUserId}` } : null;
  }
  if (kind === 'notice') return { about: 'notice', link: '/updates' };
  if (!CASE_TYPES.includes(kind) || !status || status === 'draft') return null;

  const link = `/cases/${id}`;
  if (isResident) return { about: 'status', kind, status, link };
  return event === 'inbox:new' || awaitsDecision(kind, status) ? { about: 'case', kind, link } : null;
}
