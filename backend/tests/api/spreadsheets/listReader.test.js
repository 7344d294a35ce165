import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { ListRefusal } from '../../../src/imports/ListRefusal.js';
import { parseList } from '../../../src/imports/parseList.js';
import { sample } from '../../support/lists.js';
import { excelDate, fourDigits, workbook } from '../../support/workbook.js';

const readCrew = (source, options) => parseList(source, { kind: 'crew', ...options });
const readRooms = (source) => parseList(source, { kind: 'rooms' });
const people = ({ rows }) =>
  rows.map(({ name, email, language, start, end }) => ({ name, email, language, start, end }));

const PERIOD = { start: '2030-03-04', end: '2030-04-26' };
const PAIR = [
  { name: 'Łukasz Wójcik', email: 'lw@example.com', language: 'pl', ...PERIOD },
  { name: 'Jürgen Weiß', email: 'jw@example.com', language: 'de', ...PERIOD },
];
const DATES = '4.3.2030;26.4.2030';
const ROWS = `Łukasz Wójcik;lw@example.com;pl;${DATES}\nJürgen Weiß;jw@example.com;de;${DATES}`;
const withNames = (header, first, second) =>
  `${header};Mail;Lang;From;To\n${ROWS.replace(PAIR[0].name, first).replace(PAIR[1].name, second)}`;
const withDates = (start, end) => `Ana Pop\tana@example.com\tro\t${start}\t${end}`;

