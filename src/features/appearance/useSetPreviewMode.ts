import { useCallback } from 'react';

import { useRuntime } from '../../components/context/AppContext';
import type { PreviewMode } from '../../runtime/runtimeState';

export function useSetPreviewMode(): (previewMode: PreviewMode) => void {
  const runtime = useRuntime();
  return useCallback(
    (previewMode) => runtime.send({ type: 'previewModeChanged', previewMode }),
    [runtime],
  );
}
