import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { stayVisibility } from '../../records/stays.js';

/** A block, or a stay that the user may not see, has no name and is not theirs to shorten. */
export const canLeaveEarlyFor = (stay, arriving) =>
  Boolean(stay.userName) && stay.end === arriving.start && stay.start < stay.end;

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
    lastFreeDate: first.start > period.start ? addDays(first.start, -1) : null,
    onlyChangeover: clashing.length === 1 && canLeaveEarlyFor(first, period),
  };
}

/** The rooms' open stays that reach `from`, in order of start. One that the user may not see is only its dates. */
export async function openStaysIn({ db, user }, roomIds, from) {
  const stays = await db
    .selectFrom('stays')
    .leftJoin('users', 'users.id', 'stays.userId')
    .select(['stays.id', 'roomId', 'start', 'end', 'users.name as userName', stayVisibility(user)])
    .where('roomId', 'in', roomIds)
    .where('end', '>=', from)
    .where('closedAt', 'is', null)
    .orderBy('start')
    .execute();
  return stays.map((stay) =>
    stay.isVisible ? stay : { roomId: stay.roomId, start: stay.start, end: stay.end },
  );
}
