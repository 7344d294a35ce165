import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

test('a resident gets their door code while the database takes no write', async (t) => {
  const { resident, room } = await server.addCrew();
  server.clock.advance(DAY);
  const fullDisk = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  t.mock.method(server.runtime.database, 'transact', () => Promise.reject(fullDisk));

  assert.equal((await resident.get('/home')).stays[0].doorCode, room.doorCode);
  await refused(resident.send('POST', '/messages', { text: 'Hello' }), 503, 'busy');
  assert.ok(server.logLines.splice(0).some((line) => line.includes('SQLITE_FULL')));
});
