// The parts that every input is made of. The app's forms and the server's routes parse with the same schemas.
import { z } from 'zod';
import { EMAIL_SHAPE, plainAddress } from '../emails.js';
import { LANGUAGES, LIMITS } from '../limits.js';

// Control characters other than tab and line ends, and halves of a surrogate pair: no database keeps them intact.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const storable = z.string().refine((value) => !UNSTORABLE.test(value), 'bad_characters');
const inLivingYears = (value) => value >= '2000' && value < '2200';

/** Text that may run over several lines. */
export const paragraph = (max, min = 0) => storable.trim().normalize('NFC').min(min).max(max);

/** One line: line breaks and runs of spaces, as pasted text has them, become one space. */
export const line = (max, min = 1) =>
  storable
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .trim()
    .normalize('NFC')
    .min(min)
    .max(max);

export const id = z.string().regex(UUID, 'invalid');
export const clientId = z.string().regex(/^[\x21-\x7e]{1,100}$/, 'invalid');
export const name = line(LIMITS.name);
export const language = z.enum(LANGUAGES);
export const photoKeys = (min = 0) => z.array(id).min(min).max(LIMITS.photos);

/** For signing in. Earlier releases stored addresses that `email` refuses, and staff can hand those a code. */
export const storedEmail = z
  .string()
  .overwrite(plainAddress)
  .min(1)
  .max(LIMITS.email, { abort: true })
  .regex(EMAIL_SHAPE, 'bad_email');

// A domain may have any letters. Before the @, most mail servers take only ASCII.
const MAILBOX = /^(?=[^@]{1,64}@)[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@/;
const DOMAIN = /@([^.-]([^.]{0,61}[^.-])?\.)+(\p{L}{2,63}|xn--[a-z\d-]+)$/u;

export const email = storedEmail.regex(MAILBOX, 'bad_email').regex(DOMAIN, 'bad_email');

/** As it was written, with its spaces and brackets. Empty for none. */
export const phone = line(30, 0).regex(/^$|^\(?\+?([ ().\-/]*\d){5,}$/, 'bad_phone');

export const date = z.iso.date('bad_date').refine(inLivingYears, 'bad_date');

/** The text if it is a date, and else undefined: for an address, or a field that is still being typed in. */
export const asDate = (text) => date.safeParse(text).data;

export const instant = z.iso
  .datetime({ offset: true, error: 'bad_date', abort: true })
  .refine(inLivingYears, { error: 'bad_date', abort: true })
  .overwrite((value) => new Date(value).toISOString());

/** In an edit: what each changed field held when the sender began to change it. */
export const base = z.record(z.string(), z.unknown()).optional();

/** For `.check()` on an object with `start` and `end`. It waits until both are dates. */
export const endNotBeforeStart = z.refine(({ start, end }) => !start || !end || start <= end, {
  path: ['end'],
  error: 'end_before_start',
  when: ({ issues }) => issues.every(({ path }) => path?.length > 0 && !['start', 'end'].includes(path[0])),
});
