import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startMailbox } from '../../support/mailbox.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ at: '2027-05-03T10:00:00Z', environment: { SMTP_URL: mailbox.url } });
const { staff, day } = server;
after(async () => {
  await server.stop();
  await mailbox.stop();
});

async function wait(days) {
  server.clock.advance(days * DAY);
  await server.sweep();
}

const remindersOf = async (resident) =>
  (await resident.get('/updates')).items
    .map(({ text }) => text)
    .filter((text) => text.startsWith('moveOut.'));

test('a resident is reminded once when the window opens and once on the last day, unless they have submitted', async () => {
  const { resident } = await addLeavingCrew(server, { end: day(8) });
  const quick = await addLeavingCrew(server, { end: day(8) });
  await wait(0);
  assert.deepEqual(await remindersOf(resident), []);

  await wait(1);
  await wait(1);
  assert.match((await mailbox.take(resident.email, /move-out is open/)).text, /\/move-out/);
  await quick.submit();

  await wait(6);
  await mailbox.take(resident.email, /last day/);
  assert.deepEqual(await remindersOf(resident), ['moveOut.notices.lastDay', 'moveOut.notices.windowOpen']);
  assert.deepEqual(await remindersOf(quick.resident), ['moveOut.notices.windowOpen']);
});

test('a stay that ends unsubmitted or returned is overdue for company and staff, until it is submitted', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(server);
  await wait(5);
  assert.equal((await contact.get(path)).overdue, false);
  await wait(1);

  const { id, overdue } = await contact.get(path);
  assert.equal(overdue, true);
  for (const reader of [contact, staff]) {
    assert.ok((await reader.get('/inbox?unread=true')).items.some((item) => item.id === id));
  }
  const own = (await resident.get('/updates')).items.find((update) => update.id === id);
  assert.deepEqual([own.link, own.params.overdue], [path, true]);
  const submitted = await submit();
  assert.deepEqual([submitted.id, submitted.overdue], [id, false]);
  assert.equal((await contact.post(`${path}/return`, { round: 1, note: 'Keys are missing' })).overdue, true);
});

test('after a room change, the first room’s move-out is overdue only from the third day', async () => {
  const { company, resident, contact, path } = await addLeavingCrew(server, { start: day(-5), end: day(30) });
  const { id: roomId } = await server.addRoom({ company });
  await staff.post(`/stays/${resident.stayId}/move`, { roomId, date: day(0) });
  assert.equal((await contact.get(path)).stay.end, day(0));

  const overdue = [];
  while (overdue.length < 3) {
    await wait(1);
    overdue.push((await contact.get(path)).overdue);
  }
  assert.deepEqual(overdue, [false, false, true]);
});

test('extending an overdue stay by a few days clears the mark', async () => {
  const { resident, contact, path } = await addLeavingCrew(server);
  await wait(6);
  await contact.patch(`/stays/${resident.stayId}`, { end: day(2) });
  const { overdue, stay } = await contact.get(path);
  assert.deepEqual([overdue, stay.status], [false, 'active']);
});

test('moving the end more than 7 days ahead withdraws an undecided move-out, and its round remains', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(server);
  const submitted = await submit();
  await contact.patch(`/stays/${resident.stayId}`, { end: day(7) });
  assert.equal((await resident.get(path)).status, 'submitted');

  await contact.patch(`/stays/${resident.stayId}`, { end: day(8) });
  const { status, stay, rounds, answers } = await resident.get(path);
  assert.deepEqual([status, stay.status, answers], ['withdrawn', 'active', []]);
  assert.deepEqual([rounds[0].decision, rounds[0].answers], ['withdrawn', submitted.answers]);
  await refused(contact.send('POST', `${path}/approve`, { round: 1 }), 409, 'round_closed');

  await wait(1);
  const again = await submit();
  assert.deepEqual([again.id, again.status, again.round], [submitted.id, 'submitted', 2]);
});

test('a move-in note stores the checklist and stands beside it for everyone, marked when it came late', async () => {
  const { resident, contact, items, path } = await addLeavingCrew(server);
  const notes = `/stays/${resident.stayId}/move-in-notes`;
  await resident.get('/home');
  await refused(resident.send('POST', notes, { itemId: items[0].id, photoKeys: [] }), 400, 'invalid_input');
  await resident.post(notes, {
    itemId: items[0].id,
    comment: 'Already stained',
    photoKeys: [await resident.upload()],
  });
  await staff.patch(`/checklist-items/${items[0].id}`, { referencePhotoKey: await staff.upload() });
  server.clock.advance(49 * HOUR);
  await resident.post(notes, { itemId: items[1].id, photoKeys: [await resident.upload()] });

  const evidence = await contact.get(path);
  assert.deepEqual(
    evidence.moveInNotes.map(({ isLate }) => isLate),
    [false, true],
  );
  assert.equal(evidence.items[0].referencePhotoKey, items[0].referencePhotoKey);
  assert.equal(evidence.stay.status, 'active');
  assert.equal((await contact.send('GET', `/media/${evidence.moveInNotes[0].photoKeys[0]}`)).status, 200);
});

test('a stay that staff close withdraws its move-out, and an answer still on its way is kept', async () => {
  const { resident, path, items, answer } = await addLeavingCrew(server);
  await answer(items[0], { round: 1 });
  await staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left without notice' });

  await answer(items[1], { round: 1, condition: 'damaged' });
  await refused(resident.send('POST', `${path}/submit`), 409, 'stay_closed');

  const { status, rounds } = await staff.get(path);
  assert.deepEqual([status, rounds[0].answers.length, rounds[0].lateNotes.length], ['withdrawn', 1, 1]);
});

test('a last night in the past makes the move-out overdue at once, and a job on Today', async () => {
  const { resident, contact, path } = await addLeavingCrew(server, { start: day(-10) });
  await contact.patch(`/stays/${resident.stayId}`, { end: day(-1) });

  const { id, overdue } = await contact.get(path);
  assert.equal(overdue, true);
  assert.ok(JSON.stringify(await staff.get('/today')).includes(id));
});
