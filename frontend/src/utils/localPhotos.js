// A photo is one string everywhere: the server's key, or `local:<id>` while it is only on this device.
// Photos travel in fields named `…Key` and `…Keys`, so a user's text is never taken for one.

const PREFIX = 'local:';
const PHOTO_FIELD = /Keys?$/;

export const localPhoto = (id) => PREFIX + id;
export const localPhotoId = (photo) => photo.slice(PREFIX.length);
export const isLocalPhoto = (photo) => photo.startsWith(PREFIX);

/** A copy of `value` with every photo mapped through `replace`. */
export function mapPhotos(value, replace, field = '') {
  if (typeof value === 'string') return PHOTO_FIELD.test(field) ? replace(value) : value;
  if (Array.isArray(value)) return value.map((item) => mapPhotos(item, replace, field));
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapPhotos(item, replace, key)]));
}

/** Every local photo that `value` may mean, under whatever field. Before deleting files, too many is the safe side. */
export const localPhotosMentionedIn = (value) => JSON.stringify(value).match(/local:[\w-]+/g) ?? [];

export function localPhotosIn(value) {
  const photos = new Set();
  mapPhotos(value, (photo) => photos.add(photo));
  return [...photos].filter(isLocalPhoto);
}
