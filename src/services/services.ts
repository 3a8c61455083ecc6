import type { FilterStatus } from '../domain/filterState';
import type {
  DeviceState,
  InstalledApp,
  NativeEvent,
  NativeState,
  PermissionName,
  PlacementResult,
  SystemSettingsScreen,
} from './nativeContract';

export interface OverlayService {
  /** Declarative and idempotent. */
  applyState(state: NativeState): void;
  getDeviceState(): DeviceState;
  drainEvents(): NativeEvent[];
  /** `listener` is called after an event is queued. */
  subscribeToEvents(listener: () => void): void;
  requestQuickSettingsTile(): Promise<PlacementResult>;
  requestWidget(): Promise<PlacementResult>;
  disableAccessibilityService(): void;
}

/** The outcome is not returned: it arrives in the `DeviceState` when the user comes back. */
export interface PermissionService {
  /** Shows Android's dialog for the permission, where it has one, or else its settings screen. */
  requestPermission(name: PermissionName): Promise<void>;
  openSystemSettings(screen: SystemSettingsScreen): Promise<void>;
}

export interface InstalledAppsService {
  listApps(): Promise<InstalledApp[]>;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  /** Throws when the value cannot be stored. */
  setString(key: string, value: string): void;
  remove(key: string): void;
}

export type ImageFailureCause =
  'unreadable' | 'outOfMemory' | 'permissionDenied' | 'diskFull' | 'writeFailed';

export interface ImageFailure {
  outcome: 'failed';
  cause: ImageFailureCause;
}

export type PickResult =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' } | ImageFailure;

export interface ImagePicker {
  /** A picked `uri` is a temporary square crop. */
  pickSquareImage(labels: { cropperTitle: string }): Promise<PickResult>;
  /** Deletes the crop and each other copy that picking left behind. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface PatternFileStore {
  getTileUri(patternId: string): string;
  hasTile(patternId: string): boolean;
  /** Copies the image into app storage. A failure leaves no file. */
  saveTile(patternId: string, imageUri: string): Promise<{ outcome: 'saved' } | ImageFailure>;
  deleteTile(patternId: string): void;
  deleteAllTiles(): void;
}

export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  /** An IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export interface Clock {
  getNowMs(): number;
}

/** No method throws. Nothing is recorded or sent unless the latest `setEnabled` was true. */
export interface CrashReporter {
  /** Disabling also deletes the reports that wait to be sent. */
  setEnabled(isEnabled: boolean): void;
  captureException(error: unknown): void;
  recordStatusChange(status: FilterStatus): void;
}

export interface Services {
  appVersion: string;
  overlay: OverlayService;
  permissions: PermissionService;
  installedApps: InstalledAppsService;
  keyValueStore: KeyValueStore;
  imagePicker: ImagePicker;
  patternFiles: PatternFileStore;
  locale: LocaleService;
  clock: Clock;
  crashReporter: CrashReporter;
}
