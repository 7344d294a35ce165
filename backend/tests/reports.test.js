import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { startServer } from './support/server.js';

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
});
