const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

const forbidImports = (target, sources) => ({ target, from: sources.map((source) => `./src/${source}`) });

module.exports = [
  { ignores: ['**/dist/', '.cache/', '.data/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-control-regex': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every dependency, which is slow, and Metro reports a missing export anyway.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'] },
        { name: '@expo/vector-icons' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
            forbidImports('./src/screens', ['sync', 'api']),
            forbidImports('./src/components', ['screens', 'sync', 'api']),
            forbidImports('./src/hooks', ['screens', 'components']),
            forbidImports('./src/sync', ['screens', 'components', 'hooks', 'redux']),
            forbidImports('./src/api', ['screens', 'components', 'hooks', 'redux', 'sync']),
            forbidImports('./src/lib', ['screens', 'components', 'hooks', 'redux', 'sync', 'api']),
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'faults/**', 'plugins/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['server/**'], languageOptions: { sourceType: 'script', globals: globals.browser } },
  { files: TEST_FILES, ...jest.configs['flat/recommended'] },
];
