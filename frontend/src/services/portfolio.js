import { keepPreviousData } from '@tanstack/react-query';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';

const A_FEW = { limit: 8 };

/** A list stays on screen while it is fetched with other filters. */
export const STEADY = { placeholderData: keepPreviousData };

export const usePortfolioSummary = (filters) => useResource('/portfolio/summary', filters, STEADY);
export const usePortfolioRooms = (filters, options) => usePagedList('/portfolio/rooms', filters, options);
export const useArrivals = (filters) => usePagedList('/portfolio/arrivals', filters, STEADY);
export const usePortfolioPeople = (filters) => usePagedList('/portfolio/people', filters, STEADY);

export const usePortfolioRoom = (id) =>
  useResource(`/portfolio/rooms/${id}`, undefined, { enabled: Boolean(id) });
export const useRoomStays = (id) => usePagedList(`/portfolio/rooms/${id}/stays`, A_FEW);
export const usePersonStays = (id) => usePagedList(`/portfolio/people/${id}/stays`, A_FEW);
export const useRoomCases = (id) => usePagedList(`/portfolio/rooms/${id}/cases`, A_FEW);
