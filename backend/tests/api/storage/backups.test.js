import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { connectDatabase } from '../../../src/database/open.js';
import { clientFor } from '../../support/client.js';
import { firstStaff, runCommand, startProcess } from '../../support/command.js';
import { contentsOf } from '../../support/contents.js';
import { emptyInstallation } from '../../support/database.js';
import { addRoomAs, allDefects, keepReporting } from '../../support/fieldWork.js';
import { eventually } from '../../support/waiting.js';

const installations = [];
const place = async () => installations[installations.push(await emptyInstallation()) - 1].environment;
after(() => Promise.all(installations.map(({ remove }) => remove())));

const source = await place();
const file = join(source.DATA_DIR, 'backup.tar');
let staff;
let reportsBefore;
let secondOfBackup;

before(async () => {
  const server = await startProcess('serve', source);
  staff = await firstStaff(server, source);
  const load = keepReporting(() => staff, (await addRoomAs(staff)).id, { devices: 2 });
  await eventually(() => load.acknowledged.length >= 20);

  secondOfBackup = new Date().setMilliseconds(0);
  reportsBefore = [...load.acknowledged];
  const { code, output } = await runCommand(['backup', file], source);
  await load.stop();
  await server.stop();
  assert.equal(code, 0, output);
});

test('a backup taken under load restores whole, sessions included, and says how old it is', async (t) => {
  const target = await place();
  const { code, output } = await runCommand(['restore', file], target);
  assert.equal(code, 0);
  assert.match(output, /backup taken \d+\s\w+\s\d{4}.*Check the locks and accounts/);
  const server = await startProcess('serve', target);
  t.after(() => server.stop());

  const restored = clientFor(server.url, staff.token);
  const defects = await allDefects(restored);
  assert.deepEqual(
    reportsBefore.filter(({ id }) => !defects.some((defect) => defect.id === id)),
    [],
  );
  const [original, copy] = [await contentsOf(source), await contentsOf(target)];
  for (const {
    photoKeys: [key],
  } of defects)
    assert.equal(copy.pictures[key], original.pictures[key] ?? 'missing');

  const takenAt = new Date((await restored.get('/today')).restoredFrom);
  assert.ok(takenAt >= secondOfBackup && takenAt <= (await stat(file)).mtime);
  await restored.post('/today/restore-checked');
  assert.equal((await restored.get('/today')).restoredFrom, null);
});

test('restore refuses a place that is not empty, and backup an existing file', async () => {
  const before = await contentsOf(source);
  assert.match((await runCommand(['restore', file], source)).output, /already holds an installation/);
  assert.match((await runCommand(['backup', file], source)).output, /never replaces a file/);
  assert.deepEqual(await contentsOf(source), before);
});

test('a damaged archive is refused before anything is written', async () => {
  const whole = await readFile(file);
  const flipped = Buffer.from(whole);
  flipped[whole.lastIndexOf(Buffer.from([0xff, 0xd8, 0xff])) + 100] ^= 1;
  const endsEarly = whole.subarray(0, whole.lastIndexOf('checksum'));
  const target = await place();

  for (const bytes of [flipped, endsEarly, whole.subarray(0, whole.length / 2 + 7), 'name,email', '']) {
    await writeFile(`${file}.damaged`, bytes);
    const { code, output } = await runCommand(['restore', `${file}.damaged`], target);
    assert.deepEqual([code, /damaged, or is not a backup/.test(output)], [1, true], output);
  }
  assert.match((await runCommand(['backup', `${file}.empty`], target)).output, /nothing to back up/);
});

test('a backup whose rows name a missing one is refused, and leaves nothing behind', async () => {
  const broken = await emptyInstallation({ onPostgres: false });
  installations.push(broken);
  await runCommand(['invite-staff', 'sanne@example.com', '--name', 'Sanne Berg'], broken.environment);
  const database = await connectDatabase({ dataDir: broken.environment.DATA_DIR });
  database.stopCheckingReferences();
  await database.transact((db) => db.deleteFrom('users').execute()).finally(database.close);
  await runCommand(['backup', `${file}.broken`], broken.environment);

  const target = await place();
  const { code, output } = await runCommand(['restore', `${file}.broken`], target);
  assert.deepEqual([code, /users that it lacks|violates foreign key/.test(output)], [1, true], output);
  assert.match((await runCommand(['backup', `${file}.none`], target)).output, /nothing to back up/);
});
