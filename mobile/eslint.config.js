const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only those before it. */
const LAYERS = [
  'config',
  'storage',
  'theme',
  'lib',
  'api',
  'auth',
  'socket',
  'ui',
  'notifications',
  'features',
];

const layersPointDown = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: ['app', ...LAYERS.slice(index + 1).map((above) => `src/${above}`)],
  message: `src/${layer} may import only: ${LAYERS.slice(0, index).join(', ')}.`,
}));

const featuresMeetThroughIndex = readdirSync(join(__dirname, 'src/features')).map((name) => ({
  target: ['app/**/*', `src/features/!(${name})/**/*`],
  from: `src/features/${name}/**/!(index).{ts,tsx}`,
  message: 'Import another feature through its index.',
}));

module.exports = defineConfig(
  { ignores: ['.expo', '.cache', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: {
      // TypeScript checks these, many times faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layersPointDown, ...featuresMeetThroughIndex] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind silently drops a function-valued style. Use Touchable.',
        },
      ],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@/api', message: 'Routes compose features and never fetch.' },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
