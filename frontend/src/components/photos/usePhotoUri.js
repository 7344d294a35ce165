import { useEffect, useState } from 'react';
import { cachedThumbnailUri, serverPhotoUri } from '../../services/photos/photoCache';
import { localPhotoUri } from '../../services/photos/photos';
import { useIsOnline } from '../../services/server/useConnection';
import { isRefusal } from '../../utils/AppError';
import { isLocalPhoto } from '../../utils/localPhotos';

const RETRY_AFTER = 3000;

async function find(photo, size) {
  try {
    return { uri: await (isLocalPhoto(photo) ? localPhotoUri(photo) : serverPhotoUri(photo, size)) };
  } catch (error) {
    // Until the connection is back, a small picture is better than none.
    return { uri: await cachedThumbnailUri(photo).catch(() => null), isWorthRetrying: !isRefusal(error) };
  }
}

/** Where a photo can be read on the device: undefined while it loads, and null when it cannot be had. */
export function usePhotoUri(photo, size = 'full') {
  const [found, setFound] = useState({});
  const [tries, setTries] = useState(0);
  const isOnline = useIsOnline();

  useEffect(() => {
    let isShown = true;
    if (photo) find(photo, size).then((result) => isShown && setFound({ ...result, photo }));
    return () => {
      isShown = false;
    };
  }, [photo, size, tries]);

  useEffect(() => {
    if (!found.isWorthRetrying || !isOnline) return undefined;
    const timer = setTimeout(() => setTries((count) => count + 1), RETRY_AFTER);
    return () => clearTimeout(timer);
  }, [found, isOnline]);

  if (!photo) return null;
  return found.photo === photo ? found.uri : undefined;
}
