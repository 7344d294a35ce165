import { isClean } from '@tenant-housing/common/rules/evidence';
import { isStillLivingThere } from '@tenant-housing/common/rules/moveOuts';
import { inTurns } from '../../database/inTurns.js';
import { newId } from '../../database/rows.js';
import { mayDecide } from '../../policies/decisions.js';
import { visibleStays } from '../../policies/stays.js';
import { lockRoomsOfStays, staysWithNames } from '../../records/stays.js';
import { markRead } from '../../services/cases/unread.js';
import { lockMoveOut } from '../../services/moveOuts/state.js';
import { approveMoveOut } from './decideRound.js';

/** Why a move-out is left out, if it is. */
async function obstacleTo(call, { stay, record, status, round }, seen) {
  if (status === 'approved') return 'already_approved';
  if (status !== 'submitted' || round !== seen.round) return 'changed';
  if (!(await mayDecide(call, record))) return 'forbidden';
  if (!isClean(record)) return 'not_clean';
  if (isStillLivingThere({ leavesAt: record.leavesAt, end: stay.end }, call)) return 'not_left';
  return (seen.revision ?? record.revision) === record.revision ? null : 'changed';
}

/** Approves those that are still clean and whose residents have left, and notes what became of each. */
export async function approveSeveral(call, { items }) {
  const { db } = call;
  const batchId = newId();
  const byStay = new Map(items.map((item) => [item.stayId, item]));
  await lockRoomsOfStays(call, [...byStay.keys()]);

  await inTurns([...byStay], async ([stayId, seen]) => {
    const moveOut = await lockMoveOut(call, stayId);
    const obstacle = await obstacleTo(call, moveOut, seen);
    if (!obstacle) {
      await markRead(call, moveOut.record, { revision: moveOut.record.revision, noteAt: null });
      await approveMoveOut(call, { id: stayId, round: seen.round });
    }
    await db
      .insertInto('approvalOutcomes')
      .values({ batchId, stayId, outcome: obstacle ?? 'approved' })
      .execute();
  });
  return batchId;
}

export const loadApprovals = async ({ db, user }, batchId) => ({
  items: await staysWithNames(db)
    .innerJoin('approvalOutcomes', 'approvalOutcomes.stayId', 'stays.id')
    .select(['approvalOutcomes.stayId', 'outcome'])
    .where('batchId', '=', batchId)
    .where(visibleStays(user))
    .orderBy('users.searchText')
    .execute(),
});
