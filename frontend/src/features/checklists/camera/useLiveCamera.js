import { useCameraPermissions } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { onForeground } from '../../../platform/lifecycle/foreground';
import { detachLiveView, prepareLiveView, takePicture } from '../../../platform/photos/liveView';
import { keepPhoto } from '../../../services/photos/photos';

function statusOf(permission, viewStatus) {
  if (!permission) return 'asking';
  return permission.granted ? viewStatus : 'denied';
}

/**
 * The camera behind a live view. Its `status` is `asking`, `denied`, `starting`, `live` or `failed`.
 * `shoot()` hands a stored photo to `onPhoto`; without a live view it opens `picker`'s camera.
 */
export function useLiveCamera({ picker, onPhoto }) {
  const camera = useRef(null);
  const frame = useRef(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [viewStatus, setViewStatus] = useState('starting');
  const [{ isBusy, error }, setShot] = useState({ isBusy: false, error: null });
  const status = statusOf(permission, viewStatus);

  function fail() {
    detachLiveView(frame.current);
    setViewStatus('failed');
  }

  // A layout effect, so that its clean-up runs before the camera's own.
  useLayoutEffect(() => {
    const view = frame.current;
    return () => detachLiveView(view);
  }, []);

  // The camera may have been allowed in the phone's settings meanwhile.
  useEffect(
    () => (status === 'denied' ? onForeground(checkPermission) : undefined),
    [status, checkPermission],
  );

  async function shoot() {
    if (status !== 'live') return picker.fromCamera();
    setShot({ isBusy: true, error: null });
    const picture = await takePicture({ camera: camera.current, frame: frame.current }).catch(fail);
    try {
      if (picture) await onPhoto(await keepPhoto(picture.uri));
      setShot({ isBusy: false, error: null });
    } catch (failure) {
      setShot({ isBusy: false, error: failure });
    }
  }

  return {
    status,
    shoot,
    isBusy: isBusy || picker.isBusy,
    error: error ?? picker.error,
    frame,
    viewProps: {
      ref: camera,
      onMountError: fail,
      onCameraReady: () => prepareLiveView(frame.current).then(() => setViewStatus('live'), fail),
    },
  };
}
