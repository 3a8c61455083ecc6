import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BUILT_IN_PATTERN_IDS } from '../../src/domain/builtInPatterns';
import { renderPatternSheet } from './patternSheet';
import { encodeTile, getTilePath } from './tileFile';
import { TILE_RENDERERS } from './tileRenderers';

const SHEET_PATH = path.join(__dirname, '../../docs/images/patterns.png');

for (const patternId of BUILT_IN_PATTERN_IDS) {
  writeFileSync(getTilePath(patternId), encodeTile(TILE_RENDERERS[patternId]()));
}
writeFileSync(SHEET_PATH, renderPatternSheet());
