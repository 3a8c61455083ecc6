import { defineScreenshotTest, SAMPLE_PRESETS } from './defineScreenshotTest';

defineScreenshotTest('look', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('tab', 'appearance.tab');
  await captureScreen('1-patterns');
  await captureScreen('2-patterns-end', { isScrolled: true });
  await simulator.press('radio', 'patterns.coral');
  await captureScreen('3-live-preview', { isOverlayShown: true });
  await simulator.press('button', 'appearance.live.stop');
  await simulator.press('tab', 'appearance.panel.style');
  await simulator.press('radio', 'appearance.colorMode.mono');
  await simulator.commitSettings({ appearance: { angleDegrees: 45, patternId: 'cubes' } });
  await captureScreen('4-style');
  await simulator.press('switch', 'appearance.brightness.lock');
  await simulator.callPhone('setPermissions', {});
  await captureScreen('5-brightness-denied', { isScrolled: true });
  await simulator.callPhone('setPermissions', { writeSettings: true });
  await simulator.commitSettings({ appearance: { colorMode: 'warm' } });
  await captureScreen('6-brightness-locked', { isScrolled: true });
  await simulator.press('tab', 'appearance.panel.coverage');
  await simulator.press('radio', 'appearance.coverageArea.band');
  await captureScreen('7-band');
  await simulator.press('radio', 'appearance.coverageArea.clearRegion');
  await captureScreen('8-clear-region', { isScrolled: true });
});

defineScreenshotTest('pattern', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('button', 'appearance.fromPicture');
  await captureScreen('1-editor');
  await simulator.press('button', 'common.back');
  await captureScreen('2-discard');
  await simulator.press('button', 'common.discard.keep');
  await simulator.configureService('patternFiles', { saveFailureCause: 'diskFull' });
  await simulator.press('button', 'appearance.editor.save');
  await captureScreen('3-disk-full');
  await simulator.configureService('patternFiles', { saveFailureCause: null });
  await simulator.app.getByRole('textbox').fill('Leaves');
  await simulator.page.keyboard.press('Enter');
  await captureScreen('4-saved');
  await simulator.press('button', 'appearance.deletePattern.label', { name: 'Leaves' });
  await captureScreen('5-delete');
  await simulator.press('button', 'common.cancel');
  await simulator.configureService('imagePicker', {
    nextResult: { outcome: 'failed', cause: 'unreadable' },
  });
  await simulator.press('button', 'appearance.fromPicture');
  await captureScreen('6-unreadable');
});

defineScreenshotTest('presets', async (simulator, captureScreen) => {
  await simulator.openHome();
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('button', 'presets.title');
  await captureScreen('1-empty');
  await simulator.commitSettings({ presets: SAMPLE_PRESETS, strength: { percent: 45 } });
  await captureScreen('2-list');
  await simulator.press('button', 'presets.menu', { name: 'Café' });
  await captureScreen('3-menu');
  await simulator.press('menuitem', 'presets.rename');
  await simulator.app.getByRole('textbox').fill('The quiet carriage on the evening train');
  await captureScreen('4-name-too-long');
  await simulator.app.getByRole('textbox').fill('Train');
  await simulator.press('button', 'common.save');
  await captureScreen('5-replace');
  await simulator.press('button', 'presets.replace.confirm');
  await simulator.press('button', 'presets.menu', { name: 'Office' });
  await simulator.press('menuitem', 'common.delete');
  await captureScreen('6-undo');
});
