import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, later, MINUTE } from '@tenant-housing/common/rules/dates';
import { startMailbox } from '../backend/tests/support/mailbox.js';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { storedOnDevice } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

const DUTY_PHONE = '+45 00 00 00 00';
const mailbox = await startMailbox();
const app = await startApp({ environment: { SMTP_URL: mailbox.url, DUTY_PHONE } });
const { staff } = app;
after(() => app.stop().finally(mailbox.stop));

const dialogOf = (page) => page.getByRole('dialog').last();
const addRequest = (who, note, fields) =>
  who.post('/service-requests', { roomId: who.roomId, type: 'repair', note, ...fields });

async function open(t, ...how) {
  const page = await app.open(...how);
  t.after(() => page.context().close());
  return page;
}

async function mailAfter(time, person, pattern) {
  app.clock.advance(time);
  await app.sweep();
  return mailbox.take(person.email, pattern);
}

test('a lock-out runs from the first tap to "I am in now", and a second one ends with Send again', async (t) => {
  const { resident } = await app.addCrew({ name: 'Ana Pop', phone: '+40 000 000 000' });
  const today = await open(t, staff, '/today');
  await shown(today, 'First steps').waitFor();
  const door = await open(t, resident, '/home');
  await button(door, 'I can’t get in').click();
  await button(door, 'Send urgent request').click();
  await shown(door, 'Staff have your request').waitFor();

  await button(today, 'Call +40 000 000 000').waitFor();
  await becomes(
    () => today.getByRole('main').getByRole('heading').first().textContent(),
    'Ana Pop is locked out',
  );
  await assertAccessible(today);
  await mailAfter(0, staff, /Ana Pop is locked out/);
  await mailAfter(11 * MINUTE, staff, /Ana Pop is still locked out/);
  await shown(door, `Call the duty phone now: ${DUTY_PHONE}`).waitFor();

  await button(today, 'I’ll take it').click();
  await shown(door, 'Sanne Berg has taken it').waitFor();
  await button(today, 'Reply').click();
  await today.getByLabel('Add a comment').fill('Try the back door');
  await button(today, 'Send').click();
  await shown(door, 'Try the back door').waitFor();
  await door.getByLabel('Write to staff').fill('Going there');
  await button(door, 'Send').click();
  await shown(today, 'New comment from Ana Pop').waitFor();
  await assertAccessible(door);
  await button(door, 'I am in now').click();
  await shown(today, 'Got in').waitFor();

  await button(door, 'Send again').click();
  await button(today, 'Back').click();
  await shown(today, 'Nobody has taken it yet').waitFor();
  const [second] = (await staff.get('/lock-outs')).items;
  await staff.post(`/cases/${second.id}/events`, { to: 'done' });
  await shown(door, 'Your request is closed: Done').waitFor();
  await button(door, 'Send again').waitFor();
});

test('a lock-out that waited offline for two days raises no alarm, and another can be sent', async (t) => {
  const { resident } = await app.addCrew();
  const door = await open(t, resident, `/stays/${resident.stayId}/help`, { hasTestClock: true });
  await button(door, 'Send urgent request').waitFor();
  await door.context().setOffline(true);
  await button(door, 'Send urgent request').click();
  await shown(door, 'Your request has not gone yet').waitFor();

  app.clock.advance(2 * DAY);
  await door.clock.fastForward(2 * DAY);
  await button(door, 'Send urgent request').waitFor();
  await door.context().setOffline(false);
  await shown(door, 'it raised no alarm').waitFor();
  await shown(door, /Written \d/).waitFor();
  await button(door, 'Send again').click();
  await shown(door, 'Staff have your request').waitFor();
  assert.equal((await staff.get('/lock-outs')).items.length, 1);
});

test('a contact asks the operator and chases, and only a reply ends the wait', async (t) => {
  const { contact } = await app.addCrew();
  const office = await open(t, contact, '/inbox', LAPTOP);
  await button(office, 'Ask the operator').click();
  await office.getByLabel('Your question').fill('Ten more rooms?');
  await button(office, 'Send').click();
  await buttonWith(office, /^Ten more rooms/).click();
  await mailAfter(4 * DAY + MINUTE, staff, /asks: Ten more rooms/);

  await office.getByLabel('Add a comment').fill('Any news?');
  await button(office, 'Send').click();
  await button(office, 'Chase').click();
  await shown(office, 'chase it again tomorrow').waitFor();
  await buttonWith(office, /Chased.*Waiting for staff, 4 days/).waitFor();
  await mailAfter(0, staff, /^Chased/);

  const desk = await open(t, staff, '/inbox', LAPTOP);
  await desk.getByRole('heading', { name: 'Chased by a company' }).waitFor();
  await buttonWith(desk, /^Ten more rooms/).click();
  await button(desk, 'Internal note').click();
  await desk.getByLabel('Add an internal note').fill('They pay late');
  await button(desk, 'Save note').click();
  await desk
    .getByRole('listitem')
    .filter({ hasText: /Internal note.*They pay late/ })
    .waitFor();
  await assertAccessible(desk);
  await button(desk, 'Reply').click();
  await desk.getByLabel('Add a comment').fill('We have eight');
  await button(desk, 'Send').click();

  await shown(office, 'We have eight').waitFor();
  await buttonWith(office, /Chased|Waiting for staff/).waitFor({ state: 'detached' });
  await becomes(() => office.getByText('They pay late').count(), 0);
  await mailAfter(2 * MINUTE, contact, /Your enquiry has an answer/);
  await button(desk, 'Close enquiry').click();
  await button(dialogOf(desk), 'Close enquiry').click();
  await buttonWith(office, /^Ten more rooms.*Closed/).waitFor();
});

