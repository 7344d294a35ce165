import { dateIn, daysBetween } from '@tenant-housing/common/rules/dates';
import { createFormats } from '@tenant-housing/common/text/formats';
import { createHyphenator } from '@tenant-housing/common/text/hyphens';
import { createTranslator } from '@tenant-housing/common/text/translator';
import { writtenNote } from '@tenant-housing/common/text/written';
import { serverNow } from '../server/serverClock';

/** All that `useText` gives, for one language. */
export function createWording(language, texts, timeZone, operatorName) {
  const t = createTranslator(language, texts, operatorName);
  const formats = createFormats(language, timeZone, serverNow);

  /** As in a list of mail: 08:47, Yesterday, 4 Jan, 4 Jan 2025. */
  function listTime(instant) {
    const age = daysBetween(dateIn(timeZone, instant), dateIn(timeZone, serverNow()));
    if (age === 0) return formats.time(instant);
    if (age === 1) return t('updates.yesterday');
    return formats.day(instant);
  }

  /** 08:47 for today, and 4 Jan, 08:47 for any other day. */
  function recentTime(instant) {
    const isToday = dateIn(timeZone, instant) === dateIn(timeZone, serverNow());
    return isToday ? formats.time(instant) : formats.dayAndTime(instant);
  }

  const written = (writtenAt, arrivedAt) => writtenNote({ t, format: formats }, writtenAt, arrivedAt);

  /** The server's refusals have their texts in `errors`, and what fails on the device in `outbox.errors`. */
  function errorText({ code, details }) {
    const params = formats.params(details ?? {});
    if (texts.errors[code]) return t(`errors.${code}`, params);
    return texts.outbox.errors[code] ? t(`outbox.errors.${code}`, params) : t('errors.unknown');
  }

  return {
    t,
    language,
    format: { ...formats, listTime, recentTime, written },
    errorText,
    hyphenate: createHyphenator(texts),
  };
}
