import { defineTour, SAMPLE_PRESETS, SAMPLE_SCHEDULES } from './defineTour';

defineTour('onboarding', async (simulator, capture) => {
  await capture('1-permission');
  await simulator.press('button', 'common.restricted.link');
  await capture('2-restricted-settings');
  await simulator.press('button', 'common.close');
  await simulator.press('button', 'onboarding.grant');
  await simulator.callPhone('setPermissions', { overlay: true });
  await capture('3-power');
  await simulator.press('button', 'onboarding.next');
  await capture('4-appearance');
  await simulator.press('button', 'appearance.calibration.title');
  await capture('5-calibration');
});

defineTour('home', async (simulator, capture) => {
  await simulator.press('button', 'onboarding.skip');
  await capture('1-permission-missing');
  await simulator.callPhone('setPermissions', { overlay: true });
  await capture('2-off');
  await simulator.commitSettings({ strength: { percent: 45, isChosenByUser: true } });
  await simulator.press('button', 'home.powerButton.off');
  await simulator.callPhone('setPermissions', {});
  await capture('3-notification-hint');
  await simulator.callPhone('setPermissions', { notifications: true, exactAlarm: true });
  await capture('4-tile-offer');
  await simulator.press('button', 'common.notNow');
  await simulator.press('button', 'home.powerButton.on');
  await simulator.commitSettings({ presets: SAMPLE_PRESETS, schedules: SAMPLE_SCHEDULES });
  await capture('5-on');
  await capture('6-on-through-overlay', { isOverlayShown: true });
  await simulator.press('button', 'home.pause', { minutes: 5 });
  await simulator.callPhone('advanceTime', 80_000);
  await simulator.page.waitForTimeout(1000);
  await capture('7-paused');
  await simulator.press('button', 'home.powerButton.paused');
  await simulator.commitSettings({
    strength: { percent: 95 },
    hints: { wasUsageAccessRevoked: true },
  });
  await capture('8-usage-access-revoked');
  await simulator.commitSettings({
    strength: { percent: 30 },
    floatingButton: { isEnabled: true },
  });
  await simulator.callPhone('showApps', 'example.chat');
  await capture('9-other-app', { isOverlayShown: true });
});
