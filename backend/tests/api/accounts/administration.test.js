import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { unzipSync } from 'fflate';
import { dataTables } from '../../../src/backup/format.js';
import { pictureName } from '../../../src/media/store.js';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';
import { eventually } from '../../support/waiting.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

const doorCodeJobs = (stayId) =>
  server.db
    .selectFrom('cases')
    .select('status')
    .where((eb) => eb.and({ stayId, type: 'door_code' }))
    .execute();
const closeStay = (stayId) => staff.post(`/stays/${stayId}/close`, { reason: 'Left early' });

test('rooms are listed in natural order, keep a leading zero, and cannot share a label', async () => {
  const { id: propertyId } = await server.addProperty();
  for (const label of ['10', '2']) await server.addRoom({ propertyId, label, doorCode: '0471' });

  const { items } = await staff.get(`/rooms?propertyId=${propertyId}`);
  assert.deepEqual(
    items.map(({ label, doorCode }) => [label, doorCode]),
    [
      ['2', '0471'],
      ['10', '0471'],
    ],
  );
  await refused(staff.send('POST', '/rooms', { propertyId, label: '2', doorCode: '1' }), 409, 'room_exists');
  await refused(staff.send('PATCH', `/rooms/${items[0].id}`, { label: '10' }), 409, 'room_exists');
});

test('a contract changes only when no other company’s stay is current or upcoming', async () => {
  const { room, resident } = await server.addCrew();
  const next = await server.addCompany();

  for (const contractCompanyId of [next.id, null]) {
    await refused(staff.send('PATCH', `/rooms/${room.id}`, { contractCompanyId }), 409, 'contract_in_use');
  }
  await staff.patch(`/stays/${resident.stayId}`, { end: server.day(-1) });
  assert.equal(
    (await staff.patch(`/rooms/${room.id}`, { contractCompanyId: next.id })).companyName,
    next.name,
  );
});

test('what is in use cannot be archived, and what is archived cannot be booked', async () => {
  const { room, resident, company } = await server.addCrew();
  const archive = (path) => staff.send('PATCH', path, { archived: true });
  await refused(archive(`/rooms/${room.id}`), 409, 'has_stays');
  await refused(archive(`/properties/${room.propertyId}`), 409, 'has_stays');
  await refused(archive(`/companies/${company.id}`), 409, 'company_has_rooms');

  await closeStay(resident.stayId);
  assert.ok((await archive(`/properties/${room.propertyId}`)).body.archivedAt);
  const booking = { name: 'Ana', email: 'ana@example.com', language: 'ro', roomId: room.id };
  await refused(
    staff.send('POST', '/invites', { ...booking, start: server.day(1), end: server.day(2) }),
    409,
    'room_archived',
  );
  assert.deepEqual(
    (await staff.get('/properties?archived=true')).items.map(({ id }) => id),
    [room.propertyId],
  );
});

test('deactivating a resident ends their session and socket at once, and asks for a new door code', async () => {
  const { resident } = await server.addCrew();
  const { socket } = await resident.listen();

  await staff.patch(`/users/${resident.id}`, { deactivated: true });

  await refused(resident.send('GET', '/me'), 401, 'signed_out');
  await eventually(() => socket.disconnected);
  await refused(server.nobody.send('POST', '/auth/code', { email: resident.email }), 403, 'no_invitation');
  assert.deepEqual(await doorCodeJobs(resident.stayId), [{ status: 'new' }]);

  await staff.patch(`/users/${resident.id}`, { deactivated: false });
  assert.equal((await server.signIn(resident.email)).id, resident.id);
});

test('two staff members cannot deactivate each other, and the last one cannot leave', async () => {
  const own = await startServer();
  const colleague = await own.addStaff();
  const deactivate = (who, whom) => who.send('PATCH', `/users/${whom.id}`, { deactivated: true });

  const answers = await Promise.all([deactivate(own.staff, colleague), deactivate(colleague, own.staff)]);
  assert.equal(answers.filter(({ status }) => status === 200).length, 1);
  const last = answers[0].status === 200 ? own.staff : colleague;
  await refused(deactivate(last, last), 409, 'last_staff');
  await own.stop();
});

