import { createSchedule, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_DAY } from '../domain/time';

const MONDAY = 1;

function createScheduledPhone(...schedules) {
  return new TestPhone({ settings: { schedules } });
}

describe('a schedule', () => {
  it('acceptance 7: Monday 22:00–06:00 turns on at 22:00 and off at 06:00 on Tuesday', () => {
    const phone = new TestPhone({
      time: '2027-01-11T21:59:00+01:00',
      settings: { schedules: [createSchedule('22:00', '06:00', [MONDAY])] },
    });

    phone.advanceTimeUntil('22:00', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
    phone.advanceTimeUntil('06:00', -1);
    expect(phone.getStatus()).toBe('on');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('off');
  });

  it('starts the process with its alarm and turns the filter on', () => {
    const phone = createScheduledPhone(NIGHT_SCHEDULE);
    phone.killProcess();

    phone.advanceTimeUntil('22:00');

    expect(phone.getOverlay()).not.toBeNull();
  });

  it('ends a filter that was turned on manually before it started', () => {
    const phone = createScheduledPhone(NIGHT_SCHEDULE);
    phone.pressPowerButton(true);

    phone.advanceTimeUntil('06:00');

    expect(phone.getStatus()).toBe('off');
  });

  it('leaves a manual off in force until its next start', () => {
    const phone = createScheduledPhone(NIGHT_SCHEDULE);
    phone.advanceTimeUntil('22:01');
    phone.pressPowerButton(false);

    phone.advanceTimeUntil('22:00', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });

  it.each([
    ['overlaps', createSchedule('11:00', '14:00')],
    ['touches', createSchedule('12:00', '14:00')],
  ])('that %s another one does not undo a manual off when it starts', (_, second) => {
    const phone = createScheduledPhone(createSchedule('10:00', '12:00'), second);
    phone.advanceTimeUntil('10:30');
    phone.pressPowerButton(false);

    phone.advanceTimeUntil('13:00');
    phone.requestEvaluation();

    expect(phone.getStatus()).toBe('off');
  });

  it('that covers the whole week keeps the filter on for a month', () => {
    const phone = createScheduledPhone();
    phone.commitSettings({
      appearance: { patternId: 'plain-ink' },
      schedules: [createSchedule('08:00', '08:00')],
    });

    phone.advanceTime(31 * MS_PER_DAY);

    expect(phone.services.crashReporter.statuses).toEqual(['off', 'on']);
  });
});

describe('a change to the schedules', () => {
  const morningSchedule = createSchedule('09:00', '12:00');

  it('that brings the present inside turns the filter on', () => {
    const phone = createScheduledPhone();

    phone.commitSettings({ schedules: [morningSchedule] });

    expect(phone.getStatus()).toBe('on');
  });

  it.each([
    ['deleting', []],
    ['disabling', [{ ...morningSchedule, isEnabled: false }]],
    ['moving', [{ ...morningSchedule, startTime: '10:00' }]],
  ])('that takes the present outside by %s turns the filter off', (_, schedules) => {
    const phone = createScheduledPhone();
    phone.commitSettings({ schedules: [morningSchedule] });

    phone.commitSettings({ schedules });

    expect(phone.getStatus()).toBe('off');
  });

  it('that takes the present outside keeps a manual on', () => {
    const phone = createTurnedOnPhone();
    phone.commitSettings({ schedules: [morningSchedule] });

    phone.commitSettings({ schedules: [] });

    expect(phone.getStatus()).toBe('on');
  });

  it('that leaves the present inside keeps a manual off', () => {
    const phone = createScheduledPhone();
    phone.commitSettings({ schedules: [morningSchedule] });
    phone.pressPowerButton(false);

    phone.commitSettings({ schedules: [{ ...morningSchedule, endTime: '13:00' }] });

    expect(phone.getStatus()).toBe('off');
  });
});
