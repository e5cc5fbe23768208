const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'firestore-tests/**', 'jest.setup.js'];
const DEV_FILES = ['dev/**', 'playwright.config.ts', ...TEST_FILES];

const DEV_IMPORTS = {
  regex: '(^|/)dev(/|$)|^uprights-dev',
  message: 'Production code must not import dev/. The dev entry passes stand-ins as services.',
};
const PLATFORM_IMPORTS = {
  regex:
    '^(react|@react|expo|@expo|firebase|@firebase|zustand|node:)|/(services|state|repositories|screens|components|hooks|navigation)/',
  message: 'domain/, engine/, schemas/ and utils/ are pure TypeScript and import only each other.',
};

const SCREEN_DIRECTORIES = readdirSync(`${__dirname}/screens`);
const INTERFACE_DIRECTORIES = ['./screens', './components', './hooks', './navigation'];

/** Files in `target` must not import from `from`. */
const IMPORT_ZONES = [
  { target: '.', from: './dev', message: DEV_IMPORTS.message },
  { target: './utils', from: ['./domain', './engine', './schemas'] },
  { target: ['./domain', './schemas'], from: './engine' },
  { target: ['./repositories', './services'], from: './state' },
  { target: ['./repositories', './services', './state'], from: INTERFACE_DIRECTORIES },
  { target: ['./components', './hooks'], from: './screens' },
  ...SCREEN_DIRECTORIES.map((directory) => ({
    target: `./screens/${directory}`,
    from: './screens',
    except: [`./${directory}`],
    message: 'A part that two screens use belongs in components/ or hooks/.',
  })),
];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'functions/lib/', 'reports/', '**/android/', '**/ios/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['click', 'dblclick', 'tap', 'check', 'uncheck', 'setChecked'].map((property) => ({
          property,
          message: 'Use tapControl: the app ignores a tap that follows another too quickly.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    ignores: DEV_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      // Unlike the rule above, this one also covers require() and import().
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['domain/**', 'engine/**', 'schemas/**', 'utils/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PLATFORM_IMPORTS] }] },
  },
]);
