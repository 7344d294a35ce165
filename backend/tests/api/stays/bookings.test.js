import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { stayOf } from '../../support/home.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-02-01T11:00:00Z' });
const { staff, day } = server;
after(() => server.stop());

const period = (start, end) => ({ start: day(start), end: day(end) });
const problemOf = async (answer) =>
  Object.values((await refused(answer, 400, 'invalid_input')).fields)[0].code;
const stayIn = (room, start, end) => ({ roomId: room.id, ...period(start, end) });
const byName = (name) => ({ name, language: 'en' });

async function staysOf({ id }) {
  const { items } = await staff.get(`/portfolio/people/${id}/stays`);
  return items
    .filter(({ closedAt }) => !closedAt)
    .map(({ roomId, start, end }) => ({ roomId, start, end }))
    .reverse();
}

async function noticesOf({ id }) {
  const notices = await server.db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', id)
    .orderBy('id')
    .execute();
  return notices.map(({ text }) => text.replace('stays.notices.', ''));
}

/** A resident who is to move from `room` to `second` on day 4, and leaves on day 10. */
async function plannedMove(firstDay = -20) {
  const crew = await server.addCrew({ ...period(firstDay, 10), project: 'Quay 4' });
  const { company, contact, resident } = crew;
  const second = await server.addRoom({ company, doorCode: '700700' });
  const url = `/stays/${resident.stayId}`;
  const moved = await contact.post(`${url}/move`, { roomId: second.id, date: day(4) });
  return { ...crew, second, moved, url };
}

test('a departure ends the whole booking, so the leaver never gets the second room', async () => {
  const { contact, resident, room, url } = await plannedMove();
  await contact.post(`${url}/left`, { lastNight: day(-1) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, -1)]);
});

test('cancelling, closing and replacing cover both rooms, and a replacement keeps the note and project', async () => {
  const cancelled = await plannedMove(2);
  await cancelled.contact.post(`${cancelled.url}/cancel`);
  assert.deepEqual(await staysOf(cancelled.resident), []);
  const closed = await plannedMove();
  await staff.post(`${closed.url}/close`, { reason: 'Dismissed' });
  assert.deepEqual(await staysOf(closed.resident), []);

  const { contact, resident, room, second, url } = await plannedMove(2);
  await contact.put(`${url}/note`, { note: 'Ground floor only' });
  const { id, userId } = await contact.post(`${url}/replace`, byName('Felix Braun'));
  assert.deepEqual(await staysOf(resident), []);
  assert.deepEqual(await staysOf({ id: userId }), [stayIn(room, 2, 4), stayIn(second, 4, 10)]);
  const { note, project, booking } = await contact.get(`/stays/${id}`);
  assert.deepEqual([note, project, booking.length], ['Ground floor only', 'Quay 4', 2]);
});

test('moving again corrects the room or the day of a planned move', async () => {
  const { company, contact, resident, room, url } = await plannedMove();
  const right = await server.addRoom({ company });
  await contact.post(`${url}/move`, { roomId: right.id, date: day(4) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 4), stayIn(right, 4, 10)]);
  await contact.post(`${url}/move`, { roomId: right.id, date: day(6) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 6), stayIn(right, 6, 10)]);
});

test('new dates on either stay keep the booking whole', async () => {
  const { contact, resident, room, second, moved, url } = await plannedMove();
  await contact.patch(url, { end: day(24) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 4), stayIn(second, 4, 24)]);
  await contact.patch(`/stays/${moved.id}`, { start: day(7) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 7), stayIn(second, 7, 24)]);
  await contact.patch(url, { end: day(12), wholeBooking: true });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 7), stayIn(second, 7, 12)]);
  await contact.patch(url, { end: day(3) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 3)]);
});

test('an overlap that an earlier release stored can be edited away', async () => {
  const { contact, resident, room, second, url } = await plannedMove();
  await server.runtime.database.transact((db) =>
    db
      .updateTable('stays')
      .set({ end: day(18) })
      .where('id', '=', resident.stayId)
      .execute(),
  );
  await contact.patch(url, { end: day(4) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 4), stayIn(second, 4, 10)]);
});

test('calling a move off gives the first room its days back, or says who has them now', async () => {
  const { contact, resident, room, moved } = await plannedMove();
  const next = await server.addResident(room, period(6, 20));
  const { details } = await refused(contact.send('POST', `/stays/${moved.id}/cancel`), 409, 'stay_overlap');
  assert.equal(details.name, next.name);

  await contact.post(`/stays/${next.stayId}/cancel`);
  await contact.post(`/stays/${moved.id}/cancel`);
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 10)]);
});

