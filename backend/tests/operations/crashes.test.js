import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { clientFor } from '../support/client.js';
import { firstStaff, runCommand, startProcess } from '../support/command.js';
import { contentsOf } from '../support/contents.js';
import { emptyInstallation } from '../support/database.js';
import { addRoomAs, assertHolds, keepReporting } from '../support/fieldWork.js';
import { picture } from '../support/pictures.js';
import { listenAs } from '../support/sockets.js';
import { eventually } from '../support/waiting.js';

/** A server with one room, which `restart` replaces by a new process on the same data. */
async function runningServer(t) {
  const { environment, remove } = await emptyInstallation({ onPostgres: false });
  const current = { environment, server: await startProcess('serve', environment) };
  t.after(async () => {
    await current.server.stop('SIGKILL');
    await remove();
  });
  const staff = await firstStaff(current.server, environment);
  return Object.assign(current, {
    roomId: (await addRoomAs(staff)).id,
    staff: () => clientFor(current.server.url, staff.token),
    async restart(signal, options) {
      await current.server.stop(signal);
      current.server = await startProcess('serve', environment, options);
    },
  });
}

test('after 50 kills under writes and uploads, all that was acknowledged is there exactly once', async (t) => {
  const running = await runningServer(t);
  const load = keepReporting(running.staff, running.roomId);
  for (let kill = 0; kill < 50; kill++) {
    const goal = load.acknowledged.length + 1 + (kill % 7);
    await eventually(() => load.acknowledged.length >= goal);
    await running.restart('SIGKILL');
  }
  await load.stop();

  await assertHolds(running.staff(), load.acknowledged);
  assert.equal((await runCommand(['doctor'], running.environment)).code, 0);
});

test('a disk that takes no more gives 503 and no half record, and reading goes on', async (t) => {
  const running = await runningServer(t);
  // The kernel refuses to let any file of this process grow past 1 MB, as it does on a full disk.
  await running.restart('SIGTERM', { wrap: ['bash', '-c', 'ulimit -f 1024; exec "$@"', 'limited'] });
  const staff = running.staff();
  const file = await picture();
  const key = await staff.upload(file);
  const report = (clientId) =>
    running
      .staff()
      .send('POST', '/defects', { clientId, roomId: running.roomId, text: 'Leak', photoKeys: [key] });

  const answers = [];
  while (answers.length < 400 && !answers.some(({ status }) => status !== 201)) {
    answers.push(
      ...(await Promise.all([0, 1, 2, 3].map((index) => report(`report-${answers.length + index}`)))),
    );
  }
  const turnedAway = answers.findIndex(({ status }) => status !== 201);
  const { status, body, headers } = answers[turnedAway];
  assert.deepEqual([status, body.error, headers.get('retry-after')], [503, 'busy', '5']);
  const tooLargeToStore = await picture({ width: 1600, height: 1600, noise: true });
  assert.equal((await staff.send('POST', '/media', { file: tooLargeToStore })).status, 503);

  const accepted = answers
    .filter((answer) => answer.status === 201)
    .map((answer) => ({ id: answer.body.id, key, file }));
  await assertHolds(staff, accepted);
  await running.restart('SIGKILL');
  const { cases, statusEvents, mediaLinks, media } = await contentsOf(running.environment);
  assert.deepEqual(
    [cases, statusEvents, mediaLinks, media].map(({ length }) => length),
    [...Array(3).fill(accepted.length), 1],
  );
  assert.equal((await report(`report-${turnedAway}`)).status, 201);
});

test('SIGTERM lets a request under way finish, with a socket open too', async (t) => {
  const { server, staff, roomId } = await runningServer(t);
  const { socket } = await listenAs(server.url, staff().token);
  const headers = {
    authorization: `Bearer ${staff().token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/service-requests`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  await eventually(() => socket.disconnected);
  slow.end(JSON.stringify({ clientId: 'slow', roomId, type: 'repair' }));

  const [response] = await once(slow, 'response');
  assert.deepEqual([response.statusCode, (await json(response)).clientId, await stopped], [201, 'slow', 0]);
});
