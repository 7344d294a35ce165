import { LIMITS } from '@tenant-housing/common/rules/limits';

const next = (video, event) =>
  new Promise((resolve) => video.addEventListener(event, resolve, { once: true }));

/** In a browser expo-camera is "ready" before its first frame, at 640 px, and mirrors a laptop's camera. */
export async function prepareLiveView(frame) {
  const video = frame.querySelector('video');
  await next(video, 'playing');
  video.style.transform = 'none';
  const [track] = video.srcObject.getVideoTracks();
  await track.applyConstraints({ width: LIMITS.photoEdge, height: LIMITS.photoEdge * 0.75 });
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}
