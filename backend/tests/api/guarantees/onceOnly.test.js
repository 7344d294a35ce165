import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { picture } from '../../support/pictures.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const request = ({ roomId }, fields) => ({
  clientId: 'tap-1',
  roomId,
  type: 'repair',
  note: 'First',
  ...fields,
});

test('twenty copies of a write, sent at once, make one record', async () => {
  const { resident } = await server.addCrew();
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => resident.send('POST', '/service-requests', request(resident))),
  );

  assert.deepEqual(answers.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  const { items } = await resident.get('/service-requests');
  assert.deepEqual(
    new Set(answers.map(({ body }) => `${body.id} ${body.clientId}`)),
    new Set([`${items[0].id} tap-1`]),
  );
  assert.equal(items.length, 1);
});

test('a repeat gives the stored record whatever it holds now, even what would be refused', async () => {
  const { resident } = await server.addCrew();
  await resident.post('/service-requests', request(resident));
  const key = (await resident.post('/media', { clientId: 'photo-1', file: await picture() })).key;

  for (const fields of [{ note: 'Second' }, { type: 'nonsense' }]) {
    const { status, body } = await resident.send('POST', '/service-requests', request(resident, fields));
    assert.deepEqual([status, body.note], [200, 'First']);
  }
  const { status, body } = await resident.send('POST', '/media', {
    clientId: 'photo-1',
    file: Buffer.from('torn'),
  });
  assert.deepEqual([status, body], [200, { key, clientId: 'photo-1' }]);
});

test('a clientId is its user’s own, and names one kind of write', async () => {
  const [one, other] = [(await server.addCrew()).resident, (await server.addCrew()).resident];
  await one.post('/service-requests', request(one));

  assert.equal((await other.send('POST', '/service-requests', request(other))).status, 201);
  await refused(one.send('POST', '/messages', { clientId: 'tap-1', text: 'Hello' }), 409, 'client_id_reused');
  await refused(one.send('POST', '/messages', { clientId: undefined, text: 'Hello' }), 400, 'invalid_input');
});

test('a refused write leaves nothing, frees its clientId, and spares the writes beside it', async () => {
  const { resident } = await server.addCrew();
  const defect = { clientId: 'tap-2', roomId: resident.roomId, text: 'The lamp flickers' };

  await Promise.all([
    resident.post('/service-requests', request(resident)),
    refused(
      resident.send('POST', '/defects', { ...defect, photoKeys: [crypto.randomUUID()] }),
      400,
      'unknown_photo',
    ),
  ]);

  assert.deepEqual((await resident.get('/defects')).items, []);
  assert.equal((await resident.get('/service-requests')).items.length, 1);
  assert.equal(
    (await resident.send('POST', '/defects', { ...defect, photoKeys: [await resident.upload()] })).status,
    201,
  );
});
