import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { becomes } from '../backend/tests/support/waiting.js';
import { signInOn, startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button, buttonWith } from './support/finding.js';
import { focused } from './support/keyboard.js';
import { assertAccessible, settled } from './support/looking.js';
import { outsideSafeArea, setSafeArea, SIDEWAYS } from './support/safeAreas.js';

let app;
before(async () => (app = await startApp()));
after(() => app.stop());

const heading = (page, name) => page.getByRole('heading', { level: 1, name, exact: true });

const tabs = (page) => page.getByRole('navigation');

test('a link opened while signed out survives a reload and the sign-in, and has a way back', async () => {
  const { email } = await app.addResident();
  const page = await app.open(null, '/outbox');
  await page.waitForURL(/sign-in/);
  await page.reload();

  await signInOn(page, email, await app.codeFor(email));
  await heading(page, 'Outbox').waitFor();
  await becomes(() => page.title(), 'Outbox · Tenant Housing');

  await page.reload();
  await button(page, 'Back').click();
  await tabs(page).locator('[aria-current="page"]').waitFor();
});

test('an unknown address opens the first tab', async () => {
  const page = await app.open(await app.addResident(), '/no/such/screen');
  await becomes(() => tabs(page).getByRole('button').first().getAttribute('aria-current'), 'page');
  await page.waitForURL((url) => !url.pathname.includes('such'));
});

test("the sidebar stays beside an opened screen, the browser's Back and Forward work, and the focus follows", async () => {
  const page = await app.open(await app.addResident(), '/settings', LAPTOP);
  const outbox = page.getByRole('button', { name: /^Outbox/ });
  await outbox.press('Enter');
  await page.waitForURL('/app/outbox');
  await focused(heading(page, 'Outbox')).waitFor();
  await assertAccessible(page);

  await page.goBack();
  await focused(outbox).waitFor();
  await page.goForward();
  await heading(page, 'Outbox').waitFor();

  await tabs(page).getByRole('button', { name: 'Settings' }).click();
  await page.waitForURL('/app/settings');
});

test('on a laptop staff reach the portfolio from the sidebar, and come back to it from a room', async () => {
  const { room } = await app.addCrew();
  const page = await app.open(app.staff, '/today', LAPTOP);
  await button(tabs(page), 'Portfolio').click();
  await page
    .getByRole('button', { name: new RegExp(` ${room.label}$`) })
    .first()
    .click();
  await page.waitForURL(/rooms/);
  await becomes(() => button(tabs(page), 'Portfolio').getAttribute('aria-current'), 'page');

  await button(tabs(page), 'Portfolio').click();
  await heading(page, 'Portfolio').waitFor();
  await becomes(() => button(page, 'Back').count(), 0);
  await page.goBack();
  await heading(page, 'Today').waitFor();
});

test('on a laptop a form in a dialog opens on its first field, and Enter sends it', async () => {
  const page = await app.open(app.staff, '/admin/companies', LAPTOP);
  await button(page, 'Add company').press('Enter');
  await focused(page.getByRole('dialog').getByLabel('Name')).waitFor();
  await page.keyboard.type('Fjord Stål');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.equal((await app.staff.get('/companies?q=fjord')).items[0].name, 'Fjord Stål');
});

test('a dialog closes on Escape and hands the focus back; signing out forgets the screen', async () => {
  const page = await app.open(await app.addResident(), '/settings', { colorScheme: 'dark' });
  const dialog = page.getByRole('dialog', { name: 'Sign out?' });
  await button(page, 'Sign out').press('Enter');
  await dialog.waitFor();
  await assertAccessible(page);

  await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'detached' });
  await page.keyboard.press('Enter');
  await button(dialog, 'Sign out').click();
  await page.waitForURL('/app/sign-in');
});

test('on a phone held sideways nothing lies under the notch, with tabs or with the sidebar', async () => {
  const page = await app.open(app.staff, '/settings', {
    viewport: { width: 844, height: 390 },
    reducedMotion: 'reduce',
  });
  await heading(page, 'Settings').waitFor();
  assert.notDeepEqual(await outsideSafeArea(page, SIDEWAYS), []);
  await setSafeArea(page, SIDEWAYS);
  await becomes(() => outsideSafeArea(page, SIDEWAYS), []);

  await page.setViewportSize({ width: 1100, height: 700 });
  await button(tabs(page), 'Portfolio').waitFor();
  await becomes(() => outsideSafeArea(page, SIDEWAYS), []);
});

test('a list keeps its place after a long scroll over rows of different heights, and after Back', async () => {
  const { resident } = await app.addCrew();
  for (let number = 1; number <= 45; number++)
    await resident.post('/service-requests', {
      roomId: resident.roomId,
      type: 'repair',
      note: `Hinge ${number}.${' It squeaks all night.'.repeat(number < 40 ? 4 : 0)}`,
    });
  const page = await app.open(resident, '/reports');
  const firstRow = buttonWith(page, 'Hinge 45.');
  await firstRow.hover();
  await settled(page);
  await page.mouse.wheel(0, 2000);
  await firstRow.waitFor({ state: 'detached' });
  const [name] = (await buttonWith(page, 'Hinge').nth(5).textContent()).match(/Hinge \d+\./);
  const row = buttonWith(page, name);
  await row.hover();
  await settled(page);
  const place = await row.boundingBox();

  await row.click();
  await page.waitForURL(/cases/);
  await page.goBack();
  await becomes(() => row.boundingBox(), place);
  await becomes(() => firstRow.count(), 0);
});
