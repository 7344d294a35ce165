// What the browsers on residents' phones lack or do differently, acted out in Chromium.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { becomes } from '../backend/tests/support/waiting.js';
import { signInOn, startApp } from './support/app.js';
import { choosePhotos } from './support/device.js';
import { button, shown } from './support/finding.js';
import { DUTY_PHONE, revealCode, storedKeys } from './support/home.js';
import { assertAccessible } from './support/looking.js';
import { lackedByOldSafari, tooNewInBuild } from './support/oldSafari.js';

const IPHONE = {
  userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 15_4 like Mac OS X) Version/15.4 Safari/604.1',
};
const INVITATION = 'Add the app to your home screen';

const app = await startApp({ environment: { DUTY_PHONE } });
after(app.stop);

/** The sign-in screen, in a browser that `alter(argument)` has changed before any script runs. */
async function openAltered(alter, argument) {
  const page = await app.open(null, '/', { serviceWorkers: 'block' });
  await page.addInitScript(alter, argument);
  await page.reload();
  return page;
}

function removeFeatures(features) {
  for (const [owner, member] of features.map((feature) => feature.split('.'))) {
    if (!member || owner === 'Window') delete window[member ?? owner];
    else
      [window[owner], window[owner]?.prototype].forEach(
        (holder) => holder && Reflect.deleteProperty(holder, member),
      );
  }
}

/** Signs in, reveals the code and reports a defect. `meanwhile` runs before each write to the device. */
async function goThroughTheDay(page, meanwhile = () => {}) {
  const { resident } = await app.addCrew();
  await signInOn(page, resident.email, await app.codeFor(resident.email));
  await revealCode(page);
  await button(page, 'Report a defect').first().click();
  await page.getByRole('textbox').first().fill('The tap drips');
  await meanwhile();
  await choosePhotos(page, [{}]);
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();
  await meanwhile();
  await button(page, /^Send/).click();
  await becomes(async () => (await resident.get('/defects')).items[0]?.photoKeys.length, 1);
}

test('no script, the libraries’ included, has syntax or built-ins that Safari 15.4 lacks', async () => {
  // WebTransport is never chosen, and each of the others is used only after a check that it exists.
  assert.deepEqual(await tooNewInBuild(), [
    'Error.captureStackTrace',
    'URL.canParse',
    'WebTransport',
    'Window.cancelIdleCallback',
    'Window.clearImmediate',
    'Window.requestIdleCallback',
    'Window.setImmediate',
  ]);
});

test('the app works without all that came after Safari 15.4', async () => {
  const page = await openAltered(removeFeatures, lackedByOldSafari);
  assert.equal(await page.evaluate(() => typeof OffscreenCanvas + typeof [].toSorted), 'undefinedundefined');
  await goThroughTheDay(page);
});

test('a locked-down browser works while online, and says that it cannot keep the app', async () => {
  const page = await openAltered(removeFeatures, [
    ...['serviceWorker', 'storage', 'locks'].map((member) => `Navigator.${member}`),
    ...['BroadcastChannel', 'indexedDB', 'caches', 'FileReader'],
  ]);
  await goThroughTheDay(page);
  await page.getByRole('navigation').getByText('Home').click();
  await shown(page, 'This browser cannot keep the app offline').waitFor();
  await assertAccessible(page);
});

test('database connections that close without an event are opened again', async () => {
  const page = await openAltered(() => {
    const { transaction } = IDBDatabase.prototype;
    window.connections = new Set();
    IDBDatabase.prototype.transaction = function (...args) {
      window.connections.add(this);
      return transaction.apply(this, args);
    };
  });
  await goThroughTheDay(page, () => page.evaluate(() => window.connections.forEach((one) => one.close())));
});

