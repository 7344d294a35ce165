import { ROW_ACTIONS } from '@tenant-housing/common/rules/inputs/imports';
import { z } from 'zod';
import { count, maybeText, text } from './parts.js';

const params = z.record(text, z.union([text, count]).nullish()).optional();
const place = z.object({ roomId: maybeText, roomLabel: text.optional(), propertyName: text.optional() });
const person = z.object({
  name: text,
  email: maybeText,
  phone: text,
  project: text,
  language: text,
  start: text,
  end: text,
});
const listedRoom = z.object({ property: text, city: text, room: text, doorCode: text, company: text });
const ticks = { overrules: z.boolean().optional(), correctsName: z.boolean().optional() };

const row = place.extend({
  line: count,
  action: z.enum(ROW_ACTIONS).nullable(),
  previous: z.object({ start: text, end: text }).optional(),
  updates: z.array(z.object({ field: text, from: maybeText, to: text })),
  storedName: text.optional(),
  conflict: z.object({ start: text, end: text, phone: text, project: text }).partial().optional(),
  decision: z.object({ event: text, byName: maybeText, at: text }).optional(),
  errors: z.array(z.object({ line: count, field: text, code: text, params })),
  notices: z.array(z.object({ code: text, params })),
});

const preview = z.object({
  sheet: maybeText.optional(),
  sheets: z.array(text).optional(),
  encodings: z.array(z.object({ encoding: text, sample: text })).optional(),
  skippedLines: z.array(count).optional(),
  hiddenSheets: z.array(text).optional(),
  hiddenLines: z.array(count).optional(),
  hiddenColumns: z.array(text).optional(),
  struckRows: z.array(z.object({ line: count, label: text })).optional(),
  partlyStruckLines: z.array(count).optional(),
  guessedHeadings: z.array(text).optional(),
});

export const crewPreviewReply = preview.extend({
  rows: z.array(
    row.extend(person.shape).extend({
      given: person.extend({ line: count, property: text, room: text, roomId: text.nullish(), ...ticks }),
      alternative: place.optional(),
    }),
  ),
});

export const roomsPreviewReply = preview.extend({
  rows: z.array(
    row
      .extend(listedRoom.shape)
      .extend(person.partial().shape)
      .extend({
        given: person.extend(listedRoom.shape).extend({ line: count, ...ticks }),
        holdBack: z.boolean().optional(),
      }),
  ),
  newProperties: z.array(text),
  newCompanies: z.array(text),
});