test('a resident who moves to another company leaves their reports with the first', async () => {
  const { resident, contact } = await server.addCrew();
  const other = await server.addCrew();
  const defect = await server.addDefect(resident);

  await staff.patch(`/users/${resident.id}`, { companyId: other.company.id });

  assert.equal((await resident.get('/me')).companyId, other.company.id);
  await contact.get(`/defects/${defect.id}`);
  await refused(other.contact.send('GET', `/defects/${defect.id}`), 404, 'not_found');
  await refused(
    staff.send('PATCH', `/users/${contact.id}`, { companyId: other.company.id }),
    403,
    'forbidden',
  );
});

test('a person’s export holds their records and pictures, and no door code', async () => {
  const { resident, room } = await server.addCrew({ name: 'Ștefan Țurcanu' });
  const defect = await server.addDefect(resident);
  await resident.post('/messages', { text: 'Bună ziua' });

  const files = unzipSync(await staff.get(`/users/${resident.id}/export.zip`));
  const json = Buffer.from(files['data.json']).toString();
  const { person, cases, messages, rooms } = JSON.parse(json);

  assert.deepEqual(Object.keys(files), ['data.json', `pictures/${defect.photoKeys[0]}.jpg`]);
  assert.deepEqual(
    [person.name, cases[0].id, messages[0].text, rooms[0].label],
    ['Ștefan Țurcanu', defect.id, 'Bună ziua', room.label],
  );
  assert.ok(!json.includes(`"${room.doorCode}"`));
});

test('erasing waits for the stay to close, then leaves the name and address in no table', async () => {
  const { resident, contact } = await server.addCrew({
    name: 'Zygmunt Quaile',
    email: 'zygmunt@example.com',
  });
  const defect = await server.addDefect(resident);
  const { photoKey } = await resident.post('/messages', {
    text: 'I am Zygmunt',
    photoKey: await resident.upload(),
  });
  await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: server.day(20) });
  await server.sweep();
  await refused(staff.send('POST', `/users/${resident.id}/erase`), 409, 'stay_open');

  await closeStay(resident.stayId);
  await staff.post(`/users/${resident.id}/erase`);

  for (const name of await dataTables(server.db)) {
    const rows = await server.db.selectFrom(name).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /zygmunt|quaile/i, name);
  }
  await eventually(async () => (await server.runtime.store.get(pictureName(photoKey))) === null);
  assert.equal((await contact.get(`/defects/${defect.id}`)).reporterName, 'Erased person');
  await contact.patch('/me', { language: 'pl' });
  assert.equal((await contact.get(`/defects/${defect.id}`)).reporterName, 'Usunięta osoba');
  assert.match(String(await contact.get('/inbox/export.csv')), /;Usunięta osoba;/);
  await contact.get(`/media/${defect.photoKeys[0]}`);
  await refused(staff.send('PATCH', `/users/${resident.id}`, { deactivated: false }), 409, 'person_erased');
});

test('a company whose only rooms are in an archived property can be archived', async () => {
  const company = await server.addCompany();
  const { propertyId } = await server.addRoom({ company });
  await staff.patch(`/properties/${propertyId}`, { archived: true });
  assert.ok((await staff.patch(`/companies/${company.id}`, { archived: true })).archivedAt);
});

test('staff’s lists find the words of a search in any order', async () => {
  const company = await server.addCompany('Vestkyst Stilladser 2');
  const { id: propertyId } = await server.addProperty({ name: 'Møllegården', city: 'Varde' });
  const room = await server.addRoom({ company, propertyId, label: 'Attic east' });
  const resident = await server.addResident(room, { name: 'Łukasz Adam Żak', project: 'North quay' });
  await resident.post('/messages', { text: 'Hello' });

  for (const address of [
    ...[
      '/companies?q=2 vestkyst',
      '/properties?q=varde mølle',
      `/rooms?propertyId=${propertyId}&q=east attic`,
    ],
    ...['/users?q=Zak, Lukasz', '/threads?q=Żak Łukasz', '/projects?q=quay north'],
  ]) {
    const countOf = async (more) => (await staff.get(address + more)).items.length;
    assert.deepEqual([await countOf(''), await countOf(' elsewhere')], [1, 0], address);
  }
});
