import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { parseList } from '../../../src/imports/parseList.js';
import { sample } from '../../support/lists.js';
import {
  corrected,
  excelDate,
  struck,
  twoDecimals,
  withThousands,
  workbook,
} from '../../support/workbook.js';

const readCrew = (source, options) => parseList(source, { kind: 'crew', ...options });
const readRooms = (source) => parseList(source, { kind: 'rooms' });
const readSample = (name, options) => readCrew(sample(`workbooks/${name}`), options);
const cellsOf = ({ rows }, ...fields) => rows.map((row) => fields.map((field) => row[field]).join());

const [MADS, IULIA, KAROL] = ['Mads Holm', 'Iulia Stan', 'Karol Mazur'];
const assertCrew = (list, names) =>
  assert.deepEqual(
    cellsOf(list, 'name', 'start', 'end'),
    names.map((name) => `${name},2031-03-14,2031-04-25`),
  );

const HEADER = ['Name', 'E-mail', 'From', 'To'];
const rowOf = (name) => [name, `${name.split(' ')[0]}@example.com`, '14.3.2031', '25.4.2031'];

describe('a workbook', () => {
  test('passes over lines that a filter hides, and names them', async () => {
    const list = await readSample('filtered.xlsx');
    assertCrew(list, [MADS, KAROL]);
    assert.deepEqual([list.hiddenLines, list.skippedLines], [[3], [3]]);
  });

  test('passes over a hidden sheet, also when it is asked for', async () => {
    const list = await readSample('hidden-sheet.xlsx');
    assertCrew(list, [MADS, IULIA, KAROL]);
    assert.deepEqual([list.sheet, list.sheets, list.hiddenSheets.length], ['March', ['March'], 1]);
    await assert.rejects(readSample('hidden-sheet.xlsx', { sheet: list.hiddenSheets[0] }), {
      code: 'unknown_sheet',
    });
  });

  test('passes over a hidden column', async () => {
    const rows = [
      ['To', ...HEADER],
      ['1.4.2031', ...rowOf(MADS)],
    ];
    const list = await readCrew(workbook({ Crew: { rows, hiddenColumns: [1] } }));
    assertCrew(list, [MADS]);
    assert.deepEqual(list.hiddenColumns, ['A']);
  });

  test('counts merged cells for all their rows, also when the first is hidden', async () => {
    assertCrew(await readSample('merged-dates.xlsx'), [MADS, IULIA, KAROL]);
    const rows = [HEADER, rowOf(MADS), rowOf(KAROL).slice(0, 2)];
    assertCrew(await readCrew(workbook({ Crew: { rows, merges: ['C2:C3', 'D2:D3'], hiddenLines: [2] } })), [
      KAROL,
    ]);
  });

  test('takes a cell merged across the list for a heading, and across From and To for both days', async () => {
    const rows = [HEADER, ['Night Shift'], rowOf(MADS), [KAROL, '', '14.3.2031 - 25.4.2031']];
    const list = await readCrew(workbook({ Crew: { rows, merges: ['A2:D2', 'A4:B4', 'C4:D4'] } }));
    assertCrew(list, [MADS, KAROL]);
    assert.deepEqual(list.skippedLines, [2]);
  });

  test('keeps a room in its property when a filter hides the line that names it', async () => {
    const rows = [
      ['Property', 'City', 'Room'],
      ['Birkely', 'Esbjerg', 1],
      ['Old Mill', 'Ribe', 1],
      ['', '', 2],
    ];
    const list = await readRooms(workbook({ Rooms: { rows, hiddenLines: [3] } }));
    assert.deepEqual(cellsOf(list, 'property', 'city', 'room'), ['Birkely,Esbjerg,1', 'Old Mill,Ribe,2']);
  });

  test('takes the errors of formulas for empty cells', async () => {
    const codes = ['#REF!', '#N/A', '#I/T', '#NV', '#N/D!', '#VÆRDI!', '#DIV/0!', '#NAME?', '#####'];
    const rows = [...codes, '#4711'].map((code) => ['Birkely', 1, code]);
    const list = await readRooms(workbook({ Rooms: [['Property', 'Room', 'Code'], ...rows] }));
    assert.deepEqual(cellsOf(list, 'doorCode'), [...codes.map(() => ''), '#4711']);
  });

  test('keeps a row that has a phone number and dates, but has lost its name', async () => {
    const rows = [HEADER.with(1, 'Phone'), rowOf('#REF!').with(1, '20304050')];
    assertCrew(await readCrew(workbook({ Crew: rows })), ['']);
  });

  test('gives the sheet that was open at saving, and offers the others', async () => {
    const list = await readSample('two-sheets.xlsx');
    assert.deepEqual([list.sheet, list.sheets, list.rows.length], ['Team A', ['Team A', 'Team B'], 2]);
    assert.equal((await readSample('two-sheets.xlsx', { sheet: 'Team B' })).rows.length, 1);

    const sheets = { March: [rowOf(MADS)], April: [rowOf(KAROL)], Notes: [['Ask Mette']] };
    const file = workbook(sheets, { openTab: 1 });
    assertCrew(await readCrew(file), [KAROL]);
    await assert.rejects(readCrew(file, { sheet: 'Notes' }), {
      details: { sheet: 'Notes', sheets: Object.keys(sheets) },
    });
  });

  test('leaves out a person who is struck through, and says so', async () => {
    const list = await readSample('struck.xlsx');
    assertCrew(list, [MADS, KAROL]);
    assert.deepEqual(list.struckRows, [{ line: 3, label: IULIA }]);
  });

  test('does not read a date that is struck through', async () => {
    const rows = [
      HEADER,
      rowOf(MADS).with(3, corrected('1.4.2031 ', '25.4.2031')),
      rowOf(KAROL).with(3, struck('1.4.2031')),
    ];
    const list = await readCrew(workbook({ Crew: rows }));
    assert.deepEqual([cellsOf(list, 'end'), list.partlyStruckLines], [['2031-04-25', ''], [3]]);
  });

  test('keeps a room whose occupant is struck through, and reads its numbers as they are shown', async () => {
    const list = await readRooms(
      workbook({
        Rooms: [
          ['Property', 'Room', 'Code', ...HEADER],
          ['Birkely', struck('1.09'), 1234],
          ['', twoDecimals(1.1), withThousands(4711), ...rowOf(MADS).with(0, struck(MADS))],
        ],
      }),
    );
    assert.deepEqual(cellsOf(list, 'property', 'room', 'doorCode', 'name', 'email'), ['Birkely,1.10,4711,,']);
    assert.deepEqual(list.struckRows, [{ line: 2, label: '1.09' }]);
  });

  test('takes the zeros of spare formulas for empty cells, however many there are', async () => {
    const spare = [0, '', excelDate('1899-12-30'), 0];
    const list = await readCrew(
      workbook({ Crew: [HEADER, spare, rowOf(MADS).with(1, 0), ...Array(11_000).fill(spare)] }),
    );
    assert.deepEqual([cellsOf(list, 'name', 'email'), list.skippedLines], [[`${MADS},`], []]);
    const saved = ['0,0,00-01-1900,1/0/1900', '0 0,0,1900-01-00,0'];
    assertCrew(await readCrew([HEADER, rowOf(MADS), ...saved].join('\n')), [MADS]);
  });

  test('may have a prefix on every tag', async () => {
    const parts = Object.entries(unzipSync(sample('workbooks/struck.xlsx'))).map(([path, bytes]) => {
      if (!/^xl\/(workbook|styles|sharedStrings|worksheets\/\w+)\.xml$/.test(path)) return [path, bytes];
      return [
        path,
        strToU8(
          strFromU8(bytes)
            .replace(/<(\/?)(\w+[ />])/g, '<$1x:$2')
            .replace('xmlns=', 'xmlns:x='),
        ),
      ];
    });
    assertCrew(await readCrew(zipSync(Object.fromEntries(parts))), [MADS, KAROL]);
  });
});

