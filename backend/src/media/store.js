import { join } from 'node:path';
import { folderStore } from './folderStore.js';

/** `{ put(name, bytes), get(name), remove(name), names() }`; `get` gives null for a name that is not there. */
export async function openStore({ s3Url, dataDir }) {
  return s3Url ? (await import('./s3Store.js')).s3Store(s3Url) : folderStore(join(dataDir, 'media'));
}

export const pictureName = (key) => `${key}.jpg`;
export const thumbnailName = (key) => `${key}.thumb.jpg`;
