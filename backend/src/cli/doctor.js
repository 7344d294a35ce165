import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describeMissing, pictureKeys, stillNamed } from '../backup/missingPictures.js';
import { appliedMigrations, refuseNewerFormat } from '../database/migrate.js';
import { connectIfInstalled } from '../database/open.js';
import { exposedFiles, sqliteFile } from '../database/sqliteFiles.js';
import { probeRelay } from '../mail/probe.js';
import { openTransport, sendInTime } from '../mail/transport.js';
import { openStore, pictureName } from '../media/store.js';
import { readSettings } from '../settings.js';
import { missingPieces } from './advice.js';

const TEST_MAIL = {
  subject: 'Test mail from Tenant Housing',
  text: 'Mail works. If this landed in spam, so will sign-in codes: check SPF and DKIM for the sender’s domain.',
};

/** Prints one line for a check. `run` gives what it found, or throws. */
async function check(name, run) {
  try {
    console.log(`ok    ${name}: ${await run()}`);
  } catch (error) {
    console.log(`FAIL  ${name}: ${error.message || error.code}`);
    process.exitCode = 1;
  }
}

async function checkDatabase({ engine, db }, { dataDir }) {
  refuseNewerFormat(await appliedMigrations(db));
  if (engine === 'postgres') return 'PostgreSQL answers';
  const [{ quick_check: finding }] = (await sql`pragma quick_check(1)`.execute(db)).rows;
  if (finding !== 'ok') throw new Error(finding);
  const exposed = exposedFiles(sqliteFile(dataDir));
  if (exposed.length > 0)
    throw new Error(`other users of this machine can read it. Run: chmod 600 ${exposed.join(' ')}`);
  return 'the embedded database is sound and private';
}

async function checkStore(settings, db) {
  const store = await openStore(settings);
  const name = `${randomUUID()}.check`;
  await store.put(name, Buffer.from(name));
  const readBack = await store.get(name);
  await store.remove(name);
  if (readBack?.toString() !== name) throw new Error('a file did not read back as it was written');

  const keys = db ? await pictureKeys(db) : [];
  const stored = new Set(await store.names());
  const missing = await stillNamed(
    db,
    keys.filter((key) => !stored.has(pictureName(key))),
  );
  if (missing.length > 0) throw new Error(`the database names ${describeMissing(missing)}`);
  return `a file was written, read and removed, and all ${keys.length} pictures are there`;
}

async function checkMail({ smtpUrl, mailFrom }, mailTo) {
  if (!smtpUrl) throw new Error('a test mail needs SMTP_URL');
  const transport = await openTransport(smtpUrl);
  if (!mailTo) {
    await probeRelay(transport, mailFrom);
    return `the server takes mail from ${mailFrom} to other domains; --mail-to EMAIL sends one`;
  }
  await sendInTime(transport, { ...TEST_MAIL, from: mailFrom, to: mailTo }).finally(() => transport.close());
  return `a test mail from ${mailFrom} is on its way to ${mailTo}`;
}

export async function doctor({ mailTo }) {
  let settings;
  let database;
  await check('settings', () => {
    settings = readSettings(process.env);
    return `the time zone is ${settings.timeZone}`;
  });
  if (!settings) return;

  await check('database', async () => {
    database = await connectIfInstalled(settings);
    return database ? checkDatabase(database, settings) : 'empty, and set up at the first start';
  });
  await check('store', () => checkStore(settings, database?.db));
  if (settings.smtpUrl || mailTo) await check('mail', () => checkMail(settings, mailTo));

  for (const advice of await missingPieces(settings, database?.db)) console.log(`note  ${advice}`);
  await database?.close();
}
