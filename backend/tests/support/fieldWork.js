import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { picture } from './pictures.js';

export async function addRoomAs(staff) {
  const { id: propertyId } = await staff.post('/properties', { name: 'Havnehuset', city: 'Esbjerg' });
  return staff.post('/rooms', { propertyId, label: '101', doorCode: '0471' });
}

/**
 * Several devices report defects with a photo, over and over, through whichever client `connect()` gives.
 * What is not acknowledged is sent again with the same clientId, as the outbox does.
 */
export function keepReporting(connect, roomId, { devices = 6 } = {}) {
  const acknowledged = [];
  const unexpected = [];
  let isStopping = false;
  let patience;

  async function untilAcknowledged(path, body) {
    const write = { ...body, clientId: randomUUID() };
    for (;;) {
      const answer = await connect()
        .send('POST', path, write)
        .catch(() => null);
      if (answer?.status < 300) return answer.body;
      if (answer && answer.status !== 503) unexpected.push(answer.body);
      if (isStopping && unexpected.length > 0) assert.deepEqual(unexpected, []);
      patience?.throwIfAborted();
      await new Promise((resolve) => setTimeout(resolve, 40));
    }
  }

  async function work() {
    while (!isStopping) {
      const file = await picture({ colour: `#${randomUUID().slice(0, 6)}` });
      const { key } = await untilAcknowledged('/media', { file });
      const { id } = await untilAcknowledged('/defects', { roomId, text: 'The tap drips', photoKeys: [key] });
      acknowledged.push({ id, key, file });
    }
  }
  const working = Promise.all(Array.from({ length: devices }, work));

  return {
    acknowledged,
    async stop() {
      isStopping = true;
      patience = AbortSignal.timeout(60_000);
      await working;
      assert.deepEqual(unexpected, []);
    },
  };
}

export async function allDefects(client) {
  const defects = [];
  for (let after = ''; after !== null;) {
    const page = await client.get(`/defects?limit=200&after=${after}`);
    defects.push(...page.items);
    after = page.next;
  }
  return defects;
}

/** The server holds exactly these reports, each with its photo. */
export async function assertHolds(client, reports) {
  const summary = ({ id, key, photoKeys = [key] }) => `${id} ${photoKeys}`;
  assert.deepEqual((await allDefects(client)).map(summary).sort(), reports.map(summary).sort());
  for (const { key, file } of reports) assert.ok(file.equals(await client.get(`/media/${key}`)));
}
