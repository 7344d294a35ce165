import assert from 'node:assert/strict';
import { chmod, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { connectDatabase } from '../../../src/database/open.js';
import { openStore, pictureName } from '../../../src/media/store.js';
import { readSettings } from '../../../src/settings.js';
import { clientFor, refused } from '../../support/client.js';
import { firstStaff, runCommand, startProcess } from '../../support/command.js';
import { emptyInstallation } from '../../support/database.js';
import { smtpRefusal, startMailbox } from '../../support/mailbox.js';
import { eventually } from '../../support/waiting.js';

async function installation(t, options) {
  const { environment, remove } = await emptyInstallation(options);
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

test('the link that invite-staff prints leads to where the server will listen', async (t) => {
  const { environment } = await installation(t);
  const invite = ['invite-staff', 'sanne@example.com', '--name', 'Sanne'];
  const { output } = await runCommand(invite, { ...environment, PORT: '3456' });
  assert.match(output, /^http:\/\/127\.0\.0\.1:3456\/app\/sign-in\?/m);
});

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
  const elsewhere = { ...(await installation(t)).environment, PORT: new URL(server.url).port };
  await assertFails(runCommand(['serve'], elsewhere), /Port \d+ is in use/);
  await server.stop();
  await assertFails(runCommand(['demo'], environment), /real installation/);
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
  const [absent] = (await staff.get('/portfolio/people?q=Anders Hansen')).items;
  assert.deepEqual(
    (await staff.get(`/portfolio/people/${absent.id}/stays`)).items.map(({ noShow }) => noShow),
    [true],
  );
  await second.stop();
  await assertFails(runCommand(['serve'], environment), /sample data/);
});

test('processes that start together migrate once, and a newer release’s database is refused', async (t) => {
  const { environment, start } = await installation(t);
  const invite = (name) => runCommand(['invite-staff', `${name}@example.com`, '--name', name], environment);
  const [server, ...commands] = await Promise.all([start('serve'), invite('sanne'), invite('mikkel')]);
  assert.deepEqual(await clientFor(server.url).get('/health'), { ready: true });
  for (const { code, output } of commands) assert.equal(code, 0, output);
  await server.stop();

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

test('one server has an SQLite folder, keeps its files private, and doctor misses none of them', async (t) => {
  const { environment, start } = await installation(t, { onPostgres: false });
  const inFolder = (name) => join(environment.DATA_DIR, name);
  async function openToOthers() {
    const names = await readdir(environment.DATA_DIR, { recursive: true });
    const stats = await Promise.all(names.map((name) => stat(inFolder(name))));
    return names.filter((name, index) => stats[index].mode & 0o077);
  }
  await chmod(environment.DATA_DIR, 0o755);
  const server = await start('serve');
  const staff = await firstStaff(server, environment);
  const keys = [await staff.upload(), await staff.upload(), await staff.upload()].sort();
  assert.deepEqual(await openToOthers(), []);
  await assertFails(runCommand(['serve'], environment), /in use by another server/);

  await server.stop('SIGKILL');
  for (const name of ['housing.sqlite', 'housing.sqlite-wal']) await chmod(inFolder(name), 0o644);
  await (await openStore(readSettings(environment))).remove(pictureName(keys[1]));
  await assertFails(
    runCommand(['doctor'], environment),
    new RegExp(`FAIL +database: other users.*\\nFAIL +store: .* 1 pictures .*${keys[1]}`),
  );
  await start('serve');
  assert.deepEqual(await openToOthers(), []);
});

test('serve says that its address is plain HTTP, and that a proxy is not trusted', async (t) => {
  const { environment, start } = await installation(t);
  environment.PUBLIC_URL = 'http://rooms.example.com/';
  const server = await start('serve');
  await clientFor(server.url).get('/health');
  assert.match(server.output(), /plain HTTP/);
  assert.doesNotMatch(server.output(), /TRUST_PROXY/);

  await clientFor(server.url, null, { 'x-forwarded-for': '203.0.113.9' }).get('/health');
  await eventually(() => server.output().includes('TRUST_PROXY is not set'));
});

test('doctor finds a mail server that will not carry our mail, and sends a test mail only when asked', async (t) => {
  const { environment } = await installation(t);
  const logins = [];
  const mailbox = await startMailbox({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth({ username }, session, done) {
      logins.push(username);
      done(null, { user: username });
    },
    onRcptTo: (address, { user }, done) =>
      done(user === 'local' && smtpRefusal(554, '5.7.1 Relay access denied')),
  });
  t.after(mailbox.stop);
  const doctor = (host, ...args) =>
    runCommand(['doctor', ...args], { ...environment, SMTP_URL: mailbox.url.replace('127.0.0.1', host) });

  await assertFails(doctor('127.0.0.1'), /FAIL +mail: .*530/);
  await assertFails(doctor('local:secret@127.0.0.1'), /FAIL +mail: .*Relay access denied/);
  // 0.0.0.0 reaches the same mailbox, but does not count as loopback.
  await assertFails(doctor('remote:secret@0.0.0.0'), /FAIL +mail: .*STARTTLS/);
  assert.deepEqual(logins, ['local']);

  assert.equal((await doctor('housing:secret@127.0.0.1')).code, 0);
  assert.equal((await doctor('housing:secret@127.0.0.1', '--mail-to', 'sanne@example.com')).code, 0);
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    ['sanne@example.com'],
  );
});

test('a mistake on the command line gets a plain sentence', async () => {
  await assertFails(
    runCommand(['invite-staff', 'sanne', '--name', 'Sanne']),
    /email: Enter an e-mail address/,
  );
  await assertFails(runCommand(['invite-staff', 'sanne@example.com']), /--name/);
  await assertFails(runCommand(['serve'], { PORT: 'eighty' }), /PORT must be a whole number/);
  await assertFails(
    runCommand(['serve'], { PUBLIC_URL: 'https://example.com/app' }),
    /PUBLIC_URL must have no path/,
  );
  await assertFails(runCommand(['restore', 'no-such-file.tar']), /no such file/);
  assert.match((await runCommand(['backup', '--help'])).output, /Usage: tenant-housing backup[^]*DATA_DIR/);
});
