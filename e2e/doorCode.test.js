import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { HOUR, MINUTE } from '@tenant-housing/common/rules/dates';
import { addHousedCrew, FACTS } from '../backend/tests/support/home.js';
import { eventually } from '../backend/tests/support/waiting.js';
import { signInOn, startApp } from './support/app.js';
import { launchWithProfile, PHONE } from './support/browser.js';
import { installed, storedOnDevice } from './support/device.js';
import { button, shown } from './support/finding.js';
import { DUTY_PHONE, revealCode, storedKeys } from './support/home.js';

// The clocks in Copenhagen go forward at 02:00 on 28 March 2027. The devices' own clocks are nowhere near it.
const EVE_OF_CLOCK_CHANGE = '2027-03-27T22:00:00+01:00';

const app = await startApp({ at: EVE_OF_CLOCK_CHANGE, environment: { DUTY_PHONE } });
beforeEach(() => app.clock.set(EVE_OF_CLOCK_CHANGE));
after(app.stop);

const SEALED_CODES = /^private:.*:codes$/;
const isSealed = async (page) => (await storedKeys(page, SEALED_CODES)).length === 1;
const wiped = (page) => eventually(async () => !(await isSealed(page)), 'the codes to be wiped');
const masked = (page) => page.getByRole('img', { name: 'Door code, hidden' }).waitFor();

/** Home, on a device that holds all it needs to start without a connection. */
async function openHome(t, resident, device) {
  const page = await app.open(resident, '/home', device);
  t.after(() => page.context().close());
  await installed(page);
  await eventually(async () => (await storedKeys(page, /query:\["home"/)).length === 1, 'Home to be stored');
  return page;
}

async function restartOffline(page) {
  await page.context().setOffline(true);
  await page.reload();
}

test('a cold start in flight mode reveals the code, which is in clear nowhere on the device', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app)).resident);

  await restartOffline(page);
  await revealCode(page);

  await page.getByRole('img', { name: 'Entrance code: 7, 3, 5, 1, hash' }).waitFor();
  await shown(page, /Last checked 22:0\d/).waitFor();
  assert.doesNotMatch(await storedOnDevice(page), /482916|7351#|blue-harbour/);

  // With nothing of Home on the device, the duty phone is still there.
  await storedKeys(page, /query:/, { remove: true });
  await page.reload();
  await shown(page, 'You are offline').waitFor();
  await shown(page, DUTY_PHONE).waitFor();
});

test('a browser that is started again offline has the code and the way in, at the bare address too', async (t) => {
  const { resident, room } = await addHousedCrew(app);
  await app.staff.patch(`/properties/${room.propertyId}/facts`, {
    entrancePhotoKey: await app.staff.upload(),
  });
  const profile = await mkdtemp(join(tmpdir(), 'profile-'));
  let browser;
  t.after(() => browser?.close().then(() => rm(profile, { recursive: true })));
  async function start(address, device) {
    browser = await launchWithProfile(profile, { ...PHONE, locale: 'en-GB', ...device });
    const [page] = browser.pages();
    await page.goto(address);
    return page;
  }
  const before = await start(`${app.url}/app/home`);
  await signInOn(before, resident.email, await app.codeFor(resident.email));
  await installed(before);
  await button(before, 'The entrance').locator('img').waitFor();
  await browser.close();

  const page = await start(app.url, { offline: true });

  await revealCode(page);
  await button(page, 'I can’t get in').click();
  await button(page, `Call ${DUTY_PHONE}`).waitFor();
  await shown(page, 'No connection').waitFor();
  await shown(page, FACTS.wayIn).waitFor();
  await button(page, 'The entrance').locator('img').waitFor();
});

test('reports, their timelines and messages read offline without ever having been opened', async (t) => {
  const { resident } = await addHousedCrew(app);
  const { id } = await app.addDefect(resident);
  await app.staff.post(`/defects/${id}/events`, { to: 'in_progress', comment: 'A plumber is on the way' });
  await app.staff.post('/messages', { threadUserId: resident.id, text: 'The key is in the box' });
  const page = await openHome(t, resident);
  await eventually(
    async () => (await storedKeys(page, /query:\["\/(cases|threads)\//)).length === 2,
    'the fetch ahead',
  );

  await restartOffline(page);

  await button(page.getByRole('navigation'), /Messages/).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Thanks');
  await shown(page, 'The key is in the box').waitFor();
  // What waits is dated by the server's clock, like all else.
  await button(page, 'Send').click();
  await button(page, /^Outbox/).click();
  await shown(page.getByRole('listitem'), /^22:0\d$/).waitFor();
  await button(page, 'Back').click();
  await button(page, 'Reports').click();
  await button(page, /The tap drips/).click();
  await shown(page, 'A plumber is on the way').waitFor();
});

test('a network that never answers holds nothing up', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app)).resident);
  await page.addInitScript(() => (XMLHttpRequest.prototype.send = () => {}));

  await page.reload();

  await revealCode(page);
});

test('the code masks again after 30 seconds, on leaving the screen and in the background', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app)).resident, { hasTestClock: true });
  await masked(page);
  // With the clock stopped, no amount of waiting masks the code.
  await page.clock.pauseAt(Date.now() + MINUTE);

  await revealCode(page);
  await page.clock.fastForward(29_000);
  await button(page, 'Hide').click({ trial: true });
  await page.clock.fastForward(1000);
  await masked(page);

  await revealCode(page);
  await button(page, 'I can’t get in').click();
  await button(page, 'Back').click();
  await masked(page);

  await revealCode(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await masked(page);
});

