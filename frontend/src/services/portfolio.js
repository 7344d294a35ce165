import { usePagedList } from './usePagedList';
import { useResource } from './useResource';

export const usePortfolioRooms = (filters, options) => usePagedList('/portfolio/rooms', filters, options);

export const usePortfolioRoom = (id) =>
  useResource(`/portfolio/rooms/${id}`, undefined, { enabled: Boolean(id) });
