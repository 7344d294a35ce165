import { byRole } from './byRole.js';

// A case keeps the company that it was stamped with, so a room's next company or occupant inherits nothing.
export const visibleCases = byRole({
  company: (eb, user) => eb('cases.companyId', '=', user.companyId),
  resident: (eb, user) => eb('cases.reporterId', '=', user.id),
});

/** Who hears of a change to a case: those whom `visibleCases` lets see it. */
export const caseAudience = (record) => ({
  staff: true,
  companyId: record.companyId,
  userId: record.reporterId,
});
