import { useQuery } from '@tanstack/react-query';
import { api } from './server/api';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const usePerson = (id) => useResource(`/users/${id}`);
export const usePersonCases = (id) => usePagedList(`/users/${id}/cases`, { limit: 8 });
export const useSetPhoneNumbers = () => useWrite((data) => ({ url: '/phone-numbers', data }));

export const usePhoneNumbers = (stayIds) =>
  useQuery({
    queryKey: ['/phone-numbers/of-stays', stayIds],
    queryFn: () => api.post('/phone-numbers/of-stays', { stayIds }),
    gcTime: 0,
    meta: { persist: false },
  });

/** What the Invite screen takes to book this person again, or null if they cannot be booked. */
export function bookingParams({ id, name, email, role, inviteState }) {
  if (role !== 'resident' || inviteState === 'deactivated') return null;
  return email ? { name, email } : { name, userId: id };
}
