import { LANGUAGES, ROLES } from '@tenant-housing/common/rules/limits';
import { STAY_STATUSES } from '@tenant-housing/common/rules/stays';
import { z } from 'zod';
import { count, maybeText, text } from './parts.js';

export const stayReply = z.object({
  id: text,
  roomId: text,
  roomLabel: text,
  propertyId: text,
  propertyName: text,
  userId: maybeText,
  userName: maybeText,
  companyId: maybeText,
  start: text,
  end: text,
  status: z.enum(STAY_STATUSES),
  daysRemaining: count,
  moveOutStatus: maybeText,
  closeReason: maybeText,
});

export const inviteReply = z.object({
  id: text,
  userId: text,
  stayId: maybeText,
  name: text,
  email: text,
  language: z.enum(LANGUAGES),
  role: z.enum(ROLES),
  companyId: maybeText,
  invitedBy: maybeText,
  status: z.enum(['pending', 'accepted', 'expired']),
  expiresAt: text,
});
