import { PATTERN_TILE_SIZE_DP } from '../../src/domain/builtInPatterns';
import type { Point } from './points';
import type { Random } from './random';
import { filterImage } from './spectrum';

export interface NoiseOptions {
  periodDp: number;
  /** The standard deviation of the Gaussian passband. */
  sigmaOctaves: number;
  /** Each pass saturates and filters the noise again, which evens its ridges in height and width. */
  saturationPassCount: number;
}

const GRID_SIZE = 256;
const SATURATION_GAIN = 3;

/** Returns isotropic noise with mean 0 and variance 1 that repeats with the tile. */
export function createBandPassNoise(
  options: NoiseOptions,
  random: Random,
): (point: Point) => number {
  const whiteNoise = Float64Array.from({ length: GRID_SIZE ** 2 }, random.sampleNormal);
  let grid = applyBandPass(whiteNoise, options);
  for (let pass = 0; pass < options.saturationPassCount; pass++) {
    grid = applyBandPass(
      grid.map((value) => Math.tanh(SATURATION_GAIN * value)),
      options,
    );
  }
  return (point) => sampleBilinear(grid, point);
}

function applyBandPass(grid: Float64Array, { periodDp, sigmaOctaves }: NoiseOptions): Float64Array {
  const filteredGrid = filterImage(grid, GRID_SIZE, (cycleCount) => {
    const octaves = Math.log2((cycleCount * periodDp) / PATTERN_TILE_SIZE_DP);
    return Math.exp(-((octaves / sigmaOctaves) ** 2) / 2);
  });
  const variance = filteredGrid.reduce((sum, value) => sum + value ** 2, 0) / grid.length;
  return filteredGrid.map((value) => value / Math.sqrt(variance));
}

function sampleBilinear(grid: Float64Array, point: Point): number {
  const x = (point.x * GRID_SIZE) / PATTERN_TILE_SIZE_DP;
  const y = (point.y * GRID_SIZE) / PATTERN_TILE_SIZE_DP;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const sampleRow = (row: number): number =>
    interpolate(getWrappedValue(grid, left, row), getWrappedValue(grid, left + 1, row), x - left);
  return interpolate(sampleRow(top), sampleRow(top + 1), y - top);
}

function getWrappedValue(grid: Float64Array, column: number, row: number): number {
  const wrapIndex = (index: number): number => ((index % GRID_SIZE) + GRID_SIZE) % GRID_SIZE;
  return grid[wrapIndex(row) * GRID_SIZE + wrapIndex(column)] ?? 0;
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
