import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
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
const datesOf = ({ start, end }) => ({ start, end });

async function noticesOf(person) {
  const notices = await server.db
    .selectFrom('notices')
    .select('text')
    .where('userId', '=', person.id)
    .execute();
  return notices.map(({ text }) => text.replace('stays.notices.', ''));
}

async function openJobsIn(room) {
  const { items } = await server.staff.get(`/portfolio/rooms/${room.id}/cases`);
  return items.filter(({ type, status }) => type === 'door_code' && status === 'new').length;
}

const newcomer = (room, dates, fields) => ({
  name: 'Elena Dumitru',
  email: `elena.${room.id}.${dates.start}@example.com`,
  language: 'ro',
  roomId: room.id,
  ...dates,
  ...fields,
});

test('a stay that ends on a day overlaps one that starts on it, and the refusal names the first free day', async () => {
  const { room, contact, resident } = await server.addCrew();
  await contact.post('/invites', newcomer(room, period(11, 20)));

  const { details } = await refused(
    contact.send('POST', '/invites', newcomer(room, period(10, 30))),
    409,
    'stay_overlap',
  );
  assert.equal(details.name, resident.name);
  assert.equal(details.firstFreeDate, day(21));
  assert.equal(details.onlyChangeover, false);
});

test('a same-day changeover ends the earlier stay the day before, and tells both sides', async () => {
  const { room, contact, resident } = await server.addCrew();
  const invite = newcomer(room, period(10, 30));
  const { details } = await refused(contact.send('POST', '/invites', invite), 409, 'stay_overlap');
  assert.equal(details.onlyChangeover, true);

  const { userId } = await contact.post('/invites', { ...invite, endEarlierStay: true });
  assert.equal((await contact.get(`/stays/${resident.stayId}`)).end, day(9));
  assert.deepEqual(await noticesOf(resident), ['leaveForChangeover']);
  assert.deepEqual(await noticesOf({ id: userId }), ['arriveAtChangeover']);
});

test('a changeover that is refused for another reason leaves the earlier stay as it was', async () => {
  const { room, contact, resident } = await server.addCrew();
  await contact.post('/invites', newcomer(room, period(20, 25)));
  const invite = newcomer(room, period(10, 30), { endEarlierStay: true });
  await refused(contact.send('POST', '/invites', invite), 409, 'stay_overlap');
  assert.equal((await contact.get(`/stays/${resident.stayId}`)).end, day(10));
});

test('every change is recorded with who made it, and the resident is told', async () => {
  const { contact, resident } = await server.addCrew();
  await contact.patch(`/stays/${resident.stayId}`, { end: day(24) });
  await contact.put(`/stays/${resident.stayId}/note`, { note: 'Night shift' });

  const stay = await contact.get(`/stays/${resident.stayId}`);
  assert.equal(stay.note, 'Night shift');
  assert.deepEqual(
    stay.history.map(({ kind, byName }) => [kind, byName]),
    [
      ['booked', 'Sanne Berg'],
      ['dates', contact.name],
      ['note', contact.name],
    ],
  );
  assert.deepEqual(await noticesOf(resident), ['datesChanged']);
  assert.doesNotMatch(JSON.stringify(await resident.get('/home')), /Night shift/);
});

test('another company can neither read nor change a stay', async () => {
  const { resident } = await server.addCrew(period(5, 10));
  const { contact, room } = await server.addCrew();
  const url = `/stays/${resident.stayId}`;
  const attempts = [
    ['GET', url],
    ['PATCH', url, { end: day(12) }],
    ['PUT', `${url}/note`, { note: 'Mine' }],
    ['POST', `${url}/cancel`],
    ['POST', `${url}/left`, { lastNight: day(0) }],
    ['POST', `${url}/move`, { roomId: room.id, date: day(5) }],
    ['POST', `${url}/replace`, { name: 'Ola', email: 'ola@example.com', language: 'pl' }],
    ['POST', '/stay-changes/preview', { stayIds: [resident.stayId], mode: 'extend', days: 7 }],
    ['POST', '/stay-changes', { changes: [{ id: resident.stayId, ...period(5, 12) }] }],
  ];
  for (const attempt of attempts) await refused(contact.send(...attempt), 404, 'not_found');
});

