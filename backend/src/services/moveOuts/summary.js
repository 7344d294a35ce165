import { visibleCases } from '../../policies/cases.js';
import { itemsOfStay } from './snapshot.js';
import { currentRound, moveOutCases, withPhotoKeys } from './state.js';

async function summarise(call, stay, record, rounds, answers) {
  const latest = rounds.at(-1);
  const round = currentRound(record.status, rounds.length);
  const current = answers.filter((answer) => answer.round === round);
  const flags = latest ? JSON.parse(latest.flaggedItemIds) : [];
  const flagged = current.filter((answer) => flags.includes(answer.itemId));
  return {
    status: record.status,
    round: record.round,
    overdue: Boolean(record.overdue),
    returnNote: latest?.decision === 'returned' ? latest.note : null,
    submittedAt: latest?.submittedAt ?? null,
    decidedAt: latest?.decidedAt ?? null,
    decidedByName: latest?.decidedByName ?? null,
    flaggedCount: flags.length,
    flaggedPhotoKey: flagged.flatMap((answer) => withPhotoKeys(answer).photoKeys)[0] ?? null,
    findingCount: record.findingCount,
    answered: new Set(current.map(({ itemId }) => itemId)).size,
    // Until the first answer, the checklist can still change.
    total: answers.length > 0 ? record.itemCount : (await itemsOfStay(call, stay)).length,
  };
}

/** A Map from a stay's id to its move-out in brief. A stay without a move-out is left out. */
export async function moveOutSummaries(call, stays) {
  const { db, user } = call;
  const stayIds = stays.map(({ id }) => id);
  const records = await moveOutCases(db)
    .selectAll()
    .where('stayId', 'in', stayIds)
    .where(visibleCases(user))
    .execute();
  if (records.length === 0) return new Map();

  const rounds = await db
    .selectFrom('moveOutRounds')
    .leftJoin('users', 'users.id', 'decidedBy')
    .selectAll('moveOutRounds')
    .select('users.name as decidedByName')
    .where('stayId', 'in', stayIds)
    .orderBy('round')
    .execute();
  const answers = await db
    .selectFrom('moveOutAnswers')
    .select(['stayId', 'round', 'itemId', 'photoKeys'])
    .where('stayId', 'in', stayIds)
    .where('isLate', '=', 0)
    .orderBy('id')
    .execute();

  const summaries = new Map();
  for (const record of records) {
    const ofStay = (row) => row.stayId === record.stayId;
    const stay = stays.find(({ id }) => id === record.stayId);
    summaries.set(
      stay.id,
      await summarise(call, stay, record, rounds.filter(ofStay), answers.filter(ofStay)),
    );
  }
  return summaries;
}
