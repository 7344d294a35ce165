import assert from 'node:assert/strict';
import console from 'node:console';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, URL } from 'node:url';
import { Parser } from 'acorn';
import jsx from 'acorn-jsx';
import { LANGUAGES } from '../rules/limits.js';
import { createFormats } from '../text/formats.js';
import { statusText } from '../text/statuses.js';
import { createTranslator } from '../text/translator.js';

const root = fileURLToPath(new URL('../..', import.meta.url));
const PLURAL_FORMS = { pl: ['few', 'many', 'one', 'other'], ro: ['few', 'one', 'other'] };

const isPlural = (node) => 'one' in node && 'other' in node;

/** Each key with its text, or with its plural forms. */
const flatten = (node, path = []) =>
  typeof node === 'string' || isPlural(node)
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([name, child]) => flatten(child, [...path, name]));

const locales = {};
for (const language of LANGUAGES)
  locales[language] = (await import(`../locales/${language}/index.js`)).default;
const english = new Map(flatten(locales.en));
const keys = [...english.keys()];

const sourceFiles = ['backend/src', 'frontend/src', 'common/rules', 'common/text']
  .flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file)),
  )
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'));
const source = sourceFiles.join('\n');

const areas = Object.keys(locales.en).join('|');
const matches = (pattern) => [
  ...new Set([...source.matchAll(new RegExp(pattern, 'g'))].map(([, found]) => found)),
];
/** Whole keys, and groups such as a notice's, which has `.title` and `.body` below it. */
const written = matches(`'((?:${areas})\\.[\\w.]+)'`);
/** Keys with a variable part, as patterns. */
const composed = matches(`\`((?:${areas})\\.[\\w.]*\\$\\{[^\`]+)\``).map((template) => {
  const fixedParts = template.split(/\$\{[^}]+\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${fixedParts.join('\\w+')}(\\.|$)`);
});
const isBelow = (key, group) => key === group || key.startsWith(`${group}.`);

const placeholdersOf = (text) => [...new Set(JSON.stringify(text).match(/%\{\w+\}/g))].sort();

/** A language's pack, and the files beside it that load without it, such as the texts of a failed start. */
function allTextsOf(language) {
  const folder = join(root, 'common/locales', language);
  const apart = readdirSync(folder)
    .filter((file) => file.endsWith('.json') && !(basename(file, '.json') in locales[language]))
    .flatMap((file) => flatten(JSON.parse(readFileSync(join(folder, file))), [file]));
  return new Map([...flatten(locales[language]), ...apart]);
}

for (const language of LANGUAGES) {
  test(`${language} has every text, with the same placeholders and its own plural forms`, () => {
    const [texts, originals] = [language, 'en'].map(allTextsOf);
    assert.deepEqual([...texts.keys()].sort(), [...originals.keys()].sort());
    for (const [key, text] of texts) {
      const original = originals.get(key);
      assert.deepEqual([key, placeholdersOf(text)], [key, placeholdersOf(original)]);
      assert.equal(typeof text, typeof original, key);
      if (typeof text === 'string') assert.ok(text.trim(), key);
      else
        assert.deepEqual([key, Object.keys(text).sort()], [key, PLURAL_FORMS[language] ?? ['one', 'other']]);
    }
  });
}

test('every key that the code asks for has a text', () => {
  const askedFor = matches(`(?:\\bt\\(|notify\\([^;]*?text: )'((?:${areas})\\.[\\w.]+)'`);
  assert.deepEqual(
    askedFor.filter((asked) => !keys.some((key) => isBelow(key, asked))),
    [],
  );
  assert.deepEqual(
    composed.filter((pattern) => !keys.some((key) => pattern.test(key))),
    [],
  );
  const refusals = matches(`new Refusal\\(\\s*'(\\w+)'`).map((code) => `errors.${code}`);
  const problems = matches(`invalidField\\([^()]*,\\s*'(\\w+)'\\)`).map((code) => `problems.${code}`);
  assert.deepEqual(
    [...refusals, ...problems].filter((key) => !english.has(key)),
    [],
  );
});

function callsOfT(node, calls = []) {
  if (node.type === 'CallExpression' && (node.callee.property ?? node.callee).name === 't') calls.push(node);
  for (const child of Object.values(node)) if (child && typeof child === 'object') callsOfT(child, calls);
  return calls;
}

const literalsIn = (node) =>
  node.type === 'ConditionalExpression'
    ? [node.consequent, node.alternate].flatMap(literalsIn)
    : [node.value];

// Keys and params that are put together at run time are checked by the translator, in every other test.
test('every text that the code names gets the values that it names', () => {
  const parser = Parser.extend(jsx());
  const checks = sourceFiles
    .flatMap((code) => callsOfT(parser.parse(code, { ecmaVersion: 'latest', sourceType: 'module' })))
    .flatMap(({ arguments: [key, params = { properties: [] }] }) => {
      if (!params.properties?.every(({ type }) => type === 'Property')) return [];
      const given = ['%{operator}', ...params.properties.map((property) => `%{${property.key.name}}`)];
      return literalsIn(key)
        .filter((name) => english.has(name))
        .flatMap((name) => placeholdersOf(english.get(name)).map((needed) => ({ name, needed, given })));
    });
  assert.ok(checks.length > 100);
  assert.deepEqual(
    checks.filter(({ needed, given }) => !given.includes(needed)),
    [],
  );
});

test('a value that is missing is logged', (t) => {
  const log = t.mock.method(console, 'error', () => {});
  createTranslator('en', { line: 'Ended on %{end}.' })('line', { value: 'Monday' });
  assert.deepEqual(log.mock.calls[0].arguments, ['No value for %{end} in: Ended on %{end}.']);
});

test('soft hyphens are written as escapes, and no worded text holds one', () => {
  for (const file of readdirSync(join(root, 'common/locales'), { recursive: true })) {
    if (file.endsWith('.json'))
      assert.ok(!readFileSync(join(root, 'common/locales', file), 'utf8').includes('\u00ad'), file);
  }
  assert.equal(locales.de.mail.dutyPhone, 'Bereitschafts\u00adtelefon: %{phone}');
  assert.equal(
    createTranslator('de', locales.de)('mail.dutyPhone', { phone: '112' }),
    'Bereitschaftstelefon: 112',
  );
});

test('texts name the operator, or else the app', () => {
  const worded = (operatorName) => createTranslator('en', locales.en, operatorName)('mail.invite.title');
  assert.deepEqual(['Kystbo', null].map(worded), [
    'You are invited to Kystbo',
    'You are invited to Tenant Housing',
  ]);
});

test('a centre button’s spoken name holds the word that it shows, so that voice control finds it', () => {
  for (const language of LANGUAGES) {
    const t = createTranslator(language, locales[language]);
    for (const name of Object.keys(locales.en.navigation.actions))
      assert.match(t(`navigation.actions.${name}`), new RegExp(t(`navigation.tabs.${name}`), 'i'));
  }
});

test('every text is used', () => {
  const isUsed = (key) =>
    written.some((group) => isBelow(key, group)) || composed.some((pattern) => pattern.test(key));
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});

test('Polish and Romanian plurals need no Intl.PluralRules', (t) => {
  t.mock.method(Intl, 'PluralRules', () => assert.fail('Hermes lacks Intl.PluralRules'));
  const forms = { one: 'one', few: 'few', many: 'many', other: 'other' };
  const formsFor = (language, counts) =>
    counts.map((count) => createTranslator(language, { forms })('forms', { count }));
  assert.deepEqual(formsFor('pl', [0, 1, 2, 5, 12, 22]), ['many', 'one', 'few', 'many', 'many', 'few']);
  assert.deepEqual(formsFor('ro', [0, 1, 2, 19, 20, 101]), ['few', 'one', 'few', 'few', 'other', 'few']);
});

test('a user’s text that looks like a placeholder stays text', () => {
  const t = createTranslator('en', { line: '%{name} wrote %{note}' });
  assert.equal(t('line', { name: '%{note} $&', note: 'this' }), '%{note} $& wrote this');
});

test('a sentence that ends in an abbreviated date has one full stop', () => {
  const t = createTranslator('da', { line: 'Forlænget til %{date}.' });
  assert.equal(t('line', { date: '8. jan.' }), 'Forlænget til 8. jan.');
  assert.equal(t('line', { date: '8. maj' }), 'Forlænget til 8. maj.');
});

test('Italian elides the article before the 1st, the 8th and the 11th', () => {
  const t = createTranslator('it', { line: 'Dal %{start} al %{end}, libera il %{date}.' });
  const line = (start, end, date) => t('line', createFormats('it', 'UTC').params({ start, end, date }));
  assert.equal(
    line('2027-01-08', '2027-01-11', '2027-02-01'),
    'Dall’8 gen 2027 all’11 gen 2027, libera l’1 feb 2027.',
  );
  assert.equal(
    line('2027-01-10', '2027-01-18', '2027-01-28'),
    'Dal 10 gen 2027 al 18 gen 2027, libera il 28 gen 2027.',
  );
});

test('a status agrees with what it is said of', () => {
  const said = (language, status, subjects) =>
    subjects.map((subject) => statusText(createTranslator(language, locales[language]), subject, status));
  assert.deepEqual(said('it', 'new', ['defect', 'request']), ['Nuovo', 'Nuova']);
  assert.deepEqual(said('it', 'withdrawn', ['move_out', 'extension']), ['Ritirato', 'Ritirata']);
  assert.deepEqual(said('pl', 'new', ['defect', 'request', 'extension']), ['Nowa', 'Nowe', 'Nowa']);
  assert.deepEqual(said('pl', 'cancelled', ['request', 'stay']), ['Anulowane', 'Anulowany']);
});
