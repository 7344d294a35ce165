import { byRole } from './byRole.js';

// A case keeps the company that it was stamped with, so a room's next company or occupant inherits nothing.
export const visibleCases = byRole({
  company: (eb, user) => eb('cases.companyId', '=', user.companyId),
  resident: (eb, user) => eb('cases.reporterId', '=', user.id),
});

/** Among a visible case's events, internal notes are for staff, and a dropped step with no words for its author. */
export const visibleEvents = (user) => (eb) =>
  eb.and([
    user.role === 'staff' ? eb.lit(true) : eb('statusEvents.internal', '=', 0),
    eb.or([
      eb('statusEvents.droppedStep', 'is', null),
      eb('statusEvents.comment', 'is not', null),
      eb('statusEvents.photoKeys', '<>', '[]'),
      eb('statusEvents.byUserId', '=', user.id),
    ]),
  ]);

/** Who hears of a change to a case: those whom `visibleCases` lets see it. */
export const caseAudience = (record) => ({
  staff: true,
  companyId: record.companyId,
  userId: record.reporterId,
});
