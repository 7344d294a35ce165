// Two people at once, a restart in between, and a finger that taps twice.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { transact } from '../backend/src/database/write.js';
import { noteRestore } from '../backend/src/services/installation.js';
import { addLeavingCrew } from '../backend/tests/support/moveOuts.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';
import { tapAtIntervals } from './support/tapping.js';

const app = await startApp();
after(app.stop);
const { staff } = app;
const colleague = await app.addStaff();

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an old draft of the arrival facts overwrites nothing, and a conflict shows both values', async () => {
  const { id } = await app.addProperty();
  const path = `/properties/${id}/facts`;
  const page = await app.open(staff, `/admin/properties/${id}`);
  const openFacts = () => button(page, 'Address, way in and Wi-Fi').click();

  await openFacts();
  await field(page, 'Entrance code').fill('1111');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await page.waitForURL(`**${path}`);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await colleague.patch(path, { entranceCode: '1357' });

  await openFacts();
  await becomes(() => field(page, 'Entrance code').inputValue(), '1357');
  await field(page, 'Address').fill('Havnegade 4');
  await field(page, 'Wi-Fi name').fill('Mine');
  await field(page, 'Polski').fill('Przez bramę');
  await colleague.patch(path, {
    address: 'Havnegade 2',
    wifiName: 'Theirs',
    wayInTranslations: { de: 'Durchs Tor' },
  });
  await button(page, 'Save').click();
  await shown(page, 'Havnegade 2').waitFor();

  await page.reload();
  await shown(page, 'This is a draft that you began earlier.').waitFor();
  await button(page, 'Save').click();
  await shown(page, /so nothing was saved/).waitFor();
  await assertAccessible(page);
  for (const hasText of ['Theirs', 'Durchs Tor'])
    await button(page.getByRole('status').filter({ hasText }), 'Use this').click();
  await button(page, 'Save').click();
  await page.waitForURL((url) => !url.pathname.endsWith('/facts'));
  const { address, entranceCode, wifiName, wayInTranslations } = await staff.get(path);
  assert.deepEqual(
    [address, entranceCode, wifiName, wayInTranslations],
    ['Havnegade 4', '1357', 'Theirs', { pl: 'Przez bramę', de: 'Durchs Tor' }],
  );
});

test('an abandoned contract stays abandoned, a namesake is pointed out, and the archive empties a portfolio', async () => {
  const [company, rival] = [await app.addCompany(), await app.addCompany()];
  const room = await app.addRoom({ company });
  await app.addRoom({ propertyId: room.propertyId, label: '1A' });
  const page = await app.open(staff, `/admin/rooms/${room.id}`, LAPTOP);

  await button(page, /^Edit details/).dblclick({ position: { x: 20, y: 20 } });
  await page.getByRole('combobox', { name: 'Under contract to' }).selectOption({ label: rival.name });
  await page.keyboard.press('Escape');
  await button(page, 'Discard').waitFor();
  await assertAccessible(page);
  await button(page, 'Discard').click();
  await button(page, /^Edit details/).click();
  await field(page, 'Room number or name').fill('1a');
  await button(page, 'Save').click();
  await shown(page, /“1A” exists already/).waitFor();
  await assertAccessible(page);
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Room 1a' }).waitFor();
  assert.equal((await staff.get(`/rooms/${room.id}`)).contractCompanyId, company.id);

  for (const [path, name] of [
    [`companies/${rival.id}`, company.name],
    [`properties/${(await app.addProperty()).id}`, room.propertyName],
  ]) {
    await page.goto(`${app.url}/app/admin/${path}`);
    await button(page, /^Edit details/).click();
    await field(page, 'Name').fill(name.toUpperCase());
    await button(page, 'Save').click();
    await shown(page, new RegExp(`“${name}” exists already`)).waitFor();
  }

  const portfolio = await app.open(await app.addContact(company), '/portfolio');
  await shown(portfolio, room.propertyName).waitFor();
  await staff.patch(`/properties/${room.propertyId}`, { archived: true });
  await shown(portfolio, room.propertyName).waitFor({ state: 'hidden' });
});

test('drafts of a version and a translation meet a newer version, and what was signed stays at hand', async () => {
  const { resident, room } = await app.addCrew();
  const rules = (bodyMarkdown) => ({ title: 'House rules', language: 'en', bodyMarkdown });
  const { id } = await staff.post('/documents', {
    propertyId: room.propertyId,
    ...rules('Quiet after ten.'),
  });
  await resident.post('/signatures', {
    documentId: id,
    documentVersion: 1,
    imageKey: await resident.upload(),
    pointCount: 10,
  });
  const published = async () =>
    (await staff.get(`/documents/${id}/overview`)).texts.map((text) => text.bodyMarkdown);

  const page = await app.open(staff, `/admin/documents/${id}`);
  await button(page, 'Translate').click();
  await field(page, 'Title').fill('Husregler');
  await field(page, 'Text').fill('Ro efter ti.');
  await button(page, 'Back').click();
  await button(page, 'New version').click();
  await field(page, 'Text').fill('Quiet after nine.');
  await colleague.post(`/documents/${id}/versions`, rules('No smoking.'));
  await shown(page, 'Version 2 has been published meanwhile').waitFor();
  await button(page, 'Publish').click();
  await shown(page, /so yours was not/).waitFor();
  await assertAccessible(page);
  assert.deepEqual(await published(), ['No smoking.']);
  await button(page, 'My draft is up to date').click();
  await button(page, 'Publish').click();

  await button(page, 'Translate').click();
  await shown(page, 'Version 3 has been published meanwhile').waitFor();
  await button(page, 'Publish').click();
  await shown(page, /so yours was not/).waitFor();
  assert.deepEqual(await published(), ['Quiet after nine.']);

  const phone = await app.open(resident, `/documents/${id}`);
  await button(phone, /^Version 1, signed/).click();
  await shown(phone, 'Quiet after ten.').waitFor();
  await assertAccessible(phone);
  await Promise.all([phone.waitForEvent('download'), button(phone, 'Download signed copy').click()]);

  const withdrawn = await staff.post('/documents', { propertyId: room.propertyId, ...rules('Oops.') });
  await staff.post(`/documents/${withdrawn.id}/archive`);
  await phone.goto(`/app/documents/${withdrawn.id}`);
  await shown(phone, 'Nothing to sign here').waitFor();
});

