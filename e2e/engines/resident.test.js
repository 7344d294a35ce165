// A resident's main paths in the engines of Safari and Firefox, one browser at a time.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { addHouseRules } from '../../backend/tests/support/home.js';
import { addLeavingCrew } from '../../backend/tests/support/moveOuts.js';
import { startServer } from '../../backend/tests/support/server.js';
import { becomes, eventually } from '../../backend/tests/support/waiting.js';
import { startFirefox, startWebKit } from './drivers.js';
import { openPhone } from './phone.js';

const server = await startServer();
after(server.stop);

const pictureAt = async (key) => sharp(await server.staff.get(`/media/${key}`));

async function revealCode(phone) {
  await phone.press('Tap to reveal');
  await phone.sees('Door code: 4, 8, 2, 9, 1, 6');
}

async function reportDefect(phone) {
  await phone.press('Report a defect');
  await phone.choosePhoto({ width: 2000, height: 1000 });
  await phone.sees('Photo 1');
  await phone.type('What is wrong?', 'The tap drips');
  await phone.press('Send');
}

async function assertDefectArrives(resident) {
  const { text, photoKeys } = await eventually(async () => (await resident.get('/defects')).items[0]);
  const { width, height } = await (await pictureAt(photoKeys[0])).metadata();
  assert.deepEqual([text, width, height], ['The tap drips', 1600, 800]);
}

for (const [name, start] of Object.entries({ WebKit: startWebKit, Firefox: startFirefox })) {
  describe(name, () => {
    let engine;
    before(async () => {
      engine = await start();
    });
    after(() => engine?.stop());

    test('with the server gone, a restart opens the door code, and a photo report outlasts another', async (t) => {
      const { resident } = await server.addCrew();
      const phone = await openPhone(t, engine, server);
      await phone.signIn(resident);
      await revealCode(phone);
      await eventually(() => phone.evaluate(() => navigator.serviceWorker.controller?.state === 'activated'));

      phone.connection.close();
      await phone.restart();
      await phone.visit('/');
      await phone.sees('No connection');
      await revealCode(phone);
      await reportDefect(phone);
      await phone.sees('Outbox: 1 waiting to send');

      await phone.restart();
      assert.deepEqual((await resident.get('/defects')).items, []);
      await phone.connection.open();
      await phone.visit('/');
      await assertDefectArrives(resident);
    });

    test('a resident signs the house rules, and moves out with a photo from the live camera', async (t) => {
      const { resident, room, path } = await addLeavingCrew(server, { labels: ['Oven'] });
      const rules = await addHouseRules(server, room);
      const phone = await openPhone(t, engine, server);
      await phone.signIn(resident);

      await phone.visit(`/app/documents/${rules.id}`);
      await phone.drawIn('Signature box');
      await phone.press('Sign');
      await phone.sees('Download signed copy');
      const [{ imageKey }] = (await server.staff.get(`/signatures?documentId=${rules.id}`)).items;
      const [{ min, mean }] = (await (await pictureAt(imageKey)).stats()).channels;
      assert.ok(min < 60 && mean > 230, 'the signature is dark ink on white');

      await phone.visit(`/app${path}`);
      await phone.press('Next unanswered');
      await phone.press('Take photo');
      await phone.sees('Hide the reference photo');
      await phone.press('Take photo');
      await phone.sees('Compare');
      await phone.press('OK, next');
      await phone.press('Submit');
      await becomes(async () => (await resident.get(path)).status, 'submitted');
      const [{ photoKeys }] = (await resident.get(path)).answers;
      const { channels } = await (await pictureAt(photoKeys[0])).stats();
      assert.ok(
        channels.some(({ max }) => max > 100),
        'the photo is not a black frame',
      );
    });

    if (name !== 'WebKit') return;

    test('a page that is left while it writes does not block the next', async (t) => {
      const { resident } = await server.addCrew();
      const phone = await openPhone(t, engine, server);
      await phone.signIn(resident);
      await phone.press('Report a defect');
      await phone.type('What is wrong?', 'The tap');
      // Each letter saves the draft.
      await phone.evaluate(() => {
        const field = document.activeElement;
        addEventListener('pagehide', () => {
          for (const letter of ' drips') {
            field.setRangeText(letter, field.value.length, field.value.length);
            field.dispatchEvent(new Event('input', { bubbles: true }));
          }
        });
      });
      await phone.visit('/app/home');
      await revealCode(phone);
    });

    test('sign-in, the code and a photo report work in a private session', async (t) => {
      const { resident } = await server.addCrew();
      const phone = await openPhone(t, engine, server, { isPrivate: true });
      await phone.signIn(resident);
      await revealCode(phone);
      await reportDefect(phone);
      await assertDefectArrives(resident);
    });

    test('they work without service workers and Web Locks too, and Home says what is missing', async (t) => {
      const { resident } = await server.addCrew();
      const features = { ServiceWorkers: false, WebLocksAPI: false, StorageAPI: false };
      const phone = await openPhone(t, engine, server, { features });
      await phone.signIn(resident);
      assert.deepEqual(
        await phone.evaluate(() => ['serviceWorker', 'locks', 'storage'].filter((part) => part in navigator)),
        [],
      );
      await phone.sees('This browser cannot keep the app offline');
      await revealCode(phone);
      await reportDefect(phone);
      await assertDefectArrives(resident);
    });
  });
}
