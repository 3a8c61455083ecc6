import type { OverlayAppearance } from './appearance';
import { isPlainPatternId } from './builtInPatterns';

type Rgb = readonly [red: number, green: number, blue: number];

const LUMINANCE_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];
const BLACK: Rgb = [0, 0, 0];
const DARK_AMBER: Rgb = [0.12, 0.04, 0];
const LIGHT_AMBER: Rgb = [1, 0.87, 0.58];
const ALPHA_ROW = [0, 0, 0, 1, 0];

export const IDENTITY_COLOR_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, ...ALPHA_ROW];

/** Returns a 4×5 row-major matrix whose offsets range from 0 to 1. */
export function getColorMatrix(
  appearance: Pick<OverlayAppearance, 'patternId' | 'colorMode' | 'monoColor'>,
): number[] {
  switch (appearance.colorMode) {
    case 'original':
      return IDENTITY_COLOR_MATRIX;
    case 'warm':
      return createGradientMatrix(DARK_AMBER, LIGHT_AMBER);
    case 'mono': {
      const color = parseHexColor(appearance.monoColor);
      return createGradientMatrix(isPlainPatternId(appearance.patternId) ? color : BLACK, color);
    }
  }
}

/** Maps luminance 0 to `darkColor` and luminance 1 to `lightColor`. */
function createGradientMatrix(darkColor: Rgb, lightColor: Rgb): number[] {
  const colorRows = ([0, 1, 2] as const).flatMap((channel) => {
    const channelSpan = lightColor[channel] - darkColor[channel];
    return [...LUMINANCE_WEIGHTS.map((weight) => weight * channelSpan), 0, darkColor[channel]];
  });
  return [...colorRows, ...ALPHA_ROW];
}

function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (index: number): number =>
    parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}
