import type { ClearRegion } from '../domain/coverage';
import { INITIAL_FILTER_STATE, type FilterState } from '../domain/filterState';
import { createScheduleCursor, type ScheduleCursor } from '../domain/filterTimeline';
import type { Settings } from '../domain/settings';
import { STARTING_TILT_STATE, type TiltState } from '../domain/tilt';
import type { DeviceState, NativeEvent } from '../services/nativeContract';
import type { DeviceLocale } from '../services/services';
import type { StoredFilter } from '../storage/filterStorage';

/**
 * `live` draws the real overlay whatever the status, and `simulation` withholds it while a screen
 * draws its own picture of it. Neither changes the status.
 */
export type PreviewMode = 'none' | 'live' | 'simulation';

/** What the screens can ask of the runtime. */
export type AppEvent =
  | { type: 'powerButtonPressed'; isOn: boolean }
  | { type: 'pauseRequested' }
  | { type: 'previewModeChanged'; previewMode: PreviewMode }
  | { type: 'tiltGaugeChanged'; isVisible: boolean }
  | { type: 'strengthConfirmationAnswered'; isReadable: boolean }
  | { type: 'resetRequested' };

export type RuntimeEvent =
  | AppEvent
  | (NativeEvent & { isBeforeFirstState?: boolean })
  | { type: 'processStarted' }
  | { type: 'settingsCommitted' }
  | { type: 'draftChanged' };

/** What the runtime reads from outside for each event. */
export interface RuntimeInputs {
  nowMs: number;
  /** The committed settings. */
  settings: Settings;
  device: DeviceState;
  locale: DeviceLocale;
}

export interface RuntimeState extends RuntimeInputs {
  filter: FilterState;
  scheduleCursor: ScheduleCursor;
  /** Null while the foreground is unknown. */
  visiblePackageNames: string[] | null;
  /** The user toggled while the foreground was unknown, so the next report is not a change. */
  isNextForegroundReportPassive: boolean;
  tilt: TiltState;
  inclinationDegrees: number | null;
  isTiltGaugeVisible: boolean;
  previewMode: PreviewMode;
  /** The clear region under the user's finger, which is stored on release. */
  draggedClearRegion: ClearRegion | null;
  /** The filter was turned off from the notification, which therefore stays until dismissed. */
  isNotificationRetained: boolean;
}

export function createInitialState(inputs: RuntimeInputs): RuntimeState {
  const { nowMs, settings, locale } = inputs;
  return {
    ...inputs,
    filter: INITIAL_FILTER_STATE,
    scheduleCursor: createScheduleCursor(settings.schedules, nowMs, locale.timeZone),
    visiblePackageNames: null,
    isNextForegroundReportPassive: false,
    tilt: STARTING_TILT_STATE,
    inclinationDegrees: null,
    isTiltGaugeVisible: false,
    previewMode: 'none',
    draggedClearRegion: null,
    isNotificationRetained: false,
  };
}

/** Continues after a process kill, and starts off after a reboot. */
export function restoreState(
  inputs: RuntimeInputs,
  stored: StoredFilter | undefined,
): RuntimeState {
  if (stored === undefined) return createInitialState(inputs);

  if (stored.bootCount !== inputs.device.bootCount) {
    const filter: FilterState = {
      ...INITIAL_FILTER_STATE,
      cause: 'boot',
      isHeldOffAfterBoot: true,
      confirmationDeadlineMs: stored.filter.confirmationDeadlineMs,
    };
    return { ...createInitialState(inputs), filter };
  }

  // The first step replays the time since `lastEvaluatedAtMs` under the conditions of that time.
  const locale = { ...inputs.locale, timeZone: stored.timeZone };
  const permissions = { ...inputs.device.permissions, overlay: stored.hasOverlayPermission };
  const device = { ...inputs.device, permissions };
  return {
    ...createInitialState({ ...inputs, nowMs: stored.lastEvaluatedAtMs, locale, device }),
    filter: stored.filter,
    isNotificationRetained: stored.isNotificationRetained,
  };
}

/** Off without the machine, which may be what threw. */
export function createFailedState(state: RuntimeState, nowMs: number): RuntimeState {
  const filter: FilterState = {
    ...state.filter,
    status: 'off',
    cause: 'failure',
    onSinceMs: null,
    pausedUntilMs: null,
    wasTurnedOffByScreen: false,
  };
  const scheduleCursor = skipPassedBoundaries(state, nowMs);
  return { ...state, nowMs, filter, scheduleCursor, previewMode: 'none' };
}

/** Keeps the next schedule alarm armed after a failure, unless the schedules are what throws. */
function skipPassedBoundaries(state: RuntimeState, nowMs: number): ScheduleCursor {
  try {
    return createScheduleCursor(state.settings.schedules, nowMs, state.scheduleCursor.timeZone);
  } catch {
    return state.scheduleCursor;
  }
}

export function toStoredFilter(state: RuntimeState): StoredFilter {
  const { filter } = state;
  return {
    filter: filter.status === 'peek' ? { ...filter, status: 'on' } : filter,
    bootCount: state.device.bootCount,
    lastEvaluatedAtMs: state.scheduleCursor.evaluatedAtMs,
    timeZone: state.scheduleCursor.timeZone,
    hasOverlayPermission: state.device.permissions.overlay,
    isNotificationRetained: state.isNotificationRetained,
  };
}
