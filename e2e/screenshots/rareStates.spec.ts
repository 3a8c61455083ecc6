import { createPreset } from '../../dev/testing/createPreset';
import { createSchedule } from '../../dev/testing/sampleSettings';
import { defineScreenshotTest } from './defineScreenshotTest';

defineScreenshotTest('limits', async (simulator, capture) => {
  await simulator.openHome();
  await simulator.commitSettings({
    presets: Array.from({ length: 200 }, (_, index) => createPreset(`Preset ${index + 1}`)),
    schedules: Array.from({ length: 50 }, (_, index) =>
      createSchedule(`01:${10 + index}`, '03:00'),
    ),
  });
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('tab', 'appearance.panel.coverage');
  await simulator.press('button', 'presets.saveAs');
  await capture('1-save-preset');
  await simulator.app.getByRole('textbox').fill('Train');
  await simulator.press('button', 'common.save');
  await capture('2-preset-limit');
  await simulator.press('button', 'common.cancel');
  await simulator.press('tab', 'automation.tab');
  await simulator.press('button', 'automation.schedules.add');
  await capture('3-schedule-limit');
});

defineScreenshotTest('exceptions', async (simulator, capture) => {
  await simulator.openHome();
  await simulator.callPhone('tapToggleControl', 'widget');
  await simulator.commitSettings({ strength: { percent: 0, isChosenByUser: true } });
  await capture('1-strength-zero');
  await simulator.callPhone('sendEvent', { type: 'failureOccurred', reason: 'service' });
  await capture('2-failure');
  await simulator.callPhone('tapToggleControl', 'widget');
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('button', 'appearance.showSimulation');
  await capture('3-overlay-withheld');
  await simulator.callPhone('setDeviceState', { hasTiltSensor: false });
  await simulator.commitSettings({ automation: { excludedPackageNames: ['example.camera'] } });
  await simulator.press('tab', 'automation.tab');
  await capture('4-no-usage-access-or-sensor', { isScrolled: true });
});
