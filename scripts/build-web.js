// Builds the web app into frontend/dist. `--quick` leaves out the compressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import { LANGUAGES } from '../common/rules/limits.js';
import { writeServiceWorker } from '../frontend/scripts/service-worker.js';
import { subsetIcons } from '../frontend/scripts/subset-icons.js';
import { expoExport, frontend } from './expo.js';

const dist = path.join(frontend, 'dist');
const iconSubset = path.join(frontend, 'generated');

const COMPRESSORS = {
  br: promisify(zlib.brotliCompress),
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

async function writeCompressedCopies(file) {
  const bytes = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(bytes));
  }
}

async function writeStartFailure() {
  const texts = {};
  for (const language of LANGUAGES) {
    texts[language] = JSON.parse(
      await readFile(path.join(frontend, `../common/locales/${language}/failure.json`)),
    );
  }
  const file = path.join(dist, 'start-failure.js');
  await writeFile(file, `const TEXTS = ${JSON.stringify(texts)};\n${await readFile(file)}`);
}

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;

await subsetIcons(iconSubset);
expoExport(['--platform', 'web', '--output-dir', dist], { ICON_SUBSET: iconSubset });
await writeStartFailure();
await writeServiceWorker(dist);
if (!quick) {
  const texts = (await readdir(dist, { recursive: true })).filter((file) =>
    /\.(js|css|html|json)$/.test(file),
  );
  await Promise.all(texts.map((file) => writeCompressedCopies(path.join(dist, file))));
}
