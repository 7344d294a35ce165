import { updateRow } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { attachPhotos } from '../photos.js';
import { addEvent, hintOf } from './lifecycle.js';

/** Leaves the case's activity, revision and wait as they are, since the reporter and the company can see those. */
export async function addInternalNote(call, record, { to, scheduledDate, comment, photoKeys }) {
  if (call.user.role !== 'staff') throw new Refusal('forbidden');
  if (to || scheduledDate) throw invalidField('internal', 'invalid');
  const note = { from: record.status, to: record.status, comment, photoKeys, internal: 1 };
  const id = await addEvent(call, record.id, note);
  await attachPhotos(call, photoKeys, 'note', id);
  await updateRow(call.db, 'cases', record.id, { noteAt: call.now });
  publish(call, 'status:changed', { staff: true }, hintOf(call, record, 'note'));
  return id;
}
