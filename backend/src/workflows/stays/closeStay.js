import { lockOpenStay } from '../../records/stays.js';
import { applyPlans } from './applyPlans.js';
import { planClosing } from './plans.js';

/** Closes a stay that `lockStay` gave. `reason` is `approved` or `staff`. */
export const closeStay = (call, stay, reason, note) =>
  applyPlans(call, [planClosing(call, stay, reason, note)]);

export async function closeStayByStaff(call, { id, reason }) {
  await closeStay(call, await lockOpenStay(call, id), 'staff', reason);
  return id;
}
