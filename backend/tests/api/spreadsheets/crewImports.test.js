import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { addListingCompany, confirmation, errorsOf, placesOf, sample } from '../../support/lists.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2030-02-01T10:00:00Z' });
const { staff, day } = server;
after(server.stop);

const addCompany = (houses) => addListingCompany(server, houses);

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

test('a Windows file cannot be confirmed until its spelling is chosen', async () => {
  const { contact, stays } = await addCompany({ Birkely: 6 });
  const file = sample('workbooks/danish-and-polish-1252.csv');

  const unsure = await contact.post('/crew-imports/preview', { file });
  assert.deepEqual([unsure.encodings.length, new Set(errorsOf(unsure))], [2, new Set(['choose_spelling'])]);
  await refused(contact.send('POST', '/crew-imports', confirmation(unsure)), 400, 'invalid_input');

  await contact.post(
    '/crew-imports',
    confirmation(await contact.post('/crew-imports/preview?encoding=windows-1252', { file })),
  );
  assert.ok((await stays()).some(([name]) => name === 'Søren Kjær'));
});

test('a date that does not exist gets one error', async () => {
  const { person, check } = await addCompany({ Birkely: 1 });
  assert.deepEqual(errorsOf(await check([person('ana', 5, 20, { start: '31.02.2030' })])), ['bad_date']);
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
