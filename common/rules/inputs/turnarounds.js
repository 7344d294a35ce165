import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { date, id, paragraph } from './fields.js';

export const lockUnchangedInput = z.object({ reason: paragraph(LIMITS.note, 1) });

/** `end` is the stay's last day as the sender knew it: a cleaning does not count for a stay extended since. */
export const cleanedInput = z.object({ cleaned: z.boolean(), end: date.optional() });

export const assignRoomsInput = z.object({
  stayIds: z.array(id).min(1).max(LIMITS.page),
  assigneeId: id.nullable(),
});
