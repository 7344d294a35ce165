// All that follows from a stored plan: history, lock job, move-out, a waiting request to extend, and notices.
import { placeName } from '@tenant-housing/common/text/names';
import { notify } from '../../events/notices.js';
import { recordStayChange } from '../../records/stays.js';
import { moveCase } from '../../services/cases/lifecycle.js';
import { findOpenCaseOfStay } from '../../services/cases/ofStay.js';
import { openTurnover, withdrawTurnover } from '../../services/locks/lockJobs.js';
import { followStayChange } from '../../services/moveOuts/stayChanges.js';
import { tellResident } from '../../services/stays/residentNotices.js';
import { changesOf } from './plans.js';

/** A request to extend is about the end that the stay had when it was made. */
export async function withdrawExtension(call, stay) {
  const request = await findOpenCaseOfStay(call, stay.id, 'extension');
  if (request) await moveCase(call, request, { to: 'withdrawn' });
}

function recordHistory(call, plan, { before, after }) {
  const { start, end, closeReason } = after;
  if (!before) return recordStayChange(call, after, 'booked', { start, end });
  if (closeReason) return recordStayChange(call, after, 'closed', { reason: closeReason, note: plan.note });
  const kind = ['left', 'changeover'].includes(plan.kind) || after === plan.left ? plan.kind : 'dates';
  return recordStayChange(call, after, kind, { start, end, oldStart: before.start, oldEnd: before.end });
}

async function followWithLock(call, before, after) {
  if (after.closedAt || after.end < call.today) await openTurnover(call, after);
  else if (after.start > call.today) await openTurnover(call, before);
  else if (before.end < call.today) await withdrawTurnover(call, after);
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
    const text = left.closedAt ? 'stays.notices.rebooked' : 'stays.notices.moved';
    return tellResident(call, entered, text, { oldRoom: placeName(left) });
  }
  for (const { after } of changesOf(plan)) {
    const ofClosing = { cancelled: 'stays.notices.cancelled', staff: 'stays.notices.closed' }[
      after.closeReason
    ];
    const ofDates = kind === 'left' ? 'stays.notices.left' : 'stays.notices.datesChanged';
    await tellResident(call, after, ofClosing ?? ofDates);
  }
}

export async function drawConsequences(call, plan) {
  for (const { before, after } of changesOf(plan)) {
    await recordHistory(call, plan, { before, after });
    if (!before) continue;
    await followWithLock(call, before, after);
    await followStayChange(call, after, before.end);
    if (after.closedAt || after.end !== before.end) await withdrawExtension(call, after);
  }
  await tellResidents(call, plan);
}
