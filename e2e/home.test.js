import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '@tenant-housing/common/rules/dates';
import { addHousedCrew, addHouseRules, FACTS } from '../backend/tests/support/home.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { brokenWords, clippedTexts, doubleTextSize, shortenedTexts } from './support/clipping.js';
import { choosePhotos } from './support/device.js';
import { button, shown } from './support/finding.js';
import { DUTY_PHONE, revealCode } from './support/home.js';
import { assertAccessible, assertNone, settled } from './support/looking.js';

const app = await startApp({ at: '2027-05-03T10:00:00Z', environment: { DUTY_PHONE } });
const { staff, day } = app;
after(app.stop);

async function open(t, ...where) {
  const page = await app.open(...where);
  t.after(() => page.context().close());
  return page;
}

test('acceptance check 2: the door code reveals on tap, 10 days are shown and unsigned documents are listed', async (t) => {
  const { resident, room } = await app.addCrew({ end: day(10) });
  await addHouseRules(app, room);
  const page = await open(t, resident, '/home');

  await page.getByRole('img', { name: 'Door code, hidden' }).waitFor();
  const digits = page.getByRole('main').filter({ hasText: '482916' });
  await digits.waitFor({ state: 'detached' });
  await revealCode(page);

  await digits.waitFor();
  await shown(page, '10 days left').waitFor();
  await page.getByRole('button', { name: /Sign: House rules/ }).waitFor();
  await assertAccessible(page);
});

test('each state of a stay has its card and its next step', async (t) => {
  const resident = await app.addResident();
  const page = await open(t, resident, '/home', { permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  async function sees(text, step, { code }) {
    await shown(page, text).waitFor();
    await button(page, step).waitFor();
    await button(page, 'Tap to reveal').waitFor({ state: code ? 'visible' : 'detached' });
    await assertAccessible(page);
  }
  async function daysLater(days) {
    app.clock.advance(days * DAY);
    await page.reload();
  }
  await sees('Your room will appear once assigned', 'Message Tenant Housing', { code: false });

  const { room, contact } = await addHousedCrew(app, -30, -20);
  const { stayId } = await app.addResident(room, { email: resident.email, start: day(6), end: day(26) });
  await sees('in 6 days', 'Call', { code: false });
  await shown(page, FACTS.wayIn).waitFor();
  await button(page, 'Copy the address').click();
  await becomes(clipboard, FACTS.address);

  await daysLater(6);
  await sees('Are you at the house?', 'I have arrived', { code: true });
  const { y } = await shown(page, FACTS.address).boundingBox();
  assert.ok(y < page.viewportSize().height - 120, 'the address needs no scrolling on the day of travel');
  await button(page, 'I have arrived').click();
  await sees('First day', 'Check the room', { code: true });
  await button(page, 'Copy the Wi-Fi password').click();
  await becomes(clipboard, FACTS.wifiPassword);
  await daysLater(5);
  await sees('15 days left', 'Ask to extend', { code: true });
  await daysLater(8);
  await sees('Move-out is open', 'Start move-out', { code: true });
  await daysLater(7);
  await sees('Your door code ends at 23:59', 'Start move-out', { code: true });
  await daysLater(1);
  await sees('Checklist is late', 'Start move-out', { code: false });

  const path = `/stays/${stayId}/move-out`;
  const { items } = await resident.get(path);
  for (const { id } of items) await resident.put(`${path}/answers/${id}`, { condition: 'ok' });
  await resident.post(`${path}/submit`);
  await sees('Waiting for approval', 'See move-out', { code: false });
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });
  await sees('“Oven not cleaned”', 'Fix it and resubmit', { code: false });
  await resident.post(`${path}/submit`);
  await contact.post(`${path}/approve`, { round: 2 });
  await sees('Move-out approved', 'I can’t get in', { code: false });

  await page.goto('/app/report');
  await sees('Your stay has ended', 'Message Tenant Housing', { code: false });
});

test('during a room change each room has its own code, and the old checklist is late from the third day', async (t) => {
  const { resident, company } = await app.addCrew({ end: day(30) });
  const newRoom = await app.addRoom({ company, doorCode: '0071*' });
  await app.staff.post(`/stays/${resident.stayId}/move`, { roomId: newRoom.id, date: day(0) });
  const page = await open(t, resident, '/home');

  await shown(page, 'You have more than one room today').waitFor();
  await revealCode(page, '0071*');
  await revealCode(page, '482916');
  await becomes(() => button(page, 'Ask to extend').count(), 1);

  for (const [days, label] of [
    [2, 'Room change'],
    [1, 'Checklist is late'],
  ]) {
    app.clock.advance(days * DAY);
    await page.reload();
    await shown(page, label).waitFor();
  }
});

