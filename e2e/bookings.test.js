import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';
import { goTo } from './support/screens.js';

let app;
before(async () => {
  app = await startApp({ at: '2027-01-04T09:00:00Z' });
});
after(() => app.stop());

/** A company with rooms 101 and up in Havnehuset, and one resident to each of `people`. */
async function house(people) {
  const company = await app.addCompany();
  const { id: propertyId } = await app.addProperty({ name: 'Havnehuset' });
  const residents = [];
  for (const [index, person] of people.entries()) {
    const room = await app.addRoom({ company, propertyId, label: String(101 + index) });
    residents.push(await app.addResident(room, person));
  }
  return { residents, contact: await app.addContact(company) };
}

const dialogOf = (page) => page.getByRole('dialog').last();

async function selectAll(page, count) {
  await buttonWith(page, 'Select stays').click();
  await button(page, `Select ${count} shown`).click();
}

test('a crew of 20: a shift into the past is questioned, a lost reply extends once, and a rotation takes three clicks', async () => {
  const crew = Array.from({ length: 20 }, () => ({ start: '2027-01-06', end: '2027-01-31' }));
  const { contact, residents } = await house(crew);
  const stays = () => Promise.all(residents.map(({ stayId }) => contact.get(`/stays/${stayId}`)));
  const all = async (field) =>
    [...new Set((await stays()).map((stay) => JSON.stringify(stay[field])))].map(JSON.parse);
  const page = await app.open(contact, '/arrivals', LAPTOP);

  await selectAll(page, 20);
  await button(page, 'Change dates').click();
  await buttonWith(page, 'Shift earlier').click();
  await shown(page, /gets the door code for Havnehuset 1\d\d at once/).waitFor();
  await button(page, 'Change 20 stays').click();
  await shown(
    page.getByRole('dialog', { name: 'Check this first' }),
    '30 Dec 2026, has already passed',
  ).waitFor();
  await assertAccessible(page);
  await button(dialogOf(page), 'Back').click();
  assert.deepEqual(await all('start'), ['2027-01-06']);

  await buttonWith(page, 'Extend').click();
  await shown(page, '6 Jan – 7 Feb').waitFor();
  await page
    .context()
    .route('**/stay-changes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const laterPreview = page.waitForResponse(
    async (reply) => reply.url().endsWith('/preview') && (await reply.text()).includes('2027-02-14'),
  );
  await button(page, 'Change 20 stays').click();
  await dialogOf(page).getByRole('alert').waitFor();
  await laterPreview;
  await button(page, 'Change 20 stays').click();
  await shown(page, '20 stays changed').waitFor();
  assert.deepEqual(await all('end'), ['2027-02-07']);

  await selectAll(page, 20);
  await button(page, 'Rotation').click();
  await buttonWith(page, '13 weeks').click();
  await shown(page, 'Away: 27 Jan – 2 Feb, 24 Feb – 2 Mar, 24 Mar – 30 Mar').waitFor();
  await button(page, 'Change 20 stays').click();
  await becomes(() => all('end'), ['2027-04-04']);
  assert.ok((await stays()).every(({ away }) => away.length === 3));

  await selectAll(page, 20);
  await button(page, 'Project').first().click();
  await dialogOf(page).getByRole('textbox').fill('Quay 4');
  await button(page, 'Change 20 stays').click();
  await becomes(() => all('project'), ['Quay 4']);

  await selectAll(page, 20);
  await button(page, 'Phone numbers').click();
  await page.getByRole('textbox', { name: residents[0].name, exact: true }).fill('20 30 40 50');
  await button(page, 'Save').click();
  await becomes(async () => (await contact.get(`/users/${residents[0].id}`)).phone, '20 30 40 50');
});

