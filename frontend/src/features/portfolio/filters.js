// The filters are the route's params, so Back, a reload and a link all keep them.
import { useNavigation, useRoute } from '@react-navigation/native';
import { date, id } from '@tenant-housing/common/rules/inputs/fields';
import { companyFilter } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { STAY_SORTS } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { z } from 'zod';
import { usePushParams } from '../../platform/navigation/usePushParams';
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

const TIME_PARAMS = ['week', 'from', 'to'];

/** `onChange` for a screen's controls. Back undoes a change, but not each letter of a search or step through time. */
export function useFilterChange() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const pushParams = usePushParams();
  return (changed) => {
    const names = Object.keys(changed);
    const isSmallStep = names.every((name) => TIME_PARAMS.includes(name)) || (changed.q && params.q);
    const isSame = names.every((name) => params[name] === changed[name]);
    if (isSmallStep || isSame) navigation.setParams(changed);
    else pushParams(changed);
  };
}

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
