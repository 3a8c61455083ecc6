import { defineScreenshotTest, SAMPLE_SCHEDULES } from './defineScreenshotTest';

defineScreenshotTest('schedules', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('tab', 'automation.tab');
  await captureScreen('1-empty');
  await simulator.press('button', 'automation.schedules.add');
  await captureScreen('2-editor');
  await simulator.press('button', 'automation.editor.startTime');
  await captureScreen('3-time-picker');
  await simulator.callPhone('setLocale', { uses24HourClock: false });
  await simulator.press('button', 'automation.editor.useKeyboard');
  await captureScreen('4-time-input');
  await simulator.press('button', 'common.cancel');
  for (let index = 0; index < 5; index++)
    await simulator.app.getByRole('checkbox').nth(index).click();
  await captureScreen('5-no-days');
  await simulator.app.getByRole('checkbox').first().click();
  await simulator.press('button', 'common.save');
  await simulator.callPhone('setPermissions', {});
  await captureScreen('6-hints');
  await simulator.callPhone('setLocale', { uses24HourClock: true });
  await simulator.callPhone('setPermissions', { exactAlarm: true, unrestrictedBattery: true });
  await simulator.commitSettings({ schedules: SAMPLE_SCHEDULES });
  await captureScreen('7-list');
  await simulator.commitSettings({ automation: { isTiltEnabled: true, autoOffMinutes: 45 } });
  await simulator.page.waitForTimeout(300);
  await simulator.callPhone('setInclination', 78);
  await captureScreen('8-triggers', { isScrolled: true });
});

defineScreenshotTest('apps', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.callPhone('setPermissions', { unrestrictedBattery: true });
  await simulator.press('tab', 'automation.tab');
  await simulator.press('switch', 'automation.perApp.title');
  await captureScreen('1-usage-access');
  await simulator.configureService('installedApps', { behavior: 'hang' });
  await simulator.press('button', 'common.openSettings');
  await simulator.callPhone('setPermissions', { usageAccess: true });
  await captureScreen('2-loading');
  await simulator.press('button', 'common.back');
  await simulator.configureService('installedApps', { behavior: 'reject' });
  await simulator.press('button', 'automation.picker.chosenPackageNames.title');
  await captureScreen('3-failed');
  await simulator.configureService('installedApps', { behavior: 'resolve' });
  await simulator.press('button', 'common.tryAgain');
  await simulator.app.getByRole('checkbox', { name: 'Bank' }).click();
  await captureScreen('4-chosen');
  await simulator.app.locator('input').fill('zebra');
  await captureScreen('5-no-match');
  await simulator.press('button', 'common.back');
  await simulator.press('button', 'automation.picker.excludedPackageNames.title');
  await captureScreen('6-excluded');
  await simulator.press('button', 'common.back');
  await captureScreen('7-per-app-mode', { isScrolled: true });
});
