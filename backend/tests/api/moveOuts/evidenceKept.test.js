import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '@tenant-housing/common/rules/dates';
import { evidenceRows } from '@tenant-housing/common/rules/evidence';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-05-03T08:00:00Z' });
const { staff, day, clock } = server;
after(server.stop);

const reportOf = async (path) => readPdf(await staff.get(`${path}/report.pdf`)).text;
const close = ({ stayId }) => staff.post(`/stays/${stayId}/close`, { reason: 'Left without notice' });
const extend = ({ stayId }) => staff.patch(`/stays/${stayId}`, { end: day(30) });

test('submitted damage outlasts a return and the closing of the stay, and can still become a defect', async () => {
  const { resident, contact, path, items, answer, submit } = await addLeavingCrew(server);
  await answer(items[0], { condition: 'damaged' });
  await answer(items[1], { condition: 'missing' });
  await submit();
  await contact.post(`${path}/return`, { round: 1, note: 'Look again' });
  await answer(items[0]);
  await staff.post(`${path}/defects`, { itemId: items[0].id, text: 'Mend the oven' });
  await close(resident);

  await staff.post(`${path}/defects`, { itemId: items[1].id, text: 'Find the sink' });
  assert.match(await reportOf(path), /Items answered 3 of 3 Damaged Oven Missing Sink/);
  assert.deepEqual(
    (await staff.get(path)).answers.map(({ condition }) => condition),
    ['damaged', 'missing', 'ok'],
  );
});

test('the resident’s answer leads, staff’s stands beside it, and damage in either counts', async () => {
  const { resident, path, items, answer, submit } = await addLeavingCrew(server);
  const [own, staffs] = [await resident.upload(), await staff.upload()];
  await answer(items[0], { condition: 'damaged', comment: 'Door bent', photoKeys: [staffs] }, staff);
  await answer(items[0], { comment: 'Fine', photoKeys: [own] });
  await answer(items[0], { condition: 'damaged', comment: 'Door bent', photoKeys: [own, staffs] }, staff);

  const { answers, staffAnswers } = await submit();
  const brief = ({ byName, comment, photoKeys }) => [byName, comment, photoKeys];
  assert.deepEqual([answers.length, brief(answers[0])], [3, [resident.name, 'Fine', [own]]]);
  assert.deepEqual(staffAnswers.map(brief), [[staff.name, 'Door bent', [staffs]]]);
  assert.match(await reportOf(path), /Damaged Oven/);
});

test('a third round still shows the second’s dispute, and an approval keeps its note', async () => {
  const { contact, path, items, answer, submit } = await addLeavingCrew(server);
  await submit();
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });
  await answer(items[0], { dispute: 'It was like this' });
  await submit();
  await contact.post(`${path}/return`, { round: 2, note: 'Clean it anyway' });
  await submit();

  const approved = await contact.post(`${path}/approve`, { round: 3, note: 'Thanks' });
  assert.deepEqual(
    evidenceRows(approved)[0].others.map(({ entry }) => entry.dispute),
    ['It was like this'],
  );
  assert.deepEqual([approved.rounds[2].note, approved.returnNote], ['Thanks', null]);
});

for (const [reason, shut] of Object.entries({ closed: close, extended: extend })) {
  for (const role of ['resident', 'staff']) {
    test(`a checklist that ${role} filled in offline becomes late notes when the stay was ${reason}`, async () => {
      const { resident, path, items, answer } = await addLeavingCrew(server);
      const author = role === 'staff' ? await server.addStaff() : resident;
      const queued = { round: 1, writtenAt: clock.now().toISOString() };
      clock.advance(HOUR);
      await shut(resident);

      for (const item of items) await answer(item, { ...queued, comment: `About ${item.label}` }, author);
      await refused(author.send('POST', `${path}/submit`, queued), 409, 'round_closed');

      const { rounds, stay } = await staff.get(path);
      assert.deepEqual([rounds.length, rounds[0].withdrawnFor, stay.moveOutStatus], [1, reason, null]);
      assert.match(await reportOf(path), /About Oven.*Written 3 May.*About Sink.*About Bed/);
      const told = (await author.get('/updates')).items.filter(
        ({ text }) => text === 'moveOut.notices.lateNotes',
      );
      assert.equal(told.length, 1);
    });
  }
}

test('a move-in note that arrives after the stay has closed is kept', async () => {
  const { resident, items } = await addLeavingCrew(server);
  await close(resident);
  const note = { itemId: items[0].id, photoKeys: [await resident.upload()] };
  assert.equal((await resident.post(`/stays/${resident.stayId}/move-in-notes`, note)).isLate, true);
});

