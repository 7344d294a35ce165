// SQLite has one writer, so it is on PostgreSQL that these writes really meet.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);
const { staff, day } = server;

const TIMES = 8;
const atOnce = (act) => Promise.all(Array.from({ length: TIMES }, (_, index) => act(index)));
const outcomes = (answers) => answers.map(({ body }) => body.error ?? 'done').sort();
const oneWins = (refusal) => ['done', ...Array(TIMES - 1).fill(refusal)].sort();
const invitee = (handle) => ({ name: 'Ivo Marin', email: `${handle}@example.com`, language: 'en' });

test('of several invites corrected to one address, one gets it', async () => {
  const invites = await atOnce((index) => staff.post('/invites', invitee(`typo${index}`)));
  const answers = await atOnce((index) =>
    staff.send('PATCH', `/invites/${invites[index].id}`, { email: 'ivo@example.com' }),
  );
  assert.deepEqual(outcomes(answers), oneWins('address_in_use'));
});

test('of several templates made the default, one is it', async () => {
  const template = { name: 'Single room', items: [{ area: 'Room', label: 'Desk' }], isDefault: true };
  await staff.post('/checklist-templates', template);
  await atOnce(() => staff.post('/checklist-templates', template));
  const { items } = await staff.get('/checklist-templates');
  assert.equal(items.filter(({ isDefault }) => isDefault).length, 1);
});

test('room lists that name the same new property and company add each once', async () => {
  const row = {
    line: 1,
    property: 'Birkely',
    city: 'Ribe',
    company: 'Nordvind',
    doorCode: '0471',
    action: 'new',
  };
  await atOnce((index) => staff.post('/room-imports', { rows: [{ ...row, room: `${index}` }] }));
  assert.equal((await staff.get('/properties?q=Birkely')).items.length, 1);
  assert.equal((await staff.get('/companies?q=Nordvind')).items.length, 1);
});

test('a change to one field does not undo a colleague’s change to another', async () => {
  await atOnce(async () => {
    const property = `/properties/${(await server.addProperty()).id}`;
    const company = `/companies/${(await server.addCompany()).id}`;
    await Promise.all([
      staff.patch(property, { name: 'Møllehuset' }),
      staff.patch(property, { city: 'Ribe' }),
      staff.patch(company, { name: 'Baltibau' }),
      staff.patch(company, { archived: true }),
    ]);
    const [{ name, city }, renamed] = [await staff.get(property), await staff.get(company)];
    assert.deepEqual([name, city, renamed.name], ['Møllehuset', 'Ribe', 'Baltibau']);
  });
});

test('a person who is being erased gets no new stay and keeps no message', async () => {
  for (let index = 0; index < TIMES; index++) {
    const person = invitee(`leaver${index}`);
    const { userId } = await staff.post('/invites', person);
    const booking = { ...person, roomId: (await server.addRoom()).id, start: day(1), end: day(5) };
    const [erasure, invite] = await Promise.all([
      staff.send('POST', `/users/${userId}/erase`),
      staff.post('/invites', booking),
      staff.send('POST', '/messages', { threadUserId: userId, text: 'Your key is here' }),
    ]);
    assert.equal(erasure.body.error, invite.userId === userId ? 'stay_open' : undefined);
    const messages = await server.db
      .selectFrom('messages')
      .select('id')
      .where('threadUserId', '=', userId)
      .execute();
    assert.equal(messages.length, erasure.body.error ? 1 : 0);
  }
});
