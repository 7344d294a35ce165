// Periods in which a resident is away and keeps the room.
import { joinPeriods } from '@tenant-housing/common/rules/dates';
import { isSameValue } from '@tenant-housing/common/rules/edits';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { invalidField } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { lockOpenStay, recordStayChange } from '../../records/stays.js';
import { tellResident } from './residentNotices.js';

/** Adds `away` to each of the stays: its periods, in order. */
export async function withAway({ db }, stays) {
  const periods = await db
    .selectFrom('awayPeriods')
    .selectAll()
    .where(
      'stayId',
      'in',
      stays.map(({ id }) => id),
    )
    .orderBy('start')
    .execute();
  const byStay = groupBy(periods, ({ stayId }) => stayId);
  return stays.map((stay) => ({
    ...stay,
    away: (byStay.get(stay.id) ?? []).map(({ start, end }) => ({ start, end })),
  }));
}

/** The days of `periods` that lie within `bounds`, as periods in order, none touching the next. */
export function periodsWithin(bounds, periods) {
  const within = periods
    .filter((one) => bounds.start <= bounds.end && overlaps(one, bounds))
    .map(({ start, end }) => ({
      start: start < bounds.start ? bounds.start : start,
      end: end > bounds.end ? bounds.end : end,
    }));
  return joinPeriods(within);
}

/** Gives a stay that has its `away` its share of `periods`. Tells whether that changed anything. */
export async function storeAway({ db }, stay, periods) {
  const own = periodsWithin(stay, periods);
  if (isSameValue(own, stay.away)) return false;
  await db.deleteFrom('awayPeriods').where('stayId', '=', stay.id).execute();
  const rows = own.map((period) => ({ stayId: stay.id, ...period }));
  if (rows.length > 0) await db.insertInto('awayPeriods').values(rows).execute();
  return true;
}

export async function reportAwayChange(call, stay) {
  await recordStayChange(call, stay, 'away');
  await tellResident(call, stay, 'stays.notices.awayChanged');
}

export async function setAway(call, { id, periods, base }) {
  const [stay] = await withAway(call, [await lockOpenStay(call, id)]);
  if (!stay.userId) throw invalidField('periods', 'invalid');
  refuseStaleEdit({ periods: stay.away }, { periods, base });
  if (periods.some(({ start, end }) => start < stay.start || end > stay.end)) {
    throw invalidField('periods', 'outside_stay');
  }
  if (await storeAway(call, stay, periods)) await reportAwayChange(call, stay);
  return id;
}