test('a contact undoes a booking until the resident has arrived, has the code, or is in their fourth day', async () => {
  const waysIn = [
    (resident) => resident.post(`/stays/${resident.stayId}/arrived`),
    (resident) => resident.get('/home?background=true'),
    () => server.clock.advance(DAY),
  ];
  for (const moveIn of waysIn) {
    const { contact, resident } = await server.addCrew(period(0, 10));
    const url = `/stays/${resident.stayId}`;
    server.clock.advance(2 * DAY);
    assert.equal((await contact.get(url)).hasMovedIn, false);
    await moveIn(resident);

    await refused(contact.send('PATCH', url, { start: day(1) }), 409, 'stay_begun');
    for (const step of ['cancel', 'no-show', 'replace']) {
      await refused(contact.send('POST', `${url}/${step}`, byName('Ola Lis')), 409, 'stay_begun');
    }
    assert.equal((await staff.post(`${url}/no-show`)).status, 'closed');
  }
});

test('a contact neither sees nor changes the part of a booking that staff moved to another company', async () => {
  const { contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}`;
  const elsewhere = await server.addRoom({ company: await server.addCompany() });
  await staff.post(`${url}/move`, { roomId: elsewhere.id, date: day(4) });

  const preview = await contact.post('/stay-changes/preview', {
    stayIds: [resident.stayId],
    mode: 'extend',
    days: 7,
  });
  assert.deepEqual(
    preview.rows.map(({ problem }) => problem),
    ['forbidden'],
  );
  assert.doesNotMatch(JSON.stringify([preview, await contact.get(url)]), new RegExp(elsewhere.id));
  await refused(contact.send('PATCH', url, { end: day(20), wholeBooking: true }), 403, 'forbidden');
});

test('a contact backdates an end by at most 7 days', async () => {
  const { contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}`;
  assert.equal(await problemOf(contact.send('PATCH', url, { end: day(-8) })), 'too_far_back');
  assert.equal(await problemOf(contact.send('POST', `${url}/left`, { lastNight: day(-8) })), 'too_far_back');
  const { rows } = await contact.post('/stay-changes/preview', {
    stayIds: [resident.stayId],
    mode: 'endOn',
    end: day(-8),
  });
  assert.equal(rows[0].problem, 'too_far_back');
  await contact.post(`${url}/left`, { lastNight: day(-7) });
  assert.equal((await staff.post(`${url}/left`, { lastNight: day(-15) })).end, day(-15));
});

test('a resident has arrived once someone says so, or once they report or check something in the room', async () => {
  const signs = [
    ({ contact, resident }) => contact.post(`/stays/${resident.stayId}/arrived`),
    ({ resident }) => server.addDefect(resident),
    ({ resident }) => resident.post(`/stays/${resident.stayId}/move-in-check`),
    async ({ room, resident }) => {
      const item = await staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label: 'Lamp' });
      await resident.put(`/stays/${resident.stayId}/move-out/answers/${item.id}`, { condition: 'ok' });
    },
  ];
  for (const sign of signs) {
    const crew = await server.addCrew(period(0, 5));
    const { arrivedAt, doorCode } = await stayOf(crew.resident);
    assert.deepEqual([arrivedAt, doorCode], [null, '482916']);
    await sign(crew);
    assert.ok((await stayOf(crew.resident)).arrivedAt);
  }
  assert.ok((await stayOf((await server.addCrew(period(-1, 5))).resident)).arrivedAt);
  const { resident } = await server.addCrew(period(1, 5));
  await refused(resident.send('POST', `/stays/${resident.stayId}/arrived`), 409, 'stay_not_begun');
});

test('a contact takes back their own mark of an arrival, and not the resident’s', async () => {
  const { contact, resident } = await server.addCrew(period(0, 5));
  const url = `/stays/${resident.stayId}`;
  await contact.post(`${url}/arrived`);
  assert.equal((await contact.post(`${url}/not-arrived`)).arrivedAt, null);
  await resident.post(`${url}/arrived`);
  await refused(contact.send('POST', `${url}/not-arrived`), 403, 'forbidden');
});

