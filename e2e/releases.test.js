// The web app on the device: it starts whatever the network does, and takes up a new release.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { WEB_BUILD } from '../backend/src/http/webApp.js';
import { startServer } from '../backend/tests/support/server.js';
import { becomes } from '../backend/tests/support/waiting.js';
import { writeServiceWorker } from '../frontend/scripts/service-worker.js';
import { signInOn } from './support/app.js';
import { launchBrowser, PHONE } from './support/browser.js';
import { choosePhotos, installed, storedOnDevice } from './support/device.js';
import { button, shown } from './support/finding.js';
import { startGateway } from './support/gateway.js';
import { revealCode } from './support/home.js';

const HTML = { 'content-type': 'text/html' };
const SCRIPT = { 'content-type': 'text/javascript' };

/** The files that differ in a release whose page carries a mark. */
async function nextRelease(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'housing-release-'));
  t.after(() => rm(folder, { recursive: true }));
  await cp(WEB_BUILD, folder, { recursive: true });
  const page = (await readFile(path.join(folder, 'index.html'), 'utf8')).replace('<body', '<body data-next');
  await writeFile(path.join(folder, 'index.html'), page);
  writeServiceWorker(folder);
  return {
    '/app/': [200, HTML, page],
    '/app/service-worker.js': [
      200,
      { ...SCRIPT, 'service-worker-allowed': '/' },
      await readFile(path.join(folder, 'service-worker.js')),
    ],
  };
}

/** A resident at `path`, behind a gateway that begins with `replies`. */
async function openBehindGateway(t, path, replies) {
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const server = await startServer();
  const gateway = await startGateway(server.url);
  t.after(gateway.close);
  t.after(server.stop);
  Object.assign(gateway.replies, replies);
  const { resident } = await server.addCrew();
  const page = await browser.newPage({ ...PHONE, locale: 'en-GB' });
  await page.goto(gateway.url + path);
  await signInOn(page, resident.email, await server.codeFor(resident.email));
  return { server, gateway, resident, page };
}

test('the app refetches on focus without a socket, takes up a new release, and starts on a hanging network', async (t) => {
  const { server, gateway, resident, page } = await openBehindGateway(t, '/app/settings');
  await installed(page);

  const defect = await server.addDefect(resident);
  await server.staff.post(`/defects/${defect.id}/events`, { to: 'resolved' });
  await page.getByRole('button', { name: /^Outbox/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Updates, \d+ unread/ }).click();
  await shown(page, 'Defect: Resolved').waitFor();

  gateway.replies = await nextRelease(t);
  await page.reload();
  await page.getByRole('button', { name: 'Reload' }).click();
  await page.locator('body[data-next]').waitFor();

  gateway.isHanging = true;
  await page.reload();
  await shown(page, 'Defect: Resolved').waitFor();
  const cachedAddresses = (await storedOnDevice(page)).match(/http:\/\/127[^"]*/g);
  assert.deepEqual(
    cachedAddresses.filter((url) => !url.startsWith(`${gateway.url}/app/`)),
    [],
  );
});

/** Runs in the page, and leaves its one queued photo as 1.2.0 stored it. */
async function storePhotoAsFile() {
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const filesOf = async (name) =>
    (await result(indexedDB.open(name))).transaction('files', 'readwrite').objectStore('files');
  const contents = await filesOf('tenant-housing-photos-bytes');
  const [[name], [bytes]] = await Promise.all([contents.getAllKeys(), contents.getAll()].map(result));
  const file = new File([bytes], `${name}.jpg`, { type: 'image/jpeg' });
  await result((await filesOf('tenant-housing-photos')).put(file, name));
  await result((await filesOf('tenant-housing-photos-bytes')).clear());
}

test('a browser with the worker’s scope, the redirect and a queued photo of 1.2.0 comes through whole', async (t) => {
  const { gateway, resident, page } = await openBehindGateway(t, '/', {
    '/': [302, { location: '/app/', 'cache-control': 'max-age=31536000' }],
    '/app/service-worker.js': [200, SCRIPT, await readFile(`${WEB_BUILD}service-worker.js`)],
  });
  await page.evaluate(() => navigator.serviceWorker.register('/app/service-worker.js'));
  await installed(page);
  await revealCode(page);
  gateway.close();
  await page.goto(`${gateway.url}/app/report`);
  await choosePhotos(page, [{}]);
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();
  await page.getByRole('textbox').first().fill('The tap drips');
  await button(page, /^Send/).click();
  await button(page, /^Outbox: 1 waiting/).waitFor();
  await page.evaluate(storePhotoAsFile);

  gateway.replies = await nextRelease(t);
  await gateway.open();
  await page.reload();
  await becomes(async () => (await resident.get('/defects')).items[0]?.photoKeys.length, 1);
  const scopes = () =>
    page.evaluate(async () => {
      return (await navigator.serviceWorker.getRegistrations()).map(({ scope }) => new URL(scope).pathname);
    });
  await becomes(scopes, ['/']);

  gateway.isHanging = true;
  await page.goto(gateway.url);
  await page.locator('body[data-next]').waitFor();
  await revealCode(page);

  // Neither the worker nor the old redirect captures the next site on this port.
  gateway.close();
  Object.assign(gateway, { isHanging: false, replies: { '/': [200, HTML, 'Another project'] } });
  await gateway.open();
  assert.equal(await page.evaluate(async () => (await fetch('/')).text()), 'Another project');
  await page.goto(gateway.url);
  await shown(page, 'Another project').waitFor();
});
