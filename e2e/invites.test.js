import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sample } from '../backend/tests/support/lists.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp({ at: '2030-03-01T10:00:00Z' });
after(app.stop);

async function addCompany(name, roomCount) {
  const company = await app.addCompany();
  const { id: propertyId } = await app.addProperty({ name });
  const rooms = [];
  for (let label = 1; label <= roomCount; label++) {
    rooms.push(await app.addRoom({ company, propertyId, label: String(label) }));
  }
  const stays = () =>
    app.db
      .selectFrom('stays')
      .innerJoin('users', 'users.id', 'stays.userId')
      .select(['name', 'roomId', 'start', 'end'])
      .where('stays.companyId', '=', company.id)
      .orderBy('start')
      .orderBy('name')
      .execute();
  return { rooms, stays, contact: await app.addContact(company) };
}

const thirtyPeople = (domain) =>
  Array.from(
    { length: 30 },
    (_, index) => `Worker ${index}\tworker${index}@${domain}\tPolish\t04.03.2030\t26.04.2030`,
  ).join('\n');

async function fillInvite(page, name, email) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
}

test('acceptance check 9: an invited colleague shows in the portfolio, and overlapping dates are rejected', async () => {
  const { contact, rooms, stays } = await addCompany('Birkely', 1);
  const page = await app.open(contact, '/portfolio');

  await buttonWith(page, /^Invite/)
    .last()
    .click();
  await fillInvite(page, 'Ana Popescu', 'ana@example.com');
  await page.getByLabel('First day', { exact: true }).fill('2030-03-01');
  await page.getByLabel('Last day').fill('2030-03-20');
  await page.getByRole('radio', { name: 'Birkely 1' }).click();
  await assertAccessible(page);
  await buttonWith(page, 'Send invite').click();
  await buttonWith(page, 'Yes, go ahead').click();
  await page.waitForURL('**/app/portfolio*');
  await buttonWith(page, /Birkely/).click();
  await page.getByRole('main').getByText('Ana Popescu').first().waitFor();

  await page.goto(`/app/invite?roomId=${rooms[0].id}&start=2030-03-10&end=2030-03-30`);
  await fillInvite(page, 'Jan Lis', 'jan@example.com');
  await buttonWith(page, 'Send invite').click();
  await shown(page, /Ana Popescu has the room .* The first free day is 21 Mar 2030/).waitFor();
  assert.equal((await stays()).length, 1);

  await page.getByLabel('First day', { exact: true }).fill('2030-03-20');
  await buttonWith(page, 'Send invite').click();
  await buttonWith(page, 'End that stay on 19 Mar and go ahead').click();
  await shown(page, 'The e-mail to Jan Lis waits until a mail server is set up').waitFor();
  assert.deepEqual(
    (await stays()).map(({ end }) => end),
    ['2030-03-19', '2030-03-30'],
  );
});

test('30 pasted people are housed with one click', async () => {
  const { contact, stays } = await addCompany('Havnehuset', 30);
  const page = await app.open(contact, '/invite-crew');

  await page.getByLabel('Pasted list').fill(thirtyPeople('clicks.example.com'));
  await buttonWith(page, 'Send 30 invites').click();

  await shown(page, '30 stays confirmed').waitFor();
  assert.equal(new Set((await stays()).map(({ roomId }) => roomId)).size, 30);
});

