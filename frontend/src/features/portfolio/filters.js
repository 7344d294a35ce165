// The filters are the route's params, so Back, a reload and a link all keep them.
import { date, id } from '@tenant-housing/common/rules/inputs/fields';
import { companyFilter } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { STAY_SORTS } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { z } from 'zod';
import { pushParams } from '../../platform/navigation/paramsHistory';
import { ZOOMS } from './timeline/scale';

export const ROOM_STATES = ['occupied', 'vacant', 'arriving', 'leaving'];
export const PEOPLE_FILTERS = ['tonight', 'notAccepted', 'noPhone'];

// Anyone can mistype an address, and a filter that makes no sense filters nothing.
export const lenient = (schema) => schema.optional().catch(undefined);

const filterParams = z.object({
  view: lenient(z.enum(['timeline', 'rooms', 'properties'])),
  show: lenient(z.enum([...ROOM_STATES, ...PEOPLE_FILTERS])),
  q: lenient(z.string().min(1).max(LIMITS.name)),
  companyId: lenient(companyFilter.shape.companyId),
  propertyId: lenient(id),
  project: lenient(z.string().min(1).max(LIMITS.name)),
  freeFrom: lenient(date),
  freeTo: lenient(date),
  week: lenient(date),
  zoom: lenient(z.enum(Object.keys(ZOOMS))),
  sort: lenient(z.enum(STAY_SORTS)),
  order: lenient(z.enum(['asc', 'desc'])),
});

export const filtersOf = (route) => filterParams.parse(route.params ?? {});

/** `onChange` for a screen's controls. Back undoes a change, but not each letter of a search or step through time. */
export const filterChanger =
  ({ route, navigation }) =>
  (changed) => {
    const isSmallStep = Object.keys(changed).join() === 'week' || (changed.q && route.params?.q);
    const isSame = Object.entries(changed).every(([name, value]) => route.params?.[name] === value);
    if (isSmallStep || isSame) navigation.setParams(changed);
    else navigation.dispatch(pushParams(changed));
  };

export const isOfProject = (stay, project) => !project || fold(stay.project ?? '') === fold(project);

export const NO_FILTERS = {
  show: undefined,
  project: undefined,
  q: undefined,
  freeFrom: undefined,
  freeTo: undefined,
};

export const freePeriodOf = ({ freeFrom, freeTo }) =>
  freeFrom <= freeTo ? { start: freeFrom, end: freeTo } : undefined;
