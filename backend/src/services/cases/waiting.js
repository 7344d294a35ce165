// Who waits for staff on a job, and since when. Only an answer that the reporter can see ends the wait.
import { isJobType, isOpenStatus, stalledDays } from '@tenant-housing/common/rules/cases';

const NOBODY_WAITS = { unansweredSince: null, askedBy: null, chased: 0 };

export const waitOfNewCase = ({ user, now }, { type, status }) =>
  isJobType(type) && isOpenStatus(status)
    ? { unansweredSince: now, askedBy: user && user.role !== 'staff' ? user.role : null }
    : {};

/** Opening a case, assigning it and marking it urgent say nothing. */
const saysSomething = ({ from, to, comment, photoKeys, scheduledDate, reason }) =>
  Boolean(comment || photoKeys.length > 0 || scheduledDate) ||
  (to !== from && to !== 'seen') ||
  reason === 'chased';

/** The columns that `event` changes. */
export function waitAfter(call, record, event) {
  const { user, now } = call;
  if (!isJobType(record.type) || !saysSomething(event)) return {};
  if (!isOpenStatus(event.to)) return NOBODY_WAITS;
  if (user.role === 'staff') return { ...NOBODY_WAITS, unansweredSince: now };
  const waitsAlready = record.askedBy || stalledDays(record, call) > 0;
  return {
    askedBy: record.askedBy ?? user.role,
    unansweredSince: waitsAlready ? record.unansweredSince : now,
  };
}
