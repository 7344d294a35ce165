import { z } from 'zod';
import { base, id, instant } from './fields.js';

export const clockStartInput = z.object({ propertyId: id, startedAt: instant.optional() });

export const clockStopInput = z.object({ endedAt: instant.optional() });

const shift = z.object({ propertyId: id, startedAt: instant, endedAt: instant });

export const missedShiftInput = shift.extend({ staffId: id.optional() });

export const timeCorrectionInput = shift.extend({ voided: z.boolean(), base }).partial();
