import * as z from 'zod/mini';

import { addObjectDefault, createFlagSchema, createIntegerSchema } from './fieldSchemas';
import type { Range } from './range';

export const STRENGTH_RANGE: Range = { min: 0, max: 100 };
export const DEFAULT_STRENGTH = 30;
/** Dark pages need about twice the default; see docs/protection.md. */
export const DARK_MODE_STRENGTH = 60;
/** Above this, an accessibility overlay can make its own controls unreadable. */
const MAX_UNCONFIRMED_STRENGTH = 85;
export const FULL_STRENGTH_ALPHA = 0.95;

export const strengthSchema = createIntegerSchema(STRENGTH_RANGE, DEFAULT_STRENGTH);

export const strengthSettingSchema = addObjectDefault(
  z.pipe(
    z.object({
      percent: strengthSchema,
      /** The latest strength that needed no confirmation or received one. */
      confirmedPercent: strengthSchema,
      isChosenByUser: createFlagSchema(false),
    }),
    z.transform((strength) =>
      needsConfirmation(strength) ? strength : { ...strength, confirmedPercent: strength.percent },
    ),
  ),
);

export function getOverlayAlpha(strength: number, maxAlpha: number): number {
  return Math.min((strength / STRENGTH_RANGE.max) * FULL_STRENGTH_ALPHA, maxAlpha);
}

/** The strength from which `maxAlpha` caps the overlay, or null when it never does. */
export function findStrengthLimit(maxAlpha: number): number | null {
  if (maxAlpha >= FULL_STRENGTH_ALPHA) return null;
  return Math.round((maxAlpha / FULL_STRENGTH_ALPHA) * STRENGTH_RANGE.max);
}

export function getTurnOnStrength(storedStrength: number): number {
  return storedStrength === 0 ? DEFAULT_STRENGTH : storedStrength;
}

export function needsConfirmation(strength: {
  percent: number;
  confirmedPercent: number;
}): boolean {
  return strength.percent > Math.max(MAX_UNCONFIRMED_STRENGTH, strength.confirmedPercent);
}
