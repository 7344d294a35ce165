// How residents get in, as staff keep it.
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

// The persisted copy would lack the codes, and the form would show them as empty.
export const useFacts = (propertyId) =>
  useResource(`/properties/${propertyId}/facts`, {}, { meta: { persist: false } });

export const useSaveFacts = (propertyId) =>
  useWrite((data) => ({ method: 'patch', url: `/properties/${propertyId}/facts`, data }));

export const useLock = (roomId) => useResource(`/rooms/${roomId}/lock`, {}, { meta: { persist: false } });

export const useLeaveLockUnchanged = (roomId) =>
  useWrite((data) => ({ url: `/rooms/${roomId}/lock/unchanged`, data }));

export const useChangeDoorCode = (roomId) =>
  useWrite((data) => ({ method: 'put', url: `/rooms/${roomId}/door-code`, data }));
