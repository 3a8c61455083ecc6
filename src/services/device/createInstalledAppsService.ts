import type { PrivacyOverlayModule } from '../../../modules/privacy-overlay';
import type { InstalledApp } from '../nativeContract';
import type { InstalledAppsService } from '../services';

export function createInstalledAppsService(
  nativeModule: PrivacyOverlayModule,
): InstalledAppsService {
  return {
    listApps: async () => JSON.parse(await nativeModule.listInstalledAppsJson()) as InstalledApp[],
  };
}
