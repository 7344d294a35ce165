// Draws the icons of the phone app and the web app, the splash picture and the logo: node frontend/scripts/draw-icons.js
const path = require('node:path');
const sharp = require('sharp');

const GREEN = '#15803d';

// A house with a keyhole, on a 100 × 100 canvas.
const HOUSE =
  'M46.2 19.4a6 6 0 0 1 7.6 0l24 19.8a6 6 0 0 1 2.2 4.6V74a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6V43.8a6 6 0 0 1 2.2-4.6z';
const KEYHOLE = 'M46.2 57.1a8.5 8.5 0 1 1 7.6 0L56 68.5a1.3 1.3 0 0 1-1.3 1.5h-9.4a1.3 1.3 0 0 1-1.3-1.5z';

const mark = (scale) =>
  `<path fill="#fff" fill-rule="evenodd" d="${HOUSE}${KEYHOLE}"
     transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

const PICTURES = [
  { file: 'assets/icon.png', size: 1024, shapes: ground(0) + mark(0.95) },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'assets/adaptive-icon.png', size: 1024, shapes: mark(0.62) },
  { file: 'assets/mark.png', size: 512, shapes: mark(1.4) },
  { file: 'assets/logo.png', size: 192, shapes: ground(28) + mark(0.95) },
  { file: 'public/icons/192.png', size: 192, shapes: ground(28) + mark(0.95) },
  { file: 'public/icons/512.png', size: 512, shapes: ground(28) + mark(0.95) },
  { file: 'public/icons/maskable.png', size: 512, shapes: ground(0) + mark(0.8) },
  { file: 'public/icons/apple.png', size: 180, shapes: ground(0) + mark(0.95) },
];

for (const { file, size, shapes } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, '..', file));
}