test('30 pasted people are housed by keyboard alone, beside the timeline', async () => {
  const { contact, stays } = await addCompany('Møllehuset', 30);
  const page = await app.open(contact, '/portfolio', LAPTOP);
  async function tabTo(target) {
    await target.waitFor();
    for (
      let presses = 0;
      !(await target.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      assert.ok(presses < 60, `The keyboard does not reach ${target}`);
      await page.keyboard.press('Tab');
    }
  }

  await tabTo(buttonWith(page, 'Invite a crew'));
  await page.keyboard.press('Enter');
  await page.locator('textarea:focus').waitFor();
  await page.keyboard.insertText(thirtyPeople('keys.example.com'));
  await tabTo(buttonWith(page, 'Send 30 invites'));
  await assertAccessible(page);
  await page.keyboard.press('Enter');

  await shown(page, '30 stays confirmed').waitFor();
  assert.equal((await stays()).length, 30);
});

test('a list’s dates are asked about, and its errors are fixed in place', async () => {
  const { contact, rooms, stays } = await addCompany('Egely', 3);
  await app.addResident(rooms[0], { name: 'Jonas Weber', end: '2030-12-31' });
  const page = await app.open(contact, '/invite-crew');

  await page
    .getByLabel('Pasted list')
    .fill(
      'Marco Ricci;marco@example.com;it;03/04/2030;05/06/2030;1\nOla Lis;ola.example.com;pl;03/04/2030;05/06/2030',
    );
  await page.getByRole('radio', { name: '3 Apr 2030' }).click();
  await shown(page, /Jonas Weber has Egely 1/).waitFor();
  await assertAccessible(page);
  await buttonWith(page, 'Use Egely 2 instead').click();
  await buttonWith(page, 'Fix line 2').click();
  await page.getByRole('dialog').waitFor();
  await assertAccessible(page);
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ola@example.com');
  await buttonWith(page, 'Save').click();
  await buttonWith(page, 'Send 2 invites').click();

  await shown(page, '2 stays confirmed').waitFor();
  assert.deepEqual(
    (await stays()).slice(1).map(({ name, roomId, start }) => [name, roomId, start]),
    [
      ['Marco Ricci', rooms[1].id, '2030-04-03'],
      ['Ola Lis', rooms[2].id, '2030-04-03'],
    ],
  );
});

test('a list shows its changed row first, and asks before it ends a door code at once', async () => {
  const { contact, rooms, stays } = await addCompany('Granbo', 2);
  const { email } = await app.addResident(rooms[0], { name: 'Eva Lund', start: '2030-02-10' });
  const page = await app.open(contact, '/portfolio', LAPTOP);
  await buttonWith(page, 'Invite a crew').click();
  await page
    .getByLabel('Pasted list')
    .fill(`Ion Pop;ion@example.com;2030-03-04;2030-03-20\nEva Lund;${email};2030-02-10;2030-02-28`);
  await buttonWith(page, /@example/)
    .first()
    .getByText('Eva Lund')
    .waitFor();

  await buttonWith(page, 'Confirm 2 stays').click();
  await shown(page, 'Eva Lund loses the door code for Granbo 1 at once.').waitFor();
  await buttonWith(page.getByRole('dialog'), 'Back').click();
  assert.equal((await stays()).length, 1);
  await buttonWith(page, 'Confirm 2 stays').click();
  await buttonWith(page, 'Yes, go ahead').click();

  await shown(page, '2 stays confirmed').waitFor();
  assert.equal((await stays())[0].end, '2030-02-28');
});

async function chooseList(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await buttonWith(page, 'Choose a CSV or Excel file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

test('a newly chosen file never shows the rows of the one before', async () => {
  const page = await app.open(app.staff, '/admin/import-rooms', { serviceWorkers: 'block' });
  await chooseList(page, 'wrong.csv', Buffer.from('Property,City,Room,Door code\nOld Mill,Ribe,7,1234\n'));
  await shown(page, 'Old Mill 7').waitFor();
  await buttonWith(page, /^Remove/).click();

  await page.route('**/room-imports/preview', () => {});
  await chooseList(page, 'rooms.csv', sample('rooms.csv'));

  await shown(page, 'rooms.csv').waitFor();
  // eslint-disable-next-line no-restricted-syntax -- Even for a moment would be wrong.
  assert.equal(await shown(page, 'Old Mill 7').count(), 0);
});

test('staff import rooms from a file, and a code keeps its zero', async () => {
  const page = await app.open(app.staff, '/admin/import-rooms');

  await chooseList(page, 'rooms.csv', sample('rooms.csv'));
  await shown(page, 'Has moved in: the invite is held back').waitFor();
  await assertAccessible(page);
  await buttonWith(page, 'Import 4 rooms').click();

  await shown(page, '4 rooms imported').waitFor();
  const room = await app.db
    .selectFrom('rooms')
    .select('doorCode')
    .where('label', '=', '101')
    .executeTakeFirst();
  assert.equal(room.doorCode, '0471');
});

test('a file’s sheet and spelling are chosen, and an old list rebooks only the line that is ticked', async () => {
  const { contact, rooms, stays } = await addCompany('Lyngbo', 6);
  const page = await app.open(contact, '/invite-crew');
  const choose = (name) => chooseList(page, name, sample(`workbooks/${name}`));
  async function chooseWindowsFile() {
    await choose('danish-and-polish-1252.csv');
    await shown(page, 'Choose the right spelling first.').waitFor();
    await page.getByRole('radio', { name: 'Søren Kjær' }).click();
  }

  await choose('two-sheets.xlsx');
  await buttonWith(page, 'Send 2 invites').waitFor();
  await page.getByLabel(/^Sheet/).selectOption({ label: 'Team B' });
  await buttonWith(page, 'Send 1 invite').waitFor();
  await buttonWith(page, /^Remove/).click();

  await chooseWindowsFile();
  await buttonWith(page, /Send \d invites/).click();
  await shown(page, /stays confirmed/).waitFor();
  const booked = await stays();
  assert.ok(booked.some(({ name }) => name === 'Jørgen Møller'));
  const [{ id, userName }] = (await contact.get(`/portfolio/rooms/${rooms[1].id}`)).stays;
  await contact.post(`/stays/${id}/cancel`);

  await page.goto('/app/invite-crew');
  await chooseWindowsFile();
  await shown(page, new RegExp(`Stay cancelled · ${contact.name}`)).waitFor();
  await shown(page, 'Nothing changes unless you tick a line.').waitFor();
  await assertAccessible(page);
  await page.getByRole('checkbox', { name: `Use the list anyway for ${userName}` }).click();
  await buttonWith(page, 'Send 1 invite').click();
  await shown(page, '1 stay confirmed').waitFor();
  assert.equal((await stays()).length, booked.length + 1);
});
