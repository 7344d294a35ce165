import { addDays } from '@tenant-housing/common/rules/dates';
import { id } from '@tenant-housing/common/rules/inputs/fields';
import { nightsPeriod } from '@tenant-housing/common/rules/inputs/nights';
import { NIGHTS_TABLES } from '@tenant-housing/common/rules/nights';
import { monthOf } from '@tenant-housing/common/rules/timeline';
import { z } from 'zod';
import { useToday } from '../../../services/server/useToday';
import { filtersOf, lenient } from '../filters';

// Early in a month, the books are being closed on the one before.
const CLOSING_DAYS = 10;

const ownParams = z.object({
  by: z.enum(NIGHTS_TABLES).catch('project'),
  userId: lenient(id),
  noProject: lenient(z.literal('true')),
});

/** What the address asks for: a `period`, a `scope`, the table (`by`) and, for its stays, a `row`. */
export function useNightsParams(route) {
  const usual = monthOf(addDays(useToday(), -CLOSING_DAYS));
  const { companyId, propertyId, project } = filtersOf(route);
  const { by, userId, noProject } = ownParams.parse(route.params ?? {});
  return {
    period: nightsPeriod.safeParse(route.params).data ?? usual,
    scope: { companyId, propertyId },
    by,
    row: { userId, project, noProject },
  };
}

/** The params that pick out the stays of a row. */
export function paramsOfRow(by, row) {
  if (by === 'person') return { userId: row.id };
  if (by === 'property') return { propertyId: row.id };
  return row.name ? { project: row.name } : { noProject: 'true' };
}

export function periodName(format, { from, to }) {
  const month = monthOf(from);
  return month.from === from && month.to === to ? format.monthAndYear(from) : format.fullPeriod(from, to);
}
