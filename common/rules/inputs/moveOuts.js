import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CONDITIONS, MOST_APPROVED_AT_ONCE } from '../moveOuts.js';
import { date, id, instant, line, paragraph, photoKeys } from './fields.js';

const MOST_ROUNDS = 10_000;
const MOST_FLAGS = 1000;

const round = z.number().int().min(1).max(MOST_ROUNDS);
const comment = paragraph(LIMITS.comment).nullish();
const photos = photoKeys().default([]);

export const answerInput = z.object({
  round: round.nullish(),
  condition: z.enum(CONDITIONS),
  comment,
  dispute: comment,
  photoKeys: photos,
});

export const submissionInput = z.object({
  round: round.nullish(),
  leavesAt: z.union([date, instant], 'bad_date').nullish(),
});

export const approvalInput = z.object({ round, note: paragraph(LIMITS.returnNote.max).nullish() });

/** `revision` is that of the move-out as it was looked over. */
export const approvalsInput = z.object({
  items: z
    .array(z.object({ stayId: id, round, revision: z.number().int().nullish() }))
    .min(1)
    .max(MOST_APPROVED_AT_ONCE),
});

export const returnInput = z.object({
  round,
  note: paragraph(LIMITS.returnNote.max, LIMITS.returnNote.min),
  flaggedItemIds: z.array(id).max(MOST_FLAGS).default([]),
});

export const moveInNoteInput = z.object({ itemId: id, comment, photoKeys: photoKeys(1) });

export const findingInput = z.object({
  itemId: id,
  condition: z.enum(['damaged', 'missing']),
  comment,
  photoKeys: photos,
});

/** An empty `findings` says that nothing was found. Without it, the comment is all that the inspection says. */
export const inspectionInput = z
  .object({
    comment,
    photoKeys: photos,
    findings: z.array(findingInput).max(LIMITS.checklistItems).optional(),
  })
  .refine((inspection) => inspection.comment || inspection.findings, {
    path: ['comment'],
    error: 'required',
  });

export const findingResponseInput = z.object({ agrees: z.boolean(), comment, photoKeys: photos });

export const findingWithdrawalInput = z.object({ reason: paragraph(LIMITS.comment, 1) });

export const itemDefectInput = z.object({
  itemId: id,
  text: line(LIMITS.defectText.max, LIMITS.defectText.min),
});
