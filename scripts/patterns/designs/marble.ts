import { createBandPassNoise } from '../bandPassNoise';
import type { Point } from '../points';
import { createRandom } from '../random';
import { renderShaderTile } from '../shaderTile';
import type { TilePixels } from '../tileFile';

const WARP_AMPLITUDE_DP = 1.4;
const THRESHOLD_GAIN = 0.76;
const MEAN_RAMP_POSITION = 0.36;

/** Band-pass noise through a soft threshold. A slow displacement makes the veins flow. */
export function renderMarble(): TilePixels {
  const random = createRandom(7);
  const sampleVeins = createBandPassNoise(
    { periodDp: 11, sigmaOctaves: 0.35, saturationPassCount: 8 },
    random,
  );
  const warpOptions = { periodDp: 56, sigmaOctaves: 0.3, saturationPassCount: 0 };
  const sampleWarpX = createBandPassNoise(warpOptions, random);
  const sampleWarpY = createBandPassNoise(warpOptions, random);
  const warpPoint = (point: Point): Point => ({
    x: point.x + WARP_AMPLITUDE_DP * sampleWarpX(point),
    y: point.y + WARP_AMPLITUDE_DP * sampleWarpY(point),
  });

  return renderShaderTile(
    (point) => MEAN_RAMP_POSITION + THRESHOLD_GAIN * sampleVeins(warpPoint(point)),
    ['#000405', '#fdffff'],
  );
}
