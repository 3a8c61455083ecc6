import {
  CAMERA_PACKAGE_NAME,
  CHAT_PACKAGE_NAME,
  OWN_PACKAGE_NAME,
} from '../../dev/fakes/FakeInstalledAppsService';
import {
  CHAT_ONLY_AUTOMATION,
  MAIL_PACKAGE_NAME,
  NIGHT_SCHEDULE,
} from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

function createPhoneInChosenApp(settings) {
  const automation = { ...CHAT_ONLY_AUTOMATION, ...settings?.automation };
  const phone = new TestPhone({ settings: { ...settings, automation } });
  phone.showApps(CHAT_PACKAGE_NAME);
  return phone;
}

describe('per-app mode', () => {
  it('acceptance 9: turns the filter on in a chosen app and off in another', () => {
    const phone = new TestPhone({ settings: { automation: CHAT_ONLY_AUTOMATION } });

    phone.showApps(CHAT_PACKAGE_NAME);
    expect(phone.getOverlay()).not.toBeNull();
    phone.showApps(MAIL_PACKAGE_NAME);
    expect(phone.getOverlay()).toBeNull();
  });

  it('holds a manual off until the foreground changes', () => {
    const phone = createPhoneInChosenApp();
    phone.tapToggleControl('floatingButton');

    phone.showApps(CHAT_PACKAGE_NAME);
    expect(phone.getStatus()).toBe('off');
    phone.showApps(MAIL_PACKAGE_NAME);
    phone.showApps(CHAT_PACKAGE_NAME);
    expect(phone.getStatus()).toBe('on');
  });

  it('holds a manual on until the foreground changes', () => {
    const phone = createTurnedOnPhone({ settings: { automation: CHAT_ONLY_AUTOMATION } });

    phone.showApps(OWN_PACKAGE_NAME);
    expect(phone.getStatus()).toBe('on');
    phone.showApps(MAIL_PACKAGE_NAME);
    expect(phone.getStatus()).toBe('off');
  });

  it('ignores a schedule start', () => {
    const phone = createPhoneInChosenApp({ schedules: [NIGHT_SCHEDULE] });
    phone.showApps(MAIL_PACKAGE_NAME);

    phone.advanceTimeUntil('22:00');
    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });

  it('ignores a schedule end', () => {
    const phone = createPhoneInChosenApp({ schedules: [NIGHT_SCHEDULE] });

    phone.advanceTimeUntil('06:00');

    expect(phone.getStatus()).toBe('on');
  });

  it('sets no alarm for the schedules that it ignores', () => {
    const phone = createPhoneInChosenApp({ schedules: [NIGHT_SCHEDULE] });

    expect(phone.getNativeState().nextAlarmAtMs).toBeNull();
  });

  it('ignores on with the screen', () => {
    const phone = createPhoneInChosenApp({ automation: { turnsOnWithScreen: true } });
    phone.showApps(MAIL_PACKAGE_NAME);

    phone.turnScreenOff();
    phone.turnScreenOn();

    expect(phone.getStatus()).toBe('off');
  });

  it.each([
    ['unknown', []],
    ['already known', [CAMERA_PACKAGE_NAME]],
  ])('evaluates a foreground that is %s as soon as it is enabled', (_, excludedPackageNames) => {
    const phone = createTurnedOnPhone({ settings: { automation: { excludedPackageNames } } });

    phone.commitSettings({ automation: CHAT_ONLY_AUTOMATION });

    expect(phone.getStatus()).toBe('off');
  });

  it('keeps the status when it is disabled', () => {
    const phone = createPhoneInChosenApp();

    phone.commitSettings({ automation: { isPerAppEnabled: false } });

    expect(phone.getStatus()).toBe('on');
  });

  it('with no apps chosen leaves the schedules in force', () => {
    const phone = new TestPhone({
      settings: { automation: { isPerAppEnabled: true }, schedules: [NIGHT_SCHEDULE] },
    });

    phone.advanceTimeUntil('22:00');
    phone.showApps(MAIL_PACKAGE_NAME);

    expect(phone.getStatus()).toBe('on');
  });

  it('polls the foreground only while the screen is on', () => {
    const phone = createPhoneInChosenApp();

    phone.turnScreenOff();
    expect(phone.getNativeState().monitors.isForegroundMonitored).toBe(false);
    phone.turnScreenOn();
    expect(phone.getNativeState().monitors.isForegroundMonitored).toBe(true);
  });
});

describe('the foreground', () => {
  it.each([
    ['the shade', ['com.android.systemui']],
    ['a permission dialog', ['com.google.android.permissioncontroller']],
    ['the share sheet', ['com.android.intentresolver']],
    ['the keyboard, which leaves the report as it was', [CHAT_PACKAGE_NAME]],
    ['an empty poll', []],
  ])('is not changed by %s', (_, packageNames) => {
    const phone = createPhoneInChosenApp();

    phone.showApps(...packageNames);

    expect(phone.getStatus()).toBe('on');
  });

  it('is not changed by the return from a system dialog', () => {
    const phone = createPhoneInChosenApp();
    phone.pressPowerButton(false);

    phone.showApps('com.android.intentresolver');
    phone.showApps(CHAT_PACKAGE_NAME);

    expect(phone.getStatus()).toBe('off');
  });

  it('counts a chosen app in either half of a split screen', () => {
    const phone = new TestPhone({ settings: { automation: CHAT_ONLY_AUTOMATION } });

    phone.showApps(MAIL_PACKAGE_NAME, CHAT_PACKAGE_NAME);

    expect(phone.getStatus()).toBe('on');
  });

  it('is evaluated anew after a process start', () => {
    const phone = createPhoneInChosenApp();
    phone.killProcess();
    phone.showApps(MAIL_PACKAGE_NAME);

    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });
});

describe('losing usage access', () => {
  let phone;
  beforeEach(() => {
    phone = createPhoneInChosenApp();
    phone.setPermissions({ usageAccess: false });
  });

  it('disables per-app mode, keeps the chosen apps and raises the notice', () => {
    expect(phone.getSettings()).toMatchObject({
      automation: { isPerAppEnabled: false, chosenPackageNames: [CHAT_PACKAGE_NAME] },
      hints: { wasUsageAccessRevoked: true },
    });
  });

  it('keeps the status', () => {
    expect(phone.getStatus()).toBe('on');
  });

  it('stops the poll and clears the known foreground', () => {
    expect(phone.runtime.snapshotStore.getState()).toMatchObject({
      visiblePackageNames: null,
      nativeState: { monitors: { isForegroundMonitored: false } },
    });
  });
});
