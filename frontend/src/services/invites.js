import { useWrite } from './server/useWrite';

export const useInvite = () => useWrite((data) => ({ url: '/invites', data }));
