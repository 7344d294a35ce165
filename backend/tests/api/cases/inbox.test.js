import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff, addDefect } = server;
after(server.stop);

const ids = async (who, query = '') => (await who.get(`/inbox?${query}`)).items.map(({ id }) => id);
const types = async (who, query = '') => (await who.get(`/inbox?${query}`)).items.map(({ type }) => type);
const addRequest = (who, fields) =>
  who.post('/service-requests', { roomId: who.roomId, type: 'cleaning', ...fields });

/** The tab's badge and the filter's count, which must be one number. */
async function unreadOf(who) {
  const counts = await Promise.all(['/inbox/unread', '/inbox/counts'].map((path) => who.get(path)));
  const listed = (await ids(who, 'unread=true')).length;
  assert.deepEqual(
    counts.map(({ unread }) => unread),
    [listed, listed],
  );
  return listed;
}

async function readItem(who, id) {
  const { revision } = await who.get(`/cases/${id}`);
  await who.post(`/cases/${id}/read`, { revision });
}

test('a contact has one list of their own company’s items, newest activity first', async () => {
  const { resident, contact, submit, room } = await addLeavingCrew(server, { name: 'Ewa Nowak' });
  const stranger = (await server.addCrew()).contact;
  const defect = await addDefect(resident);
  await addRequest(resident);
  await submit();
  assert.deepEqual(await types(contact), ['move_out', 'request', 'defect']);

  await staff.post(`/defects/${defect.id}/events`, { to: 'in_progress' });
  const [first] = (await contact.get('/inbox')).items;
  assert.deepEqual(
    [first.id, first.status, first.roomLabel, first.reporterName, first.photoKeys],
    [defect.id, 'in_progress', room.label, 'Ewa Nowak', defect.photoKeys],
  );

  assert.deepEqual(await ids(stranger), []);
  assert.deepEqual(await ids(stranger, `propertyId=${room.propertyId}`), []);
  assert.deepEqual(await ids(stranger, 'q=ewa'), []);
  assert.equal((await stranger.get('/inbox/counts')).open, 0);
  await refused(stranger.send('GET', `/cases/${defect.id}`), 404, 'not_found');
  await refused(stranger.send('POST', `/cases/${defect.id}/read`, { revision: 1 }), 404, 'not_found');
  await refused(resident.send('GET', '/inbox'), 403, 'forbidden');
});

test('decisions wait longest first for whoever decides, and a comment does not reset the wait', async () => {
  const { resident, contact, submit, room, company, path } = await addLeavingCrew(server);
  const neighbour = await server.addResident(await server.addRoom({ company, propertyId: room.propertyId }));
  await submit();
  await neighbour.post(`/stays/${neighbour.stayId}/extensions`, { requestedEnd: server.day(20) });
  await addDefect(resident);
  const [moveOutId] = await ids(contact, 'type=move_out');
  await contact.post(`/cases/${moveOutId}/events`, { comment: 'I look at it tomorrow' });

  assert.deepEqual(await types(contact, 'needsDecision=true'), ['move_out', 'extension']);
  assert.deepEqual(await types(contact, 'needsDecision=false'), ['defect']);
  assert.deepEqual(await types(staff, `needsDecision=true&propertyId=${room.propertyId}`), []);

  await contact.post(`${path}/approve`, { round: 1 });
  assert.deepEqual(await types(contact, 'needsDecision=true'), ['extension']);

  const ownRoom = await server.addRoom();
  const lodger = await server.addResident(ownRoom);
  await lodger.post(`/stays/${lodger.stayId}/extensions`, { requestedEnd: server.day(20) });
  assert.deepEqual(await types(staff, `needsDecision=true&propertyId=${ownRoom.propertyId}`), ['extension']);
});

test('filters narrow the list, and their counts follow the other filters', async () => {
  const { resident, contact, company, room } = await server.addCrew();
  const otherRoom = await server.addRoom({ company });
  const resolved = await addDefect(resident);
  const elsewhere = await addDefect(contact, { roomId: otherRoom.id });
  const request = await addRequest(resident);
  await staff.post(`/defects/${resolved.id}/events`, { to: 'resolved' });

  assert.deepEqual(await ids(contact, 'type=request'), [request.id]);
  assert.deepEqual(await ids(contact, 'state=closed'), [resolved.id]);
  assert.deepEqual(await ids(contact, 'type=defect&state=open'), [elsewhere.id]);
  assert.deepEqual(await ids(contact, `propertyId=${otherRoom.propertyId}`), [elsewhere.id]);

  const counts = await contact.get('/inbox/counts?type=defect');
  assert.deepEqual(counts.types, { defect: 1, request: 1, move_out: 0, extension: 0, enquiry: 0 });
  assert.deepEqual([counts.open, counts.closed, counts.unread], [1, 1, 1]);
  assert.deepEqual(Object.fromEntries(counts.properties.map(({ id, count }) => [id, count])), {
    [room.propertyId]: 0,
    [otherRoom.propertyId]: 1,
  });
});

