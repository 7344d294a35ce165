import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@tenant-housing/common/rules/dates';
import { addHousedCrew } from '../../support/home.js';
import { startMailbox } from '../../support/mailbox.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
const { staff, day, db } = server;
after(() => server.stop().finally(mailbox.stop));

const TYPED = 'Door 482916, street 7351#, Wi-Fi blue-harbour-88';
const MASKED = 'Door •••, street •••, Wi-Fi •••';
const ANY_CODE = /482916|7351#|harbour/;

const comment = (who, { id }, text) => who.post(`/cases/${id}/events`, { comment: text });
const lastComment = async (who, { id }) =>
  (await who.get(`/cases/${id}`)).events.findLast((event) => event.comment).comment;
const found = async (who, q) =>
  (await who.get(`/inbox?${new URLSearchParams({ q })}`)).items.map(({ id }) => id);

test('no typed code reaches a contact, by any text or outlet, while the others read it as typed', async () => {
  const { resident, contact, room, items, path, answer, submit } = await addHousedCrew(server, 0, 5);
  const stay = `/stays/${resident.stayId}`;
  const defect = await server.addDefect(resident, { text: TYPED, location: '482916' });
  const request = await resident.post('/service-requests', { roomId: room.id, type: 'keys', note: TYPED });
  const extension = await resident.post(`${stay}/extensions`, { requestedEnd: day(9), note: TYPED });
  for (const who of [resident, staff]) await comment(who, defect, TYPED);
  await staff.put(`${stay}/note`, { note: TYPED });
  await resident.post(`${stay}/move-in-notes`, {
    itemId: items[0].id,
    comment: TYPED,
    photoKeys: [await resident.upload()],
  });
  await answer(items[0], { condition: 'damaged', comment: TYPED });
  await submit();
  const findings = [{ itemId: items[1].id, condition: 'damaged', comment: TYPED }];
  const [finding] = (await staff.post(`${path}/inspections`, { comment: TYPED, findings })).findings;
  await resident.post(`${path}/findings/${finding.id}/responses`, { agrees: false, comment: TYPED });
  await staff.post(`${path}/findings/${finding.id}/withdraw`, { reason: TYPED });
  const enquiry = await contact.post('/enquiries', { text: 'How do my people get in?' });
  const stairs = await server.addDefect(contact, { propertyId: room.propertyId });
  for (const record of [enquiry, stairs]) await comment(staff, record, TYPED);
  server.clock.advance(2 * MINUTE);
  await server.sweep();

  for (const address of [
    ...['/inbox', '/inbox/export.csv', '/defects', `/defects/${defect.id}`, `/cases/${defect.id}`],
    ...[`/cases/${enquiry.id}`, `/cases/${stairs.id}`],
    ...['/service-requests', `/service-requests/${request.id}`, `/cases/${extension.id}`],
    ...[stay, '/portfolio/rooms', '/portfolio/rooms.csv', `/portfolio/rooms/${room.id}/cases`, path],
  ]) {
    const reply = await contact.get(address);
    const text = Buffer.isBuffer(reply) ? String(reply) : JSON.stringify(reply);
    assert.doesNotMatch(text, ANY_CODE, address);
    assert.ok(text.includes(MASKED), address);
  }
  const report = readPdf(await contact.get(`${path}/report.pdf`)).text;
  assert.ok(report.includes(MASKED));
  await mailbox.take(contact.email, /Room|room/);
  const told = [report, await contact.get('/updates'), mailbox.to(contact.email).map(({ text }) => text)];
  told.push(await contact.post(`${path}/return`, { round: 1, note: 'Clean the oven' }));
  assert.doesNotMatch(JSON.stringify(told), ANY_CODE);
  for (const who of [resident, staff]) assert.equal(await lastComment(who, defect), TYPED);
});

