import { getOverlayAlpha } from '../../domain/strength';
import { buildOverlayState } from '../../runtime/buildOverlayState';
import { getMaxAlpha } from '../../runtime/selectors';
import type { OverlayState } from '../../services/nativeContract';
import { useServices, useSettings, useSnapshot } from '../context/AppContext';

/** The current appearance over a whole preview card, at `strength` or else the current strength. */
export function usePreviewOverlay(strength?: number): OverlayState {
  const { patternFiles } = useServices();
  const appearance = useSettings((settings) => settings.appearance);
  const percent = useSettings((settings) => strength ?? settings.strength.percent);
  const alpha = getOverlayAlpha(percent, useSnapshot(getMaxAlpha));
  return buildOverlayState({ ...appearance, coverageArea: 'full' }, alpha, patternFiles);
}
