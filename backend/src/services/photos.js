import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { insertRow, prepared, preparedWrite } from '../database/prepared.js';
import { found, Refusal } from '../errors.js';
import { cleanPicture, resizePicture } from '../media/pictures.js';
import { pictureName, thumbnailName } from '../media/store.js';
import { maySeePhoto } from '../policies/media.js';

// A picture is read only when its turn has come, so that a long queue holds none in memory.
const thumbnailing = pLimit(4);

/** The file goes first, outside the transaction: a row must never name a file that is not on disk. */
export async function storePhotoFile({ store }, upload) {
  const { bytes, width, height } = await cleanPicture(upload);
  const key = randomUUID();
  await store.put(pictureName(key), bytes);
  return { key, bytes: bytes.length, width, height };
}

export async function recordPhoto(call, file) {
  await insertRow(call, 'media', { ...file, uploaderId: call.user.id, createdAt: call.now });
  return file.key;
}

const insertLinks = preparedWrite(({ db }, { keys, ownerKind, ownerId }) =>
  db
    .insertInto('mediaLinks')
    .values(keys.map((key) => ({ key, ownerKind, ownerId })))
    .onConflict((conflict) => conflict.doNothing()),
);

const findOwnUploads = prepared(({ db, user }, { keys }) =>
  db.selectFrom('media').select('key').where('key', 'in', keys).where('uploaderId', '=', user.id),
);

/** Lets those who see a record see these photos too. The kinds of owner are listed in policies/media.js. */
export async function linkPhotos({ db }, keys, ownerKind, ownerId) {
  if (keys.length > 0) await insertLinks({ db }, { keys, ownerKind, ownerId });
}

/** `linkPhotos` for keys that a request names: they must be the caller's own uploads. */
export async function attachPhotos(call, keys, ownerKind, ownerId) {
  if (keys.length === 0) return;
  const { rows: own } = await findOwnUploads(call, { keys });
  if (own.length !== new Set(keys).size) throw new Refusal('unknown_photo');
  await linkPhotos(call, keys, ownerKind, ownerId);
}

export async function readPhoto(call, { key, size }) {
  const { store } = call;
  found(await maySeePhoto(call, key));
  if (size !== 'thumb') return found(await store.get(pictureName(key)));

  const stored = await store.get(thumbnailName(key));
  if (stored) return stored;
  const thumbnail = await thumbnailing(async () => resizePicture(found(await store.get(pictureName(key)))));
  // A thumbnail can be made again, so a full disk need not keep it from being shown.
  await store.put(thumbnailName(key), thumbnail).catch(() => {});
  return thumbnail;
}
