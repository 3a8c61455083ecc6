import type { Range } from '../../domain/range';

export const DAY_PERIODS = ['AM', 'PM'] as const;
export const MINUTE_RANGE: Range = { min: 0, max: 59 };

/** A time as the user types it. */
export interface TimeEntry {
  hourText: string;
  minuteText: string;
  /** Null on a 24-hour clock. */
  dayPeriod: (typeof DAY_PERIODS)[number] | null;
}

export function createTimeEntry(minuteOfDay: number, uses24HourClock: boolean): TimeEntry {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  return uses24HourClock
    ? { hourText: String(hour).padStart(2, '0'), minuteText, dayPeriod: null }
    : { hourText: String(hour % 12 || 12), minuteText, dayPeriod: hour < 12 ? 'AM' : 'PM' };
}

export function getHourRange({ dayPeriod }: TimeEntry): Range {
  return dayPeriod === null ? { min: 0, max: 23 } : { min: 1, max: 12 };
}

/** Returns null unless `text` is an integer within the range. */
export function parseTimeField(text: string, { min, max }: Range): number | null {
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max ? value : null;
}

/** Returns the minutes after midnight, or null if a field is invalid. */
export function parseTimeEntry(entry: TimeEntry): number | null {
  const hour = parseTimeField(entry.hourText, getHourRange(entry));
  const minute = parseTimeField(entry.minuteText, MINUTE_RANGE);
  if (hour === null || minute === null) return null;
  if (entry.dayPeriod === null) return hour * 60 + minute;
  return ((hour % 12) + (entry.dayPeriod === 'PM' ? 12 : 0)) * 60 + minute;
}
