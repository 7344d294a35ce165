import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
const { staff, day } = server;
after(() => server.stop().finally(mailbox.stop));

test('a known address is refused in another role, and as another company’s contact', async () => {
  const { company, contact, resident } = await server.addCrew();
  const invite = ({ name, email }, fields) =>
    staff.send('POST', '/invites', { name, email, language: 'en', ...fields });
  await refused(invite(resident, { role: 'company', companyId: company.id }), 409, 'other_role');
  await refused(invite(resident, { role: 'staff' }), 409, 'other_role');
  await refused(invite(contact, { role: 'resident' }), 409, 'not_a_resident');
  await refused(
    invite(contact, { role: 'company', companyId: (await server.addCompany()).id }),
    409,
    'other_company',
  );
  assert.equal(
    (await invite(contact, { role: 'company', companyId: company.id })).body.delivery,
    'not_needed',
  );
});

test('people booked by name alone get no mail until an address is added, which must be new', async () => {
  const { company, contact, resident } = await server.addCrew();
  const person = { name: 'Jan Kowalski', language: 'en' };
  const book = async () =>
    contact.post('/invites', {
      ...person,
      roomId: (await server.addRoom({ company })).id,
      start: day(5),
      end: day(20),
    });
  await refused(contact.send('POST', '/invites', person), 400, 'invalid_input');
  const [jan, namesake] = [await book(), await book()];
  assert.deepEqual([jan.email, jan.delivery], [null, 'no_address']);
  assert.notEqual(jan.userId, namesake.userId);

  const url = `/users/${jan.userId}`;
  await refused(contact.send('POST', `/invites/${jan.id}/resend`), 409, 'no_address');
  await refused(staff.send('POST', `${url}/sign-in-code`), 409, 'no_address');
  await contact.patch(`/stays/${jan.stayId}`, { end: day(25) });
  await staff.post('/invites/send-held');
  await staff.post('/messages', { threadUserId: jan.userId, text: 'Welcome' });
  server.clock.advance(3 * DAY);
  await server.sweep();
  assert.deepEqual(
    await server.db.selectFrom('mails').selectAll().where('userId', '=', jan.userId).execute(),
    [],
  );
  assert.equal((await contact.get(url)).inviteState, 'no_address');

  await refused(contact.send('PATCH', url, { email: resident.email }), 409, 'address_in_use');
  await contact.patch(url, { email: 'jan@example.com' });
  await contact.patch(`/invites/${namesake.id}`, { email: 'jan2@example.com' });
  for (const email of ['jan@example.com', 'jan2@example.com'])
    await mailbox.take(email, /sign-in\?email=jan/);
  assert.equal((await (await server.signIn('jan@example.com')).get('/home')).stays[0].id, jan.stayId);
});

test('a person, their contact and staff correct a name and phone number, and a signature keeps its name', async () => {
  const { contact, resident, room } = await server.addCrew({ name: 'Ana Novak' });
  const url = `/users/${resident.id}`;
  const document = { propertyId: room.propertyId, title: 'Rules', language: 'en', bodyMarkdown: 'Be kind.' };
  const { id: documentId } = await staff.post('/documents', document);
  await resident.post('/signatures', {
    documentId,
    documentVersion: 1,
    imageKey: await resident.upload(),
    pointCount: 40,
  });

  assert.equal((await resident.patch(url, { phone: ' +48 601  234 567' })).phone, '+48 601 234 567');
  await contact.patch(url, { name: 'Anna Novak' });
  assert.equal((await staff.patch(url, { name: 'Anna Nowak' })).name, 'Anna Nowak');
  assert.equal((await staff.get(`/signatures?documentId=${documentId}`)).items[0].userName, 'Ana Novak');

  await refused(contact.send('PATCH', url, { phone: 'ask Ola' }), 400, 'invalid_input');
  await refused(
    contact.send('PATCH', url, { name: 'Ania', base: { name: 'Ana Novak' } }),
    409,
    'changed_meanwhile',
  );
  for (const change of [{ email: 'mine@example.com' }, { deactivated: true }, { companyId: null }]) {
    for (const who of [resident, contact]) await refused(who.send('PATCH', url, change), 403, 'forbidden');
  }

  await staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left' });
  assert.equal((await staff.post(`${url}/erase`)).phone, null);
  assert.doesNotMatch(JSON.stringify(await staff.get(`/signatures?documentId=${documentId}`)), /Novak/);
});

