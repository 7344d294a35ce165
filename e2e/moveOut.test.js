import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos, installed, storedOnDevice } from './support/device.js';
import { button, shown } from './support/finding.js';
import { revealCode } from './support/home.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp();
after(app.stop);

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const flag = (page, item) => page.getByRole('group', { name: item, exact: true }).getByRole('checkbox');

async function approveOn(page) {
  await button(page, 'Approve').click();
  await button(page, 'Approve and lock out').click();
  await shown(page, 'The stay is closed').waitFor();
}

test('acceptance check 7: a returned move-out shows its note, and can be edited and resubmitted', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(app);
  await submit();
  const phone = await app.open(resident, path);
  await shown(phone, 'Waiting for a decision').waitFor();

  const review = await app.open(contact, path);
  await button(review, /^3 items marked OK/).click();
  await flag(review, 'Oven').click();
  await assertAccessible(review);
  await button(review, 'Return').click();
  await review.getByLabel('Return note').fill('Oven');
  await button(review, 'Return with 1 flag').click();
  await shown(review, 'Write at least 5 characters.').waitFor();
  await review.getByLabel('Return note').fill('Oven not cleaned');
  await button(review, 'Return with 1 flag').click();

  await shown(phone, 'Returned').waitFor();
  await shown(phone, '“Oven not cleaned”').waitFor();
  await assertAccessible(phone);
  await button(phone, 'Fix 1 item and resubmit').click();
  await phone.getByLabel('Comment').fill('Cleaned now');
  await button(phone, 'I disagree').click();
  await phone.getByLabel('Why do you disagree?').fill('The stain was there before');
  await assertAccessible(phone);
  await button(phone, 'Save and next').click();
  await button(phone, 'Resubmit').click();

  await shown(phone, 'Submitted · Round 2').waitFor();
  await shown(review, '“Cleaned now”').waitFor();
  await shown(review, '“The stain was there before”').waitFor();
});

test('acceptance check 8: approving a resubmitted move-out closes the stay and hides the door code', async () => {
  const { resident, contact, path, submit } = await addLeavingCrew(app);
  await submit();
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });
  await submit({ leavesAt: app.day(2) });
  const phone = await app.open(resident, '/home');
  await revealCode(phone);

  const review = await app.open(contact, path, LAPTOP);
  await shown(review, `${resident.name} has not left yet`).waitFor();
  await approveOn(review);

  await phone.getByRole('img', { name: /^Door code/ }).waitFor({ state: 'detached' });
  await becomes(() => button(phone, 'Tap to reveal').count(), 0);
  const [stay] = (await resident.get('/home')).stays;
  assert.deepEqual([stay.status, stay.doorCode], ['closed', null]);
});

test('a half-written note and its flags outlast a reload and a lost connection, and a colleague who was first is named', async () => {
  const { company, contact, path, items, answer, submit } = await addLeavingCrew(app);
  const colleague = await app.addContact(company, { name: 'Mette Lund' });
  await answer(items[0], { condition: 'damaged' });
  await submit();
  const page = await app.open(contact, path, LAPTOP);
  await flag(page, 'Oven').click();
  await page.getByLabel('Return note').fill('The oven needs');
  await eventually(async () => (await storedOnDevice(page)).includes('The oven needs'), 'the draft');
  await page.reload();

  await button(page, 'Return with 1 flag').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Return with 1 flag').click();
  await shown(page, 'This needs a connection').waitFor();
  await becomes(() => page.getByLabel('Return note').inputValue(), 'The oven needs');

  await colleague.post(`${path}/approve`, { round: 1 });
  await page.context().setOffline(false);
  await shown(page, 'The stay is closed').waitFor();
  await shown(page, 'Mette Lund').waitFor();
  await shown(page, '“The oven needs”').waitFor();
});

