import { wasTurnedOn } from '../domain/filterState';
import { getTurnOnStrength } from '../domain/strength';
import { applyEvent } from './applyEvent';
import { applyInputs } from './applyInputs';
import { changeSettings } from './changeSettings';
import type { RuntimeEvent, RuntimeInputs, RuntimeState } from './runtimeState';
import { isOverlayRequested, needsForegroundApps } from './selectors';
import { expireStrengthConfirmation, updateStrengthConfirmation } from './strengthConfirmation';
import { updateTilt } from './updateTilt';

/** The pure step: elapsed deadlines first, then the event, then what follows from both. */
export function stepRuntime(
  previous: RuntimeState,
  event: RuntimeEvent,
  inputs: RuntimeInputs,
): RuntimeState {
  let state = expireStrengthConfirmation(applyInputs(previous, inputs));
  state = applyEvent(state, event);
  if (wasTurnedOn(previous.filter, state.filter)) state = applyTurnOn(state);
  if (!needsForegroundApps(state)) {
    state = { ...state, visiblePackageNames: null, isNextForegroundReportPassive: false };
  }
  // A handle that is removed during a drag may never report its release.
  if (!isOverlayRequested(state)) state = { ...state, draggedClearRegion: null };
  state = updateTilt(previous, state, event);
  return updateStrengthConfirmation(previous, state, event);
}

function applyTurnOn(turnedOn: RuntimeState): RuntimeState {
  let state = { ...turnedOn, isNotificationRetained: false };
  const { strength, hints } = state.settings;
  const percent = getTurnOnStrength(strength.percent);
  if (percent !== strength.percent) state = changeSettings(state, { strength: { percent } });
  return hints.hasTurnedOn ? state : changeSettings(state, { hints: { hasTurnedOn: true } });
}
