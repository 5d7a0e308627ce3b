const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'mobile/android', 'test-results']),
  expoConfig,
  {
    settings: {
      // Workspace names are symlinks; import/no-cycle needs their real paths.
      'import/resolver': {node: {preserveSymlinks: false}},
    },
    rules: {
      curly: 'error',
      'import/no-cycle': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{common,server,mobile}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)(/|$)',
              message: 'Production source must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
]);
