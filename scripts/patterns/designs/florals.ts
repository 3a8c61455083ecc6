import { createStaggeredGrid, packDiscs } from '../points';
import { createRandom } from '../random';
import {
  drawCircle,
  drawPath,
  drawStroke,
  placeShape,
  renderSvgTile,
  repeatRadially,
} from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderDaisy(): TilePixels {
  const random = createRandom(1);
  const petal = drawPath('M0 0C-3.7 -3 -3 -6.9 0 -6.9C3 -6.9 3.7 -3 0 0Z', '#fffef6');
  const flower = repeatRadially(petal, 6) + drawCircle(2, '#ffc933');
  const flowers = createStaggeredGrid(9, 10).map((point) =>
    placeShape(flower, { ...point, angleDegrees: random.sampleUniform(0, 60) }),
  );
  return renderSvgTile('#03220f', flowers);
}

export function renderBlossom(): TilePixels {
  const random = createRandom(2);
  const petal = drawPath(
    'M0 0C-4.6 -2.6 -3.8 -6.4 -1.2 -7.2L0 -6L1.2 -7.2C3.8 -6.4 4.6 -2.6 0 0Z',
    '#42032b',
  );
  const flower = repeatRadially(petal, 5) + drawCircle(1.3, '#ff8fbf');
  const radiiDp = Array.from({ length: 100 }, (_, index) => (index % 2 === 0 ? 8.8 : 6.4));
  const flowers = packDiscs(radiiDp, random).map((disc) =>
    placeShape(flower, {
      ...disc,
      scale: disc.radiusDp / 8,
      angleDegrees: random.sampleUniform(0, 72),
    }),
  );
  return renderSvgTile('#fff2f7', flowers);
}

export function renderClover(): TilePixels {
  const random = createRandom(3);
  const color = '#03300f';
  const leaf = drawPath(
    'M0 0C-1.5 -1.8 -3.7 -3.2 -3.7 -5.1C-3.7 -7.3 -0.9 -7.7 0 -5.9C0.9 -7.7 3.7 -7.3 3.7 -5.1C3.7 -3.2 1.5 -1.8 0 0Z',
    color,
  );
  const clover = repeatRadially(leaf, 3) + drawStroke('M0 0Q-0.4 4.5 1.4 7.2', color, 1.1);
  const clovers = createStaggeredGrid(9, 10).map((point) =>
    placeShape(clover, { ...point, angleDegrees: random.sampleUniform(0, 360) }),
  );
  return renderSvgTile('#f0ffe0', clovers);
}
