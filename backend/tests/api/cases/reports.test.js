import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

test('a defect reaches staff and the company at once, and no other company', async () => {
  const { resident, contact, company } = await server.addCrew();
  const stranger = (await server.addCrew()).contact;
  const [staffEars, contactEars, strangerEars] = await Promise.all(
    [staff, contact, stranger].map((who) => who.listen()),
  );

  const defect = await server.addDefect(resident);

  assert.deepEqual([defect.status, defect.stayId, defect.companyId], ['new', resident.stayId, company.id]);
  await staffEars.hears({ event: 'inbox:new', id: defect.id });
  await contactEars.hears({ event: 'inbox:new', id: defect.id });
  assert.deepEqual(strangerEars.heard, []);
  assert.deepEqual(
    (await contact.get('/defects')).items.map(({ id }) => id),
    [defect.id],
  );
  await refused(stranger.send('GET', `/defects/${defect.id}`), 404, 'not_found');
});

test('a defect becomes seen when staff open it, and not when they list it or a contact opens it', async () => {
  const { resident, contact } = await server.addCrew();
  const { id } = await server.addDefect(resident);

  await staff.get('/defects');
  assert.equal((await contact.get(`/defects/${id}`)).status, 'new');
  assert.equal((await staff.get(`/defects/${id}`)).status, 'seen');
  await staff.post(`/defects/${id}/events`, { to: 'in_progress' });

  const { events } = await resident.get(`/defects/${id}`);
  assert.deepEqual(
    events.map(({ to }) => to),
    ['new', 'seen', 'in_progress'],
  );
  assert.deepEqual(await resident.get('/updates/count'), { unread: 1 });
  assert.equal((await resident.get('/updates')).items[0].params.status, 'in_progress');

  await staff.put(`/rooms/${resident.roomId}/door-code`, { doorCode: '135790' });
  assert.deepEqual(await resident.get('/updates/count'), { unread: 2 });
  await resident.post('/updates/read', { only: 'notices' });
  const unread = (await resident.get('/updates')).items.filter((update) => update.unread);
  assert.deepEqual(
    unread.map((update) => update.id),
    [id],
  );
});

test('staff skip forward, close with a photo, and reopen only with a comment', async () => {
  const { resident, contact } = await server.addCrew();
  const { id } = await server.addDefect(resident);
  const events = `/defects/${id}/events`;
  const proof = await staff.upload();

  await refused(contact.send('POST', events, { to: 'resolved' }), 403, 'forbidden');
  await refused(resident.send('POST', events, { to: 'resolved' }), 403, 'forbidden');
  await staff.post(events, { scheduledDate: server.day(2) });
  await staff.post(events, { to: 'resolved', photoKeys: [proof] });
  await resident.get(`/media/${proof}`);
  await refused(staff.send('POST', events, { to: 'new' }), 409, 'status_not_allowed');
  await refused(staff.send('POST', events, { to: 'in_progress' }), 400, 'invalid_input');
  await staff.post(events, { to: 'in_progress', comment: 'It drips again' });

  const { status, scheduledDate } = await resident.get(`/cases/${id}`);
  assert.deepEqual([status, scheduledDate], ['in_progress', server.day(2)]);
});

test('starting a job that is nobody’s puts it on one’s Today, and takes none from a colleague', async () => {
  const { resident } = await server.addCrew();
  const [free, taken] = [await server.addDefect(resident), await server.addDefect(resident)];
  const [worker, colleague] = [await server.addStaff(), await server.addStaff()];
  await colleague.post(`/defects/${taken.id}/events`, { to: 'in_progress' });
  for (const { id } of [free, taken]) await worker.post(`/defects/${id}/events`, { to: 'in_progress' });

  const jobsOf = async (person) =>
    (await person.get('/today')).items.filter(({ group }) => group === 'mine').map(({ id }) => id);
  assert.deepEqual([await jobsOf(worker), await jobsOf(colleague)], [[free.id], [taken.id]]);
});

test('a request is scheduled and done, or cancelled by its reporter but not by their contact', async () => {
  const { resident, contact, room } = await server.addCrew();
  const eventsOfNewRequest = async () =>
    `/service-requests/${(await resident.post('/service-requests', { roomId: room.id, type: 'repair' })).id}/events`;
  const [kept, dropped] = [await eventsOfNewRequest(), await eventsOfNewRequest()];

  await staff.post(kept, { to: 'scheduled', scheduledDate: server.day(1) });
  await staff.post(kept, { to: 'done' });
  await refused(resident.send('POST', kept, { to: 'cancelled' }), 409, 'status_not_allowed');
  await refused(contact.send('POST', dropped, { to: 'cancelled' }), 403, 'forbidden');
  await resident.post(dropped, { to: 'cancelled' });

  const { items } = await resident.get('/reports');
  assert.deepEqual(
    items.map(({ status }) => status),
    ['cancelled', 'done'],
  );
});

test('a contact’s comment reaches staff and the reporter, and cannot schedule the work', async () => {
  const { resident, contact } = await server.addCrew();
  const { id } = await server.addDefect(resident);

  await refused(contact.send('POST', `/cases/${id}/events`, { comment: ' ' }), 400, 'invalid_input');
  await contact.post(`/cases/${id}/events`, { comment: 'Please hurry', scheduledDate: server.day(1) });

  for (const reader of [resident, staff]) {
    const { events, scheduledDate } = await reader.get(`/cases/${id}`);
    assert.deepEqual(
      [events[1].comment, events[1].byName, scheduledDate],
      ['Please hurry', contact.name, null],
    );
  }
});

test('a contact reports for their own rooms only, and the resident does not see it', async () => {
  const { resident, contact, room, company } = await server.addCrew();
  const defect = await server.addDefect(contact, { roomId: room.id });

  assert.deepEqual([defect.companyId, defect.stayId], [company.id, null]);
  await refused(resident.send('GET', `/cases/${defect.id}`), 404, 'not_found');
  const foreign = { roomId: (await server.addRoom()).id, type: 'keys' };
  await refused(contact.send('POST', '/service-requests', foreign), 404, 'not_found');
  await refused(resident.send('POST', '/service-requests', foreign), 404, 'not_found');
});

test('a report that arrives after its stay closed is kept, and the room’s next company inherits nothing', async () => {
  const { resident, contact, room, path, submit } = await addLeavingCrew(server);
  await submit();
  await contact.post(`${path}/approve`, { round: 1 });
  const nextCompany = await server.addCompany();
  await staff.patch(`/rooms/${room.id}`, { contractCompanyId: nextCompany.id });
  const nextContact = await server.addContact(nextCompany);
  const nextResident = await server.addResident(room, { start: server.day(0) });

  const late = await server.addDefect(resident);
  const first = await server.addDefect(nextResident);
  const second = await server.addDefect(nextResident);

  const earlierFor = async (who) => (await who.get(`/cases/${second.id}`)).earlier.map(({ id }) => id);
  assert.deepEqual(await earlierFor(nextContact), [first.id]);
  assert.deepEqual(await earlierFor(nextResident), [first.id]);
  assert.deepEqual(await earlierFor(staff), [first.id, late.id]);
  assert.equal((await contact.get(`/cases/${late.id}`)).stayId, resident.stayId);
  await refused(contact.send('GET', `/cases/${first.id}`), 404, 'not_found');
  await refused(nextContact.send('GET', `/media/${late.photoKeys[0]}`), 404, 'not_found');
});
