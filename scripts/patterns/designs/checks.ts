import { createGrid } from '../points';
import { renderShaderTile } from '../shaderTile';
import { drawPath, renderSvgTile, repeatShape } from '../svgTile';
import type { TilePixels } from '../tileFile';

export function renderGingham(): TilePixels {
  const stripes = drawPath('M0 0H12V6H6V12H0Z', '#1735a3');
  const crossing = drawPath('M0 0H6V6H0Z', '#020730');
  return renderSvgTile('#ffffff', repeatShape(stripes + crossing, createGrid(12, 12)));
}

export function renderHoundstooth(): TilePixels {
  const tooth = drawPath('M0 -4L4 0H8L16 8H12L8 4V8H4L8 12V16L0 8V4L-4 0H0Z', '#12100e');
  return renderSvgTile('#fffcf5', repeatShape(tooth, createGrid(9, 9)));
}

/** A checkerboard, with each axis displaced by a sine wave along the other. */
export function renderCheckers(): TilePixels {
  const getSine = (positionDp: number, periodDp: number): number =>
    Math.sin((2 * Math.PI * positionDp) / periodDp);
  const edgeGain = 4.5;
  const getStripe = (acrossDp: number, alongDp: number): number =>
    Math.tanh(edgeGain * getSine(acrossDp + 2.6 * getSine(alongDp, 48), 16));

  return renderShaderTile(
    ({ x, y }) => (1 + getStripe(x, y) * getStripe(y, x)) / 2,
    ['#3d1604', '#fff7e3'],
  );
}