test('a no-show loses the code but can still call for help, and their room goes to the next from today', async () => {
  const { contact, resident, room } = await server.addCrew(period(0, 10));
  const url = `/stays/${resident.stayId}`;
  server.clock.advance(DAY);
  await contact.post(`${url}/no-show`);

  const { status, closeReason, noShow, doorCode } = await stayOf(resident);
  assert.deepEqual([status, closeReason, noShow, doorCode], ['closed', 'cancelled', true, null]);
  assert.ok((await noticesOf(resident)).includes('noShow'));
  await resident.post('/service-requests', { roomId: room.id, type: 'keys', note: '', urgent: true });
  await server.addDefect(resident);

  const next = await contact.post(`${url}/replace`, byName('Ola Lis'));
  assert.deepEqual([next.start, next.end, next.arrivedAt], [day(0), day(9), null]);
});

test('a swap ends both stays the day before and tells both, once, and swapping back undoes it', async () => {
  const { company, contact, resident, room } = await server.addCrew();
  const otherRoom = await server.addRoom({ company, doorCode: '700700' });
  const other = await server.addResident(otherRoom, period(-5, 30));
  const swap = { clientId: 'swap', stayIds: [resident.stayId, other.stayId], date: day(0) };
  const { items } = await contact.post('/stay-swaps', swap);
  assert.deepEqual((await contact.post('/stay-swaps', swap)).items, items);

  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, -1), stayIn(otherRoom, 0, 10)]);
  assert.deepEqual(await staysOf(other), [stayIn(otherRoom, -5, -1), stayIn(room, 0, 30)]);
  assert.deepEqual(
    (await resident.get('/home')).stays.map(({ doorCode }) => doorCode),
    ['700700', null],
  );
  assert.deepEqual([await noticesOf(resident), await noticesOf(other)], [['swapped'], ['swapped']]);
  for (const { id } of [room, otherRoom]) {
    const cases = (await staff.get(`/portfolio/rooms/${id}/cases`)).items;
    assert.equal(cases.filter(({ type }) => type === 'door_code').length, 1);
  }

  await contact.post('/stay-swaps', { stayIds: items.map(({ id }) => id), date: day(0) });
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 10)]);
  assert.deepEqual(await staysOf(other), [stayIn(otherRoom, -5, 30)]);
});

test('a swap on the day of a planned move keeps the rooms in order', async () => {
  const { company, contact, resident, room, second, url } = await plannedMove();
  const third = await server.addRoom({ company });
  const other = await server.addResident(third);
  await contact.post('/stay-swaps', { stayIds: [resident.stayId, other.stayId], date: day(4) });
  await contact.patch(url, { end: day(12), wholeBooking: true });
  const { booking } = await contact.get(url);
  assert.deepEqual(
    booking.map(({ roomId, end }) => [roomId, end]),
    [
      [room.id, day(3)],
      [third.id, day(4)],
      [second.id, day(12)],
    ],
  );
});

test('a changeover never takes the last night before a swap', async () => {
  const { company, contact, resident, room } = await server.addCrew();
  const other = await server.addResident(await server.addRoom({ company }));
  await contact.post('/stay-swaps', { stayIds: [resident.stayId, other.stayId], date: day(4) });
  const invite = { ...byName('Ola Lis'), ...stayIn(room, 3, 3), endEarlierStay: true };
  await refused(contact.send('POST', '/invites', invite), 409, 'night_without_room');
});

test('a swap that runs into a later booking changes nothing', async () => {
  const { company, contact, resident, room } = await server.addCrew();
  const other = await server.addResident(await server.addRoom({ company }), period(-5, 30));
  await server.addResident(room, period(15, 20));
  const swap = { stayIds: [resident.stayId, other.stayId], date: day(2) };
  await refused(contact.send('POST', '/stay-swaps', swap), 409, 'stay_overlap');
  assert.equal(
    await problemOf(contact.send('POST', '/stay-swaps', { ...swap, date: day(11) })),
    'outside_stay',
  );
  assert.deepEqual(await staysOf(resident), [stayIn(room, -20, 10)]);
});

