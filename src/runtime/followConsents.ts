import type { Services } from '../services/services';
import type { SettingsStore } from '../storage/settingsStore';

/** Starts and stops what needs the user's consent: crash reports and the accessibility service. */
export function followConsents(settingsStore: SettingsStore, services: Services): void {
  const { crashReporter, overlay } = services;
  if (settingsStore.getState().committed.preferences.isCrashReportingEnabled) {
    crashReporter.setEnabled(true);
  }

  settingsStore.subscribe(({ committed: settings }, { committed: previous }) => {
    const { isCrashReportingEnabled } = settings.preferences;
    if (isCrashReportingEnabled !== previous.preferences.isCrashReportingEnabled) {
      crashReporter.setEnabled(isCrashReportingEnabled);
    }
    if (
      previous.controls.isAccessibilityOverlayEnabled &&
      !settings.controls.isAccessibilityOverlayEnabled
    ) {
      overlay.disableAccessibilityService();
    }
  });
}
