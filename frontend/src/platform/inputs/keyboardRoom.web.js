/**
 * Safari ignores `interactive-widget` and lays its keyboard over the page, so the page is fitted to what is left.
 * The transform also makes the body the frame of dialogs, which are `position: fixed`.
 */
export function keepClearOfKeyboard() {
  const { style } = document.body;

  function fit() {
    const { height, scale, pageTop } = visualViewport;
    const isZoomed = scale > 1.01;
    const isCovered = !isZoomed && document.documentElement.clientHeight - height > 1;
    style.height = isCovered ? `${height}px` : '';
    style.transform = isCovered ? `translateY(${pageTop}px)` : '';
    return isCovered;
  }

  visualViewport.addEventListener('scroll', fit);
  visualViewport.addEventListener('resize', () => {
    if (fit()) document.activeElement.scrollIntoView({ block: 'nearest' });
  });
}
