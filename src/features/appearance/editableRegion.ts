import type { ClearRegion, Coverage } from '../../domain/coverage';
import type { SettingsChange } from '../../domain/settings';

/** The areas that have a position and a size. */
export type RegionArea = 'band' | 'clearRegion';

/** A band is edited as a region of full width. */
export function getRegion(coverage: Coverage, area: RegionArea): ClearRegion {
  if (area === 'clearRegion') return coverage.clearRegion;
  return { ...coverage.band, leftPercent: 0, widthPercent: 100 };
}

export function getRegionChange(area: RegionArea, region: ClearRegion): SettingsChange {
  const { topPercent, heightPercent } = region;
  return {
    appearance: area === 'band' ? { band: { topPercent, heightPercent } } : { clearRegion: region },
  };
}
