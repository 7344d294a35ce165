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
      await migrate(db, { engine }, ['001-first-release']);
      for (const [table, rows] of Object.entries(tables)) await db.insertInto(table).values(rows).execute();
    }).finally(close);
  });

const row = (fields) => ({ id: newId(), createdAt: '2026-01-01T00:00:00.000Z', ...fields });

/** Rows as the first release stored them. A person's address is their `name` at example.com. */
const stored = {
  person: (name, role, more) =>
    row({
      name,
      searchText: name,
      email: `${name}@example.com`,
      role,
      language: 'en',
      inboxReadAt: '',
      activatedAt: '2026-01-01T00:00:00.000Z',
      ...more,
    }),
  property: (more) => row({ name: 'North', city: 'Ribe', sortKey: 'north', searchText: 'north', ...more }),
  room: ({ id: propertyId }, label, more) =>
    row({ propertyId, label, sortKey: label, searchText: label, doorCode: '4829', ...more }),
  stay: (room, { id: userId }, start, end, more) =>
    row({ roomId: room.id, companyId: room.contractCompanyId, userId, start, end, bookedOn: start, ...more }),
  case: ({ id: roomId, propertyId }, { id: stayId }, more) =>
    row({
      roomId,
      propertyId,
      stayId,
      status: 'new',
      isOpen: 1,
      activityAt: '2026-01-01T00:00:00.000Z',
      ...more,
    }),
};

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
  const [former, present] = ['former', 'present'].map((name) => row({ name, sortKey: name }));
  const resident = stored.person('ana', 'resident');
  const property = stored.property();
  const [handedOver, neverBooked, archived] = ['1', '2', '3'].map((label) =>
    stored.room(property, label, { contractCompanyId: present.id }),
  );
  const stay = ({ id: companyId }, start, end) =>
    stored.stay(handedOver, resident, start, end, { companyId });
  const { staff } = await serverOnFirstRelease(t, {
    companies: [former, present],
    users: [resident],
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

/** Half past midnight on 11 March in Copenhagen, when it is still the 10th in UTC. */
const upgradeAtNight = (t) => t.mock.timers.enable({ apis: ['Date'], now: new Date('2026-03-10T23:30:00Z') });

test('an upgrade goes by the operator’s date for arrivals, cleaning and contracts', async (t) => {
  upgradeAtNight(t);
  const property = stored.property();
  const rooms = ['1', '2', '3'].map((label) => stored.room(property, label));
  const ana = stored.person('ana', 'resident');
  const stays = [
    stored.stay(rooms[0], ana, '2026-03-10', '2026-04-30'),
    stored.stay(rooms[1], ana, '2026-03-11', '2026-04-30'),
    stored.stay(rooms[2], ana, '2026-03-01', '2026-03-10'),
  ];
  const next = stored.person('ion', 'resident');
  const coming = stored.stay(rooms[2], next, '2026-03-15', '2026-04-30');
  const { staff } = await serverOnFirstRelease(t, {
    users: [ana, next],
    properties: [property],
    rooms,
    stays: [...stays, coming],
  });

  const read = ({ id }) => staff.get(`/stays/${id}`);
  assert.deepEqual(
    [Boolean((await read(stays[0])).arrivedAt), (await read(stays[1])).arrivedAt],
    [true, null],
  );
  assert.equal((await read(coming)).readiness.roomCleaned, true);
  assert.equal((await staff.get('/portfolio/nights?from=2026-03-01&to=2026-03-31')).exactFrom, '2026-03-11');
});

test('a clock that was left running at a deactivation stops at that time', async (t) => {
  const property = stored.property();
  const users = [
    stored.person('bo', 'staff', { deactivatedAt: '2026-03-04T10:15:00.000Z' }),
    stored.person('eva', 'staff'),
  ];
  const timeEntries = users.map(({ id }) =>
    row({ staffId: id, propertyId: property.id, startedAt: '2026-03-04T08:00:00.000Z' }),
  );
  const { staff } = await serverOnFirstRelease(t, { users, properties: [property], timeEntries });

  const { items } = await staff.get('/time-entries');
  assert.deepEqual(
    items.map(({ staffName, endedAt }) => [staffName, endedAt]),
    [
      ['eva', null],
      ['bo', users[0].deactivatedAt],
    ],
  );
  assert.deepEqual(await staff.get('/time-entries/total'), { minutes: 135 });
});

test('an earlier lock job counts as done only if the code changed, and none is opened twice', async (t) => {
  upgradeAtNight(t);
  const property = stored.property();
  const [ana, ion] = ['ana', 'ion'].map((name) => stored.person(name, 'resident'));
  const rooms = [
    stored.room(property, 'changed', { doorCodeChangedAt: '2026-03-07T10:00:00.000Z' }),
    ...['retyped', 'waiting', 'missed'].map((label) => stored.room(property, label)),
  ];
  const past = rooms.map((room) =>
    stored.stay(room, ana, '2026-03-01', '2026-03-05', { firstOpenedAt: '2026-03-01T10:00:00.000Z' }),
  );
  const coming = rooms.map((room) => stored.stay(room, ion, '2026-03-20', '2026-03-25'));
  const done = { status: 'done', isOpen: 0 };
  const cases = [done, done, {}].map((state, index) =>
    stored.case(rooms[index], past[index], {
      type: 'door_code',
      createdAt: '2026-03-06T00:00:00.000Z',
      ...state,
    }),
  );
  const { staff, sweep } = await serverOnFirstRelease(t, {
    users: [ana, ion],
    properties: [property],
    rooms,
    stays: [...past, ...coming],
    cases,
  });
  await sweep();

  const arrivals = await Promise.all(coming.map(({ id }) => staff.get(`/stays/${id}`)));
  assert.deepEqual(
    arrivals.map(({ readiness }) => readiness.doorCodeChanged),
    [true, false, false, false],
  );
  const { items } = await staff.get('/today?type=door_code');
  assert.deepEqual(items.map(({ roomLabel }) => roomLabel).sort(), ['missed', 'waiting']);
});

test('codes in earlier reports are masked for contacts, also in search', async (t) => {
  upgradeAtNight(t);
  const company = row({ name: 'Nordvind', sortKey: 'nordvind' });
  const property = stored.property({ entranceCode: '7351' });
  const room = stored.room(property, '1', { contractCompanyId: company.id });
  const ana = stored.person('ana', 'resident');
  const stay = stored.stay(room, ana, '2026-03-01', '2026-03-05', {
    closedAt: '2026-03-05T10:00:00.000Z',
    closeReason: 'approved',
  });
  const text = 'neither 4829 nor 7351 nor 1111';
  const server = await serverOnFirstRelease(t, {
    companies: [company],
    users: [ana, stored.person('carsten', 'company', { companyId: company.id })],
    properties: [property],
    rooms: [room],
    stays: [stay],
    cases: [
      stored.case(room, stay, {
        type: 'defect',
        companyId: company.id,
        reporterId: ana.id,
        text,
        searchText: text,
      }),
    ],
  });
  await server.sweep();

  const contact = await server.signIn('carsten@example.com');
  const found = async (q) => (await contact.get(`/inbox?q=${q}`)).items.map((item) => item.text);
  assert.deepEqual([await found('4829'), await found('1111')], [[], ['neither ••• nor ••• nor 1111']]);
});
