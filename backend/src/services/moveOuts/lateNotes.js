// An answer that arrives after its round has ended is kept beside that round, and changes nothing in it.
import { dateIn } from '@tenant-housing/common/rules/dates';
import { mayStartMoveOut } from '@tenant-housing/common/rules/moveOuts';
import { moveOutOpensOn } from '@tenant-housing/common/rules/stays';
import { dropStep } from '../../events/droppedSteps.js';
import { moveCase } from '../cases/lifecycle.js';
import { moveOutNotice } from './notices.js';
import { moveOutOf, openDraft } from './state.js';
import { insertStatement } from './statements.js';
import { withdrawMoveOut } from './stayChanges.js';
import { storeTally } from './tally.js';

/** The extensions that put the stay's move-out off, each with its time and whether the move-out was open until then. */
async function postponementsOf({ db, settings }, stay) {
  const changes = await db
    .selectFrom('stayChanges')
    .select(['details', 'at'])
    .where('stayId', '=', stay.id)
    .execute();
  return changes.flatMap(({ details, at }) => {
    const { end, oldEnd } = JSON.parse(details);
    const day = dateIn(settings.timeZone, at);
    if (!(end > oldEnd && day < moveOutOpensOn({ end }))) return [];
    return { at, wasOpen: day >= moveOutOpensOn({ end: oldEnd }) };
  });
}

/** Why the current round takes no more answers, if it may have been open on the sender's phone. */
async function reasonToBeShut(call, { stay, record }) {
  if (stay.closedAt) return 'closed';
  if (stay.moveOutStatus) return null;
  const mayStart = mayStartMoveOut(call.user.role, stay, call.today);
  const overtakes = ({ at, wasOpen }) => at > call.writtenAt || (wasOpen && !mayStart);
  if ((await postponementsOf(call, stay)).some(overtakes)) return 'extended';
  return record && !mayStart ? 'cancelled' : null;
}

/**
 * The ended round that an answer for `round` is a late note on, or nothing when it is in time. A move-out that was
 * shut before its first answer arrived gets the withdrawn round that it would have had.
 */
export async function roundOfLateNote(call, moveOut, round) {
  const { endedRounds } = moveOut;
  if (round && round <= endedRounds) return round;
  const reason = await reasonToBeShut(call, moveOut);
  if (!reason || round > moveOut.round) return null;
  if (!round && endedRounds > 0) return endedRounds;

  await withdrawMoveOut(
    call,
    { ...moveOut, record: moveOut.record ?? (await openDraft(call, moveOut)) },
    reason,
  );
  return moveOut.round;
}

export async function addLateNote(call, stay, columns) {
  await dropStep(call, moveOutNotice('moveOut.notices.lateNotes', stay));
  const id = await insertStatement(call, 'moveOutAnswers', stay, { ...columns, isLate: 1 });
  await moveCase(call, (await moveOutOf(call, stay)).record, { reason: 'late_note' });
  await storeTally(call, stay);
  return id;
}