test('"has left" shortens the stay to a past night, which frees the room and gives staff the lock to change', async () => {
  const { room, contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}/left`;
  await refused(contact.send('POST', url, { lastNight: day(1) }), 400, 'invalid_input');
  await refused(contact.send('POST', url, { lastNight: day(-21) }), 400, 'invalid_input');

  const stay = await contact.post(url, { lastNight: day(-2) });
  assert.deepEqual([stay.end, stay.status], [day(-2), 'moving_out']);
  assert.equal((await contact.get('/portfolio/summary')).vacant, 1);
  assert.equal(await openJobsIn(room), 1);

  await contact.patch(`/stays/${resident.stayId}`, { end: day(5) });
  assert.equal(await openJobsIn(room), 0);
});

test('a room change is a second, linked stay, and the resident holds both rooms on the day', async () => {
  const { company, contact, resident } = await server.addCrew();
  const other = await server.addRoom({ company, doorCode: '700700' });
  const moved = await contact.post(`/stays/${resident.stayId}/move`, { roomId: other.id, date: day(0) });

  assert.deepEqual(datesOf(moved), period(0, 10));
  const first = await contact.get(`/stays/${resident.stayId}`);
  assert.deepEqual([first.end, first.following.id], [day(0), moved.id]);
  const codes = (await resident.get('/home')).stays.map(({ doorCode }) => doorCode);
  assert.deepEqual(codes.sort(), ['482916', '700700']);
  assert.deepEqual(await noticesOf(resident), ['moved']);
});

test('a move before arrival frees the first room, and a move to a taken room changes nothing', async () => {
  const { company, room, contact, resident } = await server.addCrew(period(5, 20));
  const [taken, free] = [await server.addRoom({ company }), await server.addRoom({ company })];
  await server.addResident(taken);
  const url = `/stays/${resident.stayId}/move`;

  await refused(contact.send('POST', url, { roomId: taken.id, date: day(5) }), 409, 'stay_overlap');
  assert.equal((await contact.get(`/stays/${resident.stayId}`)).status, 'upcoming');
  await contact.post(url, { roomId: free.id, date: day(5) });
  assert.deepEqual((await contact.get(`/portfolio/rooms/${room.id}`)).stays, []);
  assert.equal(await openJobsIn(room), 0);
});

test('a stay can be cancelled or given to someone else only before it begins', async () => {
  const { room, contact, resident } = await server.addCrew();
  const person = { name: 'Felix Braun', email: 'felix@example.com', language: 'de' };
  await refused(contact.send('POST', `/stays/${resident.stayId}/cancel`), 409, 'stay_begun');
  await refused(contact.send('POST', `/stays/${resident.stayId}/replace`, person), 409, 'stay_begun');

  const next = await server.addResident(room, period(15, 30));
  const replaced = await contact.post(`/stays/${next.stayId}/replace`, person);
  assert.deepEqual([replaced.userName, datesOf(replaced)], ['Felix Braun', period(15, 30)]);
  assert.deepEqual(await noticesOf(next), ['cancelled']);

  assert.equal((await contact.post(`/stays/${replaced.id}/cancel`)).status, 'closed');
  await refused(contact.send('PATCH', `/stays/${replaced.id}`, { end: day(40) }), 409, 'stay_closed');
  await contact.post('/invites', newcomer(room, period(15, 30)));
});

test('only staff close a stay, with a reason, which ends the door code', async () => {
  const { room, contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}/close`;
  await refused(contact.send('POST', url, { reason: 'Gone' }), 403, 'forbidden');
  await refused(server.staff.send('POST', url, { reason: ' ' }), 400, 'invalid_input');

  await server.staff.post(url, { reason: 'Left without notice' });
  assert.equal(
    (await contact.get(`/stays/${resident.stayId}`)).history.at(-1).details.note,
    'Left without notice',
  );
  assert.doesNotMatch(JSON.stringify(await resident.get('/home')), /482916/);
  assert.equal(await openJobsIn(room), 1);
});

