import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos } from './support/device.js';
import { button, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

let app;

before(async () => {
  app = await startApp();
});

after(() => app.stop());

/** A resident on the oven's screen, with `photoCount` photos of it. `fullScreen` is what opens over it. */
async function atOven({ photoCount = 0, ...device }) {
  const { resident, items, path, answer } = await addLeavingCrew(app);
  const photoKeys = await Promise.all(Array.from({ length: photoCount }, () => resident.upload()));
  await answer(items[0], { photoKeys });
  const page = await app.open(resident, `${path}/items/${items[0].id}`, device);
  const savedPhotos = async () => (await resident.get(path)).answers[0].photoKeys;
  return { resident, page, savedPhotos, fullScreen: page.getByRole('dialog', { name: 'Oven' }) };
}

const zoomOf = async (fullScreen) => parseInt(await fullScreen.getByRole('status').textContent());
const dividerOf = async (fullScreen) =>
  Number(await fullScreen.getByRole('slider').getAttribute('aria-valuenow'));

test('the reference lies half transparent over the live view, and the shutter saves a 1600 px photo', async () => {
  const { resident, page, fullScreen, savedPhotos } = await atOven({ permissions: ['camera'] });
  await button(page, 'Take photo').click();

  const reference = fullScreen.getByRole('img', { name: 'Reference photo' }).locator('..');
  const video = fullScreen.locator('video');
  await button(fullScreen, 'Take photo').click({ trial: true });
  assert.equal(await reference.evaluate((view) => getComputedStyle(view).opacity), '0.5');
  await becomes(() => reference.boundingBox(), await video.boundingBox());
  assert.equal(await video.evaluate((view) => getComputedStyle(view).transform), 'none');
  await assertAccessible(page);

  await button(fullScreen, 'Hide the reference photo').click();
  await reference.waitFor({ state: 'detached' });
  const track = await video.evaluateHandle((view) => view.srcObject.getVideoTracks()[0]);
  await button(fullScreen, 'Take photo').click();
  await fullScreen.waitFor({ state: 'detached' });

  await eventually(async () => (await savedPhotos()).length === 1);
  const photo = sharp(await resident.get(`/media/${(await savedPhotos())[0]}`));
  const { r, g, b } = (await photo.stats()).dominant;
  assert.equal((await photo.metadata()).width, 1600);
  assert.ok(g > 100 && r < 30 && b < 30, "The picture is the made-up camera's green, without the reference.");
  await becomes(() => track.evaluate(({ readyState }) => readyState), 'ended');
});

test('without the camera, the library is on offer', async () => {
  const { page, fullScreen, savedPhotos } = await atOven({});
  await button(page, 'Take photo').click();
  await choosePhotos(page, [{}], button(fullScreen, 'Choose photo'));
  await eventually(async () => (await savedPhotos()).length === 1);
});

test('the comparison answers to mouse and keyboard', async () => {
  const { page, fullScreen } = await atOven({ photoCount: 2, ...LAPTOP });
  await button(page, 'Compare').click();
  const slider = fullScreen.getByRole('slider', { name: 'Divider' });
  const sides = fullScreen.getByRole('img', { name: / · / });
  const offsets = () =>
    sides.evaluateAll((views) => views.map((view) => view.parentNode.parentNode.style.transform));

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(360, 400, { steps: 10 });
  await page.mouse.up();
  await eventually(async () => (await dividerOf(fullScreen)) < 30);
  await slider.press('End');
  await slider.press('ArrowLeft');
  await becomes(() => dividerOf(fullScreen), 95);

  await page.keyboard.press('+');
  await becomes(() => zoomOf(fullScreen), 150);
  // At this zoom the picture is barely wider than the screen, so it can barely move sideways.
  await button(fullScreen, 'Zoom in').focus();
  for (let presses = 0; presses < 5; presses++) await page.keyboard.press('ArrowLeft');
  await eventually(async () => parseFloat((await offsets())[0].slice('translateX('.length)) < 100);
  await page.mouse.wheel(0, -300);
  await eventually(async () => (await zoomOf(fullScreen)) > 200);

  await button(fullScreen, 'Side by side').click();
  await sides.nth(1).waitFor();
  const [before] = await offsets();
  await page.keyboard.press('ArrowDown');
  await eventually(async () => {
    const [left, right] = await offsets();
    return left !== before && left === right;
  });

  await page.keyboard.press('0');
  await becomes(() => zoomOf(fullScreen), 100);
  await button(fullScreen, 'Photo 2 of 2').click();
  await shown(fullScreen, 'Photo 2 of 2').waitFor();
  await page.keyboard.press('Escape');
  await fullScreen.waitFor({ state: 'detached' });
});

test('the comparison answers to a drag and a pinch', async () => {
  const { page, fullScreen } = await atOven({ photoCount: 1 });
  await button(page, 'Compare').tap();
  await fullScreen.getByRole('slider').waitFor();
  await assertAccessible(page);
  const screen = await page.context().newCDPSession(page);

  /** Each finger goes from one x to another. */
  async function slide(...fingers) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 250,
      }));
      await screen.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await slide([195, 370]);
  await eventually(async () => (await dividerOf(fullScreen)) > 85);
  await slide([130, 40], [190, 280]);
  await eventually(async () => (await zoomOf(fullScreen)) > 150);
  assert.ok((await dividerOf(fullScreen)) > 85);
});
