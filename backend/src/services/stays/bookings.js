// A booking is one person's linked, uncancelled stays in order of start. A block is a booking of one stay.
import { lockRows } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { isBookable } from '../../records/rooms.js';
import { staysWithNames, stayVisibility } from '../../records/stays.js';
import { withAway } from './away.js';

/** `stays` must be all of their people's, since a link may run through a cancelled stay. */
function bookingsAmong(stays) {
  const byId = new Map(stays.map((stay) => [stay.id, stay]));
  function firstOf(stay) {
    const previous = byId.get(stay.previousStayId);
    return previous?.userId === stay.userId ? firstOf(previous) : stay;
  }
  // The stays of a no-show are kept together too, for whoever replaces them.
  const counted = stays.filter(({ closeReason, noShow }) => closeReason !== 'cancelled' || noShow);
  return [...groupBy(counted, (stay) => `${firstOf(stay).id} ${stay.noShow}`).values()];
}

// With an `or` in place of the union, PostgreSQL would read every stay.
function ofTheSamePeople(db, stayIds) {
  const chosen = db.selectFrom('stays').where('id', 'in', stayIds);
  const theirs = db.selectFrom('stays').select('id').where('userId', 'in', chosen.select('userId'));
  return (eb) => eb('stays.id', 'in', theirs.unionAll(chosen.select('id')));
}

/**
 * `{ stay, booking }` for each of the ids, all of which the user must be able to see. Another company's part of a
 * booking is left out. A cancelled stay is a booking of its own.
 */
export async function loadBookings(call, stayIds) {
  const { db, user } = call;
  const rows = await staysWithNames(db)
    .select(['rooms.contractCompanyId', isBookable, stayVisibility(user)])
    .where(ofTheSamePeople(db, stayIds))
    .orderBy('start')
    .orderBy('end')
    .orderBy('stays.id')
    .execute();
  const stays = await withAway(call, rows);
  const byId = new Map(stays.map((stay) => [stay.id, { stay, booking: [stay] }]));
  for (const whole of bookingsAmong(stays)) {
    const booking = whole.filter(({ isVisible }) => isVisible);
    const isHidden = (other) => Boolean(other) && !other.isVisible && !other.closedAt;
    for (const [index, stay] of whole.entries()) {
      Object.assign(stay, {
        followsHidden: isHidden(whole[index - 1]),
        leadsToHidden: isHidden(whole[index + 1]),
      });
      byId.set(stay.id, { stay, booking });
    }
  }
  return stayIds.map((id) => found(byId.get(id)?.stay.isVisible && byId.get(id)));
}

/** The same, once the people's rooms and any `otherRoomIds` are locked. */
export async function lockBookings(call, stayIds, otherRoomIds = []) {
  const { db } = call;
  const open = await db
    .selectFrom('stays')
    .select('roomId')
    .where(ofTheSamePeople(db, stayIds))
    .where('closedAt', 'is', null)
    .execute();
  await lockRows(db, 'rooms', [...open.map(({ roomId }) => roomId), ...otherRoomIds]);
  return loadBookings(call, stayIds);
}

export async function lockOpenBooking(call, stayId, otherRoomIds) {
  const [chosen] = await lockBookings(call, [stayId], otherRoomIds);
  if (chosen.stay.closedAt) throw new Refusal('stay_closed');
  return chosen;
}
