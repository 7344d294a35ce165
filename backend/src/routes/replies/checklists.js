import { z } from 'zod';
import { count, flag, maybeText, text } from './parts.js';

const translations = z.record(text, z.object({ area: text.optional(), label: text.optional() }));
const wording = { area: text, label: text, translations };

export const checklistItemReply = z.object({
  id: text,
  roomId: text,
  area: text,
  label: text,
  referencePhotoKey: maybeText,
  referenceTakenAt: maybeText,
  takenAfterMoveIn: z.boolean().default(false),
  photoWanted: z.boolean().default(false),
});

export const roomChecklistReply = z.object({
  roomId: text,
  roomLabel: text,
  propertyName: text,
  items: z.array(
    checklistItemReply.omit({ takenAfterMoveIn: true }).extend({ ...wording, needsRetake: flag }),
  ),
});

export const templateReply = z.object({
  id: text,
  name: text,
  isDefault: flag,
  items: z.array(
    z.object({
      ...wording,
      photoWanted: flag,
      formerNames: z.array(z.object({ area: text, label: text })).optional(),
    }),
  ),
});

export const coverageReply = z.object({
  id: text,
  label: text,
  propertyName: text,
  itemCount: count,
  missingCount: count,
  retakeCount: count,
  nextArrival: maybeText,
});
