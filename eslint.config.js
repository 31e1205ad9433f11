const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

const never = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });

const tooling = never('(^|/)(dev|test|bench)(/|$)', 'Nothing that ships may import tooling.');
const adapters = never('/adapters/', 'Only an entry point imports an adapter.');
const layers = (names, allowTypeImports) =>
  never(
    `^(@/|(\\.\\./)+)(${names})/`,
    'Imports run one way: screens, hooks, flows, stores, services, shared.',
    allowTypeImports,
  );

const restrict = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }],
  },
});

const UI = 'screens|navigation|components';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/']),
  expo,
  prettier,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|wasm)$'] }],
      // The compiler checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrict(['{client,modules}/**/*.{ts,tsx}']),
  restrict(['server/**/*.ts'], never('^@/', 'The server shares code only through shared/.')),
  restrict(['shared/**/*.ts'], never('^(@/|@modules/|react|expo|firebase)', 'shared/ stays pure.')),
  restrict(['client/services/**/*.ts'], layers(`${UI}|hooks|flows|stores`)),
  restrict(['client/stores/**/*.ts'], adapters, layers(`${UI}|hooks|flows`)),
  restrict(
    ['client/flows/**/*.ts'],
    adapters,
    layers(`${UI}|hooks`),
    never('^(react|expo|firebase)', 'A flow reaches the world only through its services.'),
  ),
  restrict(['client/hooks/**/*.ts'], adapters, layers(UI)),
  restrict(
    ['client/components/**/*.{ts,tsx}'],
    layers('screens|navigation|hooks|flows|stores|services'),
  ),
  restrict(['client/{screens,navigation}/**/*.{ts,tsx}'], layers('flows|stores|services', true)),
]);
