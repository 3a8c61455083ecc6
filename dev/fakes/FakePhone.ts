import { findEarliestMs } from '../../src/domain/time';
import type {
  DeviceState,
  NativeEventBody,
  NotificationActionType,
  OverlayState,
  Permissions,
  ToggleControlState,
} from '../../src/services/nativeContract';
import type { DeviceLocale } from '../../src/services/services';
import type { FakeServices } from './createFakeServices';

const NOTIFICATION_EVENTS: Record<NotificationActionType, NativeEventBody> = {
  turnOn: { type: 'toggleRequested', isOn: true, source: 'notification' },
  resume: { type: 'toggleRequested', isOn: true, source: 'notification' },
  turnOff: { type: 'toggleRequested', isOn: false, source: 'notification' },
  pause: { type: 'pauseRequested' },
  decreaseStrength: { type: 'strengthStepRequested', direction: 'decrease' },
  increaseStrength: { type: 'strengthStepRequested', direction: 'increase' },
};

/** What the user and Android do to the app from outside. The simulator and the tests share it. */
export class FakePhone {
  constructor(readonly services: FakeServices) {}

  /** The pattern on the display, which a cold toggle draws before the runtime has started. */
  getOverlay(): OverlayState | null {
    const { state, coldStartState } = this.services.overlay;
    if (state !== null) return state.overlay;
    return this.services.overlay.isColdToggleOn() ? (coldStartState?.overlay ?? null) : null;
  }

  getToggleControl(): ToggleControlState | undefined {
    const { state, coldStartState } = this.services.overlay;
    if (state !== null) return state.toggleControl;
    return this.services.overlay.isColdToggleOn()
      ? coldStartState?.toggleControlWhenOn
      : coldStartState?.toggleControlWhenOff;
  }

  sendEvent(event: NativeEventBody): void {
    this.services.overlay.enqueueEvent(event);
  }

  tapToggleControl(source: 'quickSettingsTile' | 'widget' | 'floatingButton'): void {
    const isOn = this.getToggleControl()?.isOnAfterTap ?? true;
    this.sendControlEvent({ type: 'toggleRequested', isOn, source });
  }

  tapNotificationAction(type: NotificationActionType): void {
    this.sendControlEvent(NOTIFICATION_EVENTS[type]);
  }

  /** Leaves the system screen, if one is open, and returns to the app. */
  setPermissions(permissions: Partial<Permissions>): void {
    const { deviceState } = this.services.overlay;
    this.setDeviceState({ permissions: { ...deviceState.permissions, ...permissions } });
  }

  setDeviceState(change: Partial<DeviceState>): void {
    this.changeDeviceState(change);
    this.services.permissions.currentScreen = null;
    this.sendEvent({ type: 'evaluationRequested' });
  }

  setLocale(change: Partial<DeviceLocale>): void {
    this.services.locale.current = { ...this.services.locale.current, ...change };
    this.sendEvent({ type: 'evaluationRequested' });
  }

  showApps(...packageNames: string[]): void {
    this.services.overlay.visiblePackageNames = packageNames;
    this.services.overlay.reportForeground();
  }

  setInclination(inclinationDegrees: number): void {
    this.services.overlay.inclinationDegrees = inclinationDegrees;
    this.services.overlay.reportInclination();
  }

  turnScreenOff(): void {
    this.changeScreen({ isScreenOn: false, isLocked: true }, 'screenTurnedOff');
  }

  /** The phone stays locked until `unlockDevice`. */
  turnScreenOn(): void {
    this.changeScreen({ isScreenOn: true }, 'screenTurnedOn');
  }

  unlockDevice(): void {
    this.changeScreen({ isLocked: false }, 'deviceUnlocked');
  }

  /** Delivers each alarm and timer on the way, at its time. */
  advanceTime(durationMs: number): void {
    const { clock, overlay } = this.services;
    const endMs = clock.nowMs + durationMs;
    for (;;) {
      const deadlineMs = findEarliestMs([overlay.alarmAtMs, overlay.timerAtMs]);
      if (deadlineMs === null || deadlineMs > endMs) break;
      clock.nowMs = Math.max(clock.nowMs, deadlineMs);
      if (overlay.alarmAtMs === deadlineMs) overlay.alarmAtMs = null;
      if (overlay.timerAtMs === deadlineMs) overlay.timerAtMs = null;
      this.sendEvent({ type: 'evaluationRequested' });
    }
    clock.nowMs = endMs;
  }

  /** The user sets the clock, and Android broadcasts the change. */
  setClock(nowMs: number): void {
    this.services.clock.nowMs = nowMs;
    this.sendEvent({ type: 'evaluationRequested' });
  }

  /** The next event or alarm starts a new process. */
  killProcess(): void {
    this.services.overlay.endProcess();
  }

  /** Ends with the boot broadcast, on an unlocked screen. */
  rebootDevice(): void {
    const { overlay } = this.services;
    this.killProcess();
    overlay.alarmAtMs = null;
    const bootCount = overlay.deviceState.bootCount + 1;
    this.setDeviceState({ bootCount, isScreenOn: true, isLocked: false });
  }

  private sendControlEvent(event: NativeEventBody): void {
    if (this.services.overlay.deviceState.permissions.overlay) this.sendEvent(event);
    else void this.services.permissions.requestPermission('overlay');
  }

  private changeDeviceState(change: Partial<DeviceState>): void {
    this.services.overlay.deviceState = { ...this.services.overlay.deviceState, ...change };
  }

  private changeScreen(
    change: Partial<DeviceState>,
    type: 'screenTurnedOn' | 'screenTurnedOff' | 'deviceUnlocked',
  ): void {
    this.changeDeviceState(change);
    if (this.services.overlay.state?.monitors.isScreenMonitored) this.sendEvent({ type });
  }
}
