import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { appliedMigrations, migrate } from '../database/migrate.js';
import { SetupError } from '../errors.js';
import { dataTables } from './format.js';
import { archiveEntries } from './reading.js';

const PICTURES_AT_ONCE = 16;

/** A database that a server has only been started on counts as empty, if its format is the backup's. */
async function refuseUnlessEmpty(db, migrations) {
  const notEmpty = new SetupError(
    'This place already holds an installation. Restore into an empty DATA_DIR or database.',
  );
  if ((await appliedMigrations(db)).length > migrations.length) throw notEmpty;
  await db.deleteFrom('installation').execute();
  for (const table of await dataTables(db)) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) throw notEmpty;
  }
}

/** Loads a verified archive in its own format, then migrates it. One transaction: all of it, or nothing. */
export const restore = ({ database: { engine, transact }, store }, file, { migrations }, onProgress) =>
  transact(async (db) => {
    await migrate(db, engine, migrations);
    await refuseUnlessEmpty(db, migrations);
    await sql
      .raw(engine === 'postgres' ? 'set constraints all deferred' : 'pragma defer_foreign_keys = on')
      .execute(db);

    const totals = { rows: 0, pictures: 0 };
    const pictures = [];
    const storePictures = () =>
      Promise.all(pictures.splice(0).map(([name, bytes]) => store.put(basename(name), bytes)));

    for await (const [name, bytes] of archiveEntries(file)) {
      const [folder, table] = name.split('/');
      if (folder === 'tables') {
        const rows = JSON.parse(gunzipSync(bytes));
        await db.insertInto(table).values(rows).execute();
        totals.rows += rows.length;
      } else if (folder === 'media') {
        if (pictures.push([name, bytes]) === PICTURES_AT_ONCE) await storePictures();
        totals.pictures += 1;
      }
      onProgress(totals);
    }
    await storePictures();

    // PostgreSQL alters no table while checks on it are pending.
    if (engine === 'postgres') await sql`set constraints all immediate`.execute(db);
    await migrate(db, engine);
    return totals;
  });
