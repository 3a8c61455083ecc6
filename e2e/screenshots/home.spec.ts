import { defineScreenshotTest, SAMPLE_PRESETS, SAMPLE_SCHEDULES } from './defineScreenshotTest';

defineScreenshotTest('onboarding', async (simulator, captureScreen) => {
  await captureScreen('1-permission');
  await simulator.press('button', 'common.restricted.link');
  await captureScreen('2-restricted-settings');
  await simulator.press('button', 'common.close');
  await simulator.press('button', 'onboarding.grant');
  await simulator.callPhone('setPermissions', { overlay: true });
  await captureScreen('3-power');
  await simulator.press('button', 'onboarding.next');
  await captureScreen('4-appearance');
  await simulator.press('button', 'appearance.calibration.title');
  await captureScreen('5-calibration');
});

defineScreenshotTest('home', async (simulator, captureScreen) => {
  await simulator.press('button', 'onboarding.skip');
  await captureScreen('1-permission-missing');
  await simulator.callPhone('setPermissions', { overlay: true });
  await captureScreen('2-off');
  await simulator.commitSettings({ strength: { percent: 45, isChosenByUser: true } });
  await simulator.press('button', 'home.powerButton.off');
  await simulator.callPhone('setPermissions', {});
  await captureScreen('3-notification-hint');
  await simulator.callPhone('setPermissions', { notifications: true, exactAlarm: true });
  await captureScreen('4-tile-offer');
  await simulator.press('button', 'common.notNow');
  await simulator.press('button', 'home.powerButton.on');
  await simulator.commitSettings({ presets: SAMPLE_PRESETS, schedules: SAMPLE_SCHEDULES });
  await captureScreen('5-on');
  await captureScreen('6-on-through-overlay', { isOverlayShown: true });
  await simulator.press('button', 'home.pause', { minutes: 5 });
  await simulator.callPhone('advanceTime', 80_000);
  await simulator.page.waitForTimeout(1000);
  await captureScreen('7-paused');
  await simulator.press('button', 'home.powerButton.paused');
  await simulator.commitSettings({
    strength: { percent: 95 },
    hints: { wasUsageAccessRevoked: true },
  });
  await captureScreen('8-usage-access-revoked');
  await simulator.commitSettings({
    strength: { percent: 30 },
    floatingButton: { isEnabled: true },
  });
  await simulator.callPhone('showApps', 'example.chat');
  await captureScreen('9-other-app', { isOverlayShown: true });
});
