// Remakes the app's and the server's fonts from Inter's own OTF files: node frontend/scripts/subset-inter.js FOLDER
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');

const WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold'];
const FORMATS = { otf: 'sfnt', woff2: 'woff2' };
// Latin with its first extension, Romanian's ș and ț, punctuation, the euro, two arrows and the minus.
const RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x2009, 0x203a],
  [0x20ac, 0x20ac],
  [0x2190, 0x2192],
  [0x2212, 0x2212],
];

// A PDF has no other font to fall back on, so it also gets the rest of Latin, Greek and Cyrillic.
const PDF_RANGES = [...RANGES, [0x180, 0x24f], [0x2b9, 0x36f], [0x370, 0x4ff], [0x1e00, 0x1eff]];
const PDF_WEIGHTS = ['Regular', 'SemiBold'];

const charactersOf = (ranges) =>
  ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
    )
    .join('');

async function subsetInter(folder) {
  for (const weight of WEIGHTS) {
    const font = await readFile(path.join(folder, `Inter-${weight}.otf`));
    const write = async (file, ranges, options) =>
      writeFile(path.join(__dirname, file), await subsetFont(font, charactersOf(ranges), options));

    for (const [extension, targetFormat] of Object.entries(FORMATS)) {
      await write(`../assets/fonts/Inter-${weight}.${extension}`, RANGES, {
        targetFormat,
        keepFeatures: ['kern', 'tnum', 'ss02'],
      });
    }
    if (PDF_WEIGHTS.includes(weight)) {
      await write(`../../backend/assets/fonts/Inter-${weight}.otf`, PDF_RANGES, {
        targetFormat: 'sfnt',
        keepFeatures: ['kern'],
      });
    }
  }
}

subsetInter(process.argv[2]);
