import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { pickedWhileClosed, pickFromCamera, pickFromLibrary } from '../../platform/photos/photoPicker';
import { keepPhoto } from '../../services/photos/photos';
import { privateStorage } from '../../services/session/privateStorage';
import { AppError } from '../../utils/AppError';

const PICKING_FOR = 'pickingFor';

/** Keeps as many of the pictures as can be read and have room, and says in `failure` what became of the rest. */
async function keepPhotos(uris, limit) {
  const photos = [];
  const leftOut = { unreadable: 0, surplus: 0 };
  // One at a time: a decoded picture can take 200 MB.
  for (const uri of uris) {
    try {
      if (photos.length < limit) photos.push(await keepPhoto(uri));
      else leftOut.surplus++;
    } catch (failure) {
      if (failure.code !== 'photo_unreadable' || uris.length === 1) return { photos, failure };
      leftOut.unreadable++;
    }
  }
  const failure = photos.length < uris.length ? new AppError('photos_left_out', { details: leftOut }) : null;
  return { photos, failure };
}

/**
 * Takes or picks photos, and gives them to `onPicked(photos)` once they are shrunk and safely stored.
 * Android may end the app behind the camera: the picture then goes to the picker with the same `owner`.
 */
export function usePhotoPicker({ owner, limit = 1, onPicked }) {
  const [{ isBusy, error }, setState] = useState({ isBusy: false, error: null });
  // The picker can stay open for minutes, and the form may have changed meanwhile.
  const latestOnPicked = useRef(onPicked);
  useEffect(() => {
    latestOnPicked.current = onPicked;
  });

  async function take(pick) {
    let failure = null;
    try {
      const uris = await pick();
      setState({ isBusy: true, error: null });
      const kept = await keepPhotos(uris, limit);
      failure = kept.failure;
      if (kept.photos.length) await latestOnPicked.current(kept.photos);
    } catch (cause) {
      failure = cause;
    }
    setState({ isBusy: false, error: failure });
    privateStorage.remove(PICKING_FOR).catch(() => {});
  }

  function open(pick) {
    // Not awaited, since a browser opens its picker only in direct answer to a tap.
    if (owner) privateStorage.set(PICKING_FOR, owner).catch(() => {});
    return take(pick);
  }

  const recover = useEffectEvent(() => take(pickedWhileClosed));
  useEffect(() => {
    if (owner) privateStorage.get(PICKING_FOR).then((interrupted) => interrupted === owner && recover());
  }, [owner]);

  return {
    fromCamera: () => open(pickFromCamera),
    fromLibrary: () => open(() => pickFromLibrary(limit)),
    isBusy,
    error,
  };
}
