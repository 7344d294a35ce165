import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useHouseNotices = (options) => usePagedList('/house-notices', {}, options);
export const useHouseNotice = (id) => useResource(`/house-notices/${id}`);

export const usePostHouseNotice = () => useWrite((data) => ({ url: '/house-notices', data }));
export const useChangeHouseNotice = (id) =>
  useWrite((data) => ({ method: 'patch', url: `/house-notices/${id}`, data }));
export const useEndHouseNotice = (id) => useWrite(() => ({ url: `/house-notices/${id}/end` }));
