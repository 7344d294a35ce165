import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startMailbox } from '../../support/mailbox.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const MONDAY = '2027-03-01T10:00:00Z';

// Mail to an address that starts with `slow` hangs until it is let go.
let slowMail = Promise.resolve();
const mailbox = await startMailbox({
  onRcptTo: ({ address }, _, done) => (address.startsWith('slow') ? slowMail.then(() => done()) : done()),
});
const server = await startServer({
  at: MONDAY,
  environment: { SMTP_URL: mailbox.url, OPERATOR_NAME: 'Kyst & "Bo"' },
});
const { staff, day } = server;
beforeEach(() => server.clock.set(MONDAY));
after(() => server.stop().finally(mailbox.stop));

const post = ({ propertyId }, fields) =>
  staff.post(`/properties/${propertyId}/notices`, { kind: 'water', start: day(1), end: day(1), ...fields });
const onHomeOf = async (resident) => (await resident.get('/home')).notices.map(({ id }) => id);

async function subjectsTo({ email }) {
  await server.runtime.mailer.deliver();
  return mailbox
    .to(email)
    .map(({ subject }) => subject)
    .filter((subject) => subject.includes('No water'));
}

test('a notice reaches those who live there or arrive while it lasts, and ends by itself', async () => {
  const { room, resident, contact } = await server.addCrew();
  const neighbour = async (fields) =>
    server.addResident(await server.addRoom({ propertyId: room.propertyId }), fields);
  const arriving = await neighbour({ start: day(1) });
  const unmailed = await neighbour();
  await unmailed.patch('/me', { wantsMail: false });
  const elsewhere = await server.addCrew();
  const outsiders = [
    await neighbour({ start: day(2) }),
    await neighbour({ end: day(-1) }),
    elsewhere.resident,
  ];
  const listener = await arriving.listen();

  const notice = await post(room, { startTime: '9', endTime: '12.00' });

  await listener.hears({ kind: 'house_notice', id: notice.id });
  for (const reader of [resident, arriving, unmailed]) assert.deepEqual(await onHomeOf(reader), [notice.id]);
  for (const reader of [resident, arriving, contact])
    assert.deepEqual(await subjectsTo(reader), ['No water · Tue 2 Mar, 09:00–12:00']);
  for (const other of [...outsiders, elsewhere.contact])
    assert.deepEqual((await other.get('/house-notices')).items, []);
  for (const other of [...outsiders, elsewhere.contact, unmailed])
    assert.deepEqual(await subjectsTo(other), []);

  server.clock.set('2027-03-02T11:58:00+01:00');
  assert.deepEqual(await onHomeOf(resident), [notice.id]);
  server.clock.set('2027-03-02T12:00:00+01:00');
  assert.deepEqual(await onHomeOf(resident), []);
});

test('one notice to several properties is one mail, which names the reader’s own and holds no code', async () => {
  const [one, other] = [await server.addCrew(), await server.addCrew()];
  const second = await server.addRoom({ company: one.company });
  await staff.patch(`/properties/${other.room.propertyId}/facts`, { entranceCode: '7351' });
  const propertyIds = [one.room, second, other.room].map(({ propertyId }) => propertyId);
  await staff.post('/house-notices', {
    propertyIds,
    kind: 'water',
    text: 'Shower next door: 7351',
    start: day(0),
    end: day(1),
  });

  const [seen, ...more] = (await one.contact.get('/house-notices')).items;
  assert.deepEqual([seen.text, more], ['Shower next door: •••', []]);
  assert.deepEqual(
    seen.properties.map(({ id }) => id),
    propertyIds.slice(0, 2),
  );
  assert.equal((await one.resident.get('/home')).notices[0].text, 'Shower next door: 7351');
  assert.deepEqual(await subjectsTo(one.contact), ['No water · Mon 1 Mar – Tue 2 Mar']);
  const { text } = await mailbox.take(one.resident.email, /No water/);
  assert.ok(text.includes(`\n${one.room.propertyName}\n\nShower next door: •••\n`), text);
});

