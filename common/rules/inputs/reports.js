import { z } from 'zod';
import { SERVICE_TYPES } from '../cases.js';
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
