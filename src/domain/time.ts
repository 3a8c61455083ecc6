import { IANAZone, SystemZone, type Zone } from 'luxon';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Android can report a custom zone id such as `GMT+05:30`, which only the system zone resolves. */
export function getZone(timeZone: string): Zone {
  const zone = IANAZone.create(timeZone);
  return zone.isValid ? zone : SystemZone.instance;
}

export function findEarliestMs(timesMs: (number | null)[]): number | null {
  const presentTimesMs = timesMs.filter((timeMs) => timeMs !== null);
  return presentTimesMs.length === 0 ? null : Math.min(...presentTimesMs);
}

/** Converts `HH:MM` to minutes after midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Converts minutes after midnight to `HH:MM`. */
export function serializeTimeOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