test('a crew’s phone numbers are set together: all of them, or none', async () => {
  const [{ contact, resident }, stranger] = [await server.addCrew(), (await server.addCrew()).resident];
  const listed = async () =>
    (await contact.post('/phone-numbers/of-stays', { stayIds: [resident.stayId, stranger.stayId] })).items;
  const phones = { [resident.id]: '20 30 40 50' };

  await refused(
    contact.send('POST', '/phone-numbers', { phones: { ...phones, [stranger.id]: '20304051' } }),
    404,
    'not_found',
  );
  assert.deepEqual(await listed(), [{ id: resident.id, name: resident.name, phone: null }]);
  await contact.post('/phone-numbers', { phones });
  assert.equal((await listed())[0].phone, '20 30 40 50');
});

test('when staff change an accepted address, its sessions and codes end and both addresses are told', async () => {
  const { resident } = await server.addCrew();
  const code = await server.codeFor(resident.email);
  const { email } = await staff.patch(`/users/${resident.id}`, { email: 'New@Example.com' });

  assert.equal(email, 'new@example.com');
  await refused(resident.send('GET', '/home'), 401, 'signed_out');
  await refused(server.nobody.send('POST', '/auth/verify', { email, code }), 400, 'wrong_code');
  await refused(server.nobody.send('POST', '/auth/code', { email: resident.email }), 403, 'no_invitation');
  for (const address of [resident.email, email]) await mailbox.take(address, /to new@example\.com/);
  assert.equal((await server.signIn(email)).id, resident.id);
});

test('an address works as a phone or a word processor types it, or is refused, in forms and lists alike', async () => {
  const { contact } = await server.addCrew();
  const unreachable = [
    'łukasz@example.com',
    'a..b@example.com',
    'a…b@example.com',
    '.a@example.com',
    'a.@example.com',
    'a. b@example.com',
    'a@example,com',
    'a@-example.com',
    'a@example.com2',
    'a“b@example.com',
    `${'a'.repeat(65)}@example.com`,
  ];
  for (const [typed, stored] of [
    ['Sean.O’Brien@example.com ', "sean.o'brien@example.com"],
    ['anna–maria@nord‑vind.example.com', 'anna-maria@nord-vind.example.com'],
    ['\u202aso\u00adft@example.com\u200b', 'soft@example.com'],
    ['ﬁlip＠example.com', 'filip@example.com'],
    ['stop@example.com. ', 'stop@example.com'],
    ['“quoted@example.com”', 'quoted@example.com'],
    ['<mailto:link+crew@example.com>', 'link+crew@example.com'],
    ['bo@møller.example', 'bo@møller.example'],
    ...unreachable.map((address) => [address]),
  ]) {
    const person = { name: 'Typed Address', email: typed, language: 'en' };
    const {
      rows: [row],
    } = await contact.post('/crew-imports/check', { rows: [{ line: 1, ...person }] });
    const { body } = await contact.send('POST', '/invites', { ...person, role: 'resident' });
    const listed = row.errors.find(({ field }) => field === 'email')?.code ?? row.email;
    assert.deepEqual(
      [body.email ?? body.fields.email.code, listed],
      Array(2).fill(stored ?? 'bad_email'),
      typed,
    );
    if (stored)
      await server.nobody.post('/auth/verify', { email: typed, code: await server.codeFor(stored) });
  }
});

test('someone whose stored address would now be refused can still sign in', async () => {
  const { resident } = await server.addCrew();
  await server.runtime.database.transact((db) =>
    db.updateTable('users').set({ email: 'søren@example.com' }).where('id', '=', resident.id).execute(),
  );
  assert.equal((await server.signIn('søren@example.com')).id, resident.id);
});

test('someone with no address is booked again by their id, by their own company alone', async () => {
  const [{ contact, room }, other] = [await server.addCrew(), await server.addCrew()];
  const booking = (days, more) => ({
    name: 'Jan Lis',
    language: 'pl',
    roomId: room.id,
    start: day(days),
    end: day(days + 5),
    ...more,
  });
  const { userId } = await contact.post('/invites', booking(20));

  await contact.post('/invites', booking(40, { userId, askFirst: true }));

  assert.equal((await contact.get(`/portfolio/people/${userId}/stays`)).items.length, 2);
  const asks = (who, more) => who.send('POST', '/invites', booking(60, { userId, ...more }));
  await refused(asks(other.contact, { roomId: other.room.id }), 404, 'not_found');
  await refused(asks(contact, { userId: contact.id }), 409, 'not_a_resident');
  await refused(asks(contact, { email: 'jan@example.com' }), 400, 'invalid_input');
});
