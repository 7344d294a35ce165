const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

const FONT =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const SOURCE = path.join(__dirname, '../src');
const CASE_KINDS = require.resolve('@tenant-housing/common/rules/caseKinds');
const QUOTED_WORD = /(?<=['"])[a-z\d-]+(?=['"])/g;

/** Writes to `folder` a font and a glyph map of each icon whose name stands in quotes in the app's source. */
async function subsetIcons(folder) {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) => /\.jsx?$/.test(file));
  const sources = await Promise.all(
    [...files, CASE_KINDS].map((file) => readFile(path.resolve(SOURCE, file), 'utf8')),
  );
  const words = new Set(sources.join('\n').match(QUOTED_WORD));
  const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)));
  const characters = String.fromCodePoint(...Object.values(used));
  const font = await subsetFont(await readFile(FONT), characters, {
    targetFormat: 'woff2',
    keepFeatures: [],
  });

  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'icons.json'), JSON.stringify(used));
  await writeFile(path.join(folder, 'icons.woff2'), font);
}

module.exports = { subsetIcons };
