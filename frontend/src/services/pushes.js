import { CASE_TYPES } from '@tenant-housing/common/rules/cases';

/**
 * The push that a socket hint means for `user`, as `{ about, kind, status, link }`, or null.
 * Staff and contacts hear of new work only: every step of every case would drown it.
 */
export function pushFor(user, event, { kind, id, status, by }) {
  if (by === user.id) return null;
  const isResident = user.role === 'resident';
  if (event === 'message:new') return { about: 'message', link: isResident ? '/messages' : '/threads' };
  if (kind === 'notice') return { about: 'notice', link: '/updates' };
  if (!CASE_TYPES.includes(kind)) return null;
  const link = `/cases/${id}`;
  if (isResident) return status ? { about: 'status', kind, status, link } : null;
  return event === 'inbox:new' ? { about: 'case', kind, link } : null;
}
