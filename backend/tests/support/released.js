import { readdirSync, readFileSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { emptyInstallation } from './database.js';
import { startServer } from './server.js';

export const RELEASED = fileURLToPath(new URL('../released', import.meta.url));

/** What scripts/keep-release-data.js kept of each release. */
export const releases = () =>
  readdirSync(RELEASED).map((version) => {
    const folder = join(RELEASED, version);
    return { version, folder, ...JSON.parse(readFileSync(join(folder, 'release.json'))) };
  });

/** Today's server on an installation that `fill(environment)` has filled, at the release's own time. */
export async function serverOn(t, { at }, installation, fill) {
  const { environment, remove } = await installation;
  await fill(environment);
  const server = await startServer({ at, environment: { DATABASE_URL: '', ...environment } });
  t.after(() => server.stop().finally(remove));
  return server;
}

export const serverOnStoredData = (t, release) =>
  serverOn(t, release, emptyInstallation({ onPostgres: false }), async ({ DATA_DIR }) => {
    await cp(join(release.folder, 'media'), join(DATA_DIR, 'media'), { recursive: true });
    await writeFile(
      join(DATA_DIR, 'housing.sqlite'),
      gunzipSync(await readFile(join(release.folder, 'housing.sqlite.gz'))),
    );
  });
