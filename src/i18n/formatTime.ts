import { DateTime } from 'luxon';

import type { Language } from '../domain/settings';
import { getZone, MS_PER_DAY, MS_PER_MINUTE, parseTimeOfDay } from '../domain/time';

export interface TimeFormat {
  language: Language;
  timeZone: string;
  uses24HourClock: boolean;
}

/** 1970-01-04 was a Sunday. */
const FIRST_SUNDAY_MS = 3 * MS_PER_DAY;

/** Adds the weekday to a time that is a day or more away. */
export function formatUpcomingTime(timeMs: number, nowMs: number, format: TimeFormat): string {
  const weekday = timeMs - nowMs >= MS_PER_DAY ? 'short' : undefined;
  return DateTime.fromMillis(timeMs, {
    zone: getZone(format.timeZone),
    locale: format.language,
  }).toLocaleString({ ...getClockOptions(format), ...(weekday && { weekday }) });
}

/** Formats `HH:MM`. */
export function formatTimeOfDay(timeOfDay: string, format: TimeFormat): string {
  const timeMs = parseTimeOfDay(timeOfDay) * MS_PER_MINUTE;
  return createUtcTime(timeMs, format.language).toLocaleString(getClockOptions(format));
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  width: 'narrow' | 'short' | 'long',
  language: Language,
): string {
  const timeMs = FIRST_SUNDAY_MS + weekday * MS_PER_DAY;
  return createUtcTime(timeMs, language).toLocaleString({ weekday: width });
}

function createUtcTime(timeMs: number, language: Language): DateTime {
  return DateTime.fromMillis(timeMs, { zone: 'utc', locale: language });
}

function getClockOptions({ uses24HourClock }: TimeFormat): Intl.DateTimeFormatOptions {
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}
