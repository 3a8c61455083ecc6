import { useEffect } from 'react';

import { useServices, useSettingsStore } from '../../components/context/AppContext';
import { getPatternRemovalChange } from '../../domain/settings';

/** When the app opens: drops patterns whose file is gone, and what an interrupted pick left. */
export function PatternFileCleanup(): null {
  const { patternFiles, imagePicker, crashReporter } = useServices();
  const settingsStore = useSettingsStore();
  useEffect(() => {
    for (const { id } of settingsStore.getState().committed.customPatterns) {
      if (patternFiles.hasTile(id)) continue;
      settingsStore.commit(getPatternRemovalChange(settingsStore.getState().committed, id));
    }
    imagePicker.deleteTemporaryFiles().catch((error) => crashReporter.captureException(error));
  }, [patternFiles, imagePicker, crashReporter, settingsStore]);
  return null;
}
