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
  const grid = createGrid(12, 8);
  const diamond = drawPath('M0 0L6 9L0 18L-6 9Z', '#2c0d63');
  const bead = drawCircle(1.3, '#e0a526');
  return renderSvgTile('#fff9e3', [...repeatShape(diamond, grid), ...repeatShape(bead, grid)]);
}

export function renderArgyle(): TilePixels {
  const grid = createGrid(10, 6);
  const diamonds = grid.map((point) => {
    const color = (point.column + point.row) % 2 === 0 ? '#08203f' : '#5c0c1c';
    return placeShape(drawPath('M0 -12L7.2 0L0 12L-7.2 0Z', color), point);
  });
  const stitch = drawStroke('M-7.2 -12L7.2 12M7.2 -12L-7.2 12', '#c2964a', 0.5);
  return renderSvgTile('#fffaee', [...diamonds, ...repeatShape(stitch, grid)]);
}
