import { dotted } from '@tenant-housing/common/text/names';
import { ADDRESS_REFUSALS } from '../inviteForm';

const MOST_NAMED = 8;

export function describeError({ t, format }, { field, code, params = {} }) {
  if (field === 'stay' || ADDRESS_REFUSALS.includes(code)) return t(`errors.${code}`);
  return t(`crew.errors.${code}`, { ...format.params(params), field: t(`crew.fields.${field}`) });
}

function describeDecision({ t, format }, { event, byName, at }) {
  const what = event === 'replaced' ? t('crew.list.replaced') : t(`stays.history.${event}`);
  return dotted([what, byName, format.day(at)]);
}

export function describeNotices(wording, { decision, notices }) {
  const { t, format } = wording;
  const texts = notices.map(({ code, params = {} }) => t(`crew.notices.${code}`, format.params(params)));
  return [...new Set(decision ? [describeDecision(wording, decision), ...texts] : texts)];
}

/** A new name is shown by its own tick box. */
export const describeUpdates = ({ t }, { updates }) =>
  updates
    .filter(({ field }) => field !== 'name')
    .map(({ field, from, to }) => `${t(`crew.fields.${field}`)}: ${from ? `${from} → ${to}` : to}`);

export const describeConflict = ({ format }, { start, end, project, phone }) =>
  dotted([start && format.period(start, end), project, phone]);

/** The phone number and project, unless the row shows them as a change or as held back. */
export function describeExtras({ conflict, updates, ...row }) {
  const isPlain = (field) =>
    !conflict?.start && !conflict?.[field] && !updates.some((update) => update.field === field);
  return dotted(['phone', 'project'].filter(isPlain).map((field) => row[field]));
}

/** With the year, since a wrong year is the commonest slip in a list. A change reads old → new. */
export function describePeriod({ format }, { action, start, end, previous, given }) {
  const hasOwnDates = given.start || given.end || action !== 'new';
  if (!action || !start || !hasOwnDates) return '';
  const first = start.slice(0, 4) === end.slice(0, 4) ? format.day(start) : format.date(start);
  const period = `${first} – ${format.date(end)}`;
  return previous ? `${format.period(previous.start, previous.end)} → ${period}` : period;
}

export const firstFew = (items) =>
  items.length > MOST_NAMED
    ? `${items.slice(0, MOST_NAMED).join(', ')} … (+${items.length - MOST_NAMED})`
    : items.join(', ');
