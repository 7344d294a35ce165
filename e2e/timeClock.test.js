import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { readSheets } from '../backend/tests/support/sheets.js';
import { startApp } from './support/app.js';
import { button, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp({ at: '2030-03-04T11:00:00Z' });
after(app.stop);
const [north] = [
  await app.addProperty({ name: 'North House' }),
  await app.addProperty({ name: 'South House' }),
];

const entriesOf = async (worker) => (await worker.get(`/time-entries?staffId=${worker.id}`)).items.reverse();
const stored = (page) => page.waitForResponse((reply) => reply.url().endsWith('/time-entries') && reply.ok());

async function workerAtNorth() {
  const worker = await app.addStaff();
  await worker.post('/time-entries', { propertyId: north.id, startedAt: '2030-03-04T07:00:00Z' });
  return worker;
}

test('acceptance check 10: starting property B closes the entry at A and opens one at B', async () => {
  const worker = await workerAtNorth();
  const page = await app.open(worker, '/today');
  await shown(page, 'Running since 08:00').waitFor();
  await assertAccessible(page);
  await button(page, 'Time clock').click();
  await Promise.all([stored(page), button(page, 'Start at South House').click()]);
  await button(page, 'Start at North House').waitFor();
  await assertAccessible(page);

  const [first, second] = await entriesOf(worker);
  assert.deepEqual([first.propertyName, first.endedAt], ['North House', second.startedAt]);
  assert.deepEqual([second.propertyName, second.endedAt], ['South House', null]);
});

test('a stop in the basement keeps the time of the tap, and the entry is corrected and exported', async () => {
  const worker = await workerAtNorth();
  const page = await app.open(worker, '/clock');
  await button(page, 'Start at South House').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Stop').click();
  await shown(page, 'The clock is stopped').waitFor();
  app.clock.set('2030-03-04T15:00:00Z');
  await page.context().setOffline(false);

  await button(page, 'Time entries').click();
  await button(page, /North House.*08:00 – 12:/).click();
  await page.getByRole('textbox', { name: 'Start time' }).fill('7.75');
  await button(page, 'Save').click();
  await shown(page, 'Enter a time, such as 07:30.').waitFor();
  await page.getByRole('textbox', { name: 'Start time' }).fill('745');
  await button(page, 'Save').click();
  await button(page, /07:45 – 12:.*Corrected. Was 08:00 – 12:/).waitFor();

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download for Excel').click(),
  ]);
  const sheets = await readSheets(await readFile(await file.path()));
  assert.match(
    JSON.stringify(sheets['Time entries'].map(Object.values)),
    /"North House","2030-03-04T07:45:00.000Z","2030-03-04T12:/,
  );

  await page.goto(`/app/time?staffId=${worker.id}&from=nonsense&to=2030-03-03`);
  await shown(page, 'No time entries').waitFor();
});

test('a deactivated colleague’s stray entry is voided, and their missed shift is added', async () => {
  const worker = await workerAtNorth();
  await app.staff.patch(`/users/${worker.id}`, { deactivated: true });
  const closed = await app.addProperty({ name: 'Old House' });
  await app.staff.patch(`/properties/${closed.id}`, { archived: true });
  const page = await app.open(app.staff, '/time');
  await button(page, 'Person: Everyone').click();
  await shown(page.getByRole('dialog'), worker.name).click();
  await button(page, new RegExp(`North House.*${worker.name}`)).click();
  await assertAccessible(page);
  await button(page, 'Void this entry').click();
  await button(page, /North House.*Not counted/).waitFor();

  await button(page, 'Add a shift').click();
  await page.getByRole('combobox', { name: 'Property' }).selectOption({ label: 'Old House' });
  await page.getByRole('textbox', { name: 'Start time' }).fill('900');
  await page.getByRole('textbox', { name: 'End time' }).fill('2300');
  await button(page, 'Save').click();
  await shown(page, 'This lies in the future.').waitFor();
  await assertAccessible(page);
  await page.getByLabel('Start date').fill('2030-02-27');
  await page.getByLabel('End date').fill('2030-02-27');
  await button(page, 'Save').click();
  await button(page, 'Property: All properties').click();
  await shown(page.getByRole('dialog'), 'Old House').click();
  await button(page, /North House.*Not counted/).waitFor({ state: 'detached' });
  await button(page, 'Property: Old House').click();
  await shown(page.getByRole('dialog'), 'All properties').click();
  await button(page, /Old House.*Added afterwards/).click();
  await page.getByRole('combobox', { name: 'Property' }).selectOption({ label: 'South House' });
  await button(page, 'Save').click();
  await button(page, /South House.*Was 09:00 – 23:00 · Old House/).waitFor();
  await shown(page, /^Total for all time\s*14 h 00 min$/).waitFor();
  await assertAccessible(page);
});
