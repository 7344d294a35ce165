import { JPEG_QUALITY, queuedSize } from '../../config/photos';

export async function shrinkPhoto(uri) {
  // An image element has already applied the EXIF orientation to its size and its pixels.
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = queuedSize(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  // JPEG would turn what is transparent black.
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  // Safari limits the memory of all canvases together, and is slow to free it.
  canvas.width = 0;
  return new Uint8Array(await jpeg.arrayBuffer());
}
