import * as fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';

import { createSchedule, EVERY_WEEKDAY } from '../../dev/testing/sampleSettings';
import { findNextScheduleBoundaryMs, isWithinSchedules } from './schedule';
import { MS_PER_DAY, MS_PER_MINUTE, serializeTimeOfDay } from './time';

const SEED = 1;
const RUNS_PER_DAY = 1;
const YEAR = 2027;
const WEEK_MS = 7 * MS_PER_DAY;

/** Offset changes that no zone has in `YEAR`. */
const UNUSUAL_DAYS = [
  ['Pacific/Apia', '2011-12-30T10:00Z'], // A whole day is skipped.
  ['America/Sao_Paulo', '2018-02-18T02:00Z'], // The hour before midnight is repeated.
  ['Asia/Pyongyang', '2018-05-04T15:00Z'], // The half hour before midnight is skipped.
  ['Africa/Cairo', '2010-09-12T12:00Z'], // Between two changes that are three weeks apart.
  ['America/Recife', '2000-10-08T03:00Z'], // Two changes that are one week apart.
].map(([zone, time]) => ({ zone, changeMs: Date.parse(time) }));

/** Returns, to within an hour, the offset changes of `YEAR`, or one ordinary day if it has none. */
function listTestDays(zone) {
  const getOffset = (timeMs) => IANAZone.create(zone).offset(timeMs);
  const days = [];
  for (let weekMs = Date.UTC(YEAR, 0); weekMs < Date.UTC(YEAR + 1, 0); weekMs += WEEK_MS) {
    const offset = getOffset(weekMs);
    if (offset === getOffset(weekMs + WEEK_MS)) continue;
    let changeMs = weekMs;
    for (let stepMs = WEEK_MS / 2; stepMs > 30 * MS_PER_MINUTE; stepMs /= 2) {
      if (getOffset(changeMs + stepMs) === offset) changeMs += stepMs;
    }
    days.push({ zone, changeMs });
  }
  return days.length > 0 ? days : [{ zone, changeMs: Date.UTC(YEAR, 5) }];
}

/** The oracle: Luxon resolves each wall-clock time by itself. */
function resolveWallClockMs(date, timeOfDay, zone) {
  const time = DateTime.fromISO(`${date.toISODate()}T${timeOfDay}`, { zone });
  return Math.min(...time.getPossibleOffsets().map((candidate) => candidate.toMillis()));
}

function listExpectedOccurrences(schedules, { zone, changeMs }) {
  const dates = [-3, -2, -1, 0, 1, 2, 3].map((days) =>
    DateTime.fromMillis(changeMs, { zone: 'utc' }).plus({ days }),
  );
  return schedules.flatMap(({ weekdays, startTime, endTime }) =>
    dates
      .filter((date) => weekdays.includes(date.weekday % 7))
      .map((date) => [
        resolveWallClockMs(date, startTime, zone),
        resolveWallClockMs(endTime > startTime ? date : date.plus({ days: 1 }), endTime, zone),
      ]),
  );
}

/** Compares each start and end within a day of the change, and the millisecond before it. */
function expectAgreementWithOracle(schedules, day) {
  const occurrences = listExpectedOccurrences(schedules, day);
  const isWithin = (timeMs) => occurrences.some(([start, end]) => start <= timeMs && timeMs < end);
  const lastMs = day.changeMs + MS_PER_DAY;
  const timesMs = occurrences.flat().filter((ms) => Math.abs(ms - day.changeMs) <= MS_PER_DAY);
  const boundariesMs = timesMs.filter((timeMs) => isWithin(timeMs) !== isWithin(timeMs - 1));

  for (const nowMs of timesMs.flatMap((timeMs) => [timeMs - 1, timeMs])) {
    const boundaryMs = findNextScheduleBoundaryMs(schedules, nowMs, day.zone) ?? Infinity;
    expect({
      ...day,
      nowMs,
      isWithin: isWithinSchedules(schedules, nowMs, day.zone),
      boundaryMs: boundaryMs > lastMs ? Infinity : boundaryMs,
    }).toEqual({
      ...day,
      nowMs,
      isWithin: isWithin(nowMs),
      boundaryMs: Math.min(...boundariesMs.filter((timeMs) => timeMs > nowMs)),
    });
  }
}

/** Quarter hours from 22:00 to 04:00, when the clocks change, and now and then any minute. */
const timeOfDayArbitrary = fc
  .oneof(
    { arbitrary: fc.nat(24).map((quarter) => (22 * 60 + quarter * 15) % 1440), weight: 5 },
    { arbitrary: fc.nat(1439), weight: 1 },
  )
  .map(serializeTimeOfDay);
const schedulesArbitrary = fc.array(
  fc
    .tuple(timeOfDayArbitrary, timeOfDayArbitrary, fc.subarray(EVERY_WEEKDAY, { minLength: 4 }))
    .map((fields) => createSchedule(...fields)),
  { minLength: 1, maxLength: 2 },
);

function checkDays(days, numRuns) {
  days.forEach((day, index) => {
    fc.assert(
      fc.property(schedulesArbitrary, (schedules) => expectAgreementWithOracle(schedules, day)),
      { seed: SEED + index, numRuns, unbiased: true },
    );
  });
}

describe('schedules agree with Luxon', () => {
  it('in every IANA zone, on each of its daylight-saving days', () => {
    checkDays(Intl.supportedValuesOf('timeZone').flatMap(listTestDays), RUNS_PER_DAY);
  });

  it.each([
    ['a half-hour shift', 'Australia/Lord_Howe'],
    ['a two-hour shift', 'Antarctica/Troll'],
    ['a change at 02:45', 'Pacific/Chatham'],
    ['a change at midnight', 'America/Santiago'],
    ['a repeated midnight', 'America/Havana'],
  ])('for %s, in %s', (_, zone) => {
    checkDays(listTestDays(zone), 10 * RUNS_PER_DAY);
  });

  it('on unusual days of the past', () => {
    checkDays(UNUSUAL_DAYS, 10 * RUNS_PER_DAY);
  });
});
