// A resident's request to stay longer: a case that the stay's company, or staff, accept or decline.
import { addDays } from '@tenant-housing/common/rules/dates';
import { invalidField, Refusal } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
import { moveCase, createCase } from '../../services/cases/lifecycle.js';
import { lockCase } from '../../services/cases/progress.js';
import { loadCase } from '../../services/cases/reading.js';
import { applyPlans } from './applyPlans.js';
import { planPeriod } from './plans.js';
import { withdrawExtension } from './consequences.js';
import { loadBookings, lockBookings, lockOpenBooking } from '../../services/stays/bookings.js';
import { conflictAmong, openStaysIn } from '../../services/stays/vacancy.js';

/** A new request replaces one that is still waiting. */
export async function askToExtend(call, { id, requestedEnd, note }) {
  const { booking } = await lockOpenBooking(call, id);
  const stay = booking.at(-1);
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (requestedEnd <= stay.end || requestedEnd < call.today) throw invalidField('requestedEnd', 'not_later');

  await withdrawExtension(call, booking);
  const request = await createCase(call, {
    type: 'extension',
    roomId: stay.roomId,
    propertyId: stay.propertyId,
    stayId: stay.id,
    companyId: stay.companyId,
    reporterId: call.user.id,
    text: note ?? '',
    requestedEnd,
  });
  return request.id;
}

/** The booking that stands in the way of a waiting request. It is for those who answer, never for the resident. */
async function conflictOf(call, { isOpen, requestedEnd }, { roomId, end }) {
  if (call.user.role === 'resident' || !isOpen || requestedEnd <= end) return null;
  const start = addDays(end, 1);
  return conflictAmong(await openStaysIn(call, [roomId], start), { start, end: requestedEnd });
}

export async function loadExtension(call, id) {
  const request = await loadCase(call, id, 'extension');
  const [{ booking }] = await loadBookings(call, [request.stayId]);
  const last = booking.at(-1);
  return { ...request, note: request.text, end: last.end, conflict: await conflictOf(call, request, last) };
}

/** The first answer wins. */
async function lockWaiting(call, id) {
  const [chosen] = await lockBookings(call, [(await loadCase(call, id, 'extension')).stayId]);
  const request = await lockCase(call, id, 'extension');
  if (!request.isOpen) throw new Refusal('status_not_allowed');
  return { ...chosen, request };
}

/** `end` accepts only the days that are free, or a later day in place of one that has passed. */
export async function acceptExtension(call, { id, comment, ...answer }) {
  const { booking, request } = await lockWaiting(call, id);
  const { end = request.requestedEnd } = answer;
  if (end < call.today) throw invalidField('end', 'in_the_past');
  if (end <= booking.at(-1).end) throw invalidField('end', 'not_later');
  const grantedEnd = end === request.requestedEnd ? null : end;
  await moveCase(call, request, { to: 'accepted', comment, changes: { grantedEnd } });
  await applyPlans(call, [planPeriod(call, booking, { end })]);
  return id;
}

export async function declineExtension(call, { id, comment }) {
  const { booking, request } = await lockWaiting(call, id);
  const stay = booking.at(-1);
  await moveCase(call, request, { to: 'declined', comment });
  const params = { room: stay.roomLabel, date: request.requestedEnd, end: stay.end };
  await queueMail(call, stay.userId, [
    { text: 'home.notices.extensionDeclined', params, link: `/cases/${id}` },
  ]);
  return id;
}

export async function takeBackExtension(call, { id }) {
  await withdrawExtension(call, (await lockWaiting(call, id)).booking);
  return id;
}
