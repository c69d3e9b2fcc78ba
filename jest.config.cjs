const { availableParallelism } = require('node:os');
const { entryFiles } = require('./src/tests/support/testFiles.cjs');

// Far from Tokyo, and with daylight saving, so that any use of the device's zone shows.
process.env.TZ = 'America/Los_Angeles';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [onlyNativePackages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: entryFiles(platform, { together: process.env.TOGETHER }),
    clearMocks: true,
    testEnvironment: '<rootDir>/src/tests/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/src/tests/support/setUp.ts'],
    transformIgnorePatterns: [
      onlyNativePackages.replace('(?!(', '(?!(@gluestack-ui|@shopify/flash-list|'),
      ...neverTransformed,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 240_000,
  // A test spends much of its time waiting for its worker's stand-in.
  maxWorkers: Math.min(6, availableParallelism()),
  // Node frees little of a finished file's modules, and a worker that ran them all would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
};
