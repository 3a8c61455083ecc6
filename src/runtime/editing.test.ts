import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

function setPreviewMode(phone, previewMode) {
  phone.runtime.send({ type: 'previewModeChanged', previewMode });
}

describe('an appearance change', () => {
  it('is drawn with its zoom and angle', () => {
    const phone = createTurnedOnPhone();

    phone.commitSettings({ appearance: { zoomPercent: 250, angleDegrees: 45 } });

    expect(phone.getOverlay()).toMatchObject({ patternSizeDp: 360, angleDegrees: 45 });
  });

  it('to a custom pattern is drawn from its file', () => {
    const phone = createTurnedOnPhone();

    phone.commitSettings({ appearance: { patternId: 'leaves' } });

    expect(phone.getOverlay().patternUri).toBe('file:///patterns/leaves.jpg');
  });

  it('with a new strength, as from a preset, does not change the status', () => {
    const phone = new TestPhone();

    phone.commitSettings({ strength: { percent: 70 }, appearance: { patternId: 'daisy' } });

    expect(phone.getStatus()).toBe('off');
  });
});

describe('a slider drag', () => {
  function dragStrength(phone, ...percents) {
    for (const percent of percents) phone.runtime.settingsStore.setDraft({ strength: { percent } });
  }

  it('is drawn at once, without a fade', () => {
    const phone = createTurnedOnPhone();

    dragStrength(phone, 60);

    expect(phone.getOverlay()).toMatchObject({ alpha: expect.closeTo(0.57), fadeDurationMs: 0 });
  });

  it('writes storage once, on release', () => {
    const phone = createTurnedOnPhone();
    const { writtenKeys } = phone.services.keyValueStore;
    writtenKeys.length = 0;

    dragStrength(phone, 40, 50, 60);
    expect(writtenKeys).toEqual([]);
    phone.commitSettings({ strength: { percent: 60 } });
    expect(writtenKeys).toEqual(['strength']);
  });

  it('changes neither the notification nor the mirrored state', () => {
    const phone = createTurnedOnPhone();
    const { notification, coldStartState } = phone.getNativeState();

    dragStrength(phone, 60);

    expect(phone.getNativeState()).toMatchObject({ notification, coldStartState });
  });

  it('that is cancelled draws the stored strength again', () => {
    const phone = createTurnedOnPhone();
    dragStrength(phone, 60);

    phone.runtime.settingsStore.setDraft(null);

    expect(phone.getOverlay().alpha).toBeCloseTo(0.285);
  });
});

describe('the live preview', () => {
  it('draws the overlay while off, and removes it when it ends', () => {
    const phone = new TestPhone();

    setPreviewMode(phone, 'live');
    expect(phone.getOverlay()).not.toBeNull();
    setPreviewMode(phone, 'none');
    expect(phone.getOverlay()).toBeNull();
  });

  it('draws the overlay during a pause', () => {
    const phone = createTurnedOnPhone();
    phone.tapNotificationAction('pause');

    setPreviewMode(phone, 'live');

    expect(phone.getOverlay()).not.toBeNull();
  });

  it('changes neither the status, the tile, the widget nor the brightness', () => {
    const phone = new TestPhone({ settings: { appearance: { isBrightnessLocked: true } } });

    setPreviewMode(phone, 'live');

    expect(phone.getStatus()).toBe('off');
    expect(phone.getNativeState()).toMatchObject({
      toggleControl: { status: 'off' },
      brightnessFraction: null,
    });
  });

  it('does not outlive the process', () => {
    const phone = new TestPhone();
    setPreviewMode(phone, 'live');

    phone.restartProcess();

    expect(phone.getOverlay()).toBeNull();
  });

  it('draws nothing without the overlay permission', () => {
    const phone = new TestPhone({ permissions: { overlay: false } });

    setPreviewMode(phone, 'live');

    expect(phone.getOverlay()).toBeNull();
  });
});

it('withholds the overlay over a simulation, and keeps the status', () => {
  const phone = createTurnedOnPhone();

  setPreviewMode(phone, 'simulation');

  expect(phone.getOverlay()).toBeNull();
  expect(phone.getStatus()).toBe('on');
});
