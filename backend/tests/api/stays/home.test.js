import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { addHousedCrew, addHouseRules, FACTS, stayOf } from '../../support/home.js';
import { startServer } from '../../support/server.js';

// The clocks in Copenhagen go forward on 28 March 2027.
const NOON = '2027-03-20T11:00:00Z';

const server = await startServer({ at: NOON });
const { staff, clock, day } = server;
beforeEach(() => clock.set(NOON));
after(server.stop);

const SECRETS = /482916|7351#|blue-harbour/;

const pendingOf = async (resident) => (await resident.get('/home')).pending.map(({ type }) => type);

test('a resident with no stay gets an empty Home, and other roles none', async () => {
  const { contact } = await server.addCrew();
  assert.deepEqual(await (await server.addResident()).get('/home'), {
    today: day(),
    stays: [],
    notices: [],
    pending: [],
  });
  await refused(contact.send('GET', '/home'), 403, 'forbidden');
});

test('during the stay Home has the codes and the days that remain, unsigned documents or not', async () => {
  const { resident, room } = await addHousedCrew(server);
  await addHouseRules(server, room);

  const stay = await stayOf(resident);

  assert.deepEqual(stay, {
    ...stay,
    ...FACTS,
    roomId: room.id,
    status: 'active',
    daysRemaining: 10,
    doorCode: '482916',
  });
});

test('the codes are sent from 00:00 on the first day to 23:59 on the last, across a clock change', async () => {
  const { resident } = await addHousedCrew(server, 2, 8);
  const homeAt = (instant) => {
    clock.set(instant);
    return resident.get('/home');
  };

  const early = await homeAt('2027-03-21T23:59:00+01:00');
  assert.doesNotMatch(JSON.stringify(early), SECRETS);
  assert.deepEqual([early.stays[0].status, early.stays[0].address], ['upcoming', FACTS.address]);

  const [first] = (await homeAt('2027-03-22T00:00:00+01:00')).stays;
  assert.deepEqual([first.doorCode, first.doorCodeLapsesAt], ['482916', '2027-03-28T22:00:00.000Z']);

  const [last] = (await homeAt('2027-03-28T23:59:00+02:00')).stays;
  assert.deepEqual([last.doorCode, last.daysRemaining], ['482916', 0]);

  const late = await homeAt('2027-03-29T00:00:00+02:00');
  assert.doesNotMatch(JSON.stringify(late), SECRETS);
  assert.deepEqual([late.stays[0].status, late.stays[0].daysRemaining], ['moving_out', 0]);
});

test('the code lasts through the move-out until approval, and help for 14 days after it', async () => {
  const { resident, contact, room, submit, path } = await addHousedCrew(server, -20, 3);
  await submit();
  const leaving = await stayOf(resident);
  assert.deepEqual([leaving.status, leaving.doorCode], ['moving_out', '482916']);

  await contact.post(`${path}/approve`, { round: 1 });
  const closed = await stayOf(resident);
  assert.deepEqual([closed.status, closed.moveOut.status, closed.wayIn], ['closed', 'approved', null]);
  assert.doesNotMatch(JSON.stringify(closed), SECRETS);

  clock.advance(14 * DAY);
  assert.equal((await stayOf(resident)).id, resident.stayId);
  await resident.post('/service-requests', { roomId: room.id, type: 'keys', urgent: true });
  clock.advance(DAY);
  assert.equal(await stayOf(resident), undefined);
});

test('two rooms on one day each have their code, the newer first and later stays after them', async () => {
  const { resident, company } = await server.addCrew({ end: day(0) });
  for (const [doorCode, start, end] of [
    ['3333', 50, 60],
    ['2222', 31, 40],
    ['0071*', 0, 30],
  ]) {
    const room = await server.addRoom({ company, doorCode });
    await server.addResident(room, { email: resident.email, start: day(start), end: day(end) });
  }

  const { stays } = await resident.get('/home');

  assert.deepEqual(
    stays.map(({ start, doorCode }) => [start, doorCode]),
    [
      [day(0), '0071*'],
      [day(-20), '482916'],
      [day(31), null],
      [day(50), null],
    ],
  );
});

test('what is pending comes most urgent first', async () => {
  const { resident, contact, room, submit, path } = await addHousedCrew(server, -20, 3);
  await addHouseRules(server, room);
  await staff.post('/messages', { threadUserId: resident.id, text: 'We fix the tap tomorrow.' });
  assert.deepEqual(await pendingOf(resident), ['move_in', 'document', 'move_out', 'messages']);

  await submit();
  assert.deepEqual(await pendingOf(resident), ['document', 'messages']);

  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });
  assert.deepEqual(await pendingOf(resident), ['move_out', 'document', 'messages']);
  assert.equal((await stayOf(resident)).moveOut.returnNote, 'Oven not cleaned');
});

test('the move-in check runs for 48 hours from the first look during the stay, and a background fetch is no look', async () => {
  const { resident } = await addHousedCrew(server, 1, 60);
  assert.deepEqual(await pendingOf(resident), []);

  clock.advance(DAY);
  assert.equal((await resident.get('/home?background=true')).stays[0].doorCode, '482916');
  clock.advance(3 * DAY);
  assert.deepEqual(await pendingOf(resident), ['move_in']);
  clock.advance(47 * HOUR);
  assert.deepEqual(await pendingOf(resident), ['move_in']);
  clock.advance(2 * HOUR);
  assert.deepEqual(await pendingOf(resident), []);
});

test('each of a person’s devices is answered in the language that it shows', async () => {
  const { resident, room } = await addHousedCrew(server);
  const { id } = await addHouseRules(server, room);
  const polish = { version: 1, language: 'pl', title: 'Regulamin', bodyMarkdown: 'Cisza.' };
  await server.staff.post(`/documents/${id}/translations`, polish);
  const titleOn = async (device) =>
    (await device.get('/home')).pending.find(({ type }) => type === 'document').title;

  assert.equal(await titleOn(resident.reading('pl')), 'Regulamin');
  assert.equal(await titleOn(resident.reading('pl-PL,pl;q=0.9')), 'House rules');
  assert.equal(await titleOn(resident), 'House rules');
  assert.equal((await resident.reading('pl').get('/me')).language, 'en');
});

test('a finished move-in check is pending on no device, and cannot be finished before arrival', async () => {
  const { resident } = await addHousedCrew(server, 1, 60);
  const path = `/stays/${resident.stayId}/move-in-check`;
  await refused(resident.send('POST', path), 409, 'status_not_allowed');
  clock.advance(DAY);
  assert.deepEqual(await pendingOf(resident), ['move_in']);

  await resident.post(path);

  assert.deepEqual(await pendingOf(await server.signIn(resident.email)), []);
});
