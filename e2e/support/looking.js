import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits until nothing on the screen is loading, and its fonts and pictures are drawn. */
const settled = (page) =>
  page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      ![...document.querySelectorAll('[aria-busy="true"]')].some((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      ) &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );

export async function assertAccessible(page) {
  await settled(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG_22_AA);
  const found = violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
  assert.deepEqual(found, [], `Not accessible at ${page.url()}:\n${found.join('\n')}`);
}

/** Saves the screen as test-results/`name`.png. */
export async function screenshot(page, name) {
  await settled(page);
  await page.screenshot({ path: fileURLToPath(new URL(`../../test-results/${name}.png`, import.meta.url)) });
}
