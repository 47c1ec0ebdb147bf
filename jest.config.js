const UNTRANSPILED = [
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  '@gorhom',
  'p-retry',
  'p-timeout',
  'is-network-error',
  'nanoid',
];

// These need Babel: for Flow, for the platform's name, and to hoist mocks. esbuild compiles
// the rest many times faster, and the release test puts that through Babel too.
const NEEDS_BABEL =
  'node_modules/(@?react-native/|@?expo|jest-expo)|test/native/';

// Jest runs only the native screens. Everything else runs under `node --test` or Playwright.
function platform(name) {
  const { transformIgnorePatterns } = require('jest-expo/jest-preset');
  return {
    displayName: name,
    preset: `jest-expo/${name}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/.local/', '<rootDir>/dist/'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/nativeModules.ts',
    ],
    transform: {
      [`^(?!.*(${NEEDS_BABEL})).*\\.m?[jt]sx?$`]:
        '<rootDir>/test/native/compile.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`),
    ),
  };
}

module.exports = {
  // React Query keeps an answer for five minutes, on a timer.
  forceExit: true,
  // On a fresh clone, the first render also compiles React Native, beside the other stages.
  testTimeout: 600_000,
  projects: ['ios', 'android'].map(platform),
};
