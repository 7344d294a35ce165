import { openDatabase } from './database/open.js';
import { SetupError } from './errors.js';
import { openStore } from './media/store.js';

/** The demo lets anyone in with a fixed code, so sample data and real data never open in each other's mode. */
async function refuseOtherMode(db, { demo }) {
  const mode = demo ? 'demo' : 'real';
  await db
    .insertInto('installation')
    .values({ key: 'mode', value: mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db
    .selectFrom('installation')
    .select('value')
    .where('key', '=', 'mode')
    .executeTakeFirst();
  if (stored.value === mode) return;
  throw new SetupError(
    demo
      ? 'This database belongs to a real installation, and the demo opens sample data only. Give it an empty DATA_DIR and no DATABASE_URL.'
      : 'This database holds the demo’s sample data. Give the real server its own DATA_DIR or DATABASE_URL.',
  );
}

/** What every command works on. A server adds `log`, `sockets` and `mailer`. */
export async function openRuntime(settings, { clock = () => new Date() } = {}) {
  const store = await openStore(settings);
  const database = await openDatabase(settings);
  try {
    await database.transact((db) => refuseOtherMode(db, settings));
  } catch (error) {
    await database.close();
    throw error;
  }
  return { settings, clock, database, store };
}
