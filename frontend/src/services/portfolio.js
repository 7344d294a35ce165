import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { api } from './server/api';
import { usePagedList } from './server/usePagedList';
import { useResource, useResources } from './server/useResource';

const A_FEW = { limit: 8 };

/** A list stays on screen while it is fetched with other filters. */
export const STEADY = { placeholderData: keepPreviousData };

export const usePortfolioSummary = (filters) => useResource('/portfolio/summary', filters, STEADY);
export const usePortfolioRooms = (filters, options) => usePagedList('/portfolio/rooms', filters, options);
export const useArrivals = (filters) => usePagedList('/portfolio/arrivals', filters, STEADY);
export const usePortfolioPeople = (filters) => usePagedList('/portfolio/people', filters, STEADY);
export const useNights = (filters) =>
  usePagedList('/portfolio/nights', { ...filters, limit: LIMITS.page }, STEADY);
export const useCountedStays = (filters) => usePagedList('/portfolio/nights/stays', filters);

/** All pages of the list of `rooms`, `arrivals` or `people`. */
export async function fetchWholeList(list, filters, after) {
  const { items, next } = await api.get(`/portfolio/${list}`, {
    params: { ...filters, limit: LIMITS.page, after },
  });
  return next ? [...items, ...(await fetchWholeList(list, filters, next))] : items;
}

const dataOfEach = (queries) => queries.map(({ data }) => data);

/** For each of the properties, its rooms once they are loaded. */
export const useRoomsOfProperties = (propertyIds, filters) =>
  useResources(
    propertyIds.map((propertyId) => ({
      queryKey: ['/portfolio/rooms', 'whole', { ...filters, propertyId }],
      queryFn: () => fetchWholeList('rooms', { ...filters, propertyId }),
    })),
    dataOfEach,
  );

export const usePortfolioRoom = (id) =>
  useResource(`/portfolio/rooms/${id}`, undefined, { enabled: Boolean(id) });
export const useRoomStays = (id) => usePagedList(`/portfolio/rooms/${id}/stays`, A_FEW);
export const usePersonStays = (id) => usePagedList(`/portfolio/people/${id}/stays`, A_FEW);
export const useRoomCases = (id) => usePagedList(`/portfolio/rooms/${id}/cases`, A_FEW);
