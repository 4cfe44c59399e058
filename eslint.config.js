import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const UI_PACKAGES = {
  regex: '^(react|expo|@expo/|@react-|@tanstack/)',
  message: 'Node runs this code too: have the database, files, HTTP client and clock handed in.',
};
const SERVER = { regex: '(^|/)server/', message: 'The app reaches the server only over HTTP.' };
const ALL_ICONS = {
  regex: '^@expo/vector-icons(?!/MaterialCommunityIcons$)',
  message: 'Import @expo/vector-icons/MaterialCommunityIcons: each other set adds a whole font.',
};
const layers = (...names) => ({
  regex: `^\\.\\.?/(.*/)?(${names.join('|')})/`,
  message: 'Data runs one way: screen, hook, repository, service. Components take props.',
});
const ABOVE_SERVICES = layers('repositories', 'hooks', 'context', 'components', 'screens');

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const forbidInApp = (folder, ...patterns) =>
  forbid(`app/src/${folder}**`, SERVER, ALL_ICONS, ...patterns);

export default defineConfig([
  globalIgnores([
    'web/',
    'data/',
    'test-results/',
    'playwright-report/',
    '**/.cache/',
    'app/{android,ios,dist,generated,.expo}/',
  ]),
  js.configs.recommended,
  { files: ['app/**/*.{js,jsx,cjs}'], extends: [expo] },
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-warning-comments': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**/*.{js,jsx,cjs}'],
    rules: {
      // These parse every imported package, for most of the run's time, and misread CommonJS.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['app/src/**', 'rules/*.js'], languageOptions: { globals: globals.node } },
  {
    // Parts of these files run in the page.
    files: ['e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
    // Playwright reads a fixture's needs from its first parameter, so `{}` has a meaning.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },

  forbid('rules/*.js', {
    regex: '^(\\.\\./|node:|react|expo)',
    message: 'Rules run on both sides, so they import from neither.',
  }),
  forbid('server/**', { regex: '(^|/)app/src/|^@bmf/', message: 'Share code through #rules.' }),
  { files: ['server/test/**'], rules: { 'no-restricted-imports': 'off' } },
  forbidInApp(''),
  forbidInApp('screens/', layers('repositories', 'services')),
  forbidInApp('components/', layers('repositories', 'services', 'screens')),
  forbidInApp('hooks/', layers('screens', 'components')),
  forbidInApp('repositories/', layers('hooks', 'context', 'components', 'screens')),
  forbidInApp('services/', ABOVE_SERVICES),
  forbidInApp('services/{sync,api}/', ABOVE_SERVICES, UI_PACKAGES),
  prettier,
]);
