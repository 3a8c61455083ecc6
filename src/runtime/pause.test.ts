import { createSchedule } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

function createPausedPhone(options) {
  const phone = createTurnedOnPhone(options);
  phone.tapNotificationAction('pause');
  return phone;
}

describe('a pause', () => {
  it('ends after 5 minutes', () => {
    const phone = createPausedPhone();

    phone.advanceTime(5 * MS_PER_MINUTE - 1);
    expect(phone.getStatus()).toBe('paused');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it('is ignored while off', () => {
    const phone = new TestPhone();

    phone.runtime.send({ type: 'pauseRequested' });

    expect(phone.getFilter()).toMatchObject({ status: 'off', pausedUntilMs: null });
  });

  it('is shown by the tile and the widget', () => {
    expect(createPausedPhone().getToggleControl()).toMatchObject({
      status: 'paused',
      statusText: 'Paused',
    });
  });

  it.each(['quickSettingsTile', 'widget', 'floatingButton'])('is resumed by the %s', (source) => {
    const phone = createPausedPhone();

    phone.tapToggleControl(source);

    expect(phone.getStatus()).toBe('on');
  });

  it('is resumed by the power button', () => {
    const phone = createPausedPhone();

    phone.pressPowerButton(true);

    expect(phone.getStatus()).toBe('on');
  });

  it.each([
    ['resume', 'on'],
    ['turnOff', 'off'],
  ])('ends with the notification action %s as %s', (action, expectedStatus) => {
    const phone = createPausedPhone();

    phone.tapNotificationAction(action);

    expect(phone.getFilter()).toMatchObject({ status: expectedStatus, pausedUntilMs: null });
  });

  it('keeps the turn-on time when it is resumed', () => {
    const phone = createPausedPhone();
    const turnOnTimeMs = phone.services.clock.nowMs;
    phone.advanceTime(MS_PER_MINUTE);

    phone.tapNotificationAction('resume');

    expect(phone.getFilter().onSinceMs).toBe(turnOnTimeMs);
  });

  it('runs to its end when automation turns the filter off and on again', () => {
    const automation = { turnsOffWithScreen: true, turnsOnWithScreen: true };
    const phone = createPausedPhone({ settings: { automation } });

    phone.turnScreenOff();
    phone.advanceTime(MS_PER_MINUTE);
    phone.turnScreenOn();

    phone.advanceTime(4 * MS_PER_MINUTE - 1);
    expect(phone.getStatus()).toBe('paused');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it('is not shortened by a schedule start', () => {
    const phone = createPausedPhone({
      settings: { schedules: [createSchedule('09:43', '12:00')] },
    });

    phone.advanceTimeUntil('09:44');

    expect(phone.getStatus()).toBe('paused');
  });

  it('does not turn the filter on at its end when automation has turned it off', () => {
    const phone = createPausedPhone({ settings: { automation: { turnsOffWithScreen: true } } });
    phone.turnScreenOff();

    phone.advanceTime(5 * MS_PER_MINUTE);
    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });

  it('is ended by a manual on that follows an automatic off', () => {
    const phone = createPausedPhone({ settings: { automation: { turnsOffWithScreen: true } } });
    phone.turnScreenOff();
    phone.turnScreenOn();

    phone.tapToggleControl('widget');

    expect(phone.getStatus()).toBe('on');
  });
});
