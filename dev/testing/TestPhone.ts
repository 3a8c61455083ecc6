import { DateTime } from 'luxon';

import type { FilterState } from '../../src/domain/filterState';
import type { Settings, SettingsChange } from '../../src/domain/settings';
import { describeStatus } from '../../src/runtime/describeStatus';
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

  /** Android kills the process and restarts its service. */
  restartProcess(): void {
    this.killProcess();
    this.requestEvaluation();
  }

  /** Starts a new process on storage that holds `rawTexts` by key, with no foreground app known. */
  restartWithStorage(rawTexts: Record<string, string>): void {
    this.killProcess();
    this.showApps();
    for (const [key, text] of Object.entries(rawTexts)) {
      this.services.keyValueStore.values.set(key, text);
    }
    this.startRuntime();
  }

  /** What an alarm or a return to the app sends. */
  requestEvaluation(): void {
    this.sendEvent({ type: 'evaluationRequested' });
  }

  /** The next time at which the phone's clock shows `timeOfDay`, given as `HH:MM`. */
  findNextTimeMs(timeOfDay: string): number {
    const { clock, locale } = this.services;
    const now = DateTime.fromMillis(clock.nowMs, { zone: locale.current.timeZone });
    const today = DateTime.fromISO(`${now.toISODate()}T${timeOfDay}`, { zone: now.zone });
    return (today > now ? today : today.plus({ days: 1 })).toMillis();
  }

  /** Advances to the next `timeOfDay` plus `offsetMs`, and delivers each alarm on the way. */
  advanceTimeUntil(timeOfDay: string, offsetMs = 0): void {
    this.advanceTime(this.findNextTimeMs(timeOfDay) + offsetMs - this.services.clock.nowMs);
  }

  /** Advances to the next `timeOfDay`, and delivers no alarm. */
  skipTimeUntil(timeOfDay: string): void {
    this.services.clock.nowMs = this.findNextTimeMs(timeOfDay);
  }

  getNativeState(): NativeState {
    const { state } = this.services.overlay;
    if (state === null) throw new Error('expected a running process, but it has been killed');
    return state;
  }

  getStatus(): string {
    return this.getFilter().status;
  }

  getFilter(): FilterState {
    return this.runtime.snapshotStore.getState().filter;
  }

  /** The line that Home shows under the status. */
  getStatusText(): string {
    return describeStatus(this.runtime.snapshotStore.getState(), this.runtime.i18n.t);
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

export function createTurnedOnPhone(options?: TestPhoneOptions): TestPhone {
  const phone = new TestPhone(options);
  phone.pressPowerButton(true);
  return phone;
}
