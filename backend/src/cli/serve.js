import { lockFolder } from '../database/sqliteFiles.js';
import { SetupError } from '../errors.js';
import { openRuntime } from '../runtime.js';
import { startServer } from '../server.js';
import { readSettings } from '../settings.js';
import { missingPieces } from './advice.js';

const STOP_PATIENCE = 30_000;

/** Two servers on one SQLite folder would not hear each other's events, sign-outs included. */
async function openAsOnlyServer(settings) {
  if (!settings.databaseUrl) {
    const lock = await lockFolder(settings.dataDir);
    process.on('exit', () => lock.close());
  }
  return openRuntime(settings);
}

async function listen(runtime) {
  const server = await startServer(runtime).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${runtime.settings.port} is in use. Stop the other program, or set PORT.`);
  });

  let stopping;
  function stop() {
    // A client that never finishes its request must not hold the process for ever.
    setTimeout(() => process.exit(1), STOP_PATIENCE);
    stopping ??= server.stop().then(() => process.exit(0));
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return `${server.url}/app/`;
}

export async function serve() {
  const runtime = await openAsOnlyServer(readSettings(process.env));
  const advice = await missingPieces(runtime.settings, runtime.database.db);
  console.log([`Tenant Housing is ready at ${await listen(runtime)}`, ...advice].join('\n'));
}

export async function demo() {
  const runtime = await openAsOnlyServer(readSettings(process.env, { demo: true }));
  const { seedOnce } = await import('../demo/seed.js');
  await seedOnce(runtime);
  console.log(`The Tenant Housing demo is ready at ${await listen(runtime)}`);
  console.log(
    'Sign in as resident@example.com, company@example.com or staff@example.com, with the code 000000.',
  );
}
