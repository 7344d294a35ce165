import { awaitsDecision, CASE_TYPES, isJobType } from '@tenant-housing/common/rules/cases';

/** Staff and contacts hear of what is said to them, and of their own cases. Every step of every case would drown that. */
function concerns(user, { kind, about, byRole, reporterId, assigneeId }) {
  if ([reporterId, assigneeId].includes(user.id)) return true;
  const isComment = about === 'comment' || about === 'photos';
  return user.role === 'staff'
    ? byRole !== 'staff' && (isComment || isJobType(kind))
    : isComment || about === 'damage_found';
}

/** The push that a socket hint means for `user`, as `{ about, kind, status, byName, findingCount, link }`, or null. */
export function pushFor(user, event, hint) {
  const { kind, id, status, about, lockOut, by, byName, findingCount, threadUserId } = hint;
  if (by === user.id) return null;
  const isResident = user.role === 'resident';
  if (event === 'message:new') {
    if (isResident) return { about: 'message', link: '/messages' };
    return by === threadUserId ? { about: 'message', link: `/threads/${threadUserId}` } : null;
  }
  if (kind === 'notice') return { about: 'notice', link: '/updates' };
  if (kind === 'house_notice' && user.role !== 'staff' && about !== 'ended')
    return { about: 'houseNotice', link: isResident ? '/home' : '/house-notices' };
  if (!CASE_TYPES.includes(kind) || !status || status === 'draft') return null;

  const push = { about, kind, status, byName, findingCount, link: `/cases/${id}` };
  // The resident is told of an escalation by a notice.
  if (isResident) return about === 'escalated' ? null : push;
  if (event === 'inbox:new') return { ...push, about: lockOut ? 'lockOut' : 'case' };
  if (about === 'status' && awaitsDecision(kind, status)) return { ...push, about: 'case' };
  return concerns(user, hint) ? push : null;
}