test('a code is masked however it is spaced or cased, and not inside a longer number', async () => {
  const { resident, contact } = await addHousedCrew(server);
  const defect = await server.addDefect(resident);
  await comment(staff, defect, 'Try 48 29 16, 482-916# or *7351, then Blue Harbour 88. Order 173512.');
  assert.equal(await lastComment(contact, defect), 'Try •••, ••• or •••, then •••. Order 173512.');
});

test('only codes that the author was given are masked, so nobody can test a guess', async () => {
  const { resident, contact, room } = await addHousedCrew(server);
  const next = await server.addResident(room, { start: day(11), end: day(20) });
  const [own, early] = [await server.addDefect(resident), await server.addDefect(next)];
  const asContactReads = (who, record, text) =>
    comment(who, record, text).then(() => lastComment(contact, record));

  assert.equal(await asContactReads(contact, own, TYPED), TYPED);
  assert.equal(await asContactReads(next, early, TYPED), TYPED);
  await contact.put(`/stays/${resident.stayId}/note`, { note: TYPED });
  assert.equal((await contact.get(`/stays/${resident.stayId}`)).note, TYPED);
  const guess = await server.addDefect(contact, { roomId: room.id, text: TYPED });
  assert.equal((await contact.get('/inbox')).items[0].text, TYPED);
  assert.ok((await found(contact, '482916')).includes(guess.id));

  await staff.post(`/stays/${resident.stayId}/close`, { reason: 'Gone' });
  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: '905511' });
  await staff.patch(`/properties/${room.propertyId}/facts`, { entranceCode: '2468' });
  assert.equal(await asContactReads(resident, own, '482916 7351 905511 2468'), '••• ••• 905511 2468');
  assert.equal(await asContactReads(staff, own, '482916 7351 905511 2468'), '••• ••• ••• •••');
});

test('a note that staff wrote stays masked when a contact moves the resident to another house', async () => {
  const { resident, contact, company } = await addHousedCrew(server);
  await staff.put(`/stays/${resident.stayId}/note`, { note: TYPED });
  const { id: roomId } = await server.addRoom({ company, doorCode: '111222' });
  const { id } = await contact.post(`/stays/${resident.stayId}/move`, { roomId, date: day(2) });
  assert.equal((await contact.get(`/stays/${id}`)).note, MASKED);
});

test('a contact finds a text by its words but by no part of a code, even one set later or typed before an upgrade', async () => {
  const { resident, contact, room } = await addHousedCrew(server);
  const defect = await server.addDefect(resident, { text: '482916 jams, blue-harbour-88 too' });
  await comment(staff, defect, 'Use 7351# meanwhile');
  await server.addDefect(staff, { roomId: room.id, text: 'Soon 660044' });
  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: '660044' });
  async function assertHidden() {
    for (const q of ['482916', '8291', '482916 jams', 'harbour', '7351', '660044'])
      assert.deepEqual(await found(contact, q), [], q);
    assert.deepEqual(await found(contact, 'jams'), [defect.id]);
  }
  await assertHidden();
  assert.deepEqual(await found(staff, '482916 jams'), [defect.id]);

  await server.runtime.database.transact(async (writing) => {
    await writing.deleteFrom('maskedTexts').execute();
    await writing.insertInto('installation').values({ key: 'textsAwaitMasking', value: '' }).execute();
  });
  await server.sweep();
  await assertHidden();
  assert.equal(
    (await db.selectFrom('cases').select('text').where('id', '=', defect.id).execute())[0].text,
    defect.text,
  );
});

test('a block’s note stays with staff when the room goes to another company', async () => {
  const [first, second] = [await server.addCompany(), await server.addCompany()];
  const [room, contact] = [await server.addRoom({ company: first }), await server.addContact(second)];
  const block = await staff.post(`/rooms/${room.id}/blocks`, { start: day(0), end: day(9), note: 'Bedbugs' });

  await staff.patch(`/rooms/${room.id}`, { contractCompanyId: second.id });

  const ofRoom = `?propertyId=${room.propertyId}`;
  for (const address of [
    `/stays/${block.id}`,
    `/portfolio/rooms${ofRoom}`,
    `/portfolio/rooms.csv${ofRoom}`,
  ]) {
    const reads = async (who) =>
      [await who.get(address)].some((reply) => `${reply}${JSON.stringify(reply)}`.includes('Bedbugs'));
    assert.deepEqual([await reads(contact), await reads(staff)], [false, true], address);
  }
});

