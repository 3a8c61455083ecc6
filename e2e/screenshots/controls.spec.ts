import { defineScreenshotTest } from './defineScreenshotTest';

defineScreenshotTest('controls', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('tab', 'controls.tab');
  await captureScreen('1-top');
  await simulator.configureService('overlay', { placementResult: 'unsupported' });
  await simulator.press('button', 'controls.quickSettingsTile.stepsTitle');
  await captureScreen('2-tile-steps');
  await simulator.press('button', 'common.done');
  await simulator.press('button', 'controls.widget.stepsTitle');
  await captureScreen('3-widget-steps');
  await simulator.press('button', 'common.done');
  await simulator.press('switch', 'controls.accessibility.title');
  await captureScreen('4-consent');
  await simulator.press('button', 'controls.consent.agree');
  await simulator.callPhone('setDeviceState', { isAccessibilityServiceConnected: true });
  await simulator.page.waitForTimeout(300);
  await simulator.callPhone('tapToggleControl', 'widget');
  await simulator.commitSettings({ strength: { percent: 90 } });
  await captureScreen('5-confirmation');
  await captureScreen('6-confirmation-through-overlay', { isOverlayShown: true });
  await simulator.press('button', 'controls.confirmation.no');
  await simulator.callPhone('setDeviceState', { isAccessibilityServiceConnected: false });
  await captureScreen('7-service-lost', { isScrolled: true });
});

defineScreenshotTest('settings', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('button', 'settings.title');
  await captureScreen('1-top');
  await simulator.press('button', 'settings.language.title');
  await captureScreen('2-language');
  await simulator.press('button', 'common.cancel');
  await simulator.press('button', 'settings.safety.title');
  await captureScreen('3-safety-note');
  await simulator.press('button', 'common.back');
  await simulator.press('button', 'settings.reset.title');
  await captureScreen('4-reset');
  await simulator.press('button', 'common.cancel');
  await simulator.configureService('keyValueStore', { isFull: true });
  await simulator.press('switch', 'settings.privacy.crashReports');
  await captureScreen('5-save-failed', { isScrolled: true });
});

defineScreenshotTest('recovery', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.callPhone('tapToggleControl', 'widget');
  // React cannot render an object as text, so the Settings screen throws.
  await simulator.page.evaluate(() => (window.phone.services.appVersion = {}));
  await simulator.press('button', 'settings.title');
  await captureScreen('1-screen');
});
