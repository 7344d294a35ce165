// LibreOffice opens every workbook, and saves each sheet as it would show it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { HOUR } from '@tenant-housing/common/rules/dates';
import { allNights } from '@tenant-housing/common/rules/nights';
import Papa from 'papaparse';
import { findProgram } from '../support/programs.js';
import { startServer } from '../support/server.js';

const soffice = findProgram('soffice', 'Install LibreOffice Calc.');

// Commas, UTF-8, American English, cells as shown, and a file for each sheet.
const AS_SHOWN = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,1033,false,true,true,false,false,-1';
const MARCH = 'from=2030-03-01&to=2030-03-31';
const ROOMS = ['1.04', '2-14', '007'];
const NAMES = ['=SUM(1,2)', 'Łukasz <b> & "Søren" 🙂', 'A_x0041_'];

const parse = (csv) => Papa.parse(String(csv), { delimiter: ',', skipEmptyLines: true }).data;

/** Returns `shown(path, sheet)`: the rows of a sheet of the workbook that came from `path`. */
async function openInLibreOffice(t, workbooks) {
  const folder = await mkdtemp(join(tmpdir(), 'housing-workbooks-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const [path, bytes] of workbooks) await writeFile(join(folder, basename(path)), bytes);
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  const files = workbooks.map(([path]) => basename(path));
  await promisify(execFile)(soffice, [profile, '--headless', '--convert-to', AS_SHOWN, ...files], {
    cwd: folder,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  return async (path, sheet) =>
    parse(await readFile(join(folder, `${basename(path, '.xlsx')}-${sheet}.csv`)));
}

/** A CSV cell as a workbook should show it: a real date follows the reader's region, and text needs no apostrophe. */
const asShown = (cell) =>
  String(cell)
    .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$2/$3/$1')
    .replace(/^(\d{4})-0?(\d+)-0?(\d+) 0?(\d+:\d\d)$/, '$2/$3/$1 $4')
    .replace(/^'(?=[=+])/, '');

async function fill(server) {
  const { staff, day } = server;
  const company = await server.addCompany('Nordvind');
  const { id: propertyId } = await server.addProperty({ name: 'North' });
  for (const [index, label] of ROOMS.entries()) {
    const room = await server.addRoom({ company, propertyId, label });
    const person = { name: NAMES[index], phone: `+45 2030405${index}`, project: '1E5' };
    const { stayId } = await server.addResident(room, { ...person, start: day(index), end: day(9) });
    await staff.put(`/stays/${stayId}/away`, { periods: [{ start: day(4), end: day(5) }] });
    await staff.post('/service-requests', { roomId: room.id, type: 'repair', note: 'Two\nlines' });
  }
  await staff.post('/time-entries', { propertyId });
  server.clock.advance(1.5 * HOUR);
  await staff.post('/time-entries/stop');
}

test('LibreOffice shows each workbook with the values of its list', async (t) => {
  const server = await startServer({ at: '2030-03-04T07:05:00Z' });
  t.after(server.stop);
  const { staff } = server;
  await fill(server);
  const paths = Object.keys((await staff.get('/openapi.json')).paths).filter((path) =>
    path.endsWith('.xlsx'),
  );
  const shown = await openInLibreOffice(
    t,
    await Promise.all(paths.map(async (path) => [path, await staff.get(`${path}?${MARCH}`)])),
  );

  const nights = '/portfolio/nights.xlsx';
  const lists = {
    '/inbox/export.xlsx': 'Inbox',
    '/portfolio/arrivals.xlsx': 'Arrivals',
    '/portfolio/people.xlsx': 'People',
    '/portfolio/rooms.xlsx': 'Rooms',
    '/time-entries.xlsx': 'Time entries',
  };
  assert.deepEqual(paths.sort(), [nights, ...Object.keys(lists)].sort());
  for (const [path, sheet] of Object.entries(lists)) {
    const rows = parse(await staff.get(`${path.replace('.xlsx', '.csv')}?${MARCH}`));
    assert.ok(rows.length > 1, path);
    assert.deepEqual(
      await shown(path, sheet),
      rows.map((row) => row.map(asShown)),
    );
  }
  const people = (await shown('/portfolio/people.xlsx', 'People')).flat();
  assert.deepEqual(
    [...ROOMS, ...NAMES, '1E5', '+45 20304050', '3/13/2030'].filter((value) => !people.includes(value)),
    [],
  );

  const report = (by) => staff.get(`/portfolio/nights?${MARCH}&by=${by}`);
  const figures = (row) => [allNights(row), row.booked, row.away, row.blocked, row.empty];
  const { items, totals, exactFrom, nights: dates } = await report('property');
  const expected = {
    Total: [['All companies', 'All properties', '2030-03-01', '2030-03-31', ...figures(totals), exactFrom]],
    'By project': (await report('project')).items.map((row) => [row.name, row.people, row.booked, row.away]),
    'By person': (await report('person')).items.map((row) => [row.name, row.booked, row.away]),
    'By property': items.map((row) => [row.name, row.people, ...figures(row)]),
    'Rooms, night by night': dates.map((row) => [row.date, ...figures(row)]),
    Stays: ROOMS.map((room, index) => [
      ...[NAMES[index], 'Nordvind', '1E5', 'North', room],
      ...[server.day(index), '2030-03-13', 10 - index, 2, '', '', '', ''],
    ]),
  };
  for (const [sheet, rows] of Object.entries(expected)) {
    assert.deepEqual(
      (await shown(nights, sheet)).slice(1),
      rows.map((row) => row.map(asShown)),
    );
  }
});
