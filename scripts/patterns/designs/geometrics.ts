import { createGrid, createStaggeredGrid } from '../points';
import { createRandom } from '../random';
import { drawCircle, drawPath, drawStroke, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderChevron(): TilePixels {
  const chevron = drawPath('M0 0L9 9L18 0V8L9 17L0 8Z', '#3a0e02');
  return renderSvgTile(
    '#fff5e8',
    createGrid(8, 9).map((point) => placeShape(chevron, point)),
  );
}

export function renderCubes(): TilePixels {
  const cube =
    drawPath('M0 0L-8 -4.8L0 -9.6L8 -4.8Z', '#f6fffb') +
    drawPath('M0 0L8 -4.8V4.8L0 9.6Z', '#7fdcc0');
  return renderSvgTile(
    '#011c19',
    createStaggeredGrid(9, 10).map((point) => placeShape(cube, point)),
  );
}

export function renderDots(): TilePixels {
  return renderSvgTile(
    '#060d3a',
    createStaggeredGrid(11, 12).map((point) => placeShape(drawCircle(4.8, '#f6f8ff'), point)),
  );
}

export function renderScales(): TilePixels {
  const scale =
    drawPath('M-8 0A8 8 0 0 0 8 0A10 10 0 0 1 -8 0Z', '#ecfdff') +
    drawStroke('M-7 2A8 8 0 0 0 7 2', '#ecfdff', 2);
  return renderSvgTile(
    '#01202e',
    createStaggeredGrid(8, 14).map((point) => placeShape(scale, point)),
  );
}

export function renderMaze(): TilePixels {
  const random = createRandom(5);
  const walls = createGrid(16, 16).map((point) =>
    placeShape(drawStroke(random.sampleItem(['M0 0L9 9', 'M9 0L0 9']), '#15120a', 3.4), point),
  );
  return renderSvgTile('#fff6b8', walls);
}

export function renderTriangles(): TilePixels {
  const random = createRandom(6);
  const triangle = drawPath('M-4.5 -4.5H4.5L-4.5 4.5Z', '#14102e');
  const triangles = createGrid(16, 16).map((point) =>
    placeShape(triangle, { ...point, angleDegrees: random.sampleItem([0, 90, 180, 270]) }),
  );
  return renderSvgTile('#f6f0ff', triangles);
}
