import { createGrid, createStaggeredGrid } from '../points';
import { createRandom } from '../random';
import {
  drawCircle,
  drawPath,
  drawStroke,
  placeShape,
  renderSvgTile,
  repeatShape,
} from '../svgTile';
import type { TilePixels } from '../tileFile';

/** Each shape overlaps the next in its row, so antialiasing leaves no line between them. */
export function renderChevron(): TilePixels {
  const chevrons = createGrid(10, 10).map((point) => {
    const color = point.row % 2 === 0 ? '#6b1d00' : '#0c2430';
    return placeShape(
      drawPath('M0 0L7.2 7.2L14.4 0L21.6 7.2V15.4L14.4 8.2L7.2 15.4L0 8.2Z', color),
      point,
    );
  });
  return renderSvgTile('#fff7ec', chevrons);
}

/** The background color forms the left faces. */
export function renderCubes(): TilePixels {
  const topFace = drawPath('M0 0L-7.2 -4L0 -8L7.2 -4Z', '#f8fffc');
  const rightFace = drawPath('M0 0L7.2 -4V4L0 8Z', '#08574b');
  return renderSvgTile('#011815', repeatShape(topFace + rightFace, createStaggeredGrid(10, 12)));
}

export function renderDots(): TilePixels {
  const dots = createStaggeredGrid(9, 18).map((point) => {
    const dot = point.row % 2 === 0 ? drawCircle(5.2, '#fafbff') : drawCircle(3.2, '#c4d4ff');
    return placeShape(dot, point);
  });
  return renderSvgTile('#0e1a66', dots);
}

export function renderScales(): TilePixels {
  const gradient = `<radialGradient id="scale" gradientUnits="userSpaceOnUse" cx="0" cy="2" r="11">
    <stop offset="0.3" stop-color="#01182b"/>
    <stop offset="0.52" stop-color="#04506e"/>
    <stop offset="0.68" stop-color="#b5f2f5"/>
    <stop offset="0.8" stop-color="#ffffff"/>
  </radialGradient>`;
  const scale = drawPath('M-9 0A9 9 0 0 1 9 0A9 9 0 0 0 0 9A9 9 0 0 0 -9 0Z', 'url(#scale)');
  return renderSvgTile('#01182b', [gradient, ...repeatShape(scale, createStaggeredGrid(8, 16))]);
}

export function renderMaze(): TilePixels {
  const random = createRandom(5);
  const walls = createGrid(16, 16).map((point) => {
    const diagonalPath = random.sampleItem(['M0 0L9 9', 'M9 0L0 9']);
    return placeShape(drawStroke(diagonalPath, '#2b2718', 3.5), point);
  });
  return renderSvgTile('#ffe98a', walls);
}

export function renderTriangles(): TilePixels {
  const random = createRandom(6);
  const triangles = createStaggeredGrid(10, 12).map((point) => {
    const color = random.sampleItem(['#17123d', '#17123d', '#4b1d94', '#07505e', '#8a1450']);
    return placeShape(drawPath('M0 0L7.2 12H-7.2Z', color), point);
  });
  return renderSvgTile('#faf6ff', triangles);
}
