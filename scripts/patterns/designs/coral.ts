import { createBandPassNoise } from '../bandPassNoise';
import { createRandom } from '../random';
import { renderShaderTile } from '../shaderTile';
import type { TilePixels } from '../tileFile';

const RAMP_COLORS = ['#2e1065', '#8f3580', '#f5736e', '#ffc29c', '#fffbe8'];

/**
 * The rounded ridges of brain coral. They have no edges, so they leave the fine strokes of text
 * unmasked, and the owner can read through a higher strength than with any other tile.
 */
export function renderCoral(): TilePixels {
  const sampleRidges = createBandPassNoise(
    { periodDp: 13.5, sigmaOctaves: 0.4, saturationPassCount: 10 },
    createRandom(9),
  );
  return renderShaderTile((point) => 0.45 + 0.33 * sampleRidges(point), RAMP_COLORS);
}
