const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The layers of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  constants: [],
  repositories: ['domain'],
  platform: ['domain', 'repositories', 'constants'],
  services: ['domain', 'repositories', 'platform', 'constants'],
  stores: ['domain'],
  hooks: ['domain', 'repositories', 'platform', 'services', 'stores', 'constants', 'navigation'],
  components: ['domain', 'platform', 'hooks', 'stores', 'constants', 'navigation'],
  screens: [
    'domain',
    'platform',
    'services',
    'hooks',
    'stores',
    'constants',
    'navigation',
    'components',
  ],
  navigation: ['domain', 'hooks', 'stores', 'constants', 'components', 'screens'],
};
const FRAMEWORK_FREE_LAYERS = ['domain', 'repositories', 'services'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'The app makes no network request.';

function createLayerConfig(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (otherLayer) => otherLayer !== layer && !ALLOWED_IMPORTS[layer].includes(otherLayer),
  );
  const patterns = [
    {
      group: forbiddenLayers.map((name) => `@/${name}/*`),
      message: `src/${layer} must not import this layer.`,
    },
    {
      group: ['../*', '@test/*'],
      message: 'Import a sibling with ./ or another directory of src with @/.',
    },
    { regex: '^(expo/fetch|expo-updates|expo-file-system/legacy)$', message: NETWORK_MESSAGE },
    {
      group: ['expo-notifications'],
      importNamePattern: 'PushToken|Topic',
      message: NETWORK_MESSAGE,
    },
    {
      regex: '^@expo/vector-icons$',
      message: 'Import @expo/vector-icons/Ionicons; the root adds 4 MB of fonts.',
    },
  ];
  if (FRAMEWORK_FREE_LAYERS.includes(layer)) {
    patterns.push({
      regex: '^@?(react|expo)',
      message: `src/${layer} must not depend on React or Expo.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // The type checker reports the same faults, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  Object.keys(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
        ...['crypto', 'Worker', 'WebAssembly', 'window', 'document', 'navigator'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'PluralRules',
          'ListFormat',
          'RelativeTimeFormat',
        ].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['fetch', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        {
          property: 'localeCompare',
          message: 'localeCompare is slow in Hermes; compare sort keys.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'JSXAttribute[name.name="className"] Literal[value=/(^| )(font-bold|font-semibold|italic)( |$)/]',
          message:
            'Android falls back to the system font; use font-serif-semibold or font-serif-italic.',
        },
      ],
    },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);
