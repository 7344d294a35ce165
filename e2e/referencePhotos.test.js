import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { installed } from './support/device.js';
import { button, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

let app;

before(async () => {
  app = await startApp();
});

after(() => app.stop());

const itemsIn = async (room) => (await app.staff.get(`/rooms/${room.id}/checklist`)).items;

test('staff photograph a room with no connection, skip and retake, and each photo keeps the time of its tap', async () => {
  const room = await app.addRoom({ label: 'Cellar' });
  for (const label of ['Oven', 'Sink', 'Bed', 'Lamp'])
    await app.staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label });
  const page = await app.open(app.staff, '/templates', { permissions: ['camera'] });
  await installed(page);
  const fetchedAhead = page.waitForResponse(`**/rooms/${room.id}/checklist`);
  await page.goto('/app/reference');
  await (await fetchedAhead).finished();
  await assertAccessible(page);
  await page.context().setOffline(true);

  const camera = (label) => page.getByRole('dialog', { name: label });
  const shoot = (label) => button(camera(label), 'Take photo').click();
  await button(page, /Cellar/).click();
  await button(page, 'Take 4 photos').click();
  await shoot('Oven');
  await button(camera('Sink'), 'Skip').click();
  await button(camera('Bed'), 'Oven').click();
  await camera('Oven').getByRole('img', { name: 'Reference photo' }).waitFor();
  await shoot('Oven');
  await shoot('Bed');
  await shoot('Lamp');
  await button(page, 'Take 1 photo').waitFor();

  await page.reload();
  await shown(page, '3 of 4 photographed').waitFor();
  await shown(page, 'Waiting to send: 3').waitFor();
  await assertAccessible(page);
  app.clock.advance(60_000);
  const reconnectedAt = app.clock.now().toISOString();
  await page.context().setOffline(false);

  await eventually(async () => (await itemsIn(room)).at(-1).referencePhotoKey);
  const photographed = (await itemsIn(room)).filter((item) => item.referencePhotoKey);
  assert.deepEqual(
    photographed.map(({ label }) => label),
    ['Oven', 'Bed', 'Lamp'],
  );
  assert.ok(photographed.every((item) => item.referenceTakenAt < reconnectedAt));
  assert.equal((await app.db.selectFrom('referencePhotos').select('id').execute()).length, 3);
});

test('staff take the built-in template, change it, apply it to their rooms and adjust one', async () => {
  const rooms = [await app.addRoom(), await app.addRoom()];
  const page = await app.open(app.staff, '/templates', LAPTOP);
  const dialog = page.getByRole('dialog');
  async function addItem(label) {
    await button(page, 'Add item').click();
    await dialog.getByRole('textbox', { name: 'Item', exact: true }).fill(label);
    await button(dialog, 'Entrance').click();
    await button(dialog, 'Save').click();
    await dialog.waitFor({ state: 'detached' });
  }

  await button(page, 'Use the built-in template').click();
  await button(page, /^Furnished room/).click();
  await addItem('Doormat');
  await button(page, 'Move Doormat up').click();
  await button(page, 'Keys').click();
  await button(dialog, 'Remove').click();
  await assertAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Apply to rooms').click();
  await button(page, 'No checklist 2').click();
  await button(page, 'Select all listed').click();
  await button(page, 'Apply to 2 rooms').click();
  await shown(page, 'Applied to 2 rooms').waitFor();

  await page.goto(`/app/rooms/${rooms[0].id}/checklist`);
  await addItem('Coat hook');
  await button(page, /^Smoke alarm/).click();
  await button(dialog, 'Retire this item').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Coat hook up').click();
  await button(page, 'Save the order').click();
  await button(page, 'Reorder').waitFor();

  const entranceOf = async (room) =>
    (await itemsIn(room))
      .filter(({ translations }) => translations.pl.area === 'Wejście')
      .map(({ label }) => label);
  assert.deepEqual(await entranceOf(rooms[0]), ['Door and lock', 'Coat hook', 'Doormat']);
  assert.deepEqual(await entranceOf(rooms[1]), ['Door and lock', 'Doormat', 'Smoke alarm']);
});
