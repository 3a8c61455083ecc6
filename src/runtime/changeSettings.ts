import { applySettingsChange, type SettingsChange } from '../domain/settings';
import type { RuntimeState } from './runtimeState';

/** The runtime stores the result after the step. */
export function changeSettings(state: RuntimeState, change: SettingsChange): RuntimeState {
  return { ...state, settings: applySettingsChange(state.settings, change) };
}
