import { downloadFile } from './downloads';
import { useResource } from './useResource';
import { useWrite } from './useWrite';

const pathOf = (stayId) => `/stays/${stayId}/move-out`;

export const useStoredMoveOut = (stayId, options) => useResource(pathOf(stayId), {}, options);

/** `step` is `start`, `return`, `approve` or `defects`. */
export const useMoveOutStep = (stayId, step) =>
  useWrite((data) => ({ url: `${pathOf(stayId)}/${step}`, data }));

export const downloadEvidence = (stayId, name) => downloadFile(`${pathOf(stayId)}/report.pdf`, { name });
