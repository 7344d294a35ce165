import { downloadFile } from './server/downloads';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

const pathOf = (stayId) => `/stays/${stayId}/move-out`;

export const useStoredMoveOut = (stayId, options) => useResource(pathOf(stayId), {}, options);

/** `step` is `start`, `return`, `approve` or `defects`. */
export const useMoveOutStep = (stayId, step) =>
  useWrite((data) => ({ url: `${pathOf(stayId)}/${step}`, data }));

export const downloadEvidence = (stayId, name) => downloadFile(`${pathOf(stayId)}/report.pdf`, { name });
