import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff, day } = server;
after(server.stop);

const setColumns = (table, match, columns) =>
  server.runtime.database.transact((db) =>
    db
      .updateTable(table)
      .set(columns)
      .where((eb) => eb.and(match))
      .execute(),
  );

const caseOf = ({ stayId }) =>
  server.db
    .selectFrom('cases')
    .selectAll()
    .where('stayId', '=', stayId)
    .where('type', '=', 'move_out')
    .executeTakeFirst();

test('a resident can start 7 days before the end, and earlier only once staff have started', async () => {
  const onTime = await addLeavingCrew(server, { end: day(7) });
  await onTime.answer(onTime.items[0]);
  assert.equal((await onTime.resident.get(onTime.path)).stay.status, 'moving_out');

  const { resident, path, items, answer } = await addLeavingCrew(server, { end: day(8) });
  const tooEarly = resident.send('PUT', `${path}/answers/${items[0].id}`, { condition: 'ok' });
  assert.equal((await refused(tooEarly, 409, 'move_out_not_open')).details.date, day(1));
  const untouched = await resident.get(path);
  assert.deepEqual([untouched.status, untouched.round, untouched.items.length], ['draft', 1, 3]);

  await staff.post(`${path}/start`);
  await answer(items[0]);
  assert.equal((await resident.get('/updates')).items[0].text, 'moveOut.notices.started');
});

test('staff fill one in at any time, keeping the photos that the resident added', async () => {
  const { resident, path, items, answer } = await addLeavingCrew(server, { end: day(60) });
  await answer(items[1], {}, staff);
  const photoKeys = [await resident.upload()];
  await answer(items[0], { photoKeys });
  await answer(items[0], { condition: 'damaged', photoKeys }, staff);
  await answer(items[2], {}, staff);

  const { rounds } = await staff.post(`${path}/submit`);
  assert.equal(rounds[0].submittedByName, staff.name);
  assert.deepEqual(rounds[0].answers.find(({ itemId }) => itemId === items[0].id).photoKeys, photoKeys);
});

test('answering makes nothing unread, and Submit needs every item but no photo or comment', async () => {
  const { resident, contact, path, items, answer, submit } = await addLeavingCrew(server);
  await answer(items[0], { condition: 'damaged' });
  await refused(resident.send('POST', `${path}/submit`), 409, 'move_out_incomplete');
  assert.deepEqual(await contact.get('/inbox/unread'), { unread: 0 });

  const submitted = await submit({ leavesAt: day(2) });
  assert.deepEqual([submitted.status, submitted.round, submitted.leavesAt], ['submitted', 1, day(2)]);
  assert.deepEqual(await contact.get('/inbox/unread'), { unread: 1 });
  const { itemCount, exceptionCount, round } = await caseOf(resident);
  assert.deepEqual({ itemCount, exceptionCount, round }, { itemCount: 3, exceptionCount: 1, round: 1 });
});

test('a room without a checklist can still be handed back', async () => {
  const { resident, contact, path } = await addLeavingCrew(server, { labels: [] });
  await resident.post(`${path}/submit`);
  await contact.post(`${path}/return`, { round: 1, note: 'Keys are missing' });
  assert.equal((await resident.post(`${path}/submit`)).round, 2);
});

test('a returned move-out keeps its answers, and a second round leaves the first as it was', async () => {
  const { resident, contact, path, items, answer, submit } = await addLeavingCrew(server);
  const [oven] = items;
  await answer(oven, { condition: 'damaged', comment: 'A stain', photoKeys: [await resident.upload()] });
  await submit();
  await refused(contact.send('POST', `${path}/return`, { round: 1, note: 'No' }), 400, 'invalid_input');
  await refused(
    contact.send('POST', `${path}/return`, { round: 1, note: 'Not this one', flaggedItemIds: [contact.id] }),
    400,
    'invalid_input',
  );
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned', flaggedItemIds: [oven.id] });

  const returned = await resident.get(path);
  assert.deepEqual(
    [returned.status, returned.round, returned.returnNote],
    ['returned', 2, 'Oven not cleaned'],
  );
  assert.deepEqual([returned.answers.length, returned.rounds[0].flaggedItemIds], [3, [oven.id]]);

  await answer(oven, { round: 2, dispute: 'It was like this', photoKeys: [await resident.upload()] });
  await resident.post(`${path}/submit`, { round: 2 });
  const { rounds } = await contact.get(path);
  assert.deepEqual(rounds[0], returned.rounds[0]);
  assert.equal(rounds[1].answers.find(({ itemId }) => itemId === oven.id).dispute, 'It was like this');
  assert.equal((await caseOf(resident)).exceptionCount, 1);
});

