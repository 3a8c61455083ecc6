import type {
  ColdStartState,
  DeviceState,
  NativeEvent,
  NativeEventBody,
  NativeState,
  PlacementResult,
} from '../../src/services/nativeContract';
import type { OverlayService } from '../../src/services/services';
import { OWN_PACKAGE_NAME } from './FakeInstalledAppsService';

/** What the Kotlin module does with a `NativeState`, as plain fields. */
export class FakeOverlayService implements OverlayService {
  deviceState: DeviceState = {
    bootCount: 1,
    maxAlpha: 0.79,
    permissions: {
      overlay: false,
      notifications: false,
      writeSettings: false,
      usageAccess: false,
      exactAlarm: false,
      unrestrictedBattery: false,
    },
    isScreenOn: true,
    isLocked: false,
    isAccessibilityServiceConnected: false,
    hasTiltSensor: true,
  };
  visiblePackageNames = [OWN_PACKAGE_NAME];
  inclinationDegrees = 40;
  placementResult: PlacementResult = 'added';
  isServiceRefused = false;
  /** Each control that the app asked Android to place, in order. */
  readonly placementRequests: ('quickSettingsTile' | 'widget')[] = [];

  /** The latest state of this process. Null before its first one. */
  state: NativeState | null = null;
  /** These two outlive the process. */
  coldStartState: ColdStartState | null = null;
  alarmAtMs: number | null = null;
  timerAtMs: number | null = null;

  private queue: NativeEvent[] = [];
  private lastSequence = 0;
  private listener: (() => void) | null = null;

  constructor(private readonly requestRuntimeStart: () => void) {}

  applyState(state: NativeState): void {
    const previous = this.state;
    this.state = state;
    this.coldStartState = state.coldStartState;
    this.alarmAtMs = state.nextAlarmAtMs;
    this.timerAtMs = state.nextTimerAtMs;

    if (state.isServiceRequired && !previous?.isServiceRequired && this.isServiceRefused) {
      this.enqueueEvent({ type: 'failureOccurred', reason: 'service' });
    }
    if (!previous?.monitors.isForegroundMonitored) this.reportForeground();
    if (!previous?.monitors.isTiltMonitored) this.reportInclination();
  }

  getDeviceState(): DeviceState {
    return this.deviceState;
  }

  drainEvents(): NativeEvent[] {
    return this.queue.splice(0);
  }

  subscribeToEvents(listener: () => void): void {
    this.listener = listener;
  }

  async requestQuickSettingsTile(): Promise<PlacementResult> {
    this.placementRequests.push('quickSettingsTile');
    return this.placementResult;
  }

  async requestWidget(): Promise<PlacementResult> {
    this.placementRequests.push('widget');
    return this.placementResult;
  }

  disableAccessibilityService(): void {
    this.deviceState = { ...this.deviceState, isAccessibilityServiceConnected: false };
  }

  enqueueEvent(event: NativeEventBody): void {
    this.lastSequence += 1;
    this.queue.push({ ...event, sequence: this.lastSequence });
    if (this.listener === null) this.requestRuntimeStart();
    else this.listener();
  }

  reportForeground(): void {
    if (!this.state?.monitors.isForegroundMonitored) return;
    this.enqueueEvent({ type: 'foregroundAppsChanged', packageNames: this.visiblePackageNames });
  }

  reportInclination(): void {
    if (!this.state?.monitors.isTiltMonitored) return;
    this.enqueueEvent({ type: 'tiltChanged', inclinationDegrees: this.inclinationDegrees });
  }

  /** Whether the latest toggle that waits for the runtime turned the filter on. */
  isColdToggleOn(): boolean {
    return this.queue.findLast((event) => event.type === 'toggleRequested')?.isOn ?? false;
  }

  endProcess(): void {
    this.state = null;
    this.timerAtMs = null;
    this.queue = [];
    this.lastSequence = 0;
    this.listener = null;
  }
}
