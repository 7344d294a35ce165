// Entries carry the time of the tap, so they can arrive late and out of order. One person's entries never overlap.
import { DAY, later, MINUTE } from '@tenant-housing/common/rules/dates';
import { minutesOf } from '@tenant-housing/common/rules/timeClock';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { loadProperty } from '../places/properties.js';
import { loadEntry } from './reading.js';

const ownEntries = ({ db, user }) => db.selectFrom('timeEntries').selectAll().where('staffId', '=', user.id);

const endsAfter = (instant) => (eb) => eb.or([eb('endedAt', 'is', null), eb('endedAt', '>', instant)]);

/** An entry's columns of time. Its minutes are stored so that the database can add them up. */
const timesOf = (startedAt, endedAt) => ({
  startedAt,
  endedAt,
  minutes: endedAt ? minutesOf({ startedAt, endedAt }) : 0,
});

async function lockClock(call, instants) {
  for (const [field, instant] of Object.entries(instants)) {
    if (instant > later(call.now, DAY)) throw invalidField(field, 'in_the_future');
  }
  await lockRows(call.db, 'users', [call.user.id]);
  publish(call, 'status:changed', { userId: call.user.id }, { kind: 'clock' });
}

/** Ends the entry that was running at `instant`, and gives it as it was. */
async function endRunningEntry(call, instant) {
  const latest = await ownEntries(call)
    .where('startedAt', '<=', instant)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest || (latest.endedAt && latest.endedAt <= instant)) return null;
  await updateRow(call.db, 'timeEntries', latest.id, timesOf(latest.startedAt, instant));
  return latest;
}

export async function startClock(call, { propertyId, startedAt = call.now }) {
  await loadProperty(call, propertyId);
  await lockClock(call, { startedAt });
  const interrupted = await endRunningEntry(call, startedAt);
  const next = await ownEntries(call)
    .where('startedAt', '>', startedAt)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();

  const id = newId();
  await call.db
    .insertInto('timeEntries')
    .values({
      id,
      clientId: call.clientId,
      staffId: call.user.id,
      propertyId,
      ...timesOf(startedAt, interrupted?.endedAt ?? next?.startedAt),
      createdAt: call.now,
    })
    .execute();
  return id;
}

/** With nothing running, as after a stop on another device, there is nothing to do. */
export async function stopClock(call, { endedAt = call.now }) {
  await lockClock(call, { endedAt });
  await endRunningEntry(call, endedAt);
}

/** A time is typed without seconds, so a start in the minute in which another entry ends means that end. */
async function typedStart(call, id, startedAt) {
  const previous = await ownEntries(call)
    .where('id', '!=', id)
    .where('endedAt', '>', startedAt)
    .where('endedAt', '<', later(startedAt, MINUTE))
    .orderBy('endedAt', 'desc')
    .executeTakeFirst();
  return previous?.endedAt ?? startedAt;
}

export async function correctEntry(call, { id, ...changes }) {
  await lockClock(call, { startedAt: changes.startedAt, endedAt: changes.endedAt });
  const entry = await loadEntry(call, id);
  if (entry.staffId !== call.user.id) throw new Refusal('forbidden');
  const { propertyId, endedAt } = { ...entry, ...changes };
  const startedAt = changes.startedAt ? await typedStart(call, id, changes.startedAt) : entry.startedAt;
  if (endedAt && endedAt < startedAt) throw invalidField('endedAt', 'end_before_start');
  await loadProperty(call, propertyId);

  const overlapping = await ownEntries(call)
    .where('id', '!=', id)
    .where(endsAfter(startedAt))
    .$if(Boolean(endedAt), (others) => others.where('startedAt', '<', endedAt))
    .limit(1)
    .executeTakeFirst();
  if (overlapping) throw new Refusal('time_overlap');

  const asClocked = { propertyId: entry.propertyId, startedAt: entry.startedAt, endedAt: entry.endedAt };
  await updateRow(call.db, 'timeEntries', id, {
    propertyId,
    ...timesOf(startedAt, endedAt),
    original: entry.original ?? JSON.stringify(asClocked),
    correctedAt: call.now,
  });
  return id;
}
