import { screen } from '@testing-library/react-native';

import { createPreset } from '../../../dev/testing/createPreset';
import { pressControl, renderOnboardedApp, runInAct } from '../../../dev/testing/renderApp';

const renderSettings = (options) => renderOnboardedApp(options, '/settings');

test('enables the crash reporter on opt-in', async () => {
  const phone = await renderSettings();
  await pressControl('switch', /Send crash reports/);
  expect(phone.services.crashReporter.isEnabled).toBe(true);
});

test('changes the language of the screens and of the tile', async () => {
  const phone = await renderSettings();
  await pressControl('button', /Language/);
  await pressControl('radio', 'Deutsch');
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  expect(phone.getToggleControl().statusText).toBe('Aus');
});

test('opens the screen of a missing permission', async () => {
  const phone = await renderSettings({ permissions: { usageAccess: false } });
  await pressControl('button', 'Allow: Usage access');
  expect(phone.services.permissions.openedScreens).toEqual(['usageAccess']);
});

test('says so when the phone has no screen for a permission', async () => {
  const phone = await renderSettings({ permissions: { usageAccess: false } });
  phone.services.permissions.requestPermission = () => Promise.reject(new Error('no activity'));
  await pressControl('button', 'Allow: Usage access');
  expect(screen.getByText(/no such settings screen/)).toBeOnTheScreen();
});

test('opens the safety note', async () => {
  await renderSettings();
  await pressControl('button', /Safety note/);
  expect(screen.getByText(/weaker than a privacy film/)).toBeOnTheScreen();
});

test('stores a change that failed to save on "Try again"', async () => {
  const phone = await renderSettings();
  const { keyValueStore } = phone.services;
  keyValueStore.isFull = true;
  await pressControl('switch', /Send crash reports/);
  keyValueStore.isFull = false;

  await pressControl('button', 'Try again');

  expect(JSON.parse(keyValueStore.getString('preferences')).isCrashReportingEnabled).toBe(true);
});

test('reports the failure again when "Try again" fails too', async () => {
  const phone = await renderSettings();
  phone.services.keyValueStore.isFull = true;
  await pressControl('switch', /Send crash reports/);

  await pressControl('button', 'Try again');

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

describe('"Reset all"', () => {
  const options = { settings: { presets: [createPreset('Train')] } };

  test('changes nothing when it is cancelled', async () => {
    const phone = await renderSettings(options);
    await pressControl('button', /Reset all/);
    await pressControl('button', 'Cancel');
    expect(phone.getSettings().presets).toHaveLength(1);
  });

  test('returns to onboarding with no data', async () => {
    const phone = await renderSettings(options);
    await pressControl('button', /Reset all/);
    await pressControl('button', 'Reset');
    expect(phone.getSettings().presets).toEqual([]);
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});

describe('after a screen throws', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  async function openBrokenScreen() {
    const phone = await renderOnboardedApp();
    await runInAct(() => phone.pressPowerButton(true));
    // React cannot render an object as text.
    phone.services.appVersion = {};
    await pressControl('button', 'Settings');
    return phone;
  }

  test('reports the error', async () => {
    expect((await openBrokenScreen()).services.crashReporter.errors).toHaveLength(1);
  });

  test('still lets the user turn the filter off', async () => {
    const phone = await openBrokenScreen();
    await pressControl('button', 'Turn off');
    expect(phone.getStatus()).toBe('off');
  });

  test('shows the app again on "Try again"', async () => {
    const phone = await openBrokenScreen();
    phone.services.appVersion = '1.0.0';
    await pressControl('button', 'Try again');
    expect(screen.queryByText('This screen stopped working')).toBeNull();
  });
});
