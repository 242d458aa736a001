const js = require('@eslint/js');
const prettierConfig = require('eslint-config-prettier');
const i18next = require('eslint-plugin-i18next');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEV = {
  regex: '^@(dev|test)/|(^|/)\\.\\.?/(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const FIREBASE = {
  regex: '^@?firebase(-admin|-functions)?(/|$)',
  message: 'In the app, only src/database/ and src/services/ import Firebase.',
};
const NATIVE = {
  group: ['@/services/native/*'],
  message: 'Only entry points import native adapters. Call useServices().',
};
const SERVER = { group: ['@functions/*'], message: 'Move shared code to domain/.' };
const APP = { regex: '^(@/|react|expo)', message: 'domain/ and functions/ have no app imports.' };
const SCREENS = { group: ['@/screens/*'], message: 'Only app/ imports screens.' };
const PRESENTATION = {
  group: ['@/components/*', '@/hooks/*', '@/contexts/*'],
  message: 'The data layer must not import components, hooks or contexts.',
};

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'ListFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const ROUTER_PUSH = {
  object: 'router',
  property: 'push',
  message: 'A double tap would open the screen twice. Use router.navigate.',
};

function restrictImports(files, patterns) {
  const cachedReads = {
    name: 'firebase/firestore',
    importNames: ['getDoc', 'getDocs'],
    message: 'Offline, these resolve from an empty cache. Use the *FromServer variants.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [cachedReads] }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/lib/', '**/.expo/', 'build/', 'ios/', 'android/']),
  js.configs.recommended,
  typescript.configs.strict,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Metro loads assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|txt)$'] }],
    },
  },
  {
    // Configuration files are CommonJS, and jest.mock factories cannot use import.
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: {
      globals: { require: false, module: false, process: false, __dirname: false },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{app,src,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES, ROUTER_PUSH],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*([lL]abel|[tT]itle|[mM]essage|[hH]int)', 'placeholder', 'description'],
          },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  restrictImports(['index.ts'], [DEV, SERVER]),
  restrictImports(['app/**'], [DEV, SERVER, FIREBASE, NATIVE]),
  restrictImports(['src/**'], [DEV, SERVER, FIREBASE, NATIVE, SCREENS]),
  restrictImports(['src/{database,services}/**'], [DEV, SERVER, NATIVE, SCREENS, PRESENTATION]),
  restrictImports(['src/services/native/**'], [DEV, SERVER, SCREENS]),
  restrictImports(['domain/**'], [DEV, SERVER, FIREBASE, APP]),
  restrictImports(['functions/src/**'], [DEV, APP]),
);
