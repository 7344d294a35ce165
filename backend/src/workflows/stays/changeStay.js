// What can be asked of one stay. Each locks, plans and applies, and gives the id of the stay for its reply.
import { Refusal } from '../../errors.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { lockRoom } from '../../records/rooms.js';
import { lockBookings, lockOpenBooking } from '../../services/stays/bookings.js';
import { setProject } from '../../services/stays/projects.js';
import { remarksCarried, typedProjectColumns, withProjectAsTyped } from '../../services/stays/remarks.js';
import { applyPlans } from './applyPlans.js';
import {
  planCallingOff,
  planClosing,
  planDeparture,
  planMove,
  planNewDates,
  planNewStay,
  planNoShow,
  planPeriod,
  planSwap,
} from './plans.js';

/** Books a room that `lockRoom` gave. In place of the stay `replaced`, it takes that one's remarks. */
export async function bookStay(call, room, { endEarlierStay, replaced, note, project, ...fields }) {
  const remarks = replaced
    ? remarksCarried(replaced, room)
    : { note, ...(await typedProjectColumns(call, project, [room.id])) };
  const plan = planNewStay(room, fields, remarks);
  await applyPlans(call, [{ ...plan, endEarlierStay }]);
  return plan.after[0].id;
}

export const blockRoom = async (call, { id, start, end, note }) =>
  bookStay(call, await lockRoom(call, id), { start, end, note });

export async function changeStay(call, { id, wholeBooking, endEarlierStay, ...edit }) {
  const [{ stay, booking }] = await lockBookings(call, [id]);
  const { start, end, project } = edit;
  if (stay.closedAt && (start || end || project === undefined)) throw new Refusal('stay_closed');
  const shown = withProjectAsTyped(call.user, stay);
  refuseStaleEdit(
    wholeBooking ? { ...shown, start: booking[0].start, end: booking.at(-1).end } : shown,
    edit,
  );

  const [plan] = wholeBooking
    ? [planPeriod(call, booking, { start, end })]
    : planNewDates(call, [{ booking, stay, start, end }]);
  await applyPlans(call, [{ ...plan, endEarlierStay }]);
  if (project !== undefined) await setProject(call, { stayIds: [id], project });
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

export async function recordNoShow(call, { id }) {
  await applyPlans(call, [planNoShow(call, await lockOpenBooking(call, id))]);
  return id;
}

export async function closeStayByStaff(call, { id, reason }) {
  await applyPlans(call, [planClosing(call, await lockOpenBooking(call, id), 'staff', reason)]);
  return id;
}

/** Closes a stay that `lockStay` gave, and no other of its booking. */
export const closeApprovedStay = (call, stay) =>
  applyPlans(call, [planClosing(call, { stay, booking: [stay] }, 'approved')]);

export async function moveStay(call, { id, roomId, date, endEarlierStay }) {
  const chosen = await lockOpenBooking(call, id, [roomId]);
  const plan = planMove(call, chosen, { room: await lockRoom(call, roomId), date });
  await applyPlans(call, [{ ...plan, endEarlierStay }]);
  return plan.after.findLast(({ closedAt }) => !closedAt).id;
}

/** Returns the ids of both new stays, with a space between them. */
export async function swapRooms(call, { stayIds, date }) {
  const sides = await lockBookings(call, stayIds);
  for (const side of sides) side.room = await lockRoom(call, side.stay.roomId);
  const plans = planSwap(call, sides, date);
  await applyPlans(call, plans);
  return plans.map(({ entered }) => entered.id).join(' ');
}
