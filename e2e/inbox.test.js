import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { readSheets } from '../backend/tests/support/sheets.js';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos, storedOnDevice } from './support/device.js';
import { buttonWith, shown } from './support/finding.js';
import { focused } from './support/keyboard.js';
import { assertAccessible, assertNone, rowsOutOfOrder } from './support/looking.js';

const app = await startApp();
after(app.stop);

const heading = (page, name) => page.getByRole('heading', { name });
const unreadMark = (row) => row.getByRole('img', { name: 'Unread' });
const addRequest = (who, note) => who.post('/service-requests', { roomId: who.roomId, type: 'repair', note });

/** A page that closes with its test, so that it takes no part in the next one. */
async function open(t, ...how) {
  const page = await app.open(...how);
  t.after(() => page.context().close());
  return page;
}

test('acceptance check 6: staff start on a defect, and its resident gets a push and sees it in the timeline', async (t) => {
  const { resident } = await app.addCrew();
  const { id } = await app.addDefect(resident);
  const home = await open(t, resident, '/reports');
  await buttonWith(home, /The tap drips/).click();
  await home.getByRole('listitem').filter({ hasText: 'Reported' }).waitFor();

  const job = await open(t, app.staff, `/cases/${id}`);
  await home.getByRole('listitem').filter({ hasText: 'Seen' }).waitFor();
  await assertAccessible(job);
  await buttonWith(job, 'Start work').click();

  await shown(home, 'Defect: In progress').waitFor();
  await home
    .getByRole('listitem')
    .filter({ hasText: /In progress.*Sanne Berg/ })
    .waitFor();
});

test('a contact requests a service, which staff assign and schedule, and comments on it', async (t) => {
  const { contact, room } = await app.addCrew();
  const office = await open(t, contact, '/inbox', LAPTOP);
  await buttonWith(office, 'More actions').click();
  await buttonWith(office, 'Request a service').click();
  await buttonWith(office, 'Choose a room').click();
  await buttonWith(office, new RegExp(`${room.label}$`)).click();
  await office.getByRole('radio', { name: 'Cleaning' }).click();
  await buttonWith(office, 'Send').click();
  await buttonWith(office, /^Cleaning/).click();

  const [{ id }] = (await contact.get('/inbox')).items;
  const job = await open(t, app.staff, `/cases/${id}`);
  await buttonWith(job, 'Assign').click();
  await buttonWith(job, /^Me$/).click();
  await buttonWith(job, 'Schedule').click();
  await job.getByRole('dialog').getByLabel('Date').fill(app.day(2));
  await buttonWith(job.getByRole('dialog'), 'Schedule').click();
  await buttonWith(office, /^Cleaning.*Scheduled/).waitFor();
  await shown(office, 'Assigned to Sanne Berg').waitFor();

  await office.getByLabel('Add a comment').fill('The crew is out until 16:00');
  await buttonWith(office, 'Add photos').click();
  await choosePhotos(office, [{}]);
  await office.getByRole('img', { name: 'Photo 1' }).waitFor();
  await buttonWith(office, 'Send').click();
  await shown(job, 'The crew is out until 16:00').waitFor();
  await buttonWith(job, 'Photo 1').click();
  await job.getByRole('dialog').waitFor();
});

test('a resident, two contacts and staff work together, and another company sees none of it', async (t) => {
  const { resident, company, submit } = await addLeavingCrew(app, { name: 'Andrei Popescu' });
  const [mette, henrik, staff, stranger, phone] = await Promise.all([
    open(t, await app.addContact(company, { name: 'Mette Lund' }), '/inbox', LAPTOP),
    open(t, await app.addContact(company, { name: 'Henrik Dahl' }), '/inbox', {
      ...LAPTOP,
      serviceWorkers: 'block',
    }),
    open(t, await app.addStaff(), '/inbox'),
    open(t, (await app.addCrew()).contact, '/inbox'),
    open(t, resident, '/report'),
  ]);
  for (const page of [mette, henrik, stranger]) await shown(page, 'Your inbox is empty').waitFor();

  await choosePhotos(phone, [{}]);
  await phone.getByRole('img', { name: 'Photo 1' }).waitFor();
  await phone.getByLabel('What is wrong?').fill('Window will not close');
  await buttonWith(phone, 'Send').click();
  const defect = (page) => buttonWith(page, /Window will not close/);
  for (const page of [mette, henrik, staff]) await unreadMark(defect(page)).waitFor();

  await defect(mette).click();
  await unreadMark(defect(mette)).waitFor({ state: 'detached' });
  await assertAccessible(mette);
  await unreadMark(defect(henrik)).waitFor();
  await henrik.getByLabel('Inbox: 1 waiting').waitFor();
  await buttonWith(henrik, /^Updates$/).waitFor();
  assert.equal((await resident.get('/defects')).items[0].status, 'new');

  await submit();
  for (const page of [mette, henrik]) {
    await heading(page, 'Not left yet').waitFor();
    await buttonWith(page, /Move-out · Andrei Popescu/).click();
  }
  await henrik.getByRole('textbox').fill('Oven not cleaned');
  await eventually(async () => (await storedOnDevice(henrik)).includes('Oven not cleaned'));
  await henrik.reload();
  await becomes(() => henrik.getByRole('textbox').inputValue(), 'Oven not cleaned');

  // Henrik's decision is on its way when Mette's lands.
  const returning = new Promise((resolve) => henrik.route('**/move-out/return', resolve));
  await buttonWith(henrik, /^Return/).click();
  const held = await returning;
  await buttonWith(mette, /^Approve/).click();
  await buttonWith(mette.getByRole('dialog'), /^Approve/).click();
  // The push shows for only a moment.
  await shown(phone, 'Move-out: Approved').waitFor();
  await heading(mette, 'Not left yet').waitFor({ state: 'detached' });
  await held.continue();

  await shown(henrik, /approved.*Mette Lund|Mette Lund.*approved/i).waitFor();
  await shown(henrik, 'Oven not cleaned').waitFor();
  await buttonWith(staff, /Move-out · Andrei Popescu.*Approved/).waitFor();

  await stranger.goto(`/app/cases/${(await resident.get('/defects')).items[0].id}`);
  await shown(stranger, 'This could not be loaded').waitFor();
  await buttonWith(stranger, 'Back').click();
  await buttonWith(stranger, /^Updates$/).waitFor();
});

