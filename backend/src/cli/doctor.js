import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { appliedMigrations, refuseNewerFormat } from '../database/migrate.js';
import { connectIfInstalled } from '../database/open.js';
import { openTransport } from '../mail/transport.js';
import { openStore, pictureName } from '../media/store.js';
import { readSettings } from '../settings.js';
import { missingPieces } from './advice.js';

/** Prints one line for a check. `run` gives what it found, or throws. */
async function check(name, run) {
  try {
    console.log(`ok    ${name}: ${await run()}`);
  } catch (error) {
    console.log(`FAIL  ${name}: ${error.message || error.code}`);
    process.exitCode = 1;
  }
}

async function checkDatabase({ engine, db }) {
  refuseNewerFormat(await appliedMigrations(db));
  if (engine === 'postgres') return 'PostgreSQL answers';
  const [{ quick_check: finding }] = (await sql`pragma quick_check(1)`.execute(db)).rows;
  if (finding !== 'ok') throw new Error(finding);
  return 'the embedded database is sound';
}

async function checkStore(settings, db) {
  const store = await openStore(settings);
  const name = `${randomUUID()}.check`;
  await store.put(name, Buffer.from(name));
  const readBack = await store.get(name);
  await store.remove(name);
  if (readBack?.toString() !== name) throw new Error('a file did not read back as it was written');

  const photo = await db?.selectFrom('media').select('key').limit(1).executeTakeFirst();
  if (photo && !(await store.get(pictureName(photo.key))))
    throw new Error('it lacks the pictures that the database names');
  return 'a file was written, read and removed';
}

async function checkMail({ smtpUrl, mailFrom }) {
  const transport = await openTransport(smtpUrl);
  await transport.verify().finally(() => transport.close());
  return `the server answers; the sender is ${mailFrom}`;
}

export async function doctor() {
  let settings;
  let database;
  await check('settings', () => {
    settings = readSettings(process.env);
    return `the time zone is ${settings.timeZone}`;
  });
  if (!settings) return;

  await check('database', async () => {
    database = await connectIfInstalled(settings);
    return database ? checkDatabase(database) : 'empty, and set up at the first start';
  });
  await check('store', () => checkStore(settings, database?.db));
  if (settings.smtpUrl) await check('mail', () => checkMail(settings));

  for (const advice of await missingPieces(settings, database?.db)) console.log(`note  ${advice}`);
  await database?.close();
}
