import { z } from 'zod';
import { ROLES } from '../limits.js';
import { date, email, endNotBeforeStart, id, language, name } from './fields.js';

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

export const stayDatesInput = z
  .object({ start: date.optional(), end: date.optional() })
  .check(endNotBeforeStart);
