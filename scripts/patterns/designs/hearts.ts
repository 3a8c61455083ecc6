import { createStaggeredGrid, packDiscs } from '../points';
import { createRandom } from '../random';
import { drawPath, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

/** 10 dp wide, centered on the origin. */
const HEART_PATH =
  'M0 4.8C-1.8 3.1 -5 1.2 -5 -1.4C-5 -4.5 -1.2 -5.1 0 -2.4C1.2 -5.1 5 -4.5 5 -1.4C5 1.2 1.8 3.1 0 4.8Z';

export function renderHearts(): TilePixels {
  const hearts = createStaggeredGrid(10, 12).map((point) => {
    const isEvenRow = point.row % 2 === 0;
    const heart = drawPath(HEART_PATH, isEvenRow ? '#fff8f6' : '#ffcfdb');
    return placeShape(heart, { ...point, scale: 1.15, angleDegrees: isEvenRow ? -14 : 14 });
  });
  return renderSvgTile('#5a0620', hearts);
}

export function renderSweetheart(): TilePixels {
  const random = createRandom(4);
  const hearts = packDiscs([8.4, 6], random).map((disc) =>
    placeShape(drawPath(HEART_PATH, random.sampleItem(['#bd0528', '#85021c'])), {
      ...disc,
      scale: disc.radiusDp / 6.2,
      angleDegrees: random.sampleUniform(-45, 45),
    }),
  );
  return renderSvgTile('#fff4ee', hearts);
}
