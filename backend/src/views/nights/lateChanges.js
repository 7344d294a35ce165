// What happened to stays after a period ended, and so may differ from a workbook that was made then.
import { dateIn, endOfDay } from '@tenant-housing/common/rules/dates';

/** What a recorded change did to the stay's dates, if anything: `entered`, `dates` or `cancelled`. */
function effectOf(kind, { start, end, oldStart, oldEnd, reason }) {
  if (kind === 'booked') return 'entered';
  if (kind === 'closed') return ['cancelled', 'no_show'].includes(reason) ? 'cancelled' : null;
  return oldStart && (start !== oldStart || end !== oldEnd) ? 'dates' : null;
}

/**
 * A Map from the rooms' stays that were changed after `to`, to `{ effect, changedOn, before }`. `before` is the
 * stay's `{ start, end }` when the period ended, or null if it was entered later.
 */
export async function lateChangesIn({ db, settings: { timeZone } }, roomIds, { to }) {
  const changes = await db
    .selectFrom('stays')
    .innerJoin('stayChanges', 'stayChanges.stayId', 'stays.id')
    .select(['stayId', 'start', 'end', 'kind', 'details', 'at'])
    .where('roomId', 'in', roomIds)
    .where('at', '>=', endOfDay(timeZone, to))
    .orderBy('at')
    .orderBy('stayChanges.id')
    .execute();

  const byStay = new Map();
  for (const change of changes) {
    const details = JSON.parse(change.details);
    const effect = effectOf(change.kind, details);
    if (!effect) continue;
    const { oldStart: start = change.start, oldEnd: end = change.end } = details;
    const { before = effect === 'entered' ? null : { start, end } } = byStay.get(change.stayId) ?? {};
    byStay.set(change.stayId, {
      effect: before ? effect : 'entered',
      changedOn: dateIn(timeZone, change.at),
      before,
    });
  }
  return byStay;
}
