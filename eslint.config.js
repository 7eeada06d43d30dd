import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['rifqa-mobile/{App,index}.js', 'rifqa-mobile/{src,dev,test}/**/*.js'];
// Each layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'features', 'components', 'services', 'constants'].map(
  (layer) => `rifqa-mobile/src/${layer}`,
);
const TOOLING_DIRECTORIES = [
  'dev',
  'e2e',
  'bench',
  'rifqa-api/test',
  'rifqa-mobile/dev',
  'rifqa-mobile/test',
];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: 'rifqa-core/src', from: ['rifqa-api', 'rifqa-mobile', ...TOOLING_DIRECTORIES] },
  {
    target: ['rifqa-api/src', 'rifqa-api/index.js'],
    from: ['rifqa-mobile', ...TOOLING_DIRECTORIES],
  },
  {
    target: ['rifqa-mobile/src', 'rifqa-mobile/App.js'],
    from: ['rifqa-api', ...TOOLING_DIRECTORIES],
  },
  {
    target: ['config', 'middleware', 'utils'].map((layer) => `rifqa-api/src/${layer}`),
    from: 'rifqa-api/src/features',
  },
];

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/dist-native',
    '**/.expo',
    'rifqa-mobile/{android,ios}',
    'test-results',
  ]),
  js.configs.recommended,
  {
    ignores: APP_FILES,
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
  },
  {
    files: APP_FILES,
    extends: [expoConfig],
    rules: {
      // The resolver does not read package.json `exports`. Metro fails on an unresolved import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: 'Use a ternary: a leaked 0 or "" outside <Text> crashes on a phone.',
        },
      ],
    },
  },
  {
    files: ['rifqa-mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
]);
