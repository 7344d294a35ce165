import { z } from 'zod';
import { LIMITS, ROLES } from '../limits.js';
import {
  base,
  date,
  email,
  endNotBeforeStart,
  id,
  language,
  line,
  name,
  paragraph,
  phone,
} from './fields.js';

const requiredWith = (field, isNeeded) =>
  z.refine((input) => !isNeeded(input) || Boolean(input[field]), { path: [field], error: 'required' });

const booksRoom = ({ roomId, start, end }) => roomId || start || end;

/** Set to be refused with `needs_confirmation`, where the change would otherwise go through with a warning. */
export const askFirst = z.boolean().optional();

const project = line(LIMITS.label, 0).nullish();

/** A person can be booked by name alone, and a form sends an address that was left out as empty text. */
const newcomer = {
  name,
  email: z.preprocess((text) => (text?.trim?.() === '' ? null : text), email.nullish()).optional(),
  language,
  phone: phone.nullish(),
};

export const inviteInput = z
  .object({
    ...newcomer,
    // A known person, in place of their address.
    userId: id.nullish(),
    project,
    askFirst,
    role: z.enum(ROLES).default('resident'),
    companyId: id.nullish(),
    roomId: id.nullish(),
    start: date.nullish(),
    end: date.nullish(),
    holdBack: z.boolean().optional(),
    endEarlierStay: z.boolean().optional(),
  })
  .check(
    requiredWith('email', (input) => !booksRoom(input)),
    requiredWith('roomId', booksRoom),
    requiredWith('start', booksRoom),
    requiredWith('end', booksRoom),
    endNotBeforeStart,
  );

export const addressInput = z.object({ email, base });

/** `none` stands for what belongs to no company. */
export const companyFilter = z.object({ companyId: id.or(z.literal('none')).optional() });

/** Set when only the changeover day is shared, and the earlier stay is to end the day before. */
const endEarlierStay = z.boolean().optional();

/** With `wholeBooking`, `start` and `end` are the first and last day of all the person's linked stays. */
export const stayChangeInput = z
  .object({ start: date, end: date, wholeBooking: z.boolean(), project, endEarlierStay, askFirst, base })
  .partial()
  .check(endNotBeforeStart);

export const periodInput = z.object({ start: date, end: date }).check(endNotBeforeStart);
export const stayNoteInput = z.object({ note: paragraph(LIMITS.note), base });
export const projectInput = z.object({ project });
export const departureInput = z.object({ lastNight: date });
export const moveInput = z.object({ roomId: id, date, endEarlierStay, askFirst });
export const swapInput = z.object({ stayIds: z.array(id).length(2), date, askFirst });
export const replacementInput = z.object({ ...newcomer, askFirst });
export const awayInput = z.object({ periods: z.array(periodInput).max(200), base });
export const closeStayInput = z.object({ reason: paragraph(LIMITS.note, 1) });

export const blockInput = z
  .object({ start: date, end: date, note: paragraph(LIMITS.note, 1) })
  .check(endNotBeforeStart);

export const MOST_STAYS_TOGETHER = 200;
const YEAR = 366;

const stayIds = z.array(id).min(1).max(MOST_STAYS_TOGETHER);
const weeks = z.int().min(1).max(26);

export const stayProjectsInput = z.object({ stayIds, project: line(LIMITS.label, 0).nullable() });

const rotation = z
  .object({ weeksOn: weeks, weeksOff: weeks, from: date.optional(), until: date })
  .refine(({ from, until }) => !from || from <= until, { path: ['until'], error: 'end_before_start' })
  .optional();

export const stayChangePlanInput = z
  .object({
    stayIds,
    mode: z.enum(['extend', 'shift', 'endOn', 'rotate']),
    days: z.int().min(-YEAR).max(YEAR).optional(),
    end: date.optional(),
    rotation,
  })
  .check(
    requiredWith('end', ({ mode }) => mode === 'endOn'),
    requiredWith('rotation', ({ mode }) => mode === 'rotate'),
    requiredWith('days', ({ mode }) => mode === 'extend' || mode === 'shift'),
  );

/** `oldStart` and `oldEnd` are the dates that the preview showed. If they have changed since, nothing is written. */
const stayChange = z
  .object({ id, start: date, end: date, oldStart: date.optional(), oldEnd: date.optional(), endEarlierStay })
  .check(endNotBeforeStart);

export const stayChangesInput = z.object({
  changes: z.array(stayChange).min(1).max(MOST_STAYS_TOGETHER),
  rotation,
  askFirst,
});
