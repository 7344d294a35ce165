import { LANGUAGES, ROLES } from '@tenant-housing/common/rules/limits';
import { READINESS_CHECKS, STAY_STATUSES } from '@tenant-housing/common/rules/stays';
import { z } from 'zod';
import { count, flag, maybeText, text } from './parts.js';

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
  closedAt: maybeText,
  closeReason: maybeText,
  arrivedAt: maybeText,
  noShow: flag,
});

export const awayReply = z.array(z.object({ start: text, end: text }));

/** What contacts and staff see. */
export const managedStayReply = stayReply.extend({ project: maybeText, hasMovedIn: flag, away: awayReply });

export const inviteReply = z.object({
  id: text,
  userId: text,
  stayId: maybeText,
  name: text,
  email: maybeText,
  phone: maybeText,
  language: z.enum(LANGUAGES),
  role: z.enum(ROLES),
  companyId: maybeText,
  invitedBy: maybeText,
  status: z.enum(['pending', 'accepted', 'expired']),
  expiresAt: text,
  delivery: z.enum(['sending', 'no_mail_server', 'held_back', 'no_address', 'not_needed']),
});

/** `inviteId` and `inviteEmail` are null once the person has signed in. */
export const inviteStateReply = z.object({
  inviteId: maybeText,
  inviteEmail: maybeText,
  inviteState: z.enum([
    'accepted',
    'pending',
    'expired',
    'held_back',
    'mail_failed',
    'no_address',
    'deactivated',
  ]),
});

/** `notNeeded` names the checks that do not apply, such as signing where there are no documents. */
export const readinessReply = inviteStateReply.extend({
  ...Object.fromEntries(READINESS_CHECKS.map((check) => [check, flag])),
  notNeeded: z.array(z.enum(READINESS_CHECKS)),
});

export const stayPlaceReply = stayReply.pick({
  id: true,
  roomId: true,
  roomLabel: true,
  propertyName: true,
  userId: true,
  userName: true,
  start: true,
  end: true,
});

const changeDetails = z
  .object({ start: text, end: text, oldStart: text, oldEnd: text, reason: text, note: maybeText })
  .partial();

export const stayDetailReply = managedStayReply.extend({
  mayUndoArrival: flag,
  booking: z.array(managedStayReply),
  note: maybeText,
  person: inviteStateReply
    .extend({ email: maybeText, phone: maybeText, language: z.enum(LANGUAGES) })
    .nullable(),
  moveOut: z.object({ status: text, findingCount: count }).nullable(),
  readiness: readinessReply.nullable(),
  previous: stayPlaceReply.nullable(),
  following: stayPlaceReply.nullable(),
  history: z.array(z.object({ id: text, kind: text, details: changeDetails, byName: maybeText, at: text })),
});

const conflict = z.object({ name: maybeText.optional(), start: text, end: text, firstFreeDate: text });

export const changePreviewReply = z.object({
  rows: z.array(
    stayPlaceReply.extend({
      bookingId: text,
      oldStart: text,
      oldEnd: text,
      problem: maybeText,
      conflict: conflict.nullable(),
      warnings: z.array(z.object({ code: text, name: text, room: text, start: text, end: text })),
      away: awayReply,
      remedy: z.object({ start: text, end: text, endEarlierStay: z.boolean() }).nullable(),
    }),
  ),
});
