const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/client/$1',
  '^@shared/(.*)$': '<rootDir>/shared/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/.cache/'];

const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('unit', [
      '<rootDir>/{shared,client,server}/**/*.test.ts',
      '<rootDir>/test/{assets,flows,simulation}/**/*.test.ts',
    ]),
    inNode('native', ['<rootDir>/test/native/**/*.test.ts']),
    inNode('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    inNode('functions', ['<rootDir>/test/functions/**/*.test.ts']),
  ],
};
