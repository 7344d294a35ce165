// Photographs the demo for the README, into docs/pictures. Build the web app first.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LAPTOP, PHONE } from '../e2e/support/browser.js';
import { startDemo } from '../e2e/support/demo.js';
import { buttonWith, shown } from '../e2e/support/finding.js';
import { settled } from '../e2e/support/looking.js';

const FOLDER = fileURLToPath(new URL('../docs/pictures/', import.meta.url));
const SHARPNESS = 1.5;
const GAP = 36;

/** The screen with round corners, and an edge that shows on a light page as on a dark one. */
async function framed(page, radius) {
  await page.mouse.move(0, 0);
  await settled(page);
  const picture = sharp(await page.screenshot());
  const { width, height } = await picture.metadata();
  const outline = (paint) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${radius}" ${paint}/></svg>`,
    );
  return picture
    .composite([
      { input: outline('fill="#000"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#9ca3af" stroke-width="2"') },
    ])
    .png()
    .toBuffer();
}

const save = (picture, name) => picture.png({ palette: true, effort: 10 }).toFile(`${FOLDER}${name}.png`);

async function photograph(person, path, device, prepare) {
  const page = await demo.open(person, path, { ...device, deviceScaleFactor: SHARPNESS });
  await prepare(page);
  const picture = await framed(page, device.hasTouch ? 36 : 16);
  await page.context().close();
  return picture;
}

async function phones() {
  const screens = [
    await photograph('resident', '/home', PHONE, async (page) => {
      await shown(page, 'Request service').waitFor();
      await buttonWith(page, 'Tap to reveal').first().click();
      await page.getByRole('img', { name: /^Door code: / }).waitFor();
    }),
    await photograph('leaving', '/home', PHONE, async (page) => {
      await buttonWith(page, /^Fix 2 items/)
        .first()
        .click();
      await buttonWith(page, /Oven/).first().click();
      await shown(page, 'Compare').waitFor();
    }),
    await photograph('company', '/inbox', PHONE, (page) => shown(page, 'Needs my decision').waitFor()),
    await photograph('agnieszka', '/portfolio', { ...PHONE, locale: 'pl-PL', colorScheme: 'dark' }, (page) =>
      shown(page, 'Havnehuset').waitFor(),
    ),
  ];
  return sharp(screens, { join: { across: screens.length, shim: GAP, background: '#0000' } });
}

const demo = await startDemo();
try {
  await mkdir(FOLDER, { recursive: true });
  const timeline = await photograph('company', '/portfolio', LAPTOP, (page) =>
    shown(page, 'Piotr Nowak').waitFor(),
  );
  await save(sharp(timeline), 'portfolio');
  await save(await phones(), 'phones');
  const review = await photograph('company', '/inbox', LAPTOP, async (page) => {
    await buttonWith(page, /Marco Ricci/)
      .first()
      .click();
    await shown(page, 'Approve').waitFor();
  });
  await save(sharp(review), 'inbox');
} finally {
  await demo.stop();
}
