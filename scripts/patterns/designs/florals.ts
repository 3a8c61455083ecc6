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

// Each petal and leaf starts at the origin and points up.
const DAISY_PETAL_PATH = 'M0 0C-2.5 -3.6 -2.5 -6.8 0 -6.8C2.5 -6.8 2.5 -3.6 0 0Z';
const BLOSSOM_PETAL_PATH = 'M0 0C-3.7 -3 -3.3 -6.3 -1 -7.6L0 -6.5L1 -7.6C3.3 -6.3 3.7 -3 0 0Z';
const CLOVER_LEAF_PATH =
  'M0 0.6C-1.7 -1.2 -3.9 -2.8 -3.9 -4.8C-3.9 -7.1 -1 -7.5 0 -5.9C1 -7.5 3.9 -7.1 3.9 -4.8C3.9 -2.8 1.7 -1.2 0 0.6Z';

export function renderDaisy(): TilePixels {
  const random = createRandom(1);
  const flower =
    repeatRadially(drawPath(DAISY_PETAL_PATH, '#fffef6'), 8) + drawCircle(2.3, '#ffc41f');
  const flowers = createStaggeredGrid(10, 10).map((point) =>
    placeShape(flower, { ...point, scale: 0.9, angleDegrees: random.sampleUniform(0, 360) }),
  );
  return renderSvgTile('#03301e', flowers);
}

export function renderBlossom(): TilePixels {
  const random = createRandom(2);
  const flowers = packDiscs([10, 7.8], random).map((disc) => {
    const petal = drawPath(BLOSSOM_PETAL_PATH, random.sampleItem(['#5e0542', '#8f0c55']));
    return placeShape(repeatRadially(petal, 5) + drawCircle(1.3, '#ffb3d1'), {
      ...disc,
      scale: disc.radiusDp / 8.8,
      angleDegrees: random.sampleUniform(0, 360),
    });
  });
  return renderSvgTile('#ffeef5', flowers);
}

export function renderClover(): TilePixels {
  const random = createRandom(3);
  const clovers = packDiscs([8.4], random).map((disc) => {
    const color = random.sampleItem(['#033a16', '#0c5218']);
    const leaves = repeatRadially(drawPath(CLOVER_LEAF_PATH, color), 3);
    const stem = drawStroke('M0 0Q-0.4 4.5 1.4 7', color, 1.1);
    return placeShape(leaves + stem, { ...disc, angleDegrees: random.sampleUniform(0, 360) });
  });
  return renderSvgTile('#f1fde2', clovers);
}
