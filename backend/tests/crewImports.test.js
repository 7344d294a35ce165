import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { overlaps } from '@tenant-housing/common/rules/stays';
import fc from 'fast-check';
import { refused } from './support/client.js';
import { confirmation, errorsOf, sample } from './support/lists.js';
import { startServer } from './support/server.js';

const server = await startServer({ at: '2030-02-01T10:00:00Z' });
const { staff, day } = server;
after(server.stop);

let serial = 0;

/** A company with rooms such as `{ Birkely: 2 }`, labelled from 1, and its contact's way through a list. */
async function addCompany(houses) {
  const company = await server.addCompany();
  const rooms = {};
  for (const [name, count] of Object.entries(houses)) {
    const { id: propertyId } = await server.addProperty({ name });
    for (let label = 1; label <= count; label++) {
      rooms[`${name} ${label}`] = await server.addRoom({ company, propertyId, label: String(label) });
    }
  }
  const contact = await server.addContact(company);
  const domain = `crew${++serial}.example.com`;
  const person = (name, from, to, more) => ({
    name,
    email: `${name}@${domain}`,
    start: day(from),
    end: day(to),
    ...more,
  });
  const check = (rows, options) =>
    contact.post('/crew-imports/check', {
      ...options,
      rows: rows.map((row, index) => ({ line: index + 1, ...row })),
    });
  async function bring(rows, options) {
    const preview = await check(rows, options);
    await contact.post('/crew-imports', confirmation(preview, options));
    return preview;
  }
  const stays = async () =>
    (
      await server.db
        .selectFrom('stays')
        .innerJoin('users', 'users.id', 'stays.userId')
        .select(['name', 'start', 'end'])
        .where('stays.companyId', '=', company.id)
        .orderBy('start')
        .orderBy('name')
        .execute()
    ).map(Object.values);
  return { company, rooms, contact, person, check, bring, stays };
}

const placesOf = ({ rows }) =>
  rows.map(({ roomId, propertyName, roomLabel }) => roomId && `${propertyName} ${roomLabel}`);
const actionsOf = ({ rows }) => rows.map(({ action }) => action);

test('a file is previewed with a room for everyone, and nothing is stored until it is confirmed', async () => {
  const { contact, stays } = await addCompany({ Birkely: 5 });

  const preview = await contact.post('/crew-imports/preview', { file: sample('polish.xlsx') });

  assert.deepEqual(
    preview.rows.map(({ name, email, language, start, end, errors }) => ({
      name,
      email,
      language,
      start,
      end,
      errors,
    })),
    JSON.parse(sample('expected.json')).map((row) => ({ ...row, errors: [] })),
  );
  assert.equal(new Set(placesOf(preview)).size, 5);
  assert.deepEqual(await stays(), []);

  const body = { ...confirmation(preview), clientId: 'polish-crew' };
  assert.equal((await contact.send('POST', '/crew-imports', body)).status, 201);
  assert.equal((await contact.send('POST', '/crew-imports', body)).status, 200);
  assert.equal((await stays()).length, 5);
  assert.equal((await server.signIn('soren.kjaer@example.com')).language, 'da');
});

test('errors name their row and cause, and a corrected row is checked again', async () => {
  const { contact } = await addCompany({ Birkely: 4 });

  const preview = await contact.post('/crew-imports/preview', { file: sample('three-bad-rows.csv') });

  assert.deepEqual(errorsOf(preview), ['', 'bad_email', 'end_before_start', 'duplicate']);
  assert.deepEqual(preview.rows[3].errors, [
    { line: 5, field: 'email', code: 'duplicate', params: { line: 2 } },
  ]);
  const rows = preview.rows.map(({ given }) => given);
  rows[1].email = 'marek.nowak@example.com';
  assert.deepEqual(errorsOf(await contact.post('/crew-imports/check', { rows })).slice(0, 2), ['', '']);
});

test('dates that could be read both ways are asked about', async () => {
  const { contact } = await addCompany({ Birkely: 1 });
  const file = sample('ambiguous-dates.csv');

  await refused(contact.send('POST', '/crew-imports/preview', { file }), 400, 'ambiguous_dates');
  const { rows } = await contact.post('/crew-imports/preview?dateOrder=mdy', { file });
  assert.deepEqual([rows[0].start, rows[0].end], ['2030-03-04', '2030-05-06']);
});

test('one pair of dates serves the rows that have none, and an unknown language becomes English', async () => {
  const { contact } = await addCompany({ Birkely: 2 });
  const text =
    'Name,Mail,Language,From,To\nOla,ola@example.com,Ukrainian\nJan,jan@example.com,pl,1.4.2030,2.4.2030';

  assert.deepEqual(errorsOf(await contact.post('/crew-imports/paste', { text })), ['required,required', '']);
  const { rows } = await contact.post('/crew-imports/paste?start=2030-03-01&end=2030-03-09', { text });
  assert.deepEqual(
    rows.map(({ start, language, notices }) => [start, language, notices.length]),
    [
      ['2030-03-01', 'en', 1],
      ['2030-04-01', 'pl', 0],
    ],
  );
});

