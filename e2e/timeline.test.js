import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible, assertNone, smallTargets } from './support/looking.js';

let app;
let contact;

// Dokken 101–113 and Kajhuset 1–20. Piotr is in 101 and Elena in 102 until 16 January, and two are invited.
before(async () => {
  app = await startApp({ at: '2027-01-06T09:00:00Z' });
  const company = await app.addCompany();
  contact = await app.addContact(company);
  const rooms = {};
  for (const [name, first, last] of [
    ['Dokken', 101, 113],
    ['Kajhuset', 1, 20],
  ]) {
    const { id: propertyId } = await app.addProperty({ name });
    for (let number = first; number <= last; number++)
      rooms[number] = await app.addRoom({ company, propertyId, label: String(number) });
  }
  await app.addResident(rooms[101], { name: 'Piotr Nowak', project: 'Thor', phone: '+48 601 234 567' });
  const elena = await app.addResident(rooms[102], { name: 'Elena Dumitru' });
  await contact.put(`/stays/${elena.stayId}/away`, { periods: [{ start: app.day(0), end: app.day(3) }] });
  for (const [name, room, days] of [
    ['Viktor', 1, 0],
    ['Adam', 2, 20],
  ]) {
    const stay = { roomId: rooms[room].id, start: app.day(days), end: app.day(40) };
    await contact.post('/invites', { name, email: `${name}@example.com`, language: 'en', ...stay });
  }
});
after(() => app.stop());

const rows = (page) => page.getByTestId('timeline-row');

/** The middle of a day in January, on a room's row. The six weeks begin on 28 December. */
async function pointAt(page, room, day) {
  const label = await button(page, room).boundingBox();
  const { width } = await rows(page).first().boundingBox();
  return [label.x + label.width + ((day + 3.5) * (width - label.width)) / 42, label.y + label.height / 2];
}

async function drag(page, from, to, beforeDrop) {
  await page.mouse.move(...(await pointAt(page, ...from)));
  await page.mouse.down();
  await page.mouse.move(...(await pointAt(page, ...to)), { steps: 3 });
  await beforeDrop?.();
  await page.mouse.up();
}

async function pressKeys(control, keys) {
  await control.focus();
  for (const key of keys.split(' ')) await control.page().keyboard.press(key);
}

const datesInForm = (page) =>
  page.locator('input[type="date"]:visible').evaluateAll((fields) => fields.map(({ value }) => value));

test('each drag, and the same by keyboard, opens its form filled in', async () => {
  const page = await app.open(contact, '/portfolio', LAPTOP);
  const piotr = buttonWith(page, /^Piotr Nowak/);
  async function expectDialog(name, dates, partOf) {
    const dialog = page.getByRole('dialog', { name });
    await becomes(() => datesInForm(dialog), dates);
    await partOf?.(dialog).waitFor();
    await page.reload();
  }

  await drag(page, ['Dokken 101', 29], ['Dokken 101', 11]);
  await becomes(() => datesInForm(page), ['2027-01-17', '2027-01-29']);
  await page.getByRole('radio', { name: 'Dokken 101', checked: true }).waitFor();
  await page.goBack();
  await pressKeys(
    buttonWith(page, 'Invite someone to Dokken 103'),
    'Shift+ArrowRight ArrowRight ArrowRight Enter',
  );
  await becomes(() => datesInForm(page), ['2027-01-07', '2027-01-09']);
  await page.goBack();

  await drag(page, ['Dokken 101', 10], ['Dokken 105', 10], () => page.keyboard.press('Escape'));
  await drag(page, ['Dokken 101', 10], ['Dokken 104', 10]);
  await expectDialog('Move to another room', ['2027-01-06'], (dialog) =>
    dialog.getByRole('radio', { name: 'Dokken 104', checked: true }),
  );
  await pressKeys(piotr, 'ArrowDown Enter');
  await expectDialog('Swap rooms', ['2027-01-07'], (dialog) => shown(dialog, /Elena Dumitru.*Dokken 101/));
  await pressKeys(piotr, 'ArrowLeft ArrowLeft Enter');
  await expectDialog('Extend or shorten', ['2027-01-14']);

  await drag(page, ['Dokken 101', 16.35], ['Dokken 101', 22]);
  await button(page, 'Save').click();
  await buttonWith(page, /^Piotr Nowak .* – 22 Jan, Dokken 101/).waitFor();
});

