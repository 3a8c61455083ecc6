import * as z from 'zod/mini';

import { createdAtSchema, idSchema } from './fieldSchemas';
import { storedNameSchema } from './itemName';

export const MAX_CUSTOM_PATTERN_COUNT = 100;
export const CUSTOM_TILE_SIZE_PX = 512;

/** The tile is a file named after `id`. Its path is not stored, because Android can move the app. */
export const customPatternSchema = z.object({
  id: idSchema,
  name: storedNameSchema,
  createdAtMs: createdAtSchema,
});

export type CustomPattern = z.infer<typeof customPatternSchema>;
