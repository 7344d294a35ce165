import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { actionsOf, confirmation, errorsOf, noticesOf, sample } from '../../support/lists.js';
import { startServer } from '../../support/server.js';

// Søren of the sample has moved in by this day, and Łukasz has not.
const server = await startServer({ at: '2030-03-01T10:00:00Z' });
const { staff, db } = server;
after(server.stop);

const paste = (...lines) =>
  staff.post('/room-imports/paste', {
    text: ['Property;City;Room;Code;Company;Name;Mail;From;To', ...lines].join('\n'),
  });
const roomOf = (email) =>
  db
    .selectFrom('stays')
    .innerJoin('users', 'users.id', 'stays.userId')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['rooms.id', 'doorCode'])
    .where('email', '=', email)
    .executeTakeFirst();

test('a room list adds its properties, companies, rooms and stays, and holds back those who have moved in', async () => {
  const preview = await staff.post('/room-imports/preview', { file: sample('rooms.csv') });
  assert.deepEqual(preview.newProperties, ['Havnehuset (Esbjerg)', 'Møllehuset (Kolding)']);
  assert.deepEqual(preview.newCompanies, ['Nordvind Montage']);

  await staff.post('/room-imports', confirmation(preview));

  const invites = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .select(['name', 'mailId', 'companyId'])
    .where('role', '=', 'resident')
    .orderBy('email')
    .execute();
  assert.deepEqual(
    invites.map(({ name, mailId, companyId }) => [name, Boolean(mailId), Boolean(companyId)]),
    [
      ['Łukasz Wójcik', true, true],
      ['Søren Kjær', false, false],
    ],
  );
  assert.equal((await roomOf('soren.kjaer@example.com')).doorCode, '0093');

  const again = await staff.post('/room-imports/preview', { file: sample('rooms.csv') });
  assert.deepEqual(new Set(again.rows.map(({ action }) => action)), new Set(['unchanged']));
});

test('an older list undoes no door code or contract, and says so', async () => {
  const { id: propertyId } = await server.addProperty({ name: 'Birkely' });
  const room = await server.addRoom({ propertyId, label: '2A' });

  const preview = await paste(
    'BIRKELY;;2 a;1111;Baltic',
    'Birkely;;2A;1111;;Ana Pop;ana@example.com;1.3.2030;9.3.2030',
  );
  await staff.post('/room-imports', confirmation(preview));

  assert.deepEqual([noticesOf(preview), preview.newCompanies], [['code_kept,company_kept', 'code_kept'], []]);
  assert.deepEqual(await roomOf('ana@example.com'), { id: room.id, doorCode: room.doorCode });
});

test('a room may come twice for two occupants, but not with two codes or at the same time', async () => {
  const preview = await paste(
    'Anker;Vejle;1;1234;;Bo Lis;bo@example.com;1.3.2030;9.3.2030',
    'Anker;Vejle;1;1234;;Cy Lis;cy@example.com;10.3.2030;19.3.2030',
    'Anker;Vejle;1;1234;;Di Lis;di@example.com;15.3.2030;29.3.2030',
    'Anker;Vejle;1;9999',
  );
  assert.deepEqual(errorsOf(preview), ['', '', 'overlap', 'duplicate_room']);
});

test('what is missing is named, and a code that may have lost its zero is pointed out', async () => {
  const preview = await paste(
    'Nyhus;;1;1234',
    'Egely;Vejle;1;471',
    'Egely;Vejle;2',
    'Egely;Vejle;3;5512;;Ed Lis',
  );

  assert.deepEqual(
    preview.rows.map(({ errors }) => errors.map(({ field }) => field).join()),
    ['city', '', 'doorCode', 'start,end'],
  );
  assert.deepEqual(noticesOf(preview), ['', 'short_code', '', '']);
});

test('an occupant is not booked under another company than the row names', async () => {
  await staff.post('/room-imports', confirmation(await paste('Fyrhus;Ribe;1;1234;Alfa')));

  const preview = await paste('Fyrhus;Ribe;1;1234;Beta;Fi Lis;fi@example.com;1.3.2030;9.3.2030');

  assert.deepEqual([errorsOf(preview), preview.newCompanies], [['other_contract'], []]);
});

test('an old room list books nobody twice, and does not bring a leaver back', async () => {
  const lines = [
    'Gran;Ribe;1;1234;Gamma;Gry Lis;gry@example.com;20.2.2030;9.4.2030',
    'Gran;Ribe;2;1235;Gamma;Hal Lis;;20.2.2030;9.4.2030',
  ];
  await staff.post('/room-imports', confirmation(await paste(...lines)));
  const [{ id }] = (await staff.get(`/portfolio/rooms/${(await roomOf('gry@example.com')).id}`)).stays;
  await staff.post(`/stays/${id}/left`, { lastNight: '2030-02-28' });

  const { rows } = await paste(...lines);

  assert.deepEqual(
    rows.map(({ action, decision }) => [action, decision?.event]),
    [
      ['unchanged', 'left'],
      ['unchanged', undefined],
    ],
  );
});

test('a code or a room that a spreadsheet has reformatted is pointed out', async () => {
  const cells = ['1;4711.0', '2;4.711', '3;4,7E+03', '101,0;4711', '14-Feb;4711', '2030-04-01;4711'];
  const preview = await paste(...[...cells, '1.04;4711#', '2-14;0471'].map((pair) => `Hyld;Ribe;${pair}`));

  assert.deepEqual(noticesOf(preview), [...cells.map(() => 'reformatted'), '', '']);
});

test('a room that Excel has made a number or a date of does not become another room unnoticed', async () => {
  const listOf = (...labels) => paste(...labels.map((label) => `Tjørn;Ribe;${label};4711`));
  await staff.post('/room-imports', confirmation(await listOf('007', '1.10', '1.04', '104', '2-14')));

  const preview = await listOf('1,04', '104', '8', '7', '1.1', '14-feb.', '2/14/30');

  assert.deepEqual(actionsOf(preview), ['unchanged', 'unchanged', ...Array(5).fill('new')]);
  assert.deepEqual(noticesOf(preview), ['', '', '', ...Array(4).fill('reformatted')]);
});

test('with askFirst, a room list asks before it ends a code, and not about an invite that is held back', async () => {
  const until = async (end, ...more) =>
    confirmation(await paste(`Røn;Ribe;1;4711;;Eva Lund;eva.lund@example.com;2030-02-01;${end}`, ...more), {
      askFirst: true,
    });
  await staff.post('/room-imports', await until('2030-04-01'));

  const ending = await until('2030-02-27', 'Røn;Ribe;2;4712');
  const { details } = await refused(staff.send('POST', '/room-imports', ending), 409, 'needs_confirmation');

  assert.deepEqual(
    details.warnings.map(({ code }) => code),
    ['code_ends'],
  );
  assert.deepEqual(await until('2030-02-27', 'Røn;Ribe;2;4712'), ending);
});

test('only staff import rooms', async () => {
  const { contact } = await server.addCrew();
  await refused(
    contact.send('POST', '/room-imports/preview', { file: sample('rooms.csv') }),
    403,
    'forbidden',
  );
});
