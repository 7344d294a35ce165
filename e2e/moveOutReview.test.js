import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { readPdf } from '../backend/tests/support/pdf.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp();
const { staff, day } = app;
after(app.stop);

test('a finding goes from an offline inspection to the resident’s disagreement, the inbox and page 1', async () => {
  const { resident, contact, path, items, answer, submit } = await addLeavingCrew(app);
  const bed = items[2];
  const wear = { itemId: bed.id, comment: 'A little worn', photoKeys: [await resident.upload()] };
  await resident.post(`/stays/${resident.stayId}/move-in-notes`, wear);
  await answer(bed, { photoKeys: [await resident.upload()] });
  await submit();
  await contact.post(`${path}/approve`, { round: 1 });

  const inspector = await app.open(staff, path, { permissions: ['camera'] });
  await button(inspector, 'Inspect the room').click();
  await button(inspector, 'Save: no damage found').waitFor();
  await inspector.context().setOffline(true);
  await button(inspector, 'Go item by item').click();
  for (const name of ['Sink', 'Bed']) {
    await button(inspector, 'OK, next').click();
    await inspector.getByRole('heading', { name, exact: true }).waitFor();
  }
  await inspector.getByRole('radio', { name: 'Damaged' }).click();
  await button(inspector, 'Take photo').click();
  await button(inspector.getByRole('dialog', { name: 'Bed' }), 'Take photo').click();
  await button(inspector, 'Compare').waitFor();
  await inspector.getByLabel('What did you find?').fill('Mattress burnt');
  await button(inspector, 'Save and next').click();
  await button(inspector, 'Save: damage found (1)').click();
  await shown(inspector.getByRole('group', { name: 'Found by staff: Bed' }), 'Waiting to send').waitFor();
  assert.deepEqual((await staff.get(path)).findings, []);
  await inspector.context().setOffline(false);
  await button(inspector, 'Withdraw').waitFor();

  const phone = await app.open(resident, '/home');
  await shown(phone, 'Staff found 1 thing damaged or missing').waitFor();
  await buttonWith(phone, 'Say whether you agree').click();
  const finding = phone.getByRole('group', { name: 'Found by staff: Bed' });
  for (const photo of ['Reference', 'Move-in note', 'Your photos', 'Found by staff'])
    await button(finding, `Bed: ${photo}`).locator('img').waitFor();
  await assertAccessible(phone);
  await button(finding, 'I disagree').click();
  await phone.getByRole('dialog').getByLabel('Comment').fill('I do not smoke');
  await choosePhotos(phone, [{}]);
  await buttonWith(phone.getByRole('dialog'), 'Remove photo 1').waitFor();
  await button(phone, 'Send reply').click();
  await shown(inspector, '“I do not smoke”').waitFor();

  const inbox = await app.open(contact, '/inbox', LAPTOP);
  await shown(inbox, 'Damage found 1').click();
  await button(inbox, /Move-out.*Damage found.*Disputed/).click();
  await button(inbox, 'I agree').click();
  await button(inbox, 'Send reply').click();
  await shown(phone, 'The company agrees').waitFor();
  const [download] = await Promise.all([
    inbox.waitForEvent('download'),
    button(inbox, 'Move-out report (PDF)').click(),
  ]);
  const { pages, text, pictures } = readPdf(await readFile(await download.path()));
  assert.match(pages[0], /Damage found.*Mattress burnt.*The resident disagrees/);
  assert.match(text, /I do not smoke/);
  assert.equal(pictures.length, items.length + 4);
});

test('25 clean move-outs are approved in three clicks; one that changed is named, and one still there waits', async () => {
  const { company, contact, room } = await app.addCrew();
  async function submitted(name, leavesAt = app.clock.now().toISOString()) {
    const own = await app.addRoom({ company, propertyId: room.propertyId });
    const item = await staff.post(`/rooms/${own.id}/checklist-items`, { area: 'Room', label: 'Bed' });
    const resident = await app.addResident(own, { name, start: day(0), end: day(2) });
    const path = `/stays/${resident.stayId}/move-out`;
    await resident.put(`${path}/answers/${item.id}`, {
      condition: 'ok',
      photoKeys: [await resident.upload()],
    });
    await resident.post(`${path}/submit`, { leavesAt });
    return { path, itemId: item.id };
  }
  const changing = await submitted('Olga Kruk');
  for (let number = 1; number <= 25; number++) await submitted(`Fitter ${number}`);
  await submitted('Stig Holm', day(2));

  const page = await app.open(contact, '/inbox', LAPTOP);
  await button(page, /Olga Kruk.*left .*1 photo · not inspected/).waitFor();
  await button(page, 'Approve 26 together').click();
  await button(page.getByRole('group', { name: 'Olga Kruk' }), 'Bed')
    .locator('img')
    .waitFor();
  await assertAccessible(page);
  const findings = [{ itemId: changing.itemId, condition: 'missing' }];
  await staff.post(`${changing.path}/inspections`, { findings });
  await shown(page, 'Move-out: Damage found').waitFor();
  await button(page, 'Approve 26').click();
  await button(page, 'Approve and close stays').click();

  await shown(page, '25 approved').waitFor();
  await button(page, /Olga Kruk.*Damage or a dispute has come in/).waitFor();
  await button(page, 'Done').click();
  await shown(page, 'Not left yet').waitFor();
  await button(page, /Stig Holm.*leaving /).waitFor();
  const { items } = await contact.get('/inbox?needsDecision=true');
  assert.deepEqual(
    items.map((item) => item.reporterName),
    ['Olga Kruk', 'Stig Holm'],
  );
});