test('a keyboard that lies over the page covers neither Send nor a dialog’s buttons', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/messages');
  const leaveVisible = (height) =>
    page.evaluate((value) => {
      Object.defineProperty(visualViewport, 'height', { value, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    }, height);
  const isAbove = (control, edge) => async () => {
    const { y, height } = await control.boundingBox();
    return y + height <= edge;
  };

  await page.getByRole('textbox').fill('Hello');
  await leaveVisible(480);
  await becomes(isAbove(button(page, 'Send'), 480), true);
  await leaveVisible(844);
  await becomes(isAbove(button(page, 'Send'), 480), false);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await leaveVisible(480);
  await becomes(isAbove(button(page, 'Cancel'), 480), true);
});

const FAILURES = {
  'the first script does not arrive': (page) => page.route(/\/web\/index-/, (route) => route.abort()),
  'the texts do not arrive': async (page) => {
    const html = await (await page.request.get('/app/')).text();
    await page.route(
      ({ pathname }) => pathname.includes('/web/index-') && !html.includes(pathname),
      (route) => route.abort(),
    );
  },
  'storage is refused': (page) =>
    page.addInitScript(() => {
      if (sessionStorage.isMended) return;
      indexedDB.open = () => {
        throw new DOMException('The operation is insecure.', 'SecurityError');
      };
    }),
  'rendering throws': (page) =>
    page.addInitScript(() => {
      if (sessionStorage.isMended) return;
      // React logs what it has caught.
      console.error = () => {};
      Intl.DateTimeFormat = undefined;
    }),
};

for (const [failure, provoke] of Object.entries(FAILURES)) {
  test(`when ${failure}, there is a reload button and the duty phone`, async () => {
    const { resident } = await app.addCrew();
    const page = await app.open(resident, '/home', { serviceWorkers: 'block', locale: 'de-DE' });
    await shown(page, 'Türcode').waitFor();
    await provoke(page);
    await page.reload();
    await shown(page, 'In der App ist ein Problem aufgetreten').waitFor();
    await shown(page, DUTY_PHONE).waitFor();

    await page.unrouteAll();
    await page.evaluate(() => (sessionStorage.isMended = true));
    await Promise.all([page.waitForEvent('load'), shown(page, 'Neu laden').click()]);
    await shown(page, 'Türcode').waitFor();
  });
}

test('the web app has a manifest with its icons, and opens standalone', async () => {
  const page = await app.open(null);
  const { url, data, errors } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { display, start_url: start, icons } = JSON.parse(data);
  assert.deepEqual([errors, display, start], [[], 'standalone', '/app/']);
  const forApple = {
    src: await page.locator('link[rel=apple-touch-icon]').getAttribute('href'),
    sizes: '180x180',
  };
  for (const { src, sizes } of [...icons, forApple]) {
    const { width, height } = await sharp(await (await fetch(new URL(src, url))).arrayBuffer()).metadata();
    assert.equal(`${width}x${height}`, sizes);
  }
});

test('Home invites a resident once, below the code, with the steps for an iPhone', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/home', IPHONE);
  await shown(page, INVITATION).click();
  await shown(page, 'In Safari, tap Share').waitFor();
  const [code, invitation] = [
    await button(page, 'Tap to reveal').boundingBox(),
    await shown(page, INVITATION).boundingBox(),
  ];
  assert.ok(invitation.y > code.y + code.height);
  await assertAccessible(page);

  await button(page, 'Don’t show again').click();
  await becomes(() => storedKeys(page, /^homeScreen/), ['homeScreenAnswered']);
  await page.reload();
  await revealCode(page);
  await becomes(() => page.getByText(INVITATION).count(), 0);
});

test('on Android the steps give way to the browser’s own prompt, where it has one', async () => {
  const { resident } = await app.addCrew();
  const page = await app.open(resident, '/home');
  await shown(page, INVITATION).click();
  await shown(page, 'Open the browser’s menu').waitFor();
  await page.evaluate(() => {
    const prompt = () => (window.wasPrompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await becomes(() => page.evaluate(() => window.wasPrompted), true);
  await becomes(() => page.getByText(INVITATION).count(), 0);
});
