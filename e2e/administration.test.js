import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { becomes } from '../backend/tests/support/waiting.js';
import { signInOn, startApp } from './support/app.js';
import { button, shown } from './support/finding.js';
import { revealCode } from './support/home.js';
import { assertAccessible } from './support/looking.js';

const app = await startApp();
after(app.stop);

async function confirmed(page, action) {
  await button(page, action).click();
  await button(page.getByRole('dialog'), action).click();
}

test('with no mail server, staff see the stuck invite and hand over a code that opens Home', async () => {
  const { id: roomId } = await app.addRoom();
  const ana = { name: 'Ana Popescu', email: 'ana@example.com', language: 'en' };
  await app.staff.post('/invites', { ...ana, roomId, start: app.day(0), end: app.day(9) });

  const staff = await app.open(app.staff, '/admin/mail');
  await shown(staff, /No mail server is set up/).waitFor();
  await button(staff, /^Ana Popescu/).click();
  await button(staff, 'Change e-mail address: Ana Popescu').waitFor();
  await confirmed(staff, 'Issue a sign-in code');
  const code = await shown(staff, /^\d{6}$/).textContent();
  await assertAccessible(staff);

  const resident = await app.open(null);
  await signInOn(resident, ana.email, code);
  await revealCode(resident);

  await confirmed(staff, 'Deactivate');
  await resident.waitForURL('**/app/sign-in*');
});

test('staff export a person, and can erase them only once their stay is closed', async () => {
  const { resident } = await app.addCrew({ name: 'Jan Lis' });
  const page = await app.open(app.staff, `/admin/people/${resident.id}`);

  const download = page.waitForEvent('download');
  await button(page, 'Export their data').click();
  assert.equal((await download).suggestedFilename(), 'Jan Lis.zip');

  await shown(page, /This person has an open stay/).waitFor();
  await becomes(() => button(page, /Erase for good/).count(), 0);
  await app.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left' });
  await confirmed(page, 'Erase for good');
  await shown(page, 'This person has been erased.').waitFor();
});
