import {
  hasMovedOn,
  isJobType,
  isLiveLockOut,
  mayTake,
  stepsFrom,
  stepsOf,
} from '@tenant-housing/common/rules/cases';
import { lockRows } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { attachPhotos } from '../photos.js';
import { addInternalNote } from './internalNotes.js';
import { keepWordsOfLateStep } from './lateSteps.js';
import { moveCase } from './lifecycle.js';
import { loadCase } from './reading.js';

export async function lockCase(call, id, type) {
  await lockRows(call.db, 'cases', [id]);
  return loadCase(call, id, type);
}

/** The steps that an event may be asking for, whatever the case's status is by now. */
function stepsAskedFor({ user }, record, { to, reason }) {
  const alike = stepsOf(record.type).filter(
    (step) => step.to === to && step.reason === (reason ?? undefined),
  );
  const allowed = alike.filter((step) => mayTake(step, record, user));
  if (allowed.length > 0) return allowed;
  throw new Refusal(user.role === 'staff' && alike.length === 0 ? 'status_not_allowed' : 'forbidden');
}

/** Whoever starts or schedules a job that is nobody's has it, so that the reporter sees who is on it. */
const takenBy = ({ user }, record) => !record.assigneeId && { assigneeId: user.id };

const automaticStep = (record, on) => stepsFrom(record).find((step) => step.on === on);

function addComment(call, record, words) {
  if (call.user.role !== 'staff') return moveCase(call, record, words);
  const changes = { ...(isLiveLockOut(record) && takenBy(call, record)) };
  return moveCase(call, record, { ...words, to: automaticStep(record, 'answering')?.to, changes });
}

/** Only a bare step, sent at once and with no `from`, is refused: no words are lost, and its sender sees the answer. */
function dropLateStep(call, record, name, input) {
  const { from, base, writtenAt, comment, photoKeys } = input;
  if (!from && !base && !writtenAt && !comment && photoKeys.length === 0)
    throw new Refusal('status_not_allowed');
  return keepWordsOfLateStep(call, record, name, input);
}

function schedule(call, record, input) {
  const { scheduledDate, comment, photoKeys } = input;
  if (isJobType(record.type) && (!record.isOpen || hasMovedOn(record, input)))
    return dropLateStep(call, record, 'schedule', input);
  return moveCase(call, record, { comment, photoKeys, changes: { scheduledDate, ...takenBy(call, record) } });
}

function takeStep(call, record, input) {
  const { to, from, reason, scheduledDate, comment, photoKeys } = input;
  const candidates = stepsAskedFor(call, record, input);
  // A "Start work" from the outbox must not reopen what has been resolved since.
  const isMeant = (step) =>
    step.from.includes(from ?? record.status) && !(!from && input.writtenAt && step.needsComment && !comment);
  const step = candidates.find(isMeant) ?? candidates[0];
  const isThereAlready = to === record.status && record.isOpen && !reason;
  if (hasMovedOn(record, input) || !(isThereAlready || step.from.includes(record.status)))
    return dropLateStep(call, record, step.name, input);
  if (step.needsComment && !comment) throw invalidField('comment', 'required');

  const changes = {
    ...(scheduledDate && { scheduledDate }),
    ...(to === 'cancelled' && { scheduledDate: null }),
    ...(['in_progress', 'scheduled'].includes(to) && takenBy(call, record)),
  };
  return moveCase(call, record, { to, reason, comment, photoKeys, changes });
}

/** A new status, a date, a comment, photos, or any of them together. */
export async function addCaseEvent(call, type, event) {
  const input = { ...event, scheduledDate: call.user.role === 'staff' ? event.scheduledDate : undefined };
  const { id, to, scheduledDate, comment, photoKeys } = input;
  const record = await lockCase(call, id, type);
  if (!to && !scheduledDate && !comment && photoKeys.length === 0) throw invalidField('comment', 'required');
  if (input.internal) return addInternalNote(call, record, input);

  await attachPhotos(call, photoKeys, 'case', id);
  if (to) return takeStep(call, record, input);
  return scheduledDate ? schedule(call, record, input) : addComment(call, record, { comment, photoKeys });
}

export async function withdrawDefect(call, { id, comment }) {
  await addCaseEvent(call, 'defect', { id, comment, to: 'resolved', reason: 'withdrawn', photoKeys: [] });
  return id;
}

async function markSeen(call, id) {
  const record = await lockCase(call, id);
  const step = automaticStep(record, 'opening');
  if (step) await moveCase(call, record, { to: step.to });
}

/** The case as someone opens it. The first time that staff open a defect, it becomes `seen`. */
export async function lookAtCase(call, { id, type }, inTransaction) {
  const record = await loadCase(call, id, type);
  if (call.user.role !== 'staff' || !automaticStep(record, 'opening')) return record;
  await inTransaction((writing) => markSeen(writing, id));
  return loadCase(call, id);
}
