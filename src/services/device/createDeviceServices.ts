import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import { privacyOverlayModule } from '../../../modules/privacy-overlay';
import type { Services } from '../services';
import { createCrashReporter } from './crashReporting/createCrashReporter';
import { createImagePicker } from './createImagePicker';
import { createInstalledAppsService } from './createInstalledAppsService';
import { createKeyValueStore } from './createKeyValueStore';
import { createLocaleService } from './createLocaleService';
import { createOverlayService } from './createOverlayService';
import { createPatternFileStore } from './createPatternFileStore';
import { createPermissionService } from './createPermissionService';

/** Runs at each process start, so the image picker and Sentry are loaded only on first use. */
export function createDeviceServices(): Services {
  const { Model: deviceModel, Version: apiLevel } = (Platform as PlatformAndroidStatic).constants;
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const overlay = createOverlayService(privacyOverlayModule);
  const keyValueStore = createKeyValueStore();

  return {
    appVersion,
    overlay,
    keyValueStore,
    permissions: createPermissionService({
      apiLevel,
      keyValueStore,
      getDeviceState: overlay.getDeviceState,
      openSystemSettings: (screen) => privacyOverlayModule.openSystemSettings(screen),
    }),
    installedApps: createInstalledAppsService(privacyOverlayModule),
    imagePicker: createImagePicker({
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred evaluation
      loadLibrary: () => require('react-native-image-crop-picker'),
      deleteTemporaryFiles: () => privacyOverlayModule.deleteImagePickerFiles(),
    }),
    patternFiles: createPatternFileStore(),
    locale: createLocaleService(privacyOverlayModule),
    clock: { getNowMs: () => Date.now() },
    crashReporter: createCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      source: { appVersion, deviceModel },
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred evaluation
      loadSdk: () => require('@sentry/react-native'),
    }),
  };
}
