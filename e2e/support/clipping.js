/** Doubles the browser's font size setting, and reloads the page, which reads it as it starts. */
export async function doubleTextSize(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
}

/**
 * The texts that run out of their own box, out of a box around them, or out of the window.
 * What can be scrolled to, or ends in an ellipsis, is not clipped.
 */
export const clippedTexts = (page) =>
  page.evaluate(() => {
    const SLACK = 2;
    function spills(text, overflow, start, end) {
      const own = text.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (['auto', 'scroll'].includes(style[overflow])) return false;
        const around = box.getBoundingClientRect();
        if (style.display === 'contents') continue;
        if (own[start] < around[start] - SLACK || own[end] > around[end] + SLACK) return true;
        // A badge or a dialog lies outside its parent on purpose.
        if (['absolute', 'fixed'].includes(style.position)) return false;
      }
      return false;
    }
    const overflows = (text) =>
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';

    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .filter((text) => /[\p{L}\d]/u.test(text.textContent))
      .filter(
        (text) =>
          overflows(text) ||
          spills(text, 'overflowX', 'left', 'right') ||
          spills(text, 'overflowY', 'top', 'bottom'),
      )
      .map((text) => text.textContent);
  });

/** The words that are split over two lines, other than at a hyphen or another place made for it. */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (!text.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of text.data.matchAll(/(?<![\p{L}\u00ad])\p{L}{2,}/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });

/** The texts that end in an ellipsis because they have more lines than they may show. */
export const shortenedTexts = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => getComputedStyle(text).webkitLineClamp !== 'none')
      .filter((text) => text.scrollHeight > text.clientHeight + 2)
      .map((text) => text.textContent),
  );
