// A resident's request to stay longer: a case that the stay's company, or staff, accept or decline.
import { addDays } from '@tenant-housing/common/rules/dates';
import { invalidField, Refusal } from '../../errors.js';
import { queueMail } from '../../mail/queue.js';
import { moveCase, createCase } from '../../services/cases/lifecycle.js';
import { lockCase } from '../../services/cases/progress.js';
import { loadCase } from '../../services/cases/reading.js';
import { changeStayDates } from './changeStay.js';
import { withdrawExtension } from './consequences.js';
import { loadStay, lockStay } from '../../records/stays.js';
import { conflictAmong, openStaysIn } from '../../services/stays/vacancy.js';

/** A new request replaces one that is still waiting. */
export async function askToExtend(call, { id, requestedEnd, note }) {
  const stay = await lockStay(call, id);
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (requestedEnd <= stay.end || requestedEnd < call.today) throw invalidField('requestedEnd', 'not_later');

  await withdrawExtension(call, stay);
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
async function conflictOf(call, { isOpen, roomId, requestedEnd }, end) {
  if (call.user.role === 'resident' || !isOpen || requestedEnd <= end) return null;
  const start = addDays(end, 1);
  return conflictAmong(await openStaysIn(call, [roomId], start), { start, end: requestedEnd });
}

export async function loadExtension(call, id) {
  const request = await loadCase(call, id, 'extension');
  const { end } = await loadStay(call, request.stayId);
  return { ...request, note: request.text, end, conflict: await conflictOf(call, request, end) };
}

/** The first answer wins. */
async function lockWaiting(call, id) {
  const stay = await lockStay(call, (await loadCase(call, id, 'extension')).stayId);
  const request = await lockCase(call, id, 'extension');
  if (!request.isOpen) throw new Refusal('status_not_allowed');
  return { stay, request };
}

export async function acceptExtension(call, { id }) {
  const { stay, request } = await lockWaiting(call, id);
  await moveCase(call, request, { to: 'accepted' });
  // The stay may have been extended further meanwhile, and accepting must not shorten it.
  if (request.requestedEnd > stay.end)
    await changeStayDates(call, { id: stay.id, end: request.requestedEnd });
  return id;
}

export async function declineExtension(call, { id, comment }) {
  const { stay, request } = await lockWaiting(call, id);
  await moveCase(call, request, { to: 'declined', comment });
  const params = { room: stay.roomLabel, date: request.requestedEnd, end: stay.end };
  await queueMail(call, stay.userId, [
    { text: 'home.notices.extensionDeclined', params, link: `/cases/${id}` },
  ]);
  return id;
}

export async function takeBackExtension(call, { id }) {
  await withdrawExtension(call, (await lockWaiting(call, id)).stay);
  return id;
}