test('a submit for a past round is refused, and an answer for one is kept on it as a late note', async () => {
  const { resident, contact, path, items, answer, submit } = await addLeavingCrew(server);
  const submitted = await submit();
  await refused(
    resident.send('PUT', `${path}/answers/${items[0].id}`, { condition: 'missing' }),
    409,
    'round_closed',
  );
  await contact.post(`${path}/return`, { round: 1, note: 'Look again' });
  await refused(resident.send('POST', `${path}/submit`, { round: 1 }), 409, 'round_closed');
  await refused(
    resident.send('PUT', `${path}/answers/${items[0].id}`, { round: 3, condition: 'ok' }),
    409,
    'status_not_allowed',
  );

  await answer(items[0], { round: 1, condition: 'missing', comment: 'From my other phone' });

  const { rounds, answers } = await contact.get(path);
  assert.deepEqual(rounds[0].answers, submitted.answers);
  assert.deepEqual(
    rounds[0].lateNotes.map(({ comment }) => comment),
    ['From my other phone'],
  );
  assert.ok(answers.every(({ condition }) => condition === 'ok'));
});

test('a repeated answer or submit changes nothing', async () => {
  const { resident, path, items, answer, submit } = await addLeavingCrew(server);
  await answer(items[0], { clientId: 'first', condition: 'damaged' });
  await answer(items[0], { condition: 'missing' });
  await answer(items[0], { clientId: 'first', condition: 'damaged' });
  await submit({ clientId: 'submit' });

  const again = await resident.post(`${path}/submit`, { clientId: 'submit' });
  assert.deepEqual(
    [again.rounds.length, again.answers.length, again.answers[0].condition],
    [1, 3, 'missing'],
  );
});

test('approval closes the stay, and the resident keeps the evidence with its photos', async () => {
  const { resident, contact, path, items, submit } = await addLeavingCrew(server);
  await submit();
  await contact.post(`${path}/approve`, { round: 1 });

  const { status, stay, rounds } = await resident.get(path);
  assert.deepEqual([status, stay.status, rounds[0].decidedByName], ['approved', 'closed', contact.name]);
  assert.equal((await resident.send('GET', `/media/${items[0].referencePhotoKey}`)).status, 200);
});

test('of two deciders the first wins, and the second is told who decided what', async () => {
  const { company, contact, path, submit } = await addLeavingCrew(server);
  const colleague = await server.addContact(company);
  await submit();

  const [approval, giveBack] = await Promise.all([
    contact.send('POST', `${path}/approve`, { round: 1 }),
    colleague.send('POST', `${path}/return`, { round: 1, note: 'Oven not cleaned' }),
  ]);

  const [loser, winner, error] =
    approval.status === 409
      ? [approval, colleague, 'already_returned']
      : [giveBack, contact, 'already_approved'];
  assert.deepEqual([approval.status, giveBack.status].sort(), [200, 409]);
  assert.equal((await refused(loser, 409, error)).details.name, winner.name);
});

test('the company decides, and staff only when there is none or it has no active contact', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(server);
  await refused(contact.send('POST', `${path}/approve`, { round: 1 }), 409, 'status_not_allowed');
  await submit();
  await refused(staff.send('POST', `${path}/approve`, { round: 1 }), 403, 'forbidden');
  await refused(resident.send('POST', `${path}/approve`, { round: 1 }), 403, 'forbidden');
  assert.deepEqual([(await contact.get(path)).canDecide, (await staff.get(path)).canDecide], [true, false]);

  await setColumns('users', { id: contact.id }, { deactivatedAt: server.clock.now().toISOString() });
  await staff.post(`${path}/approve`, { round: 1 });

  const lodger = await server.addResident(await server.addRoom(), { end: day(1) });
  await lodger.post(`/stays/${lodger.stayId}/move-out/submit`);
  assert.equal(
    (await staff.post(`/stays/${lodger.stayId}/move-out/approve`, { round: 1 })).status,
    'approved',
  );
});

