import { LIMITS } from '@tenant-housing/common/rules/limits';

const START_TIMEOUT = 10_000;
const FRAME_TIMEOUT = 1500;

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function untilPlaying(video) {
  const giveUpAt = performance.now() + START_TIMEOUT;
  while (video.paused || video.readyState < video.HAVE_CURRENT_DATA) {
    if (performance.now() > giveUpAt) throw new Error('The camera shows no picture.');
    await pause(30);
  }
}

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
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d').drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg') };
}

/** Call it before expo-camera stops the stream: WebKit can freeze when a track is stopped while it plays. */
export function detachLiveView(frame) {
  const video = frame?.querySelector('video');
  if (!video) return;
  video.pause();
  video.srcObject = null;
}
