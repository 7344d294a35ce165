/** Waits for `work`, and goes on without it after `milliseconds`. */
export async function waitAtMost(milliseconds, work) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, milliseconds)));
  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
