import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, line, name } from './fields.js';

export const doorCode = line(LIMITS.doorCode);

export const companyInput = z.object({ name });

export const propertyInput = z.object({ name, city: name });

export const roomInput = z.object({
  propertyId: id,
  label: line(LIMITS.label),
  doorCode,
  contractCompanyId: id.nullish(),
});
