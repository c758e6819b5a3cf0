const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Directories of `src/`, lowest first. A layer imports only from itself and the layers before it. */
const LAYERS = [
  'types',
  'styles',
  'journey',
  'formatting',
  'flyover',
  'rendering',
  'services',
  'stores',
  'components',
  'screens',
];

const layerZones = LAYERS.slice(0, -1).map((layer, layerIndex) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(layerIndex + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run one way: ${[...LAYERS].reverse().join(' → ')}.`,
}));

const developmentZone = {
  target: ['./src', './modules', './index.ts'],
  from: ['./dev', './test', './scripts'],
  message: 'The phone app must build without dev/, test/ and scripts/.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'dev/public', 'ios', 'android', 'coverage']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['src/{types,journey,formatting,flyover}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react($|-|/)|expo($|-|/)|@expo|@react-|@shopify/|@rnmapbox/)',
              message: 'This layer is pure: no React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
