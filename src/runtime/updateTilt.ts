import { isOnOrPeeking, wasTurnedOn } from '../domain/filterState';
import { SETTLING_TILT_STATE, STARTING_TILT_STATE, stepTilt } from '../domain/tilt';
import type { RuntimeEvent, RuntimeState } from './runtimeState';
import { isScreenInUse, needsTilt } from './selectors';

/** Chooses when the baseline is taken anew, and feeds the latest inclination to the tracker. */
export function updateTilt(
  previous: RuntimeState,
  state: RuntimeState,
  event: RuntimeEvent,
): RuntimeState {
  if (!needsTilt(state)) return { ...state, tilt: STARTING_TILT_STATE, inclinationDegrees: null };
  if (!isScreenInUse(state)) {
    return { ...state, tilt: SETTLING_TILT_STATE, inclinationDegrees: null };
  }

  const wasResumed = previous.filter.status === 'paused' && isOnOrPeeking(state.filter);
  let { tilt } = state;
  if (event.type === 'screenTurnedOn') tilt = SETTLING_TILT_STATE;
  else if (wasResumed || wasTurnedOn(previous.filter, state.filter)) tilt = STARTING_TILT_STATE;

  const { inclinationDegrees, nowMs } = state;
  if (inclinationDegrees === null) return { ...state, tilt };
  const thresholdDegrees = state.settings.automation.tiltThresholdDegrees;
  return { ...state, tilt: stepTilt(tilt, { inclinationDegrees, thresholdDegrees, nowMs }) };
}
