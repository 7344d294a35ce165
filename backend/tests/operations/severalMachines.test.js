import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { clientFor } from '../support/client.js';
import { runCommand, startProcess } from '../support/command.js';
import { contentsOf } from '../support/contents.js';
import { emptyInstallation } from '../support/database.js';
import { addRoomAs, allDefects, keepReporting } from '../support/fieldWork.js';
import { startMailbox } from '../support/mailbox.js';
import { startPostgres } from '../support/postgres.js';
import { startS3 } from '../support/s3.js';
import { listenAs } from '../support/sockets.js';
import { eventually } from '../support/waiting.js';

const endings = [];
const kept = (service) => (endings.unshift(service.stop ?? service.remove), service);
after(async () => {
  for (const end of endings) await end();
});

let postgres, mailbox, small, large, first, second, staff, room;
const staffAt = (server) => clientFor(server.url, staff.token);

before(async () => {
  mailbox = kept(await startMailbox());
  postgres = kept(await startPostgres({ durable: true }));
  const store = kept(await startS3());
  small = kept(await emptyInstallation({ onPostgres: false })).environment;
  large = { PORT: '0', DATABASE_URL: postgres.url, S3_URL: store.url, SMTP_URL: mailbox.url };
});

test('a backup of the embedded default restores, row for row, into PostgreSQL and the store', async () => {
  await (await startProcess('demo', small)).stop();
  const file = join(small.DATA_DIR, 'backup.tar');

  for (const [command, environment] of [
    ['backup', small],
    ['restore', large],
  ]) {
    const { code, output } = await runCommand([command, file], environment);
    assert.equal(code, 0, output);
  }
  assert.deepEqual(await contentsOf(large), await contentsOf(small));
  assert.equal((await runCommand(['doctor'], large)).code, 0);
});

test('two processes share sessions, pictures and events', async () => {
  [first, second] = (await Promise.all([startProcess('demo', large), startProcess('demo', large)])).map(kept);
  staff = await first.signIn('staff@example.com');
  room = await addRoomAs(staff);
  const ears = await listenAs(second.url, staff.token);

  const defect = await staff.post('/defects', {
    roomId: room.id,
    text: 'The tap drips',
    photoKeys: [await staff.upload()],
  });

  await ears.hears({ event: 'inbox:new', id: defect.id });
  await staffAt(second).get(`/media/${defect.photoKeys[0]}?size=thumb`);
  const leaver = await first.signIn('mikkel@example.com');
  const { socket } = await listenAs(second.url, leaver.token);
  await leaver.post('/auth/sign-out');
  await eventually(() => socket.disconnected);
});

test('the same clientId sent to both makes one record, and each mail goes once', async () => {
  const addresses = Array.from({ length: 20 }, (_, index) => `crew${index}@example.com`);
  for (const email of addresses) {
    const invite = { clientId: email, name: 'Crew', email, language: 'en' };
    const answers = await Promise.all(
      [first, second].map((server) => staffAt(server).send('POST', '/invites', invite)),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 201]);
    assert.equal(answers[0].body.id, answers[1].body.id);
  }

  await eventually(() => addresses.every((address) => mailbox.to(address).length > 0));
  await eventually(async () =>
    (await contentsOf(large)).mails.every((mail) => JSON.parse(mail).status === 'sent'),
  );
  assert.deepEqual(
    addresses.map((address) => mailbox.to(address).length),
    Array(20).fill(1),
  );
});

test('killing one process, then crashing PostgreSQL, loses nothing; events cross again afterwards', async () => {
  const earlier = new Set((await allDefects(staff)).map(({ id }) => id));
  let turn = 0;
  const load = keepReporting(() => staffAt(turn++ % 2 ? first : second), room.id);
  const moreReports = (count = load.acknowledged.length + 20) =>
    eventually(() => load.acknowledged.length >= count);

  await moreReports();
  await first.stop('SIGKILL');
  await moreReports();
  first = kept(await startProcess('demo', large));
  await postgres.halt();
  await postgres.start();
  await moreReports();
  await load.stop();

  const stored = (await allDefects(staffAt(first))).filter(({ id }) => !earlier.has(id));
  assert.deepEqual(stored.map(({ id }) => id).sort(), load.acknowledged.map(({ id }) => id).sort());
  for (const { key, file } of load.acknowledged)
    assert.ok(file.equals(await staffAt(second).get(`/media/${key}`)));

  const ears = await listenAs(second.url, staff.token);
  await eventually(async () => {
    await staffAt(first).post('/service-requests', { roomId: room.id, type: 'cleaning' });
    return ears.heard.length > 0;
  });
});
