import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { readSheets } from '../backend/tests/support/sheets.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { installed } from './support/device.js';
import { buttonWith } from './support/finding.js';
import { pressByKeyboard, tabTo } from './support/keyboard.js';
import { assertAccessible, assertNone, smallTargets } from './support/looking.js';

let app;
before(async () => {
  app = await startApp({ at: '2027-01-06T09:00:00Z' });
});
after(() => app.stop());

/** Piotr in 101 until 16 January with Tomasz to follow on the 25th, Łukasz in 102, and 103 empty. */
async function havnehuset() {
  const company = await app.addCompany();
  const { id: propertyId } = await app.addProperty({ name: 'Havnehuset' });
  const room = (label) => app.addRoom({ company, propertyId, label });
  const rooms = { 101: await room('101'), 102: await room('102'), 103: await room('103') };
  await app.addResident(rooms[101], { name: 'Tomasz Wójcik', start: '2027-01-25', end: '2027-02-20' });
  return {
    rooms,
    piotr: await app.addResident(rooms[101], { name: 'Piotr Nowak' }),
    lukasz: await app.addResident(rooms[102], { name: 'Łukasz Kamiński' }),
    contact: await app.addContact(company),
  };
}

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('the vacant filter lives in the address, follows changes, and stays readable offline', async () => {
  const { contact, lukasz } = await havnehuset();
  const page = await app.open(contact, '/portfolio');
  await buttonWith(page, /Havnehuset.*2 of 3 occupied/).waitFor();
  await buttonWith(page, /^1 Vacant/i).click();
  await buttonWith(page, /^103/).waitFor();
  await becomes(() => buttonWith(page, /^10[12]/).count(), 0);
  await assertAccessible(page);

  await buttonWith(page, /^103/).click();
  await page.getByRole('heading', { name: 'Havnehuset 103' }).waitFor();
  await page.goBack();
  await page.waitForURL(/show=vacant/);

  await app.staff.post(`/stays/${lukasz.stayId}/left`, { lastNight: app.day(-1) });
  await buttonWith(page, /^102/).waitFor();

  await installed(page);
  await page.reload();
  await buttonWith(page, /^102/).waitFor();
  await page.context().setOffline(true);
  await page.reload();
  await shown(page, /^As of/).waitFor();
  await buttonWith(page, /^103/).waitFor();
});

test('search finds Łukasz as Lukasz, and the export holds what is shown', async () => {
  const { contact } = await havnehuset();
  const page = await app.open(contact, '/portfolio', LAPTOP);
  await buttonWith(page, /^Piotr Nowak/).waitFor();
  await page.getByRole('searchbox').fill('lukasz');
  await buttonWith(page, /^Piotr Nowak/).waitFor({ state: 'hidden' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonWith(page, 'Download for Excel').click(),
  ]);
  const { Rooms } = await readSheets(await readFile(await download.path()));
  assert.deepEqual(
    Rooms.map((row) => Object.values(row).slice(0, 7)),
    [['Havnehuset', '102', 'Łukasz Kamiński', new Date('2026-12-17'), new Date('2027-01-16'), 'Occupied', 0]],
  );
});

test('by keyboard alone, a gap in the timeline starts an invite with its room and dates', async () => {
  const { contact, rooms } = await havnehuset();
  for (const night of ['2027-01-07', '2027-01-08', '2027-01-11']) {
    await app.addResident(rooms[103], { name: 'One Night', start: night, end: night });
  }
  const page = await app.open(contact, '/portfolio', LAPTOP);
  await shown(page, 'Week 53').waitFor();
  await assertAccessible(page);
  await becomes(() => buttonWith(page, /^One Night/).count(), 3);
  await assertNone(smallTargets, page);

  await pressByKeyboard(buttonWith(page, /Havnehuset 101, 17 Jan – 24 Jan/));
  await tabTo(page.getByRole('textbox', { name: 'Name' }));
  await page.keyboard.type('Elena Dumitru');
  await page.keyboard.press('Tab');
  await page.keyboard.type('elena@example.com');
  await pressByKeyboard(buttonWith(page, 'Send invite'));
  await buttonWith(page, /^Elena Dumitru 17 Jan – 24 Jan, Havnehuset 101/).waitFor();
});

test('by keyboard alone, a bulk extension shows its one conflict before anything changes', async () => {
  const { contact, piotr } = await havnehuset();
  const page = await app.open(contact, '/portfolio', LAPTOP);
  await pressByKeyboard(buttonWith(page, 'Select stays'));
  await pressByKeyboard(page.getByRole('checkbox', { name: /^Piotr/ }), 'Space');
  await pressByKeyboard(page.getByRole('checkbox', { name: /^Łukasz/ }), 'Space');
  await pressByKeyboard(buttonWith(page, 'Change dates'));
  await pressByKeyboard(buttonWith(page.getByRole('dialog'), '2 weeks'));

  await shown(page, 'Tomasz Wójcik has the room 25 Jan – 20 Feb.').waitFor();
  await buttonWith(page, 'Change 1 stay').waitFor();
  await assertAccessible(page);
  assert.equal((await contact.get(`/stays/${piotr.stayId}`)).end, '2027-01-16');

  await pressByKeyboard(page.getByRole('checkbox', { name: 'End on 24 Jan instead' }), 'Space');
  await pressByKeyboard(buttonWith(page, 'Change 2 stays'));
  await buttonWith(page, /^Piotr Nowak 17 Dec 2026 – 24 Jan/).waitFor();
  await buttonWith(page, /^Łukasz Kamiński 17 Dec 2026 – 30 Jan/).waitFor();
});

test('by keyboard alone, a resident moves to another room, and has both on the day', async () => {
  const { contact } = await havnehuset();
  const page = await app.open(contact, '/portfolio', LAPTOP);
  await pressByKeyboard(buttonWith(page, /^Piotr Nowak/));
  await pressByKeyboard(buttonWith(page, 'Move to another room'));
  await pressByKeyboard(page.getByRole('radio', { name: 'Havnehuset 103' }), 'Space');
  await becomes(() => page.getByRole('radio').count(), 1);
  await pressByKeyboard(buttonWith(page, /^Move$/));
  await pressByKeyboard(buttonWith(page, 'Yes, go ahead'));

  await buttonWith(page, /Before this stay.*Havnehuset 101/).waitFor();
  await assertAccessible(page);
  await pressByKeyboard(buttonWith(page, /^Back$/));
  await buttonWith(page, /^Piotr Nowak 17 Dec 2026 – 6 Jan, Havnehuset 101/).waitFor();
  await buttonWith(page, /^Piotr Nowak 6 Jan – 16 Jan, Havnehuset 103/).waitFor();
});
