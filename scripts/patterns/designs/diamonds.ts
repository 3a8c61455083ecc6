import { createGrid } from '../points';
import { drawPath, drawStroke, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderHarlequin(): TilePixels {
  const diamond = drawPath('M0 -9L6 0L0 9L-6 0Z', '#1c0845');
  return renderSvgTile(
    '#fff9dc',
    createGrid(12, 8).map((point) => placeShape(diamond, point)),
  );
}

export function renderArgyle(): TilePixels {
  const grid = createGrid(8, 6);
  const diamonds = grid.map((point) =>
    placeShape(
      drawPath('M0 -12L9 0L0 12L-9 0Z', point.column % 2 === 0 ? '#04182e' : '#45060f'),
      point,
    ),
  );
  const stitches = grid.map((point) =>
    placeShape(drawStroke('M-9 -12L9 12M9 -12L-9 12', '#c99a3c', 0.6), point),
  );
  return renderSvgTile('#fffaee', [...diamonds, ...stitches]);
}
