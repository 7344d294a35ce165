import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { base, email, id, language, line, name, phone, storedEmail } from './fields.js';

export const codeRequestInput = z.object({ email: storedEmail, language: language.optional() });

export const codeCheckInput = z.object({
  email: storedEmail,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'bad_code'),
});

export const linkCheckInput = z.object({ email: storedEmail, key: line(200) });

export const profileInput = z.object({
  language: language.optional(),
  pushToken: line(500).nullish(),
  wantsMail: z.boolean().optional(),
});

export const personChangeInput = z
  .object({
    name,
    email,
    phone: phone.nullable(),
    language,
    companyId: id.nullable(),
    deactivated: z.boolean(),
    base,
  })
  .partial();

/** `phones` and `base` are by the person's id. */
export const phoneNumbersInput = z.object({
  phones: z.record(id, phone.nullable()).refine((phones) => Object.keys(phones).length <= LIMITS.page, {
    error: 'too_many',
    params: { count: LIMITS.page },
  }),
  base,
});
