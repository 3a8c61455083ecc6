import { Resvg } from '@resvg/resvg-js';

import {
  BUILT_IN_PATTERN_IDS,
  type BuiltInPatternId,
  PATTERN_TILE_SIZE_DP,
} from '../../src/domain/builtInPatterns';
import { ROBOTO_FONT_OPTIONS } from './robotoFont';
import { placeShape } from './svgTile';
import { encodeTile, readTile } from './tileFile';

const COLUMN_COUNT = 6;
const THUMBNAIL_SIZE_DP = 96;
const GAP_DP = 12;
const LABEL_HEIGHT_DP = 16;
const CELL_WIDTH_DP = THUMBNAIL_SIZE_DP + GAP_DP;
const CELL_HEIGHT_DP = CELL_WIDTH_DP + LABEL_HEIGHT_DP;
const SHEET_PIXELS_PER_DP = 2;

/** Renders a PNG file with a labelled crop of every tile file. */
export function renderPatternSheet(): Buffer {
  const thumbnails = BUILT_IN_PATTERN_IDS.map((patternId, index) =>
    placeShape(drawThumbnail(patternId), {
      x: GAP_DP + (index % COLUMN_COUNT) * CELL_WIDTH_DP,
      y: GAP_DP + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_DP,
    }),
  );
  const widthDp = GAP_DP + COLUMN_COUNT * CELL_WIDTH_DP;
  const heightDp = GAP_DP + Math.ceil(thumbnails.length / COLUMN_COUNT) * CELL_HEIGHT_DP;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthDp}" height="${heightDp}">
    <clipPath id="thumbnail"><rect width="${THUMBNAIL_SIZE_DP}" height="${THUMBNAIL_SIZE_DP}" rx="16"/></clipPath>
    ${thumbnails.join('')}
  </svg>`;
  const fitTo = { mode: 'zoom', value: SHEET_PIXELS_PER_DP } as const;
  return new Resvg(svg, { background: '#f4fbfa', font: ROBOTO_FONT_OPTIONS, fitTo })
    .render()
    .asPng();
}

function drawThumbnail(patternId: BuiltInPatternId): string {
  const dataUri = `data:image/png;base64,${encodeTile(readTile(patternId)).toString('base64')}`;
  return `<image href="${dataUri}" width="${PATTERN_TILE_SIZE_DP}" height="${PATTERN_TILE_SIZE_DP}" clip-path="url(#thumbnail)"/>
    <text x="${THUMBNAIL_SIZE_DP / 2}" y="${THUMBNAIL_SIZE_DP + LABEL_HEIGHT_DP}" text-anchor="middle" font-family="Roboto" font-size="11" fill="#161d1d">${patternId}</text>`;
}
