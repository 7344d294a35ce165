import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { base, id, line, name } from './fields.js';

export const doorCode = line(LIMITS.doorCode);

export const companyInput = z.object({ name });

export const propertyInput = z.object({ name, city: name });

export const roomInput = z.object({
  propertyId: id,
  label: line(LIMITS.label),
  doorCode,
  contractCompanyId: id.nullish(),
});

const changesTo = (input) => input.extend({ archived: z.boolean(), base }).partial();

export const companyChangeInput = changesTo(companyInput);
export const propertyChangeInput = changesTo(propertyInput);
export const roomChangeInput = changesTo(roomInput.pick({ label: true, contractCompanyId: true }));
