import { DAY } from '@tenant-housing/common/rules/dates';
import { QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from '../session/session';

const QUIET_TIME = 250;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The system's word on the network is only a hint, so a query always tries, and fails at once if it must.
      networkMode: 'always',
      retry: (failures, error) => error.status >= 500 && failures < 2,
      staleTime: 5000,
      gcTime: 7 * DAY,
      refetchOnWindowFocus: false,
    },
  },
});

/** Refetches what is on screen now, and marks the rest as stale. */
export async function refreshQueries() {
  // A first load that is under way may have been answered before the change, and is not restarted.
  const isFirstLoad = (query) => query.state.data === undefined;
  const firstLoads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching', predicate: isFirstLoad });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

let isRefreshing = false;
let isWanted = false;

/** The same for hints, which come in bursts: the first is served at once, and the rest together after it. */
export async function refreshQueriesSoon() {
  isWanted = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isWanted) {
    isWanted = false;
    await refreshQueries();
    await new Promise((resolve) => setTimeout(resolve, QUIET_TIME));
  }
  isRefreshing = false;
}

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
