import { CHAT_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import {
  CHAT_ONLY_AUTOMATION,
  MAIL_PACKAGE_NAME,
  NIGHT_SCHEDULE,
} from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

function turnScreenOffAndOn(phone) {
  phone.turnScreenOff();
  phone.turnScreenOn();
}

describe('without a screen rule', () => {
  it('the screen turning off keeps the filter on', () => {
    const phone = createTurnedOnPhone();

    phone.turnScreenOff();

    expect(phone.getStatus()).toBe('on');
  });

  it('the screen turning on keeps the filter off', () => {
    const phone = new TestPhone({ settings: { floatingButton: { isEnabled: true } } });

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('off');
  });
});

describe('on with the screen', () => {
  const automation = { turnsOnWithScreen: true };

  it('turns the filter on', () => {
    const phone = new TestPhone({ settings: { automation } });

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('on');
  });

  it('ends a manual off', () => {
    const phone = createTurnedOnPhone({ settings: { automation } });
    phone.pressPowerButton(false);

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('on');
  });
});

describe('off with the screen', () => {
  const automation = { turnsOffWithScreen: true };

  function createPhoneInSchedule() {
    const phone = new TestPhone({ settings: { automation, schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil('23:00');
    return phone;
  }

  function createPhoneInChosenApp() {
    const phone = new TestPhone({
      settings: { automation: { ...automation, ...CHAT_ONLY_AUTOMATION } },
    });
    phone.showApps(CHAT_PACKAGE_NAME);
    return phone;
  }

  it('ends a manual on', () => {
    const phone = createTurnedOnPhone({ settings: { automation } });

    phone.turnScreenOff();

    expect(phone.getStatus()).toBe('off');
  });

  it('is not undone by screen on outside a schedule', () => {
    const phone = createTurnedOnPhone({
      settings: { automation, floatingButton: { isEnabled: true } },
    });

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('off');
  });

  it('is not undone by screen on after the schedule has ended', () => {
    const phone = createPhoneInSchedule();
    phone.turnScreenOff();
    phone.skipTimeUntil('07:00');

    phone.turnScreenOn();

    expect(phone.getStatus()).toBe('off');
  });

  it('is not undone by screen on in an app that is not chosen', () => {
    const phone = createPhoneInChosenApp();
    phone.showApps(MAIL_PACKAGE_NAME);
    phone.pressPowerButton(true);

    turnScreenOffAndOn(phone);

    expect(phone.getStatus()).toBe('off');
  });

  describe.each([
    ['inside a schedule', createPhoneInSchedule],
    ['in a chosen app', createPhoneInChosenApp],
  ])('%s', (_, createPhone) => {
    it('is undone by screen on', () => {
      const phone = createPhone();

      phone.turnScreenOff();
      expect(phone.getStatus()).toBe('off');
      phone.turnScreenOn();
      expect(phone.getStatus()).toBe('on');
    });

    it('does not make screen on undo an earlier manual off', () => {
      const phone = createPhone();
      phone.pressPowerButton(false);

      turnScreenOffAndOn(phone);

      expect(phone.getStatus()).toBe('off');
    });

    it('does not make screen on undo a manual off that arrived just after screen off', () => {
      const phone = createPhone();
      phone.turnScreenOff();
      phone.tapNotificationAction('turnOff');

      phone.turnScreenOn();

      expect(phone.getStatus()).toBe('off');
    });
  });
});
