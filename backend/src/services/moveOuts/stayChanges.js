// What a change to a stay means for its move-out.
import { takesAnswers } from '@tenant-housing/common/rules/moveOuts';
import { moveOutOpensOn } from '@tenant-housing/common/rules/stays';
import { updateRow } from '../../database/rows.js';
import { placeOf, publish } from '../../events/hints.js';
import { caseAudience } from '../../policies/cases.js';
import { moveCase } from '../cases/lifecycle.js';
import { isStayPastDue } from './overdue.js';
import { setMoveOutStatus, moveOutOf, openDraft } from './state.js';
import { storeTally } from './tally.js';

const WITHDRAWN = { to: 'withdrawn', changes: { overdue: 0 } };

/**
 * Ends the current round, which keeps what it holds as evidence, so that a later move-out starts afresh.
 * `reason` is `closed`, `extended` or `cancelled`.
 */
export async function withdrawMoveOut(call, moveOut, reason) {
  const { stay, round } = moveOut;
  const ending = {
    decision: 'withdrawn',
    withdrawnFor: reason,
    decidedAt: call.now,
    // A resident's late note can end a round, but it is not their decision.
    decidedBy: call.user && call.user.id !== stay.userId ? call.user.id : null,
  };
  await call.db
    .insertInto('moveOutRounds')
    .values({ stayId: stay.id, round, ...ending })
    .onConflict((conflict) => conflict.columns(['stayId', 'round']).doUpdateSet(ending))
    .execute();
  await setMoveOutStatus(call, moveOut, WITHDRAWN);
}

async function markOverdue(call, moveOut) {
  const { record } = moveOut;
  if (!record?.isOpen) await openDraft(call, moveOut, { overdue: 1 });
  else if (!record.overdue) await moveCase(call, record, { changes: { overdue: 1 } });
}

const announceRow = (call, record) =>
  publish(call, 'status:changed', caseAudience(record), {
    kind: record.type,
    id: record.id,
    pressing: false,
    assigneeId: record.assigneeId,
    ...placeOf(record),
  });

async function clearOverdue(call, record) {
  await updateRow(call.db, 'cases', record.id, { overdue: 0 });
  announceRow(call, record);
}

/** For a locked stay that has new dates, has closed other than by approval, or has run past its end. */
export async function followStayChange(call, stay, oldEnd = stay.end) {
  if (!stay.userId) return;
  const moveOut = await moveOutOf(call, stay);
  const { record, status } = moveOut;
  const isPostponed = stay.end > oldEnd && call.today < moveOutOpensOn(stay);

  if (stay.closedAt || isPostponed) {
    if (record?.isOpen && stay.moveOutStatus)
      await withdrawMoveOut(call, moveOut, stay.closedAt ? 'closed' : 'extended');
    else if (record?.isOpen) await setMoveOutStatus(call, moveOut, WITHDRAWN);
  } else if (await isStayPastDue(call, stay)) {
    if (takesAnswers(status)) await markOverdue(call, moveOut);
  } else if (record?.overdue) {
    await clearOverdue(call, record);
  }
  if (record || stay.end < call.today) await storeTally(call, stay);
  // Its departure says in which section of the inbox it waits.
  if (status === 'submitted') announceRow(call, record);
}
