const untransformed =
  'node_modules/(?!(.*react-native|expo|@expo|standard-navigation|@shopify|mobx|@noble|@exodus|node-diff3|htmlparser2|dom|entities|uqr|yaml))';

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [, babelOptions] = transform[scripts];
  const babel = ['<rootDir>/src/testing/transformOnce.js', babelOptions];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': babel, [scripts]: babel },
    transformIgnorePatterns: [untransformed, 'ReactFabric-dev\\.js$'],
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
  // Every file loads React Native anew, and a worker does not get all of that memory back.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
};