test('an urgent request says that it has not gone while offline, arrives once, and is on Home until it ends', async (t) => {
  const { resident } = await addHousedCrew(app);
  const page = await open(t, resident, '/home');
  await button(page, 'I can’t get in').click();
  await button(page, `Call ${DUTY_PHONE}`).waitFor();
  await shown(page, FACTS.wayIn).waitFor();

  await page.context().setOffline(true);
  await button(page, 'Send urgent request').click();
  await shown(page, 'Your request has not gone yet').waitFor();
  await shown(page, 'call the duty phone').waitFor();
  await assertAccessible(page);
  await button(page, 'Back').click();
  await button(page, /Locked out.*has not gone yet/).waitFor();
  await page.context().setOffline(false);

  await button(page, /Locked out.*Staff have your request/).waitFor();
  app.clock.advance(11 * MINUTE);
  await app.sweep();
  await button(page, /Locked out.*Call the duty phone now/).click();
  await button(page, 'I am in now').click();
  await button(page, 'Back').click();
  await button(page, 'Tap to reveal').waitFor();
  await button(page, /Locked out/).waitFor({ state: 'detached' });
  const { items } = await resident.get('/service-requests');
  assert.deepEqual(
    items.map(({ type, urgent }) => [type, urgent]),
    [['keys', true]],
  );
});

test('a resident asks to extend, and sees the company decline and then accept', async (t) => {
  const { resident, contact, room } = await app.addCrew();
  const next = await app.addResident(room, { start: day(20), end: day(30) });
  const page = await open(t, resident, '/home');
  const office = await open(t, contact, '/', LAPTOP);
  async function ask() {
    await button(page, 'Ask to extend').click();
    await page.getByRole('button', { name: '+2 weeks' }).click();
    await button(page, 'Send request').click();
    await shown(page, 'No answer yet').waitFor();
    const [{ extension }] = (await resident.get('/home')).stays;
    await office.goto(`/app/cases/${extension.id}`);
  }

  await ask();
  await shown(office, new RegExp(`The room is booked .*${next.name}`)).waitFor();
  await button(office, /^Accept until /).waitFor();
  await button(office, 'Accept').waitFor({ state: 'detached' });
  await button(office, 'Decline').click();
  await shown(page, 'was declined').waitFor();
  await contact.post(`/stays/${next.stayId}/cancel`);
  await ask();
  await button(office, 'Accept').click();
  await shown(page, '24 days left').waitFor();
});

test('what staff write in the arrival facts reaches Home at once, in the resident’s language', async (t) => {
  const { resident, room } = await app.addCrew({ start: day(3) });
  const page = await open(t, resident, '/home', { locale: 'ro-RO' });
  const office = await open(t, staff, `/properties/${room.propertyId}/facts`, LAPTOP);

  await office.getByLabel('How to get in').fill('Use the green door');
  await office.getByLabel('Română').fill('Intră pe ușa verde');
  await choosePhotos(office, [{}], button(office, 'Choose photo').last());
  await button(office, 'Remove photo 1').waitFor();
  await assertAccessible(office);
  await button(office, 'Save').click();

  await shown(page, 'Intră pe ușa verde').waitFor();
  await button(page, 'Intrarea').locator('img').waitFor();
});

const DAYS_LEFT = {
  'pl-PL': { 1: 'Został 1 dzień', 2: 'Zostały 2 dni', 5: 'Zostało 5 dni', 22: 'Zostały 22 dni' },
  'ro-RO': { 1: 'A mai rămas 1 zi', 2: 'Au mai rămas 2 zile', 20: 'Au mai rămas 20 de zile' },
  'de-DE': { 1: 'Noch 1 Tag', 5: 'Noch 5 Tage' },
  'da-DK': { 0: 'Sidste dag', 2: '2 dage tilbage' },
  'it-IT': { 1: 'Manca 1 giorno', 2: 'Mancano 2 giorni' },
  'en-GB': { 1: '1 day left', 2: '2 days left' },
};

for (const [index, [locale, texts]] of Object.entries(DAYS_LEFT).entries()) {
  const colorScheme = index % 2 ? 'light' : 'dark';

  test(`Home counts days in ${locale}, and fits 320 px in ${colorScheme}, at 200% text too`, async (t) => {
    const { resident, room } = await addHousedCrew(app);
    await addHouseRules(app, room);
    await staff.patch(`/properties/${room.propertyId}`, { city: 'Frederikshavn' });
    const page = await open(t, resident, '/home', {
      locale,
      colorScheme,
      viewport: { width: 320, height: 640 },
    });
    for (const [days, text] of Object.entries(texts)) {
      await staff.patch(`/stays/${resident.stayId}`, { end: day(Number(days)) });
      await page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
    }
    await assertAccessible(page);
    await assertNone(clippedTexts, page);
    await doubleTextSize(page);
    await page
      .getByText(Object.values(texts).at(-1), { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
    await assertNone(clippedTexts, page);
    await assertNone(brokenWords, page);

    await staff.patch(`/stays/${resident.stayId}`, { end: day(-2) });
    await page.getByRole('main').getByRole('img').first().waitFor({ state: 'detached' });
    await assertNone(shortenedTexts, page);
  });
}

test('the arrival card splits no word at 320 px and 200% text', async (t) => {
  const { resident } = await app.addCrew({ start: day(3) });
  const page = await open(t, resident, '/home', { locale: 'pl-PL', viewport: { width: 320, height: 640 } });
  await doubleTextSize(page);
  await shown(page, 'za 3 dni').waitFor();
  await settled(page);
  await assertNone(brokenWords, page);
});
