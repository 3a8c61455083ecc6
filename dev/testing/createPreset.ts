import type { OverlayAppearance } from '../../src/domain/appearance';
import type { Preset } from '../../src/domain/preset';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

export function createPreset(
  name: string,
  strength = 50,
  appearance: Partial<OverlayAppearance> = {},
): Preset {
  return {
    id: name,
    name,
    strength,
    appearance: { ...DEFAULT_SETTINGS.appearance, ...appearance },
    createdAtMs: 0,
  };
}