test('a defect shows both dates, survives a double tap, changes under a filter, and comes back as not fixed', async (t) => {
  const { resident } = await app.addCrew();
  const { id } = await app.addDefect(resident, {
    text: 'Loose socket',
    writtenAt: later(app.clock.now(), -4 * DAY),
  });
  const desk = await open(t, staff, '/inbox?state=open', LAPTOP);
  await buttonWith(desk, /Loose socket/).click();
  await desk
    .getByRole('listitem')
    .filter({ hasText: /Reported.*Written \d/ })
    .waitFor();

  await button(desk, 'Start work').dblclick({ delay: 60 });
  await buttonWith(desk, /Loose socket.*In progress/).waitFor();
  await becomes(() => desk.getByRole('dialog').count(), 0);
  await button(desk, 'Close job').click();
  await button(dialogOf(desk), 'Close job').click();
  await becomes(async () => (await resident.get(`/cases/${id}`)).status, 'resolved');

  const phone = await open(t, resident, `/cases/${id}`);
  await buttonWith(desk, /Loose socket.*Resolved/).waitFor();
  for (const [step, outcome] of [
    ['It is not fixed', 'Not fixed'],
    ['Withdraw', 'Withdrawn'],
  ]) {
    await button(phone, step).click();
    await button(dialogOf(phone), step).click();
    await buttonWith(desk, new RegExp(`Loose socket.*${outcome}`)).waitFor();
  }
});

test('Schedule refuses a past day and forgets an abandoned one, and late words still arrive', async (t) => {
  const { resident } = await app.addCrew();
  const { id } = await addRequest(resident, 'Damp wall');
  const job = await open(t, await app.addStaff(), `/cases/${id}`);
  await button(job, 'Schedule').click();
  await dialogOf(job).getByLabel('Date').fill(app.day(-2));
  await button(dialogOf(job), 'Schedule').click();
  await shown(job, 'This date has already passed').waitFor();
  await button(dialogOf(job), 'Close').click();
  await button(job, 'Discard').click();

  await staff.post(`/cases/${id}/events`, { to: 'scheduled', scheduledDate: app.day(3) });
  await job.getByRole('listitem').filter({ hasText: 'Scheduled' }).waitFor();
  await button(job, 'Schedule').click();
  await becomes(() => dialogOf(job).getByLabel('Date').inputValue(), app.day(3));
  await button(dialogOf(job), 'Close').click();

  await job.context().setOffline(true);
  await button(job, 'Mark done').click();
  await dialogOf(job).getByLabel('Comment').fill('Found mould');
  await button(dialogOf(job), 'Mark done').click();
  await resident.post(`/cases/${id}/events`, { to: 'cancelled' });
  await job.context().setOffline(false);
  await job
    .getByRole('listitem')
    .filter({ hasText: /Found mould.*“Mark done” came too late/ })
    .waitFor();
  await button(job, 'Back').click();
  await button(job, 'Updates, 1 unread').click();
  await shown(job, 'Cancelled meanwhile').waitFor();
});

test('offline, staff pick a room or a shared area for an urgent repair', async (t) => {
  const { id: propertyId } = await app.addProperty({ name: 'Strandhus' });
  const room = await app.addRoom({ propertyId, label: '7' });
  const page = await open(t, staff, '/inbox');
  await eventually(async () => (await storedOnDevice(page)).includes('/report-places'));
  await page.context().setOffline(true);

  for (const place of ['Strandhus 7', 'Strandhus, shared areas']) {
    await button(page, 'Request a service').click();
    await buttonWith(page, 'Choose a room or shared area').click();
    await dialogOf(page).getByRole('searchbox').fill('strand');
    await button(page, place).click();
    await page.getByRole('radio', { name: 'Repair' }).click();
    await page.getByLabel('Preferred date').fill(app.day(-2));
    await button(page, 'Send').click();
    await shown(page, 'This date has already passed').waitFor();
    await page.getByRole('switch', { name: 'Urgent' }).click();
    await button(page, 'Send').click();
  }
  await page.context().setOffline(false);
  await buttonWith(page, /Strandhus, shared areas.*Urgent/).waitFor();
  const { items } = await staff.get(`/inbox?urgent=true&propertyId=${propertyId}`);
  assert.deepEqual(
    items.map(({ roomId }) => roomId),
    [null, room.id],
  );
});
