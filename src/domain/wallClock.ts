import { getZone, MS_PER_DAY, MS_PER_MINUTE } from './time';

/** No zone changes its offset twice within this time. */
const SAMPLE_INTERVAL_MS = 6 * MS_PER_DAY;

interface OffsetChange {
  /** The first wall-clock time after the skipped or repeated ones. */
  wallClockMs: number;
  offsetMs: number;
}

/**
 * Converts a wall-clock time, which is a local date and time encoded as the epoch time of the same
 * UTC fields. A repeated time gives its first occurrence. A skipped time moves forward by the gap.
 */
type ConvertToEpochMs = (wallClockMs: number) => number;

/**
 * Creates a converter for the period from `startMs` to `endMs`. A zone lookup is slow on Hermes, so
 * this makes one for each sample interval, and about fourteen more to locate a change.
 */
export function createWallClockConverter(
  timeZone: string,
  startMs: number,
  endMs: number,
): ConvertToEpochMs {
  const zone = getZone(timeZone);
  const getOffsetMs = (epochMs: number): number => Math.round(zone.offset(epochMs)) * MS_PER_MINUTE;
  const initialOffsetMs = getOffsetMs(startMs);
  const changes: OffsetChange[] = [];
  for (let sampleMs = startMs; sampleMs < endMs; sampleMs += SAMPLE_INTERVAL_MS) {
    const nextSampleMs = sampleMs + SAMPLE_INTERVAL_MS;
    const previousOffsetMs = changes[0]?.offsetMs ?? initialOffsetMs;
    const offsetMs = getOffsetMs(nextSampleMs);
    if (offsetMs === previousOffsetMs) continue;
    const epochMs = findFirstMinuteMs(sampleMs, nextSampleMs, (ms) => getOffsetMs(ms) === offsetMs);
    const wallClockMs = epochMs + Math.max(previousOffsetMs, offsetMs);
    // The latest change comes first.
    changes.unshift({ wallClockMs, offsetMs });
  }

  return (wallClockMs) => {
    const change = changes.find((candidate) => candidate.wallClockMs <= wallClockMs);
    return wallClockMs - (change?.offsetMs ?? initialOffsetMs);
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
