// What one event makes an open app ask for, and what a screen shows meanwhile.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { holdBack, watchRequests } from './support/device.js';
import { button, buttonWith, shown } from './support/finding.js';

const app = await startApp();
after(app.stop);

const MESSAGE_BADGE = '/messages/unread';
const UPDATES = '/inbox?needsDecision=false';

test('an event costs at most three requests, and a covered screen catches up when it returns', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(app.staff, '/today', LAPTOP);
  const asked = watchRequests(page);
  const write = () => resident.post('/messages', { text: 'Is the laundry open?' });
  const report = (fields) => app.addDefect(resident, fields);

  /** Hints are served in order, so once a later message has had its request, nothing more will follow. */
  async function drain() {
    const badges = () => asked.filter((path) => path === MESSAGE_BADGE).length;
    const before = badges();
    await write();
    await eventually(() => badges() > before);
    return asked.splice(0).sort();
  }

  async function assertCost(event, expected) {
    await event();
    await becomes(() => [...asked].sort(), [...expected].sort());
    assert.deepEqual(await drain(), [...expected, MESSAGE_BADGE].sort());
  }

  // More is the last tab that is rendered out of sight.
  await eventually(() => asked.includes('/failed-mails?limit=1'));
  await write();
  await buttonWith(page, /^Messages\D+1/).waitFor();
  await drain();
  await drain();

  await assertCost(write, [MESSAGE_BADGE]);
  await assertCost(() => report({ text: 'The fan rattles' }), ['/inbox/unread']);
  await assertCost(
    () => app.staff.patch(`/stays/${resident.stayId}`, { end: app.day(30) }),
    ['/turnarounds/counts', '/reference-coverage?need=any'],
  );

  await buttonWith(page, /^Inbox/).click();
  await shown(page, 'The fan rattles').waitFor();
  await drain();
  await assertCost(write, [MESSAGE_BADGE]);
  await assertCost(() => report({ text: 'A chair broke' }), [UPDATES, '/inbox/counts', '/inbox/unread']);
  await shown(page, 'A chair broke').waitFor();

  const { id } = (await app.staff.get('/inbox')).items[0];
  await buttonWith(page, /^More$/).click();
  await drain();
  // Jobs are needed in basements, so they follow even out of sight.
  await assertCost(
    () => app.staff.put(`/cases/${id}/urgent`, { urgent: true }),
    ['/inbox/unread', '/today?fold=true'],
  );

  // The app learns the server's time from its next reply.
  app.clock.advance(DAY);
  await write();
  await eventually(() => asked.includes('/turnarounds/counts'), 'a refetch for the new day');
});

test('a dialog closes before the screen is fetched again, which is faded until then', async () => {
  const { resident } = await app.addCrew();
  const path = `/stays/${resident.stayId}`;
  const page = await app.open(app.staff, path, { ...LAPTOP, serviceWorkers: 'block' });
  await buttonWith(page, /note/i).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill('Needs a desk');

  const release = await holdBack(page, `**${path}`);
  await button(dialog, 'Save').click();
  await dialog.waitFor({ state: 'hidden' });
  const veil = page.getByRole('progressbar', { name: 'Loading' });
  await veil.waitFor();

  release();
  await shown(page, 'Needs a desk').waitFor();
  await veil.waitFor({ state: 'hidden' });
});
