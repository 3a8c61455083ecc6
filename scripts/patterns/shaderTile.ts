import type { Point } from './points';
import { PIXELS_PER_DP, TILE_SIZE_PX, type TilePixels } from './tileFile';

/** Returns a position on a color ramp. The renderer clamps it to the range 0 to 1. */
export type Shader = (point: Point) => number;

/** Evaluates `shader` at each pixel center. `rampColors` are evenly spaced `#rrggbb` colors. */
export function renderShaderTile(shader: Shader, rampColors: readonly string[]): TilePixels {
  const stops = rampColors.map((color) => Buffer.from(color.slice(1), 'hex'));
  const pixels = Buffer.alloc(TILE_SIZE_PX ** 2 * 4, 255);

  for (let pixelIndex = 0; pixelIndex < TILE_SIZE_PX ** 2; pixelIndex++) {
    const x = ((pixelIndex % TILE_SIZE_PX) + 0.5) / PIXELS_PER_DP;
    const y = (Math.floor(pixelIndex / TILE_SIZE_PX) + 0.5) / PIXELS_PER_DP;
    pixels.set(sampleRamp(stops, shader({ x, y })), pixelIndex * 4);
  }
  return pixels;
}

function sampleRamp(stops: readonly Buffer[], position: number): number[] {
  const stopPosition = Math.min(Math.max(position, 0), 1) * (stops.length - 1);
  const getWeight = (stopIndex: number): number =>
    Math.max(1 - Math.abs(stopPosition - stopIndex), 0);
  return [0, 1, 2].map((channel) =>
    Math.round(
      stops.reduce((sum, stop, index) => sum + getWeight(index) * stop.readUInt8(channel), 0),
    ),
  );
}
