// Far from Tokyo, and with daylight saving, so that any use of the device's zone shows.
process.env.TZ = 'America/Los_Angeles';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [onlyNativePackages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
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
  testTimeout: 90_000,
  // The query cache's five-minute clean-up timers would hold the process open.
  forceExit: true,
};