test('30 items with 30 photos are done offline across a reload, returned, resubmitted and approved', async () => {
  const labels = Array.from({ length: 30 }, (_, index) => `Item ${index + 1}`);
  const { resident, contact, path, items } = await addLeavingCrew(app, { labels });
  // Each photo has a width of its own, by which the server's copy is known again.
  const widthFor = (index) => 100 + index;

  const phone = await app.open(resident, '/home');
  await installed(phone);
  await eventually(
    async () => (await storedOnDevice(phone)).includes(`${items.at(-1).referencePhotoKey}-full`),
    'the last reference photo',
  );
  await phone.context().setOffline(true);
  await phone.goto(`/app${path}`);
  await button(phone, 'Next unanswered').click();

  for (const [index, label] of labels.entries()) {
    if (index === 15) {
      await shown(phone, '15 waiting to send').waitFor();
      await phone.goto(`/app${path}`);
      await shown(phone, '15 of 30 answered').waitFor();
      await button(phone, 'Next unanswered').click();
    }
    await heading(phone, label).waitFor();
    await button(phone, `${label}: Reference photo`).locator('img').waitFor();
    await choosePhotos(phone, [{ width: widthFor(index) }]);
    await button(phone, 'Compare').waitFor();
    if (index === 3) await phone.getByRole('radio', { name: 'Damaged' }).click();
    await button(phone, index === 3 ? 'Save and next' : 'OK, next').click();
  }
  await phone.getByRole('button', { name: /Item 4.*Damaged/ }).waitFor();
  await assertAccessible(phone);
  await button(phone, 'Submit').click();
  await heading(phone, 'Waiting to send, 0 of 30 photos').waitFor();
  assert.equal((await contact.get(path)).answers.length, 0);

  await phone.context().setOffline(false);
  await shown(phone, 'Waiting for a decision').waitFor({ timeout: 60_000 });

  const review = await app.open(contact, path, LAPTOP);
  await flag(review, 'Item 4').click();
  await button(review, /^29 items marked OK/).click();
  await flag(review, 'Item 20').click();
  await review.getByLabel('Return note').fill('Two things to clean');
  await button(review, 'Return with 2 flags').click();

  await button(phone, 'Fix 2 items and resubmit').click();
  for (const [label, width] of [
    ['Item 4', 200],
    ['Item 20', 201],
  ]) {
    await heading(phone, label).waitFor();
    await choosePhotos(phone, [{ width }]);
    await button(phone, `${label}: Your photos: 2 of 2`).waitFor();
    await button(phone, 'Save and next').click();
  }
  await button(phone, 'Resubmit').click();
  await button(review, 'Item 4: Resident: 2 of 2').waitFor();
  await approveOn(review);
  await shown(phone, 'Approved · Round 2').waitFor();

  const widthOf = async (key) =>
    (await sharp((await contact.send('GET', `/media/${key}`)).body).metadata()).width;
  const widthsIn = ({ answers }) =>
    Promise.all(
      items.map((item) =>
        Promise.all(
          answers
            .filter(({ itemId }) => itemId === item.id)
            .flatMap(({ photoKeys }) => photoKeys.map(widthOf)),
        ),
      ),
    );
  const { rounds } = await contact.get(path);
  const expected = labels.map((_, index) => [widthFor(index)]);
  assert.deepEqual(await widthsIn(rounds[0]), expected);
  expected[3].push(200);
  expected[19].push(201);
  assert.deepEqual(await widthsIn(rounds[1]), expected);
  assert.equal(
    (await app.db.selectFrom('media').select('key').where('uploaderId', '=', resident.id).execute()).length,
    32,
  );
});

test('a move-in note stands beside the reference for staff, who inspect and make a defect of the damage', async () => {
  const { resident, path, items, answer, submit } = await addLeavingCrew(app);
  const phone = await app.open(resident, `/stays/${resident.stayId}/move-in`);
  await button(phone.getByRole('group', { name: 'Oven' }), 'Looks different').click();
  await button(phone, 'Save note').click();
  await shown(phone, 'Add a photo.').waitFor();
  await choosePhotos(phone, [{}]);
  await button(phone, 'Compare').waitFor();
  await phone.getByLabel('What is different?').fill('Already scratched');
  await button(phone, 'Save note').click();
  await shown(phone, '“Already scratched”').waitFor();
  await assertAccessible(phone);
  await button(phone, 'Done').click();
  await shown(phone, 'Nothing is waiting for you').waitFor();
  await eventually(async () => (await resident.get('/home')).pending.length === 0, 'the finished check');
  await answer(items[0], { condition: 'damaged' });
  await submit();

  const page = await app.open(app.staff, path, LAPTOP);
  await shown(page, '“Already scratched”').waitFor();
  await becomes(() => button(page, 'Approve').count(), 0);
  await button(page, 'Create defect').click();
  await button(page.getByRole('dialog'), 'Create defect').click();
  await button(page, 'Open defect').waitFor();
  await button(page, 'Inspect the room').click();
  await page.getByLabel('Note on the whole room').fill('The scratch is old');
  await button(page, 'Save: no damage found').click();

  await phone.goto(`/app${path}`);
  await shown(phone, '“The scratch is old”').waitFor();
});
