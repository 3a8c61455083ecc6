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
  const chevrons = createGrid(8, 10).map((point) => {
    const color = point.row % 2 === 0 ? '#5c1000' : '#031724';
    return placeShape(drawPath('M0 0L9 10L18 0L27 10V18.2L18 8.2L9 18.2L0 8.2Z', color), point);
  });
  return renderSvgTile('#fffaf2', chevrons);
}

/** The background color forms the left faces. */
export function renderCubes(): TilePixels {
  const topFace = drawPath('M0 0L-6 -4.8L0 -9.6L6 -4.8Z', '#f8fffc');
  const rightFace = drawPath('M0 0L6 -4.8V2.4L0 7.2Z', '#024a41');
  return renderSvgTile('#000a09', repeatShape(topFace + rightFace, createStaggeredGrid(12, 12)));
}

export function renderDots(): TilePixels {
  const dots = createStaggeredGrid(9, 18).map((point) => {
    const dot = point.row % 2 === 0 ? drawCircle(5.2, '#fafbff') : drawCircle(3.2, '#c4d4ff');
    return placeShape(dot, point);
  });
  return renderSvgTile('#0a1566', dots);
}

export function renderScales(): TilePixels {
  const gradient = `<radialGradient id="scale" gradientUnits="userSpaceOnUse" cx="0" cy="2" r="11">
    <stop offset="0.3" stop-color="#000e22"/>
    <stop offset="0.52" stop-color="#023e5e"/>
    <stop offset="0.68" stop-color="#b5f2f5"/>
    <stop offset="0.8" stop-color="#ffffff"/>
  </radialGradient>`;
  const scale = drawPath('M-9 0A9 9 0 0 1 9 0A9 9 0 0 0 0 9A9 9 0 0 0 -9 0Z', 'url(#scale)');
  return renderSvgTile('#000e22', [gradient, ...repeatShape(scale, createStaggeredGrid(8, 16))]);
}

export function renderMaze(): TilePixels {
  const random = createRandom(5);
  const walls = createGrid(12, 12).map((point) => {
    const diagonalPath = random.sampleItem(['M0 0L12 12', 'M12 0L0 12']);
    return placeShape(drawStroke(diagonalPath, '#120f04', 4.6), point);
  });
  return renderSvgTile('#ffee94', walls);
}

export function renderTriangles(): TilePixels {
  const random = createRandom(6);
  const triangles = createStaggeredGrid(10, 12).map((point) => {
    const color = random.sampleItem(['#0f0a33', '#0f0a33', '#4b1d94', '#07505e', '#8a1450']);
    return placeShape(drawPath('M0 0L7.2 12H-7.2Z', color), point);
  });
  return renderSvgTile('#faf6ff', triangles);
}
