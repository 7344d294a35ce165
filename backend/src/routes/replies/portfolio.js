import { STAY_STATUSES } from '@tenant-housing/common/rules/stays';
import { z } from 'zod';
import { count, listOf, maybeText, text } from './parts.js';
import { inviteStateReply, managedStayReply, readinessReply } from './stays.js';

/** `id` is null for a stay that the reader may not see, and `userId` for a block. One that closed early ends then. */
const roomStay = z.object({
  id: maybeText,
  userId: maybeText,
  userName: maybeText,
  start: text,
  end: text,
  status: z.enum(STAY_STATUSES),
  note: maybeText.optional(),
  closedOn: maybeText.optional(),
  readiness: readinessReply.optional(),
  ...managedStayReply.pick({ project: true, away: true, arrivedAt: true, hasMovedIn: true }).partial().shape,
});

export const roomRowReply = z.object({
  id: text,
  label: text,
  propertyId: text,
  propertyName: text,
  city: text,
  contractCompanyId: maybeText,
  stays: z.array(roomStay),
  openReports: count,
  decisions: z.array(z.object({ id: text, type: text })),
});

export const roomDetailReply = roomRowReply.extend({
  address: maybeText,
  companyName: maybeText,
});

const counts = z.object({
  rooms: count,
  occupied: count,
  vacant: count,
  arriving: count,
  leaving: count,
  free: count,
});

export const summaryReply = counts.extend({
  properties: z.array(
    counts.extend({ id: text, name: text, city: text, address: maybeText, photoKey: maybeText }),
  ),
});

export const arrivalReply = managedStayReply.extend({
  phone: maybeText,
  readiness: readinessReply.nullable(),
});

const personRowReply = inviteStateReply.extend({
  id: text,
  name: text,
  email: maybeText,
  phone: maybeText,
  role: text,
  language: text,
  companyName: maybeText,
  stays: z.array(managedStayReply),
});

/** Tonight's list by room has `headcounts`, for the whole of each property on the page. */
export const peopleReply = listOf(personRowReply).extend({
  headcounts: z.array(z.object({ propertyId: text, people: count, unconfirmed: count })).optional(),
});
