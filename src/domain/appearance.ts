import * as z from 'zod/mini';

import { DEFAULT_PATTERN_ID } from './builtInPatterns';
import {
  COVERAGE_AREAS,
  fitBand,
  fitClearRegion,
  REGION_POSITION_RANGE,
  REGION_SIZE_RANGE,
} from './coverage';
import { addObjectDefault, createFlagSchema, createIntegerSchema, idSchema } from './fieldSchemas';
import type { Range } from './range';

export const ZOOM_RANGE: Range = { min: 25, max: 400 };
export const ANGLE_RANGE: Range = { min: 0, max: 359 };
export const BRIGHTNESS_RANGE: Range = { min: 1, max: 100 };
export const COLOR_MODES = ['original', 'mono', 'warm'] as const;
export const DEFAULT_MONO_COLOR = '#80d5d4';

const bandSchema = z.object({
  topPercent: createIntegerSchema(REGION_POSITION_RANGE, 30),
  heightPercent: createIntegerSchema(REGION_SIZE_RANGE, 40),
});

const clearRegionSchema = z.object({
  leftPercent: createIntegerSchema(REGION_POSITION_RANGE, 10),
  topPercent: createIntegerSchema(REGION_POSITION_RANGE, 35),
  widthPercent: createIntegerSchema(REGION_SIZE_RANGE, 80),
  heightPercent: createIntegerSchema(REGION_SIZE_RANGE, 20),
});

export const appearanceSchema = addObjectDefault(
  z.object({
    patternId: z.catch(idSchema, DEFAULT_PATTERN_ID),
    zoomPercent: createIntegerSchema(ZOOM_RANGE, 100),
    angleDegrees: createIntegerSchema(ANGLE_RANGE, 0),
    colorMode: z.catch(z.enum(COLOR_MODES), 'original'),
    monoColor: z.catch(z.string().check(z.regex(/^#[0-9a-f]{6}$/i)), DEFAULT_MONO_COLOR),
    coverageArea: z.catch(z.enum(COVERAGE_AREAS), 'full'),
    band: addObjectDefault(z.pipe(bandSchema, z.transform(fitBand))),
    clearRegion: addObjectDefault(z.pipe(clearRegionSchema, z.transform(fitClearRegion))),
    isBrightnessLocked: createFlagSchema(false),
    brightnessPercent: createIntegerSchema(BRIGHTNESS_RANGE, 40),
  }),
);

export type OverlayAppearance = z.infer<typeof appearanceSchema>;
