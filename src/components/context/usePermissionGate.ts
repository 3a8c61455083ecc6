import { useEffect, useEffectEvent, useState } from 'react';

import type { PermissionName } from '../../services/nativeContract';
import { usePermission, useRuntime } from './AppContext';
import { useSystemScreens } from './useSystemScreens';

interface PermissionGate {
  /** The permission was requested and has not been granted, so the screen shows a notice. */
  isWaiting: boolean;
  /** Calls `onGranted` at once if the permission is held, and otherwise when it is granted. */
  request(): void;
  cancel(): void;
}

export function usePermissionGate(name: PermissionName, onGranted: () => void): PermissionGate {
  const { snapshotStore } = useRuntime();
  const { requestPermission } = useSystemScreens();
  const isGranted = usePermission(name);
  const [isWaiting, setIsWaiting] = useState(false);

  const finishWaiting = useEffectEvent(() => {
    setIsWaiting(false);
    onGranted();
  });
  useEffect(() => {
    if (!isWaiting) return;
    return snapshotStore.subscribe(({ device }, previous) => {
      if (device.permissions[name] && !previous.device.permissions[name]) finishWaiting();
    });
  }, [isWaiting, name, snapshotStore]);

  return {
    isWaiting,
    request() {
      if (isGranted) return onGranted();
      setIsWaiting(true);
      requestPermission(name);
    },
    cancel: () => setIsWaiting(false),
  };
}
