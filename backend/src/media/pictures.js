import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import pLimit from 'p-limit';
import { Refusal } from '../errors.js';
import { heavyWork } from '../heavyWork.js';
import { isBareJpeg } from './bareJpeg.js';
import { openPicture, shrink } from './shrinking.js';

const THUMBNAIL_EDGE = 320;
const FIRST_PIXEL = { left: 0, top: 0, width: 1, height: 1 };
const SMALL_PIXELS = LIMITS.photoEdge ** 2;
// JPEG, PNG and WebP. Nothing else reaches a decoder, least of all SVG.
// eslint-disable-next-line no-control-regex
const PICTURE_START = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF....WEBP)/s;

// Three of Node's four worker threads, so that file reads never queue behind pictures.
const decoding = pLimit(3);

const SHRINK_PROCESS = fileURLToPath(new URL('shrinkProcess.js', import.meta.url));

/** In a process of its own: the allocator of a long-lived one keeps much of the memory that a large picture took. */
async function shrinkLarge(bytes) {
  const running = promisify(execFile)(process.execPath, [SHRINK_PROCESS, bytes.length, LIMITS.photoEdge], {
    encoding: 'buffer',
    maxBuffer: LIMITS.pictureBytes,
    timeout: 60_000,
  });
  // A process that ends early also fails `running`.
  running.child.stdin.on('error', () => {}).end(bytes);
  const { stdout } = await running.catch(() => {
    throw new Refusal('busy');
  });
  return stdout;
}

async function sizeOf(bytes) {
  const { width, height } = await (await openPicture(bytes)).metadata();
  return { width, height };
}

async function clean(upload) {
  const { width, height } = await sizeOf(upload);
  if (width * height > LIMITS.picturePixels) throw new Refusal('picture_too_large');

  if (Math.max(width, height) <= LIMITS.photoEdge && isBareJpeg(upload)) {
    // The app's own photos stay as they are. The first pixel proves that their tables can be decoded; in a file
    // that runs to its end marker, the decoder finds no later fault fatal.
    await decoding(async () => (await openPicture(upload)).extract(FIRST_PIXEL).raw().toBuffer());
    return { bytes: upload, width, height };
  }
  const bytes = await (width * height > SMALL_PIXELS
    ? heavyWork(() => shrinkLarge(upload))
    : decoding(() => shrink(upload, LIMITS.photoEdge)));
  return { bytes, ...(await sizeOf(bytes)) };
}

/** An upload as it is stored: an upright JPEG of at most 1600 px, with no location or camera data. */
export async function cleanPicture(bytes) {
  if (!PICTURE_START.test(bytes.toString('latin1', 0, 12))) throw new Refusal('bad_picture');
  return clean(bytes).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal('bad_picture');
  });
}

/** A stored picture at a smaller size. */
export const resizePicture = (bytes, edge = THUMBNAIL_EDGE) => decoding(() => shrink(bytes, edge, 75));
