// What a resident does in a browser, over WebDriver. Every step waits for its element.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { By, Key, until } from 'selenium-webdriver';
import { picture } from '../../backend/tests/support/pictures.js';
import { eventually, readUntil } from '../../backend/tests/support/waiting.js';
import { startGateway } from '../support/gateway.js';

const CONTROLS = ':is(button, a, [role=button], [role=radio]):not([aria-disabled=true], [aria-busy=true])';
// The page rendered again between finding an element and using it.
const OVERTAKEN = ['StaleElementReferenceError', 'ElementClickInterceptedError'];

async function retrying(step) {
  const [{ value, reason }] = await readUntil(
    () => Promise.allSettled([step()]),
    ([outcome]) => !OVERTAKEN.includes(outcome.reason?.name),
  );
  if (reason) throw reason;
  return value;
}

/** Runs in the page. Covered screens stay in it, so only what is on top counts. */
function findOnTop(selector, name) {
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const found = [...top.querySelectorAll(selector)].findLast(
    (element) =>
      !element.closest('[aria-hidden=true], #failure') &&
      (element.getAttribute('aria-label') ?? element.textContent).replace(/\p{Co}/gu, '').trim() === name,
  );
  found?.scrollIntoView({ block: 'center' });
  return found;
}

/** A browser with a profile and a connection of its own, for the length of the test `t`. */
export async function openPhone(t, engine, server, options) {
  const folder = await mkdtemp(path.join(tmpdir(), 'housing-profile-'));
  const connection = await startGateway(server.url);
  let driver;
  t.after(async () => {
    connection.close();
    await driver?.quit();
    await rm(folder, { recursive: true, maxRetries: 5 });
  });
  driver = await engine.launch({ folder, ...options });

  const evaluate = (script, ...args) => driver.executeScript(script, ...args);
  const visit = (address) => driver.get(connection.url + address);

  async function find(selector, name) {
    const element = await readUntil(() => retrying(() => evaluate(findOnTop, selector, name)), Boolean);
    if (element) return element;
    throw new Error(
      `"${name}" never appeared. The page shows:\n${await evaluate(() => document.body.innerText)}`,
    );
  }

  /** Tells whether it hit: a banner that appears meanwhile moves the control from under the pointer. */
  async function click(name) {
    const control = await find(CONTROLS, name);
    await evaluate((element) => {
      window.wasHit = false;
      element.addEventListener('click', () => (window.wasHit = true));
    }, control);
    await control.click();
    return evaluate(() => window.wasHit);
  }

  const press = (name) => eventually(() => retrying(() => click(name)), `a click on "${name}"`);
  const type = (label, text) => retrying(async () => (await find('input, textarea', label)).sendKeys(text));

  return {
    connection,
    evaluate,
    visit,
    press,
    type,
    sees: (name) => find('*', name),

    async signIn({ email }) {
      await visit('/');
      await type('E-mail', email + Key.ENTER);
      await find('input', 'Sign-in code');
      await type('Sign-in code', await server.codeFor(email));
      await find(CONTROLS, 'Tap to reveal');
    },

    async restart() {
      await driver.quit();
      driver = await engine.launch({ folder, ...options });
    },

    async choosePhoto(pictureOptions) {
      const file = path.join(folder, 'picked.jpg');
      await writeFile(file, await picture(pictureOptions));
      // WebDriver cannot answer the system's file dialog, so the picker's click is dropped and its input filled.
      await evaluate(() => {
        HTMLInputElement.prototype.dispatchEvent = () => true;
      });
      await press('Choose photo');
      await driver.wait(until.elementLocated(By.css('input[type=file]')), 30_000).sendKeys(file);
    },

    async drawIn(name) {
      const origin = await find('*', name);
      const at = (step) => ({ origin, x: step * 8 - 100, y: Math.round(25 * Math.sin(step)), duration: 20 });
      const stroke = driver.actions({ async: true }).move(at(0)).press();
      for (let step = 1; step < 25; step++) stroke.move(at(step));
      await stroke.release().perform();
    },
  };
}
