import { test } from 'node:test';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { choosePhotos } from './support/device.js';
import { assertAccessible } from './support/looking.js';

const field = (page) => page.getByRole('textbox', { name: 'Message' });
const send = (page) => page.getByRole('button', { name: 'Send', exact: true }).click();
const ticks = (page, name) => page.getByRole('img', { name, exact: true });

test('staff write first, and the resident’s answer waits offline with its photo, arrives live and is ticked', async (t) => {
  const app = await startApp();
  t.after(app.stop);
  const { resident } = await app.addCrew({ name: 'Łukasz Wójcik' });
  const phone = await app.open(resident, '/settings');
  const desk = await app.open(app.staff, '/threads', LAPTOP);

  await desk.getByRole('button', { name: 'New message' }).first().click();
  await desk.getByRole('dialog').getByRole('searchbox').fill('lukasz');
  await desk.getByRole('button', { name: /Łukasz Wójcik/ }).click();
  await field(desk).fill('Hello');
  await field(desk).press('Shift+Enter');
  await field(desk).pressSequentially('Yours?');
  await becomes(() => field(desk).inputValue(), 'Hello\nYours?');
  await field(desk).press('Enter');
  await ticks(desk, 'Sent').waitFor();
  await phone.getByRole('button', { name: 'Messages: 1 waiting' }).click();
  await ticks(desk, 'Read').waitFor();
  await desk.getByRole('button', { name: /Staff: Hello Yours\?/ }).waitFor();
  await desk.goto('/app/threads');

  await field(phone).fill('Yes, here is the receipt');
  await choosePhotos(phone, [{}]);
  await phone.getByRole('button', { name: 'Remove photo' }).waitFor();
  await phone.context().setOffline(true);
  await send(phone);
  await phone.getByText('Waiting to send', { exact: true }).filter({ visible: true }).waitFor();
  await phone.context().setOffline(false);
  await ticks(phone, 'Sent').waitFor();

  await desk.getByRole('button', { name: /Yes, here is the receipt.*Unread/ }).click();
  await desk.getByRole('button', { name: 'Open photo' }).waitFor();
  await ticks(phone, 'Read').waitFor();
  await becomes(() => phone.getByText('Yes, here is the receipt').count(), 1);
  await assertAccessible(phone);
  await assertAccessible(desk);
});
