import { CHAT_PACKAGE_NAME } from '../../dev/fakes/FakeInstalledAppsService';
import { CHAT_ONLY_AUTOMATION, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

function createAutoOffPhone(autoOffMinutes, schedules = []) {
  return createTurnedOnPhone({ settings: { automation: { autoOffMinutes }, schedules } });
}

describe('auto-off', () => {
  it('acceptance 8: at 1 minute turns the filter off after 60 s', () => {
    const phone = createAutoOffPhone(1);

    phone.advanceTime(59_999);
    expect(phone.getStatus()).toBe('on');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('off');
  });

  it('is reset by each new on', () => {
    const phone = createAutoOffPhone(10);
    phone.advanceTime(6 * MS_PER_MINUTE);

    phone.pressPowerButton(false);
    phone.pressPowerButton(true);

    expect(phone.getNativeState().nextAlarmAtMs).toBe(phone.findNextTimeMs('09:57'));
  });

  it('fires during a pause', () => {
    const phone = createAutoOffPhone(2);
    phone.tapNotificationAction('pause');

    phone.advanceTime(2 * MS_PER_MINUTE - 1);
    expect(phone.getStatus()).toBe('paused');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('off');
  });

  it('fires at once when it is shortened below the time already on', () => {
    const phone = createAutoOffPhone(60);
    phone.advanceTime(20 * MS_PER_MINUTE);

    phone.commitSettings({ automation: { autoOffMinutes: 10 } });

    expect(phone.getStatus()).toBe('off');
  });

  it('cancels its alarm when it is disabled', () => {
    const phone = createAutoOffPhone(10);

    phone.commitSettings({ automation: { autoOffMinutes: 0 } });

    expect(phone.getNativeState().nextAlarmAtMs).toBeNull();
  });

  it('holds inside a schedule until the next start', () => {
    const phone = createAutoOffPhone(10, [NIGHT_SCHEDULE]);
    phone.advanceTimeUntil('22:10');

    phone.advanceTimeUntil('22:00', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it('holds in a chosen app until the foreground changes', () => {
    const automation = { ...CHAT_ONLY_AUTOMATION, autoOffMinutes: 1 };
    const phone = new TestPhone({ settings: { automation } });
    phone.showApps(CHAT_PACKAGE_NAME);

    phone.advanceTime(MS_PER_MINUTE);
    phone.showApps(CHAT_PACKAGE_NAME);

    expect(phone.getStatus()).toBe('off');
  });
});
