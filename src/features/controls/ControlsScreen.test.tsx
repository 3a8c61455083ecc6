import { screen } from '@testing-library/react-native';

import {
  dragSlider,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

const renderControls = (options) => renderOnboardedApp(options, '/controls');

test('shows the floating button at the chosen size and opacity', async () => {
  const phone = await renderControls();
  await pressControl('switch', /Show the button/);
  await dragSlider('Size', 1);
  await dragSlider('Opacity', 0);
  expect(phone.getNativeState().floatingButton).toMatchObject({ sizeDp: 96, alpha: 0.2 });
});

test('asks for overlay permission before it enables the floating button', async () => {
  const phone = await renderControls({ permissions: { overlay: false } });
  await pressControl('switch', /Show the button/);
  expect(phone.services.permissions.openedScreens).toEqual(['overlay']);
});

test('stores the notification step', async () => {
  const phone = await renderControls();
  await pressControl('radio', '20%');
  expect(phone.getSettings().controls.strengthStep).toBe(20);
});

test.each([
  ['Add the tile', 'quickSettingsTile'],
  ['Add the widget', 'widget'],
])('asks Android to place the control on "%s"', async (name, control) => {
  const phone = await renderControls();
  await pressControl('button', name);
  expect(phone.services.overlay.placementRequests).toEqual([control]);
});

test('shows the steps where Android cannot place the widget', async () => {
  const phone = await renderControls();
  phone.services.overlay.placementResult = 'unsupported';
  await pressControl('button', 'Add the widget');
  expect(screen.getByText('Tap Widgets.')).toBeOnTheScreen();
});

describe('full coverage', () => {
  async function enableFullCoverage() {
    const phone = await renderControls();
    await pressControl('switch', /Full coverage/);
    await pressControl('button', 'Agree and continue');
    await runInAct(() => phone.setDeviceState({ isAccessibilityServiceConnected: true }));
    return phone;
  }

  async function drawUnconfirmedStrength() {
    const phone = await enableFullCoverage();
    await pressControl('tab', 'Home');
    await pressControl('button', 'Turn the filter on');
    await dragSlider('Strength', 0.95);
    return phone;
  }

  test('opens no system screen before the user agrees', async () => {
    const phone = await renderControls();
    await pressControl('switch', /Full coverage/);
    expect(screen.getByText('It reads nothing')).toBeOnTheScreen();
    expect(phone.services.permissions.openedScreens).toEqual([]);
  });

  test('uses the accessibility overlay once the service connects', async () => {
    expect((await enableFullCoverage()).getNativeState().windowType).toBe('accessibility');
  });

  test('disables the service when it is switched off', async () => {
    const phone = await enableFullCoverage();
    await pressControl('switch', /Full coverage/);
    expect(phone.services.overlay.deviceState.isAccessibilityServiceConnected).toBe(false);
  });

  test('keeps a strength above 85 that the user can read through', async () => {
    const phone = await drawUnconfirmedStrength();
    await pressControl('button', 'Yes');
    await runInAct(() => phone.advanceTime(10_000));
    expect(phone.getSettings().strength.percent).toBe(95);
  });

  test('closes the unanswered question after 10 s and restores the strength', async () => {
    const phone = await drawUnconfirmedStrength();
    expect(screen.getByText('Can you still read this?')).toBeOnTheScreen();
    await runInAct(() => phone.advanceTime(10_000));
    expect(screen.queryByText('Can you still read this?')).toBeNull();
    expect(phone.getSettings().strength.percent).toBe(30);
  });
});
