import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const FEATURES = 'server/src/features';

const featuresMeetThroughIndex = readdirSync(FEATURES)
  .filter((name) => !name.includes('.'))
  .map((name) => ({
    target: `${FEATURES}/!(${name})/**/!(*.test|tables).ts`,
    from: `${FEATURES}/${name}/**/!(index).ts`,
    message: "Import another feature through its index. Only tables.ts may import another's tables.ts.",
  }));

// The app has rules of its own, in mobile/eslint.config.js.
export default typescript.config(
  { ignores: ['mobile', 'dist', '.cache', '.data*', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: { console: 'readonly', process: 'readonly' } },
    settings: {
      'import/resolver': { typescript: {} },
      'import/extensions': ['.ts'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts'] },
    },
    rules: {
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: 'contract',
              from: ['server', 'mobile'],
              message: 'The contract depends on neither side.',
            },
            { target: 'server', from: 'mobile', message: 'The server and the app meet in the contract.' },
            {
              target: 'server/src/platform/**/!(*.test).ts',
              from: FEATURES,
              message: 'The platform knows no feature.',
            },
            ...featuresMeetThroughIndex,
          ],
        },
      ],
    },
  },
  {
    files: ['contract/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*'], message: 'The contract does no I/O.' }] },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
);
