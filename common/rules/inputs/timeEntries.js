import { z } from 'zod';
import { id, instant } from './fields.js';

export const clockStartInput = z.object({ propertyId: id, startedAt: instant.optional() });

export const clockStopInput = z.object({ endedAt: instant.optional() });

export const timeCorrectionInput = z.object({
  propertyId: id.optional(),
  startedAt: instant.optional(),
  endedAt: instant.optional(),
});
