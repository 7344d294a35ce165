import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import fc from 'fast-check';
import { refused } from '../../support/client.js';
import { actionsOf, addListingCompany, confirmation, errorsOf, noticesOf } from '../../support/lists.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2030-02-01T10:00:00Z' });
const { staff, day, db } = server;
after(server.stop);

const addCompany = (houses) => addListingCompany(server, houses);
const unchanged = (rows) => rows.map(() => 'unchanged');
const BY_NAME = { email: '' };

const everythingStored = () =>
  Promise.all(
    ['stays', 'stayChanges', 'invites', 'cases'].map((table) =>
      db.selectFrom(table).selectAll().orderBy('id').execute(),
    ),
  );

test('an old list undoes no later decision, says who made it, and overrules it on a row that is ticked', async () => {
  const { contact, person, bring, check, stayOf } = await addCompany({ Birkely: 9 });
  const list = [
    ...['left', 'closed'].map((name) => person(name, -5, 20)),
    person('absent', 0, 20),
    ...['cancelled', 'replaced', 'extended', 'postponed'].map((name) => person(name, 5, 20)),
  ];
  await bring(list);
  const path = async (name) => `/stays/${(await stayOf(name)).id}`;
  await contact.post(`${await path('left')}/left`, { lastNight: day(-1) });
  await staff.post(`${await path('closed')}/close`, { reason: 'Went home' });
  await contact.post(`${await path('absent')}/no-show`);
  await contact.post(`${await path('cancelled')}/cancel`);
  await contact.post(`${await path('replaced')}/replace`, { name: 'Stand In', language: 'en' });
  await contact.patch(await path('extended'), { end: day(30) });
  await contact.patch(await path('postponed'), { start: day(40), end: day(50) });
  const before = await everythingStored();

  const again = await bring(list);

  assert.deepEqual(actionsOf(again), unchanged(list));
  assert.deepEqual(
    again.rows.map(({ decision }) => decision.event),
    ['left', 'staff', 'no_show', 'cancelled', 'replaced', 'dates', 'dates'],
  );
  assert.deepEqual(
    again.rows.slice(0, 2).map(({ decision }) => decision.byName),
    [contact.name, staff.name],
  );
  assert.deepEqual(await everythingStored(), before);

  const ticked = await bring(list.map((row) => ({ ...row, overrules: true })));

  assert.deepEqual(actionsOf(ticked), ['changed', ...Array(4).fill('rotation'), 'changed', 'changed']);
  for (const { name, end } of list) assert.equal((await stayOf(name)).end, end);
  const settled = await check(list);
  assert.deepEqual(
    [actionsOf(settled), settled.rows.filter(({ conflict }) => conflict)],
    [unchanged(list), []],
  );
});

test('last week’s list does not undo this week’s, and next week’s still applies', async () => {
  const { person, bring, check } = await addCompany({ Birkely: 1 });
  await bring([person('ana', 5, 20)]);
  await bring([person('ana', 5, 30)]);

  assert.deepEqual(actionsOf(await check([person('ana', 5, 20)])), ['unchanged']);
  assert.deepEqual(actionsOf(await check([person('ana', 5, 40)])), ['changed']);
});

test('a decision between preview and confirmation stops the list', async () => {
  const { contact, person, bring, check, stayOf } = await addCompany({ Birkely: 1 });
  await bring([person('ana', -5, 20)]);
  const preview = await check([person('ana', -5, 30)]);
  await contact.post(`/stays/${(await stayOf('ana')).id}/left`, { lastNight: day(-1) });

  await refused(contact.send('POST', '/crew-imports', confirmation(preview)), 409, 'list_changed');
  assert.deepEqual(actionsOf(await check([person('ana', 10, 30)])), ['rotation']);
});

