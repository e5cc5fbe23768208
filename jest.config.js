// The suffix of a test file selects its project; docs/development.md lists them.
const SPECIAL_SUFFIXES = '\\.(phone|emulator|storage|release)\\.test\\.ts$';
const modulePathIgnorePatterns = ['/\\.expo/', '<rootDir>/functions/lib/'];

/** Packages that publish only ES modules. */
const MODULE_PACKAGES = ['ml-levenberg-marquardt', 'is-any-array'];

/** Packages that publish untranspiled source. */
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'mediabunny',
  ...MODULE_PACKAGES,
];

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${MODULE_PACKAGES.join('|')})`],
    modulePathIgnorePatterns,
    ...options,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${SOURCE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', SPECIAL_SUFFIXES],
    }),
    createNodeProject('emulator', { testMatch: ['**/*.emulator.test.ts'] }),
    createNodeProject('storage', { testMatch: ['**/*.storage.test.ts'] }),
    createNodeProject('release', { testMatch: ['**/*.release.test.ts'] }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
