const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const WORKER = 'service-worker.js';
const NOT_FETCHED_BY_THE_APP = /\.(br|gz|map)$|^(service-worker\.js|metadata\.json)$/;

/** Tells the service worker of a finished build which files to keep, under a name that changes with any of them. */
function writeServiceWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((file) => statSync(path.join(folder, file)).isFile() && !NOT_FETCHED_BY_THE_APP.test(file))
    .sort();

  const hash = createHash('sha256');
  files.forEach((file) => hash.update(file).update(readFileSync(path.join(folder, file))));

  const release = {
    name: hash.digest('hex').slice(0, 16),
    files: files.filter((file) => file !== 'index.html').map((file) => file.replaceAll(path.sep, '/')),
  };
  const source = readFileSync(path.join(__dirname, '../public', WORKER), 'utf8');
  writeFileSync(path.join(folder, WORKER), `const RELEASE = ${JSON.stringify(release)};\n${source}`);
}

module.exports = { writeServiceWorker };
