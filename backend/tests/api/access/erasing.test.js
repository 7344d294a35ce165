import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { dataTables } from '../../../src/backup/format.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { db, day, clock } = server;
let { staff } = server;
after(server.stop);

async function tablesWith(pattern) {
  const tables = [];
  for (const table of await dataTables(db)) {
    if (pattern.test(JSON.stringify(await db.selectFrom(table).selectAll().execute()))) tables.push(table);
  }
  return tables;
}

const close = ({ stayId }, reason = 'Gone') => staff.post(`/stays/${stayId}/close`, { reason });

test('an erased staff member is named nowhere, not by an earlier name either', async () => {
  const colleague = await server.addStaff({ name: 'Mikkel Juhl' });
  const { resident } = await server.addCrew();
  await colleague.post(`/users/${resident.id}/sign-in-code`);
  await staff.patch(`/users/${colleague.id}`, { name: 'Mikkel Holm' });
  await colleague.post(`/users/${resident.id}/sign-in-code`);
  await colleague.post('/invites', { name: 'Ola', email: 'ola@example.com', language: 'en' });
  await colleague.post(`/cases/${(await server.addDefect(resident)).id}/events`, { comment: 'On my way' });
  assert.ok((await tablesWith(/mikkel/i)).includes('notices'));

  await staff.post(`/users/${colleague.id}/erase`);

  assert.deepEqual(await tablesWith(/mikkel/i), []);
  const { items } = await resident.reading('pl').get('/updates');
  const issued = items.filter(({ text }) => text === 'admin.notices.codeIssued');
  assert.deepEqual(
    issued.map(({ params }) => params.name),
    Array(2).fill((await staff.reading('pl').get(`/users/${colleague.id}`)).name),
  );
});

test('an erased resident is named nowhere, not in the reason for closing their stay either', async () => {
  const person = { name: 'Zofia Wrona', email: 'zofia@example.com', phone: '+48 600 700 800' };
  const { resident, room, submit } = await addLeavingCrew(server, person);
  await resident.post('/service-requests', { roomId: room.id, type: 'keys', note: '', urgent: true });
  await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: day(9) });
  await submit();
  await staff.put(`/stays/${resident.stayId}/note`, { note: 'Zofia works nights' });
  await close(resident, 'Zofia Wrona went home ill');
  await server.sweep();

  await staff.post(`/users/${resident.id}/erase`);

  assert.deepEqual(await tablesWith(/zofia|wrona|600 ?700 ?800/i), []);
});

test('a namesake of an erased person keeps their name in others’ notices', async () => {
  const namesakes = [
    await server.addStaff({ name: 'Jan Nowak' }),
    await server.addStaff({ name: 'Jan Nowak' }),
  ];
  const { resident } = await server.addCrew();
  for (const issuer of namesakes) await issuer.post(`/users/${resident.id}/sign-in-code`);

  await staff.post(`/users/${namesakes[0].id}/erase`);

  const { items } = await resident.get('/updates');
  assert.deepEqual(items.flatMap(({ params }) => params.name ?? []).sort(), ['Erased person', 'Jan Nowak']);
});

test('an erased person’s words leave no search text, also once a code has changed', async () => {
  const colleague = await server.addStaff();
  const { resident, room } = await server.addCrew();
  const { id } = await server.addDefect(resident);
  await colleague.post(`/cases/${id}/events`, { comment: 'Knock Twice, then 482916' });

  await staff.post(`/users/${colleague.id}/erase`);
  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: '905511' });

  assert.deepEqual(await tablesWith(/knock twice/), []);
});

test('residents gone for two years with nothing open or disputed are listed, and erased together', async () => {
  const crews = {};
  for (const name of ['Gone', 'Returning', 'Reporting', 'Disputing', 'Recent'])
    crews[name] = await addLeavingCrew(server, { name, labels: ['Bed'] });
  const { Gone, Returning, Reporting, Disputing, Recent } = crews;
  await server.addDefect(Reporting.resident);
  const { findings } = await staff.post(`${Disputing.path}/inspections`, {
    comment: 'Burnt',
    findings: [{ itemId: Disputing.items[0].id, condition: 'damaged' }],
  });
  await Disputing.resident.post(`${Disputing.path}/findings/${findings[0].id}/responses`, {
    agrees: false,
    comment: 'Not me',
  });
  for (const { resident } of [Gone, Returning, Reporting, Disputing]) await close(resident);
  clock.advance(10 * DAY);
  await close(Recent.resident);
  clock.advance(725 * DAY);
  staff = await server.signIn(staff.email);
  const listed = async () => (await staff.get('/long-departed')).items.map(({ name }) => name);
  assert.deepEqual(await listed(), ['Gone', 'Returning']);

  const { name, email } = Returning.resident;
  await staff.post('/invites', {
    name,
    email,
    language: 'en',
    roomId: Returning.room.id,
    start: day(5),
    end: day(9),
  });
  const request = { clientId: 'erase-all', userIds: Object.values(crews).map(({ resident }) => resident.id) };
  for (let sent = 0; sent < 2; sent++)
    assert.equal((await staff.post('/long-departed/erase', request)).erased, 1);

  const people = await Promise.all(request.userIds.map((id) => staff.get(`/users/${id}`)));
  assert.deepEqual(
    people.map(({ erasedAt }) => Boolean(erasedAt)),
    [true, false, false, false, false],
  );
  assert.deepEqual(await listed(), []);
});
