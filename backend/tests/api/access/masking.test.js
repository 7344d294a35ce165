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
