import { ADDRESS_REFUSALS } from '../inviteForm';

const MOST_NAMED = 8;

export function describeError({ t, format }, { field, code, params = {} }) {
  if (field === 'stay' || ADDRESS_REFUSALS.includes(code)) return t(`errors.${code}`);
  return t(`crew.errors.${code}`, { ...format.params(params), field: t(`crew.fields.${field}`) });
}

export const describeNotices = ({ t, format }, { notices }) =>
  notices.map(({ code, params = {} }) => t(`crew.notices.${code}`, format.params(params)));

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
