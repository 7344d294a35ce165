import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate } from '../../../src/database/migrate.js';
import { connectDatabase } from '../../../src/database/open.js';
import { newId } from '../../../src/database/rows.js';
import { readSettings } from '../../../src/settings.js';
import { emptyInstallation } from '../../support/database.js';
import { serverOn } from '../../support/released.js';

/** Today's server, on what the first release would have stored as `tables`. */
const serverOnFirstRelease = (t, tables) =>
  serverOn(t, {}, emptyInstallation(), async (environment) => {
    const { engine, transact, close } = await connectDatabase(readSettings(environment));
    await transact(async (db) => {
      await migrate(db, engine, ['001-first-release']);
      for (const [table, rows] of Object.entries(tables)) await db.insertInto(table).values(rows).execute();
    }).finally(close);
  });

const row = (fields) => ({ id: newId(), createdAt: '2026-01-01T00:00:00.000Z', ...fields });

test('earlier hours get their minutes, and a room with no checklist is still listed and found', async (t) => {
  const staff = row({ name: 'Bo', searchText: 'bo', email: 'bo@example.com', role: 'staff', language: 'da' });
  const property = row({ name: 'North', city: 'Ribe', sortKey: 'north', searchText: 'north ribe' });
  const label = { label: 'Attic', sortKey: 'attic', searchText: 'attic' };
  const room = row({ propertyId: property.id, ...label, doorCode: '1234' });
  const entry = (startedAt, endedAt) =>
    row({ staffId: staff.id, propertyId: property.id, startedAt, endedAt });
  const server = await serverOnFirstRelease(t, {
    users: [{ ...staff, inboxReadAt: '' }],
    properties: [property],
    rooms: [room],
    timeEntries: [
      entry('2026-03-04T08:00:59.999Z', '2026-03-04T09:30:00.000Z'),
      entry('2026-03-04T23:50:00.000Z', '2026-03-05T00:05:59.999Z'),
      entry('2026-03-05T08:00:00.000Z', null),
    ],
  });
  await server.sweep();

  assert.deepEqual(await server.staff.get('/time-entries/total'), { minutes: 90 + 15 });
  const { items } = await server.staff.get('/reference-coverage?need=checklist&q=attic');
  assert.deepEqual(
    items.map(({ id, itemCount }) => [id, itemCount]),
    [[room.id, 0]],
  );
});

test('an address that was stored with a curly apostrophe or a long dash is mended, unless it would be a second', async (t) => {
  const addresses = ['bo@example.com', 'o’brien@nord–vind.example', 'd’arc@example.com', "d'arc@example.com"];
  const person = { name: 'Bo', searchText: 'bo', role: 'staff', language: 'da', inboxReadAt: '' };
  const users = addresses.map((email) => row({ ...person, email }));
  const { staff } = await serverOnFirstRelease(t, { users });

  const stored = await Promise.all(users.map(async ({ id }) => (await staff.get(`/users/${id}`)).email));
  assert.deepEqual(stored, addresses.with(1, "o'brien@nord-vind.example"));
});

test('earlier contracts are worked out from stays, and marked as not exact', async (t) => {
  const person = (name, role) =>
    row({ name, searchText: name, email: `${role}@example.com`, role, language: 'en', inboxReadAt: '' });
  const [former, present] = ['former', 'present'].map((name) => row({ name, sortKey: name }));
  const resident = person('Ana', 'resident');
  const property = row({ name: 'North', city: 'Ribe', sortKey: 'north', searchText: 'north' });
  const [handedOver, neverBooked, archived] = ['1', '2', '3'].map((label) =>
    row({
      propertyId: property.id,
      label,
      sortKey: label,
      searchText: label,
      doorCode: '1234',
      contractCompanyId: present.id,
    }),
  );
  const stay = ({ id: companyId }, start, end) =>
    row({ roomId: handedOver.id, userId: resident.id, companyId, start, end, bookedOn: start });
  const { staff } = await serverOnFirstRelease(t, {
    companies: [former, present],
    users: [person('Bo', 'staff'), resident],
    properties: [property],
    rooms: [handedOver, neverBooked, { ...archived, archivedAt: '2026-03-04T10:00:00.000Z' }],
    stays: [
      stay(former, '2026-03-02', '2026-03-05'),
      stay(former, '2026-03-08', '2026-03-10'),
      stay(present, '2026-03-21', '2026-03-25'),
    ],
  });

  const marchOf = ({ id }) => staff.get(`/portfolio/nights?from=2026-03-01&to=2026-03-31&companyId=${id}`);
  assert.deepEqual((await marchOf(former)).totals, { booked: 7, away: 0, blocked: 0, empty: 2 });
  const { totals, exactFrom } = await marchOf(present);
  assert.deepEqual(totals, { booked: 5, away: 0, blocked: 0, empty: 6 + 31 + 3 });
  assert.ok(exactFrom > '2026-03-31');
});
