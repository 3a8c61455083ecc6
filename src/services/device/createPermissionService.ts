import { PermissionsAndroid } from 'react-native';

import type { KeyValueStore, OverlayService, PermissionService } from '../services';

/** Android 13, the first version with a dialog for the notification permission. */
const NOTIFICATION_DIALOG_API_LEVEL = 33;
const LAST_RESULT_KEY = 'notificationPermissionResult';

interface PermissionDependencies {
  apiLevel: number;
  getDeviceState: OverlayService['getDeviceState'];
  openSystemSettings: PermissionService['openSystemSettings'];
  keyValueStore: KeyValueStore;
}

/** Each dialog and screen pauses the activity. Its resume makes the runtime read the outcome. */
export function createPermissionService(dependencies: PermissionDependencies): PermissionService {
  const { apiLevel, getDeviceState, openSystemSettings, keyValueStore } = dependencies;

  async function requestNotifications(): Promise<void> {
    if (getDeviceState().permissions.notifications) return;
    const wasDialogShown =
      apiLevel >= NOTIFICATION_DIALOG_API_LEVEL && (await showNotificationDialog(keyValueStore));
    if (!wasDialogShown) await openSystemSettings('notifications');
  }

  return {
    requestPermission: (name) =>
      name === 'notifications' ? requestNotifications() : openSystemSettings(name),
    openSystemSettings,
  };
}

/** Resolves to false when Android showed no dialog. */
async function showNotificationDialog(keyValueStore: KeyValueStore): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // The permission can be held while the notification channel is blocked.
  if (await PermissionsAndroid.check(PERMISSIONS.POST_NOTIFICATIONS)) return false;

  const previousResult = keyValueStore.getString(LAST_RESULT_KEY);
  const result = await PermissionsAndroid.request(PERMISSIONS.POST_NOTIFICATIONS);
  storeResult(keyValueStore, result);

  // NEVER_ASK_AGAIN is also the result of a dismissed first dialog and of the second refusal.
  // Opening the settings screen after either would disregard the user's answer.
  const wasDialogAvailable = previousResult === undefined || previousResult === RESULTS.DENIED;
  return result !== RESULTS.NEVER_ASK_AGAIN || wasDialogAvailable;
}

function storeResult(keyValueStore: KeyValueStore, result: string): void {
  try {
    keyValueStore.setString(LAST_RESULT_KEY, result);
  } catch {
    // A full disk must not fail the request. The next request stores its result again.
  }
}
