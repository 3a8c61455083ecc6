import type { BuiltInPatternId } from '../../src/domain/builtInPatterns';
import { renderCheckers, renderGingham, renderHoundstooth } from './designs/checks';
import { renderCoral } from './designs/coral';
import { renderArgyle, renderHarlequin } from './designs/diamonds';
import { renderBlossom, renderClover, renderDaisy } from './designs/florals';
import {
  renderChevron,
  renderCubes,
  renderDots,
  renderMaze,
  renderScales,
  renderTriangles,
} from './designs/geometrics';
import { renderHearts, renderSweetheart } from './designs/hearts';
import { renderLeopard } from './designs/leopard';
import { renderMarble } from './designs/marble';
import { renderPebbles } from './designs/pebbles';
import { renderSvgTile } from './svgTile';
import type { TilePixels } from './tileFile';

export const TILE_RENDERERS: Record<BuiltInPatternId, () => TilePixels> = {
  marble: renderMarble,
  daisy: renderDaisy,
  blossom: renderBlossom,
  clover: renderClover,
  hearts: renderHearts,
  sweetheart: renderSweetheart,
  gingham: renderGingham,
  houndstooth: renderHoundstooth,
  checkers: renderCheckers,
  harlequin: renderHarlequin,
  argyle: renderArgyle,
  chevron: renderChevron,
  cubes: renderCubes,
  dots: renderDots,
  scales: renderScales,
  maze: renderMaze,
  triangles: renderTriangles,
  leopard: renderLeopard,
  coral: renderCoral,
  pebbles: renderPebbles,
  'plain-ink': () => renderSvgTile('#161b28', []),
  'plain-slate': () => renderSvgTile('#566573', []),
  'plain-sand': () => renderSvgTile('#c9b08a', []),
  'plain-rose': () => renderSvgTile('#c4808f', []),
};
