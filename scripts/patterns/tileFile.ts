import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { type BuiltInPatternId, PATTERN_TILE_SIZE_DP } from '../../src/domain/builtInPatterns';

export const PIXELS_PER_DP = 3;
export const TILE_SIZE_PX = PATTERN_TILE_SIZE_DP * PIXELS_PER_DP;
export const TILE_DIRECTORY = path.join(__dirname, '../../assets/patterns');

/** `TILE_SIZE_PX` × `TILE_SIZE_PX` sRGB pixels in row-major RGBA order. */
export type TilePixels = Buffer;

export function getTilePath(patternId: BuiltInPatternId): string {
  return path.join(TILE_DIRECTORY, `${patternId}.png`);
}

export function readTile(patternId: BuiltInPatternId): TilePixels {
  return PNG.sync.read(readFileSync(getTilePath(patternId))).data;
}

/** Encodes a tile as a PNG file without an alpha channel. */
export function encodeTile(pixels: TilePixels): Buffer {
  const image = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  image.data = pixels;
  return PNG.sync.write(image, { colorType: 2, deflateStrategy: 0, filterType: 4 });
}
