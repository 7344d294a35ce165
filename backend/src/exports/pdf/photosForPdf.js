import { LIMITS } from '@tenant-housing/common/rules/limits';
import pLimit from 'p-limit';
import { resizePicture } from '../../media/pictures.js';
import { pictureName } from '../../media/store.js';

// Small enough to mail. A usual photo takes at most 0.2 bytes for each pixel of its long edge squared.
const BYTES_IN_ALL = 4_200_000;
const BYTES_PER_SQUARED_EDGE = 0.2;
const SMALLEST_EDGE = 320;

// Fewer than the server decodes at once, so that uploads and thumbnails always find room.
const reading = pLimit(2);

const bounded = (edge) => Math.round(Math.min(LIMITS.photoEdge, Math.max(SMALLEST_EDGE, edge)));

async function withinShare(bytes, share) {
  const edge = bounded(Math.sqrt(share / BYTES_PER_SQUARED_EDGE));
  const jpeg = await resizePicture(bytes, edge);
  return jpeg.length > share ? resizePicture(jpeg, bounded(edge * Math.sqrt(share / jpeg.length))) : jpeg;
}

/** A map from key to JPEG, each as large as its share of one PDF allows, or null where the file is gone. */
export async function photosForPdf(store, keys) {
  const distinct = [...new Set(keys)];
  const read = async (key) => {
    const bytes = await store.get(pictureName(key));
    return [key, bytes && (await withinShare(bytes, BYTES_IN_ALL / distinct.length))];
  };
  return new Map(await Promise.all(distinct.map((key) => reading(read, key))));
}