test('a coordinator’s day: a swap, a no-show replaced by name alone, and a departed person’s move-out', async () => {
  const { contact, residents } = await house([
    { name: 'Piotr Nowak' },
    { name: 'Elena Dumitru' },
    { name: 'Viktor Hansen', start: app.day(0), project: 'Quay 4' },
    { name: 'Paolo Greco', end: app.day(5) },
  ]);
  const [piotr, elena, viktor, paolo] = residents;
  const moveOut = `/stays/${paolo.stayId}/move-out`;
  const oven = await app.staff.post(`/rooms/${paolo.roomId}/checklist-items`, {
    area: 'Kitchen',
    label: 'Oven',
  });
  await paolo.put(`${moveOut}/answers/${oven.id}`, { condition: 'damaged', comment: 'The door is loose' });
  await contact.post(`${moveOut}/approve`, { round: (await paolo.post(`${moveOut}/submit`)).round });
  const page = await app.open(contact, `/stays/${piotr.stayId}`);

  await button(page, 'Swap rooms').click();
  await page.getByLabel('First day in the new rooms').fill('2027-01-08');
  await page.getByRole('radio', { name: /^Elena Dumitru/ }).click();
  await shown(page, 'Their old door codes end on 7 Jan').waitFor();
  await button(page, 'Swap').click();
  await buttonWith(page, /Before this stay.*Havnehuset 101/).waitFor();
  const { following } = await contact.get(`/stays/${elena.stayId}`);
  assert.deepEqual([following.roomLabel, following.start], ['101', '2027-01-08']);

  await goTo(page, `/stays/${viktor.stayId}`);
  await button(page, 'No-show: Viktor Hansen').click();
  await button(page, 'Record a no-show').click();
  await button(page, 'Replace the person').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Adam Sobczak');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+48 601 234 567');
  await button(page, 'Save stay').click();
  await button(page, 'Yes, go ahead').click();
  await button(page, 'Arrived: Adam Sobczak').click();
  await shown(page, 'Arrival confirmed').waitFor();
  await button(page, 'Call Adam Sobczak: +48 601 234 567').waitFor();
  await buttonWith(page, /Project.*Quay 4/).waitFor();

  await buttonWith(page, /^Person.*Adam Sobczak/).click();
  await button(page, 'Edit name and contact details').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('adam@example.com');
  await button(page, 'Save').click();
  await button(page, 'Resend: Adam Sobczak').waitFor();

  await goTo(page, '/people');
  await shown(page, 'Paolo Greco').click();
  await page.getByRole('heading', { name: 'Reports and move-outs' }).waitFor();
  await assertAccessible(page);
  await buttonWith(page, /Move-out/).click();
  await shown(page, 'The door is loose').waitFor();
  // It was approved five days early.
  await shown(page, /^Havnehuset 104 · 15 Dec.* – 4 Jan/).waitFor();
  await button(page, 'Person: Paolo Greco').click();
  await page.waitForURL(`**/people/${paolo.id}`);

  await goTo(page, '/portfolio?freeFrom=2027-01-15&freeTo=2027-01-20');
  await shown(page, '4 rooms free 15 Jan – 20 Jan').waitFor();
  await goTo(page, `/stays/${following.id}`);
  await button(page, 'Move to another room').click();
  await page.getByRole('radio', { name: 'Havnehuset 104' }).getByText('Esbjerg').waitFor();
});

test('a resident says offline that they have arrived, sees what is coming, and gets the free part of an extension', async () => {
  const { contact, residents } = await house([{ start: app.day(0), end: '2027-01-20' }]);
  const [resident] = residents;
  const room = { id: resident.roomId };
  await app.addResident(room, { start: '2027-01-25', end: '2027-01-31' });
  await app.addResident(room, { email: resident.email, start: '2027-03-01', end: '2027-03-20' });
  const request = await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: '2027-02-03' });

  const desk = await app.open(contact, `/cases/${request.id}`, LAPTOP);
  await button(desk, 'Accept until 24 Jan').click();
  await button(desk, 'Accept until 24 Jan').waitFor({ state: 'hidden' });
  await goTo(desk, `/stays/${resident.stayId}`);
  await button(desk, 'Away periods').click();
  await desk.getByLabel('First day').fill('2027-01-11');
  await desk.getByLabel('Last day').fill('2027-01-13');
  await button(desk, 'Save').click();

  const page = await app.open(resident, '/home');
  await shown(page, 'Your stay is extended to 24 Jan.').waitFor();
  await shown(page, '11 Jan – 13 Jan').waitFor();
  await buttonWith(page, /^1 Mar – 20 Mar/).waitFor();
  await becomes(() => page.getByRole('heading', { name: 'Room 101' }).count(), 1);

  await page.context().setOffline(true);
  await button(page, 'I have arrived').click();
  await button(page, 'I have arrived').waitFor({ state: 'hidden' });
  await page.context().setOffline(false);
  await shown(desk, 'Arrival confirmed').waitFor();
});

test('a request to extend whose day has passed asks for a later one', async () => {
  const { contact, resident } = await app.addCrew({ end: app.day(0) });
  const { id } = await resident.post(`/stays/${resident.stayId}/extensions`, { requestedEnd: app.day(1) });
  app.clock.advance(3 * DAY);
  const page = await app.open(contact, `/cases/${id}`);

  await shown(page, 'The day that was asked for has passed').waitFor();
  await page.getByLabel('New last day').fill(app.day(5));
  await button(page, 'Accept').click();
  await button(page, 'Yes, go ahead').click();
  await becomes(async () => (await contact.get(`/stays/${resident.stayId}`)).end, app.day(5));
});
