import {
  type Disc,
  getLength,
  getPolarOffset,
  getWrappedOffset,
  packDiscs,
  type Point,
} from '../points';
import { createRandom } from '../random';
import { drawSpline, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

const PEBBLE_COLORS = ['#fffdf7', '#fffdf7', '#f3e6d2', '#dfe9ee'];
const VERTEX_COUNT = 9;
const MARGIN_DP = 1.5;

export function renderPebbles(): TilePixels {
  const random = createRandom(10);
  const discs = packDiscs([9, 7, 6, 4.6], random);
  const pebbles = discs.map((disc) => {
    const neighbors = discs.filter((otherDisc) => otherDisc !== disc);
    const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
      const angleRadians = (2 * Math.PI * (index + random.sampleUniform(-0.3, 0.3))) / VERTEX_COUNT;
      const radiusDp = getCellRadius(disc, neighbors, getPolarOffset(1, angleRadians));
      return getPolarOffset(radiusDp - MARGIN_DP, angleRadians);
    });
    return placeShape(drawSpline(vertices, random.sampleItem(PEBBLE_COLORS)), disc);
  });
  return renderSvgTile('#1c252c', pebbles);
}

/** Returns the distance along the unit vector `direction` to the edge of the disc's Voronoi cell. */
function getCellRadius(disc: Disc, neighbors: readonly Disc[], direction: Point): number {
  const distancesDp = neighbors.map((neighbor) => {
    const offset = getWrappedOffset(disc, neighbor);
    const projectionDp = offset.x * direction.x + offset.y * direction.y;
    const boundaryFraction = disc.radiusDp / (disc.radiusDp + neighbor.radiusDp);
    return projectionDp > 0 ? (boundaryFraction * getLength(offset) ** 2) / projectionDp : Infinity;
  });
  return Math.min(...distancesDp);
}
