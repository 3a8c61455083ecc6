import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

describe('after the process is killed', () => {
  it('a restart at 4 minutes restores on, and auto-off fires at 10 minutes', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 10 } } });
    phone.advanceTime(4 * MS_PER_MINUTE);

    phone.restartProcess();

    phone.advanceTime(6 * MS_PER_MINUTE - 1);
    expect(phone.getStatus()).toBe('on');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('off');
  });

  it('a pause is restored with its end', () => {
    const phone = createTurnedOnPhone();
    phone.tapNotificationAction('pause');
    phone.advanceTime(MS_PER_MINUTE);

    phone.restartProcess();

    expect(phone.getStatus()).toBe('paused');
    expect(phone.getNativeState().nextAlarmAtMs).toBe(phone.findNextTimeMs('09:46'));
  });

  it('a manual off inside a schedule is restored', () => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil('23:00');
    phone.pressPowerButton(false);

    phone.restartProcess();

    expect(phone.getStatus()).toBe('off');
  });

  it('a schedule end that passed meanwhile applies before anything is drawn', () => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil('23:00');
    phone.killProcess();
    phone.skipTimeUntil('07:00');
    const applyState = jest.spyOn(phone.services.overlay, 'applyState');

    phone.requestEvaluation();

    expect(applyState.mock.calls).toMatchObject([[{ overlay: null }]]);
  });

  it('a zone change that happened meanwhile applies', () => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil('22:30');
    phone.killProcess();

    phone.setLocale({ timeZone: 'Europe/London' });

    expect(phone.getStatus()).toBe('off');
  });
});
