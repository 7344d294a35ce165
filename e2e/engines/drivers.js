// WebKit and Firefox behind their WebDriver servers. `launch({ folder })` starts a browser on that profile.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Builder } from 'selenium-webdriver';
import { findProgram, freePort } from '../../backend/tests/support/programs.js';
import { eventually } from '../../backend/tests/support/waiting.js';

const WEBKIT_HOST = fileURLToPath(new URL('webkitHost.js', import.meta.url));
const GECKODRIVER_HOME = path.join(
  process.env.XDG_CACHE_HOME ?? path.join(homedir(), '.cache'),
  'tenant-housing/geckodriver',
);

async function startDriver(program, environment) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(program, [`--port=${port}`], {
    stdio: 'ignore',
    env: { ...process.env, ...environment },
  });
  await eventually(() => fetch(`${url}/status`).catch(() => false), `${program} answers`);
  return {
    newSession: (capabilities) =>
      new Builder().disableEnvironmentOverrides().usingServer(url).withCapabilities(capabilities).build(),
    stop: () => server.kill(),
  };
}

/** Its `launch` also takes `isPrivate`, and `features` to switch on or off by WebKit's names for them. */
export async function startWebKit() {
  const advice = 'On Debian: apt-get install webkit2gtk-driver gir1.2-webkit2-4.1 gjs xvfb';
  const [program, gjs, xvfb] = ['WebKitWebDriver', 'gjs', 'Xvfb'].map((name) => findProgram(name, advice));
  const screen = spawn(xvfb, ['-displayfd', '1', '-noreset', '-screen', '0', '1280x1024x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const driver = await startDriver(program, {
    DISPLAY: `:${parseInt(display)}`,
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    NO_AT_BRIDGE: '1',
  });

  return {
    launch({ features, ...options }) {
      // Safari has the Storage API, and WebKitGTK leaves it off.
      const host = JSON.stringify({ ...options, features: { StorageAPI: true, ...features } });
      return driver.newSession({
        browserName: 'webkit',
        'webkitgtk:browserOptions': { binary: gjs, args: ['-m', WEBKIT_HOST, host] },
      });
    },
    stop() {
      driver.stop();
      screen.kill();
    },
  };
}

export async function startFirefox() {
  const binary = findProgram('firefox-esr', 'On Debian: apt-get install firefox-esr');
  const advice = `Install it: micromamba create -p ${GECKODRIVER_HOME} -c conda-forge geckodriver`;
  const driver = await startDriver(findProgram('geckodriver', advice, [path.join(GECKODRIVER_HOME, 'bin')]));
  const prefs = {
    'intl.accept_languages': 'en-GB',
    'media.navigator.streams.fake': true,
    'media.navigator.permission.disabled': true,
  };

  return {
    launch: ({ folder }) =>
      driver.newSession({
        browserName: 'firefox',
        'moz:firefoxOptions': {
          binary,
          prefs,
          args: ['-headless', '-width', '500', '-height', '930', '-profile', folder],
        },
      }),
    stop: driver.stop,
  };
}
