import { SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { z } from 'zod';
import { count, flag, maybeText, photoKeyList, text } from './parts.js';

export const eventReply = z.object({
  id: text,
  clientId: maybeText,
  targetId: text,
  from: maybeText,
  to: text,
  byUserId: maybeText,
  byName: maybeText,
  byRole: maybeText,
  comment: maybeText,
  photoKeys: photoKeyList,
  scheduledDate: maybeText,
  assigns: flag,
  assigneeName: maybeText,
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

export const caseRowReply = z.object({
  id: text,
  clientId: maybeText,
  type: text,
  status: text,
  roomId: text,
  roomLabel: text,
  propertyId: text,
  propertyName: text,
  stayId: maybeText,
  reporterName: maybeText,
  assigneeName: maybeText,
  text,
  photoKeys: photoKeyList,
  serviceType: maybeText,
  scheduledDate: maybeText,
  requestedEnd: maybeText,
  round: count.nullable(),
  itemCount: count.nullable(),
  exceptionCount: count.nullable(),
  urgent: flag,
  overdue: flag,
  waitingSince: maybeText,
  activityAt: text,
  unread: flag,
});

export const caseReply = caseRowReply.extend({
  reporterId: maybeText,
  assigneeId: maybeText,
  location: maybeText,
  preferredDate: maybeText,
  createdAt: text,
  revision: count,
  events: z.array(eventReply),
  earlier: z.array(caseRowReply),
});
