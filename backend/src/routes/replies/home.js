import { z } from 'zod';
import { houseNoticeReply } from './houseNotices.js';
import { moveOutSummaryReply } from './moveOuts.js';
import { count, maybeText, stored, text } from './parts.js';
import { awayReply, stayReply } from './stays.js';

export const factsReply = z.object({
  address: maybeText,
  wayIn: maybeText,
  wayInTranslations: stored(z.record(text, text)),
  entranceCode: maybeText,
  wifiName: maybeText,
  wifiPassword: maybeText,
  photoKey: maybeText,
  entrancePhotoKey: maybeText,
});

const homeStay = stayReply.extend({
  ...factsReply.shape,
  city: text,
  companyName: maybeText,
  away: awayReply,
  firstOpenedAt: maybeText,
  roomCheckedAt: maybeText,
  previousStayId: maybeText,
  doorCode: maybeText,
  doorCodeChangedAt: maybeText,
  doorCodeLapsesAt: maybeText,
  entranceCodeChangedAt: maybeText,
  moveOut: moveOutSummaryReply.nullable(),
  extension: z
    .object({ id: text, status: text, requestedEnd: text, grantedEnd: maybeText, activityAt: text })
    .nullable(),
});

const pendingItem = z.discriminatedUnion('type', [
  z.object({ type: z.literal('move_out'), stayId: text }),
  z.object({ type: z.literal('move_in'), stayId: text }),
  z.object({ type: z.literal('findings'), stayId: text, roomLabel: text, propertyName: text, count }),
  z.object({ type: z.literal('document'), id: text, title: text, version: count }),
  z.object({ type: z.literal('messages'), count, latestText: maybeText }),
]);

export const homeReply = z.object({
  today: text,
  stays: z.array(homeStay),
  notices: z.array(houseNoticeReply),
  pending: z.array(pendingItem),
});
