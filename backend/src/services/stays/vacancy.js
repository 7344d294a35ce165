import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { Refusal } from '../../errors.js';

/** What stands in the way of `period`, given a room's open stays in order of start; null when it is free. */
export function conflictAmong(stays, period) {
  const clashing = stays.filter((stay) => overlaps(stay, period));
  if (clashing.length === 0) return null;

  const [first] = clashing;
  let firstFreeDate = addDays(first.end, 1);
  for (const stay of stays) {
    if (stay.start <= firstFreeDate && firstFreeDate <= stay.end) firstFreeDate = addDays(stay.end, 1);
  }
  return {
    stayId: first.id,
    name: first.userName,
    start: first.start,
    end: first.end,
    firstFreeDate,
    onlyChangeover: clashing.length === 1 && first.end === period.start && first.start < first.end,
  };
}

/** The room must be locked, or two bookings could both find it free. */
export async function refuseOverlap({ db, user }, { id, roomId, start, end }) {
  const stays = await db
    .selectFrom('stays')
    .leftJoin('users', 'users.id', 'stays.userId')
    .select(['stays.id', 'start', 'end', 'stays.companyId', 'users.name as userName'])
    .where('roomId', '=', roomId)
    .where('end', '>=', start)
    .where('closedAt', 'is', null)
    .where('stays.id', '!=', id)
    .orderBy('start')
    .execute();

  const isKnown = (stay) => user.role === 'staff' || stay.companyId === user.companyId;
  const conflict = conflictAmong(
    stays.map((stay) => (isKnown(stay) ? stay : { start: stay.start, end: stay.end })),
    { start, end },
  );
  if (conflict) throw new Refusal('stay_overlap', conflict);
}