test('a code in the reason for closing a stay is masked in its history', async () => {
  const { resident, contact, company } = await addHousedCrew(server);
  const { id: roomId } = await server.addRoom({ company, doorCode: '111222' });
  const planned = await contact.post(`/stays/${resident.stayId}/move`, { roomId, date: day(5) });
  await staff.post(`/stays/${resident.stayId}/close`, { reason: TYPED });
  const reasonFor = async (who) => (await who.get(`/stays/${resident.stayId}`)).history.at(-1).details.note;
  assert.deepEqual([await reasonFor(contact), await reasonFor(staff)], [MASKED, TYPED]);
  assert.doesNotMatch(JSON.stringify(await contact.get(`/stays/${planned.id}`)), ANY_CODE);
});

test('a code in a project reaches no contact, also after a move or when it is set later', async () => {
  const { resident, contact, company, room } = await addHousedCrew(server);
  const stay = `/stays/${resident.stayId}`;
  await staff.patch(stay, { project: 'Dock 482916' });
  const edit = { project: 'Pier 482916 660044', base: { project: 'Dock 482916' } };
  assert.equal((await staff.patch(stay, edit)).project, edit.project);
  const next = await server.addResident(room, { start: day(11), end: day(20), project: 'Pier 7351#' });
  await contact.post(`/stays/${next.stayId}/replace`, { name: 'Ola Lis', language: 'pl' });
  const guesser = await server.addResident(room, { start: day(50), end: day(60) });
  await contact.patch(`/stays/${guesser.stayId}`, { project: 'Guess 905511' });
  for (const doorCode of ['905511', '660044']) await staff.put(`/rooms/${room.id}/door-code`, { doorCode });
  const { id: roomId } = await server.addRoom({ company, doorCode: '111222' });
  await contact.post(`${stay}/move`, { roomId, date: day(2) });

  for (const address of [
    ...[stay, '/projects', '/portfolio/rooms', '/portfolio/rooms.csv', '/portfolio/people'],
    ...['/portfolio/arrivals', `/portfolio/nights?from=${day(0)}&to=${day(20)}&by=project`],
  ]) {
    const reply = await contact.get(address);
    const text = Buffer.isBuffer(reply) ? String(reply) : JSON.stringify(reply);
    assert.doesNotMatch(text, /482916|7351#|660044/, address);
    assert.ok(text.includes('Pier •••'), address);
  }
  assert.deepEqual((await contact.get('/portfolio/rooms?q=482916')).items, []);
  assert.equal((await contact.get(`/stays/${guesser.stayId}`)).project, 'Guess 905511');
  assert.equal((await staff.get(stay)).project, edit.project);
});

test('a company’s note and project do not follow a resident into another company’s room', async () => {
  const [one, other] = [await server.addCrew(), await server.addCrew()];
  const stay = `/stays/${one.resident.stayId}`;
  await one.contact.put(`${stay}/note`, { note: 'On probation' });
  await one.contact.patch(stay, { project: 'Tender' });
  const { id: roomId } = await server.addRoom({ company: other.company });

  const moved = await staff.post(`${stay}/move`, { roomId, date: day(5) });
  const stayIds = [one.resident.stayId, other.resident.stayId];
  const [swapped] = (await staff.post('/stay-swaps', { stayIds, date: day(2) })).items;

  for (const { id } of [moved, swapped]) {
    const { note, project } = await other.contact.get(`/stays/${id}`);
    assert.deepEqual([note, project], [null, null]);
  }
});

test('a case gives a contact the phone number of their own people alone', async () => {
  const { resident, contact, room } = await server.addCrew({ phone: '+48 600 700 800' });
  const caretaker = await server.addStaff({ phone: '+45 20 30 40 50' });
  const cases = [await server.addDefect(resident), await server.addDefect(caretaker, { roomId: room.id })];
  const phonesFor = (who) =>
    Promise.all(cases.map(async ({ id }) => (await who.get(`/cases/${id}`)).reporterPhone));
  assert.deepEqual(await phonesFor(contact), ['+48 600 700 800', null]);

  await staff.patch(`/users/${resident.id}`, { companyId: null });

  assert.deepEqual(await phonesFor(contact), [null, null]);
  assert.deepEqual(await phonesFor(staff), ['+48 600 700 800', '+45 20 30 40 50']);
});

test('a code that staff announce in a case with no room, and set later, cannot be searched for', async () => {
  const { contact, room } = await addHousedCrew(server);
  const enquiry = await contact.post('/enquiries', { text: 'How do my people get in?' });
  const stairs = await server.addDefect(contact, { propertyId: room.propertyId });
  for (const record of [enquiry, stairs]) await comment(staff, record, 'Soon 660044, and 246813 outside');

  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: '660044' });
  assert.deepEqual(await found(contact, '660044'), []);
  await staff.patch(`/properties/${room.propertyId}/facts`, { entranceCode: '246813' });
  assert.deepEqual(await found(contact, '246813'), []);
  assert.equal((await found(contact, 'outside')).length, 2);
});

