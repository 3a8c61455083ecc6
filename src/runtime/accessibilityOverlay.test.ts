import { createTurnedOnPhone } from '../../dev/testing/TestPhone';

const settings = { strength: { percent: 100, confirmedPercent: 100 } };

function createAccessibilityPhone() {
  const phone = createTurnedOnPhone({
    settings: { ...settings, controls: { isAccessibilityOverlayEnabled: true } },
  });
  phone.setDeviceState({ isAccessibilityServiceConnected: true });
  return phone;
}

describe('the accessibility overlay', () => {
  it('draws the full alpha of 0.95', () => {
    expect(createAccessibilityPhone().getNativeState()).toMatchObject({
      windowType: 'accessibility',
      overlay: { alpha: 0.95 },
    });
  });

  it('is not used without consent in the app, even if its service is connected', () => {
    const phone = createTurnedOnPhone({ settings });

    phone.setDeviceState({ isAccessibilityServiceConnected: true });

    expect(phone.getNativeState().windowType).toBe('application');
  });

  it('gives way at once to the application overlay when its service goes away', () => {
    const phone = createAccessibilityPhone();

    phone.setDeviceState({ isAccessibilityServiceConnected: false });

    expect(phone.getNativeState()).toMatchObject({
      windowType: 'application',
      overlay: { alpha: 0.79 },
    });
  });

  it('takes over again when its service returns', () => {
    const phone = createAccessibilityPhone();
    phone.setDeviceState({ isAccessibilityServiceConnected: false });

    phone.setDeviceState({ isAccessibilityServiceConnected: true });

    expect(phone.getNativeState().windowType).toBe('accessibility');
  });

  it('disables its service when it is switched off in the app', () => {
    const phone = createAccessibilityPhone();

    phone.commitSettings({ controls: { isAccessibilityOverlayEnabled: false } });

    expect(phone.services.overlay.deviceState.isAccessibilityServiceConnected).toBe(false);
    expect(phone.getNativeState().windowType).toBe('application');
  });

  it('keeps the cold start within the touch limit of an application overlay', () => {
    expect(createAccessibilityPhone().getNativeState().coldStartState.overlay.alpha).toBe(0.79);
  });
});
