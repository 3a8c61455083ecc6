import { dequal } from 'dequal/lite';
import * as z from 'zod/mini';

import { appearanceSchema, type OverlayAppearance } from './appearance';
import { createdAtSchema, idSchema } from './fieldSchemas';
import { normalizeName, storedNameSchema } from './itemName';
import { strengthSchema } from './strength';

export const MAX_PRESET_COUNT = 200;

export const presetSchema = z.object({
  id: idSchema,
  name: storedNameSchema,
  strength: strengthSchema,
  appearance: appearanceSchema,
  createdAtMs: createdAtSchema,
});

export type Preset = z.infer<typeof presetSchema>;

export function findActivePreset(
  presets: Preset[],
  current: { strength: { percent: number }; appearance: OverlayAppearance },
): Preset | undefined {
  return presets.find(
    ({ strength, appearance }) =>
      strength === current.strength.percent && dequal(appearance, current.appearance),
  );
}

/** Ignores letter case and surrounding white space. */
export function findPresetByName(presets: Preset[], name: string): Preset | undefined {
  const lowerCaseName = normalizeName(name).toLowerCase();
  return presets.find((preset) => preset.name.toLowerCase() === lowerCaseName);
}