test('a rotation extends the stay and keeps the room and code, and its periods follow a move and a new end', async () => {
  const { company, contact, resident } = await server.addCrew(period(-22, 10));
  const rotation = { weeksOn: 3, weeksOff: 1, until: day(70) };
  const { rows } = await contact.post('/stay-changes/preview', {
    stayIds: [resident.stayId],
    mode: 'rotate',
    rotation,
  });
  const away = [period(0, 5), period(27, 33), period(55, 61)];
  assert.deepEqual([rows[0].away, (await stayOf(resident)).away], [away, []]);

  await contact.post('/stay-changes', { changes: rows, rotation });
  const stay = await stayOf(resident);
  assert.deepEqual([stay.end, stay.away, stay.doorCode], [day(70), away, '482916']);

  const url = `/stays/${resident.stayId}`;
  await contact.post(`${url}/move`, { roomId: (await server.addRoom({ company })).id, date: day(40) });
  await contact.patch(url, { end: day(57), wholeBooking: true });
  const { booking } = await contact.get(url);
  assert.deepEqual(
    booking.map((own) => own.away),
    [away.slice(0, 2), [period(55, 57)]],
  );
});

test('single away periods can be changed within the stay, but not over a colleague’s change', async () => {
  const { contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}/away`;
  const { away } = await contact.put(url, { periods: [period(7, 8), period(1, 3), period(2, 4)] });
  assert.deepEqual(away, [period(1, 4), period(7, 8)]);
  assert.deepEqual(await noticesOf(resident), ['awayChanged']);
  assert.equal(await problemOf(contact.send('PUT', url, { periods: [period(9, 11)] })), 'outside_stay');
  await refused(
    contact.send('PUT', url, { periods: [period(5, 6)], base: { periods: [] } }),
    409,
    'changed_meanwhile',
  );
  assert.deepEqual((await contact.put(url, { periods: [] })).away, []);
});

test('with askFirst, a change that starts or ends a code at once or gives two rooms is described and not made', async () => {
  const { company, contact, resident, room } = await server.addCrew(period(5, 20));
  const url = `/stays/${resident.stayId}`;
  async function warningsOf(method, path, body) {
    const { details } = await refused(
      contact.send(method, path, { ...body, askFirst: true }),
      409,
      'needs_confirmation',
    );
    return details.warnings.map(({ code }) => code);
  }
  const again = {
    ...byName(resident.name),
    email: resident.email,
    ...stayIn(await server.addRoom({ company }), 15, 25),
  };

  assert.deepEqual(await warningsOf('PATCH', url, { start: day(-360) }), ['starts_in_past', 'code_starts']);
  assert.deepEqual(await warningsOf('POST', '/invites', again), ['two_rooms']);
  assert.deepEqual(await warningsOf('POST', '/invites', { ...again, ...period(21, 25), name: 'Ola Lis' }), [
    'known_address',
  ]);
  assert.deepEqual([await staysOf(resident), await noticesOf(resident)], [[stayIn(room, 5, 20)], []]);

  await contact.patch(url, { end: day(25), askFirst: true });
  await contact.patch(url, { start: day(-2) });
  assert.deepEqual(await warningsOf('PATCH', url, { end: day(-1) }), ['code_ends']);
});

test('a change that began from other dates than the present ones is refused, alone and in bulk', async () => {
  const { contact, resident } = await server.addCrew();
  const url = `/stays/${resident.stayId}`;
  const { rows } = await contact.post('/stay-changes/preview', {
    stayIds: [resident.stayId],
    mode: 'extend',
    days: 7,
  });
  await staff.patch(url, { end: day(40) });
  await refused(contact.send('POST', '/stay-changes', { changes: rows }), 409, 'changed_meanwhile');
  await refused(
    contact.send('PATCH', url, { end: day(17), base: { end: day(10) } }),
    409,
    'changed_meanwhile',
  );
});

test('a project holds for the whole booking, is offered again to its company, and is kept from the resident', async () => {
  const { contact, resident, moved, url } = await plannedMove();
  assert.equal(moved.project, 'Quay 4');
  await contact.post('/stay-projects', { stayIds: [moved.id], project: 'Ørsted Vest' });
  assert.equal((await contact.get(url)).project, 'Ørsted Vest');
  assert.deepEqual((await contact.get('/projects?q=orsted')).items, [{ name: 'Ørsted Vest' }]);
  assert.deepEqual((await (await server.addCrew()).contact.get('/projects')).items, []);

  const seen = [
    await resident.get('/home'),
    await resident.get(`${url}/move-out`),
    await resident.post(`${url}/arrived`),
  ];
  assert.doesNotMatch(JSON.stringify(seen), /rsted/);
  assert.equal((await contact.patch(url, { project: '' })).project, null);
});
