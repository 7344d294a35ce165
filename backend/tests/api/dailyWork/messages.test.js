import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

test('a message reaches staff live, and its tick turns when they read it', async () => {
  const { resident } = await server.addCrew({ name: 'Łukasz Wójcik' });
  const [residentEars, staffEars] = [await resident.listen(), await staff.listen()];
  const thread = `/threads/${resident.id}`;

  const message = await resident.post('/messages', { text: 'Where are the bins?' });
  await staffEars.hears({ event: 'message:new', id: message.id });
  const { items } = await staff.get('/threads?q=lukasz');
  assert.deepEqual(
    items.map(({ lastText, unread }) => [lastText, unread]),
    [['Where are the bins?', 1]],
  );

  await resident.post(`${thread}/read`);
  assert.equal((await resident.get(`${thread}/messages`)).items[0].readAt, null);
  await staff.post(`${thread}/read`);
  await residentEars.hears({ event: 'message:read' });
  assert.ok((await resident.get(`${thread}/messages`)).items[0].readAt);
});

test('a reply that arrives after the one on screen stays unread', async () => {
  const { resident } = await server.addCrew();
  const seen = await staff.post('/messages', { threadUserId: resident.id, text: 'One' });
  server.clock.advance(1000);
  await staff.post('/messages', { threadUserId: resident.id, text: 'Two' });

  await resident.post(`/threads/${resident.id}/read`, { upTo: seen.sentAt });
  assert.deepEqual(await resident.get('/messages/unread'), { count: 1 });
});

test('a thread and its photos are hidden from contacts and from other residents', async () => {
  const { resident, contact } = await server.addCrew();
  const other = (await server.addCrew()).resident;
  const { photoKey } = await resident.post('/messages', { text: 'Look', photoKey: await resident.upload() });

  for (const outsider of [contact, other]) {
    await refused(outsider.send('GET', `/threads/${resident.id}/messages`), 404, 'not_found');
    await refused(outsider.send('GET', `/media/${photoKey}`), 404, 'not_found');
  }
  await refused(other.send('POST', '/messages', { threadUserId: resident.id, text: 'Hi' }), 404, 'not_found');
  await staff.get(`/media/${photoKey}`);
});

test('a queued message keeps its time of writing, unless the phone’s clock made that impossible', async () => {
  const { resident } = await server.addCrew();
  const send = (writtenAt) => resident.post('/messages', { text: 'Hello', writtenAt });
  const late = await send('2020-01-06T09:00:00+01:00');
  assert.equal(late.writtenAt, '2020-01-06T08:00:00.000Z');
  assert.ok(late.sentAt > late.writtenAt);
  for (const impossible of [undefined, '1970-01-01T00:00:00Z', '2199-01-01T00:00:00Z']) {
    const { writtenAt, sentAt } = await send(impossible);
    assert.equal(writtenAt, sentAt);
  }
});
