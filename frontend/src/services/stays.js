import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './server/api';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

// A stay that an earlier release cached on the device lacks these fields.
const withBooking = (stay) => ({ booking: [stay], away: [], ...stay });

export const useStay = (id) =>
  useResource(`/stays/${id}`, undefined, { enabled: Boolean(id), select: withBooking });

export const useProjects = (filters) =>
  useResource('/projects', filters, { placeholderData: keepPreviousData, meta: { persist: false } });

const writeTo = (method, urlOf) =>
  function useWriteTo(id) {
    return useWrite((data) => ({ method, url: urlOf(id), data }));
  };

export const useChangeStay = writeTo('patch', (id) => `/stays/${id}`);
export const useNoteStay = writeTo('put', (id) => `/stays/${id}/note`);
export const useRecordDeparture = writeTo('post', (id) => `/stays/${id}/left`);
export const useMarkArrived = writeTo('post', (id) => `/stays/${id}/arrived`);
export const useUndoArrival = writeTo('post', (id) => `/stays/${id}/not-arrived`);
export const useRecordNoShow = writeTo('post', (id) => `/stays/${id}/no-show`);
export const useSetAway = writeTo('put', (id) => `/stays/${id}/away`);
export const useSwapRooms = writeTo('post', () => '/stay-swaps');
export const useSetProject = writeTo('post', () => '/stay-projects');
export const useMoveStay = writeTo('post', (id) => `/stays/${id}/move`);
export const useReplacePerson = writeTo('post', (id) => `/stays/${id}/replace`);
export const useCancelStay = writeTo('post', (id) => `/stays/${id}/cancel`);
export const useCloseStay = writeTo('post', (id) => `/stays/${id}/close`);
export const useBlockRoom = writeTo('post', (id) => `/rooms/${id}/blocks`);
export const useInvite = writeTo('post', () => '/invites');
export const useResendInvite = writeTo('post', (id) => `/invites/${id}/resend`);
export const useResendInvites = writeTo('post', () => '/invites/resend');
export const useCorrectAddress = writeTo('patch', (id) => `/invites/${id}`);
export const useSendHeldInvites = writeTo('post', () => '/invites/send-held');
export const useApplyChanges = writeTo('post', () => '/stay-changes');

/** What a change to many stays would do. `plan` is undefined until its form is complete. */
export const useChangePreview = (plan) =>
  useQuery({
    queryKey: ['/stay-changes/preview', plan],
    queryFn: () => api.post('/stay-changes/preview', plan),
    enabled: Boolean(plan),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