test('whatever has been done in the app, the same list changes nothing', async () => {
  const name = fc.constantFrom('ana', 'bo', 'cy');
  const step = fc.record({
    name,
    other: name,
    kind: fc.nat(6),
    from: fc.integer({ min: 0, max: 22 }),
    room: fc.integer({ min: 4, max: 6 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 8 }), async (steps) => {
      const { contact, rooms, person, bring, check, stayOf } = await addCompany({ Birkely: 6 });
      const list = [
        person('ana', -3, 15),
        person('bo', 4, 15, BY_NAME),
        person('cy', 2, 9),
        person('cy', 14, 20),
      ];
      await bring(list);
      for (const { kind, from, room, ...who } of steps) {
        const [stay, other] = [await stayOf(who.name), await stayOf(who.other)];
        const path = `/stays/${stay?.id}`;
        const requests = [
          ['PATCH', path, { end: day(from) }],
          ['PATCH', path, { start: day(from), end: day(from + 6), wholeBooking: true }],
          ['POST', `${path}/move`, { roomId: rooms[`Birkely ${room}`].id, date: day(from % 10) }],
          ['POST', '/stay-swaps', { stayIds: [stay?.id, other?.id], date: day(from % 10) }],
          ['POST', `${path}/left`, { lastNight: day(-1) }],
          ['POST', `${path}/cancel`],
          ['POST', `${path}/replace`, { name: 'Stand In', language: 'en' }],
        ];
        if (!stay || (await contact.send(...requests[kind])).status >= 300) continue;
        assert.deepEqual(actionsOf(await check(list)), unchanged(list));
      }
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('people are booked by name alone, once, and a later list adds the address', async () => {
  const { person, bring, check, stayOf, stays } = await addCompany({ Birkely: 2 });
  const list = [person('Ștefan Pop', 5, 20, BY_NAME), person('Ștefan Pop', 30, 40, BY_NAME)];

  assert.deepEqual(noticesOf(await bring(list)), ['no_address', 'no_address']);
  for (const name of ['Ștefan Pop', 'POP STEFAN', '?tefan Pop']) {
    assert.deepEqual(actionsOf(await check(list.map((row) => ({ ...row, name })))), unchanged(list));
  }
  assert.deepEqual(actionsOf(await bring([person('Ștefan Pop', 50, 60, BY_NAME)])), ['rotation']);
  assert.deepEqual(actionsOf(await bring([{ ...list[0], email: 'stefan@example.com' }])), ['changed']);

  assert.deepEqual(actionsOf(await check(list)), unchanged(list));
  assert.equal((await stays()).length, 3);
  assert.equal((await server.signIn('stefan@example.com')).id, (await stayOf('Ștefan Pop')).userId);
  assert.deepEqual(noticesOf(await check([person('Ștefan Pop', 70, 80, BY_NAME)])), ['no_address,namesake']);
  const otherCompany = await addCompany({ Anker: 1 });
  assert.deepEqual(noticesOf(await otherCompany.check(list)), ['no_address', 'no_address']);
});

test('namesakes are told apart by their phone numbers or their rooms', async () => {
  const { person, bring, check, stays } = await addCompany({ Birkely: 4 });
  const jan = person('Jan Lis', 5, 20, BY_NAME);
  assert.deepEqual(errorsOf(await check([jan, jan])), ['', 'duplicate_name']);
  const list = [
    { ...jan, phone: '600 100 200' },
    { ...jan, phone: '600 100 300' },
  ];
  const byRoom = ['3', '4'].map((room) => ({ ...jan, name: 'Ion Pop', room }));
  await bring([...list, ...byRoom]);

  const { rows } = await bring([{ ...list[1], end: day(25) }, list[0], ...byRoom.toReversed()]);

  assert.deepEqual(
    rows.map(({ action, roomLabel }) => `${action} ${roomLabel}`),
    ['changed 2', 'unchanged 1', 'unchanged 4', 'unchanged 3'],
  );
  assert.equal((await stays()).length, 4);
});

test('an old list still finds someone whose name or address has been corrected', async () => {
  const { contact, person, bring, stayOf } = await addCompany({ Birkely: 4 });
  const list = [person('ana', 5, 20), person('Bo Lsi', 5, 20, BY_NAME)];
  await bring(list);
  await staff.patch(`/users/${(await stayOf('ana')).userId}`, { email: 'corrected@example.com' });
  await contact.patch(`/users/${(await stayOf('Bo Lsi')).userId}`, { name: 'Bo Lis' });

  const again = await bring(list);

  assert.deepEqual([actionsOf(again), noticesOf(again)], [unchanged(list), ['address_kept', '']]);
});

test('a later list corrects a name only on a row that is ticked', async () => {
  const { person, bring, stays } = await addCompany({ Birkely: 1 });
  const row = person('stefan', 5, 20, { name: 'Ștefan Pop' });
  assert.deepEqual(noticesOf(await bring([{ ...row, name: '?tefan Pop' }])), ['lost_letters']);

  const [offer] = (await bring([row])).rows;
  assert.deepEqual(
    [offer.action, offer.storedName, (await stays())[0][0]],
    ['unchanged', '?tefan Pop', '?tefan Pop'],
  );
  await bring([{ ...row, correctsName: true }]);
  assert.deepEqual(await stays(), [['Ștefan Pop', day(5), day(20)]]);
});

test('a list sets phone and project, but takes away or overwrites nothing that a person has entered', async () => {
  const { contact, person, bring, stayOf } = await addCompany({ Birkely: 2 });
  const extras = { phone: '+45 20 30 40 50', project: 'Thor' };
  const list = [person('ana', 5, 20, extras), person('bo', 5, 20, extras)];
  const stored = (name) => stayOf(name).then(({ phone, project }) => [phone, project]);

  assert.deepEqual(noticesOf(await bring([list[0], person('bo', 5, 20, { phone: '4,52E+09' })])), [
    '',
    'unusable_phone',
  ]);
  assert.deepEqual(actionsOf(await bring(list)), ['unchanged', 'changed']);
  assert.deepEqual(await stored('bo'), Object.values(extras));
  assert.deepEqual(actionsOf(await bring([person('ana', 5, 20), { ...list[1], project: 'Odin' }])), [
    'unchanged',
    'changed',
  ]);

  const { id, userId } = await stayOf('ana');
  await contact.patch(`/stays/${id}`, { project: 'Freja' });
  await contact.patch(`/users/${userId}`, { phone: '11 22 33 44' });
  assert.deepEqual((await bring([list[0]])).rows[0].conflict, extras);
  assert.deepEqual(await stored('ana'), ['11 22 33 44', 'Freja']);
  await bring([{ ...list[0], overrules: true }]);
  assert.deepEqual(await stored('ana'), Object.values(extras));
});

test('an exported list of people imports as unchanged, as CSV and XLSX and in every language', async () => {
  const { contact, rooms, person, bring, stayOf } = await addCompany({ 'Hus 3': 12 });
  await staff.patch(`/rooms/${rooms['Hus 3 1'].id}`, { label: '007' });
  await staff.patch(`/rooms/${rooms['Hus 3 2'].id}`, { label: '1.10' });
  await bring([
    person('Nowak, Anna', 5, 20, { ...BY_NAME, language: 'da' }),
    person('lw', 5, 20, { name: 'Łukasz Wójcik', phone: '+48 600 100 200', project: '=Thor; 2' }),
    ...['8', '9'].map((room) => person('Jan Lis', 5, 20, { ...BY_NAME, room })),
    ...['mover', 'leaver', 'deactivated'].map((name) => person(name, -5, 20)),
    person('Ion Pop', -5, 20, BY_NAME),
    person('Never Came', 30, 40, BY_NAME),
    person('mover', 30, 40),
  ]);
  const moving = { roomId: rooms['Hus 3 12'].id, date: day(3) };
  await contact.post(`/stays/${(await stayOf('Ion Pop')).id}/move`, moving);
  await contact.post(`/stays/${(await stayOf('mover')).id}/move`, { ...moving, date: day(35) });
  await contact.post(`/stays/${(await stayOf('leaver')).id}/left`, { lastNight: day(-2) });
  await contact.post(`/stays/${(await stayOf('Never Came')).id}/cancel`);
  await staff.patch(`/users/${(await stayOf('deactivated')).userId}`, { deactivated: true });
  const before = await everythingStored();

  const pathsIn = (language) =>
    ['csv', 'xlsx'].map((type) => `/portfolio/people.${type}?language=${language}`);
  for (const path of LANGUAGES.flatMap(pathsIn)) {
    const preview = await contact.post('/crew-imports/preview', { file: await contact.get(path) });
    const doubtful = preview.rows.filter(({ action, conflict }) => action !== 'unchanged' || conflict);
    assert.deepEqual([preview.rows.length, doubtful], [13, []], path);
    assert.ok(
      preview.rows.some(({ phone, project }) => phone === '+48 600 100 200' && project === '=Thor; 2'),
      path,
    );
    await contact.post('/crew-imports', confirmation(preview));
  }
  assert.deepEqual(await everythingStored(), before);
});
