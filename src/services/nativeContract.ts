/** The values that cross between TypeScript and Kotlin, as JSON. Kotlin mirrors these types. */

import type { Rectangle } from '../domain/coverage';

/**
 * The position of a draggable control, in fractions of the distance that it can travel: 0 is flush
 * with the left or top edge and 1 with the right or bottom edge, on a display of any size.
 */
export interface ControlPosition {
  xFraction: number;
  yFraction: number;
}

export interface OverlayState {
  /** `asset:///patterns/<id>.png` for a built-in tile, or a `file://` URI for a custom tile. */
  patternUri: string;
  /** The drawn side length of one square tile, with zoom applied. */
  patternSizeDp: number;
  /** Clockwise rotation about the top left corner of the display. */
  angleDegrees: number;
  /** Translation along both axes, applied after the rotation. */
  offsetDp: number;
  /** 4×5, row-major, in sRGB. The offsets in the fifth column range from 0 to 1. */
  colorMatrix: number[];
  coveredRectangles: Rectangle[];
  /** 0 keeps the window and draws nothing, which is the state during a peek. */
  alpha: number;
  /** Duration of the transition to `alpha`. */
  fadeDurationMs: number;
}

export type ControlStatus = 'off' | 'on' | 'paused';

/** What the Quick Settings tile, the widget and the floating button show and request. */
export interface ToggleControlState {
  status: ControlStatus;
  label: string;
  statusText: string;
  /** The `isOn` of the `toggleRequested` event that a tap sends. */
  isOnAfterTap: boolean;
}

export interface FloatingButtonState {
  position: ControlPosition;
  sizeDp: number;
  alpha: number;
}

export interface ClearRegionHandleState {
  position: ControlPosition;
  accessibilityLabel: string;
}

export type NotificationActionType =
  'turnOn' | 'turnOff' | 'pause' | 'resume' | 'decreaseStrength' | 'increaseStrength';

export interface NotificationAction {
  type: NotificationActionType;
  label: string;
  isEnabled: boolean;
}

export interface NotificationState {
  channelName: string;
  status: ControlStatus;
  /** The status and the strength. */
  title: string;
  /** The cause of the status, and when it ends. */
  text: string;
  /** Shown only in the expanded layout. */
  expandedHint: string | null;
  /** Always four, in this order: turn on or off, pause or resume, decrease, increase. */
  actions: NotificationAction[];
}

export interface MonitorState {
  isScreenMonitored: boolean;
  /** The monitor reports the visible apps once when it starts, and then each change. */
  isForegroundMonitored: boolean;
  /** The monitor reports the inclination once when it starts, and then each change of 1°. */
  isTiltMonitored: boolean;
}

/** What Kotlin shows for a toggle that arrives before the first `NativeState` of a process. */
export interface ColdStartState {
  overlay: OverlayState;
  brightnessFraction: number | null;
  notification: NotificationState;
  toggleControlWhenOn: ToggleControlState;
  toggleControlWhenOff: ToggleControlState;
}

export interface NativeState {
  /** The window type of the pattern, the floating button and the clear-region handle. */
  windowType: 'application' | 'accessibility';
  /** Null removes the window. */
  overlay: OverlayState | null;
  /** A linear fraction of the maximum brightness. Null restores the original level and mode. */
  brightnessFraction: number | null;
  floatingButton: FloatingButtonState | null;
  clearRegionHandle: ClearRegionHandleState | null;
  toggleControl: ToggleControlState;
  /** Ongoing and never null while `isServiceRequired`; dismissible otherwise. */
  notification: NotificationState | null;
  isServiceRequired: boolean;
  monitors: MonitorState;
  /** Served by an in-process timer and by AlarmManager, which wakes the phone. */
  nextAlarmAtMs: number | null;
  /** Served by an in-process timer only, which never wakes the phone. */
  nextTimerAtMs: number | null;
  /** Acknowledges each event up to this sequence number. 0 before the first event. */
  lastEventSequence: number;
  coldStartState: ColdStartState;
}

export interface Permissions {
  overlay: boolean;
  notifications: boolean;
  writeSettings: boolean;
  usageAccess: boolean;
  exactAlarm: boolean;
  unrestrictedBattery: boolean;
}

export type PermissionName = keyof Permissions;

export interface DeviceState {
  bootCount: number;
  /** The highest alpha at which touches pass through an application overlay. */
  maxAlpha: number;
  permissions: Permissions;
  isScreenOn: boolean;
  isLocked: boolean;
  isAccessibilityServiceConnected: boolean;
  hasTiltSensor: boolean;
}

export type ToggleSource = 'quickSettingsTile' | 'widget' | 'notification' | 'floatingButton';

export type FailureReason = 'window' | 'service' | 'image';

export type NativeEventBody =
  | { type: 'toggleRequested'; isOn: boolean; source: ToggleSource }
  | { type: 'pauseRequested' }
  | { type: 'strengthStepRequested'; direction: 'decrease' | 'increase' }
  | { type: 'notificationDismissed' }
  | { type: 'peekStarted' }
  | { type: 'peekEnded' }
  | { type: 'screenTurnedOn' }
  | { type: 'screenTurnedOff' }
  | { type: 'deviceUnlocked' }
  | { type: 'foregroundAppsChanged'; packageNames: string[] }
  /** 0° is flat with the screen up, and 90° is upright. */
  | { type: 'tiltChanged'; inclinationDegrees: number }
  /** Sent once, on release. */
  | { type: 'floatingButtonMoved'; position: ControlPosition }
  /** Sent for each move of the drag, and once more on release. */
  | { type: 'clearRegionHandleMoved'; position: ControlPosition; isReleased: boolean }
  | { type: 'failureOccurred'; reason: FailureReason }
  /** A deadline, a boot, a return to the app, or a change of clock, zone, locale or DeviceState. */
  | { type: 'evaluationRequested' };

/** `sequence` starts at 1 in each process. */
export type NativeEvent = NativeEventBody & { sequence: number };

export type SystemSettingsScreen = PermissionName | 'accessibility' | 'appInfo';

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri: string | null;
  role: 'camera' | 'dialer' | null;
}

/** `requested` means that Android shows its own dialog and does not report the answer. */
export type PlacementResult = 'added' | 'requested' | 'declined' | 'unsupported';
