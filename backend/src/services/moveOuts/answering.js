import { firstMoveOutDay, mayStartMoveOut, takesAnswers } from '@tenant-housing/common/rules/moveOuts';
import { updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { notify } from '../../events/notices.js';
import { askForRetakes } from '../checklists/references.js';
import { attachPhotos } from '../photos.js';
import { inferArrival } from '../stays/arrival.js';
import { addLateNote, roundOfLateNote } from './lateNotes.js';
import { moveOutNotice } from './notices.js';
import { isStayPastDue } from './overdue.js';
import { storeChecklist, storeChecklistWith } from './snapshot.js';
import {
  answersOf,
  setMoveOutStatus,
  lockMoveOut,
  openDraft,
  roundsAnswers,
  showOnStay,
  withPhotoKeys,
} from './state.js';
import { insertStatement, statementColumns } from './statements.js';
import { withdrawMoveOut } from './stayChanges.js';
import { storeTally } from './tally.js';

/** Checks that the current round can be filled in, starts the move-out if need be, and gives its case. */
async function begin(call, moveOut) {
  const { stay, status, record } = moveOut;
  if (!takesAnswers(status)) throw new Refusal('round_closed');
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (!mayStartMoveOut(call.user.role, stay, call.today)) {
    throw new Refusal('move_out_not_open', { date: firstMoveOutDay(stay) });
  }
  if (stay.moveOutStatus) return record;

  await showOnStay(call, stay, 'draft');
  if (call.user.id !== stay.userId)
    await notify(call, stay.userId, moveOutNotice('moveOut.notices.started', stay));
  // An overdue or inspected stay has its case before anyone has answered.
  return record?.isOpen
    ? record
    : openDraft(call, moveOut, { overdue: Number(await isStayPastDue(call, stay)) });
}

export async function startMoveOut(call, { id }) {
  await begin(call, await lockMoveOut(call, id));
  return id;
}

/** Takes back an early start. What has been answered remains, as a withdrawn round. */
export async function cancelEarlyStart(call, { id }) {
  const moveOut = await lockMoveOut(call, id);
  const { stay, round } = moveOut;
  if (stay.moveOutStatus !== 'draft' || call.today >= firstMoveOutDay(stay))
    throw new Refusal('status_not_allowed');

  if ((await answersOf(call, stay, round)).length > 0) await withdrawMoveOut(call, moveOut, 'cancelled');
  else await showOnStay(call, stay, null);
  await storeTally(call, stay);
  await notify(call, stay.userId, moveOutNotice('moveOut.notices.cancelled', stay));
  return id;
}

/** The photos of an answer. One that someone else has already given the item stays with that author. */
async function attachOwnPhotos(call, stay, { itemId, photoKeys }) {
  if (photoKeys.length === 0) return photoKeys;
  const earlier = await call.db
    .selectFrom('moveOutAnswers')
    .select(['photoKeys', 'byUserId'])
    .where((eb) => eb.and({ stayId: stay.id, itemId }))
    .execute();
  const keysOf = (rows) => rows.flatMap((row) => withPhotoKeys(row).photoKeys);
  const own = keysOf(earlier.filter(({ byUserId }) => byUserId === call.user.id));
  const added = photoKeys.filter((key) => !keysOf(earlier).includes(key));
  await attachPhotos(call, added, 'stay', stay.id);
  return photoKeys.filter((key) => own.includes(key) || added.includes(key));
}

/** Each person has an answer of their own to an item, which nobody else's replaces. */
export async function answerItem(call, input) {
  const moveOut = await lockMoveOut(call, input.id);
  const { stay } = moveOut;
  const { itemId } = input;
  const isResident = call.user.id === stay.userId;
  const endedRound = await roundOfLateNote(call, moveOut, input.round);
  const round = endedRound ?? moveOut.round;
  if (!endedRound && (input.round ?? round) !== round) throw new Refusal('status_not_allowed');

  const record = !endedRound && (await begin(call, moveOut));
  const items = await storeChecklistWith(call, stay, itemId);
  if (!stay.arrivedAt) await inferArrival(call, stay.id);
  const own = { itemId, byUserId: call.user.id };
  const columns = {
    ...own,
    ...statementColumns(call, { ...input, photoKeys: await attachOwnPhotos(call, stay, input) }),
    round,
    condition: input.condition,
    dispute: (isResident && input.dispute) || null,
  };
  if (endedRound) return addLateNote(call, stay, columns);

  if (record.itemCount !== items.length)
    await updateRow(call.db, 'cases', record.id, { itemCount: items.length });
  publish(
    call,
    'status:changed',
    { staff: true, companyId: stay.companyId },
    { kind: 'answer', id: stay.id },
  );
  if (!isResident) publish(call, 'status:changed', { userId: stay.userId }, { kind: 'stay', id: stay.id });
  const replaced = await call.db
    .updateTable('moveOutAnswers')
    .set(columns)
    .where(roundsAnswers(stay, round))
    .where((eb) => eb.and(own))
    .returning('id')
    .executeTakeFirst();
  return replaced?.id ?? insertStatement(call, 'moveOutAnswers', stay, columns);
}

export async function submitMoveOut(call, input) {
  const moveOut = await lockMoveOut(call, input.id);
  const { stay, round } = moveOut;
  if ((input.round ?? round) !== round) throw new Refusal('round_closed');
  const record = await begin(call, moveOut);

  const answers = await answersOf(call, stay, round);
  const isAnswered = (item) => answers.some(({ itemId }) => itemId === item.id);
  if (!(await storeChecklist(call, stay)).every(isAnswered)) throw new Refusal('move_out_incomplete');

  await call.db
    .insertInto('moveOutRounds')
    .values({
      stayId: stay.id,
      round,
      submittedAt: call.now,
      submittedBy: call.user.id,
      submittedByName: call.user.name,
      writtenAt: call.writtenAt,
      leavesAt: input.leavesAt,
      stayStart: stay.start,
      stayEnd: stay.end,
    })
    .execute();
  const notIntact = answers.filter((answer) => answer.condition !== 'ok').map((answer) => answer.itemId);
  await askForRetakes(call, stay.roomId, notIntact);
  await setMoveOutStatus(call, { stay, record }, { to: 'submitted', changes: { round, overdue: 0 } });
  await storeTally(call, stay);
  return stay.id;
}
