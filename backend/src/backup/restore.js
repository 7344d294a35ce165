import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { migrate } from '../database/migrate.js';
import { SetupError } from '../errors.js';
import { noteRestore } from '../services/installation.js';
import { prepareEmptyPlace } from './emptyPlace.js';
import { archiveEntries } from './reading.js';

const PICTURES_AT_ONCE = 16;

async function refuseBrokenReferences(db, engine) {
  // This also lets migrations follow: PostgreSQL alters no table while checks on it are pending.
  if (engine === 'postgres') return sql`set constraints all immediate`.execute(db);
  const [broken] = (await sql`select * from pragma_foreign_key_check limit 1`.execute(db)).rows;
  if (broken) throw new SetupError(`The backup's ${broken.table} name ${broken.parent} that it lacks.`);
}

/** Loads a verified archive in its own format, then migrates it. One transaction: all of it, or nothing. */
export function restore({ database, store, settings }, file, { migrations, takenAt }, onProgress) {
  const { engine, transact } = database;
  const place = { engine, timeZone: settings.timeZone };
  // While a deferred check is open, SQLite searches the referring tables again for every row that it gets.
  if (engine === 'sqlite') database.stopCheckingReferences();
  return transact(async (db) => {
    await prepareEmptyPlace(db, place, migrations);
    if (engine === 'postgres') await sql`set constraints all deferred`.execute(db);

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

    await refuseBrokenReferences(db, engine);
    await migrate(db, place);
    await noteRestore(db, takenAt);
    return totals;
  });
}
