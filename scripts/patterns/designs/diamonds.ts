import { createGrid } from '../points';
import {
  drawCircle,
  drawPath,
  drawStroke,
  placeShape,
  renderSvgTile,
  repeatShape,
} from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderHarlequin(): TilePixels {
  const grid = createGrid(12, 9);
  const diamond = drawPath('M0 0L6 8L0 16L-6 8Z', '#26065e');
  const bead = drawCircle(1.3, '#e0a526');
  return renderSvgTile('#fffbea', [...repeatShape(diamond, grid), ...repeatShape(bead, grid)]);
}

export function renderArgyle(): TilePixels {
  const grid = createGrid(12, 8);
  const diamonds = grid.map((point) => {
    const color = (point.column + point.row) % 2 === 0 ? '#03143d' : '#570416';
    return placeShape(drawPath('M0 -9L6 0L0 9L-6 0Z', color), point);
  });
  const stitch = drawStroke('M-6 -9L6 9M6 -9L-6 9', '#c2964a', 0.5);
  return renderSvgTile('#fffcf3', [...diamonds, ...repeatShape(stitch, grid)]);
}