test('news waits while the list is scrolled, and arrow keys and decisions lead to the next item', async (t) => {
  const { resident, contact, company } = await app.addCrew({ name: 'Ewa Nowak' });
  const neighbour = await app.addResident(await app.addRoom({ company }), { name: 'Luca Bianchi' });
  for (let number = 10; number < 30; number++) await addRequest(resident, `Job ${number}`);
  const page = await open(t, contact, '/inbox', LAPTOP);

  await buttonWith(page, /Job 29/).click();
  for (let number = 28; number >= 17; number--) {
    await page.keyboard.press('ArrowDown');
    await heading(page, `Job ${number}`).waitFor();
  }
  await page.keyboard.press('Tab');
  await heading(page.locator(':focus'), 'Job 17').waitFor();
  await page.keyboard.press('Shift+Tab');
  await focused(buttonWith(page, /^Job 17/)).waitFor();
  const place = await buttonWith(page, /^Job 17/)
    .first()
    .boundingBox();
  for (const who of [resident, neighbour]) {
    await who.post(`/stays/${who.stayId}/extensions`, { requestedEnd: app.day(20) });
  }
  await buttonWith(page, '2 new updates').waitFor();
  assert.deepEqual(
    await buttonWith(page, /^Job 17/)
      .first()
      .boundingBox(),
    place,
  );

  await buttonWith(page, '2 new updates').click();
  await buttonWith(page, /Request to extend · Ewa Nowak/).click();
  await buttonWith(page, /^Accept/).click();
  await heading(page, 'Request to extend · Luca Bianchi').waitFor();
  await assertNone(rowsOutOfOrder, buttonWith(page, /^Job \d+/));
});

test('Tab follows a long list in the order of the screen, also from a row that has scrolled away', async (t) => {
  const { resident } = await app.addCrew();
  for (let number = 10; number < 70; number++) await addRequest(resident, `Job ${number}`);
  const page = await open(t, resident, '/reports');
  const rows = buttonWith(page, /^Job \d+/);
  const focusedJob = () => page.evaluate(() => document.activeElement.textContent.match(/Job (\d\d)/)?.[1]);

  await buttonWith(page, /^Job 69/).focus();
  await page.mouse.move(200, 400);
  await eventually(async () => {
    await page.mouse.wheel(0, 700);
    return buttonWith(page, /^Job 10/).isVisible();
  });
  await assertNone(rowsOutOfOrder, rows);
  await eventually(async () => (await rows.count()) < 25);

  for (let number = 69; number > 40; number--) {
    await becomes(focusedJob, String(number));
    await page.keyboard.press('Tab');
  }
});

test('filters live in the address, the export follows them, and a reconnect catches up', async (t) => {
  const { resident, contact } = await app.addCrew({ name: 'Łukasz Wójcik' });
  await app.addDefect(resident, { text: 'No hot water' });
  await addRequest(resident, 'Loose shelf');
  const page = await open(t, contact, '/inbox?type=defect&state=nonsense');
  await page.getByRole('searchbox').fill('lukasz');
  await page.waitForURL(/type=defect.*q=lukasz|q=lukasz.*type=defect/);
  await buttonWith(page, /No hot water/).waitFor();
  await becomes(() => buttonWith(page, /Loose shelf/).count(), 0);
  await assertAccessible(page);

  await buttonWith(page, 'More actions').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonWith(page, /for Excel/).click(),
  ]);
  const { Inbox } = await readSheets(Buffer.concat(await (await download.createReadStream()).toArray()));
  const cells = JSON.stringify(Inbox);
  assert.deepEqual([cells.includes('No hot water'), cells.includes('Loose shelf')], [true, false]);

  await page.goto('/app/inbox');
  await page.waitForURL(/q=lukasz/);
  await buttonWith(page, /No hot water/).waitFor();
  await page.context().setOffline(true);
  await shown(page, 'No connection').waitFor();
  await app.addDefect(resident, { text: 'Lamp flickers' });
  await page.context().setOffline(false);
  await buttonWith(page, /Lamp flickers/).waitFor();
});
