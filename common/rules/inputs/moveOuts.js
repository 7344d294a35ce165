import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CONDITIONS } from '../moveOuts.js';
import { date, id, instant, line, paragraph, photoKeys } from './fields.js';

const MOST_ROUNDS = 10_000;
const MOST_FLAGS = 1000;

const round = z.number().int().min(1).max(MOST_ROUNDS);
const comment = paragraph(LIMITS.comment).nullish();

export const answerInput = z.object({
  round: round.nullish(),
  condition: z.enum(CONDITIONS),
  comment,
  dispute: comment,
  photoKeys: photoKeys().default([]),
});

export const submissionInput = z.object({
  round: round.nullish(),
  leavesAt: z.union([date, instant], 'bad_date').nullish(),
});

export const approvalInput = z.object({ round });

export const returnInput = z.object({
  round,
  note: paragraph(LIMITS.returnNote.max, LIMITS.returnNote.min),
  flaggedItemIds: z.array(id).max(MOST_FLAGS).default([]),
});

export const moveInNoteInput = z.object({ itemId: id, comment, photoKeys: photoKeys(1) });

export const inspectionInput = z.object({
  comment: paragraph(LIMITS.comment, 1),
  photoKeys: photoKeys().default([]),
});

export const itemDefectInput = z.object({
  itemId: id,
  text: line(LIMITS.defectText.max, LIMITS.defectText.min),
});
