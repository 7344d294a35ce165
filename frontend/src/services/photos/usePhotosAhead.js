import { useEffect } from 'react';
import { prefetchPhotos } from './photoCache';
import { useIsOnline } from '../server/useConnection';

/** Caches these photos on the device, and fetches what is missing when the connection returns. */
export function usePhotosAhead(photos, size) {
  const isOnline = useIsOnline();
  const keys = photos.join();
  useEffect(() => {
    if (isOnline) prefetchPhotos(keys.split(','), size);
  }, [keys, size, isOnline]);
}
