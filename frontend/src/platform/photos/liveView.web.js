import { LIMITS } from '@tenant-housing/common/rules/limits';

const START_TIMEOUT = 10_000;
const FRAME_TIMEOUT = 1500;

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function until(hasPicture) {
  const giveUpAt = performance.now() + START_TIMEOUT;
  while (!hasPicture()) {
    if (performance.now() > giveUpAt) throw new Error('The camera shows no picture.');
    await pause(30);
  }
}

const untilPlaying = (video) => until(() => !video.paused && video.readyState >= video.HAVE_CURRENT_DATA);

const ALPHA = 3;
const isLit = ({ data }) => data.some((value, index) => value > 0 && index % 4 !== ALPHA);

/** In a browser expo-camera is "ready" before its first frame, at 640 px, and mirrors a laptop's camera. */
export async function prepareLiveView(frame) {
  const video = frame.querySelector('video');
  await untilPlaying(video);
  video.style.transform = 'none';
  const [track] = video.srcObject.getVideoTracks();
  await track.applyConstraints({ width: LIMITS.photoEdge, height: LIMITS.photoEdge * 0.75 });
  // WebKit may never call back for a camera's frames, and older Firefox cannot.
  const nextFrame = new Promise((resolve) => video.requestVideoFrameCallback?.(resolve));
  await Promise.race([nextFrame, pause(FRAME_TIMEOUT)]);
  await untilPlaying(video);
}

/** Not expo-camera's own, which demands a ready state that WebKit may never reach with a camera. */
export async function takePicture({ frame }) {
  const video = frame.querySelector('video');
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  // On a busy device, WebKit plays empty frames for a while after the camera's size is changed.
  await until(() => {
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    context.drawImage(video, 0, 0);
    return isLit(context.getImageData(0, 0, canvas.width, canvas.height));
  });
  return { uri: canvas.toDataURL('image/jpeg') };
}

/** Call it before expo-camera stops the stream: WebKit can freeze when a track is stopped while it plays. */
export function detachLiveView(frame) {
  const video = frame?.querySelector('video');
  if (!video) return;
  video.pause();
  video.srcObject = null;
}
