import { keepPreviousData } from '@tanstack/react-query';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useInvite = () => useWrite((data) => ({ url: '/invites', data }));

const ROOMS_AT_A_TIME = 8;

/** The rooms that are free from `freeFrom` to `freeTo`, a few at a time. */
export const useFreeRooms = (filters) =>
  usePagedList(
    '/portfolio/rooms',
    { ...filters, limit: ROOMS_AT_A_TIME },
    { meta: { persist: false }, placeholderData: keepPreviousData },
  );
