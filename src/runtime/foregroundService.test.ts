import { CAMERA_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import { CHAT_ONLY_AUTOMATION, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';
import { lacksExactAlarms } from './selectors';

const ONE_HOUR_MS = 60 * MS_PER_MINUTE;

describe('with the filter off', () => {
  it('and no floating button or automation, nothing runs in the background', () => {
    const phone = createTurnedOnPhone();

    phone.pressPowerButton(false);

    expect(phone.getNativeState()).toMatchObject({
      isServiceRequired: false,
      notification: null,
      monitors: { isScreenMonitored: false, isForegroundMonitored: false, isTiltMonitored: false },
      nextAlarmAtMs: null,
      nextTimerAtMs: null,
    });
  });

  it.each([
    ['the floating button', { floatingButton: { isEnabled: true } }],
    ['on with the screen', { automation: { turnsOnWithScreen: true } }],
    ['per-app mode', { automation: CHAT_ONLY_AUTOMATION }],
  ])('%s keeps the service running', (_, settings) => {
    expect(new TestPhone({ settings }).getNativeState().isServiceRequired).toBe(true);
  });

  it.each([
    ['auto-off', { automation: { autoOffMinutes: 10 } }],
    ['off with the screen', { automation: { turnsOffWithScreen: true } }],
    ['tilt', { automation: { isTiltEnabled: true } }],
    ['an excluded app', { automation: { excludedPackageNames: [CAMERA_PACKAGE_NAME] } }],
    ['per-app mode without apps', { automation: { isPerAppEnabled: true } }],
    ['a schedule with exact alarms', { schedules: [NIGHT_SCHEDULE] }],
  ])('%s needs no service and no monitor', (_, settings) => {
    expect(new TestPhone({ settings }).getNativeState()).toMatchObject({
      isServiceRequired: false,
      monitors: { isScreenMonitored: false, isForegroundMonitored: false, isTiltMonitored: false },
    });
  });

  it('a schedule without the exact-alarm permission keeps the service running, with a hint', () => {
    const phone = new TestPhone({
      permissions: { exactAlarm: false },
      settings: { schedules: [NIGHT_SCHEDULE] },
    });

    expect(phone.getNativeState().isServiceRequired).toBe(true);
    expect(lacksExactAlarms(phone.runtime.snapshotStore.getState())).toBe(true);
  });

  it('a disabled schedule without the exact-alarm permission needs no service', () => {
    const phone = new TestPhone({
      permissions: { exactAlarm: false },
      settings: { schedules: [{ ...NIGHT_SCHEDULE, isEnabled: false }] },
    });

    expect(phone.getNativeState().isServiceRequired).toBe(false);
  });
});

it('keeps the service running during a pause', () => {
  const phone = createTurnedOnPhone();

  phone.tapNotificationAction('pause');

  expect(phone.getNativeState().isServiceRequired).toBe(true);
});

it('writes nothing in an idle hour with the filter on', () => {
  const phone = createTurnedOnPhone();
  phone.services.keyValueStore.writtenKeys.length = 0;

  phone.advanceTime(ONE_HOUR_MS);

  expect(phone.services.keyValueStore.writtenKeys).toEqual([]);
});

it('writes nothing when a process starts and finds no change', () => {
  const phone = createTurnedOnPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
  phone.advanceTime(ONE_HOUR_MS);
  phone.services.keyValueStore.writtenKeys.length = 0;

  phone.restartProcess();

  expect(phone.services.keyValueStore.writtenKeys).toEqual([]);
});
