import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { addHousedCrew, FACTS } from '../../support/home.js';
import { startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
const { staff, clock, day } = server;
after(() => server.stop().finally(mailbox.stop));

const changeCode = (room, doorCode) => staff.put(`/rooms/${room.id}/door-code`, { doorCode });

async function jobsIn(room) {
  const jobs = server.db.selectFrom('cases').select('status').where('type', '=', 'door_code');
  return (await jobs.where('roomId', '=', room.id).orderBy('id').execute()).map(({ status }) => status);
}

async function noticesTo(person, text) {
  const notices = server.db.selectFrom('notices').select('id').where('userId', '=', person.id);
  return (await notices.where('text', '=', `home.notices.${text}`).execute()).length;
}

async function nextDay() {
  clock.advance(DAY);
  await server.sweep();
}

test('a changed code reaches the resident through Home alone, and the next resident hears nothing', async () => {
  const { resident, contact, room } = await server.addCrew();
  const next = await server.addResident(room, { start: day(11), end: day(40) });
  const [residentEars, contactEars] = await Promise.all([resident.listen(), contact.listen()]);

  await changeCode(room, ' 00A7#* ');

  await residentEars.hears({ kind: 'notice' });
  await contactEars.hears({ kind: 'room' });
  const mail = await mailbox.take(resident.email, /door code has changed/);
  const [stay] = (await resident.get('/home')).stays;
  assert.equal(stay.doorCode, '00A7#*');
  assert.ok(stay.doorCodeChangedAt);
  const told = [
    mail.text,
    residentEars.heard,
    contactEars.heard,
    await resident.get('/updates'),
    server.logLines,
  ];
  assert.doesNotMatch(JSON.stringify(told), /00A7#/);
  assert.equal(await noticesTo(next, 'codeChanged'), 0);

  await changeCode(room, '00A7#*');
  assert.equal(await noticesTo(resident, 'codeChanged'), 1);
});

test('new dates and a new room are mailed, without a code', async () => {
  const { resident, company } = await server.addCrew();
  const other = await server.addRoom({ company, doorCode: '700700' });

  await staff.patch(`/stays/${resident.stayId}`, { end: day(5) });
  await staff.post(`/stays/${resident.stayId}/move`, { roomId: other.id, date: day(0) });

  for (const subject of [/New dates/, /You move to room/]) {
    assert.doesNotMatch((await mailbox.take(resident.email, subject)).text, /482916|700700/);
  }
});

test('only staff change a code, and not to nothing', async () => {
  const { resident, contact, room } = await server.addCrew();
  const put = (who, doorCode) => who.send('PUT', `/rooms/${room.id}/door-code`, { doorCode });
  await refused(put(contact, '1234'), 403, 'forbidden');
  await refused(put(resident, '1234'), 403, 'forbidden');
  await refused(put(staff, ' '), 400, 'invalid_input');
});

test('an ended stay gives one job, which the new code closes and a late approval does not bring back', async () => {
  const { room, contact, submit, path } = await addHousedCrew(server, -20, 0);
  await submit();
  await nextDay();
  await server.sweep();
  assert.deepEqual(await jobsIn(room), ['new']);

  await changeCode(room, '905511');
  await contact.post(`${path}/approve`, { round: 1 });

  assert.deepEqual(await jobsIn(room), ['done']);
});

test('an approval before the last day gives the job at once', async () => {
  const { room, contact, submit, path } = await addHousedCrew(server, -20, 3);
  await submit();
  await contact.post(`${path}/approve`, { round: 1 });
  assert.deepEqual(await jobsIn(room), ['new']);
});

test('extending withdraws the job, unless the resident is deactivated', async () => {
  const [staying, barred] = [await server.addCrew({ end: day(0) }), await server.addCrew({ end: day(0) })];
  await staff.patch(`/users/${barred.resident.id}`, { deactivated: true });
  await nextDay();

  for (const { resident } of [staying, barred])
    await staff.patch(`/stays/${resident.stayId}`, { end: day(9) });

  assert.deepEqual([await jobsIn(staying.room), await jobsIn(barred.room)], [['withdrawn'], ['new']]);
});

test('on arrival day the resident gets one mail without the code, unless their invite is held back', async () => {
  const { resident } = await server.addCrew({ start: day(1), language: 'pl' });
  const booking = { roomId: (await server.addRoom()).id, start: day(1), end: day(9), holdBack: true };
  const unaware = await staff.post('/invites', {
    name: 'Ion',
    email: 'ion@example.com',
    language: 'ro',
    ...booking,
  });
  await server.sweep();
  assert.equal(await noticesTo(resident, 'arrival'), 0);

  await nextDay();
  await server.sweep();

  const mail = await mailbox.take(resident.email, /otwórz aplikację przed podróżą/);
  assert.doesNotMatch(mail.text, /482916/);
  assert.deepEqual(
    [await noticesTo(resident, 'arrival'), await noticesTo({ id: unaware.userId }, 'arrival')],
    [1, 0],
  );
});

test('staff keep a property’s facts, field by field, and contacts and residents cannot read them there', async () => {
  const { resident, contact, room } = await addHousedCrew(server);
  const path = `/properties/${room.propertyId}/facts`;

  const facts = await staff.patch(path, { wifiName: '', wayInTranslations: { de: 'Grüne Tür', pl: ' ' } });

  assert.deepEqual(facts, { ...facts, ...FACTS, wifiName: null, wayInTranslations: { de: 'Grüne Tür' } });
  await refused(contact.send('GET', path), 404, 'not_found');
  await refused(resident.send('GET', path), 404, 'not_found');
  await refused(contact.send('PATCH', path, { entranceCode: '1' }), 403, 'forbidden');
  await refused(staff.send('PATCH', path, { wayInTranslations: { fr: 'Porte' } }), 400, 'invalid_input');
});

test('a new entrance code is announced without the code, and other facts only refresh Home', async () => {
  const { resident, room } = await server.addCrew();
  const path = `/properties/${room.propertyId}/facts`;
  const ears = await resident.listen();

  await staff.patch(path, { address: FACTS.address });
  await ears.hears({ kind: 'property' });
  assert.equal(await noticesTo(resident, 'entranceChanged'), 0);

  await staff.patch(path, { entranceCode: '9087#' });
  assert.doesNotMatch((await mailbox.take(resident.email, /entrance code has changed/)).text, /9087#/);
});

test('Home dates an entrance code that replaced another, for those who may see it', async () => {
  const { resident, room } = await server.addCrew();
  const next = await server.addResident(room, { start: day(11), end: day(20) });
  const save = (facts) => staff.patch(`/properties/${room.propertyId}/facts`, facts);
  const changedAt = async (person) => (await person.get('/home')).stays[0].entranceCodeChangedAt;

  await save({ entranceCode: '7351#' });
  await save({ entranceCode: '7351#', address: FACTS.address });
  assert.equal(await changedAt(resident), null);

  const before = clock.now().toISOString();
  await save({ entranceCode: '9087#' });
  const at = await changedAt(resident);
  assert.ok(at >= before && at <= clock.now().toISOString(), at);
  assert.equal(await changedAt(next), null);
});

test('the house’s photos are seen before arrival and not by strangers, and survive a colleague’s save', async () => {
  const { resident, room } = await server.addCrew({ start: day(5) });
  const stranger = (await server.addCrew()).resident;
  const path = `/properties/${room.propertyId}/facts`;
  const photoKey = await staff.upload();
  await staff.patch(path, { photoKey });

  await (await server.addStaff()).patch(path, { photoKey, address: FACTS.address });

  assert.equal((await resident.send('GET', `/media/${photoKey}`)).status, 200);
  await refused(stranger.send('GET', `/media/${photoKey}`), 404, 'not_found');
  await refused(
    staff.send('PATCH', path, { entrancePhotoKey: await stranger.upload() }),
    400,
    'unknown_photo',
  );
});