test('staff block a room, which a contact can neither book, shorten nor lift', async () => {
  const { room, contact } = await server.addCrew();
  const block = await server.staff.post(`/rooms/${room.id}/blocks`, { ...period(12, 15), note: 'New floor' });

  const invite = newcomer(room, period(15, 20), { endEarlierStay: true });
  const { details } = await refused(contact.send('POST', '/invites', invite), 409, 'stay_overlap');
  assert.equal(details.onlyChangeover, false);
  await refused(contact.send('POST', `/stays/${block.id}/cancel`), 403, 'forbidden');

  await server.staff.post(`/stays/${block.id}/cancel`);
  await contact.post('/invites', invite);
});

test('extending many shows a conflict first, and then changes all or none', async () => {
  const { company, room, contact, resident } = await server.addCrew();
  const colleague = await server.addResident(await server.addRoom({ company }));
  const next = await server.addResident(room, period(18, 40));
  const stayIds = [resident.stayId, colleague.stayId];

  const { rows } = await contact.post('/stay-changes/preview', { stayIds, mode: 'extend', days: 14 });
  const stopped = rows.find(({ id }) => id === resident.stayId);
  assert.deepEqual(rows.map(({ problem }) => problem).sort(), [null, 'stay_overlap']);
  assert.deepEqual([stopped.conflict.name, stopped.remedy.end], [next.name, day(17)]);

  await refused(contact.send('POST', '/stay-changes', { changes: rows }), 409, 'stay_overlap');
  assert.equal((await contact.get(`/stays/${colleague.stayId}`)).end, day(10));
  assert.deepEqual(await noticesOf(colleague), []);

  await contact.post('/stay-changes', { changes: rows.map((row) => ({ ...row, ...row.remedy })) });
  assert.equal((await contact.get(`/stays/${colleague.stayId}`)).end, day(24));
  assert.equal((await contact.get(`/stays/${resident.stayId}`)).end, day(17));
});

test('stays that follow each other in a room shift together, and one under way keeps its first day', async () => {
  const { room, contact, resident } = await server.addCrew();
  const next = await server.addResident(room, period(11, 20));
  const stayIds = [resident.stayId, next.stayId];

  for (const days of [14, -7]) {
    const { rows } = await contact.post('/stay-changes/preview', { stayIds, mode: 'shift', days });
    assert.ok(rows.every(({ problem }) => !problem));
    await contact.post('/stay-changes', { changes: rows });
  }
  const { stays } = await contact.get(`/portfolio/rooms/${room.id}`);
  assert.deepEqual(stays.map(datesOf), [period(-20, 17), period(18, 27)]);
});

test('changing many never leaves someone who moves with two rooms', async () => {
  const { company, contact, resident } = await server.addCrew();
  const { id: roomId } = await server.addRoom({ company });
  const moved = await contact.post(`/stays/${resident.stayId}/move`, { roomId, date: day(4) });
  const preview = async (stayIds, mode) =>
    (await contact.post('/stay-changes/preview', { stayIds, mode, days: 7 })).rows.map(datesOf);

  for (const stayIds of [[resident.stayId], [moved.id], [resident.stayId, moved.id]]) {
    assert.deepEqual(await preview(stayIds, 'extend'), [period(4, 17)]);
    assert.deepEqual(await preview(stayIds, 'shift'), [period(-20, 11), period(11, 17)]);
  }
});

test('a shift onto another stay’s last day offers a changeover', async () => {
  const { room, contact } = await server.addCrew();
  const next = await server.addResident(room, period(13, 20));
  const { rows } = await contact.post('/stay-changes/preview', {
    stayIds: [next.stayId],
    mode: 'shift',
    days: -3,
  });

  await contact.post('/stay-changes', { changes: [{ id: next.stayId, ...rows[0].remedy }] });
  const { stays } = await contact.get(`/portfolio/rooms/${room.id}`);
  assert.deepEqual(stays.map(datesOf), [period(-20, 9), period(10, 17)]);
});

test('a new end withdraws a waiting request to extend', async () => {
  const { room, contact, resident } = await server.addCrew();
  await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: day(20) });
  await contact.patch(`/stays/${resident.stayId}`, { end: day(25) });
  assert.equal((await contact.get(`/portfolio/rooms/${room.id}/cases`)).items[0].status, 'withdrawn');
});
