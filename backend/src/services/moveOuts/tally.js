import { evidenceRows, isStanding, tallyOf } from '@tenant-housing/common/rules/evidence';
import { updateRow } from '../../database/rows.js';
import { readEvidence } from './evidence.js';
import { moveOutOf } from './state.js';

/** Counts a locked stay's evidence onto its case, so that a list row needs no further query. */
export async function storeTally(call, stay) {
  const moveOut = await moveOutOf(call, stay);
  if (!moveOut.record) return;
  const evidence = await readEvidence(call, moveOut);
  const rows = evidenceRows(evidence);
  const mostTelling = [
    ...evidence.findings.filter(isStanding),
    ...rows.filter((row) => row.isException),
    ...rows,
  ];
  await updateRow(call.db, 'cases', moveOut.record.id, {
    ...tallyOf(rows),
    leavesAt: evidence.departure,
    inspectedAt: evidence.inspections.at(-1)?.at ?? null,
    photoKeys: JSON.stringify(mostTelling.flatMap(({ photoKeys }) => photoKeys).slice(0, 1)),
  });
}
