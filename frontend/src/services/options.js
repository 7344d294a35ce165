// Whole lists as `{ value, label }` options, for staff's selects and filters.
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useEffect } from 'react';
import { usePagedList } from './server/usePagedList';

/** A `usePagedList` query that goes on until it has every page. */
function useWholeList(url, params, options) {
  const query = usePagedList(url, { ...params, limit: LIMITS.page }, options);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

const asOptions = ({ items }) => items.map(({ id, name }) => ({ value: id, label: name }));

export const useAllProperties = () => useWholeList('/properties');

export const usePropertyOptions = () => asOptions(useAllProperties());
export const useStaffOptions = (options) => asOptions(useWholeList('/users', { role: 'staff' }, options));

// Hours that were worked outlast the colleague and the property.
export const useFormerStaffOptions = () =>
  asOptions(useWholeList('/users', { role: 'staff', deactivated: true }));
export const useEveryPropertyOption = () => [
  ...usePropertyOptions(),
  ...asOptions(useWholeList('/properties', { archived: true })),
];

export const useCompanyOptions = (options) => asOptions(useWholeList('/companies', {}, options));

export const useProjectOptions = (companyId) =>
  useWholeList('/projects', { companyId }).items.map(({ name }) => ({ value: name, label: name }));
