/** The side length of every tile at zoom 100. Built-in tiles have 3 px per dp. */
export const PATTERN_TILE_SIZE_DP = 144;

/** In display order. Each id names a file in `assets/patterns`. */
export const BUILT_IN_PATTERN_IDS = [
  'marble',
  'daisy',
  'blossom',
  'clover',
  'hearts',
  'sweetheart',
  'gingham',
  'houndstooth',
  'checkers',
  'harlequin',
  'argyle',
  'chevron',
  'cubes',
  'dots',
  'scales',
  'maze',
  'triangles',
  'leopard',
  'coral',
  'pebbles',
  'plain-ink',
  'plain-slate',
  'plain-sand',
  'plain-rose',
] as const;

export type BuiltInPatternId = (typeof BUILT_IN_PATTERN_IDS)[number];

export const DEFAULT_PATTERN_ID = BUILT_IN_PATTERN_IDS[0];

export function isBuiltInPatternId(patternId: string): patternId is BuiltInPatternId {
  return BUILT_IN_PATTERN_IDS.some((id) => id === patternId);
}

export function isPlainPatternId(patternId: string): boolean {
  return isBuiltInPatternId(patternId) && patternId.startsWith('plain-');
}
