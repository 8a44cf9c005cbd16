const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory may import only from the layers listed after its own. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['db', 'api'],
  ['lib', 'schemas', 'constants'],
];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'server', 'test'];

const toPaths = (names) => names.map((name) => `./${name}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths([...LAYERS.slice(0, index).flat(), 'adapters', ...TOOLING_DIRECTORIES]),
  })),
  { target: toPaths(['adapters', 'index.js', 'AppRoot.jsx']), from: toPaths(TOOLING_DIRECTORIES) },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**', 'server/**'],
    languageOptions: { globals: globals.node },
  },
]);
