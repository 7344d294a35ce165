import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useEffect } from 'react';
import { usePagedList } from './usePagedList';

/** Every company as a `{ value, label }` option. For staff. */
export function useCompanyOptions(options) {
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = usePagedList(
    '/companies',
    { limit: LIMITS.page },
    options,
  );
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return items.map(({ id, name }) => ({ value: id, label: name }));
}
