// The web app on the device: it starts whatever the network does, and takes up a new release.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request as forward } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { WEB_BUILD } from '../backend/src/http/webApp.js';
import { startServer } from '../backend/tests/support/server.js';
import { writeServiceWorker } from '../frontend/scripts/service-worker.js';
import { signInOn } from './support/app.js';
import { launchBrowser, PHONE } from './support/browser.js';
import { installed, storedOnDevice } from './support/device.js';
import { shown } from './support/finding.js';

/** The files that differ in a release whose page carries a mark. */
async function nextRelease(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'housing-release-'));
  t.after(() => rm(folder, { recursive: true }));
  await cp(WEB_BUILD, folder, { recursive: true });
  const page = (await readFile(path.join(folder, 'index.html'), 'utf8')).replace('<body', '<body data-next');
  await writeFile(path.join(folder, 'index.html'), page);
  writeServiceWorker(folder);
  return {
    '/app/': ['text/html', page],
    '/app/service-worker.js': ['text/javascript', await readFile(path.join(folder, 'service-worker.js'))],
  };
}

/** Stands between the browser and the server, to hang or to serve other files. */
async function startGateway(t, serverUrl) {
  const gateway = { isHanging: false, files: {} };
  const proxy = createServer((request, response) => {
    if (gateway.isHanging) return;
    const [type, content] = gateway.files[request.url] ?? [];
    if (type) return void response.writeHead(200, { 'content-type': type }).end(content);
    const { method, headers } = request;
    const onward = forward(serverUrl + request.url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward.on('error', () => response.destroy()));
  });
  proxy.on('upgrade', (request, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  return Object.assign(gateway, { url: `http://127.0.0.1:${proxy.address().port}` });
}

test('the app refetches on focus without a socket, takes up a new release, and starts on a hanging network', async (t) => {
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const server = await startServer();
  const gateway = await startGateway(t, server.url);
  t.after(server.stop);
  const { resident } = await server.addCrew();
  const page = await browser.newPage({ ...PHONE, locale: 'en-GB' });
  await page.goto(`${gateway.url}/app/settings`);
  await signInOn(page, resident.email, await server.codeFor(resident.email));
  await installed(page);

  const defect = await server.addDefect(resident);
  await server.staff.post(`/defects/${defect.id}/events`, { to: 'resolved' });
  await page.getByRole('button', { name: /^Outbox/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Updates, \d+ unread/ }).click();
  await shown(page, 'Defect: Resolved').waitFor();

  gateway.files = await nextRelease(t);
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
