import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@tenant-housing/common/rules/dates';
import { startMailbox } from '../backend/tests/support/mailbox.js';
import { eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { installed, storedOnDevice } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';

const mailbox = await startMailbox();
const environment = { SMTP_URL: mailbox.url, OPERATOR_NAME: 'Kystbo' };
const app = await startApp({ at: '2027-03-01T10:00:00Z', environment });
after(() => app.stop().finally(mailbox.stop));

test('staff post and change a notice, which is mailed and read offline in Romanian until it ends', async () => {
  const { room, resident } = await app.addCrew({ language: 'ro' });
  const home = await app.open(resident, '/home', { locale: 'ro-RO', hasTestClock: true });
  const notices = home.getByRole('group', { name: 'Anunțuri' });
  const office = await app.open(app.staff, '/today');
  await shown(office, 'Set DUTY_PHONE on the server').waitFor();
  await shown(office, 'Set OPERATOR_NAME').waitFor({ state: 'hidden' });

  await office.getByRole('navigation').getByText('More').click();
  await buttonWith(office, 'House notices').click();
  await button(office, 'New notice').click();
  await button(office, 'Send notice').click();
  await shown(office, 'Choose at least one property.').waitFor();
  await office.getByRole('checkbox', { name: room.propertyName }).click();
  await office.getByRole('radio', { name: 'Water' }).click();
  await office.getByLabel('First day').fill(app.day(1));
  await office.getByRole('textbox', { name: 'From (time)' }).fill('9');
  await office.getByRole('textbox', { name: 'Until (time)' }).fill('11');
  await button(office, 'Send notice').click();
  await shown(notices, 'Mâine, 09:00–11:00').waitFor();
  assert.equal(
    (await mailbox.take(resident.email, /Fără apă/)).subject,
    'Fără apă · mar. 2 mar., 09:00–11:00',
  );

  await buttonWith(office, 'No water').click();
  await office.getByRole('textbox', { name: 'Until (time)' }).fill('1245');
  await button(office, 'Save and send again').click();
  await mailbox.take(resident.email, /Modificat: Fără apă .*09:00–12:45/);

  await app.staff.post(`/properties/${room.propertyId}/notices`, {
    kind: 'dryer',
    start: app.day(0),
    end: app.day(5),
  });
  await shown(notices, 'Uscătorul de rufe nu merge').waitFor();
  await buttonWith(office, 'Dryer out of order').click();
  await button(office, 'End now').click();
  await button(office.getByRole('dialog'), 'End now').click();
  await installed(home);
  await eventually(async () => {
    const stored = await storedOnDevice(home);
    return stored.includes('12:45') && !/kind\W+dryer/.test(stored);
  }, 'the one notice to be stored');

  await home.context().setOffline(true);
  await home.reload();
  await shown(notices, 'Mâine, 09:00–12:45').waitFor();
  await home.goto('/app/report');
  await shown(home, 'Personalul știe deja').waitFor();
  await shown(notices, 'Fără apă').waitFor();

  await home.clock.fastForward(26 * HOUR);
  await notices.waitFor({ state: 'hidden' });
});
