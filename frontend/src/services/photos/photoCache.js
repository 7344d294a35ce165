// The server's photos, cached on the device after their first view. A key never changes its picture.
import { createFileStore } from '../../platform/storage/fileStore';
import { getBytes } from '../server/api';
import { session } from '../session/session';

const MAX_BYTES = 150 * 1024 * 1024;
const WRITES_BETWEEN_TRIMS = 50;

const files = createFileStore('photo-cache', { durable: false });
const downloads = new Map();
let writes = 0;

async function trimTo(maxBytes) {
  let total = 0;
  for (const { name, size } of (await files.list()).sort((one, other) => other.savedAt - one.savedAt)) {
    total += size;
    if (total >= maxBytes) await files.remove(name);
  }
}

/** Never fails: a photo that could not be cached is fetched again. */
export async function cachePhoto(key, size, bytes) {
  const write = () => files.write(`${key}-${size}`, bytes);
  try {
    if (writes++ % WRITES_BETWEEN_TRIMS === 0) await trimTo(MAX_BYTES);
    // On a full disk the older pictures are evicted.
    if (session.get().id) await write().catch(() => trimTo(0).then(write));
  } catch {
    writes = 0;
  }
}

async function findOrDownload(key, size) {
  const cached = (await files.uri(`${key}-${size}`)) ?? (await files.uri(`${key}-full`));
  if (cached) return cached;
  await cachePhoto(key, size, await getBytes(`/media/${key}`, size === 'thumb' ? { size } : {}));
  return files.uri(`${key}-${size}`);
}

/** Where the photo is on the device, after downloading it if need be. `size` is `thumb` or `full`. */
export function serverPhotoUri(key, size) {
  const name = `${key}-${size}`;
  if (!downloads.has(name)) {
    downloads.set(
      name,
      findOrDownload(key, size).finally(() => downloads.delete(name)),
    );
  }
  return downloads.get(name);
}

export const cachedThumbnailUri = (key) => files.uri(`${key}-thumb`);

/** Fetches photos for use offline; a full one also serves as its thumbnail. Tells whether all are there. */
export async function prefetchPhotos(keys, size = 'full') {
  let hasAll = true;
  for (const key of keys.filter(Boolean)) {
    try {
      await serverPhotoUri(key, size);
    } catch (error) {
      if (!error.status) return false;
      hasAll = false;
    }
  }
  return hasAll;
}

export const wipePhotoCache = () => trimTo(0);
