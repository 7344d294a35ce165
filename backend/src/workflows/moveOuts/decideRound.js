import { newId } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { mayDecide } from '../../policies/decisions.js';
import { closeApprovedStay } from '../stays/changeStay.js';
import { isStayPastDue } from '../../services/moveOuts/overdue.js';
import { itemsOfStay } from '../../services/moveOuts/snapshot.js';
import { answersOf, setMoveOutStatus, lockMoveOut } from '../../services/moveOuts/state.js';

const REFUSAL_AFTER = {
  approved: 'already_approved',
  returned: 'already_returned',
  withdrawn: 'round_closed',
};

/** Writes the decision on a round that waits for one. The first wins, and the second person learns who it was. */
async function decide(call, { id, round }, columns) {
  const moveOut = await lockMoveOut(call, id);
  if (!moveOut.record) throw new Refusal('status_not_allowed');
  if (!(await mayDecide(call, moveOut.record))) throw new Refusal('forbidden');

  const thisRound = (eb) => eb.and({ stayId: id, round });
  const row = await call.db
    .selectFrom('moveOutRounds')
    .leftJoin('users', 'users.id', 'decidedBy')
    .select(['decision', 'name'])
    .where(thisRound)
    .executeTakeFirst();
  if (!row) throw new Refusal('status_not_allowed');
  if (row.decision)
    throw new Refusal(REFUSAL_AFTER[row.decision], { name: row.name, decision: row.decision });

  await call.db
    .updateTable('moveOutRounds')
    .set({ ...columns, decidedAt: call.now, decidedBy: call.user.id, issuedBy: call.user.issuedBy ?? null })
    .where(thisRound)
    .execute();
  return moveOut;
}

export async function approveMoveOut(call, input) {
  const moveOut = await decide(call, input, { decision: 'approved', note: input.note || null });
  await setMoveOutStatus(call, moveOut, { to: 'approved', comment: input.note });
  await closeApprovedStay(call, moveOut.stay);
  return input.id;
}

/** The next round starts as a copy, so that editing it leaves the returned one as it was. */
async function carryAnswersOver(call, { stay, round }) {
  const copies = (await answersOf(call, stay, round)).map((answer) => ({
    ...answer,
    id: newId(),
    round: round + 1,
    dispute: null,
    photoKeys: JSON.stringify(answer.photoKeys),
  }));
  if (copies.length > 0) await call.db.insertInto('moveOutAnswers').values(copies).execute();
}

export async function returnMoveOut(call, input) {
  const { note } = input;
  const flags = [...new Set(input.flaggedItemIds)];
  const moveOut = await decide(call, input, {
    decision: 'returned',
    note,
    flaggedItemIds: JSON.stringify(flags),
  });
  const itemIds = (await itemsOfStay(call, moveOut.stay)).map((item) => item.id);
  if (flags.some((itemId) => !itemIds.includes(itemId))) throw invalidField('flaggedItemIds', 'invalid');

  await carryAnswersOver(call, moveOut);
  const overdue = Number(await isStayPastDue(call, moveOut.stay));
  await setMoveOutStatus(call, moveOut, { to: 'returned', comment: note, changes: { overdue } });
  return input.id;
}
