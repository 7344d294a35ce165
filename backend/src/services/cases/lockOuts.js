import { LOCK_OUT_PATIENCE } from '@tenant-housing/common/rules/cases';
import { HOUR, later } from '@tenant-housing/common/rules/dates';
import { pageOf } from '../../database/paging.js';
import { IS_URGENT } from '../../database/subsets.js';
import { publish } from '../../events/hints.js';
import { notify } from '../../events/notices.js';
import { hintOf } from './lifecycle.js';
import { caseRows } from './reading.js';

/** How long a resident's screen goes on saying how their lock-out ended. */
const OUTCOME_SHOWN = 12 * HOUR;

/** For staff all that are live. For a resident their own that are open or have just ended. Newest first. */
export function listLockOuts(call, page) {
  const isRecent = (eb) =>
    eb.or([eb('cases.isOpen', '=', 1), eb('cases.activityAt', '>', later(call.now, -OUTCOME_SHOWN))]);
  const lockOuts = caseRows(call)
    .select(['cases.createdAt', 'cases.assigneeId', 'cases.escalatedAt', 'reporter.phone as reporterPhone'])
    .where('cases.lockOut', '=', 1)
    .where(call.user.role === 'staff' ? IS_URGENT : isRecent);
  return pageOf(lockOuts, page, { createdAt: 'cases.createdAt', id: 'cases.id' }, 'desc');
}

const isUntaken = (eb) =>
  eb.and([IS_URGENT, eb('lockOut', '=', 1), eb('assigneeId', 'is', null), eb('escalatedAt', 'is', null)]);

export const neglectedLockOuts = ({ db, now }) =>
  db.selectFrom('cases').where(isUntaken).where('createdAt', '<=', later(now, -LOCK_OUT_PATIENCE));

/** Alerts and mails staff again and tells the resident to call, unless someone has taken it by now. */
export async function escalateLockOut(call, id) {
  const record = await call.db
    .updateTable('cases')
    .set({ escalatedAt: call.now, newsAt: call.now })
    .where('id', '=', id)
    .where(isUntaken)
    .returningAll()
    .executeTakeFirst();
  if (!record) return;
  publish(
    call,
    'status:changed',
    { staff: true, userId: record.reporterId },
    hintOf(call, record, 'escalated'),
  );
  const phone = call.settings.dutyPhone;
  await notify(call, record.reporterId, {
    ...(phone ? { text: 'inbox.lockOut.call', params: { phone } } : { text: 'inbox.lockOut.callWork' }),
    link: `/cases/${id}`,
    mail: true,
  });
}
