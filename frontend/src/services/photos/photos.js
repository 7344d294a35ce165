// Photos taken on this device, from the camera until the server has them.
import { createFileStore } from '../../platform/storage/fileStore';
import { newId } from '../../platform/device/ids';
import { shrinkPhoto } from '../../platform/photos/shrinkPhoto';
import { AppError } from '../../utils/AppError';
import { localPhoto, localPhotoId } from '../../utils/localPhotos';
import { postFile } from '../server/api';
import { cachePhoto } from './photoCache';

const files = createFileStore('photos', { durable: true });

const failAs = (code) => (cause) => {
  throw new AppError(code, { cause });
};

/** Shrinks the picture at `uri` and stores it durably, under a name of its own. Gives the local photo. */
export async function keepPhoto(uri) {
  const bytes = await shrinkPhoto(uri).catch(failAs('photo_unreadable'));
  const id = newId();
  await files.write(id, bytes).catch(failAs('storage_full'));
  return localPhoto(id);
}

export const localPhotoUri = (photo) => files.uri(localPhotoId(photo));

const uploadedFrom = new Map();

/** The same for a photo before and after its upload, so that as a React key it keeps the picture on screen. */
export const photoIdentity = (photo) => uploadedFrom.get(photo) ?? photo;

/** The photo's id is the upload's clientId, so sending it again gives the same key. */
export async function uploadPhoto(photo) {
  const id = localPhotoId(photo);
  const formPart = await files.formPart(id);
  if (!formPart) throw new AppError('photo_missing');
  const reply = await postFile('/media', formPart, { fields: { clientId: id } });
  if (reply.key) {
    uploadedFrom.set(reply.key, photo);
    await cachePhoto(reply.key, 'full', await files.read(id));
  }
  return reply;
}

/** Deletes the photos saved before `savedBefore` that are not among `inUse`. */
export async function removeUnusedPhotos(inUse, savedBefore) {
  for (const { name, savedAt } of await files.list()) {
    if (savedAt < savedBefore && !inUse.includes(localPhoto(name))) await files.remove(name);
  }
}
