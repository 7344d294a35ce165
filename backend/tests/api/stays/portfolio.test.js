import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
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

test('each tile counts the rooms that its filter lists, and none counts a blocked room', async () => {
  const { rooms, contact, find } = await house(['1', '2', '3', '4', '5', '6']);
  await server.addResident(rooms[1], period(-5, 8));
  await server.addResident(rooms[2], period(-5, 7));
  await server.addResident(rooms[3], period(7, 30));
  await server.addResident(rooms[4], period(8, 30));
  await server.addResident(rooms[5], period(-9, -1));
  await server.staff.post(`/rooms/${rooms[6].id}/blocks`, { ...period(0, 2), note: 'New floor' });

  const expected = { occupied: ['1', '2'], vacant: ['3', '4', '5'], arriving: ['3'], leaving: ['2'] };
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

const namesIn = async (contact, path) =>
  (await contact.get(`/portfolio/${path}`)).items.map(({ name, userName }) => name ?? userName);

test('an arrival needs no signature without documents, and no invite when booked by name alone', async () => {
  const { rooms, contact } = await house(['1', '2']);
  const oven = { area: 'Kitchen', label: 'Oven', referencePhotoKey: await server.staff.upload() };
  await server.staff.post(`/rooms/${rooms[1].id}/checklist-items`, oven);
  await contact.post('/invites', { name: 'Adam', language: 'pl', roomId: rooms[1].id, ...period(2, 40) });
  await server.addResident(rooms[2], { name: 'Bea', ...period(30, 40) });

  const arrivals = (await contact.get('/portfolio/arrivals')).items;
  assert.deepEqual(
    arrivals.map(({ userName, readiness }) => [userName, readiness.notNeeded]),
    [
      ['Bea', ['documentsSigned']],
      ['Adam', ['inviteAccepted', 'documentsSigned']],
    ],
  );
  const onTimeline = (await contact.get('/portfolio/rooms')).items[1].stays[0];
  assert.deepEqual(onTimeline.readiness, arrivals[0].readiness);
});

test('tonight’s list has each person once, in the room they sleep in, and nobody who is away', async () => {
  const { property, rooms, contact } = await house(['1', '2', '3', '4', '5', '6']);
  const mover = await server.addResident(rooms[1], { name: 'Mover' });
  await contact.post(`/stays/${mover.stayId}/move`, { roomId: rooms[6].id, date: day(0) });
  const away = await server.addResident(rooms[2], { name: 'Away' });
  await contact.put(`/stays/${away.stayId}/away`, { periods: [period(0, 3)] });
  await server.addResident(rooms[3], { name: 'Unconfirmed', ...period(0, 9) });
  await server.addResident(rooms[4], { name: 'Last night', ...period(-5, 0) });
  await server.addResident(rooms[4], { name: 'Tomorrow', ...period(1, 9) });
  const absent = await server.addResident(rooms[5], { name: 'No-show', ...period(0, 9) });
  await contact.post(`/stays/${absent.stayId}/no-show`);

  const { items, headcounts } = await contact.get('/portfolio/people?tonight=true');
  assert.deepEqual(
    items.map(({ name, stays }) => `${name} ${stays.map(({ roomLabel }) => roomLabel)}`),
    ['Unconfirmed 3', 'Last night 4', 'Mover 6'],
  );
  assert.deepEqual(headcounts, [{ propertyId: property.id, people: 3, unconfirmed: 1 }]);
  assert.deepEqual((await contact.get('/portfolio/rooms')).items[1].stays[0].away, [period(0, 3)]);
});

test('tonight’s list leaves out who has said that they have left, until their stay is extended', async () => {
  const { rooms, contact } = await house(['1', '2']);
  const gone = await server.addResident(rooms[1], { name: 'Gone', ...period(-5, 1) });
  const packing = await server.addResident(rooms[2], { name: 'Packing', ...period(-5, 1) });
  await gone.post(`/stays/${gone.stayId}/move-out/submit`, { leavesAt: server.clock.now() });
  await packing.post(`/stays/${packing.stayId}/move-out/submit`, { leavesAt: day(1) });
  const tonight = async () =>
    (await contact.get('/portfolio/people?tonight=true')).items.map(({ name }) => name);
  assert.deepEqual(await tonight(), ['Packing']);

  await contact.patch(`/stays/${gone.stayId}`, { end: day(3) });
  assert.deepEqual(await tonight(), ['Gone', 'Packing']);
});

test('people and arrivals are sorted across pages, and found by project and phone number', async () => {
  const { rooms, contact, find } = await house(['2', '9', '10']);
  const ana = await server.addResident(rooms[10], { name: 'Ana', phone: '+48 601 234 567', ...period(2, 9) });
  await server.addResident(rooms[2], { name: 'Bo', project: 'Thor', ...period(3, 7) });
  await server.addResident(rooms[9], { name: 'Cy', project: 'Ærø Quay', ...period(1, 8) });
  await server.addResident(rooms[2], { name: 'Ana', email: ana.email, ...period(50, 60) });

  async function oneByOne(path, after = '') {
    const { items, next } = await contact.get(`/portfolio/${path}&limit=1${after}`);
    return [items[0].name ?? items[0].userName, ...(next ? await oneByOne(path, `&after=${next}`) : [])];
  }
  const orders = { room: 'Bo Cy Ana', start: 'Cy Ana Bo', end: 'Bo Cy Ana', project: 'Cy Bo Ana' };
  for (const [sort, order] of Object.entries(orders)) {
    const names = order.split(' ');
    assert.deepEqual(await oneByOne(`arrivals?sort=${sort}`), names);
    assert.deepEqual(await oneByOne(`people?sort=${sort}`), [...names, contact.name]);
  }
  assert.deepEqual(await oneByOne('people?sort=room&order=desc'), ['Ana', 'Cy', 'Bo', contact.name]);
  assert.deepEqual(await oneByOne('arrivals?sort=project&order=desc'), ['Bo', 'Cy', 'Ana']);

  for (const list of ['people', 'arrivals']) {
    assert.deepEqual(await namesIn(contact, `${list}?project=THOR`), ['Bo']);
    assert.deepEqual(await namesIn(contact, `${list}?q=quay cy`), ['Cy']);
    assert.deepEqual(await namesIn(contact, `${list}?q=%2B4860123-45`), ['Ana']);
  }
  assert.deepEqual(await namesIn(contact, 'people?noPhone=true&sort=room'), ['Bo', 'Cy', contact.name]);
  assert.deepEqual([await find('project=thor'), await find('q=quay')], [['2'], ['9']]);
  assert.equal((await contact.get('/portfolio/summary?project=Thor')).arriving, 1);
});

test('resending to several skips whoever has accepted or is held back', async () => {
  const { rooms, contact } = await house(['1', '2', '3']);
  const invite = (name, room, more) =>
    server.staff.post('/invites', {
      name,
      email: `${name}@resend.example.com`,
      language: 'en',
      roomId: room.id,
      ...period(0, 40),
      ...more,
    });
  const invites = [
    await invite('accepted', rooms[1]),
    await invite('held', rooms[2], { holdBack: true }),
    await invite('late', rooms[3]),
  ];
  const inviteIds = invites.map(({ id }) => id);
  await server.signIn(invites[0].email);
  server.clock.advance(15 * DAY);
  const states = async () =>
    (await contact.get('/portfolio/people?q=resend')).items.map(({ inviteState }) => inviteState);
  assert.deepEqual(await states(), ['accepted', 'held_back', 'expired']);

  await contact.post('/invites/resend', { inviteIds });
  assert.deepEqual(await states(), ['accepted', 'held_back', 'pending']);
});

test('a stay that closed early ends on that day in the timeline', async () => {
  const { resident, contact } = await server.addCrew();
  await server.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Project over' });
  assert.equal((await contact.get(`/portfolio/rooms?from=${day(-7)}`)).items[0].stays[0].end, day(0));
});

test('an arrival stays at the top of the list until someone confirms it', async () => {
  const { rooms, contact } = await house(['1', '2']);
  await server.addResident(rooms[1], { name: 'Coming', ...period(5, 9) });
  const late = await server.addResident(rooms[2], { name: 'Late', ...period(0, 9) });
  server.clock.advance(DAY);
  assert.deepEqual(await namesIn(contact, 'arrivals'), ['Late', 'Coming']);
  await contact.post(`/stays/${late.stayId}/arrived`);
  assert.deepEqual(await namesIn(contact, 'arrivals'), ['Coming']);
});

test('an export holds the filtered view, in the form that Excel reads in that language, with formulas as text', async () => {
  const { rooms, contact } = await house(['1', '2'], 'Æblehuset; nord');
  const resident = await server.addResident(rooms[1], { name: '=HYPERLINK("x")' });
  await contact.put(`/stays/${resident.stayId}/note`, { note: '+45 late\nshift' });

  assert.equal(
    String(await contact.get('/portfolio/rooms.csv?occupied=true&language=da')),
    '\ufeffEjendom;Værelse;Navn;Fra;Til;Status;Åbne sager;Note;Projekt;Fraværende;Næste booking\r\n' +
      `"Æblehuset; nord";1;"'=HYPERLINK(""x"")";${day(-20)};${day(10)};Optaget;0;"'+45 late\nshift";;;\r\n`,
  );
  assert.equal(
    String(await contact.get('/portfolio/rooms.csv?vacant=true')).split('\r\n')[1],
    'Æblehuset; nord,2,,,,Vacant,0,,,,',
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
