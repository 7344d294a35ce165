import { DAY } from '@tenant-housing/common/rules/dates';
import { QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from '../session/session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The system's online flag is only a hint, so a query always tries, and fails at once if it must.
      networkMode: 'always',
      retry: (failures, error) => error.status >= 500 && failures < 2,
      staleTime: 5000,
      gcTime: 7 * DAY,
      refetchOnWindowFocus: false,
    },
  },
});

const fetches = new WeakMap();

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (action?.type === 'fetch') fetches.set(query, { ...fetches.get(query), startedAt: Date.now() });
  if (action?.type === 'success' && !action.manual && !query.state.fetchMeta?.fetchMore) {
    fetches.set(query, { askedAt: fetches.get(query)?.startedAt });
  }
});

/** When the data that arrived at `dataUpdatedAt` was asked for: it may lack whatever was sent since. */
export function askedAt({ dataUpdatedAt }) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.dataUpdatedAt === dataUpdatedAt });
  return Math.min(dataUpdatedAt, ...queries.map((query) => fetches.get(query)?.askedAt ?? dataUpdatedAt));
}

onSessionEnd(() => queryClient.clear());
