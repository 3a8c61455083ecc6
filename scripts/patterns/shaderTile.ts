import type { Point } from './points';
import { PIXELS_PER_DP, TILE_SIZE_PX, type TilePixels } from './tileFile';

/** Returns the mix at a point: 0 or less is the dark color, 1 or more is the light color. */
export type Shader = (point: Point) => number;

/** Evaluates `shader` at each pixel center. The colors have the form `#rrggbb`. */
export function renderShaderTile(
  shader: Shader,
  darkColor: string,
  lightColor: string,
): TilePixels {
  const darkChannels = Buffer.from(darkColor.slice(1), 'hex');
  const lightChannels = Buffer.from(lightColor.slice(1), 'hex');
  const pixels = Buffer.alloc(TILE_SIZE_PX * TILE_SIZE_PX * 4, 255);

  for (let pixelIndex = 0; pixelIndex < TILE_SIZE_PX * TILE_SIZE_PX; pixelIndex++) {
    const x = ((pixelIndex % TILE_SIZE_PX) + 0.5) / PIXELS_PER_DP;
    const y = (Math.floor(pixelIndex / TILE_SIZE_PX) + 0.5) / PIXELS_PER_DP;
    const mix = Math.min(Math.max(shader({ x, y }), 0), 1);
    darkChannels.forEach((darkValue, channel) => {
      const lightValue = lightChannels.readUInt8(channel);
      pixels[pixelIndex * 4 + channel] = Math.round(darkValue + (lightValue - darkValue) * mix);
    });
  }
  return pixels;
}
