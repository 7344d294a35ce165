import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from './api';

/** An infinite query over a `{ items, next }` route, with the `items` of all its pages in one list, and `loadMore`. */
export function usePagedList(url, params = {}, options = {}) {
  const query = useInfiniteQuery({
    queryKey: [url, 'pages', params],
    queryFn: ({ pageParam }) => api.get(url, { params: { ...params, after: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...query, items, loadMore };
}
