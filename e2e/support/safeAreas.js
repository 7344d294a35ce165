/** An iPhone's insets for its notch and home bar. */
export const UPRIGHT = { top: 47, right: 0, bottom: 34, left: 0 };
export const SIDEWAYS = { top: 0, right: 59, bottom: 21, left: 59 };

export async function setSafeArea(page, insets) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The texts and controls that lie within `insets` of the window's edges, and cannot be scrolled clear of them. */
export const outsideSafeArea = (page, insets = UPRIGHT) =>
  page.evaluate(({ top, right, bottom, left }) => {
    function isOutside(element) {
      const box = element.getBoundingClientRect();
      const over = [
        top - box.top,
        box.bottom - innerHeight + bottom,
        left - box.left,
        box.right - innerWidth + right,
      ];
      for (let around = element.parentElement; around; around = around.parentElement) {
        if (!/auto|scroll/.test(getComputedStyle(around).overflow)) continue;
        const { scrollTop, scrollLeft } = around;
        const below = around.scrollHeight - around.clientHeight - scrollTop;
        const beside = around.scrollWidth - around.clientWidth - scrollLeft;
        [scrollTop, below, scrollLeft, beside].forEach((travel, side) => (over[side] -= travel));
      }
      return [top, bottom, left, right].some((inset, side) => inset > 0 && over[side] > 1);
    }
    const inFront = document.querySelector('[role="dialog"]') ?? document;
    return [...inFront.querySelectorAll('[dir="auto"], button, input, select, textarea')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .filter(isOutside)
      .map((element) => element.ariaLabel ?? element.textContent);
  }, insets);
