import { useQuery } from '@tanstack/react-query';
import { api } from './api';

/** The query options for one GET, as `prefetchQuery` and `useQueries` take them. */
export const resource = (url, params = {}) => ({
  queryKey: [url, params],
  queryFn: () => api.get(url, { params }),
});

export const useResource = (url, params, options) => useQuery({ ...resource(url, params), ...options });
