import { z } from 'zod';
import { email, id, language, line, name } from './fields.js';

export const codeRequestInput = z.object({ email, language: language.optional() });

export const codeCheckInput = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'bad_code'),
});

export const profileInput = z.object({
  language: language.optional(),
  pushToken: line(500).nullish(),
  wantsMail: z.boolean().optional(),
});

export const personChangeInput = z
  .object({ name, language, companyId: id.nullable(), deactivated: z.boolean() })
  .partial();
