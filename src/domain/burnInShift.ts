import { MS_PER_MINUTE } from './time';

const BURN_IN_SHIFT_INTERVAL_MS = 3 * MS_PER_MINUTE;
const SHIFT_STEP_DP = 3;
const SHIFT_STEP_COUNT = 8;

/** Moves one step in each interval, out and back, so that no shift is larger than a step. */
export function getBurnInOffsetDp(nowMs: number): number {
  const intervalIndex = Math.floor(nowMs / BURN_IN_SHIFT_INTERVAL_MS) % (2 * SHIFT_STEP_COUNT);
  return Math.abs(intervalIndex - SHIFT_STEP_COUNT) * SHIFT_STEP_DP;
}

export function getNextBurnInShiftMs(nowMs: number): number {
  return (Math.floor(nowMs / BURN_IN_SHIFT_INTERVAL_MS) + 1) * BURN_IN_SHIFT_INTERVAL_MS;
}
