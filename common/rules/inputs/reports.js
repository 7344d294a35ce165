import { z } from 'zod';
import { INBOX_TYPES, SERVICE_TYPES, STEP_REASONS } from '../cases.js';
import { LIMITS } from '../limits.js';
import { base, date, id, line, paragraph, photoKeys } from './fields.js';

// A room, or for its shared areas a property.
const place = { roomId: id.nullish(), propertyId: id.nullish(), stayId: id.nullish() };
const hasPlace = z.refine(({ roomId, propertyId }) => roomId || propertyId, {
  path: ['roomId'],
  error: 'required',
  // Also beside the problems of other fields, so that a form shows all at once.
  when: ({ value }) => Boolean(value),
});

export const defectInput = z
  .object({
    ...place,
    text: line(LIMITS.defectText.max, LIMITS.defectText.min),
    location: line(LIMITS.location, 0).nullish(),
    photoKeys: photoKeys(1),
  })
  .check(hasPlace);

export const serviceRequestInput = z
  .object({
    ...place,
    type: z.enum(SERVICE_TYPES),
    note: paragraph(LIMITS.note).default(''),
    preferredDate: date.nullish(),
    urgent: z.boolean().optional(),
  })
  .check(hasPlace);

export const enquiryInput = z.object({ text: paragraph(LIMITS.comment, 1) });

export const caseEventInput = z.object({
  to: line(LIMITS.label).nullish(),
  from: line(LIMITS.label).nullish(),
  reason: z.enum(STEP_REASONS).nullish(),
  comment: paragraph(LIMITS.comment).nullish(),
  photoKeys: photoKeys().default([]),
  scheduledDate: date.nullish(),
  base,
  internal: z.boolean().optional(),
});

export const assignmentInput = z.object({ assigneeId: id.nullable(), base });

// What the app asks for in each kind of event.
export const commentInput = caseEventInput.refine((event) => event.comment || event.photoKeys.length > 0, {
  path: ['comment'],
  error: 'required',
});
export const reopeningInput = caseEventInput.extend({ comment: paragraph(LIMITS.comment, 1) });
export const schedulingInput = caseEventInput.extend({ scheduledDate: date });

/** For a form's `.check()`. The server takes a past date, since it may have passed while the outbox waited. */
export const notPast = (field, today) =>
  z.refine((values) => !values[field] || values[field] >= today, { path: [field], error: 'in_the_past' });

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
    raised: flag,
    needsDecision: flag,
    stillThere: flag,
    damageFound: flag,
    assignee: z.enum(['me', 'none']),
  })
  .partial();
