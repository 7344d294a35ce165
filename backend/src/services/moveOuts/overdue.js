import { addDays } from '@tenant-housing/common/rules/dates';
import { ROOM_CHANGE_GRACE_DAYS } from '@tenant-housing/common/rules/moveOuts';
import { isNotCalledOff } from '../../records/stays.js';

/** A filter for stays whose move-out should be in by now. */
export const isPastDue = (today) => (eb) => {
  const nextRoom = eb
    .selectFrom('stays as following')
    .select('following.id')
    .whereRef('following.previousStayId', '=', 'stays.id')
    .whereRef('following.userId', '=', 'stays.userId')
    .where(isNotCalledOff);
  return eb.and([
    eb('stays.end', '<', today),
    eb.or([eb('stays.end', '<', addDays(today, -ROOM_CHANGE_GRACE_DAYS)), eb.not(eb.exists(nextRoom))]),
  ]);
};

export async function isStayPastDue({ db, today }, stay) {
  if (stay.end >= today) return false;
  const own = db.selectFrom('stays').select('id').where('id', '=', stay.id);
  return Boolean(await own.where(isPastDue(today)).executeTakeFirst());
}
