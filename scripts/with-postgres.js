// Runs a command with TEST_DATABASE_URL set: to the one given, or else to a PostgreSQL server started for it.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../backend/tests/support/postgres.js';

const [command, ...args] = process.argv.slice(2);

const postgres = process.env.TEST_DATABASE_URL
  ? null
  : await startPostgres().catch((error) => {
      console.error(error.message);
      process.exit(1);
    });

// Ctrl-C reaches the command; this process stays to stop the server.
process.on('SIGINT', () => {});
const env = { TEST_DATABASE_URL: postgres?.url, ...process.env };
const { status } = spawnSync(command, args, { stdio: 'inherit', env });
await postgres?.stop();
process.exit(status ?? 1);
