// Builds the web app into frontend/dist. `--quick` leaves out the compressed copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import { writeServiceWorker } from '../frontend/scripts/service-worker.js';
import { subsetIcons } from '../frontend/scripts/subset-icons.js';

const frontend = fileURLToPath(new URL('../frontend', import.meta.url));
const dist = path.join(frontend, 'dist');
const iconSubset = path.join(frontend, 'generated');

const COMPRESSORS = {
  br: promisify(zlib.brotliCompress),
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

function exportApp() {
  const expo = createRequire(path.join(frontend, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', dist], {
    cwd: frontend,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ICON_SUBSET: iconSubset },
  });
}

async function writeCompressedCopies(file) {
  const bytes = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(bytes));
  }
}

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;

await subsetIcons(iconSubset);
exportApp();
await writeServiceWorker(dist);
if (!quick) {
  const texts = (await readdir(dist, { recursive: true })).filter((file) =>
    /\.(js|css|html|json)$/.test(file),
  );
  await Promise.all(texts.map((file) => writeCompressedCopies(path.join(dist, file))));
}