describe('a crew list', () => {
  for (const file of ['clean.csv', 'danish-excel.csv', 'pasted-from-a-sheet.txt', 'polish.xlsx']) {
    test(`is read from ${file}`, async () => {
      assert.deepEqual(people(await readCrew(sample(file))), JSON.parse(sample('expected.json')));
    });
  }

  const spellings = {
    'German headings': `Name;E-Mail-Adresse;Sprache;Anreisedatum;Abreise\n${ROWS}`,
    'Italian headings': `Nome e cognome;Indirizzo e-mail;Lingua;Data di arrivo;Data di partenza\n${ROWS}`,
    'Polish headings': `Imię i nazwisko;Adres e-mail;Język;Data przyjazdu;Data wyjazdu\n${ROWS}`,
    'Romanian headings': `Nume;Adresa de e-mail;Limba;De la;Până la\n${ROWS}`,
    'headings from a program': `fullName;email_address;LANG;start_date (dd.mm.yyyy);endDate *\n${ROWS}`,
    'headings that it does not know': `Who;Contact;Speaks;First shift;Last shift\n${ROWS}`,
    'longer headings': `Employee;Contact e-mail;Language;Start of stay;End of stay\n${ROWS}`,
    'a header of two rows': `Name;Mail;Language;Stay;\n;;;From;To\n${ROWS}`,
    'no header': ROWS,
    'numbered lines': ROWS.replace(/^/gm, '1. '),
    'one year for both dates': ROWS.replaceAll(DATES, '4.3.-26.4.2030'),
    'a title and no header': `Crew, week 10\n\n${ROWS}`,
    'a separator line and titles with commas': `sep=;\nNordvind, Esbjerg, week 10\nName;Mail\n${ROWS}`,
    bars: ROWS.replaceAll(';', ' | '),
    'columns lined up with spaces': ROWS.replaceAll(';', '   '),
    'single spaces': ROWS.replaceAll(';', ' '),
    'old Mac line ends': ROWS.replace('\n', '\r'),
    'running numbers and a trade': ROWS.replace(/^/gm, (_, at) => `${at ? 2 : 1};Welder;`),
    'birthdays and phone numbers': ROWS.replaceAll(';pl', ';1.2.1988;+48 600 100 200;pl').replace(
      ';de',
      ';5.6.1979;0171 555;de',
    ),
    'a foreman in every row': ROWS.replace(/^/gm, 'boss@example.com;'),
    'a repeated header and a total': `Name;Mail\n${ROWS.replace('\n', '\nName;Mail\n')}\nTotal;2`,
    'the end before the start': `To;From;Name;Mail;Lang\n${ROWS.replace(/^(.*);(.*);(.*)$/gm, '$3;$2;$1')}`,
    'the period in one cell': `Navn;Mail;Sprog;Periode\n${ROWS.replaceAll(DATES, '4.3.2030 – 26.4.2030')}`,
    'one period in the title': `Fra;4.3.2030\nTil;26.4.2030\nNavn;Mail;Sprog\n${ROWS.replaceAll(DATES, '')}`,
    'language names': ROWS.replace(';pl', ';język polski').replace(';de', ';Tedesco / Inglese'),
    locales: ROWS.replace(';pl', ';pl-PL').replace(';de', ';de_AT'),
    'links for addresses': ROWS.replace('lw@', 'mailto:LW@').replace('jw@example.com', 'JW <jw@example.com>'),
    'Name as the surname': withNames('Name;Vorname', 'Wójcik;Łukasz', 'Weiß;Jürgen'),
    'Nome as the given name': withNames('Cognome;Nome', 'Wójcik;Łukasz', 'Weiß;Jürgen'),
    'the surname first': withNames('Nazwisko i imię', 'Wójcik Łukasz', 'Weiß Jürgen'),
    'a comma after the surname': withNames('Name', 'Wójcik, Łukasz', '"Weiß, Jürgen"'),
    'names apart and no header': ROWS.replaceAll(' ', ';'),
    'a stray NUL': Buffer.from(ROWS.replace(' ', '\0')),
    'UTF-16 with no byte order mark': iconv.encode(`Name;Mail\n${ROWS}`, 'utf16le'),
    'UTF-16': iconv.encode(ROWS, 'utf16'),
  };
  for (const [spelling, source] of Object.entries(spellings)) {
    test(`is read with ${spelling}`, async () => assert.deepEqual(people(await readCrew(source)), PAIR));
  }

  test('is read from the recipients of a mail', async () => {
    const { rows } = await readCrew('Łukasz Wójcik <lw@example.com>; "Weiß, Jürgen" <jw@example.com>');
    assert.deepEqual(
      rows.map(({ name, email }) => [name, email]),
      PAIR.map(({ name, email }) => [name, email]),
    );
  });

  const namesAlone = {
    'a heading': 'Name\nAna Pop\nJan Lis',
    'nothing else': 'Ana Pop\nJan Lis',
    'languages and dates': `Ana Pop;ro;${DATES}\nJan Lis;pl;${DATES}`,
    'dates after a space': 'Ana Pop 4.3.2030 26.4.2030\nJan Lis 4.3.2030 26.4.2030',
    'cells that read as headings': 'Navn;Sprog;Ejendom;Værelse\nAna Pop;da;Hus 3;A\nJan Lis;da;Hus 3;B',
    'a colleague who has an address': 'Ana Pop;;ro\nJan Lis;jan@example.com;pl',
  };
  for (const [rest, text] of Object.entries(namesAlone)) {
    test(`may have names alone, with ${rest}`, async () => {
      assert.deepEqual(
        (await readCrew(text)).rows.map(({ name }) => name),
        ['Ana Pop', 'Jan Lis'],
      );
    });
  }

  test('may have a phone number and a project', async () => {
    for (const headings of [
      'Mobile no.;Project',
      'Tlf.;Sagsnr.',
      'Handy;Projekt',
      'Cellulare;Commessa',
      'Nr telefonu;Projekt',
      'Număr de telefon;Proiect',
    ]) {
      const [{ phone, project }] = (await readCrew(`Name;${headings}\nAna Pop;20 30 40 50;Thor`)).rows;
      assert.deepEqual([phone, project], ['20 30 40 50', 'Thor'], headings);
    }
  });

  test('says which columns it had to guess', async () => {
    const { guessedHeadings } = await readCrew(`Name;Mail;Language;Hired;Valid until\n${ROWS}`);
    assert.deepEqual(guessedHeadings, ['Hired', 'Valid until']);
  });

  test('may have numbers for names that are not known yet', async () => {
    const { rows } = await readCrew('Welder 1, w1@example.com\nWelder 2, w2@example.com');
    assert.equal(rows[1].name, 'Welder 2');
  });

  test('may name a room for some of its people', async () => {
    const { rows } = await readCrew('Ana Pop, ana@example.com, ro\nMarco Ricci, marco@example.com, it, 104');
    assert.deepEqual(
      rows.map(({ room }) => room),
      ['', '104'],
    );
  });

  test('keeps people whose address is mistyped or missing, and says which lines it passed over', async () => {
    const { rows, skippedLines } = await readCrew(
      `Ana Pop;ana.example.com;ro\n${ROWS}\nJan Lis\nUpdated 3 March`,
    );
    assert.deepEqual(
      rows.map(({ line }) => line),
      [1, 2, 3, 4],
    );
    assert.deepEqual(skippedLines, [5]);
  });

  test('is found on a later sheet of a workbook', async () => {
    const list = await readCrew(
      workbook({
        Notes: [['Ask Mette']],
        Crew: PAIR.map(({ name, email, language }) => [
          name,
          email,
          language,
          excelDate(PERIOD.start),
          excelDate(PERIOD.end),
        ]),
      }),
    );
    assert.deepEqual([list.sheet, people(list)], ['Crew', PAIR]);
  });
});

