// The ways in which a job is put before staff: its urgent switch, and a contact's chase.
import { isJobType, wasChasedOn } from '@tenant-housing/common/rules/cases';
import { Refusal } from '../../errors.js';
import { moveCase } from './lifecycle.js';
import { lockCase } from './progress.js';
import { listEvents } from './reading.js';

async function lockOpenJob(call, id) {
  const record = await lockCase(call, id);
  if (!record.isOpen || !isJobType(record.type)) throw new Refusal('status_not_allowed');
  return record;
}

export async function setUrgent(call, { id, urgent }) {
  const record = await lockOpenJob(call, id);
  // A lock-out's alarm ends when it is closed, and one that came too late raises none.
  if (record.lockOut) throw new Refusal('status_not_allowed');
  if (urgent !== Boolean(record.urgent))
    await moveCase(call, record, {
      reason: urgent ? 'urgent' : 'not_urgent',
      changes: { urgent: Number(urgent) },
    });
  return id;
}

export async function chaseCase(call, { id }) {
  const record = await lockOpenJob(call, id);
  if (wasChasedOn(call.today, await listEvents(call, id), call.settings.timeZone))
    throw new Refusal('already_chased');
  await moveCase(call, record, { reason: 'chased', changes: { chased: 1, newsAt: call.now } });
  return id;
}
