import { CHAT_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import {
  CHAT_ONLY_AUTOMATION,
  createSchedule,
  NIGHT_SCHEDULE,
} from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone } from '../../dev/testing/TestPhone';

function createRebootedPhone(settings) {
  const phone = createTurnedOnPhone({ time: '2027-01-11T23:00:00+01:00', settings });
  phone.rebootDevice();
  return phone;
}

function turnScreenOffAndOn(phone) {
  phone.turnScreenOff();
  phone.turnScreenOn();
}

describe('after a reboot', () => {
  it('the filter is off inside a schedule until the next start', () => {
    const phone = createRebootedPhone({ schedules: [NIGHT_SCHEDULE] });

    phone.advanceTimeUntil('22:00', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it.each([
    ['another schedule', [NIGHT_SCHEDULE, createSchedule('23:30', '01:00')]],
    ['a union without a boundary', [createSchedule('23:30', '23:30')]],
  ])('a start inside %s turns the filter on', (_, schedules) => {
    const phone = createRebootedPhone({ schedules });

    phone.advanceTimeUntil('23:30', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it('a chosen app turns the filter on', () => {
    const phone = createRebootedPhone({ automation: CHAT_ONLY_AUTOMATION });

    phone.showApps(CHAT_PACKAGE_NAME);

    expect(phone.getStatus()).toBe('on');
  });

  it('screen off and on leave an unreadable look off and the brightness released', () => {
    const phone = createRebootedPhone({
      strength: { percent: 100 },
      appearance: { isBrightnessLocked: true },
      automation: { turnsOnWithScreen: true, turnsOffWithScreen: true },
      schedules: [NIGHT_SCHEDULE],
    });

    turnScreenOffAndOn(phone);

    expect(phone.getNativeState()).toMatchObject({ overlay: null, brightnessFraction: null });
  });

  it('on with the screen still waits after the process is killed', () => {
    const phone = createRebootedPhone({ automation: { turnsOnWithScreen: true } });
    phone.restartProcess();

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('off');
  });

  it('on with the screen applies again once the filter has been on', () => {
    const phone = createRebootedPhone({ automation: { turnsOnWithScreen: true } });
    phone.pressPowerButton(true);
    phone.pressPowerButton(false);

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('on');
  });

  it('the floating button returns', () => {
    const phone = createRebootedPhone({ floatingButton: { isEnabled: true } });

    expect(phone.getNativeState().floatingButton).not.toBeNull();
  });

  it('a late boot broadcast does not undo a manual on', () => {
    const phone = createRebootedPhone();
    phone.pressPowerButton(true);

    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('on');
  });

  it('without a boot broadcast, the boot count turns the filter off', () => {
    const phone = createTurnedOnPhone();
    phone.killProcess();
    phone.services.overlay.deviceState.bootCount += 1;

    phone.startRuntime();

    expect(phone.getStatus()).toBe('off');
  });
});
