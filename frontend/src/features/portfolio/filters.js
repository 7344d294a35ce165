// The filters are the route's params, so Back, a reload and a link all keep them.
import { date, id } from '@tenant-housing/common/rules/inputs/fields';
import { companyFilter } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';

export const ROOM_STATES = ['occupied', 'vacant', 'arriving', 'leaving'];

// Anyone can mistype an address, and a filter that makes no sense filters nothing.
const lenient = (schema) => schema.optional().catch(undefined);

const filterParams = z.object({
  view: lenient(z.enum(['timeline', 'rooms', 'properties'])),
  show: lenient(z.enum([...ROOM_STATES, 'notAccepted'])),
  q: lenient(z.string().min(1).max(LIMITS.name)),
  companyId: lenient(companyFilter.shape.companyId),
  propertyId: lenient(id),
  freeFrom: lenient(date),
  freeTo: lenient(date),
  week: lenient(date),
});

export const filtersOf = (route) => filterParams.parse(route.params ?? {});

export const NO_FILTERS = { show: undefined, q: undefined, freeFrom: undefined, freeTo: undefined };

export const freePeriodOf = ({ freeFrom, freeTo }) =>
  freeFrom <= freeTo ? { start: freeFrom, end: freeTo } : undefined;
