import type { Settings, SettingsChange } from '../../src/domain/settings';
import { startFilterRuntime, type FilterRuntime } from '../../src/runtime/startFilterRuntime';
import type { NativeState, Permissions } from '../../src/services/nativeContract';
import { createSettingsStore } from '../../src/storage/settingsStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakePhone } from '../fakes/FakePhone';

export interface TestPhoneOptions {
  /** Every permission that is not named here is granted. */
  permissions?: Partial<Permissions>;
  /** Stored before the first start. */
  settings?: SettingsChange;
  /** An ISO 8601 time with its offset. The default is Monday 2027-01-11, 09:41 in Berlin. */
  time?: string;
  timeZone?: string;
}

const ALL_PERMISSIONS: Permissions = {
  overlay: true,
  notifications: true,
  writeSettings: true,
  usageAccess: true,
  exactAlarm: true,
  unrestrictedBattery: true,
};

/** A fake phone that runs the real runtime, and starts a new one when an event needs it. */
export class TestPhone extends FakePhone {
  /** The runtime of the latest process. */
  runtime: FilterRuntime;
  /** While true, events wait in the queue until `startRuntime` is called. */
  isRuntimeStartDelayed = false;

  constructor({ permissions, settings, time, timeZone }: TestPhoneOptions = {}) {
    super(
      createFakeServices(() => {
        if (!this.isRuntimeStartDelayed) this.startRuntime();
      }),
    );
    const { overlay, clock, locale, keyValueStore } = this.services;
    overlay.deviceState.permissions = { ...ALL_PERMISSIONS, ...permissions };
    if (time) clock.nowMs = Date.parse(time);
    if (timeZone) locale.current.timeZone = timeZone;
    if (settings) createSettingsStore(keyValueStore).commit(settings);
    this.runtime = startFilterRuntime(this.services);
  }

  startRuntime(): void {
    this.runtime = startFilterRuntime(this.services);
  }

  getNativeState(): NativeState {
    const { state } = this.services.overlay;
    if (state === null) throw new Error('expected a running process, but it has been killed');
    return state;
  }

  getStatus(): string {
    return this.runtime.snapshotStore.getState().filter.status;
  }

  getSettings(): Settings {
    return this.runtime.settingsStore.getState().committed;
  }

  commitSettings(change: SettingsChange): void {
    this.runtime.settingsStore.commit(change);
  }

  pressPowerButton(isOn: boolean): void {
    this.runtime.send({ type: 'powerButtonPressed', isOn });
  }
}
