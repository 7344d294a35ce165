// Remakes assets/fonts from Inter's own OTF files: node frontend/scripts/subset-inter.js FOLDER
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

const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

async function subsetInter(folder) {
  for (const weight of WEIGHTS) {
    const font = await readFile(path.join(folder, `Inter-${weight}.otf`));
    for (const [extension, targetFormat] of Object.entries(FORMATS)) {
      const subset = await subsetFont(font, characters, { targetFormat, keepFeatures: ['kern', 'tnum'] });
      await writeFile(path.join(__dirname, `../assets/fonts/Inter-${weight}.${extension}`), subset);
    }
  }
}

subsetInter(process.argv[2]);
