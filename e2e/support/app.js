import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { WEB_BUILD } from '../../backend/src/http/webApp.js';
import { startServer } from '../../backend/tests/support/server.js';
import { launchBrowser, PHONE, watchForFaults } from './browser.js';

const PATIENCE = 20_000;

/** Goes through the sign-in screen, in whatever language it shows. */
export async function signInOn(page, email, code) {
  const emailField = page.locator('input[autocomplete="email"]');
  await emailField.fill(email);
  await emailField.press('Enter');
  await page.locator('input[autocomplete="one-time-code"]').fill(code);
  await page.waitForURL((url) => url.pathname !== '/app/sign-in');
}

/** A browser for the server at `url`. `stop()` fails if a page had an error, broke its security policy or asked another host for something. */
export async function startBrowser(url) {
  assert.ok(existsSync(`${WEB_BUILD}index.html`), 'The web app is not built. Run: npm run build');
  const browser = await launchBrowser();
  const faults = [];
  let cameraBrowser;
  const browserFor = ({ permissions }) =>
    permissions?.includes('camera') ? (cameraBrowser ??= launchBrowser({ grantsCamera: true })) : browser;

  /** `device` holds Playwright's context options, such as `locale`, and `hasTestClock` for `page.clock`. */
  async function newDevice({ hasTestClock, ...device } = {}) {
    const context = await (
      await browserFor(device)
    ).newContext({
      ...PHONE,
      locale: 'en-GB',
      timezoneId: 'Europe/Copenhagen',
      baseURL: url,
      ...device,
    });
    context.setDefaultTimeout(PATIENCE);
    // A page that is already open would see the year 1970 for a moment.
    if (hasTestClock) await context.clock.install();
    await watchForFaults(context, url, (fault) => faults.push(fault));
    return context;
  }

  return {
    newDevice,
    /** A new device showing `path`. */
    async visit(path, device) {
      const page = await (await newDevice(device)).newPage();
      await page.goto(`/app${path}`);
      return page;
    },
    async stop() {
      await browser.close();
      await (await cameraBrowser)?.close();
      assert.deepEqual(faults, []);
    },
  };
}

/** The real server (all that `startServer` gives) and a browser to use it with. */
export async function startApp(serverOptions) {
  const server = await startServer(serverOptions);
  const browser = await startBrowser(server.url).catch(async (error) => {
    await server.stop();
    throw error;
  });

  /** A new device, showing `path` to `person` (anything with an `email`), or signed out with null. */
  async function open(person, path = '/', device = {}) {
    const page = await browser.visit(path, device);
    if (person) await signInOn(page, person.email, await server.codeFor(person.email));
    return page;
  }

  return { ...server, open, stop: () => browser.stop().finally(server.stop) };
}
