import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

/** Each layer may import the layers after it, and none before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((folder) => `${root}/${folder}`),
  }));

const backendLayers = oneWay('backend/src', [
  ['cli'],
  ['http', 'routes', 'scheduler', 'demo', 'backup'],
  ['workflows'],
  ['views'],
  ['services'],
  ['records'],
  ['events', 'exports', 'imports'],
  ['policies', 'mail', 'media'],
  ['database'],
]);

const DOMAINS = [
  'auth',
  'documents',
  'houseNotices',
  'locks',
  'moveOuts',
  'timeEntries',
  'failedMail.js',
  'installation.js',
  'messages.js',
  'cases',
  'people',
  'places',
  'checklists',
  'invites',
  'stays',
  'uploads.js',
  'photos.js',
];
const unranked = readdirSync(new URL('backend/src/services', import.meta.url)).filter(
  (domain) => !DOMAINS.includes(domain),
);
if (unranked.length > 0) throw new Error(`Give these a place in DOMAINS: ${unranked.join(', ')}`);

// One domain to a layer, so that no two can import each other.
const domainLayers = oneWay(
  'backend/src/services',
  DOMAINS.map((domain) => [domain]),
);

const appLayers = oneWay('frontend/src', [
  ['navigation'],
  ['features'],
  ['components', 'services'],
  ['outbox'],
  ['platform'],
]);

const notInHermes = 'Hermes, the engine on phones, lacks this.';
const hermesRules = {
  'no-restricted-globals': ['error', { name: 'crypto', message: notInHermes }],
  // With this option Hermes can write 00:30 as 24:30. Use `hourCycle`.
  'id-denylist': ['error', 'hour12'],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: notInHermes },
    { object: 'Object', property: 'groupBy', message: notInHermes },
    { object: 'Map', property: 'groupBy', message: notInHermes },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
      object: 'Intl',
      property,
      message: notInHermes,
    })),
  ],
};

const browserOnly = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'indexedDB',
  'location',
  'history',
].map((name) => ({ name, message: 'What differs on the web belongs in platform/, as a .web.js file.' }));

const writtenText = 'Texts belong in common/locales, in all six languages.';
const textProps = '/^(title|subtitle|label|hint|message|placeholder|aria-label|accessibilityLabel)$/';
const pageReads =
  '/^(count|isVisible|isDisabled|inputValue|getAttribute|textContent|allTextContents|title)$/';

export default defineConfig([
  globalIgnores([
    'frontend/dist',
    'frontend/generated',
    'frontend/.expo',
    'frontend/android',
    'frontend/ios',
    'test-results',
  ]),
  js.configs.recommended,
  {
    ignores: ['frontend/**'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: [...backendLayers, ...domainLayers] }],
    },
  },
  { ignores: ['frontend/**', 'common/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.object.name='assert'] CallExpression[callee.property.name=${pageReads}]`,
          message: 'A page renders a moment after it acts. Wait for the value with `becomes`.',
        },
      ],
    },
  },
  { files: ['common/**'], rules: hermesRules },
  {
    files: ['frontend/**/*.{js,jsx}'],
    extends: [expo],
    // The search for cycles would otherwise parse every imported package.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      ...hermesRules,
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: appLayers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The bundler already fails on what these would find.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['frontend/src/**/*.{js,jsx}'],
    ignores: ['**/*.web.{js,jsx}', '**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-globals': [...hermesRules['no-restricted-globals'], ...browserOnly],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: writtenText },
        {
          selector: `JSXAttribute[name.name=${textProps}] > Literal[value=/[A-Za-z]{2}/]`,
          message: writtenText,
        },
      ],
    },
  },
  {
    files: ['frontend/**/*.web.{js,jsx}', 'frontend/public/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } },
    rules: { 'no-restricted-globals': 'off' },
  },
  {
    files: [
      'frontend/**/*.test.{js,jsx}',
      'frontend/tests/**/*.{js,jsx,mjs}',
      'frontend/*.config.js',
      'frontend/scripts/**',
    ],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'no-restricted-globals': 'off', 'no-restricted-properties': 'off' },
  },
]);
