import { defineTour, SAMPLE_SCHEDULES } from './defineTour';

defineTour('schedules', async (simulator, capture) => {
  await simulator.openHome();
  await simulator.press('tab', 'automation.tab');
  await capture('1-empty');
  await simulator.press('button', 'automation.schedules.add');
  await capture('2-editor');
  await simulator.press('button', 'automation.editor.startTime');
  await capture('3-time-picker');
  await simulator.callPhone('setLocale', { uses24HourClock: false });
  await simulator.press('button', 'automation.editor.useKeyboard');
  await capture('4-time-input');
  await simulator.press('button', 'common.cancel');
  for (let index = 0; index < 5; index++)
    await simulator.app.getByRole('checkbox').nth(index).click();
  await capture('5-no-days');
  await simulator.app.getByRole('checkbox').first().click();
  await simulator.press('button', 'common.save');
  await simulator.callPhone('setPermissions', {});
  await capture('6-hints');
  await simulator.callPhone('setLocale', { uses24HourClock: true });
  await simulator.callPhone('setPermissions', { exactAlarm: true, unrestrictedBattery: true });
  await simulator.commitSettings({ schedules: SAMPLE_SCHEDULES });
  await capture('7-list');
  await simulator.commitSettings({ automation: { isTiltEnabled: true, autoOffMinutes: 45 } });
  await simulator.page.waitForTimeout(300);
  await simulator.callPhone('setInclination', 78);
  await capture('8-triggers', { isScrolled: true });
});

defineTour('apps', async (simulator, capture) => {
  await simulator.openHome();
  await simulator.callPhone('setPermissions', { unrestrictedBattery: true });
  await simulator.press('tab', 'automation.tab');
  await simulator.press('switch', 'automation.perApp.title');
  await capture('1-usage-access');
  await simulator.configureService('installedApps', { behavior: 'hang' });
  await simulator.press('button', 'common.openSettings');
  await simulator.callPhone('setPermissions', { usageAccess: true });
  await capture('2-loading');
  await simulator.press('button', 'common.back');
  await simulator.configureService('installedApps', { behavior: 'reject' });
  await simulator.press('button', 'automation.picker.chosenPackageNames.title');
  await capture('3-failed');
  await simulator.configureService('installedApps', { behavior: 'resolve' });
  await simulator.press('button', 'common.tryAgain');
  await simulator.app.getByRole('checkbox', { name: 'Bank' }).click();
  await capture('4-chosen');
  await simulator.app.locator('input').fill('zebra');
  await capture('5-no-match');
  await simulator.press('button', 'common.back');
  await simulator.press('button', 'automation.picker.excludedPackageNames.title');
  await capture('6-excluded');
  await simulator.press('button', 'common.back');
  await capture('7-per-app-mode', { isScrolled: true });
});
