import * as z from 'zod/mini';

import { createFlagSchema, createListSchema, idSchema } from './fieldSchemas';
import { memoizeLatest } from './memoizeLatest';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, parseTimeOfDay } from './time';
import { createWallClockConverter } from './wallClock';

export const MAX_SCHEDULE_COUNT = 50;

/** Two weeks and a day: daylight saving can skip one occurrence of a weekly schedule. */
export const HORIZON_DAYS = 15;
/** Covers a zone's offset from UTC, an occurrence of a whole day and a daylight-saving shift. */
const MARGIN_DAYS = 3;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const scheduleSchema = z.object({
  id: idSchema,
  /** The days on which the schedule starts. 0 is Sunday. */
  weekdays: createListSchema(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1)),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  isEnabled: createFlagSchema(false),
});

export type Schedule = z.infer<typeof scheduleSchema>;

export interface SchedulePosition {
  isWithin: boolean;
  /** The next time at which `isWithin` changes. */
  nextBoundaryMs: number | null;
  /** The next time at which `isWithin` becomes true. */
  nextEntryMs: number | null;
  /** The next start of any schedule, including a start inside another schedule. */
  nextStartMs: number | null;
}

interface Occurrence {
  startMs: number;
  endMs: number;
}

/** Each boundary of one day needs the same list, whose zone lookups are slow on Hermes. */
const listOccurrencesWithCache = memoizeLatest(listOccurrences);

export function isWithinSchedules(schedules: Schedule[], nowMs: number, timeZone: string): boolean {
  return getSchedulePosition(schedules, nowMs, timeZone).isWithin;
}

/** Returns a time later than `nowMs`, or null when no boundary falls within `HORIZON_DAYS`. */
export function findNextScheduleBoundaryMs(
  schedules: Schedule[],
  nowMs: number,
  timeZone: string,
): number | null {
  return getSchedulePosition(schedules, nowMs, timeZone).nextBoundaryMs;
}

export function getSchedulePosition(
  schedules: Schedule[],
  nowMs: number,
  timeZone: string,
): SchedulePosition {
  const occurrences = listOccurrencesWithCache(schedules, Math.floor(nowMs / MS_PER_DAY), timeZone);
  const findStartAfterMs = (timeMs: number): number | null =>
    occurrences.find(({ startMs }) => startMs > timeMs)?.startMs ?? null;

  let coveredUntilMs = nowMs;
  for (const { startMs, endMs } of occurrences) {
    if (startMs > coveredUntilMs) break;
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  const isWithin = coveredUntilMs > nowMs;
  const hasEnd = coveredUntilMs <= nowMs + HORIZON_DAYS * MS_PER_DAY;
  const nextExitMs = hasEnd ? coveredUntilMs : null;
  const nextEntryMs = findStartAfterMs(coveredUntilMs);
  return {
    isWithin,
    nextBoundaryMs: isWithin ? nextExitMs : nextEntryMs,
    nextEntryMs,
    nextStartMs: findStartAfterMs(nowMs),
  };
}

/** Equal times mean 24 hours. */
export function getDurationMinutes(schedule: Pick<Schedule, 'startTime' | 'endTime'>): number {
  const differenceMinutes = parseTimeOfDay(schedule.endTime) - parseTimeOfDay(schedule.startTime);
  return differenceMinutes > 0 ? differenceMinutes : differenceMinutes + MINUTES_PER_DAY;
}

/** Lists the occurrences of the enabled schedules around a UTC day, sorted by start. */
function listOccurrences(schedules: Schedule[], epochDay: number, timeZone: string): Occurrence[] {
  const enabledSchedules = schedules.filter(({ isEnabled }) => isEnabled);
  if (enabledSchedules.length === 0) return [];

  const firstDay = epochDay - MARGIN_DAYS;
  const lastDay = epochDay + HORIZON_DAYS + MARGIN_DAYS;
  const convertToEpochMs = createWallClockConverter(
    timeZone,
    (firstDay - 1) * MS_PER_DAY,
    (lastDay + 2) * MS_PER_DAY,
  );
  const occurrences: Occurrence[] = [];
  for (const schedule of enabledSchedules) {
    const startOffsetMs = parseTimeOfDay(schedule.startTime) * MS_PER_MINUTE;
    const endOffsetMs = startOffsetMs + getDurationMinutes(schedule) * MS_PER_MINUTE;
    for (let day = firstDay; day <= lastDay; day++) {
      if (!schedule.weekdays.includes((day + EPOCH_WEEKDAY) % 7)) continue;
      const startMs = convertToEpochMs(day * MS_PER_DAY + startOffsetMs);
      const endMs = convertToEpochMs(day * MS_PER_DAY + endOffsetMs);
      if (startMs < endMs) occurrences.push({ startMs, endMs });
    }
  }
  return occurrences.sort((first, second) => first.startMs - second.startMs);
}
