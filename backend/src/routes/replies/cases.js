import { SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { z } from 'zod';
import { flag, maybeText, photoKeyList, text } from './parts.js';

export const eventReply = z.object({
  id: text,
  targetId: text,
  from: maybeText,
  to: text,
  byUserId: maybeText,
  byName: maybeText,
  byRole: maybeText,
  comment: maybeText,
  photoKeys: photoKeyList,
  at: text,
});

const reportReply = z.object({
  id: text,
  clientId: maybeText,
  status: text,
  roomId: text,
  roomLabel: text,
  propertyId: text,
  propertyName: text,
  stayId: maybeText,
  companyId: maybeText,
  reporterId: text,
  reporterName: text,
  assigneeId: maybeText,
  assigneeName: maybeText,
  scheduledDate: maybeText,
  createdAt: text,
  activityAt: text,
});

export const defectReply = reportReply.extend({ text, location: maybeText, photoKeys: photoKeyList });

export const serviceRequestReply = reportReply.extend({
  type: z.enum(SERVICE_TYPES),
  note: text,
  preferredDate: maybeText,
  urgent: flag,
});
