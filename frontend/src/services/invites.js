import { useWrite } from './useWrite';

export const useInvite = () => useWrite((data) => ({ url: '/invites', data }));
