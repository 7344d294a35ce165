import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos, storedOnDevice } from './support/device.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp();
after(app.stop);

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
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
  await button(home, /The tap drips/).click();
  await home.getByRole('listitem').filter({ hasText: 'New' }).waitFor();

  const job = await open(t, app.staff, `/cases/${id}`);
  await home.getByRole('listitem').filter({ hasText: 'Seen' }).waitFor();
  await assertAccessible(job);
  await button(job, 'Start work').click();

  await shown(home, 'Defect: In progress').waitFor();
  await home
    .getByRole('listitem')
    .filter({ hasText: /In progress.*Sanne Berg/ })
    .waitFor();
});

test('a contact requests a service, which staff assign and schedule, and comments on it', async (t) => {
  const { contact, room } = await app.addCrew();
  const office = await open(t, contact, '/inbox', LAPTOP);
  await button(office, 'More actions').click();
  await button(office, 'Request a service').click();
  await button(office, 'Choose a room').click();
  await button(office, new RegExp(`${room.label}$`)).click();
  await office.getByRole('radio', { name: 'Cleaning' }).click();
  await button(office, 'Send').click();
  await button(office, /^Cleaning/).click();

  const [{ id }] = (await contact.get('/inbox')).items;
  const job = await open(t, app.staff, `/cases/${id}`);
  await button(job, 'Assign').click();
  await button(job, /^Me$/).click();
  await button(job, 'Schedule').click();
  await job.getByRole('dialog').getByLabel('Date').fill(app.day(2));
  await button(job.getByRole('dialog'), 'Schedule').click();
  await button(office, /^Cleaning.*Scheduled/).waitFor();
  await shown(office, 'Assigned to Sanne Berg').waitFor();

  await office.getByLabel('Add a comment').fill('The crew is out until 16:00');
  await button(office, 'Add photos').click();
  await choosePhotos(office, [{}]);
  await office.getByRole('img', { name: 'Photo 1' }).waitFor();
  await button(office, 'Send').click();
  await shown(job, 'The crew is out until 16:00').waitFor();
  await button(job, 'Photo 1').click();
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
  await button(phone, 'Send').click();
  const defect = (page) => button(page, /Window will not close/);
  for (const page of [mette, henrik, staff]) await unreadMark(defect(page)).waitFor();

  await defect(mette).click();
  await unreadMark(defect(mette)).waitFor({ state: 'detached' });
  await assertAccessible(mette);
  await unreadMark(defect(henrik)).waitFor();
  await henrik.getByLabel('Inbox: 1 waiting').waitFor();
  await button(henrik, 'Updates, 1 unread').waitFor();
  assert.equal((await resident.get('/defects')).items[0].status, 'new');

  await submit();
  for (const page of [mette, henrik]) {
    await heading(page, 'Needs my decision').waitFor();
    await button(page, /Move-out · Andrei Popescu/).click();
  }
  await henrik.getByRole('textbox').fill('Oven not cleaned');
  await eventually(async () => (await storedOnDevice(henrik)).includes('Oven not cleaned'));
  await henrik.reload();
  assert.equal(await henrik.getByRole('textbox').inputValue(), 'Oven not cleaned');

  // Henrik's decision is on its way when Mette's lands.
  const returning = new Promise((resolve) => henrik.route('**/move-out/return', resolve));
  await button(henrik, /^Return/).click();
  const held = await returning;
  await button(mette, /^Approve/).click();
  await button(mette.getByRole('dialog'), /^Approve/).click();
  await heading(mette, 'Needs my decision').waitFor({ state: 'detached' });
  await held.continue();

  await shown(henrik, /approved.*Mette Lund|Mette Lund.*approved/i).waitFor();
  await shown(henrik, 'Oven not cleaned').waitFor();
  await button(staff, /Move-out · Andrei Popescu.*Approved/).waitFor();
  await shown(phone, 'Move-out: Approved').waitFor();

  await stranger.goto(`/app/cases/${(await resident.get('/defects')).items[0].id}`);
  await shown(stranger, 'This could not be loaded').waitFor();
  await button(stranger, 'Back').click();
  await button(stranger, /^Updates$/).waitFor();
});

test('news waits while the list is scrolled, and arrow keys and decisions lead to the next item', async (t) => {
  const { resident, contact, company } = await app.addCrew({ name: 'Ewa Nowak' });
  const neighbour = await app.addResident(await app.addRoom({ company }), { name: 'Luca Bianchi' });
  for (let number = 10; number < 30; number++) await addRequest(resident, `Job ${number}`);
  const page = await open(t, contact, '/inbox', LAPTOP);

  await button(page, /Job 29/).click();
  for (let number = 28; number >= 17; number--) {
    await page.keyboard.press('ArrowDown');
    await heading(page, `Job ${number}`).waitFor();
  }
  const place = await button(page, /^Job 17/)
    .first()
    .boundingBox();
  for (const who of [resident, neighbour]) {
    await who.post(`/stays/${who.stayId}/extensions`, { requestedEnd: app.day(20) });
  }
  await button(page, '2 new updates').waitFor();
  assert.deepEqual(
    await button(page, /^Job 17/)
      .first()
      .boundingBox(),
    place,
  );

  await button(page, '2 new updates').click();
  await button(page, /Request to extend · Ewa Nowak/).click();
  await button(page, /^Accept/).click();
  await heading(page, 'Request to extend · Luca Bianchi').waitFor();
});

test('filters live in the address, the export follows them, and a reconnect catches up', async (t) => {
  const { resident, contact } = await app.addCrew({ name: 'Łukasz Wójcik' });
  await app.addDefect(resident, { text: 'No hot water' });
  await addRequest(resident, 'Loose shelf');
  const page = await open(t, contact, '/inbox?type=defect&state=nonsense');
  await page.getByRole('searchbox').fill('lukasz');
  await page.waitForURL(/type=defect.*q=lukasz|q=lukasz.*type=defect/);
  await button(page, /No hot water/).waitFor();
  assert.equal(await button(page, /Loose shelf/).count(), 0);
  await assertAccessible(page);

  await button(page, 'More actions').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /Export/).click()]);
  const csv = String(Buffer.concat(await (await download.createReadStream()).toArray()));
  assert.deepEqual([csv.includes('No hot water'), csv.includes('Loose shelf')], [true, false]);

  await page.goto('/app/inbox');
  await page.waitForURL(/q=lukasz/);
  await button(page, /No hot water/).waitFor();
  await page.context().setOffline(true);
  await shown(page, 'No connection').waitFor();
  await app.addDefect(resident, { text: 'Lamp flickers' });
  await page.context().setOffline(false);
  await button(page, /Lamp flickers/).waitFor();
});
