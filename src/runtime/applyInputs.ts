import { advanceTimeline, applyTrigger, reevaluateSchedules } from '../domain/filterTimeline';
import { isPerAppActive } from '../domain/settings';
import { changeSettings } from './changeSettings';
import type { RuntimeInputs, RuntimeState } from './runtimeState';

/** Lets the time pass under the previous inputs, and then applies what changed in them. */
export function applyInputs(previous: RuntimeState, inputs: RuntimeInputs): RuntimeState {
  let state: RuntimeState = { ...advanceTimeline(previous, inputs.nowMs), ...inputs };
  const { settings, device, locale } = inputs;

  if (!device.permissions.overlay && state.filter.status !== 'off') {
    state = applyTrigger(state, 'permissionLost');
  }
  if (!device.permissions.usageAccess && settings.automation.isPerAppEnabled) {
    state = changeSettings(state, {
      automation: { isPerAppEnabled: false },
      hints: { wasUsageAccessRevoked: true },
    });
  }
  if (locale.timeZone !== state.scheduleCursor.timeZone) {
    state = reevaluateSchedules(state, locale.timeZone, 'scheduleLeft');
  } else if (settings.schedules !== previous.settings.schedules) {
    state = reevaluateSchedules(state, locale.timeZone, 'scheduleWithdrawn');
  }
  const wasPerAppActivated =
    isPerAppActive(state.settings.automation) && !isPerAppActive(previous.settings.automation);
  if (wasPerAppActivated && state.visiblePackageNames !== null) {
    state = applyTrigger(state, 'foregroundChanged');
  }
  // A shortened auto-off can already have elapsed.
  return advanceTimeline(state, inputs.nowMs);
}
