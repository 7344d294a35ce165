import { visibleCases, visibleEvents } from './cases.js';
import { visibleReferencePhotos } from './checklists.js';
import { confidants } from './people.js';
import { visibleProperties, visibleRooms } from './places.js';
import { visibleStays } from './stays.js';

/** What a photo can belong to. It is seen by those who see that record. */
const OWNERS = {
  case: { table: 'cases', policy: visibleCases },
  note: { table: 'statusEvents', policy: visibleEvents },
  stay: { table: 'stays', policy: visibleStays },
  room: { table: 'rooms', policy: visibleRooms },
  reference: { table: 'referencePhotos', policy: visibleReferencePhotos },
  property: { table: 'properties', policy: visibleProperties },
  person: { table: 'users', policy: confidants },
};

export async function maySeePhoto({ db, user }, key) {
  const links = await db
    .selectFrom('media')
    .leftJoin('mediaLinks', 'mediaLinks.key', 'media.key')
    .select(['uploaderId', 'ownerKind', 'ownerId'])
    .where('media.key', '=', key)
    .execute();

  for (const { uploaderId, ownerKind, ownerId } of links) {
    if (!ownerKind) return uploaderId === user.id;
    const { table, policy } = OWNERS[ownerKind];
    const owner = db.selectFrom(table).select('id').where('id', '=', ownerId).where(policy(user));
    if (await owner.executeTakeFirst()) return true;
  }
  return false;
}
