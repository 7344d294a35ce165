import { byRole } from './byRole.js';

export const visibleStays = byRole({
  company: (eb, user) => eb('stays.companyId', '=', user.companyId),
  resident: (eb, user) => eb('stays.userId', '=', user.id),
});

/** Who hears of a change to a stay: those whom `visibleStays` lets see it. */
export const stayAudience = (stay) => ({ staff: true, companyId: stay.companyId, userId: stay.userId });
