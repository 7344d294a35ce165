// Installs the last commit as an operator would. It compiles SQLite three times, so it is not part of CI.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { firstStaff, startProcess } from '../support/command.js';

const checkout = fileURLToPath(new URL('../../..', import.meta.url));
const scratch = await mkdtemp(join(tmpdir(), 'housing-install-'));
after(() => rm(scratch, { recursive: true, force: true }));

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 })).stdout.trim();

async function assertWorksFrom(source, name) {
  const folder = join(scratch, name);
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{ "private": true }');
  await npm(folder, 'install', source);
  const command = [join(folder, 'node_modules/.bin/tenant-housing')];

  const demo = await startProcess('demo', { PORT: '0', DATA_DIR: join(folder, 'demo') }, { command });
  try {
    const resident = await demo.signIn('leaving@example.com');
    const [stay] = (await resident.get('/home')).stays;
    assert.match(stay.doorCode, /^\d{6}$/);
    assert.equal(
      (await resident.get(`/stays/${stay.id}/move-out/report.pdf`)).toString('latin1', 0, 4),
      '%PDF',
    );
  } finally {
    await demo.stop();
  }

  const environment = { PORT: '0', DATA_DIR: join(folder, 'real') };
  const server = await startProcess('serve', environment, { command });
  try {
    const staff = await firstStaff(server, environment, command);
    const [, script] = (await staff.get('/app/today')).toString().match(/<script src="([^"]+)"/);
    assert.match((await staff.send('GET', script)).headers.get('content-type'), /javascript/);
    const list = await staff.post('/crew-imports/preview', {
      file: 'name,email\nAna Popescu,ana@example.com\n',
    });
    assert.equal(list.rows[0].name, 'Ana Popescu');
  } finally {
    await server.stop();
  }
}

test('installed from npm pack, the demo and the server run with the web app', async () => {
  const tarball = await npm(checkout, 'pack', '--silent', '--pack-destination', scratch);
  await assertWorksFrom(join(scratch, tarball), 'from-tarball');
});

test('installed from a git URL, the demo and the server run with the web app', () =>
  assertWorksFrom(`git+${pathToFileURL(checkout)}`, 'from-git'));
