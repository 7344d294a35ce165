// What can be asked of one stay. Each locks, plans and applies, and gives the id of the stay for its reply.
import { lockRoom } from '../../records/rooms.js';
import { lockOpenBooking } from '../../services/stays/bookings.js';
import { applyPlans } from './applyPlans.js';
import { planCallingOff, planDeparture, planMove, planNewDates, planNewStay } from './plans.js';

/** Books a room that `lockRoom` gave. */
export async function bookStay(call, room, { endEarlierStay, ...fields }) {
  const plan = planNewStay(room, fields);
  await applyPlans(call, [{ ...plan, endEarlierStay }]);
  return plan.after[0].id;
}

export const blockRoom = async (call, { id, start, end, note }) =>
  bookStay(call, await lockRoom(call, id), { start, end, note });

export async function changeStayDates(call, { id, ...dates }) {
  await applyPlans(call, planNewDates(call, [{ ...(await lockOpenBooking(call, id)), ...dates }]));
  return id;
}

export async function recordDeparture(call, { id, lastNight }) {
  await applyPlans(call, [planDeparture(call, await lockOpenBooking(call, id), lastNight)]);
  return id;
}

export async function cancelStay(call, { id }) {
  await applyPlans(call, [planCallingOff(call, await lockOpenBooking(call, id))]);
  return id;
}

export async function moveStay(call, { id, roomId, date, endEarlierStay }) {
  const chosen = await lockOpenBooking(call, id, [roomId]);
  const plan = planMove(call, chosen, { room: await lockRoom(call, roomId), date });
  await applyPlans(call, [{ ...plan, endEarlierStay }]);
  return plan.after.findLast(({ closedAt }) => !closedAt).id;
}
