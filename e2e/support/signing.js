/** Draws a wavy line of `points` points up across the signature box, with real touch events. */
export async function drawSignature(page, points = 40) {
  const pad = page.getByRole('img', { name: 'Signature box' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, height } = await pad.boundingBox();
  const at = (step) => ({ x: x + 40 + step * 5, y: y + height - 50 - step * 2 + 25 * Math.sin(step / 2) });
  const device = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', [at(0)]);
  for (let step = 1; step < points; step++) await touch('touchMove', [at(step)]);
  await touch('touchEnd', []);
  await device.detach();
}
