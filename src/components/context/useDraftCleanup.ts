import { useEffect } from 'react';

import { useSettingsStore } from './AppContext';

/** A control that unmounts during a drag gets no end event, and the store outlives the screens. */
export function useDraftCleanup(): void {
  const settingsStore = useSettingsStore();
  useEffect(
    () => () => {
      const { current, committed } = settingsStore.getState();
      if (current !== committed) settingsStore.setDraft(null);
    },
    [settingsStore],
  );
}
