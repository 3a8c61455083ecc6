import { SAMPLE_IMAGE_URI } from '../../dev/fakes/FakeImageServices';
import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { resetApp } from './resetApp';

describe('resetApp', () => {
  let phone;
  let appliedStates;
  beforeEach(async () => {
    phone = createTurnedOnPhone({
      settings: {
        strength: { percent: 70 },
        appearance: { patternId: 'leaves', isBrightnessLocked: true },
        automation: { autoOffMinutes: 30, turnsOnWithScreen: true },
        floatingButton: { isEnabled: true },
        controls: { isAccessibilityOverlayEnabled: true },
        preferences: { isOnboarded: true, isCrashReportingEnabled: true, language: 'de' },
        customPatterns: [{ id: 'leaves', name: 'Leaves', createdAtMs: 1 }],
        schedules: [NIGHT_SCHEDULE],
      },
    });
    const { services } = phone;
    phone.setDeviceState({ isAccessibilityServiceConnected: true });
    await services.imagePicker.pickSquareImage();
    await services.patternFiles.saveTile('leaves', SAMPLE_IMAGE_URI);
    services.keyValueStore.setString('damaged/presets/train', '{"name":"Tra');
    const applyState = jest.spyOn(services.overlay, 'applyState');

    await resetApp(phone.runtime, services);

    appliedStates = applyState.mock.calls.map(([state]) => state);
  });

  it('leaves the native state of a fresh install: off, brightness restored, no alarm', () => {
    const { lastEventSequence } = phone.getNativeState();

    expect(phone.getNativeState()).toEqual({
      ...new TestPhone().getNativeState(),
      lastEventSequence,
    });
  });

  it('does not draw the default pattern on the way', () => {
    expect(appliedStates.filter(({ overlay }) => overlay !== null)).toEqual([]);
  });

  it('leaves the default settings and the status off for the next process', () => {
    phone.restartProcess();

    expect(phone.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(phone.getStatus()).toBe('off');
  });

  it('deletes every stored setting and the text of damaged records', () => {
    expect(phone.services.keyValueStore.getAllKeys().sort()).toEqual(['filter', 'formatVersion']);
  });

  it('deletes the custom tiles and the temporary images', () => {
    expect(phone.services.patternFiles.hasTile('leaves')).toBe(false);
    expect(phone.services.imagePicker.hasTemporaryFiles).toBe(false);
  });

  it('stops crash reporting', () => {
    expect(phone.services.crashReporter.isEnabled).toBe(false);
  });

  it('disables the accessibility service', () => {
    expect(phone.services.overlay.deviceState.isAccessibilityServiceConnected).toBe(false);
  });
});
