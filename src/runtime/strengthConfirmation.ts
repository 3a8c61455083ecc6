import { applyTrigger } from '../domain/filterTimeline';
import { needsConfirmation } from '../domain/strength';
import { changeSettings } from './changeSettings';
import type { RuntimeEvent, RuntimeState } from './runtimeState';
import { isAccessibilityOverlayActive, isOverlayRequested } from './selectors';

const IN_APP_EVENT_TYPES: RuntimeEvent['type'][] = [
  'powerButtonPressed',
  'previewModeChanged',
  'settingsCommitted',
];

/** Keeps the strength if the user can read through it, and restores the confirmed one if not. */
export function endStrengthConfirmation(state: RuntimeState, isReadable: boolean): RuntimeState {
  if (state.filter.confirmationDeadlineMs === null) return state;
  const { percent, confirmedPercent } = state.settings.strength;
  const strength = isReadable ? { confirmedPercent: percent } : { percent: confirmedPercent };
  return applyTrigger(changeSettings(state, { strength }), 'confirmationEnded');
}

export function expireStrengthConfirmation(state: RuntimeState): RuntimeState {
  const hasExpired = state.nowMs >= (state.filter.confirmationDeadlineMs ?? Infinity);
  return hasExpired ? endStrengthConfirmation(state, false) : state;
}

/** An accessibility overlay also covers the shade, so an unreadable strength would lock the user out. */
export function updateStrengthConfirmation(
  previous: RuntimeState,
  state: RuntimeState,
  event: RuntimeEvent,
): RuntimeState {
  if (!needsConfirmation(state.settings.strength)) return endStrengthConfirmation(state, true);

  const isDrawn = isAccessibilityOverlayActive(state) && isOverlayRequested(state);
  const isCausedByApp =
    IN_APP_EVENT_TYPES.includes(event.type) || !isAccessibilityOverlayActive(previous);
  return isDrawn && isCausedByApp ? applyTrigger(state, 'confirmationRequested') : state;
}
