import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupBy } from '../../../src/groupBy.js';
import { refused } from '../../support/client.js';
import { nightsOneByOne, openEstate, STEPS, takeStep } from '../../support/randomNights.js';
import { startServer } from '../../support/server.js';
import { readSheets } from '../../support/sheets.js';

const MARCH = 'from=2030-03-01&to=2030-03-31';
const march = (first, last) => ({ start: `2030-03-${first}`, end: `2030-03-${last}` });
const figuresIn = ({ booked, away, blocked = 0, empty = 0 }) => ({ booked, away, blocked, empty });

/** Two rooms in March: Ana 1–20 and away for five, Bo 25 March to 10 April, and a block of four nights. */
async function bookedMarch(t) {
  const server = await startServer({ at: '2030-02-20T11:00:00Z' });
  t.after(server.stop);
  const company = await server.addCompany('Nordvind');
  const contact = await server.addContact(company);
  const { id: propertyId } = await server.addProperty({ name: 'North' });
  const rooms = [];
  for (const label of ['007', '1.04']) rooms.push(await server.addRoom({ company, propertyId, label }));
  const ana = await server.addResident(rooms[0], { name: 'Ana', project: 'Thor', ...march('01', 20) });
  await contact.put(`/stays/${ana.stayId}/away`, { periods: [march(10, 14)] });
  const bo = await server.addResident(rooms[1], { name: 'Bo', start: '2030-03-25', end: '2030-04-10' });
  await server.staff.post(`/rooms/${rooms[1].id}/blocks`, {
    ...march('02', '05'),
    note: 'Painters use 482916',
  });
  return { server, staff: server.staff, company, contact, rooms, ana, bo };
}

test('every night under contract is booked, blocked or empty, and a row opens its stays', async (t) => {
  const { contact, ana, bo } = await bookedMarch(t);
  const rowsBy = async (by) =>
    (await contact.get(`/portfolio/nights?${MARCH}&by=${by}`)).items.map(
      (row) => `${row.name} ${row.people} ${row.booked} ${row.away}`,
    );
  const { totals, nights, exactFrom } = await contact.get(`/portfolio/nights?${MARCH}`);
  assert.deepEqual(totals, { booked: 27, away: 5, blocked: 4, empty: 31 });
  assert.deepEqual(nights[9], { date: '2030-03-10', booked: 1, away: 1, blocked: 0, empty: 1 });
  assert.equal(exactFrom, '2030-02-20');
  assert.deepEqual(await rowsBy('project'), ['Thor 1 20 5', 'null 1 7 0']);
  assert.deepEqual(await rowsBy('property'), ['North 2 27 5']);

  const first = await contact.get(`/portfolio/nights?${MARCH}&by=person&limit=1`);
  const second = await contact.get(`/portfolio/nights?${MARCH}&by=person&limit=1&after=${first.next}`);
  assert.deepEqual([first.items[0].name, second.items[0].name, second.next], ['Ana', 'Bo', null]);

  const staysOf = async (row) =>
    (await contact.get(`/portfolio/nights/stays?${MARCH}&${row}`)).items.map(({ id, booked }) => [
      id,
      booked,
    ]);
  assert.deepEqual(await staysOf('project=thor'), [[ana.stayId, 20]]);
  assert.deepEqual(await staysOf('noProject=true'), [[bo.stayId, 7]]);
  assert.deepEqual(await staysOf(`userId=${bo.id}`), [[bo.stayId, 7]]);

  assert.equal((await contact.get('/portfolio/nights?from=2031-01-01&to=2032-12-31')).totals.empty, 2 * 731);
  for (const dates of [
    'from=2031-01-01&to=2033-01-01',
    'from=2030-03-02&to=2030-03-01',
    'from=2030-02-30&to=x',
    '',
  ]) {
    for (const path of ['', '.xlsx', '/stays']) {
      await refused(contact.send('GET', `/portfolio/nights${path}?${dates}`), 400, 'invalid_input');
    }
  }
});

