import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { runCommand, startProcess } from '../backend/tests/support/command.js';
import { emptyInstallation } from '../backend/tests/support/database.js';
import { startMailbox } from '../backend/tests/support/mailbox.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { signInOn, startBrowser } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button, shown } from './support/finding.js';
import { revealCode } from './support/home.js';

const ROOM_LIST =
  'Property;City;Room;Door code;Company\nHavnehuset;Esbjerg;101;0471;Nordvind\nHavnehuset;Esbjerg;102;8826;Nordvind\n';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name }).first();

async function addRecord(page, action, values) {
  await button(page, action).click();
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function invite(page, name, email, book) {
  await field(page, 'Name').fill(name);
  await field(page, 'E-mail').fill(email);
  await book?.();
  await button(page, 'Send invite').click();
  if (book) await button(page, 'Yes, go ahead').click();
  await shown(page, `Invite sent to ${name}`).waitFor();
}

test('from an empty database to a resident’s door code, with real mail', async (t) => {
  const mailbox = await startMailbox();
  const installation = await emptyInstallation();
  const environment = { ...installation.environment, SMTP_URL: mailbox.url };
  const server = await startProcess('serve', environment);
  const browser = await startBrowser(server.url);
  t.after(() => browser.stop().finally(server.stop).finally(mailbox.stop).finally(installation.remove));

  /** Follows the link in the invite, and signs in with the code that is then mailed. */
  async function acceptInvite(email, device) {
    const [, path] = (await mailbox.take(email, /\/app\/sign-in/)).text.match(/\/app(\/sign-in\S+)/);
    const page = await browser.visit(path, device);
    await becomes(() => field(page, 'E-mail').inputValue(), email);
    await field(page, 'E-mail').press('Enter');
    const [code] = (await mailbox.take(email, /code is \d{6}/)).text.match(/\d{6}/);
    await page.locator('input[autocomplete="one-time-code"]').fill(code);
    return page;
  }

  const { output } = await runCommand(
    ['invite-staff', 'sanne@example.com', '--name', 'Sanne Berg'],
    environment,
  );
  const staff = await browser.visit('/', LAPTOP);
  await signInOn(staff, 'sanne@example.com', output.match(/\d{6}/)[0]);

  await row(staff, 'Choose a checklist').click();
  await button(staff, 'Use the built-in template').click();
  await button(staff, 'Apply to rooms').waitFor();
  await button(staff, 'Back').click();
  await shown(staff, '2 of 9').waitFor();
  await row(staff, 'Choose a checklist').waitFor({ state: 'hidden' });

  await row(staff, 'Invite a company’s contact').click();
  await addRecord(staff, 'Add company', { Name: 'Nordvind' });
  await button(staff, 'Invite a contact').click();
  await invite(staff, 'Mette Lund', 'mette@example.com');

  await button(staff, 'Today').click();
  await row(staff, 'Add your rooms').click();
  await addRecord(staff, 'Add property', { Name: 'Havnehuset', City: 'Esbjerg' });
  await staff.getByRole('heading', { name: 'Havnehuset' }).waitFor();
  await row(staff, 'Import rooms from a spreadsheet').click();
  const chooser = staff.waitForEvent('filechooser');
  await button(staff, 'Choose a CSV or Excel file').click();
  await (await chooser).setFiles({ name: 'rooms.csv', mimeType: 'text/csv', buffer: Buffer.from(ROOM_LIST) });
  await button(staff, 'Import 2 rooms').click();
  await shown(staff, '2 rooms imported').waitFor();

  const contact = await acceptInvite('mette@example.com', LAPTOP);
  await button(contact, 'Invite colleague').click();
  await invite(contact, 'Piotr Nowak', 'piotr@example.com', async () => {
    const today = dateIn('Europe/Copenhagen', new Date());
    await contact.getByLabel('First day', { exact: true }).fill(today);
    await contact.getByLabel('Last day').fill(addDays(today, 30));
    await contact.getByRole('radio', { name: 'Havnehuset 101' }).click();
  });

  await revealCode(await acceptInvite('piotr@example.com'), '0471');
  assert.doesNotMatch(server.output(), /"level":50/);
});
