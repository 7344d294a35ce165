import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell has no browser interface to start for each device, and needs far less processor time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

// The browser logs these itself when a test goes offline or provokes a refusal.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to|fetching the script/;

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const LAPTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

function findChromium() {
  const { CHROMIUM, PATH } = process.env;
  const onPath = NAMES.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
  const found = (CHROMIUM ? [CHROMIUM] : onPath).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its full path.');
  return found;
}

const SWITCHES = ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'];

/** The headless shell grants its made-up camera to every page of a browser, or to none. */
export const launchBrowser = ({ grantsCamera } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: grantsCamera ? [...SWITCHES, '--use-fake-ui-for-media-stream'] : SWITCHES,
  });

/** A browser process that keeps its profile in `folder`, so that it can be closed and started again. */
export const launchWithProfile = (folder, device) =>
  chromium.launchPersistentContext(folder, { executablePath: findChromium(), args: SWITCHES, ...device });

/** Calls `onFault(text)` for each error in a page, each breach of its policy and each request beyond `origin`. */
export async function watchForFaults(context, origin, onFault) {
  context.on('weberror', (event) => onFault(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) onFault(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) onFault(`Request to another host: ${url}`);
  });
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      console.error(`Content security policy: ${violatedDirective} blocked ${blockedURI}`),
    ),
  );
}