test('a past month stays as it was when a room changes hands or is archived', async (t) => {
  const { server, staff, company, contact, rooms } = await bookedMarch(t);
  server.clock.set('2030-04-15T11:00:00Z');
  const before = await contact.get(`/portfolio/nights?${MARCH}&by=property`);
  const next = await server.addCompany();
  await staff.patch(`/rooms/${rooms[0].id}`, { contractCompanyId: next.id });
  await staff.patch(`/rooms/${rooms[1].id}`, { archived: true });

  assert.deepEqual(await contact.get(`/portfolio/nights?${MARCH}&by=property`), before);
  const successor = await server.addContact(next);
  assert.deepEqual(
    (await successor.get(`/portfolio/nights?${MARCH}&by=property&companyId=${company.id}`)).items,
    [],
  );
  const april = async (who) => (await who.get('/portfolio/nights?from=2030-04-01&to=2030-04-30')).totals;
  assert.deepEqual(await april(contact), { booked: 10, away: 0, blocked: 0, empty: 18 });
  assert.deepEqual(await april(successor), { booked: 0, away: 0, blocked: 0, empty: 16 });
});

test('the workbook adds up, and marks what was changed after the period', async (t) => {
  const { server, staff, contact, rooms, ana, bo } = await bookedMarch(t);
  const cy = await server.addResident(rooms[1], { name: 'Cy', ...march(10, 12) });
  await staff.patch(`/stays/${bo.stayId}`, { start: '2030-03-26' });
  // In the operator's zone it is April already.
  server.clock.set('2030-03-31T22:30:00Z');
  await staff.patch(`/stays/${ana.stayId}`, { end: '2030-03-18' });
  await staff.patch(`/stays/${bo.stayId}`, { project: 'Thor' });
  await staff.post(`/stays/${cy.stayId}/cancel`);
  await server.addResident(rooms[0], { name: 'Di', ...march(22, 23) });

  const sheets = await readSheets(await contact.get(`/portfolio/nights.xlsx?${MARCH}`));
  const sum = (rows, heading) => rows.reduce((total, row) => total + row[heading], 0);
  assert.deepEqual(
    Object.entries(sheets).map(([name, rows]) => [
      name,
      sum(rows, 'Booked nights'),
      sum(rows, 'Of them away'),
    ]),
    ['Total', 'By project', 'By person', 'By property', 'Rooms, night by night', 'Stays'].map((name) => [
      name,
      26,
      5,
    ]),
  );
  const [total] = sheets.Total;
  assert.deepEqual([total.Company, total['All nights'], total.Blocked, total.Empty], ['Nordvind', 62, 4, 32]);
  const marks = (row) => [
    row.Name,
    [row.Room, row['Booked nights'], row['Changed after the period'], row['Was to']],
  ];
  assert.deepEqual(Object.fromEntries(sheets.Stays.map(marks)), {
    Ana: ['007', 18, 'Dates changed', new Date('2030-03-20')],
    Bo: ['1.04', 6, null, null],
    Cy: ['1.04', 0, 'Cancelled', new Date('2030-03-12')],
    Di: ['007', 2, 'Entered later', null],
  });
});

test('the rooms’ export holds the stays of the dates on screen, in the screen’s words, with codes masked', async (t) => {
  const { server, staff, contact, rooms, ana } = await bookedMarch(t);
  await server.addResident(rooms[0], { name: 'Later', start: '2030-06-01', end: '2030-06-30' });
  async function exported(query) {
    const { Rooms } = await readSheets(await contact.get(`/portfolio/rooms.xlsx?${query}`));
    return Rooms.map(({ Room, Name, Status, Note }) =>
      [Room, Name, Status, Note].filter(Boolean).join(' '),
    ).sort();
  }

  server.clock.set('2030-03-26T11:00:00Z');
  await staff.post(`/stays/${ana.stayId}/close`, { reason: 'Gone' });
  assert.deepEqual(await exported(''), ['007 Later Arriving', '007 Vacant', '1.04 Bo Occupied']);
  assert.deepEqual(await exported('vacant=true'), ['007 Vacant']);
  server.clock.set('2030-04-05T11:00:00Z');
  assert.deepEqual(await exported(MARCH), [
    '007 Ana Ended',
    '1.04 Blocked Painters use •••',
    '1.04 Bo Leaving',
  ]);
  assert.deepEqual(await exported('from=2030-03-10&to=2030-03-12'), ['007 Ana Ended', '1.04 Vacant']);
});

