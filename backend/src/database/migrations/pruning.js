export async function pruning({ table, index, run }) {
  // 1 until the picture is found to belong to a record. It only narrows the search for unused ones.
  await run('alter table media add column "mayBeUnused" integer not null default 1');
  await run('update media set "mayBeUnused" = 0 where key in (select key from "mediaLinks")');
  await index('media', ['uploaderId'], { where: '"mayBeUnused" = 1', name: 'media_may_be_unused' });
  await index('media', ['uploaderId', 'createdAt', 'bytes']);
  // Deleting a picture checks this foreign key.
  await index('referencePhotos', ['key']);
  // Pictures whose row is gone, and whose files may still be in the store.
  await table('discardedMedia', { key: 'text primary key' });
  await index('notices', ['readAt'], { where: '"readAt" is not null' });
}
