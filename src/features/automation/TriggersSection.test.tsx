import { screen } from '@testing-library/react-native';

import {
  dragSlider,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';
import { CHAT_ONLY_AUTOMATION } from '../../../dev/testing/sampleSettings';

const renderAutomation = (automation = {}) =>
  renderOnboardedApp({ settings: { automation } }, '/automation');

test.each([
  [0, 1],
  [1, 240],
])('sets auto-off at track fraction %d to %d min', async (fraction, expectedMinutes) => {
  const phone = await renderAutomation();
  await pressControl('switch', /Auto-off/);
  await dragSlider('Turns off after', fraction);
  expect(phone.getSettings().automation.autoOffMinutes).toBe(expectedMinutes);
});

test.each([
  ['Off with the screen', 'turnsOffWithScreen'],
  ['On with the screen', 'turnsOnWithScreen'],
])('stores the switch "%s"', async (name, field) => {
  const phone = await renderAutomation();
  await pressControl('switch', name);
  expect(phone.getSettings().automation[field]).toBe(true);
});

test('marks schedules and the screen-on switch as ignored in per-app mode', async () => {
  await renderAutomation(CHAT_ONLY_AUTOMATION);
  expect(screen.getAllByText(/^Ignored while/)).toHaveLength(2);
});

describe('the tilt gauge', () => {
  test('shows a tilt past the threshold while the filter is off', async () => {
    const phone = await renderAutomation({ isTiltEnabled: true });
    await runInAct(() => phone.setInclination(phone.services.overlay.inclinationDegrees + 35));
    expect(screen.getByText('35°')).toBeOnTheScreen();
    expect(screen.getByText('Far enough to hide')).toBeOnTheScreen();
  });

  test('releases the sensor when the tab loses focus', async () => {
    const phone = await renderAutomation({ isTiltEnabled: true });
    await pressControl('tab', 'Home');
    expect(phone.getNativeState().monitors.isTiltMonitored).toBe(false);
  });

  test('is replaced by an explanation on a phone without the sensor', async () => {
    const phone = await renderAutomation();
    await runInAct(() => phone.setDeviceState({ hasTiltSensor: false }));
    expect(screen.getByText('This phone has no tilt sensor')).toBeOnTheScreen();
  });
});
