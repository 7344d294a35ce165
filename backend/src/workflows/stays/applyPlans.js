// Every booking, and every change to a stay's dates, room or status, is written here.
import { inTurns } from '../../database/inTurns.js';
import { insertRow } from '../../database/prepared.js';
import { updateRow } from '../../database/rows.js';
import { loadBookings } from '../../services/stays/bookings.js';
import { remarksOf } from '../../services/stays/remarks.js';
import { canLeaveEarlyFor } from '../../services/stays/vacancy.js';
import { applyConsequences } from './consequences.js';
import { changesOf, planChangeover } from './plans.js';
import { loadNeighbours, reviewPlans } from './reviewPlans.js';
import { markWarnings } from './warnings.js';

async function planChangeovers(call, plans, staysByRoom) {
  const planned = new Map(plans.flatMap(changesOf).map(({ after }) => [after.id, after]));
  const changeovers = [];
  for (const { after: arriving } of plans.filter((plan) => plan.endEarlierStay).flatMap(changesOf)) {
    const earlier = (staysByRoom.get(arriving.roomId) ?? [])
      .filter(({ id }) => !planned.has(id))
      .find((stay) => !arriving.closedAt && canLeaveEarlyFor(stay, arriving));
    if (earlier) changeovers.push(planChangeover((await loadBookings(call, [earlier.id]))[0], arriving));
  }
  return changeovers;
}

function storeChange(call, { before, after }) {
  const { id, start, end, previousStayId, closedAt, closeReason, noShow, cancelledAfterStart } = after;
  const changeable = { start, end, previousStayId, closedAt, closeReason, noShow, cancelledAfterStart };
  if (before) return updateRow(call.db, 'stays', id, changeable);

  const { roomId, userId, companyId, arrivedAt, arrivedBy } = after;
  return insertRow(call, 'stays', {
    ...{ id, roomId, userId, companyId, arrivedBy },
    ...changeable,
    ...remarksOf(after),
    // Someone whose stay is entered after its first day is already there.
    arrivedAt: arrivedAt ?? (userId && start < call.today ? call.now : null),
    bookedOn: call.today,
    createdAt: call.now,
  });
}

/** All of the plans, or none. Their rooms must be locked, or two bookings could both find one free. */
export async function applyPlans(call, wanted) {
  const staysByRoom = await loadNeighbours(call, wanted);
  const plans = [...(await planChangeovers(call, wanted, staysByRoom)), ...wanted];
  reviewPlans(call, plans, staysByRoom);
  const stopped = plans.find(({ refusal }) => refusal);
  if (stopped) throw stopped.refusal;
  if (call.warnings) {
    await markWarnings(call, plans);
    call.warnings.push(...plans.flatMap(({ warnings }) => warnings));
  }

  await inTurns(plans.flatMap(changesOf), (change) => storeChange(call, change));
  await inTurns(plans, (plan) => applyConsequences(call, plan));
}
