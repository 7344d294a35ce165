// The script that every start loads: it is small, and holds all that the door code needs.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { after, test } from 'node:test';
import { WEB_BUILD } from '../backend/src/http/webApp.js';
import { addHousedCrew } from '../backend/tests/support/home.js';
import { startApp } from './support/app.js';
import { button, shown } from './support/finding.js';
import { revealCode } from './support/home.js';

const MOST_BYTES = 1_200_000;
const LATER_SCRIPTS = /\/(__common|screens)-\w+\.js$/;

const app = await startApp();
after(app.stop);

test('the page starts with no more script than the frame and Home', async () => {
  const html = await readFile(`${WEB_BUILD}index.html`, 'utf8');
  const scripts = [...html.matchAll(/<script src="\/app\/([^"]+)"/g)].map(([, file]) => WEB_BUILD + file);
  const bytes = (await Promise.all(scripts.map((file) => stat(file)))).reduce(
    (sum, { size }) => sum + size,
    0,
  );
  assert.ok(
    bytes > 0 && bytes <= MOST_BYTES,
    `${bytes} bytes. Does the frame or Home import components/index.js, zod or another feature's screens?`,
  );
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
