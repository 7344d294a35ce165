import assert from 'node:assert/strict';

/** Doubles every text but icons and the door code's tiles, as a phone's text setting does. A reload undoes it. */
export const doubleTextSize = (page) =>
  page.evaluate(() => {
    const sizes = [
      ...document.querySelectorAll('[role="main"] [dir="auto"], [role="main"] [dir="auto"] span'),
    ]
      .filter((text) => !text.closest('[role="img"][tabindex="-1"]'))
      .map((text) => [text, getComputedStyle(text)])
      .filter(([, { fontFamily }]) => fontFamily.includes('Inter'))
      .map(([text, { fontSize, lineHeight }]) => [text, parseFloat(fontSize), parseFloat(lineHeight)]);
    for (const [text, fontSize, lineHeight] of sizes) {
      Object.assign(text.style, { fontSize: `${2 * fontSize}px`, lineHeight: `${2 * lineHeight}px` });
    }
  });

/** Fails if a text on the screen runs out of its own box, or out of the window. */
export async function assertNothingClips(page) {
  const clipped = await page.evaluate(() =>
    [...document.querySelectorAll('[role="main"] [dir="auto"]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );
  assert.deepEqual(clipped, []);
}
