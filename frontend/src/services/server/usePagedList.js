import { NavigationContext } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo, useReducer, useRef } from 'react';
import { api } from './api';
import { useInSight } from './inSight';

// Not `isFetching`: the start of a refresh changes nothing that a list shows, except the Retry of a failed one.
const SHOWN = ['data', 'status', 'dataUpdatedAt', 'isFetchingNextPage'];

/** Returns a function that tells whether to defer a render: a covered screen catches up when it is shown again. */
function useDeferredRender() {
  const navigation = useContext(NavigationContext);
  const isBehind = useRef(false);
  const [, render] = useReducer((count) => count + 1, 0);

  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        if (isBehind.current) render();
        isBehind.current = false;
      }),
    [navigation],
  );

  return () => {
    const isCovered = navigation?.isFocused() === false;
    isBehind.current ||= isCovered;
    return isCovered;
  };
}

async function loadNextPage({ data, hasNextPage, fetchNextPage }) {
  if (!hasNextPage) return;
  const after = await fetchNextPage({ cancelRefetch: false });
  // While a refresh is under way, the library only waits for that.
  if (after.isSuccess && after.data.pages.length === data.pages.length) await loadNextPage(after);
}

/** An infinite query over a `{ items, next }` route, with the `items` of all its pages in one list, and `loadMore`. */
export function usePagedList(url, params = {}, options = {}) {
  const deferRender = useDeferredRender();
  const queryKey = [url, 'pages', params];
  useInSight([queryKey]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(url, { params: { ...params, after: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    notifyOnChangeProps() {
      // The first rows are rendered even so, for a tab that is prepared out of sight.
      if (query.data && deferRender()) return [];
      return query.isError ? 'all' : SHOWN;
    },
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items, loadMore: () => loadNextPage(query) };
}
