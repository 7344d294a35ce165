import { asDate } from '@tenant-housing/common/rules/inputs/fields';

export const usablePeriod = ({ start, end }) => (asDate(start) <= asDate(end) ? { start, end } : null);
