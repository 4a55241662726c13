// The app formats dates in the phone's time zone, so the tests fix one.
process.env.TZ = 'Europe/Rome';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/mobile/$1' };

/** These packages ship only ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  'p-queue',
  'p-retry',
  'p-timeout',
  'quickselect',
  'rbush',
  'is-network-error',
  'fastify-type-provider-zod',
];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map(directory => `<rootDir>/__tests__/${directory}/**/*.test.ts`),
    transform: { '\\.[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createNodeProject('server', ['contract', 'server', 'dev']),
    createNodeProject('reference', ['reference']),
    createNodeProject('faults', ['faults']),
    {
      displayName: 'mobile',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{mobile,acceptance}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpMobileTests.ts'],
      moduleNameMapper,
    },
  ],
};
