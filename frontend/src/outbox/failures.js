import { MINUTE } from '@tenant-housing/common/rules/dates';
import { isRefusal } from '../utils/AppError.js';

const BACKOFF = [5000, 30_000, 2 * MINUTE, 10 * MINUTE];
const MAX_ATTEMPTS = 10;
const WHILE_UNREACHABLE = 30_000;

/** A wait longer than any that is ever set means that the clock was turned back. */
export const backoffLeft = ({ retryAt }, now) => (retryAt - now > BACKOFF.at(-1) ? 0 : retryAt - now);

/** How an entry changes after a failed try. `serverIsThere` tells a fault of this entry from a dead link. */
export function afterFailure(entry, error, { now, serverIsThere }) {
  const { code = 'unknown', fields, details, retryAfter } = error;
  const lastError = { code, fields, details };

  if (isRefusal(error) || code === 'photo_missing') {
    return {
      state: 'attention',
      wasRefused: true,
      mayBeStored: false,
      attempts: entry.attempts + 1,
      lastError,
    };
  }
  if (!serverIsThere) return { retryAt: now + WHILE_UNREACHABLE, lastError };
  if (retryAfter) return { retryAt: now + Math.min(retryAfter, BACKOFF.at(-1)), lastError };

  const attempts = entry.attempts + 1;
  if (attempts >= MAX_ATTEMPTS) return { state: 'attention', attempts, lastError };
  return { attempts, retryAt: now + (BACKOFF[attempts - 1] ?? BACKOFF.at(-1)), lastError };
}
