import assert from 'node:assert/strict';
import { test } from 'node:test';
import { releases, serverOnStoredData } from '../../../backend/tests/support/released.js';
import { createDevice } from './device.mjs';
import { createNetwork } from './faultyLink.mjs';

for (const release of releases()) {
  test(`an outbox that ${release.version} left on a phone is sent whole`, async (t) => {
    const { email, stayId, storage, photos } = release.phone;
    const server = await serverOnStoredData(t, release);
    const resident = await server.signIn(email);
    const device = createDevice();
    for (const [key, value] of Object.entries(storage)) device.disk.set(key, value);
    const photoBytes = new Map(
      Object.entries(photos).map(([photo, text]) => [photo, Buffer.from(text, 'base64')]),
    );
    const network = createNetwork({ url: server.url, photoBytes, random: { chance: () => false } });

    const outbox = device.open(resident.id, network.linkFor(resident.token));
    await device.settle();

    assert.deepEqual(
      outbox.entries.get().map(({ state }) => state),
      Object.keys(storage).map(() => 'sent'),
    );
    const [defect] = (await resident.get('/defects')).items;
    assert.deepEqual([defect.text, defect.photoKeys.length], ['Written offline', 1]);
    const { status, round } = await resident.get(`/stays/${stayId}/move-out`);
    assert.deepEqual([status, round], ['submitted', 2]);
  });
}
