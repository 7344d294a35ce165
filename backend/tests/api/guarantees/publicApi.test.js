// The names, statuses and shapes that operators' scripts rely on, called with nothing but the fields they know.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { picture } from '../../support/pictures.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);
const { staff, day } = server;

const FIELDS = {
  User: 'id authId name email role companyId language pushToken',
  Invite: 'id email role companyId invitedBy status expiresAt userId stayId',
  Company: 'id name',
  Property: 'id name city',
  Room: 'id propertyId label contractCompanyId doorCode',
  Stay: 'id roomId userId start end status',
  HomeStay: 'id roomId start end status daysRemaining doorCode',
  Document: 'id title version language bodyMarkdown propertyId',
  Signature: 'id documentId documentVersion userId imageKey signedAt',
  Defect: 'id clientId roomId reporterId text location photoKeys status createdAt',
  ServiceRequest: 'id clientId roomId reporterId type note preferredDate status createdAt',
  StatusEvent: 'id targetId from to byUserId comment photoKeys at',
  ChecklistItem: 'id roomId area label referencePhotoKey',
  MoveOut: 'id stayId status round returnNote decidedBy submittedAt',
  MoveOutAnswer: 'id moveOutId itemId condition comment photoKeys',
  Message: 'id clientId threadUserId senderId text photoKey sentAt readAt',
  TimeEntry: 'id staffId propertyId startedAt endedAt',
  PortfolioRoom: 'id label stays',
  InboxItem: 'id type status',
  CrewRow: 'name email language start end roomId errors',
};

function is(kind, record) {
  assert.deepEqual(
    FIELDS[kind].split(' ').filter((field) => !(field in record)),
    [],
    kind,
  );
  return record;
}

async function create(person, kind, path, body) {
  const answer = await person.send('POST', path, body);
  assert.equal(answer.status, 201, JSON.stringify(answer.body));
  return is(kind, answer.body);
}

async function list(person, kind, path) {
  const { items, next } = await person.get(path);
  assert.ok(items.length > 0 && next === null, path);
  return items.map((item) => is(kind, item));
}

const company = await create(staff, 'Company', '/companies', { name: 'Nordvind' });
const { id: propertyId } = await create(staff, 'Property', '/properties', { name: 'Birkely', city: 'Ribe' });
const addRoom = (label) =>
  create(staff, 'Room', '/rooms', { propertyId, label, doorCode: '0471', contractCompanyId: company.id });
const { id: roomId } = await addRoom('1');
const contact = await server.addContact(company);
const booking = {
  name: ' Zoe\u0308 Lis ',
  email: 'zoe@example.com',
  language: 'pl',
  role: 'resident',
  roomId,
};
const { stayId } = await create(contact, 'Invite', '/invites', { ...booking, start: day(0), end: day(4) });
const resident = is('User', await server.signIn(booking.email));

test('booking, Home and the portfolio', async () => {
  assert.equal(resident.name, 'Zoë Lis');
  const overlapping = { ...booking, email: 'jan@example.com', start: day(4), end: day(9) };
  await refused(contact.send('POST', '/invites', overlapping), 409, 'stay_overlap');
  is('Stay', await contact.patch(`/stays/${stayId}`, { end: day(5) }));
  const { stays, pending } = await resident.get('/home');
  assert.deepEqual([is('HomeStay', stays[0]).daysRemaining, stays[0].doorCode], [5, '0471']);
  assert.ok(Array.isArray(pending));

  const vacant = await addRoom('2');
  for (const query of [
    'vacant=true',
    `freeFrom=${day(1)}&freeTo=${day(2)}`,
    `propertyId=${propertyId}&q=2`,
  ]) {
    const rooms = await list(contact, 'PortfolioRoom', `/portfolio/rooms?${query}`);
    assert.deepEqual(
      rooms.map(({ id }) => id),
      [vacant.id],
    );
  }
  const file = Buffer.from('Name,Email,Start,End\nJan Lis,jan@example.com,03/04/2100,05/06/2100');
  await refused(contact.send('POST', '/crew-imports/preview', { file }), 400, 'ambiguous_dates');
  const { rows } = await contact.post('/crew-imports/preview?dateOrder=mdy', { file });
  assert.deepEqual([is('CrewRow', rows[0]).start, rows[0].errors], ['2100-03-04', []]);
});

