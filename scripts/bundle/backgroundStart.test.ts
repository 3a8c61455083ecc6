import path from 'node:path';

import { FakeOverlayService } from '../../dev/fakes/FakeOverlayService';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
/** An allowlist, so that a new screen, directory or library is rejected without being named. */
const BACKGROUND_MODULE_PATTERNS = [
  /^index\.tsx$/,
  /^modules\/privacy-overlay\/index\.ts$/,
  /^src\/(runtime|i18n|storage|services|domain)\//,
  /^node_modules\/(@babel\/runtime|@react-native\/[\w-]+|react|react-native)\//,
  /^node_modules\/expo(-asset|-constants|-file-system|-keep-awake|-modules-core)?\//,
  /^node_modules\/react-native-(localize|mmkv)\//,
  /^node_modules\/(invariant|whatwg-url-minimum)\//,
  /^node_modules\/(dequal|i18next|intl-pluralrules|luxon|nanoid|xstate|zod|zustand)\//,
];

// Only the Android side of each library is replaced. The entry and the adapters are the real ones.
const mockKotlin = new FakeOverlayService(() => {});
const mockNativeModule = {
  applyState: (json) => mockKotlin.applyState(JSON.parse(json)),
  getDeviceStateJson: () => JSON.stringify(mockKotlin.getDeviceState()),
  drainEventsJson: () => JSON.stringify(mockKotlin.drainEvents()),
  addListener: (_eventName, listener) => mockKotlin.subscribeToEvents(listener),
  getFirstWeekday: () => 1,
};
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => mockNativeModule,
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

let evaluatedPaths;

beforeAll(() => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  mockKotlin.deviceState.permissions.overlay = true;
  mockKotlin.enqueueEvent({ type: 'toggleRequested', isOn: true, source: 'quickSettingsTile' });
  const preloadedPaths = new Set(Object.keys(require.cache));

  jest.requireActual('../../index');

  evaluatedPaths = Object.keys(require.cache)
    .filter((modulePath) => !preloadedPaths.has(modulePath))
    .map((modulePath) => path.relative(PROJECT_ROOT, modulePath).replaceAll(path.sep, '/'));
});

it('turns the filter on for the tile tap that started the process', () => {
  expect(mockKotlin.state.overlay).not.toBeNull();
  expect(mockKotlin.state.lastEventSequence).toBe(1);
});

it('evaluates no screen, UI library, image picker or Sentry module', () => {
  const unexpectedPaths = evaluatedPaths.filter(
    (modulePath) => !BACKGROUND_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)),
  );

  expect(evaluatedPaths).toContain('src/runtime/startFilterRuntime.ts');
  expect(unexpectedPaths).toEqual([]);
});
