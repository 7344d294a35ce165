// Times that are typed afterwards. What was clocked is kept beside them.
import { later, MINUTE } from '@tenant-housing/common/rules/dates';
import { newId, updateRow } from '../../database/rows.js';
import { found, invalidField, Refusal } from '../../errors.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { loadProperty } from '../places/properties.js';
import { entriesOf, lockClock, timesOf } from './clocking.js';
import { loadEntry } from './reading.js';

/** One's own hours, or those of a colleague who can no longer sign in to put them right. */
async function lockForCorrection(call, staffId) {
  await lockClock(call, staffId);
  const owner = call.db
    .selectFrom('users')
    .select('deactivatedAt')
    .where((eb) => eb.and({ id: staffId, role: 'staff' }));
  const { deactivatedAt } = found(await owner.executeTakeFirst());
  if (staffId !== call.user.id && !deactivatedAt) throw new Refusal('forbidden');
}

/** A time is typed without seconds, so a start in the minute in which another entry ends means that end. */
async function typedStart(others, startedAt) {
  const previous = await others
    .where('endedAt', '>', startedAt)
    .where('endedAt', '<', later(startedAt, MINUTE))
    .orderBy('endedAt', 'desc')
    .executeTakeFirst();
  return previous?.endedAt ?? startedAt;
}

async function refuseOverlap(others, startedAt, endedAt) {
  const overlapping = others
    .where((eb) => eb.or([eb('endedAt', 'is', null), eb('endedAt', '>', startedAt)]))
    .$if(Boolean(endedAt), (all) =>
      all.where((eb) => eb.or([eb('startedAt', '<', endedAt), eb('startedAt', '=', startedAt)])),
    );
  if (await overlapping.limit(1).executeTakeFirst()) throw new Refusal('time_overlap');
}

/** The columns of `entry` with what was `typed`, once that is known to fit into its owner's day. */
async function checkedColumns(call, entry, typed) {
  for (const field of ['startedAt', 'endedAt']) {
    if (typed[field] > call.now) throw invalidField(field, 'in_the_future');
  }
  const others = entriesOf(call.db, entry.staffId).where('id', '!=', entry.id);
  const { propertyId, endedAt, voided } = { ...entry, ...typed };
  const startedAt = typed.startedAt ? await typedStart(others, typed.startedAt) : entry.startedAt;
  if (endedAt && endedAt < startedAt) throw invalidField('endedAt', 'end_before_start');
  await loadProperty(call, propertyId);

  const stamp = { propertyId, correctedAt: call.now, correctedBy: call.user.id };
  if (voided) {
    const stoppedAt = endedAt ?? (startedAt < call.now ? call.now : startedAt);
    return { ...stamp, startedAt, endedAt: stoppedAt, minutes: 0, voided: 1 };
  }
  await refuseOverlap(others, startedAt, endedAt);
  return { ...stamp, ...timesOf(startedAt, endedAt), voided: 0 };
}

export async function addMissedShift(call, { staffId = call.user.id, ...typed }) {
  await lockForCorrection(call, staffId);
  const entry = { id: newId(), clientId: call.clientId, staffId, createdAt: call.now };
  await call.db
    .insertInto('timeEntries')
    .values({ ...entry, ...(await checkedColumns(call, entry, typed)) })
    .execute();
  return entry.id;
}

export async function correctEntry(call, { id, ...typed }) {
  await lockForCorrection(call, (await loadEntry(call, id)).staffId);
  const entry = await loadEntry(call, id);
  refuseStaleEdit(entry, typed);
  const { propertyId, startedAt, endedAt } = entry.original ?? entry;
  await updateRow(call.db, 'timeEntries', id, {
    ...(await checkedColumns(call, entry, typed)),
    original: JSON.stringify({ propertyId, startedAt, endedAt }),
  });
  return id;
}
