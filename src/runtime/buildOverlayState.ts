import type { OverlayAppearance } from '../domain/appearance';
import { isBuiltInPatternId, PATTERN_TILE_SIZE_DP } from '../domain/builtInPatterns';
import { getColorMatrix } from '../domain/colorMatrix';
import { getCoveredRectangles } from '../domain/coverage';
import type { OverlayState } from '../services/nativeContract';
import type { PatternFileStore } from '../services/services';

const FADE_DURATION_MS = 150;

/** The config plugin copies the built-in tiles to this directory of the Android assets. */
export function getBuiltInPatternUri(patternId: string): string {
  return `asset:///patterns/${patternId}.png`;
}

export function getPatternUri(patternId: string, patternFiles: PatternFileStore): string {
  return isBuiltInPatternId(patternId)
    ? getBuiltInPatternUri(patternId)
    : patternFiles.getTileUri(patternId);
}

/** The real overlay and the previews in the app are both drawn from this value. */
export function buildOverlayState(
  appearance: OverlayAppearance,
  alpha: number,
  patternFiles: PatternFileStore,
): OverlayState {
  return {
    patternUri: getPatternUri(appearance.patternId, patternFiles),
    patternSizeDp: (PATTERN_TILE_SIZE_DP * appearance.zoomPercent) / 100,
    angleDegrees: appearance.angleDegrees,
    offsetDp: 0,
    colorMatrix: getColorMatrix(appearance),
    coveredRectangles: getCoveredRectangles(appearance),
    alpha,
    fadeDurationMs: FADE_DURATION_MS,
  };
}
