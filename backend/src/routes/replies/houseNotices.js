import { z } from 'zod';
import { maybeText, text } from './parts.js';

/** `properties` are those that the caller has to do with. `propertyId` is null when they are several. */
export const houseNoticeReply = z.object({
  id: text,
  kind: text,
  text: maybeText,
  start: text,
  startTime: maybeText,
  end: text,
  endTime: maybeText,
  endsAt: text,
  changedAt: maybeText,
  createdAt: text,
  propertyId: maybeText,
  properties: z.array(z.object({ id: text, name: text })),
});
