import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MOST_REQUESTS } from '../../../src/http/load.js';
import { refused } from '../../support/client.js';
import { picture } from '../../support/pictures.js';
import { beginPost, FORM, formStart, JSON_TEXT, MEGABYTE } from '../../support/rawRequests.js';
import { startServer } from '../../support/server.js';
import { eventually } from '../../support/waiting.js';

const server = await startServer();
after(server.stop);
const { url, staff } = server;

async function assertTooLarge(answer, megabytes) {
  const { message } = await refused(answer, 413, 'too_large');
  assert.match(message, new RegExp(`limit is ${megabytes} MB`));
}

/** A whole JPEG, with zeros after its end. */
const pictureOf = async (bytes) => Buffer.concat([await picture()], bytes);

test('JSON may be 1 MB, and what needs no session 10 kB', async () => {
  const company = (bytes) => ({ name: 'Nordvind', unread: 'x'.repeat(bytes) });
  await staff.post('/companies', company(MEGABYTE - 100));
  await assertTooLarge(staff.send('POST', '/companies', company(MEGABYTE)), 1);
  await assertTooLarge(server.nobody.send('POST', '/auth/code', { email: 'x'.repeat(11_000) }), 0.01);
});

test('a picture may be 20 MB and 25 megapixels, and a list 5 MB', async () => {
  await staff.upload(await pictureOf(20 * MEGABYTE));
  await assertTooLarge(staff.send('POST', '/media', { file: await pictureOf(20 * MEGABYTE + 1) }), 20);
  await staff.upload(await picture({ width: 5000, height: 5000 }));
  const torn = (await picture({ width: 3000, height: 3000 })).subarray(0, 9000);
  await refused(staff.send('POST', '/media', { file: torn }), 400, 'bad_picture');
  const file = await picture({ width: 5001, height: 5000 });
  await refused(staff.send('POST', '/media', { file }), 413, 'picture_too_large');
  await assertTooLarge(staff.send('POST', '/crew-imports/preview', { file: Buffer.alloc(6 * MEGABYTE) }), 5);
});

test('a body of very many wrong values is refused whole, and a refusal names a hundred at most', async () => {
  const list = (count) => staff.send('POST', '/crew-imports/check', { rows: Array(count).fill(0) });
  await refused(list(400_000), 413, 'too_many_values');
  assert.equal(Object.keys((await refused(list(2000), 400, 'invalid_input')).fields).length, 100);
});

test('the refusal comes while the client is still sending, whether or not it told the length', async () => {
  const announced = { 'content-length': 900 * MEGABYTE };
  for (const [path, headers, start, megabytes] of [
    ['/media', { ...FORM, ...announced }, formStart(), 20],
    ['/media', FORM, formStart() + 'x'.repeat(21 * MEGABYTE), 20],
    ['/companies', { ...JSON_TEXT, ...announced }, '{', 1],
    ['/companies', JSON_TEXT, ' '.repeat(2 * MEGABYTE), 1],
  ]) {
    const { sending, answer } = beginPost(url + path, staff, headers);
    sending.write(start);
    await assertTooLarge(answer, megabytes);
    sending.destroy();
  }
});

test('a client that reads only after sending it all, as a browser does, gets the refusal too', async () => {
  const body = Buffer.alloc(30 * MEGABYTE, ' ');
  for (const connection of ['keep-alive', 'close']) {
    for (const [path, type, token, status] of [
      ['/media', FORM, staff.token, 413],
      ['/companies', JSON_TEXT, staff.token, 413],
      ['/media', FORM, 'expired', 401],
    ]) {
      const headers = { host: 'localhost', connection, authorization: `Bearer ${token}`, ...type };
      const lines = Object.entries({ ...headers, 'content-length': body.length }).map((pair) =>
        pair.join(': '),
      );
      const socket = connect(new URL(url).port, '127.0.0.1');
      socket.write([`POST ${path} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'));
      await once(socket.end(body), 'finish');
      assert.match(await text(socket), new RegExp(`^HTTP/1.1 ${status}`), `${path}, ${connection}`);
    }
  }
});

test('one person’s stalled uploads hold up nobody else, nor their own reports, and give way on hanging up', async () => {
  const { resident, contact, room } = await server.addCrew();
  const stalled = Array.from({ length: 6 }, () =>
    beginPost(`${url}/media`, resident, { ...FORM, 'content-length': 20 * MEGABYTE }),
  );
  const file = await pictureOf(20 * MEGABYTE);
  await contact.upload(file);
  await resident.post('/service-requests', { roomId: room.id, type: 'keys' });

  const waiting = resident.upload(file);
  for (const { sending } of stalled) sending.destroy();
  await waiting;
});

test('signed-in load is shed with 503 and Retry-After, and served again once it passes', async () => {
  const [busy, other] = [await server.addResident(), await server.addResident()];
  const unfinished = Array.from({ length: MOST_REQUESTS / 2 + 1 }, () =>
    beginPost(`${url}/messages`, busy, { ...JSON_TEXT, 'content-length': 100 }),
  );
  const { status, headers, body } = await Promise.race(unfinished.map(({ answer }) => answer));
  assert.deepEqual([status, body.error, headers['retry-after']], [503, 'busy', '5']);
  await other.get('/home');

  for (const { sending } of unfinished) sending.destroy();
  await eventually(async () => (await busy.send('GET', '/home')).status === 200);
});

test('a flood of sign-in tries from one network gets 429, and signed-in people there go on', async () => {
  const ask = () => server.nobody.send('POST', '/auth/code', { email: 'no address' });
  await Promise.all(
    Array.from({ length: 10 }, async () => {
      for (let tries = 0; tries < 300; tries++) await ask();
    }),
  );
  await refused(ask(), 429, 'too_many_requests');
  await staff.get('/me');
});
