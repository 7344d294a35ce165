import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { LAPTOP } from './support/browser.js';
import { brokenWords, clippedTexts, doubleTextSize } from './support/clipping.js';
import { startDemo } from './support/demo.js';
import { settled, smallTargets, violations } from './support/looking.js';
import { everyScreen, goTo } from './support/screens.js';

const demo = await startDemo();
after(demo.stop);
const tours = await everyScreen(demo).catch(async (error) => {
  await demo.stop();
  throw error;
});

const SMALL_GERMAN_PHONE = { viewport: { width: 320, height: 640 }, locale: 'de-DE' };

async function inTheDark(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role="main"]')].every(
      (main) => parseInt(getComputedStyle(main.parentElement).backgroundColor.slice(4), 10) < 128,
    ),
  );
  const found = await violations(page, ['color-contrast', 'link-in-text-block']);
  await page.emulateMedia({ colorScheme: 'light' });
  return found;
}

const missingTexts = (page) =>
  page.evaluate(() => document.body.innerHTML.match(/\[missing "[^\]]*\]|\[missing &quot;[^\]]*\]|%\{\w+\}/g) ?? []);

const ALL_CHECKS = [violations, smallTargets, missingTexts, clippedTexts, brokenWords, inTheDark];

/** Gives what the checks find, over all the screens. */
async function tour(page, screens, checks) {
  const faults = [];
  for (const { name, address } of screens) {
    await goTo(page, address);
    assert.equal(new URL(page.url()).pathname, `/app${address}`, `${name} did not open`);
    assert.deepEqual(await page.getByRole('main').getByRole('alert').filter({ has: page.getByRole('button') }).allTextContents(), [], name);
    for (const check of checks) {
      faults.push(...(await check(page)).map((fault) => `${name}, ${check.name}: ${fault}`));
    }
  }
  return faults;
}

async function open(t, person, device) {
  const page = await demo.open(person, '/', device);
  t.after(() => page.context().close());
  await page.getByRole('heading').first().waitFor();
  await settled(page);
  return page;
}

describe('every screen', { concurrency: 2 }, () => {
  for (const [person, screens] of [...Object.entries(tours).reverse(), [null, [{ name: 'SignIn', address: '/sign-in' }]]]) {
    const who = person ?? 'a visitor';

    test(`for ${who} is accessible in light and dark, and fits 320 px in German`, async (t) => {
      const page = await open(t, person, SMALL_GERMAN_PHONE);
      assert.deepEqual(await tour(page, screens, ALL_CHECKS), []);
    });

    test(`for ${who} fits a phone at 200% text`, async (t) => {
      const page = await open(t, person, { locale: 'de-DE' });
      await doubleTextSize(page);
      await page.getByRole('heading').first().waitFor();
      assert.deepEqual(await tour(page, screens, [clippedTexts]), []);
    });
  }

  test('for company is accessible on a laptop, in light and dark', async (t) => {
    const page = await open(t, 'company', LAPTOP);
    assert.deepEqual(await tour(page, tours.company, ALL_CHECKS), []);
  });
});
