import { useMemo } from 'react';

import { findActivePreset } from '../../domain/preset';
import { useSnapshot } from '../context/AppContext';

/** Follows the committed settings, so a slider drag does not search the presets on each frame. */
export function useActivePresetId(): string | undefined {
  const settings = useSnapshot((snapshot) => snapshot.settings);
  return useMemo(() => findActivePreset(settings.presets, settings)?.id, [settings]);
}
