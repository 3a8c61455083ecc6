import { MS_PER_DAY } from '../domain/time';
import { formatTimeOfDay, formatUpcomingTime, formatWeekday } from './formatTime';

const format = { language: 'en', timeZone: 'Europe/Berlin', uses24HourClock: true };

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', 'en', true, /^00:05$/],
    ['00:05', 'en', false, /^12:05\sAM$/],
    ['12:00', 'en', false, /^12:00\sPM$/],
    ['22:30', 'de', true, /^22:30$/],
    ['22:30', 'ja', false, /^午後10:30$/],
  ])('formats %s in %s with uses24HourClock %s', (time, language, uses24HourClock, expected) => {
    expect(formatTimeOfDay(time, { ...format, language, uses24HourClock })).toMatch(expected);
  });
});

describe('formatUpcomingTime', () => {
  const timeMs = Date.parse('2027-01-12T22:00:00+01:00');

  it('uses the given zone', () => {
    expect(formatUpcomingTime(timeMs, timeMs, { ...format, timeZone: 'Asia/Kolkata' })).toBe(
      '02:30',
    );
  });

  it('adds the weekday from a distance of one day', () => {
    expect(formatUpcomingTime(timeMs, timeMs - MS_PER_DAY + 1, format)).toBe('22:00');
    expect(formatUpcomingTime(timeMs, timeMs - MS_PER_DAY, format)).toBe('Tue 22:00');
  });
});

describe('formatWeekday', () => {
  it.each([
    [0, 'long', 'en', 'Sunday'],
    [6, 'short', 'en', 'Sat'],
    [1, 'long', 'de', 'Montag'],
    [3, 'narrow', 'ja', '水'],
  ])('formats %i as %s in %s', (weekday, width, language, expected) => {
    expect(formatWeekday(weekday, width, language)).toBe(expected);
  });
});
