import { LANGUAGES, ROLES } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { flag, maybeText, text } from './parts.js';

export const profileReply = z.object({
  id: text,
  authId: text,
  name: text,
  email: maybeText,
  phone: maybeText,
  role: z.enum(ROLES),
  companyId: maybeText,
  companyName: maybeText,
  language: z.enum(LANGUAGES),
  pushToken: maybeText,
  wantsMail: flag,
});

export const mailServerReply = z.object({ hasMailServer: z.boolean() });
