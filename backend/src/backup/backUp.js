import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import tar from 'tar-stream';
import { appliedMigrations } from '../database/migrate.js';
import { pictureName } from '../media/store.js';
import { CHECKSUM, dataTables, FORMAT, MANIFEST, runningChecksum } from './format.js';
import { stillNamed } from './missingPictures.js';

// Small enough for one insert on both engines, at 32 columns a row.
const BATCH_ROWS = 500;

async function* batchesOf(query, size) {
  let batch = [];
  for await (const row of query.stream(BATCH_ROWS)) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* entriesOf(db, store, totals) {
  yield [MANIFEST, Buffer.from(JSON.stringify({ format: FORMAT, migrations: await appliedMigrations(db) }))];

  for (const table of await dataTables(db)) {
    let number = 0;
    for await (const rows of batchesOf(db.selectFrom(table).selectAll(), BATCH_ROWS)) {
      totals.rows += rows.length;
      yield [
        `tables/${table}/${++number}.json.gz`,
        await promisify(gzip)(JSON.stringify(rows), { level: 1 }),
      ];
    }
  }

  // A file is stored before its row, so every picture of the snapshot is there, unless it was erased since.
  for await (const rows of batchesOf(db.selectFrom('media').select('key'), 8)) {
    const pictures = await Promise.all(rows.map(({ key }) => store.get(pictureName(key))));
    for (const [index, { key }] of rows.entries()) {
      if (!pictures[index]) {
        totals.missing.push(key);
        continue;
      }
      totals.pictures += 1;
      yield [`media/${pictureName(key)}`, pictures[index]];
    }
  }
}

/** Writes one consistent snapshot to `file`, while the server goes on. `file` appears only once it is whole. */
export async function backUp({ database, store }, file, onProgress) {
  const totals = { rows: 0, pictures: 0, missing: [] };
  const archive = tar.pack();
  const add = (name, bytes) => promisify(archive.entry.bind(archive))({ name, mode: 0o600 }, bytes);

  async function fill(db) {
    const checksum = runningChecksum();
    for await (const [name, bytes] of entriesOf(db, store, totals)) {
      checksum.add(name, bytes);
      await add(name, bytes);
      onProgress(totals);
    }
    await add(CHECKSUM, Buffer.from(checksum.value()));
    archive.finalize();
  }

  const unfinished = `${file}.part`;
  const snapshot = database.db.transaction().setIsolationLevel('repeatable read');
  const filling = snapshot.execute(fill).catch((error) => archive.destroy(error));
  try {
    await pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true }));
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  } finally {
    await filling;
  }
  return { ...totals, missing: await stillNamed(database.db, totals.missing) };
}
