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

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/wiring/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': '@swc/jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|react-navigation|expo|firebase)|standard-navigation|uuid)',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['<rootDir>/test/wiring/nativeSide.ts'],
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
    onPhone('ios'),
    onPhone('android'),
    inNode('bundles', ['<rootDir>/test/bundles/**/*.test.ts']),
    inNode('native', ['<rootDir>/test/native/**/*.test.ts']),
    inNode('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    inNode('functions', ['<rootDir>/test/functions/**/*.test.ts']),
  ],
};
