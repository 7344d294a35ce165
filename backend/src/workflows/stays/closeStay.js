import { applyPlans } from './applyPlans.js';
import { planClosing } from './plans.js';

/** Closes a stay that `lockStay` gave, and no other of its booking. */
export const closeStay = (call, stay, reason) =>
  applyPlans(call, [planClosing(call, { stay, booking: [stay] }, reason)]);
