import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { transact } from '../backend/src/database/write.js';
import { picture } from '../backend/tests/support/pictures.js';
import { becomes, eventually } from '../backend/tests/support/waiting.js';
import { signInOn, startApp } from './support/app.js';
import { choosePhotos, installed, setDiskFull, storedOnDevice } from './support/device.js';
import { button, shown } from './support/finding.js';
import { assertAccessible } from './support/looking.js';

let app;

before(async () => {
  app = await startApp();
});

after(() => app.stop());

const defectText = (page) => page.getByRole('textbox').first();
const defectsOf = async (resident) => (await resident.get('/defects')).items;

async function fillDefect(page, text, pictures = [{}]) {
  await choosePhotos(page, pictures);
  await page.getByRole('img', { name: `Photo ${pictures.length}` }).waitFor();
  await defectText(page).fill(text);
}

async function sendDefect(page, text, pictures) {
  await fillDefect(page, text, pictures);
  await button(page, /^Send/).click();
}

/** A resident on the defect form, whose connection has just gone. */
async function offlineOnForm() {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/report');
  await defectText(page).waitFor();
  await installed(page);
  await page.context().setOffline(true);
  return { resident, page };
}

async function signOutOn(page) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor();
}

test('acceptance check 4: a defect with two photos waits offline, then arrives, and staff get a push', async () => {
  const staffPage = await app.open(app.staff, '/settings');
  const { resident, page } = await offlineOnForm();
  const onItsSide = await sharp(await picture({ width: 4032, height: 3024 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await sendDefect(page, 'The tap drips', [onItsSide, { colour: '#c33' }]);

  await button(page, /^Outbox: 1 waiting/).click();
  await page.getByRole('listitem').getByText('The tap drips').waitFor();
  await becomes(() => page.getByRole('listitem').count(), 1);
  await assertAccessible(page);
  assert.deepEqual(await defectsOf(resident), []);

  const pushed = staffPage.getByRole('alert').getByText('New defect reported').waitFor();
  await page.context().setOffline(false);
  await Promise.all([pushed, shown(page, 'Everything is sent').waitFor()]);
  const [{ photoKeys }] = await defectsOf(resident);
  const photos = await Promise.all(
    photoKeys.map(async (key) => sharp(await resident.get(`/media/${key}`)).metadata()),
  );
  assert.deepEqual(
    photos.map(({ width, height }) => `${width}×${height}`),
    ['1200×1600', '64×48'],
  );
  await staffPage.context().close();
});

test('acceptance check 5: two retries after the server has stored a defect leave one defect', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/report', { serviceWorkers: 'block' });
  const statuses = [];
  await page.route('**/defects', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    statuses.push(response.status());
    return statuses.length < 3 ? route.abort() : route.fulfill({ response });
  });
  await sendDefect(page, 'The lamp flickers');

  await button(page, /^Outbox/).click();
  for (const failures of [/1 try has/, /2 tries have/]) {
    await shown(page, failures).waitFor();
    await button(page, 'Retry now').click();
  }
  await shown(page, 'Everything is sent').waitFor();
  assert.deepEqual(statuses, [201, 200, 200]);
  assert.equal((await defectsOf(resident)).length, 1);
});

test('a draft outlives a kill, and a full disk keeps the form open until there is room', async () => {
  const { resident, page: killed } = await offlineOnForm();
  await fillDefect(killed, 'The window will not shut');
  await eventually(async () => (await storedOnDevice(killed)).includes('will not shut'));
  const page = await killed.context().newPage();
  await killed.close();
  await page.goto('/app/report');
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();

  await setDiskFull(page, true);
  await button(page, /^Send/).click();
  await shown(page, 'This device could not store it').waitFor();
  await becomes(() => defectText(page).inputValue(), 'The window will not shut');

  await setDiskFull(page, false);
  await page.context().setOffline(false);
  await button(page, /^Send/).click();
  const defect = await eventually(async () => (await defectsOf(resident))[0]);
  assert.equal(defect.photoKeys.length, 1);
});

test('two tabs share one outbox, send each entry once, and sign out together', async () => {
  const { resident, page } = await offlineOnForm();
  const other = await page.context().newPage();
  await other.goto('/app/report');
  // Any later, and its form would begin with the first tab's draft.
  await defectText(other).waitFor();
  await sendDefect(page, 'From the first tab');
  await button(other, /^Outbox: 1 waiting/).waitFor();
  await sendDefect(other, 'From the second tab');
  await button(page, /^Outbox: 2 waiting/).click();

  const stored = [];
  page
    .context()
    .on('response', (reply) => reply.request().method() === 'POST' && stored.push(reply.status()));
  await page.context().setOffline(false);
  await shown(page, 'Everything is sent').waitFor();
  assert.deepEqual(
    (await defectsOf(resident)).map(({ text }) => text),
    ['From the second tab', 'From the first tab'],
  );
  assert.deepEqual(stored, [201, 201, 201, 201]);

  await signOutOn(page);
  await other.getByRole('textbox', { name: 'E-mail' }).waitFor();
});

test('a refused entry can be edited and sent, or discarded after a question', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/report', { serviceWorkers: 'block' });
  // The form lets nothing through that the server refuses, so the text is spoilt on its way.
  await page.route('**/defects', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/Spoilt \d/, '?'),
    }),
  );
  await sendDefect(page, 'Spoilt 1');
  await button(page, /^Outbox: 1 needs attention/).waitFor();
  await page.goto('/app/report');
  await sendDefect(page, 'Spoilt 2');
  await button(page, /^Outbox: 2 need attention/).click();

  await button(page, 'Edit').first().click();
  await page
    .getByRole('dialog')
    .getByText(/at least 3/i)
    .waitFor();
  await page.getByRole('dialog').getByLabel('Text').fill('The door squeaks');
  await assertAccessible(page);
  await button(page, 'Send again').click();
  await page.getByRole('listitem').nth(1).waitFor({ state: 'detached' });
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await shown(page, 'Everything is sent').waitFor();
  assert.deepEqual(
    (await defectsOf(resident)).map(({ text }) => text),
    ['The door squeaks'],
  );
});

