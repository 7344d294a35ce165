import { useEffect, useState } from 'react';
import { cachedThumbnailUri, serverPhotoUri } from '../../services/photoCache';
import { localPhotoUri } from '../../services/photos';
import { useIsOnline } from '../../services/useConnection';
import { isLocalPhoto } from '../../utils/localPhotos';

async function find(photo, size) {
  if (isLocalPhoto(photo)) return localPhotoUri(photo);
  // Without a connection a small picture is better than none.
  return serverPhotoUri(photo, size).catch(() => cachedThumbnailUri(photo));
}

/** Where a photo can be read on the device: undefined while it loads, and null when it cannot be had. */
export function usePhotoUri(photo, size = 'full') {
  const [found, setFound] = useState({});
  const isOnline = useIsOnline();

  // Runs again when the connection returns, for a download that was cut off.
  useEffect(() => {
    let isShown = true;
    const show = (uri) => isShown && setFound({ photo, uri });
    if (photo) find(photo, size).then(show, () => show(null));
    return () => {
      isShown = false;
    };
  }, [photo, size, isOnline]);

  if (!photo) return null;
  return found.photo === photo ? found.uri : undefined;
}
