const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULES =
  'fast-check|pure-rand|uuid|entities|@exodus/bytes|@iconify-icons|@shopify/flash-list';

module.exports = {
  // With a cold cache, a file's first test also waits for Babel to compile the whole app.
  testTimeout: 600_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ES_MODULES}|`),
    ),
  })),
};
