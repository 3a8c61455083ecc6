import type { ImageSourcePropType } from 'react-native';

import argyle from '../../../assets/patterns/argyle.png';
import blossom from '../../../assets/patterns/blossom.png';
import checkers from '../../../assets/patterns/checkers.png';
import chevron from '../../../assets/patterns/chevron.png';
import clover from '../../../assets/patterns/clover.png';
import coral from '../../../assets/patterns/coral.png';
import cubes from '../../../assets/patterns/cubes.png';
import daisy from '../../../assets/patterns/daisy.png';
import dots from '../../../assets/patterns/dots.png';
import gingham from '../../../assets/patterns/gingham.png';
import harlequin from '../../../assets/patterns/harlequin.png';
import hearts from '../../../assets/patterns/hearts.png';
import houndstooth from '../../../assets/patterns/houndstooth.png';
import leopard from '../../../assets/patterns/leopard.png';
import marble from '../../../assets/patterns/marble.png';
import maze from '../../../assets/patterns/maze.png';
import pebbles from '../../../assets/patterns/pebbles.png';
import plainInk from '../../../assets/patterns/plain-ink.png';
import plainRose from '../../../assets/patterns/plain-rose.png';
import plainSand from '../../../assets/patterns/plain-sand.png';
import plainSlate from '../../../assets/patterns/plain-slate.png';
import scales from '../../../assets/patterns/scales.png';
import sweetheart from '../../../assets/patterns/sweetheart.png';
import triangles from '../../../assets/patterns/triangles.png';
import { BUILT_IN_PATTERN_IDS, type BuiltInPatternId } from '../../domain/builtInPatterns';
import { getBuiltInPatternUri } from '../../runtime/buildOverlayState';

const BUILT_IN_IMAGES: Record<BuiltInPatternId, number> = {
  marble,
  daisy,
  blossom,
  clover,
  hearts,
  sweetheart,
  gingham,
  houndstooth,
  checkers,
  harlequin,
  argyle,
  chevron,
  cubes,
  dots,
  scales,
  maze,
  triangles,
  leopard,
  coral,
  pebbles,
  'plain-ink': plainInk,
  'plain-slate': plainSlate,
  'plain-sand': plainSand,
  'plain-rose': plainRose,
};

const IMAGES_BY_URI = new Map(
  BUILT_IN_PATTERN_IDS.map((id) => [getBuiltInPatternUri(id), BUILT_IN_IMAGES[id]]),
);

/** Resolves the `patternUri` that Kotlin receives to a source that React Native can draw. */
export function getPatternImageSource(patternUri: string): ImageSourcePropType {
  return IMAGES_BY_URI.get(patternUri) ?? { uri: patternUri };
}
