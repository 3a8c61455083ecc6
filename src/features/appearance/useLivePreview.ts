import { useCallback } from 'react';

import { useRuntime } from '../../components/context/AppContext';
import { useVisibleEffect } from '../../components/context/useVisibleEffect';
import { isOnOrPeeking } from '../../domain/filterState';
import { useSetPreviewMode } from './useSetPreviewMode';

/** Shows the real overlay from the first edit until the screen is no longer visible. */
export function useLivePreview(): void {
  const runtime = useRuntime();
  const setPreviewMode = useSetPreviewMode();
  useVisibleEffect(
    useCallback(() => {
      const unsubscribe = runtime.settingsStore.subscribe(({ current }, { current: previous }) => {
        const { previewMode, filter, device } = runtime.snapshotStore.getState();
        const wasEdited =
          current.appearance !== previous.appearance || current.strength !== previous.strength;
        const canStart =
          previewMode === 'none' && !isOnOrPeeking(filter) && device.permissions.overlay;
        if (wasEdited && canStart) setPreviewMode('live');
      });
      return () => {
        unsubscribe();
        setPreviewMode('none');
      };
    }, [runtime, setPreviewMode]),
  );
}
