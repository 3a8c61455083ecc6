import { dequal } from 'dequal/lite';

import { DEFAULT_PATTERN_ID } from '../domain/builtInPatterns';
import { moveClearRegionToHandle } from '../domain/coverage';
import type { FilterTrigger } from '../domain/filterMachine';
import { applyTrigger } from '../domain/filterTimeline';
import { parseForegroundReport } from '../domain/foregroundApps';
import { getStrengthChange, isPerAppActive } from '../domain/settings';
import type { ControlPosition, FailureReason } from '../services/nativeContract';
import { changeSettings } from './changeSettings';
import { createInitialState, type RuntimeEvent, type RuntimeState } from './runtimeState';
import { endStrengthConfirmation } from './strengthConfirmation';

export function applyEvent(state: RuntimeState, event: RuntimeEvent): RuntimeState {
  switch (event.type) {
    case 'powerButtonPressed':
      return applyToggle(state, event.isOn ? 'toggledOn' : 'toggledOff');
    case 'toggleRequested': {
      const isFromNotification = event.source === 'notification';
      const onTrigger =
        event.isBeforeFirstState && !isFromNotification ? 'toggledOnAtColdStart' : 'toggledOn';
      const isNotificationRetained = !event.isOn && isFromNotification;
      return applyToggle(
        { ...state, isNotificationRetained },
        event.isOn ? onTrigger : 'toggledOff',
      );
    }
    case 'pauseRequested':
    case 'peekStarted':
    case 'peekEnded':
    case 'screenTurnedOn':
    case 'screenTurnedOff':
      return applyTrigger(state, event.type);
    case 'strengthStepRequested': {
      const { strength, controls } = state.settings;
      const delta = event.direction === 'increase' ? controls.strengthStep : -controls.strengthStep;
      return changeSettings(state, getStrengthChange(strength.percent + delta));
    }
    case 'notificationDismissed':
      return { ...state, isNotificationRetained: false };
    case 'foregroundAppsChanged':
      return applyForegroundReport(state, event.packageNames);
    case 'tiltChanged':
      return { ...state, inclinationDegrees: event.inclinationDegrees };
    case 'floatingButtonMoved':
      return changeSettings(state, { floatingButton: event.position });
    case 'clearRegionHandleMoved':
      return applyHandleMove(state, event.position, event.isReleased);
    case 'failureOccurred':
      return applyFailure(state, event.reason);
    case 'previewModeChanged':
      return { ...state, previewMode: event.previewMode };
    case 'tiltGaugeChanged':
      return { ...state, isTiltGaugeVisible: event.isVisible };
    case 'strengthConfirmationAnswered':
      return endStrengthConfirmation(state, event.isReadable);
    case 'resetRequested':
      return createInitialState(state);
    case 'processStarted':
    case 'deviceUnlocked':
    case 'evaluationRequested':
    case 'settingsCommitted':
    case 'draftChanged':
      return state;
  }
}

function applyToggle(state: RuntimeState, trigger: FilterTrigger): RuntimeState {
  const isNextForegroundReportPassive =
    isPerAppActive(state.settings.automation) && state.visiblePackageNames === null;
  return applyTrigger({ ...state, isNextForegroundReportPassive }, trigger);
}

function applyForegroundReport(state: RuntimeState, packageNames: string[]): RuntimeState {
  const visiblePackageNames = parseForegroundReport(packageNames);
  if (visiblePackageNames === null || dequal(visiblePackageNames, state.visiblePackageNames)) {
    return state;
  }
  const next = { ...state, visiblePackageNames, isNextForegroundReportPassive: false };
  return state.isNextForegroundReportPassive ? next : applyTrigger(next, 'foregroundChanged');
}

function applyHandleMove(
  state: RuntimeState,
  position: ControlPosition,
  isReleased: boolean,
): RuntimeState {
  const clearRegion = moveClearRegionToHandle(state.settings.appearance.clearRegion, position);
  if (!isReleased) return { ...state, draggedClearRegion: clearRegion };
  return changeSettings({ ...state, draggedClearRegion: null }, { appearance: { clearRegion } });
}

function applyFailure(state: RuntimeState, reason: FailureReason): RuntimeState {
  if (reason === 'image' && state.settings.appearance.patternId !== DEFAULT_PATTERN_ID) {
    return changeSettings(state, { appearance: { patternId: DEFAULT_PATTERN_ID } });
  }
  return applyTrigger({ ...state, previewMode: 'none' }, 'failed');
}
