import { getZone, MS_PER_MINUTE } from './time';

/** A wall-clock time is a local date and time, encoded as the epoch time of the same UTC fields. */
export interface WallClock {
  convertToWallClockMs(epochMs: number): number;
  /** A repeated time gives its first occurrence. A skipped time moves forward by the gap. */
  convertToEpochMs(wallClockMs: number): number;
}

/**
 * Creates a converter for a period in which the offset changes at most once. A zone lookup is slow
 * on Hermes, so this makes two, and about fifteen more to locate a change.
 */
export function createWallClock(timeZone: string, startMs: number, endMs: number): WallClock {
  const zone = getZone(timeZone);
  const getOffsetMs = (epochMs: number): number => Math.round(zone.offset(epochMs)) * MS_PER_MINUTE;
  const initialOffsetMs = getOffsetMs(startMs);
  const finalOffsetMs = getOffsetMs(endMs);
  const transitionMs =
    initialOffsetMs === finalOffsetMs
      ? Infinity
      : findFirstMinuteMs(startMs, endMs, (epochMs) => getOffsetMs(epochMs) !== initialOffsetMs);

  return {
    convertToWallClockMs: (epochMs) =>
      epochMs + (epochMs < transitionMs ? initialOffsetMs : finalOffsetMs),
    convertToEpochMs(wallClockMs) {
      const withInitialOffsetMs = wallClockMs - initialOffsetMs;
      const withFinalOffsetMs = wallClockMs - finalOffsetMs;
      const isAfterTransition = Math.min(withInitialOffsetMs, withFinalOffsetMs) >= transitionMs;
      return isAfterTransition ? withFinalOffsetMs : withInitialOffsetMs;
    },
  };
}

/** Binary search for a `predicate` that is false at `startMs` and true at `endMs`. */
function findFirstMinuteMs(
  startMs: number,
  endMs: number,
  predicate: (epochMs: number) => boolean,
): number {
  let lowMinute = Math.floor(startMs / MS_PER_MINUTE);
  let highMinute = Math.ceil(endMs / MS_PER_MINUTE);
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (predicate(middleMinute * MS_PER_MINUTE)) highMinute = middleMinute;
    else lowMinute = middleMinute;
  }
  return highMinute * MS_PER_MINUTE;
}