test('the code appears at the operator’s midnight without a tap, on a phone in Los Angeles', async (t) => {
  const { resident } = await addHousedCrew(app, 1, 30);
  const page = await openHome(t, resident, { timezoneId: 'America/Los_Angeles' });
  await shown(page, 'tomorrow').waitFor();
  assert.equal(await isSealed(page), false);

  app.clock.set('2027-03-27T23:59:56+01:00');
  await page.reload();

  await revealCode(page);
});

test('a phone that is offline at midnight asks for a connection, and fetches the code when it is back', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app, 1, 30)).resident, { hasTestClock: true });
  await restartOffline(page);
  await shown(page, 'tomorrow').waitFor();

  app.clock.advance(3 * HOUR);
  await page.clock.fastForward(3 * HOUR);
  await shown(page, 'You need internet once to get your door code').waitFor();
  await page.context().setOffline(false);

  await revealCode(page);
});

test('the code is wiped after 23:59 on a 23-hour last day, offline in Tokyo, and turning the clock back does not help', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app, -20, 1)).resident, {
    timezoneId: 'Asia/Tokyo',
    hasTestClock: true,
  });
  await restartOffline(page);
  await shown(page, '1 day left').waitFor();

  await page.clock.fastForward(25 * HOUR - 10 * MINUTE);
  await shown(page, 'Last day').waitFor();
  await revealCode(page);
  await page.clock.fastForward(11 * MINUTE);
  await shown(page, 'This room’s door code has ended').waitFor();
  await wiped(page);

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await shown(page, 'You need internet once to get your door code').waitFor();
});

test('a changed code arrives at once, says so, and is the one kept for offline and for other tabs', async (t) => {
  const { resident, room } = await addHousedCrew(app);
  const cutOff = await openHome(t, resident);
  await cutOff.evaluate(() => (XMLHttpRequest.prototype.send = () => {}));
  const page = await cutOff.context().newPage();
  await page.goto('/app/home');
  await masked(page);

  await app.staff.put(`/rooms/${room.id}/door-code`, { doorCode: '00A7#*19b' });
  await shown(page, 'Changed today').waitFor();
  await revealCode(cutOff, '00A7#*19b');
  await eventually(async () => {
    await cutOff.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    return shown(cutOff, 'Changed today').isVisible();
  }, 'the other tab’s Home, on return to this one');
  await restartOffline(page);

  await revealCode(page, '00A7#*19b');
});

test('a changed entrance code says so until midnight', async (t) => {
  const { resident, room } = await addHousedCrew(app);
  const page = await openHome(t, resident, { hasTestClock: true });

  await app.staff.patch(`/properties/${room.propertyId}/facts`, { entranceCode: '908' });
  await shown(page, 'Changed today').waitFor();
  await revealCode(page);
  await page.getByRole('img', { name: 'Entrance code: 9, 0, 8' }).waitFor();

  await restartOffline(page);
  await shown(page, 'Changed today').waitFor();
  await page.clock.fastForward(3 * HOUR);
  await shown(page, 'Changed today').waitFor({ state: 'detached' });
  await masked(page);
});

test('the browser is asked to keep the code, and a screen reader is told when it shows', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app)).resident);
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAskedToKeep = true)));
  await page.reload();
  await page.waitForFunction(() => window.wasAskedToKeep);

  const status = page.getByRole('status');
  await status.getByRole('img', { name: 'Door code, hidden' }).waitFor();
  await revealCode(page);
  await status.getByRole('img', { name: 'Door code: 4, 8, 2, 9, 1, 6' }).waitFor();
});

test('a code with letters tells I from l', async (t) => {
  const { resident, room } = await addHousedCrew(app);
  await app.staff.put(`/rooms/${room.id}/door-code`, { doorCode: 'Il' });
  const page = await openHome(t, resident);
  await revealCode(page, 'Il');

  const widthOf = async (letter) => (await page.getByText(letter, { exact: true }).boundingBox()).width;
  assert.ok((await widthOf('I')) > 1.25 * (await widthOf('l')), 'the capital has serifs');
});

test('an approval wipes the code as soon as the phone hears of it, on whichever screen', async (t) => {
  const { resident, contact, submit, path } = await addHousedCrew(app, -20, 3);
  await submit();
  const page = await openHome(t, resident);
  await page.goto('/app/settings');
  assert.equal(await isSealed(page), true);

  await contact.post(`${path}/approve`, { round: 1 });

  await wiped(page);
});

test('a code whose key is lost is dropped quietly and fetched again', async (t) => {
  const page = await openHome(t, (await addHousedCrew(app)).resident);
  await page.context().setOffline(true);
  await storedKeys(page, /^key:private$/, { remove: true });

  await page.reload();
  await shown(page, 'You need internet once to get your door code').waitFor();
  await page.context().setOffline(false);

  await revealCode(page);
});

test('the next person to sign in on the device finds nothing of the last one’s room', async (t) => {
  const { resident, room } = await addHousedCrew(app);
  const next = await app.addResident();
  const page = await openHome(t, resident);
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signInOn(page, next.email, await app.codeFor(next.email));

  await shown(page, 'Your room will appear once assigned').waitFor();
  assert.equal(await isSealed(page), false);
  assert.doesNotMatch(await storedOnDevice(page), new RegExp(`${room.id}|Havnegade`));
});
