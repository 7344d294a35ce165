// The real deadlines, so these tests mostly wait. They do it side by side.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import { clientFor } from '../support/client.js';
import { firstStaff, startProcess } from '../support/command.js';
import { emptyInstallation } from '../support/database.js';
import { faultyNetworkTo } from '../support/faultyNetwork.js';
import { addRoomAs, assertHolds, keepReporting } from '../support/fieldWork.js';
import { startMailbox } from '../support/mailbox.js';
import { picture } from '../support/pictures.js';
import { startPostgres } from '../support/postgres.js';
import { startS3 } from '../support/s3.js';
import { listenAs } from '../support/sockets.js';
import { becomes, eventually, readUntil } from '../support/waiting.js';

const recovers = async (check) =>
  assert.ok(await readUntil(check, Boolean, 60_000), `Never recovered: ${check}`);

function moreReports({ acknowledged }) {
  const goal = acknowledged.length + 10;
  return recovers(() => acknowledged.length >= goal);
}

const assertBusy = ({ status, body, headers }) =>
  assert.deepEqual([status, body.error, headers.get('retry-after')], [503, 'busy', '5']);

/** A test that gets `keep(service)`. What it keeps is stopped afterwards, the last first. */
const story = (name, run) =>
  test(name, async (t) => {
    const services = [];
    t.after(async () => {
      for (const { stop, remove } of services) await (stop ?? remove)();
    });
    await run((service) => (services.unshift(service), service));
  });

async function serverWith(keep, settings) {
  const environment = { ...keep(await emptyInstallation({ onPostgres: false })).environment, ...settings };
  const server = keep(await startProcess('serve', environment));
  const staff = await firstStaff(server, environment);
  return { server, staff, roomId: (await addRoomAs(staff)).id };
}

describe('services that fail', { concurrency: true }, () => {
  story('after 30 restarts of PostgreSQL the pool is whole, with one listener', async (keep) => {
    const postgres = keep(await startPostgres());
    const { server, staff, roomId } = await serverWith(keep, { DATABASE_URL: postgres.url });
    const observer = new pg.Pool({ connectionString: postgres.url, maxUses: 1 });
    keep({ stop: () => observer.end() });
    const connections = async (where) =>
      (await observer.query(`select from pg_stat_activity where ${where}`)).rowCount;
    const listeners = () => connections(`query like 'LISTEN%'`);

    const requests = [];
    for (let restart = 0; restart < 30; restart++) {
      await postgres.halt();
      await postgres.start();
      await becomes(listeners, 1);
      requests.push(await staff.post('/service-requests', { roomId, type: 'cleaning' }));
    }

    const blocker = await observer.connect();
    await blocker.query('begin; lock table sessions');
    const reading = Promise.all(requests.map(({ id }) => staff.get(`/service-requests/${id}`)));
    await becomes(() => connections(`wait_event_type = 'Lock'`), 15).finally(() => blocker.release());
    await reading;
    assert.deepEqual([await listeners(), await server.stop()], [1, 0]);
  });

  story('connections to PostgreSQL that go silent are replaced, and nothing is lost', async (keep) => {
    const postgres = keep(await startPostgres());
    const network = keep(await faultyNetworkTo(postgres.url));
    const { server, staff, roomId } = await serverWith(keep, { DATABASE_URL: network.url });
    const other = keep(await startProcess('serve', { PORT: '0', DATABASE_URL: postgres.url }));
    const { heard } = await listenAs(server.url, staff.token);

    const load = keep(keepReporting(() => staff, roomId));
    await moreReports(load);
    network.silenceOpenConnections();
    await moreReports(load);
    await load.stop();
    await assertHolds(staff, load.acknowledged);

    const fromOther = [];
    await recovers(async () => {
      fromOther.push(
        (await clientFor(other.url, staff.token).post('/service-requests', { roomId, type: 'cleaning' })).id,
      );
      return heard.some(({ id }) => fromOther.includes(id));
    });

    network.hang();
    assertBusy(await staff.send('GET', '/health'));
    assert.match(server.output(), /PostgreSQL was silent/);
    assert.equal(await server.stop(), 0);
  });

  story('a store that hangs or asks for less gives 503 and a log line, and then recovers', async (keep) => {
    const network = keep(await faultyNetworkTo(keep(await startS3()).url));
    const { server, staff, roomId } = await serverWith(keep, { S3_URL: network.url });
    const load = keep(keepReporting(() => staff, roomId));
    await moreReports(load);
    const thumbnails = () =>
      Promise.all(
        load.acknowledged.slice(0, 8).map(({ key }) => staff.send('GET', `/media/${key}?size=thumb`)),
      );
    const file = await picture();

    network.hang();
    const uploads = Promise.all(Array.from({ length: 110 }, () => staff.send('POST', '/media', { file })));
    await staff.post('/service-requests', { roomId, type: 'cleaning' });
    [...(await thumbnails()), ...(await uploads)].forEach(assertBusy);
    await eventually(() => server.output().includes('The picture store failed: no answer'));
    network.answerWith(
      'HTTP/1.1 503 Slow Down\r\nConnection: close\r\n\r\n<Error><Code>SlowDown</Code></Error>',
    );
    assertBusy(await staff.send('POST', '/media', { file }));

    network.mend();
    await moreReports(load);
    await load.stop();
    await assertHolds(staff, load.acknowledged);
    assert.deepEqual(
      (await thumbnails()).map(({ status }) => status),
      Array(8).fill(200),
    );

    network.hang();
    const stuck = staff.send('POST', '/media', { file });
    await eventually(network.isHoldingData);
    assert.equal(await server.stop(), 0);
    assertBusy(await stuck);
  });

  story('recipients that the mail server never answers for hold up no sign-in code', async (keep) => {
    const unanswered = new Set();
    const mailbox = keep(
      await startMailbox({
        onRcptTo: ({ address }, session, done) =>
          address.startsWith('slow') && !unanswered.has(address) ? unanswered.add(address) : done(),
      }),
    );
    const { server, staff } = await serverWith(keep, { SMTP_URL: mailbox.url });
    const invite = (email) => staff.post('/invites', { name: 'Crew', email, language: 'en' });
    const addresses = ['slow1', 'slow2', 'slow3', 'slow4', 'quick'].map((name) => `${name}@example.com`);
    const received = () => addresses.map((address) => mailbox.to(address).length);
    for (const address of addresses) await invite(address);
    await eventually(() => unanswered.size === 4);

    await staff.post('/auth/code', { email: staff.email });
    await mailbox.take(staff.email, /sign-in code/);
    assert.deepEqual(received(), [0, 0, 0, 0, 0]);
    await recovers(() => received().every(Boolean));
    assert.deepEqual(received(), [1, 1, 1, 1, 1]);
    assert.match(server.output(), /did not answer in time/);

    await invite('slow5@example.com');
    await eventually(() => unanswered.size === 5);
    assert.equal(await server.stop(), 0);
  });
});
