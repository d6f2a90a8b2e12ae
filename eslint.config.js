const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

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

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'createDownloadTask',
  'createUploadTask',
  'downloadFileAsync',
  'openURL',
  'prefetch',
  'sendBeacon',
  'upload',
];
const NETWORK_IMPORTS = [
  { regex: '^(expo/fetch|expo-updates|expo-web-browser|react-native-webview)' },
  // A deep import would evade the rules on import names below.
  { regex: '^(expo-file-system|expo-linking|expo-notifications|react-native)/' },
  { regex: '^expo-file-system$', importNamePattern: '[Dd]ownload|[Uu]pload' },
  { regex: '^expo-linking$', importNames: ['openURL'] },
  { regex: '^expo-notifications$', importNamePattern: 'PushToken|Topic|ServerRegistration' },
  { regex: '^react-native$', importNames: ['Networking'] },
];
/** Matches a remote URL, which an image would load. An XML namespace is never requested. */
const REMOTE_URL_PATTERN = /^(http|ws)s?:..(?!www\.w3\.org|schemas\.)/;

const RESTRICTED_IMPORTS = [
  ...NETWORK_IMPORTS.map((pattern) => ({ ...pattern, message: NETWORK_MESSAGE })),
  {
    group: ['../*', '@test/*'],
    message: 'Import a sibling with ./ or another directory of src with @/.',
  },
  {
    regex: '^@expo/vector-icons$',
    message: 'Import @expo/vector-icons/Ionicons; the root adds 4 MB of fonts.',
  },
];

function createLayerConfig(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (otherLayer) => otherLayer !== layer && !ALLOWED_IMPORTS[layer].includes(otherLayer),
  );
  const patterns = [
    {
      group: forbiddenLayers.map((name) => `@/${name}/*`),
      message: `src/${layer} must not import this layer.`,
    },
    ...RESTRICTED_IMPORTS,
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
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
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
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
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
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        {
          property: 'localeCompare',
          message: 'localeCompare is slow in Hermes; compare sort keys.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${REMOTE_URL_PATTERN}]`, message: NETWORK_MESSAGE },
        { selector: `TemplateElement[value.raw=${REMOTE_URL_PATTERN}]`, message: NETWORK_MESSAGE },
        {
          selector: 'ImportExpression[source.value=/^(expo|react-native)/]',
          message: `${NETWORK_MESSAGE} Use a static import, which lint can check.`,
        },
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
  Object.keys(ALLOWED_IMPORTS).map(createLayerConfig),
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);
