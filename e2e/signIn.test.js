import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startMailbox } from '../backend/tests/support/mailbox.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { installed } from './support/device.js';
import { button, shown } from './support/finding.js';
import { revealCode, storedKeys } from './support/home.js';
import { assertAccessible } from './support/looking.js';
import { motion, watchForMotion } from './support/motion.js';

let app;
let mailbox;

before(async () => {
  mailbox = await startMailbox();
  app = await startApp({ environment: { SMTP_URL: mailbox.url, DUTY_PHONE: '+45 00 00 00 00' } });
});

after(async () => {
  await app.stop().finally(mailbox.stop);
});

test('acceptance check 1: an uninvited address is turned away, and no account is made', async () => {
  const page = await app.open(null);
  await page.getByLabel('E-mail').fill('stranger@example.com');
  await page.getByRole('button', { name: 'Send sign-in code' }).click();

  await shown(page, 'No invitation found – ask your employer or the operator').waitFor();
  await shown(page, '+45 00 00 00 00').waitFor();
  await assertAccessible(page);
  assert.deepEqual(
    await app.db.selectFrom('users').select('id').where('email', '=', 'stranger@example.com').execute(),
    [],
  );
});

test('after a stranger’s wrong tries the screen says that a link was sent, and a press on its page signs in', async () => {
  const { email } = await app.addResident();
  for (let round = 0; round < 4; round++) {
    await app.nobody.post('/auth/code', { email });
    for (let guess = 0; guess < 5; guess++)
      await app.nobody.send('POST', '/auth/verify', { email, code: '000000' });
  }
  const asking = await app.open(null, `/sign-in?email=${email}`);
  await button(asking, /^Send .*code/).click();
  await shown(asking, `we sent ${email} a link instead of a code`).waitFor();
  await assertAccessible(asking);
  const [link, path] = (await mailbox.take(email, /this link instead/)).text.match(/http\S+\/app(\S+)/);

  const page = await app.open(null, path);
  await shown(page, `This link signs you in as ${email}`).waitFor();
  await page.reload();
  await button(page, 'Sign in').click();
  await page.waitForURL('**/app/home');

  await asking.getByLabel('Or paste the link here').fill(link);
  await button(asking, 'Sign in').click();
  await shown(asking, 'This link has been used or has expired').waitFor();
});

test('an invite link fills in the address, a wrong code is refused, and the mailed one signs in', async () => {
  const email = 'ewa@example.com';
  await app.staff.post('/invites', { name: 'Ewa Kowalska', email, language: 'en', role: 'resident' });
  const { pathname, search } = new URL((await mailbox.take(email)).text.match(/http\S+/)[0]);
  const page = await app.open(null, pathname.replace('/app', '') + search);
  await page.getByRole('button', { name: 'Send sign-in code' }).click();
  const [code] = (await mailbox.take(email, /\b\d{6}\b/)).text.match(/\b\d{6}\b/);

  await page.getByLabel('Sign-in code').fill('000000');
  await shown(page, 'That sign-in code is wrong or has expired.').waitFor();
  await watchForMotion(page);
  await assertAccessible(page);
  assert.deepEqual(await motion(page), []);
  // The wrong digits have made way, and the field still has the keyboard.
  await page.keyboard.type(code);
  await page.getByRole('button', { name: 'Updates' }).waitFor();
});

test('the code step outlasts a reload, is too large for Safari to zoom to, and takes a code pasted with spaces', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(null, `/sign-in?email=${resident.email}`);
  await button(page, 'I already have a sign-in code').click();
  await shown(page, 'Enter your sign-in code').waitFor();

  await page.goto('/app/');
  const field = page.getByLabel('Sign-in code');
  await becomes(() => field.evaluate((input) => getComputedStyle(input).fontSize), '16px');
  await field.focus();
  await page.keyboard.insertText(` ${await app.codeFor(resident.email)} `);
  await page.getByRole('button', { name: 'Updates' }).waitFor();
  await becomes(() => storedKeys(page, /codeStep/), []);
});

test('another person’s invite link says whose it is, and one’s own asks nothing', async () => {
  const { resident } = await app.addCrew({ name: 'Zofia Wrona' });
  const other = await app.addResident();
  // Whoever changes the address on the sign-in screen has seen the link already.
  const page = await app.open(resident, `/sign-in?email=${other.email}`);
  await revealCode(page);
  await page.goto(`/app/sign-in?email=${resident.email.toUpperCase()}`);
  await revealCode(page);

  await page.goto(`/app/sign-in?email=${other.email}`);
  await shown(page, `It was sent to ${other.email}, and you are signed in as Zofia Wrona.`).waitFor();
  await button(page, 'Stay signed in').click();
  await revealCode(page);

  await page.goto(`/app/sign-in?email=${other.email}`);
  await button(page, 'Sign out').click();
  await becomes(() => page.getByRole('textbox', { name: 'E-mail' }).inputValue(), other.email);
});

test('a sign-out without a connection ends the session on the server when it is back', async () => {
  const { resident } = await app.addCrew();
  const sessions = async () =>
    (await app.db.selectFrom('sessions').select('userId').where('userId', '=', resident.id).execute()).length;
  const page = await app.open(resident, '/settings');
  await installed(page);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Send sign-in code').waitFor();
  await page.reload();
  await button(page, 'Send sign-in code').waitFor();
  assert.equal(await sessions(), 2);

  await page.context().setOffline(false);
  await becomes(sessions, 1);
  await becomes(() => storedKeys(page, /^secret:/), []);
});

test('acceptance check 11: a device set to Polish and dark shows Polish text on a dark page', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/settings', { locale: 'pl-PL', colorScheme: 'dark' });
  const name = page.getByText(resident.name, { exact: true }).filter({ visible: true }).last();
  const inkIs = async (colour) =>
    page.waitForFunction(
      ([text, wanted]) => getComputedStyle(text).color === wanted,
      [await name.elementHandle(), colour],
    );

  await page.getByRole('heading', { name: 'Ustawienia' }).waitFor();
  await inkIs('rgb(249, 250, 251)');
  assert.equal(
    await page.getByRole('main').evaluate((main) => getComputedStyle(main.parentElement).backgroundColor),
    'rgb(17, 24, 39)',
  );
  await assertAccessible(page);

  await page.emulateMedia({ colorScheme: 'light' });
  await inkIs('rgb(17, 24, 39)');
});

test('a language chosen offline lasts through a cold start, and reaches the server on reconnecting', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/settings');
  await installed(page);
  await page.context().setOffline(true);
  await page.getByLabel('Language').selectOption({ label: 'Română' });
  await page.getByRole('heading', { name: 'Setări' }).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Setări' }).waitFor();

  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await page.context().setOffline(false);
  assert.equal(await (await saved).request().headerValue('accept-language'), 'ro');
  assert.equal((await resident.get('/me')).language, 'ro');
});