test('a crew is kept in one property where it fits, and spills over where it does not', async () => {
  const { person, check } = await addCompany({ Anker: 2, Birkely: 3 });
  const crew = (size) => Array.from({ length: size }, (_, index) => person(`p${index}`, 5, 20));

  assert.deepEqual(placesOf(await check(crew(3))), ['Birkely 1', 'Birkely 2', 'Birkely 3']);
  const tooMany = await check(crew(6));
  assert.deepEqual(placesOf(tooMany).slice(3), ['Anker 1', 'Anker 2', null]);
  assert.equal(errorsOf(tooMany)[5], 'no_room');
});

test('a named room that is taken says by whom, and another is offered', async () => {
  const { rooms, person, check } = await addCompany({ Anker: 1, Birkely: 2 });
  await server.addResident(rooms['Birkely 2'], { name: 'Jonas Weber' });

  const preview = await check([
    person('a', 5, 20, { room: 'Room 2' }),
    person('b', 5, 20, { room: 'birkely 1' }),
  ]);

  const [{ errors, alternative }] = preview.rows;
  assert.deepEqual(
    [errors[0].code, errors[0].params.name, errors[0].params.firstFreeDate],
    ['overlap', 'Jonas Weber', day(11)],
  );
  assert.equal(alternative.roomId, rooms['Anker 1'].id);
  const unclear = await check([person('a', 5, 20, { room: '1' }), person('b', 5, 20, { room: '9' })]);
  assert.deepEqual(errorsOf(unclear), ['ambiguous_room', 'unknown_room']);
});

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

test('when a room is taken between preview and confirmation, nothing is written', async () => {
  const { contact, rooms, person, check, stays } = await addCompany({ Birkely: 2 });
  const preview = await check([person('ana', 5, 20), person('bo', 5, 20)]);
  await server.addResident(rooms['Birkely 2']);

  const { details } = await refused(
    contact.send('POST', '/crew-imports', confirmation(preview)),
    409,
    'list_changed',
  );

  assert.deepEqual([details.line, (await stays()).length], [2, 1]);
});

test('of five people who confirm the same list at once, one books it', async () => {
  const { contact, person, check, stays } = await addCompany({ Birkely: 3 });
  const body = confirmation(await check(['ana', 'bo', 'cy'].map((name) => person(name, 5, 20))));

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => contact.send('POST', '/crew-imports', body)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409, 409]);
  assert.equal((await stays()).length, 3);
});

test('two people cannot share an address, and a period that is over is refused', async () => {
  const { person, check } = await addCompany({ Birkely: 3 });
  const ana = person('ana', 5, 20);

  const preview = await check([ana, person('bo', 30, 40, { email: ana.email }), person('cy', -20, -10)]);

  assert.deepEqual(errorsOf(preview), ['', 'shared_address', 'in_the_past']);
});

test('a contact learns nothing of another company’s people or rooms', async () => {
  const { person, check, contact } = await addCompany({ Birkely: 2 });
  const other = await server.addCrew({ name: 'Secret Person' });

  const preview = await check([
    person('guess', 0, 5, { email: other.resident.email }),
    person('ana', 30, 40, { roomId: other.room.id }),
  ]);

  assert.deepEqual(errorsOf(preview), ['ask_operator', 'unknown_room']);
  assert.doesNotMatch(JSON.stringify(preview), /Secret|House|482916/);
  const rows = [{ line: 1, ...person('ana', 30, 40) }];
  await refused(
    contact.send('POST', '/crew-imports/check', { rows, companyId: other.company.id }),
    403,
    'forbidden',
  );
  await refused(other.resident.send('POST', '/crew-imports/check', { rows }), 403, 'forbidden');
});

test('staff house a crew in the rooms of the company that they name', async () => {
  const { company, person } = await addCompany({ Birkely: 1 });
  const options = { companyId: company.id };
  const ana = person('ana', 5, 20);

  const preview = await staff.post('/crew-imports/check', { ...options, rows: [{ line: 1, ...ana }] });
  await staff.post('/crew-imports', confirmation(preview, options));

  assert.equal((await server.signIn(ana.email)).companyId, company.id);
});

test('a file over 5 MB, and one that is no list, are refused with the cause', async () => {
  const { contact } = await addCompany({});
  const preview = (file) => contact.send('POST', '/crew-imports/preview', { file });

  await refused(preview(Buffer.alloc(5 * 1024 * 1024 + 1, 'a')), 413, 'too_large');
  await refused(preview(sample('polish.xlsx').subarray(0, 3000)), 400, 'unreadable_list');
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
