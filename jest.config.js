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
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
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