test('a decision made with a code that staff handed out names the issuer', async () => {
  const { contact, path, submit } = await addLeavingCrew(server);
  await setColumns('sessions', { userId: contact.id }, { issuedBy: staff.id });
  await submit();
  assert.equal((await contact.post(`${path}/approve`, { round: 1 })).rounds[0].issuedByName, staff.name);
});

test('a neighbour and another company see nothing of it, and cannot lend it their photos', async () => {
  const { resident, path, items, answer, submit } = await addLeavingCrew(server);
  const others = await server.addCrew();
  const photo = await resident.upload();
  await answer(items[0], { photoKeys: [photo] });
  const borrowed = { condition: 'ok', photoKeys: [await others.resident.upload()] };
  await refused(resident.send('PUT', `${path}/answers/${items[1].id}`, borrowed), 400, 'unknown_photo');
  await refused(others.resident.send('PUT', `${path}/answers/${items[1].id}`, borrowed), 404, 'not_found');
  await submit();

  for (const stranger of [others.resident, others.contact]) {
    await refused(stranger.send('GET', path), 404, 'not_found');
    await refused(stranger.send('GET', `/media/${photo}`), 404, 'not_found');
  }
  await refused(others.contact.send('POST', `${path}/approve`, { round: 1 }), 404, 'not_found');
});

test('once an item is answered, a retake, a new or retired item and an applied template change no evidence', async () => {
  const { resident, room, path, items, answer } = await addLeavingCrew(server);
  await answer(items[0]);
  const before = await resident.get(path);

  await staff.patch(`/checklist-items/${items[0].id}`, { referencePhotoKey: await staff.upload() });
  await staff.post(`/checklist-items/${items[1].id}/retire`);
  const template = await staff.post('/checklist-templates', {
    name: 'Studio',
    items: [{ area: 'Hall', label: 'Mat' }],
  });
  await staff.post(`/checklist-templates/${template.id}/apply`, { roomIds: [room.id] });
  await staff.put(`/checklist-templates/${template.id}`, {
    name: 'Studio',
    items: [{ area: 'Hall', label: 'Rug' }],
  });

  assert.deepEqual(await resident.get(path), before);
});

test('an inspection after approval reaches contact and resident, and leaves the decision alone', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(server);
  await submit();
  const approved = await contact.post(`${path}/approve`, { round: 1 });
  const photoKeys = [await staff.upload()];

  await staff.post(`${path}/inspections`, { comment: 'Scratch behind the bed', photoKeys });

  for (const reader of [resident, contact]) {
    const { status, rounds, inspections } = await reader.get(path);
    assert.deepEqual([status, rounds, inspections[0].byName], ['approved', approved.rounds, staff.name]);
    assert.equal((await reader.send('GET', `/media/${photoKeys[0]}`)).status, 200);
  }
  assert.ok((await resident.get('/updates')).items.some(({ unread, link }) => unread && link === path));
  assert.equal((await contact.get('/inbox?unread=true')).items[0].id, approved.id);
});

test('an inspection before any submit reaches them too', async () => {
  const { resident, contact, path } = await addLeavingCrew(server);
  await staff.post(`${path}/inspections`, { comment: 'All in order so far' });
  for (const reader of [resident, contact]) {
    assert.equal((await reader.get('/updates')).items[0].text, 'moveOut.notices.inspected');
  }
});

test('staff turn a damaged item into one defect that keeps its photos', async () => {
  const { resident, path, items, answer, submit } = await addLeavingCrew(server);
  const photoKeys = [await resident.upload()];
  await answer(items[0], { condition: 'damaged', photoKeys });
  await submit();

  const defect = await staff.post(`${path}/defects`, { itemId: items[0].id, text: 'Oven door stained' });
  const again = await staff.post(`${path}/defects`, { itemId: items[0].id, text: 'Oven door stained' });

  assert.deepEqual([defect.photoKeys, defect.location, again.id], [photoKeys, 'Kitchen', defect.id]);
  await refused(
    staff.send('POST', `${path}/defects`, { itemId: items[1].id, text: 'Sink' }),
    409,
    'status_not_allowed',
  );
});
