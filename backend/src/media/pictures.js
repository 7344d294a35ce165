import { LIMITS } from '@tenant-housing/common/rules/limits';
import pLimit from 'p-limit';
import { Refusal } from '../errors.js';
import { heavyWork } from '../heavyWork.js';
import { isBareJpeg } from './bareJpeg.js';

const THUMBNAIL_EDGE = 320;
const SMALL_PIXELS = LIMITS.photoEdge ** 2;
// JPEG, PNG and WebP. Nothing else reaches a decoder, least of all SVG.
// eslint-disable-next-line no-control-regex
const PICTURE_START = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF....WEBP)/s;

// Three of Node's four worker threads, so that file reads never queue behind pictures.
const decoding = pLimit(3);

let library;
async function openPicture(bytes) {
  library ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  });
  return (await library)(bytes, { failOn: 'error', limitInputPixels: false });
}

const shrunk = (picture, edge, quality) =>
  picture
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });

async function clean(bytes) {
  const picture = await openPicture(bytes);
  const { width, height } = await picture.metadata();
  if (width * height > LIMITS.picturePixels) throw new Refusal('picture_too_large');

  if (Math.max(width, height) <= LIMITS.photoEdge && isBareJpeg(bytes)) {
    // The app's own photos stay as they are; a decode at the smallest scale proves that they are whole.
    await decoding(() => picture.resize(16).raw().toBuffer());
    return { bytes, width, height };
  }
  const queue = width * height > SMALL_PIXELS ? heavyWork : decoding;
  const { data, info } = await queue(() => shrunk(picture, LIMITS.photoEdge, 85));
  return { bytes: data, width: info.width, height: info.height };
}

/** An upload as it is stored: an upright JPEG of at most 1600 px, with no location or camera data. */
export async function cleanPicture(bytes) {
  if (!PICTURE_START.test(bytes.toString('latin1', 0, 12))) throw new Refusal('bad_picture');
  return clean(bytes).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal('bad_picture');
  });
}

/** A stored picture at a smaller size. */
export const resizePicture = (bytes, edge = THUMBNAIL_EDGE) =>
  decoding(async () => (await shrunk(await openPicture(bytes), edge, 75)).data);
