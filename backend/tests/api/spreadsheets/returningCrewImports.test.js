import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { overlaps } from '@tenant-housing/common/rules/stays';
import fc from 'fast-check';
import { refused } from '../../support/client.js';
import { actionsOf, addListingCompany, confirmation, errorsOf, placesOf } from '../../support/lists.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2030-02-01T10:00:00Z' });
const { staff, day } = server;
after(server.stop);

const addCompany = (houses) => addListingCompany(server, houses);

test('the same list next week is unchanged, changed or a further rotation, and never a second booking', async () => {
  const { person, bring, stays } = await addCompany({ Birkely: 4 });
  await bring(['ana', 'bo', 'cy', 'missing'].map((name) => person(name, 5, 20)));

  const preview = await bring([person('ana', 5, 20), person('bo', 7, 30), person('cy', 40, 50)]);

  assert.deepEqual(actionsOf(preview), ['unchanged', 'changed', 'rotation']);
  assert.deepEqual(preview.rows[1].previous, { start: day(5), end: day(20) });
  assert.deepEqual(placesOf(preview), ['Birkely 1', 'Birkely 2', 'Birkely 3']);
  assert.deepEqual(await stays(), [
    ['ana', day(5), day(20)],
    ['cy', day(5), day(20)],
    ['missing', day(5), day(20)],
    ['bo', day(7), day(30)],
    ['cy', day(40), day(50)],
  ]);
});

test('two crews that follow each other in a room can slip together, but not into each other', async () => {
  const { person, check, bring, stays } = await addCompany({ Birkely: 1 });
  await bring([person('ana', 5, 20), person('bo', 21, 40)]);

  assert.deepEqual(errorsOf(await check([person('ana', 12, 27)])), ['overlap']);
  await bring([person('ana', 12, 27), person('bo', 28, 47)]);

  assert.deepEqual(await stays(), [
    ['ana', day(12), day(27)],
    ['bo', day(28), day(47)],
  ]);
});

test('a list with next week’s dates does not lock out someone who has moved in', async () => {
  const { person, bring, stays } = await addCompany({ Birkely: 1 });
  await bring([person('ana', -3, 20)]);

  const { rows } = await bring([person('ana', 7, 30)]);

  assert.equal(rows[0].notices[0].code, 'already_arrived');
  assert.deepEqual(await stays(), [['ana', day(-3), day(30)]]);
});

test('with askFirst, a list that starts or ends a code at once is described and not written', async () => {
  const { contact, person, bring, check, stays } = await addCompany({ Birkely: 3 });
  await bring([person('ana', -5, 20)]);
  await bring([person('bo', 5, 20)], { askFirst: true });
  const before = await stays();
  const preview = await check([person('ana', -5, -1), person('bo', 0, 20), person('cy', -360, 20)]);

  const asking = contact.send('POST', '/crew-imports', confirmation(preview, { askFirst: true }));

  const { details } = await refused(asking, 409, 'needs_confirmation');
  assert.deepEqual(
    details.warnings.map(({ name, code, room }) => `${name} ${code} ${room}`),
    [
      'ana code_ends Birkely 1',
      'bo code_starts Birkely 2',
      'cy starts_in_past Birkely 3',
      'cy code_starts Birkely 3',
    ],
  );
  assert.deepEqual(await stays(), before);
});

test('a stay split over two rows is shortened and followed by a rotation', async () => {
  const { person, bring, stays } = await addCompany({ Birkely: 2 });
  await bring([person('ana', 5, 40)]);

  assert.deepEqual(actionsOf(await bring([person('ana', 5, 15), person('ana', 25, 40)])), [
    'changed',
    'rotation',
  ]);
  assert.deepEqual(await stays(), [
    ['ana', day(5), day(15)],
    ['ana', day(25), day(40)],
  ]);
});

test('a row covers both stays of someone who changed rooms, and leaves a closed stay alone', async () => {
  const { contact, rooms, person, bring, stays } = await addCompany({ Birkely: 3 });
  const [ana, bo] = [person('ana', -5, 20), person('bo', -5, 20)];
  await bring([ana, bo]);
  const stayIn = async (label) => (await contact.get(`/portfolio/rooms/${rooms[label].id}`)).stays[0].id;
  await contact.post(`/stays/${await stayIn('Birkely 1')}/move`, {
    roomId: rooms['Birkely 3'].id,
    date: day(2),
  });
  await staff.post(`/stays/${await stayIn('Birkely 2')}/close`, { reason: 'Went home' });

  const preview = await bring([
    { ...ana, end: day(30) },
    { ...bo, end: day(30) },
  ]);

  assert.deepEqual(actionsOf(preview), ['changed', 'unchanged']);
  assert.deepEqual(await stays(), [
    ['ana', day(-5), day(2)],
    ['bo', day(-5), day(20)],
    ['ana', day(2), day(30)],
  ]);
});

test('same-day changeovers are offered, made in bulk, and hold when the list comes again', async () => {
  const { person, check, bring, stays } = await addCompany({ Birkely: 2 });
  const leaving = [person('ana', 1, 10), person('bo', 1, 10)];
  const arriving = [person('cy', 10, 20), person('di', 10, 20), person('ed', 20, 30)];
  await bring(leaving);

  assert.deepEqual(errorsOf(await check(arriving.slice(0, 2))), ['changeover', 'changeover']);
  const { rows } = await bring(arriving, { endEarlierStays: true });

  assert.deepEqual(rows[0].notices[0], { code: 'changeover', params: { name: 'ana', end: day(9) } });
  assert.deepEqual(
    (await stays()).map(([name, , end]) => [name, end]),
    [
      ['ana', day(9)],
      ['bo', day(9)],
      ['cy', day(19)],
      ['di', day(20)],
      ['ed', day(30)],
    ],
  );
  assert.deepEqual(new Set(actionsOf(await check([...leaving, ...arriving]))), new Set(['unchanged']));
});

test('whatever lists come, their sound rows can be confirmed, and no room or person is booked twice', async () => {
  const row = fc.record({
    name: fc.constantFrom('ana', 'bo', 'cy', 'di', 'ed'),
    from: fc.integer({ min: -2, max: 14 }),
    nights: fc.integer({ min: 0, max: 6 }),
    room: fc.constantFrom('', '', '1', '2'),
  });
  const list = fc.record({
    rows: fc.array(row, { minLength: 1, maxLength: 7 }),
    endEarlierStays: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(list, { minLength: 4, maxLength: 4 }), async (lists) => {
      const { company, contact, person, check } = await addCompany({ Birkely: 2 });
      for (const { rows, ...options } of lists) {
        const preview = await check(
          rows.map(({ name, from, nights, room }) => person(name, from, from + nights, { room })),
          options,
        );
        const sound = preview.rows.filter(({ action }) => action);
        if (sound.length > 0) await contact.post('/crew-imports', confirmation({ rows: sound }, options));

        const stays = await server.db
          .selectFrom('stays')
          .selectAll()
          .where('companyId', '=', company.id)
          .execute();
        const clash = (one, other) =>
          (one.roomId === other.roomId || one.userId === other.userId) && overlaps(one, other);
        assert.ok(stays.every((one, index) => !stays.slice(0, index).some((other) => clash(one, other))));
        for (const shown of sound.filter(({ action }) => action !== 'unchanged')) {
          assert.ok(stays.some(({ start }) => start === shown.start));
          assert.ok(stays.some(({ roomId, end }) => roomId === shown.roomId && end === shown.end));
        }
      }
    }),
    { seed: 11, numRuns: 80 },
  );
});
