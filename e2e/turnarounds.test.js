import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { storedOnDevice } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

const ROOMS = 25;

const app = await startApp();
const { staff, day } = app;
after(app.stop);

const { id: propertyId } = await app.addProperty({ name: 'Quay' });
for (let number = 1; number <= ROOMS; number++) {
  const room = await app.addRoom({ propertyId, label: String(number) });
  await staff.post('/invites', {
    name: `Fitter ${number}`,
    language: 'en',
    roomId: room.id,
    start: day(-9),
    end: day(-1),
  });
}
const rooms = async () => (await staff.get('/turnarounds')).items;
const [, second] = await rooms();
await staff.post(`/rooms/${second.roomId}/checklist-items`, { area: 'Kitchen', label: 'Oven' });
const page = await app.open(staff, '/today');

test('staff assign a house’s rooms together, and clean, inspect and photograph without signal', async () => {
  await buttonWith(page, 'Rooms to get ready').click();
  await button(page, 'Select rooms').click();
  await button(page, `Select ${ROOMS} shown`).click();
  await button(page, `Assign (${ROOMS})`).click();
  await buttonWith(page.getByRole('dialog'), /Me$/).click();
  await shown(page, 'Sanne Berg').waitFor();
  await assertAccessible(page);

  for (const path of [`/stays/${second.id}/move-out`, `/rooms/${second.roomId}/checklist`])
    await eventually(async () => (await storedOnDevice(page)).includes(path));
  await page.context().setOffline(true);
  await button(page, 'Inspect, Quay 2').click();
  await button(page, /^Save/).click();
  await button(page, 'Inspected, Quay 2').waitFor();
  await button(page, 'Photos to take: 1, Quay 2').click();
  await shown(page, 'Oven').waitFor();
  await button(page, 'Back').click();
  const cleaned = { name: 'Cleaned, Quay 1', exact: true };
  await page.getByRole('checkbox', cleaned).click();
  await page.getByRole('checkbox', { ...cleaned, checked: true }).waitFor();
  await button(page, 'Change the code, Quay 1').click();
  await shown(page, 'Door codes are not kept on this device').waitFor();
  await page.context().setOffline(false);
  await shown(page, '482916').waitFor();

  await eventually(async () => (await rooms())[0].isCleaned);
  assert.deepEqual(new Set((await rooms()).map(({ assigneeId }) => assigneeId)), new Set([staff.id]));
});

test('each lock takes one tap and leads to the next, and the last one is closed with a reason', async () => {
  await page.goto('/app/today');
  await buttonWith(page, `Door code change × ${ROOMS}`).click();
  await buttonWith(page, 'Quay 1 · Door code change').click();
  for (let next = 2; next <= ROOMS; next++) await button(page, `Save and go to Quay ${next}`).click();
  await page.getByRole('heading', { name: `Quay ${ROOMS} · Door code change` }).waitFor();
  await assertAccessible(page);
  await button(page, 'The lock can’t be changed').click();
  await page.getByLabel('Why not?').fill('The battery is dead');
  await button(page, 'Close without a new code').click();
  await shown(page, 'No jobs right now').waitFor();

  assert.deepEqual(
    (await rooms()).map(({ lock }) => lock),
    [...Array(ROOMS - 1).fill('changed'), 'unchanged'],
  );
  await page.goto(`/app/rooms/${(await rooms())[0].roomId}`);
  await shown(page, /Changed .* by Sanne Berg/).waitFor();
});

test('two years on, those with nothing open are erased together', async () => {
  for (const { id } of (await rooms()).slice(0, 3))
    await staff.post(`/stays/${id}/close`, { reason: 'Gone' });
  app.clock.advance(732 * DAY);
  const later = await app.open(staff, '/admin/long-departed');
  await button(later, 'Select 3 shown').click();
  await later.getByRole('checkbox', { name: 'Fitter 2' }).click();
  await button(later, 'Erase for good (2)').click();
  await button(later.getByRole('dialog'), 'Erase for good').click();
  await shown(later, 'Erased: 2 of 2').waitFor();
  await later.getByRole('checkbox', { name: 'Fitter 1' }).waitFor({ state: 'detached' });
});
