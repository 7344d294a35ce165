// expo-camera as Expo documents it. A test sets how it behaves in `camera`.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { pickedPicture } from './pictures';

export const camera = { isAllowed: true, isBroken: false };

const check = async () => ({ granted: camera.isAllowed });

export const useCameraPermissions = () => [{ granted: camera.isAllowed }, check, check];

export function CameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => (await pickedPicture()).assets[0] }));
  const start = useEffectEvent(() =>
    camera.isBroken ? onMountError({ message: 'In use' }) : onCameraReady(),
  );
  useEffect(() => {
    start();
  }, []);
  return null;
}
