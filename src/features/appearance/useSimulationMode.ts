import { useCallback } from 'react';

import { useVisibleEffect } from '../../components/context/useVisibleEffect';
import { useSetPreviewMode } from './useSetPreviewMode';

/** Withholds the real overlay while a screen that draws its own pattern is visible. */
export function useSimulationMode(): void {
  const setPreviewMode = useSetPreviewMode();
  useVisibleEffect(
    useCallback(() => {
      setPreviewMode('simulation');
      return () => setPreviewMode('none');
    }, [setPreviewMode]),
  );
}
