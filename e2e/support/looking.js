import assert from 'node:assert/strict';
import axe from 'axe-core';
import { readUntil } from '../../backend/tests/support/waiting.js';

// Shorter than a toast stays, so that a fault in one still counts.
const TIME_TO_LAY_OUT = 2000;
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'a, button, input, select, textarea, [role="button"], [role="checkbox"], [role="link"], [role="radio"], [role="switch"], [role="tab"]';

/** React attaches listeners, and renders a screen's lower part, a moment after the rest shows. */
export const idle = (page) =>
  page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 1000 })));

/** Waits until nothing on the screen is loading, its fonts and pictures are rendered, and the page is idle. */
export async function settled(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      ![...document.querySelectorAll('[aria-busy="true"]')].some((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      ) &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await idle(page);
}

/** What axe holds against the screen, or against the dialog that covers it. `runOnly` names its tags or rules. */
export async function violations(page, runOnly = WCAG_22_AA) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async (options) => {
      const results = await window.axe.run(document.querySelector('[role="dialog"]') ?? document, options);
      return results.violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
    },
    { runOnly, resultTypes: ['violations'] },
  );
}

/** The controls that are smaller than a thumb or, with a mouse, than WCAG's 24 px. */
export const smallTargets = (page) =>
  page.evaluate(
    (selector) =>
      [...document.querySelectorAll(selector)]
        .filter((control) => control.checkVisibility({ visibilityProperty: true }))
        .filter((control) => getComputedStyle(control).display !== 'inline')
        .map((control) => [control.ariaLabel ?? control.textContent, control.getBoundingClientRect()])
        .filter(
          ([, { width, height }]) =>
            Math.round(Math.min(width, height)) < (matchMedia('(pointer: fine)').matches ? 24 : 44),
        )
        .map(([name, { width, height }]) => `${name} is ${Math.round(width)} by ${Math.round(height)}`),
    CONTROLS,
  );

/** Those of `rows` that come later in the page than a row that is below them on the screen. */
export const rowsOutOfOrder = (rows) =>
  rows.evaluateAll((all) => {
    const tops = all.map((row) => row.getBoundingClientRect().top);
    return all.filter((_, index) => tops[index] < tops[index - 1]).map((row) => row.textContent);
  });

/** The faults that `check` still finds in `subject` once that has had time to measure and render itself. */
export const lasting = (check, subject) =>
  readUntil(
    () => check(subject),
    (faults) => faults.length === 0,
    TIME_TO_LAY_OUT,
  );

export const assertNone = async (check, subject) => assert.deepEqual(await lasting(check, subject), []);

export async function assertAccessible(page) {
  await settled(page);
  await assertNone(violations, page);
}
