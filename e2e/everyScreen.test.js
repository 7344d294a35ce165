import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { eventually } from '../backend/tests/support/waiting.js';
import german from '../common/locales/de/index.js';
import { LAPTOP, PHONE } from './support/browser.js';
import { brokenWords, clippedTexts, doubleTextSize } from './support/clipping.js';
import { startDemo } from './support/demo.js';
import { buttonOf, dialogsOf, focusFaults, whileOpen } from './support/dialogs.js';
import { button } from './support/finding.js';
import { lasting, smallTargets, violations } from './support/looking.js';
import { motion, watchForMotion } from './support/motion.js';
import { outsideSafeArea, setSafeArea, UPRIGHT } from './support/safeAreas.js';
import { everyScreen, goTo } from './support/screens.js';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const EVERY_DEVICE = { locale: 'de-DE', reducedMotion: 'reduce', permissions: ['camera'] };

const demo = await startDemo();
after(demo.stop);
const tours = await everyScreen(demo).catch(async (error) => {
  await demo.stop();
  throw error;
});

/**
 * Only colours differ between light and dark, so only their rules run again.
 * The page stays as it is turned, which spares rendering each screen a third time.
 */
async function violationsWhenTurned(page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await page.waitForFunction(() => {
    const ground = (element) => getComputedStyle(element).backgroundColor;
    const main = document.querySelector('[role="main"]');
    return [main, main.parentElement].map(ground).includes(ground(document.body));
  });
  return lasting(() => violations(page, ['color-contrast', 'link-in-text-block']));
}

const missingTexts = async (page) => (await page.content()).match(/\[missing [^\]]*\]|%\{\w+\}/g) ?? [];

// A screen that failed to load or to render would pass every other check.
const failures = (page) =>
  page
    .getByRole('main')
    .getByRole('alert')
    .filter({ has: page.getByRole('button') })
    .allTextContents();

const FITTING = [clippedTexts, brokenWords];
const OF_LAYOUT = [violations, smallTargets, ...FITTING];
const IN_ONE_SCHEME = [...OF_LAYOUT, missingTexts, motion];
const IN_BOTH_SCHEMES = [...IN_ONE_SCHEME, violationsWhenTurned];

async function faultsOf(page, place, checks) {
  const faults = [];
  for (const check of checks) {
    const found = await ([...OF_LAYOUT, outsideSafeArea].includes(check)
      ? lasting(check, page)
      : check(page));
    faults.push(...found.map((fault) => `${place}, ${check.name}: ${fault}`));
  }
  return faults;
}

/** Gives what the checks find on the `screens`, and in each of the `dialogs` at the first screen that offers it. */
async function tour(page, { screens, checks, dialogs = [], dialogChecks = checks }) {
  const faults = [];
  const unopened = new Set(dialogs);
  const opener = (key) => buttonOf(page, german, key);
  await page.getByRole('main').waitFor();
  await watchForMotion(page);

  for (const { name, address } of screens) {
    await goTo(page, address);
    assert.equal(new URL(page.url()).pathname, `/app${address}`, `${name} did not open`);
    faults.push(...(await faultsOf(page, name, [failures, ...checks])));

    for (const dialog of unopened) {
      const { screen, keys } = dialog;
      if (screen !== name || (await opener(keys[0]).count()) === 0) continue;
      unopened.delete(dialog);
      for (const key of keys.slice(0, -1)) await opener(key).click();
      const inspect = () => faultsOf(page, `${name} > ${keys.at(-1)}`, dialogChecks);
      faults.push(...(await whileOpen(opener(keys.at(-1)), inspect)));
    }
  }
  return [...faults, ...[...unopened].map(({ screen, keys }) => `${screen} has no button ${keys[0]}`)];
}

async function open(t, person, device) {
  const page = await demo.open(person, '/', { ...EVERY_DEVICE, ...device });
  t.after(() => page.context().close());
  return page;
}

describe(
  'every screen and dialog is accessible, in German and with reduced motion',
  { concurrency: 2 },
  () => {
    const visitor = [null, [{ name: 'SignIn', address: '/sign-in' }]];

    for (const [person, screens] of [...Object.entries(tours), visitor]) {
      test(`for ${person ?? 'a visitor'}: at 320 px in light and dark, and on a phone with a notch at 200% text`, async (t) => {
        const page = await open(t, person, SMALL_PHONE);
        const dialogs = dialogsOf(person);
        const dialogChecks = [...IN_BOTH_SCHEMES, focusFaults];
        const whenSmall = await tour(page, { screens, checks: IN_BOTH_SCHEMES, dialogs, dialogChecks });
        await page.setViewportSize(PHONE.viewport);
        await doubleTextSize(page);
        await setSafeArea(page, UPRIGHT);
        const withLargeText = await tour(page, { screens, checks: [...FITTING, outsideSafeArea], dialogs });
        assert.deepEqual({ whenSmall, withLargeText }, { whenSmall: [], withLargeText: [] });
      });
    }

    test('for staff: on a laptop in dark', async (t) => {
      const page = await open(t, 'staff', { ...LAPTOP, colorScheme: 'dark' });
      assert.deepEqual(await tour(page, { screens: tours.staff, checks: IN_ONE_SCHEME }), []);
    });

    test('for company: what has a layout of its own on a laptop, in light', async (t) => {
      const page = await open(t, 'company', LAPTOP);
      const screens = tours.company.filter(({ name }) => /^(Portfolio|Inbox|Case|MoveOut)/.test(name));
      assert.deepEqual(await tour(page, { screens, checks: IN_ONE_SCHEME }), []);
    });

    test('a toast slides in only for those who have not asked for less motion', async (t) => {
      const page = await open(t, 'resident', { permissions: ['clipboard-write'] });
      const { copyAddress, copied } = german.home.house;
      const toast = page.getByRole('alert').filter({ hasText: copied });
      await watchForMotion(page);
      await button(page, copyAddress).click();
      await toast.waitFor();
      await toast.waitFor({ state: 'detached' });
      assert.deepEqual(await motion(page), []);

      await page.emulateMedia({ reducedMotion: 'no-preference' });
      await button(page, copyAddress).click();
      await eventually(async () => (await motion(page)).length > 0);
    });
  },
);
