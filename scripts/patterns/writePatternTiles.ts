import { writeFileSync } from 'node:fs';

import { BUILT_IN_PATTERN_IDS } from '../../src/domain/builtInPatterns';
import { encodeTile, getTilePath } from './tileFile';
import { TILE_RENDERERS } from './tileRenderers';

for (const patternId of BUILT_IN_PATTERN_IDS) {
  writeFileSync(getTilePath(patternId), encodeTile(TILE_RENDERERS[patternId]()));
}
