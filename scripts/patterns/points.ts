import { PATTERN_TILE_SIZE_DP } from '../../src/domain/builtInPatterns';
import type { Random } from './random';

/** A position or an offset in dp. */
export interface Point {
  x: number;
  y: number;
}

export interface LatticePoint extends Point {
  column: number;
  row: number;
}

const RELAXATION_STEP_COUNT = 400;
const RELAXATION_RATE = 1;

/** Returns the origin of each cell of a grid that divides the tile. */
export function createGrid(columnCount: number, rowCount: number): LatticePoint[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const x = (column * PATTERN_TILE_SIZE_DP) / columnCount;
    const y = (row * PATTERN_TILE_SIZE_DP) / rowCount;
    return { x, y, column, row };
  });
}

/** Returns a grid whose odd rows are shifted by half a cell. `rowCount` must be even to tile. */
export function createStaggeredGrid(columnCount: number, rowCount: number): LatticePoint[] {
  const shiftDp = PATTERN_TILE_SIZE_DP / columnCount / 2;
  return createGrid(columnCount, rowCount).map((point) => ({
    ...point,
    x: point.x + (point.row % 2) * shiftDp,
  }));
}

/** Returns the shortest offset from `start` to `end`, with the tile's opposite edges joined. */
export function getWrappedOffset(start: Point, end: Point): Point {
  const wrapLength = (lengthDp: number): number =>
    lengthDp - PATTERN_TILE_SIZE_DP * Math.round(lengthDp / PATTERN_TILE_SIZE_DP);
  return { x: wrapLength(end.x - start.x), y: wrapLength(end.y - start.y) };
}

export function getLength({ x, y }: Point): number {
  return Math.sqrt(x * x + y * y);
}

export function getPolarOffset(radiusDp: number, angleRadians: number): Point {
  return { x: radiusDp * Math.cos(angleRadians), y: radiusDp * Math.sin(angleRadians) };
}

export interface Disc extends Point {
  radiusDp: number;
}

/** Fills the tile evenly with discs at random positions. Their radii cycle through `radiiDp`. */
export function packDiscs(radiiDp: readonly number[], random: Random): Disc[] {
  const cycleArea = radiiDp.reduce((sum, radiusDp) => sum + Math.PI * radiusDp ** 2, 0);
  const cycleCount = Math.round(PATTERN_TILE_SIZE_DP ** 2 / cycleArea);
  const discs = Array.from({ length: cycleCount }, () => radiiDp)
    .flat()
    .map((radiusDp) => ({
      x: random.sampleUniform(0, PATTERN_TILE_SIZE_DP),
      y: random.sampleUniform(0, PATTERN_TILE_SIZE_DP),
      radiusDp,
    }));
  for (let step = 0; step < RELAXATION_STEP_COUNT; step++) {
    discs.forEach((disc, index) => {
      for (const otherDisc of discs.slice(index + 1)) separateDiscs(disc, otherDisc);
    });
  }
  return discs;
}

function separateDiscs(first: Disc, second: Disc): void {
  const offset = getWrappedOffset(first, second);
  const distanceDp = getLength(offset);
  const overlapDp = first.radiusDp + second.radiusDp - distanceDp;
  if (overlapDp <= 0) return;

  // A quadratic force shares the overlap evenly, where a linear force leaves a few deep ones.
  const factor =
    (RELAXATION_RATE * overlapDp ** 2) / (first.radiusDp + second.radiusDp) / distanceDp;
  first.x -= offset.x * factor;
  first.y -= offset.y * factor;
  second.x += offset.x * factor;
  second.y += offset.y * factor;
}
