// Every booking, and every change to a stay's dates, room or status, is written here.
import { inTurns } from '../../database/inTurns.js';
import { insertRow } from '../../database/prepared.js';
import { updateRow } from '../../database/rows.js';
import { loadBookings } from '../../services/stays/bookings.js';
import { canLeaveEarlyFor } from '../../services/stays/vacancy.js';
import { drawConsequences } from './consequences.js';
import { changesOf, planChangeover } from './plans.js';
import { loadNeighbours, reviewPlans } from './reviewPlans.js';

async function planChangeovers(call, plans, staysByRoom) {
  const planned = new Map(plans.flatMap(changesOf).map(({ after }) => [after.id, after]));
  const changeovers = [];
  for (const { after: arriving } of plans.filter((plan) => plan.endEarlierStay).flatMap(changesOf)) {
    const earlier = (staysByRoom.get(arriving.roomId) ?? [])
      .filter(({ id }) => !planned.has(id))
      .find((stay) => !arriving.closedAt && canLeaveEarlyFor(stay, arriving));
    if (earlier) changeovers.push(planChangeover((await loadBookings(call, [earlier.id]))[0].stay, arriving));
  }
  return changeovers;
}

function storeChange(call, { before, after }) {
  const { id, roomId, userId, companyId, start, end, note, previousStayId, closedAt, closeReason } = after;
  const changeable = { start, end, previousStayId, closedAt, closeReason };
  if (before) return updateRow(call.db, 'stays', id, changeable);
  const fixed = { id, roomId, userId, companyId, note, bookedOn: call.today, createdAt: call.now };
  return insertRow(call, 'stays', { ...fixed, ...changeable });
}

/** All of the plans, or none. Their rooms must be locked, or two bookings could both find one free. */
export async function applyPlans(call, wanted) {
  const staysByRoom = await loadNeighbours(call, wanted);
  const plans = [...(await planChangeovers(call, wanted, staysByRoom)), ...wanted];
  reviewPlans(call, plans, staysByRoom);
  const stopped = plans.find(({ refusal }) => refusal);
  if (stopped) throw stopped.refusal;

  await inTurns(plans.flatMap(changesOf), (change) => storeChange(call, change));
  await inTurns(plans, (plan) => drawConsequences(call, plan));
}
