import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { stayOf } from '../../support/home.js';
import { startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
const { staff, day } = server;
after(() => server.stop().finally(mailbox.stop));

const ask = (resident, days) =>
  resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: day(days) });

const toDecide = async (who) =>
  (await who.get('/inbox?type=extension&needsDecision=true')).items.map(({ id }) => id);

test('a request reaches the company’s inbox, and accepting it moves the end', async () => {
  const { resident, contact } = await server.addCrew();
  const { id } = await ask(resident, 24);
  assert.deepEqual(await toDecide(contact), [id]);

  await contact.post(`/extensions/${id}/accept`);

  const stay = await stayOf(resident);
  assert.deepEqual([stay.end, stay.daysRemaining, stay.extension.status], [day(24), 24, 'accepted']);
  await mailbox.take(resident.email, /New dates/);
});

test('with no company it goes to staff, and declining says so and changes nothing', async () => {
  const resident = await server.addResident(await server.addRoom());
  const { id } = await ask(resident, 24);
  assert.ok((await toDecide(staff)).includes(id));

  await staff.post(`/extensions/${id}/decline`, { comment: 'The room is being painted' });

  const stay = await stayOf(resident);
  assert.deepEqual([stay.end, stay.extension.status], [day(10), 'declined']);
  await mailbox.take(resident.email, /was declined/);
});

test('accepting is refused when the room is taken, and the request goes on waiting', async () => {
  const { resident, contact, room } = await server.addCrew();
  await server.addResident(room, { start: day(15), end: day(30) });
  const { id } = await ask(resident, 24);

  await refused(contact.send('POST', `/extensions/${id}/accept`), 409, 'stay_overlap');

  const stay = await stayOf(resident);
  assert.deepEqual([stay.end, stay.extension.status], [day(10), 'new']);
});

test('those who answer see the booking in a request’s way until it is gone, and the resident never does', async () => {
  const { resident, contact, room } = await server.addCrew();
  const next = await server.addResident(room, { start: day(15), end: day(30) });
  const conflictFor = async (who, { id }) => (await who.get(`/extensions/${id}`)).conflict;
  assert.equal(await conflictFor(contact, await ask(resident, 14)), null);

  const request = await ask(resident, 15);

  const booking = {
    stayId: next.stayId,
    name: next.name,
    start: day(15),
    end: day(30),
    lastFreeDate: day(14),
  };
  assert.deepEqual(await conflictFor(contact, request), booking);
  assert.deepEqual([request.conflict, await conflictFor(resident, request)], [null, null]);
  await contact.post(`/stays/${next.stayId}/cancel`);
  assert.equal(await conflictFor(contact, request), null);
});

test('a new request replaces the waiting one, and a resident can take it back but not answer it', async () => {
  const { resident, contact } = await server.addCrew();
  const stranger = await server.addCrew();
  await ask(resident, 17);
  const { id } = await ask(resident, 24);
  assert.deepEqual(await toDecide(contact), [id]);

  await refused(resident.send('POST', `/extensions/${id}/accept`), 403, 'forbidden');
  await refused(stranger.contact.send('POST', `/extensions/${id}/accept`), 404, 'not_found');
  await refused(stranger.resident.send('POST', `/extensions/${id}/withdraw`), 404, 'not_found');
  await resident.post(`/extensions/${id}/withdraw`);

  assert.deepEqual(await toDecide(contact), []);
});

test('of two answers at once, one wins', async () => {
  const { resident, contact } = await server.addCrew();
  const { id } = await ask(resident, 24);

  const [accepting, declining] = await Promise.all([
    contact.send('POST', `/extensions/${id}/accept`),
    staff.send('POST', `/extensions/${id}/decline`),
  ]);

  assert.deepEqual([accepting.status, declining.status].sort(), [200, 409]);
  assert.equal((await stayOf(resident)).end, day(accepting.status === 200 ? 24 : 10));
});

test('the new end must be later than the present one', async () => {
  const { resident } = await server.addCrew();
  const asking = resident.send('POST', `/stays/${resident.stayId}/extensions`, { requestedEnd: day(10) });
  assert.deepEqual((await refused(asking, 400, 'invalid_input')).fields, {
    requestedEnd: { code: 'not_later' },
  });
});

test('the free part of a request can be accepted, with a comment', async () => {
  const { resident, contact, room } = await server.addCrew();
  await server.addResident(room, { start: day(15), end: day(30) });
  const { id } = await ask(resident, 24);

  await contact.post(`/extensions/${id}/accept`, { end: day(14), comment: 'Ola comes after that' });

  const { end, extension } = await stayOf(resident);
  assert.deepEqual([end, extension.status, extension.grantedEnd], [day(14), 'accepted', day(14)]);
  assert.equal((await resident.get(`/cases/${id}`)).events.at(-1).comment, 'Ola comes after that');
});

test('a request outlives a room change, and accepting it extends the new room', async () => {
  const { company, resident, contact } = await server.addCrew();
  const { id } = await ask(resident, 24);
  const url = `/stays/${resident.stayId}`;
  await contact.post(`${url}/move`, { roomId: (await server.addRoom({ company })).id, date: day(4) });

  await contact.post(`/extensions/${id}/accept`);

  assert.deepEqual(
    (await contact.get(url)).booking.map(({ end }) => end),
    [day(4), day(24)],
  );
});

test('after a room change a request is about the new room, and ends with that stay only', async () => {
  const { company, room, resident, contact } = await server.addCrew();
  const { id } = await ask(resident, 24);
  const url = `/stays/${resident.stayId}`;
  const newRoom = await server.addRoom({ company });
  await contact.post(`${url}/move`, { roomId: newRoom.id, date: day(0) });
  await server.addResident(room, { start: day(12), end: day(30) });
  const next = await server.addResident(newRoom, { start: day(20), end: day(30) });

  await resident.post(`${url}/move-out/submit`);
  await contact.post(`${url}/move-out/approve`, { round: 1 });

  const { status, conflict } = await contact.get(`/extensions/${id}`);
  assert.deepEqual([status, conflict?.stayId], ['new', next.stayId]);
  const { booking } = await contact.get(url);
  await staff.post(`/stays/${booking.at(-1).id}/close`, { reason: 'Went home' });
  assert.deepEqual(await toDecide(contact), []);
});

test('a request whose day has passed is accepted only with a later day', async () => {
  const { resident, contact } = await server.addCrew({ end: day(0) });
  const { id } = await ask(resident, 1);
  server.clock.advance(3 * DAY);

  const { fields } = await refused(contact.send('POST', `/extensions/${id}/accept`), 400, 'invalid_input');
  assert.deepEqual(fields, { end: { code: 'in_the_past' } });
  await contact.post(`/extensions/${id}/accept`, { end: day(5) });

  const stay = await stayOf(resident);
  assert.deepEqual([stay.end, stay.doorCode], [day(5), '482916']);
});
