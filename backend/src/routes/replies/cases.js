import { SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { z } from 'zod';
import { count, flag, maybeText, photoKeyList, text } from './parts.js';

const place = { roomId: maybeText, roomLabel: maybeText, propertyId: maybeText, propertyName: maybeText };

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
  reason: maybeText,
  internal: flag,
  droppedStep: maybeText,
  assigns: flag,
  assigneeId: maybeText,
  assigneeName: maybeText,
  writtenAt: maybeText,
  at: text,
});

const reportReply = z.object({
  id: text,
  clientId: maybeText,
  status: text,
  reason: maybeText,
  ...place,
  stayId: maybeText,
  companyId: maybeText,
  reporterId: text,
  reporterName: text,
  assigneeId: maybeText,
  assigneeName: maybeText,
  scheduledDate: maybeText,
  urgent: flag,
  writtenAt: maybeText,
  createdAt: text,
  activityAt: text,
});

export const defectReply = reportReply.extend({ text, location: maybeText, photoKeys: photoKeyList });

export const serviceRequestReply = reportReply.extend({
  type: z.enum(SERVICE_TYPES),
  note: text,
  preferredDate: maybeText,
  lockOut: flag,
});

export const caseRowReply = z.object({
  id: text,
  clientId: maybeText,
  type: text,
  status: text,
  reason: maybeText,
  ...place,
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
  damagedCount: count.nullable(),
  missingCount: count.nullable(),
  photoCount: count.nullable(),
  skippedPhotoCount: count.nullable(),
  findingCount: count.nullable(),
  disputedFindingCount: count.nullable(),
  inspectedAt: maybeText,
  leavesAt: maybeText,
  urgent: flag,
  overdue: flag,
  lockOut: flag,
  chased: flag,
  askedBy: maybeText,
  unansweredSince: maybeText,
  companyName: maybeText,
  commenterName: maybeText,
  waitingSince: maybeText,
  activityAt: text,
  unread: flag,
});

export const caseReply = caseRowReply.extend({
  reporterId: maybeText,
  assigneeId: maybeText,
  location: maybeText,
  preferredDate: maybeText,
  reporterPhone: maybeText,
  reporterErasedAt: maybeText,
  companyId: maybeText,
  grantedEnd: maybeText,
  escalatedAt: maybeText,
  writtenAt: maybeText,
  createdAt: text,
  revision: count,
  events: z.array(eventReply),
  earlier: z.array(caseRowReply),
});
