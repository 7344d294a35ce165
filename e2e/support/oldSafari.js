// What the oldest supported Safari lacks, by MDN's compatibility data.
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { parse } from 'acorn';
import { simple as walk } from 'acorn-walk';
import { WEB_BUILD } from '../../backend/src/http/webApp.js';

const OLDEST = 15.4;
// Methods whose name alone gives them away. The test that removes features covers the others.
const NEW_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'isWellFormed',
  'toWellFormed',
  'checkVisibility',
];

const require = createRequire(import.meta.url);
const { api, javascript } = require('@mdn/browser-compat-data');

const isLacked = ({ __compat }) =>
  __compat &&
  ![__compat.support.safari_ios]
    .flat()
    .some(({ version_added: since }) => since && parseFloat(since.replace('≤', '')) <= OLDEST);

/** Such as `OffscreenCanvas` and `Array.toSorted`. */
export const lackedByOldSafari = Object.entries({ ...api, ...javascript.builtins }).flatMap(
  ([owner, feature]) =>
    isLacked(feature)
      ? [owner]
      : Object.keys(feature)
          .filter(
            (member) =>
              isLacked(feature[member]) && !(member.endsWith('_static') && feature[member.slice(0, -7)]),
          )
          .map((member) => `${owner}.${member.replace(/_static$/, '')}`),
);

/** The syntax, constructors and functions in the built scripts that this Safari lacks. */
export async function tooNewInBuild() {
  const lacked = new Set(lackedByOldSafari);
  const found = new Set();
  const note = (name) => lacked.has(name) && found.add(name);

  for (const file of await readdir(WEB_BUILD, { recursive: true })) {
    if (!file.endsWith('.js')) continue;
    walk(parse(await readFile(WEB_BUILD + file, 'utf8'), { ecmaVersion: 2022 }), {
      StaticBlock: () => found.add('static block'),
      Literal: ({ raw }) => /\(\?<[=!]/.test(raw) && found.add(`lookbehind in ${raw}`),
      NewExpression: ({ callee }) => note(callee.name),
      CallExpression: ({ callee }) => note(callee.name) || note(`Window.${callee.name}`),
      MemberExpression({ object, property }) {
        note(`${object.name}.${property.name}`);
        if (NEW_METHODS.includes(property.name)) found.add(property.name);
      },
    });
  }
  return [...found].sort();
}
