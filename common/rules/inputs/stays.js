import { z } from 'zod';
import { LIMITS, ROLES } from '../limits.js';
import { date, email, endNotBeforeStart, id, language, name, paragraph } from './fields.js';

const requiredWith = (field, isNeeded) =>
  z.refine((input) => !isNeeded(input) || Boolean(input[field]), { path: [field], error: 'required' });

const booksRoom = ({ roomId, start, end }) => roomId || start || end;

export const inviteInput = z
  .object({
    name,
    email,
    language,
    role: z.enum(ROLES).default('resident'),
    companyId: id.nullish(),
    roomId: id.nullish(),
    start: date.nullish(),
    end: date.nullish(),
    holdBack: z.boolean().optional(),
    endEarlierStay: z.boolean().optional(),
  })
  .check(
    requiredWith('roomId', booksRoom),
    requiredWith('start', booksRoom),
    requiredWith('end', booksRoom),
    endNotBeforeStart,
  );

export const addressInput = z.object({ email });

/** `none` stands for what belongs to no company. */
export const companyFilter = z.object({ companyId: id.or(z.literal('none')).optional() });

/** Set when only the changeover day is shared, and the earlier stay is to end the day before. */
const endEarlierStay = z.boolean().optional();

export const stayDatesInput = z
  .object({ start: date.optional(), end: date.optional(), endEarlierStay })
  .check(endNotBeforeStart);

export const periodInput = z.object({ start: date, end: date }).check(endNotBeforeStart);
export const stayNoteInput = z.object({ note: paragraph(LIMITS.note) });
export const departureInput = z.object({ lastNight: date });
export const moveInput = z.object({ roomId: id, date, endEarlierStay });
export const replacementInput = z.object({ name, email, language });
export const closeStayInput = z.object({ reason: paragraph(LIMITS.note, 1) });

export const blockInput = z
  .object({ start: date, end: date, note: paragraph(LIMITS.note, 1) })
  .check(endNotBeforeStart);

export const MOST_STAYS_TOGETHER = 200;
const YEAR = 366;

export const stayChangePlanInput = z
  .object({
    stayIds: z.array(id).min(1).max(MOST_STAYS_TOGETHER),
    mode: z.enum(['extend', 'shift', 'endOn']),
    days: z.int().min(-YEAR).max(YEAR).optional(),
    end: date.optional(),
  })
  .check(
    requiredWith('end', ({ mode }) => mode === 'endOn'),
    requiredWith('days', ({ mode }) => mode !== 'endOn'),
  );

export const stayChangesInput = z.object({
  changes: z
    .array(z.object({ id, start: date, end: date, endEarlierStay }).check(endNotBeforeStart))
    .min(1)
    .max(MOST_STAYS_TOGETHER),
});
