const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.ts', '**/*.test.tsx'];
const userInterfaceLayers = ['screens', 'navigation', 'components', 'hooks'];

function forbidImports(directories, message) {
  return { regex: `^(\\./|(\\.\\./)+)(src/)?(${directories.join('|')})(/|$)`, message };
}

const developmentImports = [
  forbidImports(['dev', 'test', 'e2e', 'bench'], 'Production code must work without dev/ and the tests.'),
  { regex: '\\.test$', message: 'Production code must not import a test file.' },
];

/** Forbids `layer` to import `upperLayers`. Imports point one way: screens, stores, services, api. */
function restrictLayer(layer, upperLayers) {
  const upperLayerImports = {
    regex: `^(\\.\\./)+(${upperLayers.join('|')})(/|$)`,
    message: `src/${layer} must not import ${upperLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [...developmentImports, upperLayerImports] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    'android/',
    'ios/',
    'src/api/generated/',
    'test-results/',
    '**/.expo/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      // TypeScript checks imports; these rules repeat its work by parsing every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro resolves assets through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|svg|ttf|wav|mp3|m4a|onnx|wasm)$'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use`, and requires a destructured first parameter.
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['src/**', 'modules/**', 'App.tsx', 'index.ts'],
    ignores: testFiles,
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns: developmentImports }] },
  },
  restrictLayer('stores', userInterfaceLayers),
  restrictLayer('services', [...userInterfaceLayers, 'stores']),
  restrictLayer('api', [...userInterfaceLayers, 'stores', 'services']),
]);
