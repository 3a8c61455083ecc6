import { createBandPassNoise } from '../bandPassNoise';
import { packDiscs } from '../points';
import { createRandom } from '../random';
import { renderShaderTile } from '../shaderTile';
import { drawCircle, drawStroke, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderMarble(): TilePixels {
  const sampleNoise = createBandPassNoise({ periodDp: 12, sigmaOctaves: 0.2 }, createRandom(7));
  return renderShaderTile((point) => 0.5 + 1.5 * sampleNoise(point), '#030a0c', '#fbffff');
}

export function renderLeopard(): TilePixels {
  const random = createRandom(8);
  const rosette =
    drawCircle(3.5, '#d08a2e') +
    drawStroke('M-4 -1Q-3 -5 1 -4M4 -1Q5 3 1 4M-3 3L-3.2 2.8', '#140902', 3.2);
  const rosettes = packDiscs(Array<number>(100).fill(7.6), random).map((disc) =>
    placeShape(rosette, { ...disc, angleDegrees: random.sampleUniform(0, 360) }),
  );
  return renderSvgTile('#fff1d2', rosettes);
}

export function renderCoral(): TilePixels {
  const sampleNoise = createBandPassNoise({ periodDp: 12, sigmaOctaves: 0.08 }, createRandom(9));
  return renderShaderTile((point) => 0.5 + 3 * sampleNoise(point), '#420a08', '#ffe9df');
}

export function renderPebbles(): TilePixels {
  const random = createRandom(10);
  const radiiDp = Array.from({ length: 140 }, () => random.sampleUniform(4.5, 8));
  return renderSvgTile(
    '#12161a',
    packDiscs(radiiDp, random).map((disc) =>
      placeShape(drawCircle(disc.radiusDp - 1.5, '#f5f2ea'), disc),
    ),
  );
}
