import { Refusal } from '../../errors.js';
import { followStayChange } from '../../services/moveOuts/stayChanges.js';
import { closeStay } from './closeStay.js';
import { lockOpenStay } from '../../records/stays.js';
import { tellResident } from '../../services/stays/residentNotices.js';

/** Closes a locked stay with no move-out approved. */
export async function endWithoutApproval(call, stay, reason, note) {
  await closeStay(call, stay, reason, note);
  await followStayChange(call, { ...stay, closedAt: call.now });
}

/** Gives the stay as it was. */
export async function cancelStay(call, id) {
  const stay = await lockOpenStay(call, id);
  if (stay.status !== 'upcoming') throw new Refusal('stay_begun');
  await endWithoutApproval(call, stay, 'cancelled');
  await tellResident(call, stay, 'stays.notices.cancelled');
  return stay;
}

export async function closeStayByStaff(call, { id, reason }) {
  const stay = await lockOpenStay(call, id);
  await endWithoutApproval(call, stay, 'staff', reason);
  await tellResident(call, stay, 'stays.notices.closed');
  return id;
}
