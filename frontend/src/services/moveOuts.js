import { downloadFile } from './server/downloads';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

const pathOf = (stayId) => `/stays/${stayId}/move-out`;

export const useStoredMoveOut = (stayId, options) => useResource(pathOf(stayId), {}, options);

/** `step` is the end of the route's path, such as `approve`. */
export const useMoveOutStep = (stayId, step) =>
  useWrite((data) => ({ url: `${pathOf(stayId)}/${step}`, data }));

// Nothing may join or change in the list while it is looked over. The server names what has changed meanwhile.
const AS_FIRST_SEEN = { staleTime: 'static', gcTime: 0, meta: { persist: false } };

export const useApprovable = (propertyId) =>
  usePagedList('/move-out-approvals', { propertyId }, AS_FIRST_SEEN);

export const useApproveTogether = () =>
  useWrite((moveOuts) => ({
    url: '/move-out-approvals',
    data: { items: moveOuts.map(({ stayId, round, revision }) => ({ stayId, round, revision })) },
  }));

export const downloadEvidence = (stayId, name) => downloadFile(`${pathOf(stayId)}/report.pdf`, { name });