test('search finds text, person, place and service without accents, and takes wildcards literally', async () => {
  const company = await server.addCompany();
  const contact = await server.addContact(company);
  const { id: propertyId } = await server.addProperty({ name: 'Møllehuset' });
  const resident = await server.addResident(await server.addRoom({ company, propertyId, label: 'B7' }), {
    name: 'Łukasz Zieliński',
  });
  const defect = await addDefect(resident, { text: 'Tür klemmt', location: 'Küche' });
  const request = await addRequest(resident, { note: '100% sure' });
  const found = (words) => ids(contact, `q=${encodeURIComponent(words)}`);

  assert.deepEqual(await found('TUR kuche'), [defect.id]);
  assert.deepEqual(await found('lukasz zielinski'), [request.id, defect.id]);
  assert.deepEqual(await found('mollehuset b7 cleaning'), [request.id]);
  assert.deepEqual(await found('%'), [request.id]);
  assert.deepEqual(await found('lukasz window'), []);
});

test('unread is per person, returns with new activity, and reaches their other devices', async () => {
  const { resident, contact, company } = await server.addCrew();
  const colleague = await server.addContact(company);
  const otherDevice = await contact.listen();
  const { id } = await addDefect(resident);
  await addRequest(resident);

  await readItem(contact, id);
  await otherDevice.hears({ kind: 'read', id });
  assert.deepEqual([await unreadOf(contact), await unreadOf(colleague)], [1, 2]);
  assert.equal((await resident.get(`/defects/${id}`)).status, 'new');

  const { revision } = await contact.get(`/cases/${id}`);
  await colleague.post(`/cases/${id}/events`, { comment: 'Same as last month' });
  await contact.post(`/cases/${id}/read`, { revision });
  assert.deepEqual([await unreadOf(contact), await unreadOf(colleague)], [2, 2]);

  await contact.post('/updates/read');
  assert.deepEqual([await unreadOf(contact), await unreadOf(colleague)], [0, 2]);
  server.clock.advance(10);
  await staff.post(`/defects/${id}/events`, { to: 'resolved' });
  assert.equal(await unreadOf(contact), 1);
});

test('paging misses and repeats nothing while items arrive and move up', async () => {
  const { resident, contact } = await server.addCrew();
  const requests = [];
  for (let count = 0; count < 5; count++) requests.unshift((await addRequest(resident)).id);

  const first = await contact.get('/inbox?limit=2');
  const arrived = await addRequest(resident);
  await staff.post(`/service-requests/${requests[3]}/events`, { to: 'scheduled' });

  assert.deepEqual(await ids(contact, `after=${first.next}`), [requests[2], requests[4]]);
  assert.deepEqual(await ids(contact, 'limit=4'), [requests[3], arrived.id, requests[0], requests[1]]);
});

test('staff assign work, and filter by mine, unassigned and urgent', async () => {
  const { resident, contact, room } = await server.addCrew();
  const caretaker = await server.addStaff({ name: 'Ole Holm' });
  const defect = await addDefect(resident);
  const lockedOut = await addRequest(resident, { type: 'keys', urgent: true });
  const here = `propertyId=${room.propertyId}`;
  const assignee = `/cases/${defect.id}/assignee`;

  await staff.put(assignee, { assigneeId: caretaker.id });
  assert.deepEqual(await ids(caretaker, `${here}&assignee=me`), [defect.id]);
  assert.deepEqual(await ids(staff, `${here}&assignee=me`), []);
  assert.deepEqual(await ids(staff, `${here}&assignee=none`), [lockedOut.id]);
  assert.deepEqual(await ids(staff, `${here}&urgent=true`), [lockedOut.id]);
  const { mine, unassigned } = await caretaker.get(`/inbox/counts?${here}`);
  assert.deepEqual([mine, unassigned], [1, 1]);
  const { assigneeName, events } = await contact.get(`/cases/${defect.id}`);
  assert.deepEqual([assigneeName, events.at(-1).assigneeName], ['Ole Holm', 'Ole Holm']);

  await refused(staff.send('PUT', assignee, { assigneeId: contact.id }), 400, 'invalid_input');
  await refused(contact.send('PUT', assignee, { assigneeId: null }), 403, 'forbidden');
  await staff.put(assignee, { assigneeId: null });
  await staff.post(`/service-requests/${lockedOut.id}/events`, { to: 'done' });
  assert.deepEqual(await ids(staff, `${here}&assignee=none`), [defect.id]);
  assert.deepEqual(await ids(staff, `${here}&urgent=true`), []);
});

test('the export holds the filtered list in the reader’s language, with formulas defused', async () => {
  const { resident, company } = await server.addCrew({ name: 'Søren Ågård' });
  const contact = await server.addContact(company, { language: 'da' });
  const { id } = await addDefect(resident, { text: '=1+1; "wet"' });
  await addRequest(resident);
  await addDefect((await server.addCrew()).resident);

  const [headings, ...rows] = String(await contact.get('/inbox/export.csv?type=defect'))
    .trim()
    .split('\r\n');
  assert.match(headings, /^Type;Service;Tekst;Ejendom/);
  assert.equal(rows.length, 1);
  assert.match(rows[0], new RegExp(`^Fejl;;"'=1\\+1; ""wet""";.*Søren Ågård;Ny;.*/app/cases/${id}$`));
});

test('a move-out draft shows only once it is overdue, and a door code job never does', async () => {
  const { contact, answer, items, room } = await addLeavingCrew(server);
  await answer(items[0]);
  assert.deepEqual([await ids(contact), await unreadOf(contact)], [[], 0]);

  server.clock.advance(7 * DAY);
  await server.sweep();
  for (const reader of [contact, staff]) {
    const shown = (await reader.get(`/inbox?propertyId=${room.propertyId}`)).items;
    assert.deepEqual(
      shown.map(({ type, overdue }) => [type, overdue]),
      [['move_out', true]],
    );
  }
});
