// How much one person may upload, and what becomes of pictures that belong to no record.
import { DAY, later } from '@tenant-housing/common/rules/dates';
import { MAY_BE_UNUSED } from '../database/subsets.js';
import { transact } from '../database/write.js';
import { Refusal } from '../errors.js';
import { pictureName, thumbnailName } from '../media/store.js';
import { storePhotoFile } from './photos.js';

export const UPLOAD_ROUTE = 'POST /media';
const UNUSED_DAYS = 90;

const MEGABYTE = 1024 ** 2;
// The app's photos take about 0.3 MB each. Staff may photograph a whole property in a day.
const MOST_UNUSED = { count: 500, bytes: 100 * MEGABYTE };
const MOST_IN_A_DAY = { count: 1000, bytes: 250 * MEGABYTE };
const MOST_IN_A_DAY_FOR_STAFF = { count: 10_000, bytes: 4000 * MEGABYTE };

const isLinked = (eb) =>
  eb.exists(eb.selectFrom('mediaLinks').select('key').whereRef('mediaLinks.key', '=', 'media.key'));
const isUnused = (eb) => eb.not(isLinked(eb));

async function reach(uploads, most) {
  const { count, bytes } = await uploads
    .select(({ fn }) => [fn.countAll().as('count'), fn.sum('bytes').as('bytes')])
    .executeTakeFirst();
  return count >= most.count || bytes >= most.bytes;
}

/** Uploads that are under way together may pass a limit by as much as the server reads at once for one person. */
export async function acceptUpload(call, { file }) {
  const { db, user, now } = call;
  const own = db.selectFrom('media').where('uploaderId', '=', user.id);
  if (await reach(own.where(MAY_BE_UNUSED).where(isUnused), MOST_UNUSED))
    throw new Refusal('too_many_unused_uploads', { days: UNUSED_DAYS });
  const most = user.role === 'staff' ? MOST_IN_A_DAY_FOR_STAFF : MOST_IN_A_DAY;
  if (await reach(own.where('createdAt', '>', later(now, -DAY)), most)) throw new Refusal('too_many_uploads');
  return storePhotoFile(call, file);
}

/** Takes the files of discarded pictures out of the store. What fails stays listed for the next try. */
export async function removeFiles(runtime, keys) {
  for (const key of keys) await Promise.all([pictureName(key), thumbnailName(key)].map(runtime.store.remove));
  await transact(runtime, null, ({ db }) =>
    db.deleteFrom('discardedMedia').where('key', 'in', keys).execute(),
  );
}

/** Deletes the pictures that `filter` picks and no record shows, and frees their `clientId`s. Returns how many. */
export async function discardUnused({ db, afterCommit }, filter) {
  const unused = db.selectFrom('media').select('key').where(filter).where(isUnused);
  const listed = await db
    .insertInto('discardedMedia')
    .columns(['key'])
    .expression(unused)
    .returning('key')
    .execute();
  if (listed.length === 0) return 0;

  const discarded = db.selectFrom('discardedMedia').select('key');
  await db
    .deleteFrom('writes')
    .where('userId', 'in', db.selectFrom('media').select('uploaderId').where('key', 'in', discarded))
    .where('operation', '=', UPLOAD_ROUTE)
    .where('recordId', 'in', discarded)
    .execute();
  // Should a record have taken one meanwhile, its link's foreign key stops this, and the write runs again.
  await db.deleteFrom('media').where('key', 'in', discarded).execute();
  const keys = listed.map(({ key }) => key);
  afterCommit.push((runtime) =>
    removeFiles(runtime, keys).catch((err) =>
      runtime.log.warn({ err }, 'Removing pictures failed, and is tried again'),
    ),
  );
  return keys.length;
}

const candidates = (db, limit) => db.selectFrom('media').select('key').where(MAY_BE_UNUSED).limit(limit);

export const discardLongUnused = (call, limit) =>
  discardUnused(call, (eb) =>
    eb(
      'key',
      'in',
      candidates(call.db, limit)
        .where(isUnused)
        .where('createdAt', '<', later(call.now, -UNUSED_DAYS * DAY)),
    ),
  );

/** Takes up to `limit` pictures that records show out of the search for unused ones. Returns how many. */
export async function markUsed({ db }, limit) {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ mayBeUnused: 0 })
    .where('key', 'in', candidates(db, limit).where(isLinked))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
