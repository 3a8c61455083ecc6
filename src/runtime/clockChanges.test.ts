import { createSchedule, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

describe('a zone change', () => {
  it.each(['Europe/Brussels', 'Asia/Tokyo'])('to %s keeps a pause and its end', (timeZone) => {
    const phone = createTurnedOnPhone({ timeZone: 'Europe/Paris' });
    phone.tapNotificationAction('pause');
    const pausedUntilMs = phone.findNextTimeMs('09:46');

    phone.setLocale({ timeZone });

    expect(phone.getFilter()).toMatchObject({ status: 'paused', pausedUntilMs });
  });

  it('does not move auto-off', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 10 } } });
    const expectedAlarmAtMs = phone.findNextTimeMs('09:51');

    phone.setLocale({ timeZone: 'America/New_York' });

    expect(phone.getNativeState().nextAlarmAtMs).toBe(expectedAlarmAtMs);
  });

  it('of one hour west moves a 00:15 start to 00:15 in the new zone', () => {
    const phone = new TestPhone({ settings: { schedules: [createSchedule('00:15', '01:00')] } });

    phone.setLocale({ timeZone: 'Europe/London' });

    phone.advanceTimeUntil('23:15');
    expect(phone.getStatus()).toBe('off');
    phone.advanceTimeUntil('00:15');
    expect(phone.getStatus()).toBe('on');
  });

  it.each([
    ['into a schedule turns the filter on', '21:30', 'Europe/Helsinki', 'on'],
    ['out of a schedule turns the filter off', '22:30', 'Europe/London', 'off'],
  ])('%s', (_, timeOfDay, timeZone, expectedStatus) => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil(timeOfDay);

    phone.setLocale({ timeZone });

    expect(phone.getStatus()).toBe(expectedStatus);
  });

  it('across a whole schedule keeps a manual on', () => {
    const phone = createTurnedOnPhone({
      settings: { schedules: [createSchedule('10:00', '11:00')] },
    });

    phone.setLocale({ timeZone: 'Asia/Tokyo' });

    expect(phone.getStatus()).toBe('on');
  });
});

describe('setting the clock back', () => {
  function setClockBack(phone, minutes) {
    phone.setClock(phone.services.clock.nowMs - minutes * MS_PER_MINUTE);
  }

  it('ends a pause no later than 5 minutes from then', () => {
    const phone = createTurnedOnPhone();
    phone.tapNotificationAction('pause');

    setClockBack(phone, 60);

    expect(phone.getNativeState().nextAlarmAtMs).toBe(phone.findNextTimeMs('08:46'));
  });

  it('fires auto-off no later than its duration from then', () => {
    const phone = createTurnedOnPhone({ settings: { automation: { autoOffMinutes: 10 } } });

    setClockBack(phone, 60);

    expect(phone.getNativeState().nextAlarmAtMs).toBe(phone.findNextTimeMs('08:51'));
  });

  it.each([
    ['out of a schedule turns the filter off', '22:30', 'off'],
    ['into a schedule turns the filter on', '06:30', 'on'],
  ])('%s', (_, timeOfDay, expectedStatus) => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil(timeOfDay);

    setClockBack(phone, 60);

    expect(phone.getStatus()).toBe(expectedStatus);
  });

  it('from one occurrence into the previous one keeps a manual off', () => {
    const phone = new TestPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
    phone.advanceTimeUntil('23:00');
    phone.pressPowerButton(false);

    setClockBack(phone, 24 * 60);

    expect(phone.getStatus()).toBe('off');
  });
});

it.each(['2027-03-28', '2027-10-31'])(
  'starts a 02:30–04:00 schedule exactly once on %s',
  (date) => {
    const phone = new TestPhone({
      time: `${date}T00:00:00+01:00`,
      settings: { schedules: [createSchedule('02:30', '04:00')] },
    });

    phone.advanceTimeUntil('12:00');

    expect(phone.services.crashReporter.statuses).toEqual(['off', 'on', 'off']);
  },
);
