// A photo that the device has in any size is never an empty box.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { picture } from '../backend/tests/support/pictures.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { choosePhotos, holdBack } from './support/device.js';
import { button, buttonWith } from './support/finding.js';

const app = await startApp();
after(app.stop);

const widthsIn = (frame) =>
  frame.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth).filter(Boolean));

test('a list’s thumbnail stands in for a case’s photo until that has arrived', async () => {
  const { resident } = await app.addCrew();
  await app.addDefect(resident, { photoKeys: [await resident.upload(await picture({ width: 1200 }))] });
  const page = await app.open(app.staff, '/inbox', { serviceWorkers: 'block' });
  const row = buttonWith(page, /The tap drips/);
  await becomes(async () => (await widthsIn(row)).length, 1);
  const thumbnail = await widthsIn(row);
  assert.ok(thumbnail[0] < 1200);

  const release = await holdBack(page, /\/media\/[^?]+$/);
  await row.click();
  const photo = button(page, 'Photo 1');
  await becomes(() => widthsIn(photo), thumbnail);
  release();
  await becomes(() => widthsIn(photo), [1200]);
});

test('a photo stays on screen in every frame while its upload ends', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/reports', { serviceWorkers: 'block' });
  const release = await holdBack(page, /\/media$/);
  await buttonWith(page.getByRole('navigation'), /^Report a/).click();
  await choosePhotos(page, [{}]);
  await buttonWith(page, /^Remove photo/).waitFor();
  await page.getByRole('textbox').first().fill('The lamp flickers');
  await buttonWith(page, /^Send/).click();
  const row = buttonWith(page, /The lamp flickers/);
  await becomes(async () => (await widthsIn(row)).length, 1);

  const local = await row.locator('img').getAttribute('src');
  await page.evaluate((before) => {
    window.emptyFrames = (async () => {
      for (let empty = 0; ;) {
        await new Promise(requestAnimationFrame);
        const loaded = [...document.images].filter((image) => image.naturalWidth && image.checkVisibility());
        if (loaded.length === 0) empty++;
        else if (loaded.every(({ src }) => src !== before)) return empty;
      }
    })();
  }, local);
  release();
  assert.equal(await page.evaluate(() => window.emptyFrames), 0);
});
