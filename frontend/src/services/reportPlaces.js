import { queryClient } from './server/queryClient';
import { resource, useResource } from './server/useResource';
import { session } from './session/session';

const PLACES = '/report-places';

export const useReportPlaces = (options) => useResource(PLACES, undefined, options);

/** Prefetches the list while there is a signal: it is needed in basements. */
export function fetchReportPlacesAhead() {
  if (['company', 'staff'].includes(session.get().user?.role)) queryClient.prefetchQuery(resource(PLACES));
}