describe('a text file from Windows', () => {
  test('shows a name both ways until one is chosen', async () => {
    assert.deepEqual((await readSample('danish-and-polish-1252.csv')).encodings, [
      { encoding: 'windows-1252', sample: 'Søren Kjær' },
      { encoding: 'windows-1250', sample: 'Sřren Kjćr' },
    ]);
    const list = await readSample('danish-and-polish-1252.csv', { encoding: 'windows-1252' });
    assert.equal(list.encodings, undefined);
    assert.ok(cellsOf(list, 'name').includes('Jørgen Møller'));
  });

  test('is asked about by another cell where no name differs', async () => {
    const { encodings } = await readRooms(iconv.encode('Property;Room\nMøllehuset;1', 'windows-1252'));
    assert.deepEqual(
      encodings.map((choice) => choice.sample),
      ['Møllehuset', 'Mřllehuset'],
    );
  });

  test('is not asked about where both code pages agree', async () => {
    const list = await readCrew(iconv.encode('Jürgen Weiß;jw@example.com', 'windows-1252'));
    assert.deepEqual([list.encodings, list.rows[0].name], [undefined, 'Jürgen Weiß']);
  });

  test('is never misread without a question', async () => {
    const NAMES = {
      'windows-1252': ['Søren Kjær', 'Åse Møller', 'Niccolò Fabbri', 'Józef Wójcik', 'Šimon D’Angelo', MADS],
      'windows-1250': [
        'Łukasz Żak',
        'Michał Woźniak',
        'Ştefan Ţurcanu',
        'Mădălina Pârvu',
        'Józef Wójcik',
        MADS,
      ],
    };
    const lists = Object.entries(NAMES).map(([encoding, names]) =>
      fc.tuple(fc.constant(encoding), fc.shuffledSubarray(names, { minLength: 1 })),
    );
    await fc.assert(
      fc.asyncProperty(fc.oneof(...lists), fc.boolean(), async ([encoding, names], hasAddresses) => {
        const lines = names.map((name, index) => `${name};${hasAddresses ? `p${index}@example.com` : ''}`);
        const file = iconv.encode(['Name;E-mail', ...lines].join('\r\n'), encoding);
        const first = await readCrew(file);
        const answer = first.encodings?.find((choice) => names.includes(choice.sample));
        assert.deepEqual(cellsOf(await readCrew(file, answer), 'name'), names);
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});
