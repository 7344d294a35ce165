import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { dataTables } from '../../../src/backup/format.js';
import { transact } from '../../../src/database/write.js';
import { seedOnce } from '../../../src/demo/seed.js';
import { pictureName } from '../../../src/media/store.js';
import { openRuntime } from '../../../src/runtime.js';
import pruningJobs from '../../../src/scheduler/jobs/pruning.js';
import { linkPhotos, recordPhoto } from '../../../src/services/photos.js';
import { readSettings } from '../../../src/settings.js';
import { refused } from '../../support/client.js';
import { emptyInstallation } from '../../support/database.js';
import { picture } from '../../support/pictures.js';
import { releases, serverOnStoredData } from '../../support/released.js';
import { startServer } from '../../support/server.js';
import { becomes, eventually } from '../../support/waiting.js';

const MEGABYTE = 1024 ** 2;
const file = await picture();

async function start(t) {
  const server = await startServer();
  t.after(server.stop);
  return server;
}

const storedPictures = async ({ runtime }) =>
  (await runtime.store.names()).filter((name) => name.endsWith('.jpg'));

test('one person’s unused uploads and uploads in a day are limited, and nobody else’s', async (t) => {
  const server = await start(t);
  const [hoarder, reporter] = [await server.addResident(), await server.addResident()];
  const hasUploaded = (person, megabytes, { isUsed }) =>
    transact(server.runtime, person, async (call) => {
      const key = await recordPhoto(call, {
        key: randomUUID(),
        bytes: megabytes * MEGABYTE - 1,
        width: 1,
        height: 1,
      });
      if (isUsed) await linkPhotos(call, [key], 'person', person.id);
    });
  await hasUploaded(hoarder, 100, { isUsed: false });
  for (const person of [reporter, server.staff]) await hasUploaded(person, 250, { isUsed: true });

  const { key } = await hoarder.post('/media', { file, clientId: 'last' });
  await refused(hoarder.send('POST', '/media', { file }), 429, 'too_many_unused_uploads');
  assert.equal((await hoarder.post('/media', { file, clientId: 'last' })).key, key);
  assert.deepEqual(await storedPictures(server), [pictureName(key)]);
  await hoarder.post('/messages', { text: 'Look', photoKey: key });
  await hoarder.upload();

  for (const person of [reporter, server.staff, server.staff]) await person.upload();
  await refused(reporter.send('POST', '/media', { file }), 429, 'too_many_uploads');
  server.clock.advance(DAY);
  await reporter.upload();
});

test('an upload sent many times at once leaves one file', async (t) => {
  const server = await start(t);
  const sendings = Array.from({ length: 10 }, () => server.staff.post('/media', { file, clientId: 'same' }));
  const [{ key }] = await Promise.all(sendings);
  assert.deepEqual(await storedPictures(server), [pictureName(key)]);
});

test('a long-unused upload goes, also if the store fails at first, and its clientId can upload again', async (t) => {
  const server = await start(t);
  const { resident } = await server.addCrew();
  const { key } = await resident.post('/media', { file, clientId: 'photo' });
  await resident.get(`/media/${key}?size=thumb`);
  const { photoKeys } = await server.addDefect(resident);

  const removing = t.mock.method(server.runtime.store, 'remove', () => Promise.reject(new Error('down')));
  server.clock.advance(91 * DAY);
  await server.sweep();
  await eventually(() => server.logLines.some((line) => line.includes('Removing pictures failed')));
  removing.mock.restore();
  await server.sweep();
  await becomes(() => storedPictures(server), photoKeys.map(pictureName));

  const returned = await server.signIn(resident.email);
  await refused(returned.send('POST', '/messages', { text: 'Look', photoKey: key }), 400, 'unknown_photo');
  const again = await returned.post('/media', { file, clientId: 'photo' });
  await returned.post('/messages', { text: 'Look', photoKey: again.key });
});

test('a notice goes half a year after it was read, and an unread one stays', async (t) => {
  const server = await start(t);
  const { resident, contact } = await server.addCrew({ end: server.day(400) });
  const extendBy = (days) => contact.patch(`/stays/${resident.stayId}`, { end: server.day(400 + days) });
  async function unreadMarksAfter(days) {
    server.clock.advance(days * DAY);
    await server.sweep();
    return (await (await server.signIn(resident.email)).get('/updates')).items.map(({ unread }) => unread);
  }
  await extendBy(1);
  await resident.post('/updates/read');
  await extendBy(2);

  assert.deepEqual(await unreadMarksAfter(179), [true, false]);
  assert.deepEqual(await unreadMarksAfter(2), [true]);
});

/** Prunes, and checks that every picture whose key stands anywhere in a record is still there. */
async function assertPruningKeepsUsedPictures(runtime) {
  const { db } = runtime.database;
  const keys = async () =>
    (await db.selectFrom('media').select('key').orderBy('key').execute()).map(({ key }) => key);
  let records = '';
  for (const table of (await dataTables(db)).filter((name) => !['media', 'writes'].includes(name)))
    records += JSON.stringify(await db.selectFrom(table).selectAll().execute());
  const isUsed = (key) => records.includes(key);
  const used = (await keys()).filter(isUsed);
  assert.ok(used.length > 0);

  const aYearOn = new Date(runtime.clock().getTime() + 365 * DAY);
  for (const job of pruningJobs) await job({ ...runtime, clock: () => aYearOn });
  assert.deepEqual(await keys(), used);
  await becomes(() => db.selectFrom('discardedMedia').selectAll().execute(), []);
}

test('pruning takes no picture from any kind of record, today’s or an earlier release’s', async (t) => {
  const { environment, remove } = await emptyInstallation();
  const demo = await openRuntime(readSettings(environment, { demo: true }));
  t.after(() => demo.database.close().finally(remove));
  await seedOnce(demo);

  await assertPruningKeepsUsedPictures(demo);
  for (const release of releases())
    await assertPruningKeepsUsedPictures((await serverOnStoredData(t, release)).runtime);
});
