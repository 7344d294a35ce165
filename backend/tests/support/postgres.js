import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram, freePort } from './programs.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

const debianFolders = () =>
  existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin')) : [];

const copyWithOwner = (from, to) => promisify(execFile)('cp', ['-a', `${from}/.`, to]);

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/**
 * A PostgreSQL server of its own, on loopback, in a temporary folder. Without `durable` it skips syncing to disk.
 * It starts empty, or as a `copyOf` what another one's `saveTo` wrote.
 */
export async function startPostgres({ durable = false, copyOf } = {}) {
  const bin = dirname(
    findProgram('pg_ctl', 'Install PostgreSQL (on Debian: apt install postgresql).', debianFolders()),
  );
  const folder = await mkdtemp(join(tmpdir(), 'housing-postgres-'));
  const owner = account();
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(bin, program), ['-D', folder, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  if (copyOf) await copyWithOwner(copyOf, folder);
  else await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    /** Stops it as a crash would. */
    halt,
    async saveTo(target) {
      await run('pg_ctl', '-w', 'stop');
      await copyWithOwner(folder, target).finally(start);
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true });
    },
  };
}
