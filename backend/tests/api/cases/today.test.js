import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

async function serverFor(t) {
  const server = await startServer();
  t.after(server.stop);
  return server;
}

const assign = (staff, job, assignee) => staff.put(`/cases/${job.id}/assignee`, { assigneeId: assignee.id });

/** Read two at a time, so that the order must also hold across pages. */
async function jobsOf(worker, after) {
  const { items, next } = await worker.get(`/today?limit=2${after ? `&after=${after}` : ''}`);
  return next ? [...items, ...(await jobsOf(worker, next))] : items;
}

test('Today lists unassigned urgent requests, then one’s own open jobs with the urgent ones first', async (t) => {
  const { staff, addCrew, addStaff, addDefect } = await serverFor(t);
  const { resident, contact } = await addCrew();
  const colleague = await addStaff();
  const lockOut = (note) =>
    resident.post('/service-requests', { roomId: resident.roomId, type: 'keys', note, urgent: true });
  const defect = (text) => addDefect(resident, { text });

  await defect('Nobody has this');
  await assign(staff, await defect('The tap drips'), staff);
  await assign(staff, await defect('The lamp flickers'), colleague);
  await assign(staff, await lockOut('Key broke'), staff);
  await lockOut('Locked out');
  const repaired = await defect('Repaired already');
  await assign(staff, repaired, staff);
  await staff.post(`/defects/${repaired.id}/events`, { to: 'resolved' });

  const listed = async (worker) => (await jobsOf(worker)).map(({ group, text }) => `${group}: ${text}`);
  assert.deepEqual(await listed(staff), ['urgent: Locked out', 'mine: Key broke', 'mine: The tap drips']);
  assert.deepEqual(await listed(colleague), ['urgent: Locked out', 'mine: The lamp flickers']);
  await refused(resident.send('GET', '/today'), 403, 'forbidden');
  await refused(contact.send('GET', '/today'), 403, 'forbidden');
});

test('door codes are on everyone’s Today until assigned, next arrival first, after overdue move-outs', async (t) => {
  const { staff, addRoom, addResident, addStaff, day, clock, sweep } = await serverFor(t);
  const colleague = await addStaff();
  const arrivals = { Empty: null, Later: day(9), Soon: day(3), Occupied: day(1) };
  for (const [label, start] of Object.entries(arrivals)) {
    const room = await addRoom({ label });
    await addResident(room, { end: day(0) });
    if (start) await addResident(room, { start, end: day(30) });
  }
  clock.advance(2 * DAY);
  await sweep();

  const jobs = await jobsOf(colleague);
  assert.deepEqual(
    jobs.slice(0, 4).map(({ group, type }) => `${group}: ${type}`),
    Array(4).fill('overdue: move_out'),
  );
  assert.deepEqual(
    jobs.slice(4).map(({ group, roomLabel, nextArrival }) => [group, roomLabel, nextArrival]),
    ['Occupied', 'Soon', 'Later', 'Empty'].map((label) => ['doorCodes', label, arrivals[label]]),
  );

  const soon = jobs[5];
  await assign(staff, soon, staff);
  const groupFor = async (worker) => (await jobsOf(worker)).find(({ id }) => id === soon.id)?.group;
  assert.deepEqual([await groupFor(staff), await groupFor(colleague)], ['mine', undefined]);
});

test('the first steps of an installation are ticked off as they are taken', async (t) => {
  const { staff, addCrew } = await serverFor(t);
  const left = async () =>
    Object.entries((await staff.get('/setup')).taken).flatMap(([step, isTaken]) => (isTaken ? [] : step));
  assert.deepEqual(await left(), ['template', 'rooms', 'facts', 'document', 'contact', 'resident']);

  await addCrew();
  const { propertyId, lacksMailServer } = await staff.get('/setup');
  assert.equal(lacksMailServer, true);
  await staff.patch(`/properties/${propertyId}/facts`, { address: '', wifiName: 'Havn' });
  assert.deepEqual(await left(), ['template', 'facts', 'document']);

  await staff.post('/checklist-templates/furnished-room');
  await staff.patch(`/properties/${propertyId}/facts`, { address: 'Havnegade 1' });
  await staff.post('/documents', { propertyId, title: 'Rules', language: 'en', bodyMarkdown: 'Be kind' });
  assert.deepEqual(await left(), []);
});

test('a resident whose invite is held back is not yet invited, in the first steps and on their account', async (t) => {
  const { staff, addRoom, day } = await serverFor(t);
  const stay = { roomId: (await addRoom()).id, start: day(-10), end: day(9), holdBack: true };
  await staff.post('/invites', { name: 'Ewa Lis', email: 'ewa@example.com', language: 'pl', ...stay });
  const before = await staff.get('/setup');
  assert.deepEqual([before.taken.resident, before.hasResidents], [false, true]);
  const [ewa] = (await staff.get('/users?role=resident')).items;
  assert.equal(ewa.inviteState, 'held_back');

  await staff.post(`/invites/${ewa.inviteId}/resend`);
  assert.equal((await staff.get('/setup')).taken.resident, true);
  assert.equal((await staff.get(`/users/${ewa.id}`)).inviteState, 'pending');
});