test('a wanted photo is asked for, a double tap answers one item, and the leaving day lies in the stay', async () => {
  const { resident, contact, path, items } = await addLeavingCrew(app);
  await staff.put(`/checklist-items/${items[0].id}/photo-wanted`, { photoWanted: true });
  const phone = await app.open(resident, path);
  await button(phone, 'Oven: Take photo').click();
  await shown(phone, 'Please take a photo of this').waitFor();
  await button(phone, 'OK, next').dblclick({ position: { x: 20, y: 20 } });
  await phone.getByRole('heading', { name: 'Sink', exact: true }).waitFor();
  await phone.getByLabel('Comment').fill('Drips a little');
  await button(phone, 'OK, next').click();
  await phone.getByRole('heading', { name: 'Bed', exact: true }).waitFor();
  await button(phone, 'OK, next').dblclick();

  await phone.getByLabel('Day of leaving').fill(day(9));
  await button(phone, 'Submit').click();
  await shown(phone, 'Choose a day within the stay.').waitFor();
  await phone.getByRole('radio', { name: 'Now, or already gone' }).click();
  await button(phone, 'Submit').click();
  await shown(phone, 'Waiting for a decision').waitFor();

  const review = await app.open(contact, path, LAPTOP);
  await shown(review, '“Drips a little”').waitFor();
  await shown(review, 'no photos · 1 wanted photo skipped').waitFor();
  await review.getByLabel('Return note').fill('Thanks for cleaning');
  await button(review, 'Approve').click();
  await button(review, 'Approve and close stay').click();
  await shown(phone, '“Thanks for cleaning”').waitFor();
});

test('a move-out that was submitted offline and overtaken by an extension is explained once, and leaves the outbox', async () => {
  const { resident, contact, path } = await addLeavingCrew(app, { labels: ['Oven'] });
  const phone = await app.open(resident, path);
  await button(phone, 'Next unanswered').click();
  await phone.context().setOffline(true);
  await phone.getByLabel('Comment').fill('The knob is loose');
  await button(phone, 'OK, next').click();
  await button(phone, 'Submit').click();
  await button(phone, 'Stop sending and change answers').waitFor();

  await contact.patch(`/stays/${resident.stayId}`, { end: day(30) });
  await phone.context().setOffline(false);

  for (const words of [
    'The stay was extended',
    'All your words and photos are in the report',
    '“The knob is loose”',
  ])
    await shown(phone, words).waitFor();
  await phone.goto('/app/outbox');
  await shown(phone, 'Everything is sent').waitFor();
});

test('opening a move-out early asks first, and can be taken back', async () => {
  const { path } = await addLeavingCrew(app, { start: day(3), end: day(40) });
  const page = await app.open(staff, path);
  await button(page, 'Open for the resident now').click();
  await button(page, 'Open now').click();
  await button(page, 'Close the checklist again').click();
  await button(page, 'Open for the resident now').waitFor();
});

test('a template refuses a namesake, questions old translations, and shows a colleague’s change', async () => {
  const oven = {
    area: 'Kitchen',
    label: 'Oven',
    translations: { pl: { area: 'Kuchnia', label: 'Piekarnik' } },
  };
  const { id } = await staff.post('/checklist-templates', { name: 'Studio', items: [oven] });
  const page = await app.open(staff, '/templates', LAPTOP);
  await buttonWith(page, 'Studio').click();
  const dialog = page.getByRole('dialog');
  const field = (name) => dialog.getByRole('textbox', { name, exact: true });

  await button(page, 'Add item').click();
  await field('Item').fill('oven');
  await field('Area').fill('kitchen');
  await shown(dialog, '“Kitchen” exists already').waitFor();
  await button(dialog, 'Save').click();
  await shown(dialog, 'This is already in use.').waitFor();
  await field('Item').fill('Sink');
  await button(dialog, 'Save').click();
  await button(page, 'Oven').click();
  await field('Item').fill('Microwave');
  await shown(dialog, 'The translations still say “Oven”').waitFor();
  await button(dialog, 'Save').click();
  await dialog.waitFor({ state: 'detached' });

  await staff.put(`/checklist-templates/${id}`, { items: [oven, { area: 'Hall', label: 'Mat' }] });
  await button(page, 'Save').click();
  await shown(page, 'Oven, Mat').waitFor();
  await button(page, 'Save').click();

  const stored = async () =>
    (await staff.get('/checklist-templates')).items[0].items.map(({ area, label, translations }) => [
      area,
      label,
      translations.pl,
    ]);
  await becomes(stored, [
    ['Kitchen', 'Microwave', { area: 'Kuchnia' }],
    ['Kitchen', 'Sink', { area: 'Kuchnia' }],
  ]);
});
