// What Home makes of a stay. The app works this out again from its own clock, so it stays right offline.
import { isMoveInCheckOpen, moveOutDueOn } from './moveOuts.js';
import { moveOutOpensOn } from './stays.js';

export function stayPhase(stay, today) {
  if (stay.closedAt) return stay.closeReason === 'staff' ? 'closed' : stay.closeReason;
  if (today < stay.start) return 'upcoming';
  if (stay.moveOutStatus === 'submitted' || stay.moveOutStatus === 'returned') return stay.moveOutStatus;
  if (today > stay.end) return today > moveOutDueOn(stay) ? 'overdue' : 'movedOn';
  if (today === stay.end) return 'lastDay';
  if (stay.moveOutStatus === 'draft') return 'moveOutOpen';
  if (today === stay.start) return 'firstDay';
  return today >= moveOutOpensOn(stay) ? 'moveOutOpen' : 'active';
}

/** A move-out that staff have merely opened leaves the move-in check in place. */
const isLeaving = ({ moveOutStatus, moveOut }) =>
  moveOutStatus === 'draft' ? moveOut?.answered > 0 : Boolean(moveOutStatus);

/** All that waits for a resident, most urgent first. `others` are their findings, documents and messages. */
export function pendingItems(stays, others, { today, now }) {
  const moveOutsIn = (...phases) =>
    stays
      .filter((stay) => phases.includes(stayPhase(stay, today)))
      .map(({ id }) => ({ type: 'move_out', stayId: id }));
  const moveIns = stays
    .filter(
      (stay) => !stay.roomCheckedAt && !isLeaving(stay) && today <= stay.end && isMoveInCheckOpen(stay, now),
    )
    .map(({ id }) => ({ type: 'move_in', stayId: id }));

  return [
    ...moveOutsIn('returned', 'overdue', 'movedOn', 'lastDay'),
    ...others.filter(({ type }) => type === 'findings'),
    ...moveIns,
    ...others.filter(({ type }) => type === 'document'),
    ...moveOutsIn('moveOutOpen'),
    ...others.filter(({ type }) => type === 'messages'),
  ];
}
