import { APPROVAL_OUTCOMES, CONDITIONS, MOVE_OUT_STATUSES } from '@tenant-housing/common/rules/moveOuts';
import { z } from 'zod';
import { checklistItemReply } from './checklists.js';
import { count, flag, maybeText, photoKeyList, text } from './parts.js';
import { stayReply } from './stays.js';

const status = z.enum(MOVE_OUT_STATUSES);
const entry = z.object({
  id: text,
  comment: maybeText,
  photoKeys: photoKeyList,
  writtenAt: maybeText,
  at: text,
});
const signedEntry = entry.extend({ byUserId: text, byName: text, byRole: text });

export const moveInNoteReply = entry.extend({ itemId: text, isLate: flag });

const inspectionReply = signedEntry.extend({ clientId: maybeText, isItemised: flag });

const findingReply = signedEntry.extend({
  inspectionId: text,
  itemId: text,
  condition: z.enum(CONDITIONS),
  withdrawnAt: maybeText,
  withdrawnByName: maybeText,
  withdrawReason: maybeText,
  responses: z.array(signedEntry.extend({ clientId: maybeText, agrees: flag })),
});

export const answerReply = signedEntry.extend({
  moveOutId: text,
  itemId: text,
  round: count,
  condition: z.enum(CONDITIONS),
  dispute: maybeText,
  isLate: flag,
});

const roundReply = z.object({
  round: count,
  submittedAt: maybeText,
  submittedByName: maybeText,
  writtenAt: maybeText,
  stayStart: maybeText,
  stayEnd: maybeText,
  leavesAt: maybeText,
  withdrawnFor: z.enum(['closed', 'extended', 'cancelled']).nullable(),
  decision: z.enum(['returned', 'approved', 'withdrawn']).nullable(),
  decidedAt: maybeText,
  decidedBy: maybeText,
  decidedByName: maybeText,
  decidedByRole: maybeText,
  issuedByName: maybeText,
  note: maybeText,
  flaggedItemIds: z.array(text),
  answers: z.array(answerReply),
  staffAnswers: z.array(answerReply),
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
  revision: count,
  departure: text,
  submittedAt: maybeText,
  leavesAt: maybeText,
  returnNote: maybeText,
  decidedBy: maybeText,
  items: z.array(checklistItemReply),
  answers: z.array(answerReply),
  staffAnswers: z.array(answerReply),
  rounds: z.array(roundReply),
  moveInNotes: z.array(moveInNoteReply),
  inspections: z.array(inspectionReply),
  findings: z.array(findingReply),
  defects: z.array(z.object({ itemId: text, defectId: text })),
  photoDates: z.record(text, text),
});

export const approvableReply = z.object({
  id: text,
  stayId: text,
  stay: stayReply,
  round: count,
  revision: count,
  leavesAt: text,
  inspectedAt: maybeText,
  itemCount: count,
  photoCount: count,
  skippedPhotoCount: count,
  answers: z.array(answerReply.extend({ item: checklistItemReply })),
  inspections: z.array(inspectionReply),
});

export const approvalsReply = z.object({
  items: z.array(
    z.object({
      stayId: text,
      userName: text,
      roomLabel: text,
      propertyName: text,
      outcome: z.enum(APPROVAL_OUTCOMES),
    }),
  ),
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
  findingCount: count,
  answered: count,
  total: count,
});
