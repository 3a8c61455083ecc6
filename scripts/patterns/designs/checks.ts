import { createGrid } from '../points';
import { drawPath, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderGingham(): TilePixels {
  const cell = drawPath('M0 0H16V8H8V16H0Z', '#5f7fc8') + drawPath('M0 0H8V8H0Z', '#04103a');
  return renderSvgTile(
    '#ffffff',
    createGrid(9, 9).map((point) => placeShape(cell, point)),
  );
}

export function renderHoundstooth(): TilePixels {
  const tooth = drawPath('M0 0H4L8 -4V0L8 0H12L8 4V8H4L0 12V8L0 8H-4L0 4Z', '#0d0b0a');
  return renderSvgTile(
    '#fffcf5',
    createGrid(9, 9).map((point) => placeShape(tooth, point)),
  );
}

export function renderCheckers(): TilePixels {
  const cell = drawPath('M0 0H8V8H0ZM8 8H16V16H8Z', '#2b1203');
  return renderSvgTile(
    '#fff6dc',
    createGrid(9, 9).map((point) => placeShape(cell, point)),
  );
}