test('a code in a note stays masked wherever the note goes, whatever becomes of the first', async () => {
  const { resident, contact, company } = await addHousedCrew(server, 2, 20);
  const stay = `/stays/${resident.stayId}`;
  const noteOf = async ({ id }) => (await contact.get(`/stays/${id}`)).note;
  await staff.put(`${stay}/note`, { note: TYPED });
  const { id: roomId } = await server.addRoom({ company, doorCode: '111222' });
  const second = await contact.post(`${stay}/move`, { roomId, date: day(5) });

  await contact.put(`${stay}/note`, { note: 'Guess 482916' });
  assert.equal(await noteOf(second), MASKED);
  assert.equal((await contact.get(`/portfolio/rooms/${roomId}`)).stays[0].note, MASKED);

  const { id } = await contact.post(`${stay}/replace`, { name: 'Ola Lis', language: 'pl' });
  const { booking } = await contact.get(`/stays/${id}`);
  assert.deepEqual(await Promise.all(booking.map(noteOf)), ['Guess 482916', MASKED]);
});

test('a code in an enquiry stays masked after the company has given the room up', async () => {
  const company = await server.addCompany();
  const [room, contact] = [await server.addRoom({ company }), await server.addContact(company)];
  const enquiry = await contact.post('/enquiries', { text: 'How do my people get in?' });
  await comment(staff, enquiry, 'With 482916');
  await staff.patch(`/rooms/${room.id}`, { contractCompanyId: null });
  assert.equal(await lastComment(contact, enquiry), 'With •••');
});

test('a code that a house notice announces is masked once it is set, also for those yet to arrive', async () => {
  const { resident, contact, room } = await addHousedCrew(server, -5, 1);
  const coming = await server.addResident(room, { start: day(3), end: day(9) });
  const notice = { kind: 'other', text: 'New street code: 246813', start: day(0), end: day(7) };
  await staff.post(`/properties/${room.propertyId}/notices`, notice);

  await staff.patch(`/properties/${room.propertyId}/facts`, { entranceCode: '246813' });

  const read = async (who) => (await who.get('/house-notices')).items[0].text;
  assert.deepEqual(await Promise.all([resident, coming, contact].map(read)), [
    notice.text,
    'New street code: •••',
    'New street code: •••',
  ]);
});
