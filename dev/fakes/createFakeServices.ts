import type { Clock, DeviceLocale, LocaleService, Services } from '../../src/services/services';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeImagePicker, InMemoryPatternFileStore } from './FakeImageServices';
import { FakeInstalledAppsService } from './FakeInstalledAppsService';
import { FakeOverlayService } from './FakeOverlayService';
import { FakePermissionService } from './FakePermissionService';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

class FakeClock implements Clock {
  /** A Monday. */
  nowMs = Date.parse('2027-01-11T09:41:00+01:00');

  getNowMs(): number {
    return this.nowMs;
  }
}

class FakeLocaleService implements LocaleService {
  current: DeviceLocale = {
    languageTags: ['en-GB'],
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
  };

  getLocale(): DeviceLocale {
    return this.current;
  }
}

export interface FakeServices extends Services {
  overlay: FakeOverlayService;
  permissions: FakePermissionService;
  installedApps: FakeInstalledAppsService;
  keyValueStore: InMemoryKeyValueStore;
  imagePicker: FakeImagePicker;
  patternFiles: InMemoryPatternFileStore;
  locale: FakeLocaleService;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
}

/** `requestRuntimeStart` is called when an event finds no runtime listening. */
export function createFakeServices(requestRuntimeStart: () => void): FakeServices {
  return {
    appVersion: '1.0.0',
    overlay: new FakeOverlayService(requestRuntimeStart),
    permissions: new FakePermissionService(),
    installedApps: new FakeInstalledAppsService(),
    keyValueStore: new InMemoryKeyValueStore(),
    imagePicker: new FakeImagePicker(),
    patternFiles: new InMemoryPatternFileStore(),
    locale: new FakeLocaleService(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
  };
}
