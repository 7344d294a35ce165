const twoDigits = (number) => String(number).padStart(2, '0');

/** 1:05:09 */
export function stopwatchText(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** 45 min, or 1 h 05 min */
export const durationText = (t, minutes) =>
  minutes < 60
    ? t('today.minutes', { minutes })
    : t('today.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: twoDigits(minutes % 60) });
