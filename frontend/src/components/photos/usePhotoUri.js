import { useEffect, useState } from 'react';
import { cachedThumbnailUri, serverPhotoUri } from '../../services/photos/photoCache';
import { localPhotoUri, photoIdentity } from '../../services/photos/photos';
import { useIsOnline } from '../../services/server/useConnection';
import { onSessionEnd } from '../../services/session/session';
import { isRefusal } from '../../utils/AppError';
import { isLocalPhoto } from '../../utils/localPhotos';

const RETRY_AFTER = 3000;

// Where each photo was last found, in any size. Asking the disk would leave the first frames empty.
const lastFound = new Map();

onSessionEnd(() => lastFound.clear());

const findThumbnail = (photo) => cachedThumbnailUri(photo).catch(() => null);

async function find(photo, size) {
  try {
    return { uri: await (isLocalPhoto(photo) ? localPhotoUri(photo) : serverPhotoUri(photo, size)) };
  } catch (error) {
    // Until the connection is back, a small picture is better than none.
    return { uri: await findThumbnail(photo), isWorthRetrying: !isRefusal(error) };
  }
}

/**
 * Where a photo can be read on the device, and null when it cannot be had. While it loads, another size that is
 * already there stands in; without one, it is undefined.
 */
export function usePhotoUri(photo, size = 'full') {
  const [found, setFound] = useState({});
  const [tries, setTries] = useState(0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!photo) return undefined;
    let isAwaited = true;
    if (size === 'full' && !lastFound.get(photoIdentity(photo)))
      findThumbnail(photo).then((uri) => uri && isAwaited && setFound({ uri, photo }));
    find(photo, size).then((result) => {
      if (!isAwaited) return;
      isAwaited = false;
      lastFound.set(photoIdentity(photo), result.uri ?? undefined);
      setFound({ ...result, photo });
    });
    return () => {
      isAwaited = false;
    };
  }, [photo, size, tries]);

  useEffect(() => {
    if (!found.isWorthRetrying || !isOnline) return undefined;
    const timer = setTimeout(() => setTries((count) => count + 1), RETRY_AFTER);
    return () => clearTimeout(timer);
  }, [found, isOnline]);

  if (!photo) return null;
  return found.photo === photo ? found.uri : lastFound.get(photoIdentity(photo));
}