test('a laptop shows 24 rooms, which fold and zoom, and Back undoes each filter', async () => {
  const page = await app.open(contact, '/portfolio', LAPTOP);
  const isInSight = (row) =>
    row.evaluate((element) => {
      const { left, bottom } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + 40, bottom - 1));
    });
  await buttonWith(page, /^Elena Dumitru.*Away 6 Jan – 9 Jan$/).waitFor();
  await button(page, '2 not ready').waitFor();
  await becomes(() => buttonWith(page, /, Not ready/).count(), 2);
  await becomes(() => isInSight(rows(page).nth(23)), true);

  await buttonWith(page, /^Dokken.*occupied/).click();
  await becomes(() => rows(page).count(), 20);
  await button(page, 'Fold all properties').click();
  await buttonWith(page, /^Dokken.*occupied/).click();
  await becomes(() => rows(page).count(), 13);
  await button(page, 'Select stays').click();
  await button(page, 'Select 2 shown').waitFor();
  await button(page, 'Cancel').click();
  await button(page, 'Unfold all properties').click();

  await button(page, '2 weeks').click();
  await shown(page, 'Sun 17').waitFor();
  await button(page, '3 occupied').click();
  await buttonWith(page, 'All projects').click();
  await button(page, 'Thor').click();
  await becomes(() => rows(page).count(), 1);
  await button(page, 'People').click();
  await page.waitForURL(/people/);
  await page.goBack();
  await page.waitForURL(/project=Thor/);
  await page.goBack();
  await becomes(() => rows(page).count(), 3);
  await page.goBack();
  await button(page, 'Dokken 113').waitFor();
  await page.goForward();
  await becomes(() => rows(page).count(), 3);
});

test('with touch, targets stay large and a swipe over a bar scrolls', async () => {
  const page = await app.open(contact, '/portfolio', { viewport: { width: 1180, height: 820 } });
  const [x, y] = await pointAt(page, 'Dokken 102', 12);
  await assertNone(smallTargets, page);
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (const distance of [30, 60, 90]) await touch('touchMove', { x, y: y - distance });
  await eventually(async () => (await pointAt(page, 'Dokken 102', 12))[1] < y - 30);
  await touch('touchEnd');
});

test('the tables sort, resend to all, and confirm who is in the house tonight', async () => {
  const page = await app.open(contact, '/people', LAPTOP);
  const names = () =>
    page
      .getByRole('table')
      .getByRole('button', { name: /^(Adam|Elena|Piotr|Viktor)/ })
      .allTextContents();
  const section = () =>
    page.getByRole('navigation').locator('[aria-current="page"]').getAttribute('aria-label');
  await button(page, 'Room').click();
  await becomes(names, ['Piotr Nowak', 'Elena Dumitru', 'Viktor', 'Adam']);
  await button(page, 'Call Piotr Nowak: +48 601 234 567').waitFor();
  await assertAccessible(page);
  await button(page, 'In the house tonight').click();
  await becomes(names, ['Piotr Nowak', 'Viktor']);
  await shown(page, '1 not confirmed').waitFor();

  await button(page, 'Arrivals').click();
  await becomes(names, ['Viktor', 'Adam']);
  await button(page, 'Name').click();
  await becomes(names, ['Adam', 'Viktor']);
  await button(page, 'Kajhuset 2').click();
  await page.waitForURL(/stays/);
  await becomes(section, 'Arrivals');
  await page.goBack();
  await button(page, 'Adam').click();
  await becomes(section, 'People');
  await page.goBack();
  await becomes(names, ['Adam', 'Viktor']);
  await page.goBack();
  await becomes(names, ['Viktor', 'Adam']);

  await button(page, 'Resend: Adam').hover();
  await page.getByTitle('Resend: Adam').waitFor();
  await button(page, 'Resend to all').click();
  const resent = page.waitForResponse('**/invites/resend');
  await button(page.getByRole('dialog', { name: 'Send 2 invites again?' }), 'Send').click();
  assert.equal((await resent).status(), 200);
  await button(page, 'Arrived: Viktor').click();
  await button(page, 'Arrived: Viktor').waitFor({ state: 'hidden' });

  await page.goBack();
  await page.waitForURL(/people\?show=tonight/);
  await becomes(names, ['Piotr Nowak', 'Viktor']);
  await shown(page, '1 not confirmed').waitFor({ state: 'hidden' });
});
