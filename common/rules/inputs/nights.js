import { z } from 'zod';
import { daysBetween } from '../dates.js';
import { date } from './fields.js';

// Two years, one of them a leap year.
const MOST_NIGHTS = 365 + 366;

export const nightsPeriod = z.object({ from: date, to: date }).check(
  z.refine(({ from, to }) => !(to < from), { path: ['to'], error: 'end_before_start' }),
  z.refine(({ from, to }) => !(daysBetween(from, to) >= MOST_NIGHTS), {
    path: ['to'],
    error: 'over_two_years',
  }),
);
