import { z } from 'zod';
import { INBOX_TYPES, SERVICE_TYPES } from '../cases.js';
import { LIMITS } from '../limits.js';
import { date, id, line, paragraph, photoKeys } from './fields.js';

const place = { roomId: id, stayId: id.nullish() };

export const defectInput = z.object({
  ...place,
  text: line(LIMITS.defectText.max, LIMITS.defectText.min),
  location: line(LIMITS.location, 0).nullish(),
  photoKeys: photoKeys(1),
});

export const serviceRequestInput = z.object({
  ...place,
  type: z.enum(SERVICE_TYPES),
  note: paragraph(LIMITS.note).default(''),
  preferredDate: date.nullish(),
  urgent: z.boolean().optional(),
});

export const caseEventInput = z.object({
  to: line(LIMITS.label).nullish(),
  comment: paragraph(LIMITS.comment).nullish(),
  photoKeys: photoKeys().default([]),
  scheduledDate: date.nullish(),
});

export const assignmentInput = z.object({ assigneeId: id.nullable() });

// What the app asks for in each kind of event.
export const commentInput = caseEventInput.refine((event) => event.comment || event.photoKeys.length > 0, {
  path: ['comment'],
  error: 'required',
});
export const reopeningInput = caseEventInput.extend({ comment: paragraph(LIMITS.comment, 1) });
export const schedulingInput = caseEventInput.extend({ scheduledDate: date });

const flag = z.stringbool({ truthy: ['true'], falsy: ['false'] });

/** As an address holds them: all are text. */
export const inboxFilters = z
  .object({
    q: line(LIMITS.name, 0),
    type: z.enum(INBOX_TYPES),
    propertyId: id,
    state: z.enum(['open', 'closed']),
    unread: flag,
    urgent: flag,
    needsDecision: flag,
    assignee: z.enum(['me', 'none']),
  })
  .partial();
