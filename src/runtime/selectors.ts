import { isOnOrPeeking } from '../domain/filterState';
import { isAnyAppVisible } from '../domain/foregroundApps';
import { isPerAppActive } from '../domain/settings';
import { FULL_STRENGTH_ALPHA } from '../domain/strength';
import { isTilted } from '../domain/tilt';
import type { ControlStatus } from '../services/nativeContract';
import type { RuntimeState } from './runtimeState';

export function getControlStatus({ filter }: RuntimeState): ControlStatus {
  return filter.status === 'peek' ? 'on' : filter.status;
}

export function isAccessibilityOverlayActive({ settings, device }: RuntimeState): boolean {
  return settings.controls.isAccessibilityOverlayEnabled && device.isAccessibilityServiceConnected;
}

export function getMaxAlpha(state: RuntimeState): number {
  return isAccessibilityOverlayActive(state) ? FULL_STRENGTH_ALPHA : state.device.maxAlpha;
}

export function isExcludedAppVisible({ settings, visiblePackageNames }: RuntimeState): boolean {
  return isAnyAppVisible(settings.automation.excludedPackageNames, visiblePackageNames);
}

/** Whether the status asks for the pattern in the present app. */
export function isCoveringApp(state: RuntimeState): boolean {
  return isOnOrPeeking(state.filter) && !isExcludedAppVisible(state);
}

/** Whether the status or the preview asks for the overlay. Strength 0 still removes the window. */
export function isOverlayRequested(state: RuntimeState): boolean {
  if (!state.device.permissions.overlay || state.previewMode === 'simulation') return false;
  return state.previewMode === 'live' || isCoveringApp(state);
}

export function isHiddenByTilt({ settings, filter, tilt }: RuntimeState): boolean {
  return settings.automation.isTiltEnabled && filter.status === 'on' && isTilted(tilt);
}

export function needsForegroundApps({ settings, device, filter }: RuntimeState): boolean {
  const { automation } = settings;
  if (!device.permissions.overlay || !device.permissions.usageAccess) return false;
  return (
    isPerAppActive(automation) ||
    (isOnOrPeeking(filter) && automation.excludedPackageNames.length > 0)
  );
}

export function needsTilt({ settings, filter, isTiltGaugeVisible }: RuntimeState): boolean {
  return isTiltGaugeVisible || (settings.automation.isTiltEnabled && isOnOrPeeking(filter));
}

export function isScreenInUse({ device }: RuntimeState): boolean {
  return device.isScreenOn && !device.isLocked;
}

/** Schedules are enabled, but only the running service can keep them on the minute. */
export function lacksExactAlarms({ settings, device }: RuntimeState): boolean {
  return (
    !device.permissions.exactAlarm &&
    !isPerAppActive(settings.automation) &&
    settings.schedules.some(({ isEnabled }) => isEnabled)
  );
}

export function isServiceRequired(state: RuntimeState): boolean {
  const { settings, filter } = state;
  if (!state.device.permissions.overlay) return false;
  return (
    filter.status !== 'off' ||
    settings.floatingButton.isEnabled ||
    settings.automation.turnsOnWithScreen ||
    isPerAppActive(settings.automation) ||
    (filter.wasTurnedOffByScreen && state.scheduleCursor.isWithin) ||
    lacksExactAlarms(state)
  );
}
