// Entries carry the time of the tap, so they can arrive late and out of order. One person's entries never overlap.
import { minutesOf } from '@tenant-housing/common/rules/timeClock';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { publish } from '../../events/hints.js';
import { loadProperty } from '../places/properties.js';

export const entriesOf = (db, staffId) =>
  db.selectFrom('timeEntries').selectAll().where('staffId', '=', staffId).where('voided', '=', 0);

/** An entry's columns of time. Its minutes are stored so that the database can add them up. */
export const timesOf = (startedAt, endedAt) => ({
  startedAt,
  endedAt,
  minutes: endedAt ? minutesOf({ startedAt, endedAt }) : 0,
});

export async function lockClock(call, staffId) {
  await lockRows(call.db, 'users', [staffId]);
  publish(call, 'status:changed', { userId: staffId }, { kind: 'clock' });
}

/** A fast phone's tap is taken as now. */
const timeOfTap = ({ now }, instant = now) => (instant < now ? instant : now);

/** Ends the entry that was running at `instant`, and gives it as it was. The person's row must be locked. */
export async function endRunningEntry(db, staffId, instant) {
  const latest = await entriesOf(db, staffId)
    .where('startedAt', '<=', instant)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest || (latest.endedAt && latest.endedAt <= instant)) return null;
  await updateRow(db, 'timeEntries', latest.id, timesOf(latest.startedAt, instant));
  return latest;
}

export async function startClock(call, { propertyId, startedAt: tappedAt }) {
  const { db, user, clientId, now } = call;
  const startedAt = timeOfTap(call, tappedAt);
  await loadProperty(call, propertyId);
  await lockClock(call, user.id);
  const interrupted = await endRunningEntry(db, user.id, startedAt);
  const next = await entriesOf(db, user.id)
    .where('startedAt', '>', startedAt)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();

  const id = newId();
  const times = timesOf(startedAt, interrupted?.endedAt ?? next?.startedAt);
  await db
    .insertInto('timeEntries')
    .values({ id, clientId, staffId: user.id, propertyId, ...times, createdAt: now })
    .execute();
  return id;
}

/** With nothing running, as after a stop on another device, there is nothing to do. */
export async function stopClock(call, { endedAt }) {
  await lockClock(call, call.user.id);
  await endRunningEntry(call.db, call.user.id, timeOfTap(call, endedAt));
}
