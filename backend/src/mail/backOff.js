import { MINUTE } from '@tenant-housing/common/rules/dates';

// Retrying an unreachable server costs nothing, unlike a login that it refuses.
const WHILE_UNREACHABLE = 20_000;

export const retryDelay = (earlierFailures) => Math.min(5_000 * 2 ** earlierFailures, 10 * MINUTE);

/** One back-off for the mail server, however many mails wait. */
export function createBackOff(clock) {
  let failures = 0;
  let failedAt;
  let delay;

  function isPaused(longestPause = Infinity) {
    const elapsed = clock() - failedAt;
    return failures > 0 && elapsed >= 0 && elapsed < Math.min(delay, longestPause);
  }

  return {
    isPaused,
    isInDoubt: () => failures > 0,
    fail({ responseCode }) {
      // Mails that were under way together count as one failure.
      if (isPaused(retryDelay(0))) return;
      delay = Math.min(retryDelay(failures++), responseCode ? Infinity : WHILE_UNREACHABLE);
      failedAt = clock();
    },
    reset: () => (failures = 0),
  };
}