test('reports and the inbox', async () => {
  const { status, body: photo } = await resident.send('POST', '/media', { file: await picture() });
  assert.equal(status, 201);
  for (const [kind, path, type, to, body] of [
    ['Defect', '/defects', 'defect', 'in_progress', { text: 'The tap drips', photoKeys: [photo.key] }],
    ['ServiceRequest', '/service-requests', 'request', 'scheduled', { type: 'cleaning', note: 'Mornings' }],
  ]) {
    const { id } = await create(resident, kind, path, { roomId, ...body });
    await create(staff, 'StatusEvent', `${path}/${id}/events`, { to });
    await list(resident, kind, path);
    const { events } = is(kind, await resident.get(`${path}/${id}`));
    assert.deepEqual(
      events.map((event) => is('StatusEvent', event).to),
      ['new', to],
    );
    const [item] = await list(contact, 'InboxItem', `/inbox?type=${type}&propertyId=${propertyId}`);
    assert.deepEqual([item.id, item.type, item.status], [id, type, to]);
  }
});

test('documents, messages and the clock', async () => {
  const rules = { propertyId, title: 'House rules', language: 'en', bodyMarkdown: 'Quiet after ten.' };
  const { id: documentId } = await create(staff, 'Document', '/documents', rules);
  await list(resident, 'Document', '/documents');
  const signing = { documentId, documentVersion: 1, imageKey: await resident.upload() };
  await refused(resident.send('POST', '/signatures', { ...signing, pointCount: 9 }), 400, 'invalid_input');
  await create(resident, 'Signature', '/signatures', { ...signing, pointCount: 10 });

  await create(resident, 'Message', '/messages', { text: 'Hello' });
  await create(staff, 'Message', '/messages', { text: 'Hello', threadUserId: resident.id });
  await list(resident, 'Message', `/threads/${resident.id}/messages`);

  await create(staff, 'TimeEntry', '/time-entries', { propertyId, startedAt: server.clock.now() });
  await list(staff, 'TimeEntry', '/time-entries');
});

test('a move-out, returned and then approved', async () => {
  const oven = { area: 'Kitchen', label: 'Oven' };
  const item = await create(staff, 'ChecklistItem', `/rooms/${roomId}/checklist-items`, oven);
  const referencePhotoKey = await staff.upload();
  is('ChecklistItem', await staff.patch(`/checklist-items/${item.id}`, { referencePhotoKey }));
  const path = `/stays/${stayId}/move-out`;
  const unstarted = await resident.get(path);
  assert.deepEqual([unstarted.status, unstarted.round, unstarted.answers], ['draft', 1, []]);
  assert.equal(is('ChecklistItem', unstarted.items[0]).referencePhotoKey, referencePhotoKey);

  const answer = await resident.put(`${path}/answers/${item.id}`, { condition: 'ok', photoKeys: [] });
  const { id, round } = is('MoveOut', await resident.post(`${path}/submit`));
  assert.equal(is('MoveOutAnswer', answer).moveOutId, id);
  assert.equal((await list(contact, 'InboxItem', '/inbox?type=move_out&needsDecision=true'))[0].id, id);
  const returned = is('MoveOut', await contact.post(`${path}/return`, { round, note: 'Oven not cleaned' }));
  assert.deepEqual([returned.status, returned.returnNote], ['returned', 'Oven not cleaned']);
  assert.equal((await contact.send('POST', `${path}/approve`, { round })).status, 409);

  const again = await resident.post(`${path}/submit`);
  const approved = is('MoveOut', await contact.post(`${path}/approve`, { round: again.round }));
  assert.deepEqual([approved.status, approved.round, approved.decidedBy], ['approved', 2, contact.id]);
  assert.equal((await resident.get('/home')).stays[0].doorCode, null);
});

test('a field counts only where its route asks for it, so none gets past its check in the address', async () => {
  const { resident: other } = await server.addCrew();
  assert.equal((await staff.patch(`/stays/${other.stayId}?end=2100-01-01`)).end, day(10));
  assert.equal((await staff.patch(`/properties/${propertyId}/facts?name=Renamed`)).name, 'Birkely');
});

test('a stay that has ended cannot be extended into a room that is archived or another company’s', async () => {
  const successor = await server.addCompany();
  for (const [change, refusal] of [
    [{ contractCompanyId: successor.id }, 'contract_ended'],
    [{ archived: true }, 'room_archived'],
  ]) {
    const crew = await server.addCrew({ end: day(-2) });
    await staff.patch(`/rooms/${crew.room.id}`, change);
    const stay = `/stays/${crew.resident.stayId}`;
    await refused(crew.contact.send('PATCH', stay, { end: day(3) }), 409, refusal);
    assert.equal((await crew.resident.get('/home')).stays[0].doorCode, null);
    await crew.contact.post(`${stay}/left`, { lastNight: day(-3) });
  }
});
