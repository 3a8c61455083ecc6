const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer of src/ imports only from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'theme',
  'runtime',
  'i18n',
  'storage',
  'services',
  'domain',
];
const FEATURES = [
  'onboarding',
  'home',
  'appearance',
  'presets',
  'automation',
  'controls',
  'settings',
];
const DEVICE_LIBRARIES = [
  '@sentry/*',
  'expo-file-system',
  'react-native-image-crop-picker',
  'react-native-localize',
  'react-native-mmkv',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));
const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
}));
const deviceZones = [
  { target: 'src', from: ['dev', 'scripts', 'bench', 'e2e'] },
  {
    target: LAYERS.filter((layer) => layer !== 'services').map((layer) => `src/${layer}`),
    from: ['src/services/device', 'modules'],
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'max-params': ['error', 3],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...deviceZones] },
      ],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
  {
    // These layers run in the background, where there is no screen and JavaScript timers stop.
    files: ['src/{runtime,i18n,storage,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...DEVICE_LIBRARIES, 'react*', 'expo*'] }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, 'setTimeout', 'setInterval'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