test('words about an item that staff took off the checklist meanwhile are kept, with that item', async () => {
  const { resident, path, items, answer } = await addLeavingCrew(server, {
    labels: ['Oven', 'Sink', 'Bed', 'Lamp'],
  });
  const [oven, sink, bed] = items;
  for (const { id } of items) await staff.post(`/checklist-items/${id}/retire`);

  await resident.post(`/stays/${resident.stayId}/move-in-notes`, {
    itemId: oven.id,
    comment: 'Greasy on arrival',
    photoKeys: [await resident.upload()],
  });
  await answer(bed, { condition: 'damaged', comment: 'A slat broke' });
  await staff.post(`${path}/inspections`, {
    findings: [{ itemId: sink.id, condition: 'damaged', comment: 'Chipped rim' }],
  });

  const kept = (await resident.get(path)).items;
  assert.deepEqual(
    kept.map(({ label }) => label),
    ['Oven', 'Sink', 'Bed'],
  );
  const report = await reportOf(path);
  for (const words of [/Greasy on arrival/, /A slat broke/, /Chipped rim/]) assert.match(report, words);
  await close(resident);
  for (const { referencePhotoKey } of kept) await resident.get(`/media/${referencePhotoKey}`);
});

test('an item that was gone before the booking, or is another room’s, takes no words', async () => {
  const { room, items, resident } = await addLeavingCrew(server);
  const elsewhere = (await addLeavingCrew(server)).items[0];
  await close(resident);
  await staff.post(`/checklist-items/${items[0].id}/retire`);
  const next = await server.addResident(room, { start: day(0), end: day(5) });
  await staff.post(`/checklist-items/${elsewhere.id}/retire`);

  for (const { id } of [items[0], elsewhere]) {
    const address = `/stays/${next.stayId}/move-out/answers/${id}`;
    await refused(next.send('PUT', address, { condition: 'ok' }), 404, 'not_found');
  }
});

test('a round keeps the name and the dates that it was submitted under, until the person is erased', async () => {
  const { resident, path, submit } = await addLeavingCrew(server, { name: 'Ewa Nowak' });
  await submit();
  await staff.patch(`/users/${resident.id}`, { name: 'Ewa Kowalska' });
  await extend(resident);
  const [round] = (await staff.get(path)).rounds;
  assert.deepEqual([round.submittedByName, round.stayEnd], ['Ewa Nowak', day(5)]);

  await close(resident);
  await staff.post(`/users/${resident.id}/erase`);
  assert.doesNotMatch(await reportOf(path), /Ewa/);
});

test('photos that arrive after the checklist was stored fill its empty slots, once', async () => {
  const { room, resident } = await server.addCrew({ start: day(0) });
  const add = (label) => staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label });
  const [bed, lamp] = [await add('Bed'), await add('Lamp')];
  const photograph = async (item, takenAt) =>
    (await staff.patch(`/checklist-items/${item.id}`, { referencePhotoKey: await staff.upload(), takenAt }))
      .referencePhotoKey;
  const tappedAt = clock.now().toISOString();
  await resident.post(`/stays/${resident.stayId}/move-in-notes`, {
    itemId: bed.id,
    photoKeys: [await resident.upload()],
  });
  clock.advance(DAY);

  const [queued, later] = [await photograph(bed, tappedAt), await photograph(lamp)];
  await photograph(lamp, tappedAt);

  const { items } = await resident.get(`/stays/${resident.stayId}/move-out`);
  assert.deepEqual(
    items.map((item) => [item.referencePhotoKey, item.takenAfterMoveIn]),
    [
      [queued, false],
      [later, true],
    ],
  );
  await resident.get(`/media/${queued}`);
});

test('opening a move-out early stores no checklist, keeps the move-in check, and can be taken back', async () => {
  const { room, resident } = await server.addCrew({ start: day(1), end: day(40) });
  const path = `/stays/${resident.stayId}/move-out`;
  await staff.post(`${path}/start`);
  const bed = await staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label: 'Bed' });
  clock.advance(DAY);

  const { stays, pending } = await resident.get('/home');
  assert.deepEqual([stays[0].moveOut.total, pending.map(({ type }) => type)], [1, ['move_in', 'move_out']]);
  const shut = await staff.post(`${path}/cancel`);
  assert.deepEqual([shut.stay.status, shut.round, shut.items.length], ['active', 1, 1]);

  await staff.post(`${path}/start`);
  await resident.put(`${path}/answers/${bed.id}`, { condition: 'damaged' });
  const { stay, rounds } = await staff.post(`${path}/cancel`);
  assert.deepEqual(
    [stay.status, rounds[0].withdrawnFor, rounds[0].answers.length],
    ['active', 'cancelled', 1],
  );
  await refused(staff.send('POST', `${path}/cancel`), 409, 'status_not_allowed');
});
