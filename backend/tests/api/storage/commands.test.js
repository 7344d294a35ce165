import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectDatabase } from '../../../src/database/open.js';
import { readSettings } from '../../../src/settings.js';
import { clientFor, refused } from '../../support/client.js';
import { firstStaff, runCommand, startProcess } from '../../support/command.js';
import { emptyInstallation } from '../../support/database.js';
import { startMailbox } from '../../support/mailbox.js';

async function installation(t) {
  const { environment, remove } = await emptyInstallation();
  const started = [];
  t.after(async () => {
    await Promise.all(started.map((server) => server.stop()));
    await remove();
  });
  const start = async (name) => started[started.push(await startProcess(name, environment)) - 1];
  return { environment, start };
}

async function assertFails(command, pattern) {
  const { code, output } = await command;
  assert.equal(code, 1);
  assert.match(output, pattern);
  assert.doesNotMatch(output, /^\s+at /m);
}

test('serve starts with nothing, says what to add, and invite-staff works while it runs', async (t) => {
  const { environment, start } = await installation(t);
  const server = await start('serve');
  const staff = await firstStaff(server, environment);

  assert.match(server.output(), /invite-staff EMAIL[^]*SMTP_URL is not set/);
  assert.equal(staff.role, 'staff');
  await refused(
    clientFor(server.url).send('POST', '/auth/verify', { email: staff.email, code: '000000' }),
    400,
    'wrong_code',
  );

  await staff.post('/invites', { name: 'Ana', email: 'ana@example.com', language: 'ro' });
  await assertFails(
    runCommand(['invite-staff', 'ana@example.com', '--name', 'Ana'], environment),
    /not staff/,
  );
  await assertFails(runCommand(['demo'], environment), /real installation/);
  await assertFails(runCommand(['serve'], { ...environment, PORT: new URL(server.url).port }), /in use/);
});

test('the demo seeds once, keeps changes over a restart, and never opens as the real server', async (t) => {
  const { environment, start } = await installation(t);
  const first = await start('demo');
  const resident = await first.signIn('resident@example.com');
  const [stay] = (await resident.get('/home')).stays;
  const documents = (await resident.get('/documents')).items;
  assert.deepEqual([stay.daysRemaining, documents.map(({ status }) => status)], [10, ['pending']]);
  const { id } = await resident.post('/service-requests', { roomId: stay.roomId, type: 'cleaning' });
  assert.equal(await first.stop(), 0);

  const second = await start('demo');
  const staff = await second.signIn('staff@example.com');
  await staff.get(`/service-requests/${id}`);
  assert.equal((await staff.get('/portfolio/rooms')).items.length, 40);
  await assertFails(runCommand(['serve'], environment), /sample data/);
});

test('processes that start together migrate once, and a newer release’s database is refused', async (t) => {
  const { environment, start } = await installation(t);
  const servers = await Promise.all([start('serve'), start('serve'), start('serve')]);
  for (const server of servers) assert.deepEqual(await clientFor(server.url).get('/health'), { ready: true });

  const database = await connectDatabase(readSettings(environment));
  await database.transact((db) => db.insertInto('migrations').values({ name: '999-later' }).execute());
  await database.close();
  await assertFails(runCommand(['serve'], environment), /newer release/);
  await assertFails(runCommand(['doctor'], environment), /FAIL +database: .*newer release/);
});

test('doctor passes a sound set-up, and names the part that fails', async (t) => {
  const { environment } = await installation(t);
  const mailbox = await startMailbox();
  const withMail = { ...environment, SMTP_URL: mailbox.url };

  const { code, output } = await runCommand(['doctor'], withMail);
  assert.deepEqual([code, output.match(/^ok +\w+/gm).length], [0, 4]);

  await mailbox.stop();
  await assertFails(runCommand(['doctor'], withMail), /FAIL +mail/);
  await assertFails(
    runCommand(['doctor'], { ...environment, TIME_ZONE: 'Esbjerg' }),
    /FAIL +settings: TIME_ZONE/,
  );
});

test('a mistake on the command line gets a plain sentence', async () => {
  await assertFails(
    runCommand(['invite-staff', 'sanne', '--name', 'Sanne']),
    /email: Enter an e-mail address/,
  );
  await assertFails(runCommand(['invite-staff', 'sanne@example.com']), /--name/);
  await assertFails(runCommand(['serve'], { PORT: 'eighty' }), /PORT must be a whole number/);
  await assertFails(runCommand(['restore', 'no-such-file.tar']), /no such file/);
  assert.match((await runCommand(['backup', '--help'])).output, /Usage: tenant-housing backup[^]*DATA_DIR/);
});
