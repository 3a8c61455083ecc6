import { useCallback } from 'react';

import { useRuntime } from '../../components/context/AppContext';
import { useVisibleEffect } from '../../components/context/useVisibleEffect';

/** Withholds the real overlay while a screen that draws its own pattern is visible. */
export function useSimulationMode(): void {
  const runtime = useRuntime();
  useVisibleEffect(
    useCallback(() => {
      runtime.send({ type: 'previewModeChanged', previewMode: 'simulation' });
      return () => runtime.send({ type: 'previewModeChanged', previewMode: 'none' });
    }, [runtime]),
  );
}
