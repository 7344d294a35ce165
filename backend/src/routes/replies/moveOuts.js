import { CONDITIONS, MOVE_OUT_STATUSES } from '@tenant-housing/common/rules/moveOuts';
import { z } from 'zod';
import { checklistItemReply } from './checklists.js';
import { count, flag, maybeText, photoKeyList, text } from './parts.js';
import { stayReply } from './stays.js';

const status = z.enum(MOVE_OUT_STATUSES);
const entry = z.object({ id: text, comment: maybeText, photoKeys: photoKeyList, at: text });

export const moveInNoteReply = entry.extend({ itemId: text, isLate: flag });

export const inspectionReply = entry.extend({ byName: text });

export const answerReply = entry.extend({
  moveOutId: text,
  itemId: text,
  round: count,
  condition: z.enum(CONDITIONS),
  dispute: maybeText,
  isLate: flag,
  byName: text,
  byRole: text,
});

const roundReply = z.object({
  round: count,
  submittedAt: maybeText,
  submittedByName: maybeText,
  leavesAt: maybeText,
  decision: z.enum(['returned', 'approved', 'withdrawn']).nullable(),
  decidedAt: maybeText,
  decidedBy: maybeText,
  decidedByName: maybeText,
  decidedByRole: maybeText,
  issuedByName: maybeText,
  note: maybeText,
  flaggedItemIds: z.array(text),
  answers: z.array(answerReply),
  lateNotes: z.array(answerReply),
});

export const moveOutReply = z.object({
  id: maybeText,
  stayId: text,
  stay: stayReply.extend({ companyName: maybeText, firstOpenedAt: maybeText, closedAt: maybeText }),
  status,
  round: count,
  overdue: flag,
  canDecide: flag,
  submittedAt: maybeText,
  leavesAt: maybeText,
  returnNote: maybeText,
  decidedBy: maybeText,
  items: z.array(checklistItemReply),
  answers: z.array(answerReply),
  rounds: z.array(roundReply),
  moveInNotes: z.array(moveInNoteReply),
  inspections: z.array(inspectionReply),
  defects: z.array(z.object({ itemId: text, defectId: text })),
  photoDates: z.record(text, text),
});

export const moveOutSummaryReply = z.object({
  status,
  round: count,
  overdue: flag,
  returnNote: maybeText,
  submittedAt: maybeText,
  decidedAt: maybeText,
  decidedByName: maybeText,
  flaggedCount: count,
  flaggedPhotoKey: maybeText,
  answered: count,
  total: count,
});
