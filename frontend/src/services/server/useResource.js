import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './api';
import { useInSight } from './inSight';
import { queryClient } from './queryClient';

/** The query options for one GET, as `prefetchQuery` and `useResources` take them. */
export const resource = (url, params = {}) => ({
  queryKey: [url, params],
  queryFn: () => api.get(url, { params }),
});

export function useResource(url, params, options) {
  const query = resource(url, params);
  useInSight([query.queryKey]);
  return useQuery({ ...query, ...options });
}

export function useResources(queries, combine) {
  useInSight(queries.map(({ queryKey }) => queryKey));
  return useQueries({ queries, combine });
}

/** Puts these GETs in the cache, so that their screens open without a signal. */
export function usePrefetch(urls) {
  const joined = urls.join(' ');
  useEffect(() => {
    for (const url of joined.split(' ').filter(Boolean)) queryClient.prefetchQuery(resource(url));
  }, [joined]);
}
