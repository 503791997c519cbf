const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['react-redux', '@reduxjs', 'immer', '@notifee', '@bacons', '@gorhom'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test,dev,plugins,scripts}/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFiles: ['<rootDir>/test/setup/hermesIntl.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/hooks.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run transforms the whole app.
  testTimeout: 120_000,
  // A worker otherwise grows past 2 GB, and then needs longer to exit than Jest waits for it.
  workerIdleMemoryLimit: '512MB',
};
