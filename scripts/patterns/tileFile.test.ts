import { readdirSync, readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { BUILT_IN_PATTERN_IDS } from '../../src/domain/builtInPatterns';
import { renderShaderTile } from './shaderTile';
import { getTilePath, readTile, TILE_DIRECTORY, TILE_SIZE_PX } from './tileFile';

const COLUMN_STRIDES = { lineStride: 4, pixelStride: 4 * TILE_SIZE_PX };
const ROW_STRIDES = { lineStride: 4 * TILE_SIZE_PX, pixelStride: 4 };

/** Returns whether the last and first lines differ more than any other two adjacent lines do. */
function hasSeam(pixels, { lineStride, pixelStride }) {
  const differences = Array.from({ length: TILE_SIZE_PX }, (_, line) => {
    const nextLine = (line + 1) % TILE_SIZE_PX;
    let squaredDifference = 0;
    for (let index = 0; index < TILE_SIZE_PX; index++) {
      const greenOffset = index * pixelStride + 1;
      squaredDifference +=
        (pixels[line * lineStride + greenOffset] - pixels[nextLine * lineStride + greenOffset]) **
        2;
    }
    return squaredDifference;
  });
  const edgeDifference = differences.pop();
  return edgeDifference > 1.1 * Math.max(...differences);
}

it('has one file for each built-in pattern id and no other', () => {
  const expectedNames = BUILT_IN_PATTERN_IDS.map((patternId) => `${patternId}.png`);

  expect(readdirSync(TILE_DIRECTORY).sort()).toEqual(expectedNames.sort());
});

it('detects a seam when the period does not divide the tile', () => {
  const pixels = renderShaderTile(({ x }) => 0.5 + Math.sin(x) / 2, ['#000000', '#ffffff']);

  expect(hasSeam(pixels, COLUMN_STRIDES)).toBe(true);
});

describe.each(BUILT_IN_PATTERN_IDS)('%s', (patternId) => {
  it('is an opaque 432 px square', () => {
    const { width, height, alpha } = PNG.sync.read(readFileSync(getTilePath(patternId)));

    expect({ width, height, alpha }).toEqual({ width: 432, height: 432, alpha: false });
  });

  it('repeats without a seam', () => {
    const pixels = readTile(patternId);

    expect(hasSeam(pixels, COLUMN_STRIDES)).toBe(false);
    expect(hasSeam(pixels, ROW_STRIDES)).toBe(false);
  });
});
