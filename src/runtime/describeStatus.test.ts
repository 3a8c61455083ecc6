import { CAMERA_PACKAGE_NAME, CHAT_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import {
  CHAT_ONLY_AUTOMATION,
  createSchedule,
  NIGHT_SCHEDULE,
} from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_DAY, MS_PER_MINUTE } from '../domain/time';

const schedules = [NIGHT_SCHEDULE];

describe('the status text while on', () => {
  it('names a manual on', () => {
    expect(createTurnedOnPhone().getStatusText()).toBe('Turned on by you');
  });

  it('gives the time of auto-off', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 30 } } });

    expect(phone.getStatusText()).toBe('Turned on by you, until 10:11');
  });

  it.each([
    [0, 'By schedule, until 06:00'],
    [30, 'By schedule, until 22:30'],
  ])('gives the earlier of the schedule end and an auto-off of %i', (autoOffMinutes, expected) => {
    const phone = new TestPhone({ settings: { schedules, automation: { autoOffMinutes } } });

    phone.advanceTimeUntil('22:00');

    expect(phone.getStatusText()).toBe(expected);
  });

  it('follows a change to the 12-hour clock', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 240 } } });

    phone.setLocale({ uses24HourClock: false });

    expect(phone.getStatusText()).toMatch(/until 1:41\sPM$/);
  });

  it('names the screen rule', () => {
    const phone = new TestPhone({ settings: { automation: { turnsOnWithScreen: true } } });

    phone.turnScreenOff();
    phone.turnScreenOn();

    expect(phone.getStatusText()).toBe('Turned on with the screen');
  });

  it('names a chosen app only while per-app mode is enabled', () => {
    const phone = new TestPhone({ settings: { automation: CHAT_ONLY_AUTOMATION } });

    phone.showApps(CHAT_PACKAGE_NAME);
    expect(phone.getStatusText()).toBe('In a chosen app');
    phone.commitSettings({ automation: { isPerAppEnabled: false } });
    expect(phone.getStatusText()).toBe('Still on');
  });

  it('names an excluded app', () => {
    const automation = { excludedPackageNames: [CAMERA_PACKAGE_NAME] };
    const phone = createTurnedOnPhone({ settings: { automation } });

    phone.showApps(CAMERA_PACKAGE_NAME);

    expect(phone.getStatusText()).toBe('This app is never covered');
  });

  it('says on Home and in the notification that strength 0 hides nothing', () => {
    const phone = createTurnedOnPhone();

    phone.commitSettings({ strength: { percent: 0 } });

    expect(phone.getStatusText()).toBe('Nothing is hidden at 0%');
    expect(phone.getNativeState().notification.text).toBe('Nothing is hidden at 0%');
  });
});

it('sends the texts of a new language to the notification and the tile', () => {
  const phone = createTurnedOnPhone();
  phone.runtime.i18n.addResource('de', 'translation', 'status.name.on', 'An');

  phone.commitSettings({ preferences: { language: 'de' } });

  expect(phone.getNativeState()).toMatchObject({
    notification: { title: expect.stringMatching(/^An/) },
    toggleControl: { statusText: 'An' },
  });
});

describe('the status text while paused', () => {
  it.each([
    [0, 'Back on at 09:46'],
    [3, 'Turns off at 09:44'],
  ])('with an auto-off of %i is "%s"', (autoOffMinutes, expected) => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes } } });

    phone.tapNotificationAction('pause');

    expect(phone.getStatusText()).toBe(expected);
  });
});

describe('the status text while off', () => {
  it.each([
    [{}, 'Your screen is in plain view'],
    [{ permissions: { overlay: false } }, 'Waiting for permission'],
    [{ settings: { schedules } }, 'Turns on at 22:00'],
    [{ settings: { automation: CHAT_ONLY_AUTOMATION } }, 'Waiting for a chosen app'],
    [{ settings: { automation: { turnsOnWithScreen: true } } }, 'Turns on with the screen'],
  ])('before the first on with %j is "%s"', (options, expected) => {
    expect(new TestPhone(options).getStatusText()).toBe(expected);
  });

  it.each([
    [{}, 'Turned off by you'],
    [{ schedules }, 'Turned off by you. On again at 22:00'],
    [{ automation: CHAT_ONLY_AUTOMATION }, 'Turned off by you, until you open a chosen app'],
    [{ automation: { turnsOnWithScreen: true } }, 'Turned off by you. On again with the screen'],
  ])('after a manual off with %j is "%s"', (settings, expected) => {
    const phone = createTurnedOnPhone({ settings });

    phone.pressPowerButton(false);

    expect(phone.getStatusText()).toBe(expected);
  });

  it('names the weekday of a start only while it is a day or more away', () => {
    const phone = new TestPhone({
      settings: { schedules: [createSchedule('08:00', '09:00', [3])] },
    });
    expect(phone.getStatusText()).toBe('Turns on at Wed 08:00');

    phone.advanceTime(MS_PER_DAY);
    phone.requestEvaluation();

    expect(phone.getStatusText()).toBe('Turns on at 08:00');
  });

  it('names auto-off', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 1 } } });

    phone.advanceTime(MS_PER_MINUTE);

    expect(phone.getStatusText()).toBe('Turned off by the timer');
  });

  it('names a failure', () => {
    const phone = createTurnedOnPhone();

    phone.sendEvent({ type: 'failureOccurred', reason: 'service' });

    expect(phone.getStatusText()).toBe('The filter had to stop. Turn it on again.');
  });

  it('says on Home and in the notification that the screen rule waits after a reboot', () => {
    const phone = new TestPhone({ settings: { automation: { turnsOnWithScreen: true } } });

    phone.rebootDevice();

    const expected = 'Off after a restart. Turn it on once, and it follows the screen again.';
    expect(phone.getStatusText()).toBe(expected);
    expect(phone.getNativeState().notification.text).toBe(expected);
  });
});
