import { useQuery } from '@tanstack/react-query';
import { toJsonWithoutSecrets } from '../utils/withoutSecrets';
import { useObservable } from '../utils/useObservable';
import { api } from './server/api';
import { heldCodes, keepCodesOf } from './doorCodes';
import { prefetchPhotos } from './photos/photoCache';

let asked = 0;
let answered = 0;

async function fetchHome(params) {
  const turn = ++asked;
  const home = await api.get('/home', { params });
  // A reply that was overtaken must not bring back a code that the later one ended.
  if (turn > answered) {
    answered = turn;
    await keepCodesOf(home.stays);
    prefetchPhotos(home.stays.flatMap((stay) => [stay.photoKey, stay.entrancePhotoKey]));
  }
  return JSON.parse(toJsonWithoutSecrets(home));
}

export const homeQuery = (params) => ({
  queryKey: ['home'],
  queryFn: () => fetchHome(params),
  meta: { path: '/home' },
});

/** A resident's `stays`, today's room first, and what is `pending`. The codes are not in it: see `useCodes`. */
export const useHome = (options) => useQuery({ ...homeQuery(), ...options });

/** What the device holds for a stay: `doorCode`, `entranceCode` and `wifiPassword`, and how they stand. */
export function useCodes(stayId) {
  const { codes, ...state } = useObservable(heldCodes);
  return { ...state, ...codes.find((held) => held.stayId === stayId) };
}
