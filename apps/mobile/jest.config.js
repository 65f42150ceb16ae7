const untransformed =
  'node_modules/(?!(.*react-native|expo|@expo|standard-navigation|@shopify|mobx|@noble|@exodus|node-diff3|htmlparser2|dom|entities|uqr|yaml))';

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [untransformed],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The router's test library swaps in a mock that the reorderable list cannot run on.
      '^react-native-reanimated/mock$': 'react-native-reanimated',
    },
    setupFiles: ['<rootDir>/src/testing/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/bePatient.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
