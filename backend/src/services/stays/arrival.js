// An arrival belongs to the whole booking, so a room change needs no second one.
import { Refusal } from '../../errors.js';
import { recordStayChange } from '../../records/stays.js';
import { lockBookings, lockOpenBooking } from './bookings.js';

export const NOT_ARRIVED = { arrivedAt: null, arrivedBy: null };

export const storeArrival = ({ db }, booking, arrival) =>
  db
    .updateTable('stays')
    .set(arrival)
    .where(
      'id',
      'in',
      booking.map(({ id }) => id),
    )
    .execute();

async function arrive(call, { stay, booking }) {
  if (stay.arrivedAt) return;
  await storeArrival(call, booking, { arrivedAt: call.now, arrivedBy: call.user.id });
  await recordStayChange(call, stay, 'arrived');
}

export async function markArrived(call, { id }) {
  const chosen = await lockOpenBooking(call, id);
  if (!chosen.stay.userId) throw new Refusal('forbidden');
  if (chosen.stay.start > call.today) throw new Refusal('stay_not_begun');
  await arrive(call, chosen);
  return id;
}

/** For what a resident can only do in the room: a move-in check, a defect report or a move-out answer. */
export async function inferArrival(call, stayId) {
  if (call.user.role !== 'resident' || !stayId) return;
  const isAwaited = await call.db
    .selectFrom('stays')
    .select('id')
    .where('id', '=', stayId)
    .where('arrivedAt', 'is', null)
    .where('closedAt', 'is', null)
    .where('start', '<=', call.today)
    .executeTakeFirst();
  if (isAwaited) await arrive(call, (await lockBookings(call, [stayId]))[0]);
}

/** A contact may take back only their own tap, or they could cancel the stay of anyone who has arrived. */
export const mayUndoArrival = (user, stay) =>
  Boolean(stay.arrivedAt) && (user.role === 'staff' || stay.arrivedBy === user.id);

export async function undoArrival(call, { id }) {
  const { stay, booking } = await lockOpenBooking(call, id);
  if (!stay.arrivedAt) return id;
  if (!mayUndoArrival(call.user, stay)) throw new Refusal('forbidden');
  await storeArrival(call, booking, NOT_ARRIVED);
  await recordStayChange(call, stay, 'not_arrived');
  return id;
}
