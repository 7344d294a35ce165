import { z } from 'zod';
import { LANGUAGES, LIMITS } from '../limits.js';
import { base, date, id, line, paragraph } from './fields.js';
import { doorCode } from './places.js';

const WAY_IN_LENGTH = 1000;
const ADDRESS_LENGTH = 200;
const WIFI_LENGTH = 64;

const note = paragraph(LIMITS.note).nullish();
const wayIn = paragraph(WAY_IN_LENGTH);

export const doorCodeInput = z.object({ doorCode, base });

export const extensionInput = z.object({ requestedEnd: date, note });

/** `end` is for accepting until another day than the one asked for. */
export const acceptInput = z.object({ end: date.optional(), comment: note });

export const declineInput = z.object({ comment: note });

/** A field that is left out stays as it is, and an empty one is cleared. */
export const factsInput = z.object({
  address: line(ADDRESS_LENGTH, 0).nullish(),
  wayIn: wayIn.nullish(),
  wayInTranslations: z.partialRecord(z.enum(LANGUAGES), wayIn).optional(),
  entranceCode: line(LIMITS.doorCode, 0).nullish(),
  wifiName: paragraph(WIFI_LENGTH).nullish(),
  wifiPassword: paragraph(WIFI_LENGTH).nullish(),
  photoKey: id.nullish(),
  entrancePhotoKey: id.nullish(),
  base,
});
