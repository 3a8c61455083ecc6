import { createSchedule, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

const schedules = [NIGHT_SCHEDULE];

describe('an alarm', () => {
  it('that is delivered again after a manual off leaves the filter off', () => {
    const phone = new TestPhone({ settings: { schedules } });
    phone.advanceTimeUntil('22:01');
    phone.pressPowerButton(false);
    phone.advanceTimeUntil('22:03');

    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });

  it('that never arrives is made up for by the next event', () => {
    const phone = new TestPhone({ settings: { schedules } });
    phone.advanceTimeUntil('23:00');
    phone.turnScreenOff();
    phone.skipTimeUntil('10:00');

    phone.turnScreenOn();

    expect(phone.getStatus()).toBe('off');
  });

  it('for 06:00 that arrives at 06:10 keeps a manual on of 06:05', () => {
    const phone = new TestPhone({ settings: { schedules } });
    phone.advanceTimeUntil('23:00');
    phone.skipTimeUntil('06:05');
    phone.pressPowerButton(true);
    phone.skipTimeUntil('06:10');

    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('on');
  });

  it('that is late counts auto-off from the start of the schedule', () => {
    const phone = new TestPhone({ settings: { schedules, automation: { autoOffMinutes: 30 } } });
    phone.skipTimeUntil('22:20');

    phone.requestEvaluation();

    expect(phone.getNativeState().nextAlarmAtMs).toBe(phone.findNextTimeMs('22:30'));
  });

  it('that is a year late gives the status of the latest boundary', () => {
    const phone = new TestPhone({ settings: { schedules } });
    phone.services.clock.nowMs = Date.parse('2028-01-11T23:00:00+01:00');

    phone.requestEvaluation();

    expect(phone.getFilter()).toMatchObject({
      status: 'on',
      onSinceMs: Date.parse('2028-01-11T22:00:00+01:00'),
    });
  });

  it('that is weeks late applies the last schedule end before a skipped occurrence', () => {
    const phone = createTurnedOnPhone({
      time: '2027-03-01T12:00:00+01:00',
      settings: { schedules: [createSchedule('02:15', '03:00', [0])] },
    });
    phone.services.clock.nowMs = Date.parse('2027-04-03T12:00:00+02:00');

    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });
});

describe('deadlines at the same time', () => {
  it('apply auto-off before a schedule start', () => {
    const phone = createTurnedOnPhone({
      time: '2027-01-11T21:50:00+01:00',
      settings: { schedules, automation: { autoOffMinutes: 10 } },
    });

    phone.advanceTimeUntil('22:00');

    expect(phone.getFilter()).toMatchObject({ status: 'on', cause: 'schedule' });
  });

  it('apply the end of a pause before a schedule start', () => {
    const phone = createTurnedOnPhone({
      time: '2027-01-11T21:55:00+01:00',
      settings: { schedules, automation: { autoOffMinutes: 5 } },
    });
    phone.tapNotificationAction('pause');

    phone.advanceTimeUntil('22:00');

    expect(phone.getStatus()).toBe('on');
  });
});