test('a session that ends offline keeps its outbox, which a declined sign-in by another leaves alone', async () => {
  const { resident: neighbour } = await app.addCrew();
  const { resident, page } = await offlineOnForm();
  await sendDefect(page, 'The heater is cold');
  await button(page, /^Outbox: 1 waiting/).waitFor();
  await transact(app.runtime, null, ({ db }) =>
    db.deleteFrom('sessions').where('userId', '=', resident.id).execute(),
  );
  await page.context().setOffline(false);
  await shown(page, 'Your session has ended').waitFor();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(neighbour.email);
  await button(page, 'I already have a sign-in code').click();
  await page.getByLabel('Sign-in code').fill(await app.codeFor(neighbour.email));
  await shown(page, 'Another person has 1 unsent item').waitFor();
  await button(page, 'Cancel').click();

  await signInOn(page, resident.email, await app.codeFor(resident.email));
  const defect = await eventually(async () =>
    (await app.staff.get('/defects')).items.find(({ text }) => text === 'The heater is cold'),
  );
  assert.equal(defect.reporterId, resident.id);
});

test('the next user of a browser finds nothing of the last', async () => {
  const { resident: next } = await app.addCrew();
  const { resident } = await app.addCrew({ name: 'Zofia Pierwsza' });
  await app.addDefect(resident, { text: 'Private stored' });
  const page = await app.open(resident, '/report');
  await defectText(page).waitFor();
  await page.goto('/app/reports');
  await shown(page, 'Private stored').waitFor();
  await installed(page);
  await page.context().setOffline(true);
  await page.goto('/app/report');
  await sendDefect(page, 'Private queued');
  await button(page, /^Outbox: 1 waiting/).waitFor();
  await page.goto('/app/report');
  await fillDefect(page, 'Private draft');
  await signOutOn(page);
  await eventually(async () => !/Zofia|Private stored|Private draft/.test(await storedOnDevice(page)));
  assert.match(await storedOnDevice(page), /Private queued/);

  await page.context().setOffline(false);
  const signedIn = signInOn(page, next.email, await app.codeFor(next.email));
  await button(page, 'Discard and sign in').click();
  await signedIn;
  const traces = new RegExp(
    ['Zofia', 'Private', '\\[file\\]', resident.id, resident.email, resident.roomId].join('|'),
  );
  assert.doesNotMatch(await storedOnDevice(page), traces);
  assert.equal((await defectsOf(resident)).length, 1);
});