test('a change and an early end are mailed once, and a stale or spoiled change is refused', async () => {
  const { room, resident } = await server.addCrew();
  const path = `/house-notices/${(await post(room)).id}`;
  const refusal = async (change) =>
    (await staff.send('PATCH', path, { ...change, clientId: crypto.randomUUID() })).body;
  await subjectsTo(resident);

  for (let tap = 0; tap < 2; tap++) {
    await staff.patch(path, { endTime: '14:00', base: { endTime: null } });
    await subjectsTo(resident);
  }
  assert.equal((await refusal({ endTime: '15:00', base: { endTime: null } })).error, 'changed_meanwhile');
  assert.deepEqual((await refusal({ startTime: '15:00' })).fields, { endTime: { code: 'end_before_start' } });
  assert.deepEqual((await refusal({ startTime: '25:00' })).fields, { startTime: { code: 'bad_time' } });
  assert.deepEqual((await refusal({ kind: 'other' })).fields, { text: { code: 'required' } });
  for (let tap = 0; tap < 2; tap++) await staff.post(`${path}/end`);

  assert.equal((await refusal({ end: day(5) })).error, 'notice_ended');
  assert.deepEqual(await onHomeOf(resident), []);
  assert.deepEqual(await subjectsTo(resident), [
    'No water · Tue 2 Mar',
    'Changed: No water · Tue 2 Mar, until 14:00',
    'No longer applies: No water · Tue 2 Mar, until 14:00',
  ]);
});

test('notices that wait hold up no other mail, and are not sent once they are over', async () => {
  const [{ id: propertyId }, last] = [await server.addProperty(), await server.addCrew()];
  for (let index = 0; index < 12; index++) {
    await server.addResident(await server.addRoom({ propertyId }), { email: `slow${index}@example.com` });
  }
  await server.runtime.mailer.deliver();
  let letGo;
  slowMail = new Promise((resolve) => (letGo = resolve));

  await post({ propertyId }, { end: day(9) });
  await post(last.room, { start: day(0), end: day(0), endTime: '11:30' });
  await staff.post(`/house-notices/${(await post(last.room)).id}/end`);
  await server.nobody.post('/auth/code', { email: last.resident.email });
  await staff.post('/invites', { name: 'Ana Pop', email: 'ana@example.com', language: 'en' });
  await mailbox.take(last.resident.email, /Your sign-in code is/);
  await mailbox.take('ana@example.com');

  server.clock.set('2027-03-01T11:31:00+01:00');
  letGo();
  assert.deepEqual(await subjectsTo(last.resident), []);
  assert.equal((await subjectsTo({ email: 'slow11@example.com' })).length, 1);
});

test('an invite and a PDF name the operator, and the invite says who booked what', async () => {
  const company = await server.addCompany('Nordvind');
  const contact = await server.addContact(company, { name: 'Mette Lund' });
  const { id: propertyId } = await server.addProperty({ name: 'Havnehuset' });
  await staff.patch(`/properties/${propertyId}/facts`, { address: 'Havnegade 14, Esbjerg' });
  const room = await server.addRoom({ company, propertyId, label: '101' });
  const person = { name: 'Ivo Marin', email: 'ivo@example.com', language: 'en' };
  const { stayId } = await contact.post('/invites', {
    ...person,
    roomId: room.id,
    start: day(7),
    end: day(20),
  });

  const { text, headers } = await mailbox.take(person.email);
  assert.equal(headers.get('from').value[0].name, 'Kyst & "Bo"');
  assert.deepEqual(text.split('\n\n').slice(1, 3), [
    'Mette Lund (Nordvind) has booked room 101 at Havnehuset for you, from 8 Mar 2027 to 21 Mar 2027.',
    'Address: Havnegade 14, Esbjerg\nCompany: Nordvind',
  ]);
  assert.match(text, /Kyst & "Bo" runs the house\..* There is no password\./);
  assert.match((await mailbox.take(contact.email)).text, /Sanne Berg \(Kyst & "Bo"\) has invited you\./);
  assert.match(
    readPdf(await contact.get(`/stays/${stayId}/move-out/report.pdf`)).text,
    /Kyst & "Bo" · Havnehuset/,
  );
});
