import type { TFunction } from 'i18next';

import type { OverlayAppearance } from '../domain/appearance';
import { getBrightnessFraction } from '../domain/brightness';
import { getBurnInOffsetDp, getNextBurnInShiftMs } from '../domain/burnInShift';
import { isPlainPatternId } from '../domain/builtInPatterns';
import { getHandlePoint } from '../domain/coverage';
import { getAutoOffAtMs } from '../domain/filterState';
import { getNextScheduleTriggerMs } from '../domain/filterTimeline';
import type { Settings } from '../domain/settings';
import { getOverlayAlpha, getTurnOnStrength, STRENGTH_RANGE } from '../domain/strength';
import { getTiltDeadlineMs } from '../domain/tilt';
import { findEarliestMs } from '../domain/time';
import type {
  ClearRegionHandleState,
  ColdStartState,
  FloatingButtonState,
  NativeState,
  NotificationState,
  OverlayState,
} from '../services/nativeContract';
import type { PatternFileStore } from '../services/services';
import { buildNotification, buildToggleControl } from './buildControlStates';
import { buildOverlayState } from './buildOverlayState';
import { describeStatus } from './describeStatus';
import type { RuntimeState } from './runtimeState';
import {
  getControlStatus,
  getMaxAlpha,
  isAccessibilityOverlayActive,
  isCoveringApp,
  isHiddenByTilt,
  isOverlayRequested,
  isScreenInUse,
  isServiceRequired,
  needsForegroundApps,
  needsTilt,
} from './selectors';

export interface BuildContext {
  /** The committed settings with the draft applied. */
  currentSettings: Settings;
  lastEventSequence: number;
  patternFiles: PatternFileStore;
  t: TFunction;
}

export function buildNativeState(state: RuntimeState, context: BuildContext): NativeState {
  const { filter, device, settings } = state;
  const overlay = buildDrawnOverlay(state, context);
  const hasService = isServiceRequired(state);
  const isShifting =
    overlay !== null && device.isScreenOn && !isPlainPatternId(settings.appearance.patternId);

  return {
    windowType: isAccessibilityOverlayActive(state) ? 'accessibility' : 'application',
    overlay,
    brightnessFraction: isCoveringApp(state)
      ? getLockedBrightness(state, context.currentSettings.appearance)
      : null,
    floatingButton: buildFloatingButton(state, context),
    clearRegionHandle: overlay === null ? null : buildClearRegionHandle(state, context),
    toggleControl: buildToggleControl(getControlStatus(state), context.t),
    notification:
      hasService || state.isNotificationRetained ? buildCurrentNotification(state, context) : null,
    isServiceRequired: hasService,
    monitors: {
      isScreenMonitored: hasService,
      isForegroundMonitored: needsForegroundApps(state) && device.isScreenOn,
      isTiltMonitored: needsTilt(state) && isScreenInUse(state),
    },
    nextAlarmAtMs: findNextDeadlineMs(state, [
      getAutoOffAtMs(filter, settings.automation.autoOffMinutes),
      filter.status === 'paused' ? filter.pausedUntilMs : null,
      device.permissions.overlay ? getNextScheduleTriggerMs(state) : null,
    ]),
    nextTimerAtMs: findNextDeadlineMs(state, [
      filter.confirmationDeadlineMs,
      getTiltDeadlineMs(state.tilt),
      isShifting ? getNextBurnInShiftMs(state.nowMs) : null,
    ]),
    lastEventSequence: context.lastEventSequence,
    coldStartState: buildColdStartState(state, context),
  };
}

/** A deadline is in the past only after a step has thrown. Arming it would repeat that step. */
function findNextDeadlineMs({ nowMs }: RuntimeState, timesMs: (number | null)[]): number | null {
  return findEarliestMs(timesMs.filter((timeMs) => timeMs !== null && timeMs > nowMs));
}

function getDrawnAppearance(state: RuntimeState, context: BuildContext): OverlayAppearance {
  const { appearance } = context.currentSettings;
  return {
    ...appearance,
    coverageArea: isHiddenByTilt(state) ? 'full' : appearance.coverageArea,
    clearRegion: state.draggedClearRegion ?? appearance.clearRegion,
  };
}

function buildDrawnOverlay(state: RuntimeState, context: BuildContext): OverlayState | null {
  const { currentSettings, patternFiles } = context;
  const strength = isHiddenByTilt(state) ? STRENGTH_RANGE.max : currentSettings.strength.percent;
  if (!isOverlayRequested(state) || strength === 0) return null;

  const alpha = state.filter.status === 'peek' ? 0 : getOverlayAlpha(strength, getMaxAlpha(state));
  const overlay = buildOverlayState(getDrawnAppearance(state, context), alpha, patternFiles);
  const isSliderDragged = currentSettings !== state.settings;
  return {
    ...overlay,
    offsetDp: getBurnInOffsetDp(state.nowMs),
    fadeDurationMs: isSliderDragged ? 0 : overlay.fadeDurationMs,
  };
}

function getLockedBrightness(state: RuntimeState, appearance: OverlayAppearance): number | null {
  const isLocked = appearance.isBrightnessLocked && state.device.permissions.writeSettings;
  return isLocked ? getBrightnessFraction(appearance.brightnessPercent) : null;
}

function buildFloatingButton(
  state: RuntimeState,
  context: BuildContext,
): FloatingButtonState | null {
  const { isEnabled, xFraction, yFraction, sizeDp, opacityPercent } =
    context.currentSettings.floatingButton;
  if (!isEnabled || !state.device.permissions.overlay) return null;
  return { position: { xFraction, yFraction }, sizeDp, alpha: opacityPercent / 100 };
}

function buildClearRegionHandle(
  state: RuntimeState,
  context: BuildContext,
): ClearRegionHandleState | null {
  const { coverageArea, clearRegion } = context.currentSettings.appearance;
  // During the live preview, the handle would lie over the controls that edit the region.
  const isOffered =
    state.settings.controls.isClearRegionHandleEnabled && state.previewMode === 'none';
  if (!isOffered || coverageArea !== 'clearRegion') return null;
  return {
    position: getHandlePoint(state.draggedClearRegion ?? clearRegion),
    accessibilityLabel: context.t('notification.clearRegionHandle'),
  };
}

function buildCurrentNotification(state: RuntimeState, { t }: BuildContext): NotificationState {
  const status = getControlStatus(state);
  const strength = state.settings.strength.percent;
  return buildNotification({ status, strength, text: describeStatus(state, t) }, t);
}

function buildColdStartState(state: RuntimeState, context: BuildContext): ColdStartState {
  const { t, patternFiles } = context;
  const { appearance } = state.settings;
  const strength = getTurnOnStrength(state.settings.strength.percent);
  const alpha = getOverlayAlpha(strength, state.device.maxAlpha);
  return {
    overlay: buildOverlayState(appearance, alpha, patternFiles),
    brightnessFraction: getLockedBrightness(state, appearance),
    notification: buildNotification({ status: 'on', strength, text: t('status.onBy.manual') }, t),
    toggleControlWhenOn: buildToggleControl('on', t),
    toggleControlWhenOff: buildToggleControl('off', t),
  };
}
