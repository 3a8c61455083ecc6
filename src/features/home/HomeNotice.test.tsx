import { screen } from '@testing-library/react-native';

import { pressControl, renderOnboardedApp, runInAct } from '../../../dev/testing/renderApp';
import { CHAT_ONLY_AUTOMATION } from '../../../dev/testing/sampleSettings';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { selectHomeNotice } from './selectHomeNotice';

describe('without notification permission', () => {
  const options = { permissions: { notifications: false } };

  test('asks for it at the first turn-on only', async () => {
    const phone = await renderOnboardedApp(options);
    await pressControl('button', 'Turn the filter on');
    await pressControl('button', 'Turn the filter off');
    await pressControl('button', 'Turn the filter on');
    expect(phone.services.permissions.openedScreens).toEqual(['notifications']);
  });

  test('shows a hint once the filter has been on', async () => {
    await renderOnboardedApp(options);
    await pressControl('button', 'Turn the filter on');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

test('asks for no further permission from a user who enables no option', async () => {
  const phone = await renderOnboardedApp({
    permissions: {
      usageAccess: false,
      writeSettings: false,
      exactAlarm: false,
      unrestrictedBattery: false,
    },
  });
  await pressControl('button', 'Turn the filter on');
  for (const tab of ['Look', 'Automation', 'Controls']) await pressControl('tab', tab);
  expect(phone.services.permissions.openedScreens).toEqual([]);
});

describe('the offer of the tile', () => {
  const options = { settings: { hints: { isTileOfferDismissed: false } } };

  test('waits for the first turn-on', async () => {
    await renderOnboardedApp(options);
    expect(screen.queryByText('Switch it from anywhere')).toBeNull();
  });

  test('asks Android to place the tile', async () => {
    const phone = await renderOnboardedApp(options);
    await pressControl('button', 'Turn the filter on');
    await pressControl('button', 'Add');
    expect(phone.services.overlay.placementRequests).toEqual(['quickSettingsTile']);
  });

  test('is not repeated after the user declines Android’s dialog', async () => {
    const phone = await renderOnboardedApp(options);
    phone.services.overlay.placementResult = 'declined';
    await pressControl('button', 'Turn the filter on');
    await pressControl('button', 'Add');
    expect(screen.queryByText('Switch it from anywhere')).toBeNull();
  });
});

describe('the dark-mode offer', () => {
  function selectNotice(strength, tone) {
    const phone = new TestPhone({ settings: { strength } });
    return selectHomeNotice(phone.runtime.snapshotStore.getState(), tone);
  }

  test('shows in dark mode until the user has chosen a strength', () => {
    expect(selectNotice({ isChosenByUser: false }, 'dark')).toBe('darkModeOffer');
    expect(selectNotice({ isChosenByUser: true }, 'dark')).toBeNull();
  });

  test('does not show in light mode', () => {
    expect(selectNotice({ isChosenByUser: false }, 'light')).toBeNull();
  });
});

test('restores per-app mode when revoked usage access is granted from the notice', async () => {
  const phone = await renderOnboardedApp({ settings: { automation: CHAT_ONLY_AUTOMATION } });
  await runInAct(() => phone.setPermissions({ usageAccess: false }));
  await pressControl('button', 'Allow');
  await runInAct(() => phone.setPermissions({ usageAccess: true }));
  expect(phone.getSettings().automation.isPerAppEnabled).toBe(true);
});

test('says that full coverage has stopped when its service is not connected', async () => {
  await renderOnboardedApp({ settings: { controls: { isAccessibilityOverlayEnabled: true } } });
  expect(screen.getByText('Full coverage has stopped')).toBeOnTheScreen();
});
