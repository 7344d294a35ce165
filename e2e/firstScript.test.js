// The scripts that every start loads: they are small, and hold all that the door code needs.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { WEB_BUILD } from '../backend/src/http/webApp.js';
import { addHousedCrew } from '../backend/tests/support/home.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { button, shown } from './support/finding.js';
import { revealCode } from './support/home.js';

const MOST_BYTES = 1_600_000;
const LATER_SCRIPTS = /\/screens-\w+\.js$/;

const app = await startApp();
after(app.stop);

test('the page starts with no more script than the frame, Home and sign-in', async () => {
  const html = await readFile(`${WEB_BUILD}index.html`, 'utf8');
  const scripts = [...html.matchAll(/<script src="\/app\/([^"]+)"/g)].map(([, file]) => WEB_BUILD + file);
  const code = Buffer.concat(await Promise.all(scripts.map((file) => readFile(file))));
  assert.ok(
    code.length > 0 && code.length <= MOST_BYTES,
    `${code.length} bytes. Does the frame or Home import components/index.js or another feature's screens?`,
  );

  const gestures = (await readdir(WEB_BUILD, { recursive: true })).find((file) =>
    /chunk-\w+\.js$/.test(file),
  );
  assert.ok((await readFile(WEB_BUILD + gestures)).includes('[Reanimated]'));
  assert.ok(!code.includes('[Reanimated]'), 'Gestures belong in components/gestures/chunk.js.');
});

test('icons and text are shown in their own fonts', async () => {
  const page = await app.open(null);
  const fontsInUse = () =>
    page.evaluate(() => {
      const used = [...document.querySelectorAll('#root *')]
        .map((one) => getComputedStyle(one).fontFamily)
        .join();
      return [...document.fonts]
        .filter(({ family, status }) => status === 'loaded' && used.includes(family))
        .map(({ family }) => family);
    });
  const wanted = ['Inter-Regular', 'MaterialDesignIcons'];
  await becomes(async () => (await fontsInUse()).filter((family) => wanted.includes(family)), wanted);
});

test('the code opens without the later scripts, and another screen says so and can be tried again', async () => {
  const { resident } = await addHousedCrew(app);
  const page = await app.open(resident, '/home', { serviceWorkers: 'block' });
  await revealCode(page);

  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await page.reload();
  await revealCode(page);
  await button(page, 'I can’t get in').click();
  await page.getByRole('alert').waitFor();

  await page.unroute(LATER_SCRIPTS);
  await button(page, 'Retry').click();
  await shown(page, 'Use the green door').waitFor();
});
