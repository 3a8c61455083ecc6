import { MS_PER_SECOND } from './time';

const TILT_REVERT_DELAY_MS = MS_PER_SECOND;
const TILT_SETTLE_DURATION_MS = MS_PER_SECOND;
/** A hand is never still, so an angle counts as held while it stays this close. */
const SETTLE_TOLERANCE_DEGREES = 3;

export type TiltState =
  /** The next inclination becomes the baseline. */
  | { phase: 'starting' }
  /** The first inclination that is held becomes the baseline. */
  | { phase: 'settling'; candidate: { degrees: number; heldAtMs: number } | null }
  | { phase: 'tracking'; baselineDegrees: number; isTilted: boolean; revertAtMs: number | null };

export const STARTING_TILT_STATE: TiltState = { phase: 'starting' };
export const SETTLING_TILT_STATE: TiltState = { phase: 'settling', candidate: null };

interface TiltReading {
  inclinationDegrees: number;
  thresholdDegrees: number;
  nowMs: number;
}

/** Applies the deadline that has passed, if any, and then the latest inclination. */
export function stepTilt(previousTilt: TiltState, reading: TiltReading): TiltState {
  const { inclinationDegrees, thresholdDegrees, nowMs } = reading;
  const tilt = applyElapsedDeadline(previousTilt, nowMs);
  switch (tilt.phase) {
    case 'starting':
      return startTracking(inclinationDegrees);
    case 'settling': {
      const isHeld =
        tilt.candidate !== null &&
        tilt.candidate.heldAtMs <= nowMs + TILT_SETTLE_DURATION_MS &&
        Math.abs(inclinationDegrees - tilt.candidate.degrees) <= SETTLE_TOLERANCE_DEGREES;
      const candidate = { degrees: inclinationDegrees, heldAtMs: nowMs + TILT_SETTLE_DURATION_MS };
      return isHeld ? tilt : { phase: 'settling', candidate };
    }
    case 'tracking':
      if (Math.abs(inclinationDegrees - tilt.baselineDegrees) > thresholdDegrees) {
        return { ...tilt, isTilted: true, revertAtMs: null };
      }
      if (!tilt.isTilted) return tilt;
      return {
        ...tilt,
        revertAtMs: Math.min(tilt.revertAtMs ?? Infinity, nowMs + TILT_REVERT_DELAY_MS),
      };
  }
}

export function getTiltDeadlineMs(tilt: TiltState): number | null {
  if (tilt.phase === 'settling') return tilt.candidate?.heldAtMs ?? null;
  return tilt.phase === 'tracking' ? tilt.revertAtMs : null;
}

export function isTilted(tilt: TiltState): boolean {
  return tilt.phase === 'tracking' && tilt.isTilted;
}

function startTracking(baselineDegrees: number): TiltState {
  return { phase: 'tracking', baselineDegrees, isTilted: false, revertAtMs: null };
}

function applyElapsedDeadline(tilt: TiltState, nowMs: number): TiltState {
  if (nowMs < (getTiltDeadlineMs(tilt) ?? Infinity)) return tilt;
  if (tilt.phase === 'settling' && tilt.candidate) return startTracking(tilt.candidate.degrees);
  return tilt.phase === 'tracking' ? startTracking(tilt.baselineDegrees) : tilt;
}
