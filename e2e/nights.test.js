import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { readSheets } from '../backend/tests/support/sheets.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

async function downloadFrom(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download for Excel').click(),
  ]);
  return { name: file.suggestedFilename(), sheets: await readSheets(await readFile(await file.path())) };
}

test('at month end a contact reads last month’s nights, follows a project to its stay, and downloads both', async (t) => {
  const app = await startApp({ at: '2030-02-20T11:00:00Z' });
  t.after(app.stop);
  const { contact, room, resident } = await app.addCrew({
    name: 'Ana Pop',
    project: 'Thor',
    start: '2030-03-01',
    end: '2030-03-20',
  });
  await contact.put(`/stays/${resident.stayId}/away`, {
    periods: [{ start: '2030-03-10', end: '2030-03-14' }],
  });
  await app.addResident(room, { name: 'Bo Later', start: '2030-08-01', end: '2030-08-31' });
  app.clock.set('2030-04-03T11:00:00Z');
  await app.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Gone' });

  const page = await app.open(contact, '/portfolio?week=2030-02-11', LAPTOP);
  await buttonWith(page, 'Ana Pop').first().waitFor();
  assert.deepEqual(
    (await downloadFrom(page)).sheets.Rooms.map(({ Name }) => Name),
    ['Ana Pop'],
  );

  await page.getByRole('navigation').getByText('Nights').click();
  await page.getByRole('img', { name: '10 Mar: 1 booked (1 away), 0 blocked, 0 empty' }).waitFor();
  await assertAccessible(page);
  const { name, sheets } = await downloadFrom(page);
  assert.deepEqual(
    [name, sheets.Total[0]['Booked nights'], sheets.Total[0].Empty],
    ['Nights March 2030.xlsx', 20, 11],
  );

  await buttonWith(page, /^Thor People:\s1 Booked nights:\s20 Of them away:\s5/).click();
  await buttonWith(page, /Ana Pop.*20 nights/).click();
  await page.waitForURL(`**/stays/${resident.stayId}`);
  await button(page, 'Back').click();
  await page.getByRole('heading', { name: 'Thor' }).waitFor();
  await button(page, 'Back').click();

  await button(page, 'Next month').click();
  await shown(page, 'At least 1 room is empty on every one of these nights.').waitFor();
  await button(page, 'Other dates').click();
  await page.getByLabel('Last day').fill('2033-01-01');
  await button(page, 'Show the nights').click();
  await shown(page, 'Choose a period of at most two years.').waitFor();
  await button(page, '2030').click();
  await shown(page, 'empty nights are exact from 20 Feb 2030').waitFor();
  await button(page, 'By person').click();
  await buttonWith(page, /^Bo Later Booked nights:\s31/).waitFor();
  await page.reload();
  await page.getByRole('img', { name: /^Booked nights:\s51/ }).waitFor();
});
