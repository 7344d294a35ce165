import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { base, id, instant, language, line, name } from './fields.js';

const area = line(LIMITS.label);
const label = line(LIMITS.name);
const translation = z.object({
  area: line(LIMITS.label, 0).optional(),
  label: line(LIMITS.name, 0).optional(),
});

export const wordingInput = z.object({
  area,
  label,
  translations: z.partialRecord(language, translation).optional(),
  photoWanted: z.boolean().optional(),
});

export const checklistItemInput = wordingInput.extend({ referencePhotoKey: id.nullish() });

export const referencePhotoInput = z.object({ referencePhotoKey: id, takenAt: instant.optional() });

export const photoWantedInput = z.object({ photoWanted: z.boolean() });

export const checklistOrderInput = z.object({ itemIds: z.array(id).max(LIMITS.checklistItems) });

/** `formerNames` make it a renamed item, which takes the old one's place in a room. */
const templateItem = wordingInput.extend({
  formerNames: z.array(z.object({ area, label })).max(LIMITS.checklistItems).optional(),
});

export const templateInput = z.object({
  name,
  items: z.array(templateItem).min(1).max(LIMITS.checklistItems),
  isDefault: z.boolean().optional(),
});

export const templateChangeInput = templateInput.partial().extend({ base });

export const templateRoomsInput = z.object({ roomIds: z.array(id).min(1).max(LIMITS.templateRooms) });