describe('dates', () => {
  const spellings = [
    ['2030/3/4', '2030.04.26'],
    ['20300304', '2030-04-26T00:00:00Z'],
    ['04032030', '26042030'],
    ['04.03.30', '26-04-30'],
    ['4/3/2030 14:00', '26/4/2030 10:00'],
    ['3/4/30', '4/26/30'],
    ['4/3-2030', '26/4 2030'],
    ['4. 3. 2030', '26. 04. 2030 r.'],
    ['Monday, March 4th, 2030', 'Fri 26-Apr-30'],
    ['mandag den 4. marts 2030', '26. April 2030'],
    ['4 marca 2030', '26 kwi 2030'],
    ['4. März 2030', '26 aprilie 2030'],
    ['mar 4 marzo 2030', '26 IV 2030'],
  ];
  for (const [start, end] of spellings) {
    test(`are read as ${start} and ${end}`, async () => {
      const [row] = (await readCrew(withDates(start, end))).rows;
      assert.deepEqual({ start: row.start, end: row.end }, PERIOD);
    });
  }

  test('that lost their format in Excel are still dates', async () => {
    const list = await readCrew(`Name;Mail;Lang;From;To\n${ROWS.replaceAll(DATES, '47546;47599')}`);
    assert.deepEqual(people(list), PAIR);
  });

  test('that could be read both ways are asked about, never guessed', async () => {
    await assert.rejects(readCrew(sample('ambiguous-dates.csv')), {
      code: 'ambiguous_dates',
      details: { line: 2, value: '03/04/2030', dayFirstDate: '2030-04-03', monthFirstDate: '2030-03-04' },
    });
    for (const [dateOrder, start] of [
      ['dmy', '2030-04-03'],
      ['mdy', '2030-03-04'],
    ]) {
      assert.equal((await readCrew(sample('ambiguous-dates.csv'), { dateOrder })).rows[0].start, start);
    }
  });

  test('are asked about when the list contradicts itself, or has dashes with the month first', async () => {
    const contradicting = `${withDates('03/04/2030', '26/04/2030')}\n${withDates('04/26/2030', '05/26/2030')}`;
    await assert.rejects(readCrew(contradicting), { code: 'ambiguous_dates' });
    await assert.rejects(readCrew(withDates('03-04-2030', '04-26-2030')), { code: 'ambiguous_dates' });
  });

  test('that do not exist stay as they were typed', async () => {
    assert.equal((await readCrew(withDates('30.02.2030', '26.04.2030'))).rows[0].start, '30.02.2030');
  });
});

describe('a room list', () => {
  const rooms = ({ rows }) =>
    rows.map(({ property, city, room, doorCode }) => [property, city, room, doorCode]);

  test('gives rooms with their occupants', async () => {
    const { rows } = await readRooms(sample('rooms.csv'));
    assert.deepEqual(rows[0], {
      line: 2,
      property: 'Havnehuset',
      city: 'Esbjerg',
      room: '101',
      doorCode: '0471',
      company: 'Nordvind Montage',
      name: 'Łukasz Wójcik',
      email: 'lukasz.wojcik@example.com',
      phone: '',
      project: '',
      language: 'pl',
      ...PERIOD,
    });
    assert.equal(rows.length, 4);
  });

  test('keeps the zero of a code however Excel stored it, and a property written once', async () => {
    const file = workbook({
      Rooms: [
        ['Objekt', 'Ort', 'Zimmer-Nr.', 'Türcode'],
        ['Birkely', 'Fredericia', 1, fourDigits(471)],
        ['', '', 1.1, '0471'],
        ['', '', 3, '="0471"'],
      ],
    });
    assert.deepEqual(
      rooms(await readRooms(file)),
      ['1', '1.1', '3'].map((room) => ['Birkely', 'Fredericia', room, '0471']),
    );
  });
});

describe('a list is refused with the cause', () => {
  const manyRows = Array.from({ length: 2001 }, (_, index) => `Person,p${index}@example.com`).join('\n');
  const refusals = [
    ['empty_list', 'it has only a header', () => readCrew('Name;Mail')],
    ['no_addresses', 'it has no people', () => readCrew('Birkely;1;0471\nBirkely;2;8826')],
    ['no_room_columns', 'its rooms have no header', () => readRooms('Birkely;Fredericia;1;0471')],
    ['unclosed_quote', 'a quote would swallow the rest', () => readCrew(`"${ROWS}`)],
    ['too_many_rows', 'it has over 2,000 rows', () => readCrew(manyRows)],
    ['list_too_large', 'it unpacks to over 50 MB', () => readCrew(workbook({ Big: [['x'.repeat(53e6)]] }))],
    ['unreadable_list', 'it is an XLS file', () => readCrew(Buffer.from('d0cf11e0a1b11ae10000', 'hex'))],
    [
      'too_many_rows',
      'its sheet goes on past line 5,000',
      () => readCrew(workbook({ Long: [['Name'], ...Array(5000).fill(['']), ['Ana Pop']] })),
    ],
    ['unreadable_list', 'the workbook is cut off', () => readCrew(sample('polish.xlsx').subarray(0, 3000))],
  ];
  for (const [code, cause, read] of refusals) test(`when ${cause}`, () => assert.rejects(read, { code }));

  test('and never with a crash, whatever its cells hold', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...ROWS.split(/[;\n]/), 'Name', 'Mail', 'Room', 'House'),
    );
    const table = fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(table, fc.constantFrom('crew', 'rooms'), async (rows, kind) => {
        const text = rows.map((cells) => cells.join(';')).join('\n');
        await parseList(text, { kind }).catch((error) => assert.ok(error instanceof ListRefusal, error));
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