const tally = (nights) => ({
  ...Object.fromEntries(
    ['booked', 'blocked', 'empty'].map((name) => [name, nights.filter(({ use }) => use === name).length]),
  ),
  away: nights.filter(({ isAway }) => isAway).length,
});

const talliesBy = (nights, idOf) =>
  Object.fromEntries(
    [...groupBy(nights, idOf)].filter(([id]) => id !== undefined).map(([id, own]) => [id, tally(own)]),
  );

const ROW_IDS = {
  project: ({ stay }) => stay && (stay.project?.toLowerCase() ?? ''),
  person: ({ stay }) => stay?.userId,
  property: ({ room }) => room.propertyId,
};

async function assertCounted(reader, query, expected) {
  const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, figuresIn(row)]));
  for (const [by, idOf] of Object.entries(ROW_IDS)) {
    const { items, totals, nights } = await reader.get(`/portfolio/nights?${query}&by=${by}`);
    assert.deepEqual(totals, tally(expected));
    assert.deepEqual(byId(items), talliesBy(expected, idOf));
    for (const night of nights)
      assert.deepEqual(figuresIn(night), tally(expected.filter(({ date }) => date === night.date)));
  }
  const stays = await reader.get(`/portfolio/nights/stays?${query}`);
  assert.deepEqual(
    byId(stays.items),
    talliesBy(expected, ({ stay }) => stay?.id),
  );
}

test('after random bookings and contract changes, Nights equals a count made day by day', async (t) => {
  const server = await startServer({ at: '2030-02-20T23:30:00Z' });
  t.after(server.stop);
  const { staff, day } = server;
  const step = fc.record({
    kind: fc.constantFrom(...Object.keys(STEPS)),
    choice: fc.nat(999),
    offset: fc.integer({ min: -8, max: 6 }),
    length: fc.nat(8),
    daysLater: fc.constantFrom(0, 0, 0, 1, 3),
  });
  const steps = fc.array(step, { minLength: 36, maxLength: 36 });
  const taken = new Set();

  async function holds(planned, margin) {
    const estate = await openEstate(server);
    const from = day(-margin);
    for (const one of planned) if (await takeStep(estate, one)) taken.add(one.kind);
    const period = { from, to: [from, day(margin)].sort()[1] };
    const dates = new URLSearchParams(period);
    const nightsOf = (isOurs) => nightsOneByOne(estate, isOurs, period);

    const [own, other] = estate.companies;
    await assertCounted(await server.addContact(own), dates, await nightsOf((id) => id === own.id));
    await assertCounted(staff, `${dates}&companyId=${other.id}`, await nightsOf((id) => id === other.id));
    for (const { id: propertyId } of estate.properties) {
      const query = `${dates}&propertyId=${propertyId}`;
      const here = async (isOurs) =>
        (await nightsOf(isOurs)).filter(({ room }) => room.propertyId === propertyId);
      const uncontracted = await here((id) => id === null);
      await assertCounted(staff, query, await here((id) => id !== null));
      await assertCounted(staff, `${query}&companyId=none`, uncontracted);
      assert.deepEqual((await staff.get(`/portfolio/nights?${query}`)).withoutContract, tally(uncontracted));
    }
  }

  const options = { seed: 1231, numRuns: 15, unbiased: true, endOnFailure: true };
  await fc.assert(fc.asyncProperty(steps, fc.integer({ min: -5, max: 14 }), holds), options);
  assert.deepEqual([...taken].sort(), Object.keys(STEPS).sort());
});