test('what is typed on while a message is stored stays, and staff are told when nobody can read it', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(staff, `/threads/${resident.id}`, LAPTOP);
  await field(page, 'Message').fill('Hello');
  // As on a slow disk, the outbox takes nothing until this lock is let go.
  await page.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request(
          'outbox',
          () =>
            new Promise((release) => {
              window.release = release;
              held();
            }),
        ),
      ),
  );
  await field(page, 'Message').press('Enter');
  await field(page, 'Message').pressSequentially('The key');
  await page.evaluate(() => window.release());
  await page.getByRole('img', { name: 'Sent', exact: true }).waitFor();
  await becomes(() => field(page, 'Message').inputValue(), 'The key');

  await colleague.patch(`/users/${resident.id}`, { deactivated: true });
  await shown(page, /This person is deactivated, and cannot read/).waitFor();
  await assertAccessible(page);
  await colleague.post(`/stays/${resident.stayId}/close`, { reason: 'Left' });
  await colleague.post(`/users/${resident.id}/erase`);
  await shown(page, 'Their messages were erased too.').waitFor();
});

test('a row loses its dot under Unread, and shows its new status under Mine', async () => {
  const { resident } = await app.addCrew();
  const { id } = await app.addDefect(resident, { text: 'Cold radiator' });
  await colleague.put(`/cases/${id}/assignee`, { assigneeId: staff.id });
  const page = await app.open(staff, '/inbox?unread=true', LAPTOP);
  const dot = buttonWith(page, /Cold radiator/).getByRole('img', { name: 'Unread' });
  await dot.click();
  await dot.waitFor({ state: 'detached' });
  await buttonWith(page, /Cold radiator.*Seen/).waitFor();

  await page.goto('/app/inbox?assignee=me');
  await buttonWith(page, /Cold radiator/).click();
  await button(page, 'Start work').waitFor();
  await colleague.post(`/cases/${id}/events`, { to: 'resolved' });
  await buttonWith(page, /Cold radiator.*Resolved/).waitFor();
});

test('after a restore, Today gives the backup’s date until one of the staff has checked', async () => {
  await transact(app.runtime, null, ({ db }) => noteRestore(db, '2025-03-04T11:00:00.000Z'));
  const pages = [await app.open(await app.addStaff(), '/today'), await app.open(colleague, '/today')];
  const notices = pages.map((page) => shown(page, /backup taken .*4\sMar.*2025.*12:00/));
  for (const notice of notices) await notice.waitFor();
  await shown(pages[0], /Check the locks and accounts/).waitFor();

  await button(pages[0], 'All checked').click();
  await button(pages[0].getByRole('dialog'), 'All checked').click();
  for (const notice of notices) await notice.waitFor({ state: 'hidden' });
});

test('a double tap answers one item, and quick single taps each answer theirs', async () => {
  const { resident, path, items } = await addLeavingCrew(app, { labels: ['Oven', 'Sink', 'Bed', 'Lamp'] });
  const page = await app.open(resident, `${path}/items/${items[0].id}`);
  await tapAtIntervals(button(page, 'OK, next'), [0, 150, 450, 500]);
  await page.getByRole('heading', { name: 'Lamp' }).waitFor();
  await tapAtIntervals(button(page, 'OK, next'), [2000, 150]);
  await page.waitForURL('**/summary');
  await becomes(async () => (await resident.get(path)).answers.length, 4);
  await button(page, /^Submit/).waitFor();
  assert.equal((await resident.get(path)).status, 'draft');
});

test('the picker accounts for every photo, and a report that waits offline can be taken back', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/report');
  const kept = () => button(page, /^Remove photo/).count();
  await choosePhotos(page, [{}, Buffer.from('No picture'), {}]);
  await shown(page, '1 file could not be read as a picture, and was left out.').waitFor();
  await becomes(kept, 2);
  await choosePhotos(page, [{}, {}, {}, {}]);
  await shown(page, 'There was no room for 1 more photo.').waitFor();
  await becomes(kept, 5);

  await page.getByRole('textbox').first().fill('The tap drips');
  await page.context().setOffline(true);
  await shown(page, /^No connection/).waitFor();
  await button(page, /^Send/).click();
  await button(page, /^Outbox/).click();
  await shown(page, 'Waits for a connection.').waitFor();
  await assertAccessible(page);
  await button(page, 'Open').click();
  await page.waitForURL('**/reports');
  await button(page, /^Outbox/).click();
  await button(page, 'Don’t send').click();
  await button(page.getByRole('dialog'), 'Don’t send').click();
  await shown(page, 'Everything is sent').waitFor();
});

test('a double click on "Send a new sign-in code" spends one code', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(null, `/sign-in?email=${resident.email}`, LAPTOP);
  let asked = 0;
  page.on('request', (request) => request.url().endsWith('/auth/code') && asked++);
  await button(page, 'I already have a sign-in code').click();
  await Promise.all([
    page.waitForResponse('**/auth/code'),
    button(page, 'Send a new sign-in code').dblclick(),
  ]);
  assert.equal(asked, 1);
});
