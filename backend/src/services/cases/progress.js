import { STATUS_MOVES } from '@tenant-housing/common/rules/cases';
import { lockRows } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { attachPhotos } from '../photos.js';
import { moveCase } from './lifecycle.js';
import { loadCase } from './reading.js';

export async function lockCase(call, id, type) {
  await lockRows(call.db, 'cases', [id]);
  return loadCase(call, id, type);
}

function checkMove({ user }, record, { to, comment }) {
  const cancelsOwnRequest = to === 'cancelled' && record.reporterId === user.id;
  if (user.role !== 'staff' && !cancelsOwnRequest) throw new Refusal('forbidden');
  if (!STATUS_MOVES[record.type]?.[record.status].includes(to)) throw new Refusal('status_not_allowed');
  if (record.status === 'resolved' && !comment) throw invalidField('comment', 'required');
}

/** Whoever starts a job that is nobody's has it, so that it is on their Today and the reporter sees who is on it. */
function plannedBy({ user }, record, { to, scheduledDate }) {
  if (user.role !== 'staff') return {};
  return {
    ...(scheduledDate && { scheduledDate }),
    ...(to === 'in_progress' && !record.assigneeId && { assigneeId: user.id }),
  };
}

/** A new status, a comment, photos, or any of them together. */
export async function addCaseEvent(call, type, { id, to, comment, photoKeys, scheduledDate }) {
  const record = await lockCase(call, id, type);
  const changes = plannedBy(call, record, { to, scheduledDate });
  if (!to && !comment && !changes.scheduledDate && photoKeys.length === 0)
    throw invalidField('comment', 'required');
  if (to && to !== record.status) checkMove(call, record, { to, comment });
  else if (to && call.user.role !== 'staff' && to !== 'cancelled') throw new Refusal('forbidden');

  await attachPhotos(call, photoKeys, 'case', id);
  return moveCase(call, record, { to: to ?? undefined, comment, photoKeys, changes });
}

async function markSeen(call, id) {
  const record = await lockCase(call, id, 'defect');
  if (record.status === 'new') await moveCase(call, record, { to: 'seen' });
}

/** The case as someone opens it. The first time that staff open a defect, it becomes `seen`. */
export async function lookAtCase(call, { id, type }, inTransaction) {
  const record = await loadCase(call, id, type);
  if (record.type !== 'defect' || record.status !== 'new' || call.user.role !== 'staff') return record;
  await inTransaction((writing) => markSeen(writing, id));
  return loadCase(call, id);
}
