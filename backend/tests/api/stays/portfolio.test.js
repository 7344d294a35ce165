import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { freePeriods, isoWeek, mondayOf } from '@tenant-housing/common/rules/timeline';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

let server;
let day;
before(async () => {
  server = await startServer();
  day = server.day;
});
after(() => server.stop());

const period = (start, end) => ({ start: day(start), end: day(end) });

async function house(labels, name = 'Møllehuset') {
  const company = await server.addCompany();
  const property = await server.addProperty({ name });
  const rooms = {};
  for (const label of labels)
    rooms[label] = await server.addRoom({ company, propertyId: property.id, label });
  const contact = await server.addContact(company);
  const find = async (query, who = contact) =>
    (await who.get(`/portfolio/rooms?${query}`)).items.map(({ label }) => label);
  return { company, property, rooms, contact, find };
}

test('rooms come in natural order, page by page', async () => {
  const { contact } = await house(['10', '2', 'B', '1', 'a']);
  const first = await contact.get('/portfolio/rooms?limit=3');
  const second = await contact.get(`/portfolio/rooms?limit=3&after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ label }) => label),
    ['1', '2', '10', 'a', 'B'],
  );
  assert.equal(second.next, null);
});

test('each tile counts the rooms that its filter lists', async () => {
  const { rooms, contact, find } = await house(['1', '2', '3', '4', '5', '6']);
  await server.addResident(rooms[1], period(-5, 8));
  await server.addResident(rooms[2], period(-5, 7));
  await server.addResident(rooms[3], period(7, 30));
  await server.addResident(rooms[4], period(8, 30));
  await server.addResident(rooms[5], period(-9, -1));
  await server.staff.post(`/rooms/${rooms[6].id}/blocks`, { ...period(0, 2), note: 'New floor' });

  const expected = { occupied: ['1', '2', '6'], vacant: ['3', '4', '5'], arriving: ['3'], leaving: ['2'] };
  const summary = await contact.get('/portfolio/summary');
  for (const [state, labels] of Object.entries(expected)) {
    assert.deepEqual(await find(`${state}=true`), labels);
    assert.deepEqual([summary[state], summary.properties[0][state]], [labels.length, labels.length]);
  }
});

test('a room that is occupied today is free for a period that no stay touches', async () => {
  const { rooms, contact, find } = await house(['1', '2', '3']);
  await server.addResident(rooms[1], period(-5, 9));
  await server.addResident(rooms[2], period(-5, 10));
  await server.addResident(rooms[3], period(20, 30));
  const asked = `freeFrom=${day(10)}&freeTo=${day(20)}`;
  assert.deepEqual(await find(asked), ['1']);
  assert.equal((await contact.get(`/portfolio/summary?${asked}`)).free, 1);
  await refused(
    contact.send('GET', `/portfolio/rooms?freeFrom=${day(2)}&freeTo=${day(1)}`),
    400,
    'invalid_input',
  );
});

test('search ignores case and accents, and takes wildcards as text', async () => {
  const { rooms, contact, find } = await house(['7', '8']);
  await server.addResident(rooms[7], { name: 'Łukasz Wójcik' });
  assert.deepEqual(await find('q=LUKASZ'), ['7']);
  assert.deepEqual(await find('q=wojcik molle'), ['7']);
  assert.deepEqual(await find('q=mollehuset 8'), ['8']);
  assert.deepEqual(await find('q=%25'), []);
  assert.equal((await contact.get('/portfolio/people?q=wojc')).items[0].stays[0].roomLabel, '7');
});

test('staff see every company’s rooms, or one’s', async () => {
  const { company, property, find } = await house(['1']);
  await server.addRoom({ propertyId: property.id, label: '2' });
  assert.deepEqual(await find(`propertyId=${property.id}`, server.staff), ['1', '2']);
  assert.deepEqual(await find(`companyId=${company.id}`, server.staff), ['1']);
  assert.deepEqual(await find(`propertyId=${property.id}&companyId=none`, server.staff), ['2']);
  assert.deepEqual(await find('companyId=none'), []);
});

test('a room’s next company inherits no history, and no contact gets a door code', async () => {
  const { room, resident, contact: former } = await server.addCrew({ name: 'Zofia Poprzednia' });
  await server.addDefect(resident, { text: 'Zofia’s tap drips' });
  await server.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Project over' });
  const { company, contact } = await house([]);
  await server.staff.patch(`/rooms/${room.id}`, { contractCompanyId: company.id });

  const paths = ['summary', `rooms?from=${day(-60)}`, 'rooms?q=zofia', 'people', 'arrivals', 'people.csv'];
  paths.push(
    `rooms.csv?from=${day(-60)}`,
    ...['', '/stays', '/cases'].map((part) => `rooms/${room.id}${part}`),
  );
  for (const path of paths) {
    const reply = await contact.get(`/portfolio/${path}`);
    assert.doesNotMatch(
      Buffer.isBuffer(reply) ? String(reply) : JSON.stringify(reply),
      /Zofia|"482916|,482916/,
      path,
    );
  }
  await refused(former.send('GET', `/portfolio/rooms/${room.id}`), 404, 'not_found');
  await refused(resident.send('GET', '/portfolio/rooms'), 403, 'forbidden');
});

test('an arrival is ready after five steps, and those not ready come first', async () => {
  const { property, rooms, contact } = await house(['1', '2']);
  const { staff } = server;
  const leaver = await server.addResident(rooms[1], period(-9, 1));
  const invite = (name, room, start) =>
    contact.post('/invites', {
      name,
      email: `${name}@example.com`,
      language: 'en',
      roomId: room.id,
      ...period(start, 40),
    });
  const early = await invite('ioana', rooms[1], 3);
  await invite('mihai', rooms[2], 9);
  const rules = { propertyId: property.id, title: 'House rules', language: 'en', bodyMarkdown: 'Be kind.' };
  const document = await staff.post('/documents', rules);
  const item = await staff.post(`/rooms/${rooms[1].id}/checklist-items`, { area: 'Kitchen', label: 'Oven' });

  async function done() {
    const { readiness } = await contact.get(`/stays/${early.stayId}`);
    return Object.keys(readiness).filter((check) => readiness[check] === true);
  }
  const order = async () => (await contact.get('/portfolio/arrivals')).items.map(({ userName }) => userName);
  assert.deepEqual(await done(), []);

  const ioana = await server.signIn(early.email);
  assert.deepEqual(await done(), ['inviteAccepted']);
  const signature = {
    documentId: document.id,
    documentVersion: 1,
    imageKey: await ioana.upload(),
    pointCount: 40,
  };
  await ioana.post('/signatures', signature);
  await staff.patch(`/checklist-items/${item.id}`, { referencePhotoKey: await staff.upload() });
  await contact.post(`/stays/${leaver.stayId}/left`, { lastNight: day(-1) });
  assert.deepEqual(await done(), ['inviteAccepted', 'documentsSigned', 'photosTaken']);
  assert.deepEqual(await order(), ['ioana', 'mihai']);

  await staff.put(`/rooms/${rooms[1].id}/door-code`, { doorCode: '905511' });
  await staff.put(`/stays/${leaver.stayId}/cleaned`, { cleaned: true });
  assert.equal((await done()).length, 5);
  assert.deepEqual(await order(), ['mihai', 'ioana']);

  const first = await contact.get('/portfolio/arrivals?limit=1');
  const second = await contact.get(`/portfolio/arrivals?limit=1&after=${first.next}`);
  assert.deepEqual(
    [first.items[0].userName, second.items[0].userName, second.next],
    ['mihai', 'ioana', null],
  );
});

test('an export holds the filtered view, in the form that Excel reads in that language, with formulas as text', async () => {
  const { rooms, contact } = await house(['1', '2'], 'Æblehuset; nord');
  const resident = await server.addResident(rooms[1], { name: '=HYPERLINK("x")' });
  await contact.put(`/stays/${resident.stayId}/note`, { note: '+45 late\nshift' });

  assert.equal(
    String(await contact.get('/portfolio/rooms.csv?occupied=true&language=da')),
    '\ufeffEjendom;Værelse;Navn;Fra;Til;Status;Åbne sager;Note\r\n' +
      `"Æblehuset; nord";1;"'=HYPERLINK(""x"")";${day(-20)};${day(10)};Aktivt;0;"'+45 late\nshift"\r\n`,
  );
  assert.equal(
    String(await contact.get('/portfolio/rooms.csv?vacant=true')).split('\r\n')[1],
    'Æblehuset; nord,2,,,,Vacant,0,',
  );
});

test('weeks have their ISO numbers across a new year', () => {
  const dates = ['2026-12-28', '2027-01-03', '2027-01-04', '2024-12-30', '2027-12-31'];
  assert.deepEqual(dates.map(isoWeek), [53, 53, 1, 1, 52]);
  assert.equal(mondayOf('2027-01-03'), '2026-12-28');
});

test('the free periods of a room are the days between its stays', () => {
  const stays = [period(8, 9), period(-9, -5), period(-1, 2), period(3, 6)];
  assert.deepEqual(freePeriods(stays, day(0)), [period(7, 7), { start: day(10) }]);
});
