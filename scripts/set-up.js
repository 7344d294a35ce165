// Installs and builds whatever is missing or out of date, so that each README command works in a fresh clone.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const NOT_BUILT_FROM = ['.expo', 'android', 'dist', 'generated', 'ios', 'node_modules', 'tests'];

const changedAt = (path) => (existsSync(join(root, path)) ? statSync(join(root, path)).mtimeMs : 0);

const sourcesIn = (folder) =>
  readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_BUILT_FROM.includes(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );

function npm(command) {
  const { status } = spawnSync(`npm ${command}`, { cwd: root, stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

// Installing also builds the web app, through `prepare`.
if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) npm('ci --include=dev');

const builtAt = changedAt('frontend/dist/service-worker.js');
const sources = ['package-lock.json', ...['frontend', 'common', 'scripts'].flatMap(sourcesIn)];
if (sources.some((file) => changedAt(file) > builtAt)) npm('run build');
