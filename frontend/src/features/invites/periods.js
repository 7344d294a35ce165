import { date } from '@tenant-housing/common/rules/inputs/fields';

/** The text if it is a date, and else undefined. A date field reports each digit of a year as it is typed. */
export const asDate = (text) => date.safeParse(text).data;

export const usablePeriod = ({ start, end }) => (asDate(start) <= asDate(end) ? { start, end } : null);
