import { Resvg } from '@resvg/resvg-js';

import { PATTERN_TILE_SIZE_DP } from '../../src/domain/builtInPatterns';
import type { Point } from './points';
import { TILE_SIZE_PX, type TilePixels } from './tileFile';

/** Sharp edges mask the fine strokes of small text for the owner. More blur looks out of focus. */
const EDGE_BLUR_SIGMA_DP = 0.4;

export interface Placement extends Point {
  angleDegrees?: number;
  scale?: number;
}

/** Returns the SVG markup `shape`, scaled and rotated about its origin, then translated. */
export function placeShape(shape: string, placement: Placement): string {
  const { x, y, angleDegrees = 0, scale = 1 } = placement;
  return `<g transform="translate(${x} ${y}) rotate(${angleDegrees}) scale(${scale})">${shape}</g>`;
}

/** Returns `copyCount` copies of `shape` at equal angles about the origin. */
export function repeatRadially(shape: string, copyCount: number): string {
  return Array.from({ length: copyCount }, (_, index) =>
    placeShape(shape, { x: 0, y: 0, angleDegrees: (360 * index) / copyCount }),
  ).join('');
}

export function drawPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function drawStroke(pathData: string, color: string, widthDp: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${widthDp}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(radiusDp: number, color: string): string {
  return `<circle r="${radiusDp}" fill="${color}"/>`;
}

/** Draws the closed quadratic B-spline of `vertices`: their polygon with rounded corners. */
export function drawSpline(vertices: readonly Point[], color: string): string {
  const segments = vertices.map((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length] ?? vertex;
    return {
      control: `${vertex.x} ${vertex.y}`,
      end: `${(vertex.x + next.x) / 2} ${(vertex.y + next.y) / 2}`,
    };
  });
  const curves = segments.map(({ control, end }) => `Q${control} ${end}`);
  return drawPath(`M${segments.at(-1)?.end}${curves.join('')}Z`, color);
}

/** Draws `shape` at each of `placements`. */
export function repeatShape(shape: string, placements: readonly Placement[]): string[] {
  return placements.map((placement) => placeShape(shape, placement));
}

/**
 * Rasterizes `shapes`, in dp, with a slight blur.
 * A shape that crosses an edge of the tile continues at the opposite edge.
 */
export function renderSvgTile(backgroundColor: string, shapes: readonly string[]): TilePixels {
  const offsetsDp = [-PATTERN_TILE_SIZE_DP, 0, PATTERN_TILE_SIZE_DP];
  const copies = offsetsDp.flatMap((y) =>
    offsetsDp.map((x) => `<use href="#shapes" x="${x}" y="${y}"/>`),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" viewBox="0 0 ${PATTERN_TILE_SIZE_DP} ${PATTERN_TILE_SIZE_DP}">
    <defs><g id="shapes">${shapes.join('')}</g></defs>
    <filter id="blur" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${EDGE_BLUR_SIGMA_DP}"/></filter>
    <g filter="url(#blur)">${copies.join('')}</g>
  </svg>`;
  const options = { background: backgroundColor, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().pixels;
}
