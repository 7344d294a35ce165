// Where a stay's move-out stands, and the one way that its status changes.
import { tallyOf } from '@tenant-housing/common/rules/evidence';
import { countRows, updateRow } from '../../database/rows.js';
import { found } from '../../errors.js';
import { moveCase, createCase } from '../cases/lifecycle.js';
import { stayCases } from '../cases/ofStay.js';
import { announceStay, lockStay } from '../../records/stays.js';

export const moveOutCases = (db) => stayCases(db, 'move_out');

/** After a return or a withdrawal, answers go to the next one. */
export const currentRound = (status, endedRounds) =>
  status === 'submitted' || status === 'approved' ? endedRounds : endedRounds + 1;

/** `record` is the stay's case, if it has one. `round` is the one being answered, reviewed or approved. */
export async function moveOutOf({ db }, stay) {
  const record = await moveOutCases(db).selectAll().where('stayId', '=', stay.id).executeTakeFirst();
  const ended = await countRows(
    db,
    db.selectFrom('moveOutRounds').select('round').where('stayId', '=', stay.id),
  );
  const status = record?.status ?? 'draft';
  return { stay, record, status, endedRounds: ended, round: currentRound(status, ended) };
}

/** A block has no resident, and so no move-out. */
export async function lockMoveOut(call, stayId) {
  const stay = await lockStay(call, stayId);
  found(stay.userId);
  return moveOutOf(call, stay);
}

export const withPhotoKeys = (row) => ({ ...row, photoKeys: JSON.parse(row.photoKeys) });

export const roundsAnswers = (stay, round) => (eb) => eb.and({ stayId: stay.id, round, isLate: 0 });

export async function answersOf({ db }, stay, round) {
  const rows = await db.selectFrom('moveOutAnswers').selectAll().where(roundsAnswers(stay, round)).execute();
  return rows.map(withPhotoKeys);
}

/** Gives the stay a draft case with these columns: a new one, or its withdrawn one again. */
export async function openDraft(call, { stay, record, round }, columns) {
  const changes = { round, ...columns };
  if (record) {
    await moveCase(call, record, { to: 'draft', changes });
    return { ...record, ...changes, status: 'draft' };
  }
  return createCase(call, {
    type: 'move_out',
    status: 'draft',
    stayId: stay.id,
    roomId: stay.roomId,
    propertyId: stay.propertyId,
    companyId: stay.companyId,
    reporterId: stay.userId,
    ...tallyOf([]),
    ...changes,
  });
}

export async function showOnStay(call, stay, moveOutStatus) {
  await updateRow(call.db, 'stays', stay.id, { moveOutStatus });
  announceStay(call, stay, 'progress');
}

/** `move` is what `moveCase` takes. A withdrawn move-out leaves its stay as if none had been started. */
export async function setMoveOutStatus(call, { stay, record }, move) {
  await moveCase(call, record, move);
  await showOnStay(call, stay, move.to === 'withdrawn' ? null : move.to);
}
