import { CHAT_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import { CHAT_ONLY_AUTOMATION, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

const permissions = { overlay: false };

describe('without the overlay permission', () => {
  it('the power button leaves the filter off', () => {
    expect(createTurnedOnPhone({ permissions }).getStatus()).toBe('off');
  });

  it.each([
    { type: 'toggleRequested', isOn: true, source: 'quickSettingsTile' },
    { type: 'screenTurnedOn' },
  ])('a $type event leaves the filter off', (event) => {
    const phone = new TestPhone({
      permissions,
      settings: { automation: { turnsOnWithScreen: true } },
    });

    phone.sendEvent(event);

    expect(phone.getStatus()).toBe('off');
  });

  it('a chosen app leaves the filter off', () => {
    const phone = new TestPhone({ permissions, settings: { automation: CHAT_ONLY_AUTOMATION } });

    phone.sendEvent({ type: 'foregroundAppsChanged', packageNames: [CHAT_PACKAGE_NAME] });

    expect(phone.getStatus()).toBe('off');
  });

  it('a schedule start leaves the filter off', () => {
    const phone = new TestPhone({ permissions, settings: { schedules: [NIGHT_SCHEDULE] } });

    phone.advanceTimeUntil('22:00');
    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });

  it('a schedule start that passed while the process was dead is not applied by a later grant', () => {
    const phone = new TestPhone({ permissions, settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.killProcess();
    phone.advanceTimeUntil('23:00');

    phone.setPermissions({ overlay: true });

    expect(phone.getStatus()).toBe('off');
  });

  it('no service, floating button or alarm is requested', () => {
    const settings = { floatingButton: { isEnabled: true }, schedules: [NIGHT_SCHEDULE] };

    expect(new TestPhone({ permissions, settings }).getNativeState()).toMatchObject({
      isServiceRequired: false,
      floatingButton: null,
      nextAlarmAtMs: null,
    });
  });
});

describe('losing the overlay permission', () => {
  it('turns the filter off', () => {
    const phone = createTurnedOnPhone();

    phone.setPermissions(permissions);

    expect(phone.getStatus()).toBe('off');
  });

  it('turns a paused filter off', () => {
    const phone = createTurnedOnPhone();
    phone.tapNotificationAction('pause');

    phone.setPermissions(permissions);

    expect(phone.getStatus()).toBe('off');
  });

  it('turns the filter off when it happens while the process is dead', () => {
    const phone = createTurnedOnPhone();
    phone.killProcess();

    phone.setPermissions(permissions);

    expect(phone.getStatus()).toBe('off');
  });

  it('is not undone by a new grant', () => {
    const phone = createTurnedOnPhone();
    phone.setPermissions(permissions);

    phone.setPermissions({ overlay: true });

    expect(phone.getStatus()).toBe('off');
  });
});
