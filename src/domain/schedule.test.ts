import { DateTime } from 'luxon';

import { createSchedule, NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { findNextScheduleBoundaryMs, isWithinSchedules } from './schedule';

const ZONE = 'Europe/Berlin';
const [SUNDAY, MONDAY] = [0, 1];

function listBoundaries(schedules, startTime, count) {
  const boundaries = [];
  let timeMs = DateTime.fromISO(startTime, { zone: ZONE }).toMillis();
  while (boundaries.length < count) {
    timeMs = findNextScheduleBoundaryMs(schedules, timeMs, ZONE);
    boundaries.push(DateTime.fromMillis(timeMs, { zone: ZONE }).toFormat('MM-dd HH:mm Z'));
  }
  return boundaries;
}

describe('isWithinSchedules', () => {
  it.each([
    ['2027-01-11T05:00:00.000', false],
    ['2027-01-11T21:59:59.999', false],
    ['2027-01-11T22:00:00.000', true],
    ['2027-01-12T05:59:59.999', true],
    ['2027-01-12T06:00:00.000', false],
    ['2027-01-12T23:00:00.000', false],
  ])('for Monday 11 January, 22:00–06:00, at %s is %s', (time, expected) => {
    const schedules = [createSchedule('22:00', '06:00', [MONDAY])];

    expect(isWithinSchedules(schedules, Date.parse(`${time}+01:00`), ZONE)).toBe(expected);
  });
});

describe('findNextScheduleBoundaryMs', () => {
  it('takes weekday 0 as Sunday, and equal times as 24 hours', () => {
    const schedules = [createSchedule('08:00', '08:00', [SUNDAY])];

    expect(listBoundaries(schedules, '2027-01-12', 2)).toEqual([
      '01-17 08:00 +1',
      '01-18 08:00 +1',
    ]);
  });

  it('finds no boundary where schedules overlap or touch', () => {
    const schedules = [
      createSchedule('12:00', '14:00'),
      createSchedule('08:00', '11:00'),
      createSchedule('10:00', '12:00'),
    ];

    expect(listBoundaries(schedules, '2027-01-11', 2)).toEqual([
      '01-11 08:00 +1',
      '01-11 14:00 +1',
    ]);
  });

  it.each([
    ['no schedule', []],
    ['a disabled schedule', [{ ...NIGHT_SCHEDULE, isEnabled: false }]],
    ['a union that covers the week', [NIGHT_SCHEDULE, createSchedule('06:00', '22:00')]],
  ])('is null for %s', (_, schedules) => {
    expect(findNextScheduleBoundaryMs(schedules, Date.UTC(2027, 2, 25), ZONE)).toBeNull();
  });

  it('crosses the end of a month', () => {
    expect(listBoundaries([NIGHT_SCHEDULE], '2027-03-31T22:30', 1)).toEqual(['04-01 06:00 +2']);
  });

  it('moves a skipped time forward by the length of the gap', () => {
    expect(listBoundaries([createSchedule('02:30', '04:00')], '2027-03-28', 2)).toEqual([
      '03-28 03:30 +2',
      '03-28 04:00 +2',
    ]);
  });

  it('skips an occurrence that the gap leaves without a length', () => {
    const schedules = [createSchedule('02:30', '03:30', [SUNDAY])];

    expect(listBoundaries(schedules, '2027-03-21T12:00', 1)).toEqual(['04-04 02:30 +2']);
  });

  it('counts a repeated time at its first occurrence', () => {
    expect(listBoundaries([createSchedule('02:15', '02:45')], '2027-10-31', 3)).toEqual([
      '10-31 02:15 +2',
      '10-31 02:45 +2',
      '11-01 02:15 +1',
    ]);
  });

  it('falls back to the zone of the process for an unknown zone name', () => {
    const nowMs = new Date(2027, 0, 11, 12).getTime();

    expect(findNextScheduleBoundaryMs([NIGHT_SCHEDULE], nowMs, 'Mars/Olympus')).toBe(
      new Date(2027, 0, 11, 22).getTime(),
    );
  });
});
