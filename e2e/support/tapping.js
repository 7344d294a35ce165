/** Taps the middle of `target` after each of the `pauses`. The touches bring their own times, so load does not count. */
export async function tapAtIntervals(target, pauses) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  let timestamp = Date.now() / 1000;
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  for (const pause of pauses) {
    timestamp += pause / 1000;
    await touch('touchStart', [{ x: x + width / 2, y: y + height / 2 }]);
    await touch('touchEnd', []);
    await target.page().evaluate(() => new Promise(requestAnimationFrame));
  }
}
