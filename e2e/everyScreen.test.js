import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { LAPTOP, PHONE } from './support/browser.js';
import { brokenWords, clippedTexts, doubleTextSize } from './support/clipping.js';
import { startDemo } from './support/demo.js';
import { smallTargets, violations } from './support/looking.js';
import { everyScreen, goTo } from './support/screens.js';

const SMALL_GERMAN_PHONE = { viewport: { width: 320, height: 640 }, locale: 'de-DE' };

const demo = await startDemo();
after(demo.stop);
const tours = await everyScreen(demo).catch(async (error) => {
  await demo.stop();
  throw error;
});

async function turn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(() => {
    const ground = (element) => getComputedStyle(element).backgroundColor;
    const main = document.querySelector('[role="main"]');
    return [main, main.parentElement].map(ground).includes(ground(document.body));
  });
}

/** Only colours differ between light and dark, so only their rules run again. */
async function violationsInTheDark(page) {
  await turn(page, 'dark');
  const found = await violations(page, ['color-contrast', 'link-in-text-block']);
  await turn(page, 'light');
  return found;
}

const missingTexts = async (page) => (await page.content()).match(/\[missing [^\]]*\]|%\{\w+\}/g) ?? [];

// A screen that failed to load or to draw would pass every other check.
const failures = (page) =>
  page
    .getByRole('main')
    .getByRole('alert')
    .filter({ has: page.getByRole('button') })
    .allTextContents();

const ALL_CHECKS = [
  failures,
  violations,
  smallTargets,
  missingTexts,
  clippedTexts,
  brokenWords,
  violationsInTheDark,
];

/** Gives what the checks find, over all the screens. */
async function tour(page, screens, checks) {
  const faults = [];
  await page.getByRole('main').waitFor();
  for (const { name, address } of screens) {
    await goTo(page, address);
    assert.equal(new URL(page.url()).pathname, `/app${address}`, `${name} did not open`);
    for (const check of checks) {
      faults.push(...(await check(page)).map((fault) => `${name}, ${check.name}: ${fault}`));
    }
  }
  return faults;
}

async function open(t, person, device) {
  const page = await demo.open(person, '/', device);
  t.after(() => page.context().close());
  return page;
}

describe('every screen is accessible in light and dark', { concurrency: 2 }, () => {
  const visitor = [null, [{ name: 'SignIn', address: '/sign-in' }]];

  for (const [person, screens] of [...Object.entries(tours), visitor]) {
    test(`for ${person ?? 'a visitor'}, and fits 320 px in German and a phone at 200% text`, async (t) => {
      const page = await open(t, person, SMALL_GERMAN_PHONE);
      const whenSmall = await tour(page, screens, ALL_CHECKS);
      await page.setViewportSize(PHONE.viewport);
      await doubleTextSize(page);
      const withLargeText = await tour(page, screens, [failures, clippedTexts]);
      assert.deepEqual({ whenSmall, withLargeText }, { whenSmall: [], withLargeText: [] });
    });
  }

  test('for company on a laptop', async (t) => {
    const page = await open(t, 'company', LAPTOP);
    // A bar on the timeline is as wide as its days, so there a target is held only to its height.
    const isShortBar = (fault) => /^Portfolio\w*, smallTargets: .* \d+ \w+ – .* by 44$/.test(fault);
    const faults = await tour(page, tours.company, ALL_CHECKS);
    assert.deepEqual(
      faults.filter((fault) => !isShortBar(fault)),
      [],
    );
  });
});
