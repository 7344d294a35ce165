import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { stepsFrom } from '@tenant-housing/common/rules/cases';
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
  const isReportersToTake = Object.values(CASE_KINDS[record.type].steps).some(
    (step) => step.to === to && step.byReporter,
  );
  if (user.role !== 'staff' && !(isReportersToTake && record.reporterId === user.id))
    throw new Refusal('forbidden');
  const step = stepsFrom(record).find((one) => one.to === to);
  if (!step) throw new Refusal('status_not_allowed');
  if (step.needsComment && !comment) throw invalidField('comment', 'required');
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

const stepOfOpening = (record) => stepsFrom(record).find(({ name }) => name === 'see');

async function markSeen(call, id) {
  const record = await lockCase(call, id);
  const step = stepOfOpening(record);
  if (step) await moveCase(call, record, { to: step.to });
}

/** The case as someone opens it. The first time that staff open a defect, it becomes `seen`. */
export async function lookAtCase(call, { id, type }, inTransaction) {
  const record = await loadCase(call, id, type);
  if (call.user.role !== 'staff' || !stepOfOpening(record)) return record;
  await inTransaction((writing) => markSeen(writing, id));
  return loadCase(call, id);
}
