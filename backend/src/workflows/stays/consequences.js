// All that follows from a stored plan: history, lock job, move-out, request to extend, away periods and notices.
import { placeName } from '@tenant-housing/common/text/names';
import { notify } from '../../events/notices.js';
import { recordStayChange } from '../../records/stays.js';
import { moveCase } from '../../services/cases/lifecycle.js';
import { findOpenCaseOfStay } from '../../services/cases/ofStay.js';
import { reviewLock } from '../../services/locks/lockJobs.js';
import { followStayChange } from '../../services/moveOuts/stayChanges.js';
import { NOT_ARRIVED, storeArrival } from '../../services/stays/arrival.js';
import { reportAwayChange, storeAway } from '../../services/stays/away.js';
import { loadBookings } from '../../services/stays/bookings.js';
import { tellResident } from '../../services/stays/residentNotices.js';
import { changesOf } from './plans.js';

const NOTICES = {
  dates: 'stays.notices.datesChanged',
  left: 'stays.notices.left',
  moved: 'stays.notices.moved',
  swapped: 'stays.notices.swapped',
  cancelled: 'stays.notices.cancelled',
  no_show: 'stays.notices.noShow',
  staff: 'stays.notices.closed',
};

const lastDay = (stays) => stays.findLast(({ closedAt }) => !closedAt)?.end;

/** A request to extend is about the last day that the booking had when it was made. */
export async function withdrawExtension(call, stays) {
  for (const { id } of stays) {
    const request = await findOpenCaseOfStay(call, id, 'extension');
    if (request) await moveCase(call, request, { to: 'withdrawn' });
  }
}

/** The stays whose booking now ends otherwise. Closing a room that was left for another changes no last day. */
async function withNewLastDay(call, plan) {
  if (!['approved', 'staff'].includes(plan.kind)) return plan.before;
  const [{ booking }] = await loadBookings(call, [plan.before[0].id]);
  return booking.at(-1).closedAt ? booking : [];
}

function recordHistory(call, plan, { before, after }) {
  const { start, end, closeReason } = after;
  if (!before) return recordStayChange(call, after, 'booked', { start, end });
  if (closeReason)
    return recordStayChange(call, after, 'closed', {
      reason: after.noShow ? 'no_show' : closeReason,
      note: plan.note,
    });
  const kind = ['left', 'changeover'].includes(plan.kind) || after === plan.left ? plan.kind : 'dates';
  if (kind === 'dates' && start === before.start && end === before.end) return;
  return recordStayChange(call, after, kind, { start, end, oldStart: before.start, oldEnd: before.end });
}

/** Away periods keep their days, in whichever room those now fall. A rotation brings its own as `plan.away`. */
async function spreadAwayPeriods(call, plan) {
  for (const stay of plan.after.filter(({ closedAt, userId }) => userId && !closedAt)) {
    const hasChanged = await storeAway(call, stay, plan.away ?? plan.before.flatMap(({ away }) => away));
    if (hasChanged && plan.away) await reportAwayChange(call, stay);
  }
}

async function tellOfChangeover(call, { after: [leaving], arriving }) {
  await tellResident(call, leaving, 'stays.notices.leaveForChangeover', { nextDate: arriving.start });
  if (!arriving.userId) return;
  await notify(call, arriving.userId, {
    text: 'stays.notices.arriveAtChangeover',
    params: { room: leaving.roomLabel, start: arriving.start, end: leaving.end },
    link: '/home',
  });
}

/** A new booking is told of by its invite, and an approval by its move-out. */
async function tellResidents(call, plan) {
  const { kind, left, entered } = plan;
  if (kind === 'booked' || kind === 'approved') return;
  if (kind === 'changeover') return tellOfChangeover(call, plan);
  if (entered) {
    const text = left.closedAt ? 'stays.notices.rebooked' : NOTICES[kind];
    return tellResident(call, entered, text, { oldRoom: placeName(left), lastDate: left.end });
  }
  for (const { after } of changesOf(plan)) {
    const event = after.noShow ? 'no_show' : (after.closeReason ?? (kind === 'left' ? 'left' : 'dates'));
    await tellResident(call, after, NOTICES[event]);
  }
}

export async function applyConsequences(call, plan) {
  for (const { before, after } of changesOf(plan)) {
    await recordHistory(call, plan, { before, after });
    if (after.userId && (before || after.start <= call.today)) await reviewLock(call, after.roomId, before);
    if (!before) continue;
    await followStayChange(call, after, before.end);
    if (after.closeReason === 'cancelled') await withdrawExtension(call, [after]);
  }
  if (lastDay(plan.after) !== lastDay(plan.before))
    await withdrawExtension(call, await withNewLastDay(call, plan));
  const [first] = plan.after;
  const isPostponed = plan.before[0]?.start <= call.today && first.start > call.today;
  if (isPostponed) await storeArrival(call, plan.after, NOT_ARRIVED);
  await tellResidents(call, plan);
  await spreadAwayPeriods(call, plan);
}
