import { useEffect, useEffectEvent } from 'react';

import { useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';

/** Asks for notification permission once, at the first turn-on that the app is open for. */
export function useNotificationRequest(): void {
  const settingsStore = useSettingsStore();
  const { requestPermission } = useSystemScreens();
  const isDue = useSnapshot(
    ({ filter, device, settings }) =>
      filter.status === 'on' &&
      !device.permissions.notifications &&
      !settings.hints.hasRequestedNotifications,
  );
  const requestNotifications = useEffectEvent(() => {
    settingsStore.commit({ hints: { hasRequestedNotifications: true } });
    requestPermission('notifications');
  });
  useEffect(() => {
    if (isDue) requestNotifications();
  }, [isDue]);
}
