import { CAMERA_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import { MAIL_PACKAGE_NAME } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone } from '../../dev/testing/TestPhone';

function createPhoneInExcludedApp(automation) {
  const phone = createTurnedOnPhone({
    settings: {
      appearance: { isBrightnessLocked: true },
      automation: { excludedPackageNames: [CAMERA_PACKAGE_NAME], ...automation },
    },
  });
  phone.showApps(CAMERA_PACKAGE_NAME);
  return phone;
}

describe('an excluded app', () => {
  it('releases the overlay and the brightness lock', () => {
    expect(createPhoneInExcludedApp().getNativeState()).toMatchObject({
      overlay: null,
      brightnessFraction: null,
    });
  });

  it('does not change the status', () => {
    expect(createPhoneInExcludedApp().getToggleControl().status).toBe('on');
  });

  it('gives both back when the user leaves it', () => {
    const phone = createPhoneInExcludedApp();

    phone.showApps(MAIL_PACKAGE_NAME);

    expect(phone.getNativeState().brightnessFraction).not.toBeNull();
    expect(phone.getOverlay()).not.toBeNull();
  });

  it('wins over per-app mode', () => {
    const chosenPackageNames = [CAMERA_PACKAGE_NAME];

    const phone = createPhoneInExcludedApp({ isPerAppEnabled: true, chosenPackageNames });

    expect(phone.getOverlay()).toBeNull();
  });

  it('wins over tilt', () => {
    const phone = createPhoneInExcludedApp({ isTiltEnabled: true });

    phone.setInclination(90);

    expect(phone.getOverlay()).toBeNull();
  });

  it('is not assumed once usage access is lost', () => {
    const phone = createPhoneInExcludedApp();

    phone.setPermissions({ usageAccess: false });

    expect(phone.getOverlay()).not.toBeNull();
  });

  it('is not assumed in a new process whose poll returns nothing', () => {
    const phone = createPhoneInExcludedApp();
    phone.showApps();

    phone.restartProcess();

    expect(phone.getOverlay()).not.toBeNull();
  });

  it('needs no poll during a pause', () => {
    const phone = createPhoneInExcludedApp();

    phone.tapNotificationAction('pause');

    expect(phone.getNativeState().monitors.isForegroundMonitored).toBe(false);
  });
});
