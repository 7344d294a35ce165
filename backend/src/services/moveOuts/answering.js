import {
  firstMoveOutDay,
  isException,
  mayStartMoveOut,
  takesAnswers,
} from '@tenant-housing/common/rules/moveOuts';
import { newId, updateRow } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { notify } from '../../events/notices.js';
import { moveCase } from '../cases/lifecycle.js';
import { askForRetakes } from '../checklists/references.js';
import { attachPhotos } from '../photos.js';
import { storeChecklist } from './snapshot.js';
import {
  answersOf,
  changeStatus,
  lockMoveOut,
  openDraft,
  roundsAnswers,
  showOnStay,
  withPhotoKeys,
} from './state.js';
import { moveOutNotice } from './notices.js';

/** Checks that the current round can be filled in, and starts the move-out if this is its first step. */
async function begin(call, moveOut) {
  const { stay, status } = moveOut;
  found(stay.userId);
  if (!takesAnswers(status)) throw new Refusal('round_closed');
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (!mayStartMoveOut(call.user.role, stay, call.today)) {
    throw new Refusal('move_out_not_open', { date: firstMoveOutDay(stay) });
  }

  const items = await storeChecklist(call, stay);
  if (stay.moveOutStatus) return { items, record: moveOut.record };

  await showOnStay(call, stay, 'draft');
  if (call.user.id !== stay.userId)
    await notify(call, stay.userId, moveOutNotice('moveOut.notices.started', stay));
  const columns = { itemCount: items.length, overdue: Number(stay.end < call.today) };
  // An overdue stay has its case before anyone has answered.
  if (!moveOut.record?.isOpen) return { items, record: await openDraft(call, moveOut, columns) };
  await updateRow(call.db, 'cases', moveOut.record.id, columns);
  return { items, record: moveOut.record };
}

export async function startMoveOut(call, { id }) {
  await begin(call, await lockMoveOut(call, id));
  return id;
}

/** Staff and the resident can take turns on an item, so photos that it already has need not be the caller's. */
async function attachNewPhotos(call, stay, { itemId, photoKeys }) {
  const earlier = await call.db
    .selectFrom('moveOutAnswers')
    .select('photoKeys')
    .where((eb) => eb.and({ stayId: stay.id, itemId }))
    .execute();
  const known = earlier.flatMap((row) => withPhotoKeys(row).photoKeys);
  await attachPhotos(
    call,
    photoKeys.filter((key) => !known.includes(key)),
    'stay',
    stay.id,
  );
}

const answerColumns = ({ user, now }, { condition, comment, dispute, photoKeys }) => ({
  condition,
  comment: comment || null,
  dispute: dispute || null,
  photoKeys: JSON.stringify([...new Set(photoKeys)]),
  byUserId: user.id,
  at: now,
});

async function addAnswer({ db }, columns) {
  const id = newId();
  await db
    .insertInto('moveOutAnswers')
    .values({ id, ...columns })
    .execute();
  return id;
}

export async function answerItem(call, input) {
  const moveOut = await lockMoveOut(call, input.id);
  const { stay } = moveOut;
  const { itemId } = input;
  const round = input.round ?? moveOut.round;
  const isLate = Boolean(input.round) && round <= moveOut.endedRounds;
  if (!isLate && round !== moveOut.round) throw new Refusal('status_not_allowed');

  const items = isLate ? await storeChecklist(call, stay) : (await begin(call, moveOut)).items;
  found(items.find((item) => item.id === itemId));
  await attachNewPhotos(call, stay, input);
  const columns = { stayId: stay.id, round, itemId, ...answerColumns(call, input) };

  if (isLate) {
    await moveCase(call, moveOut.record, {});
    return addAnswer(call, { ...columns, isLate: 1 });
  }
  // Only a resident for whom staff answer needs to hear of it: a hint makes an app fetch all that it shows.
  if (call.user.id !== stay.userId)
    publish(call, 'status:changed', { userId: stay.userId }, { kind: 'stay', id: stay.id });
  const replaced = await call.db
    .updateTable('moveOutAnswers')
    .set(columns)
    .where(roundsAnswers(stay, round))
    .where('itemId', '=', itemId)
    .returning('id')
    .executeTakeFirst();
  return replaced?.id ?? addAnswer(call, columns);
}

export async function submitMoveOut(call, input) {
  const moveOut = await lockMoveOut(call, input.id);
  const { stay, round } = moveOut;
  if ((input.round ?? round) !== round) throw new Refusal('round_closed');
  const { items, record } = await begin(call, moveOut);

  const byItem = new Map((await answersOf(call, stay, round)).map((answer) => [answer.itemId, answer]));
  const answers = items.map((item) => byItem.get(item.id)).filter(Boolean);
  if (answers.length < items.length) throw new Refusal('move_out_incomplete');

  await call.db
    .insertInto('moveOutRounds')
    .values({
      stayId: stay.id,
      round,
      submittedAt: call.now,
      submittedBy: call.user.id,
      leavesAt: input.leavesAt,
    })
    .execute();
  const notIntact = answers.filter((answer) => answer.condition !== 'ok').map((answer) => answer.itemId);
  await askForRetakes(call, stay.roomId, notIntact);
  const exceptions = answers.filter(isException);
  const listPhotos = [...exceptions, ...answers].flatMap((answer) => answer.photoKeys).slice(0, 1);
  await changeStatus(
    call,
    { stay, record },
    {
      to: 'submitted',
      changes: {
        round,
        exceptionCount: exceptions.length,
        overdue: 0,
        photoKeys: JSON.stringify(listPhotos),
      },
    },
  );
  return stay.id;
}
