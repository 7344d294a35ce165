// The move-outs that can be approved together, each with what there is to look over.
import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { evidenceRows } from '@tenant-housing/common/rules/evidence';
import { inTurns } from '../../database/inTurns.js';
import { loadStay } from '../../records/stays.js';
import { inboxCases } from '../../services/cases/unread.js';
import { readEvidence } from '../../services/moveOuts/evidence.js';
import { filtered } from './filters.js';

const MOST_ON_A_PAGE = 50;

/** The filters of the inbox that leave just these. Naming the type would lead through every move-out ever made. */
export const APPROVABLE = { needsDecision: true, stillThere: false, isClean: true };

async function describe(call, record) {
  const stay = await loadStay(call, record.stayId);
  const evidence = await readEvidence(call, { stay, status: record.status, round: record.round });
  const answers = evidenceRows(evidence).flatMap((row) =>
    row.answers
      .filter(({ comment, photoKeys }) => comment || photoKeys.length > 0)
      .map((answer) => ({ ...answer, item: inLanguage(row.item, call.user.language) })),
  );
  return { ...record, stay, answers, inspections: evidence.inspections };
}

/** Longest waiting first. Any further ones come when these are decided. */
export async function listApprovable(call, { propertyId }) {
  const records = await filtered(inboxCases(call), call, { ...APPROVABLE, propertyId })
    .selectAll('cases')
    .orderBy('cases.waitingSince')
    .limit(MOST_ON_A_PAGE)
    .execute();
  const items = [];
  await inTurns(records, async (record) => items.push(await describe(call, record)));
  return { items, next: null };
}
