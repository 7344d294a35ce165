import { createHash } from 'node:crypto';
import { dataTables } from '../../src/backup/format.js';
import { connectDatabase } from '../../src/database/open.js';
import { openStore, pictureName } from '../../src/media/store.js';
import { readSettings } from '../../src/settings.js';

/** Every row and every picture's hash, in an order that does not depend on the engine. */
export async function contentsOf(environment) {
  const settings = readSettings(environment);
  const [{ db, close }, store] = [await connectDatabase(settings), await openStore(settings)];
  const contents = { pictures: {} };
  for (const table of await dataTables(db)) {
    contents[table] = (await db.selectFrom(table).selectAll().execute())
      .map((row) => JSON.stringify(row))
      .sort();
  }
  // A restore adds this to what it was given.
  contents.installation = contents.installation.filter((row) => JSON.parse(row).key !== 'restoredFrom');
  for (const { key } of await db.selectFrom('media').select('key').execute()) {
    contents.pictures[key] = createHash('sha256')
      .update(await store.get(pictureName(key)))
      .digest('hex');
  }
  await close();
  return contents;
}
