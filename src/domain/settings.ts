import * as z from 'zod/mini';

import { appearanceSchema } from './appearance';
import { DEFAULT_PATTERN_ID } from './builtInPatterns';
import type { CustomPattern } from './customPattern';
import {
  addObjectDefault,
  createFlagSchema,
  createFractionSchema,
  createIntegerSchema,
  packageNamesSchema,
} from './fieldSchemas';
import type { Preset } from './preset';
import type { Range } from './range';
import type { Schedule } from './schedule';
import { strengthSettingSchema } from './strength';
import { parseTimeOfDay } from './time';

/** 0 disables auto-off. */
export const AUTO_OFF_MINUTES_RANGE: Range = { min: 0, max: 240 };
export const TILT_THRESHOLD_RANGE: Range = { min: 15, max: 60 };
export const FLOATING_BUTTON_SIZE_RANGE: Range = { min: 40, max: 96 };
export const FLOATING_BUTTON_OPACITY_RANGE: Range = { min: 20, max: 100 };
export const STRENGTH_STEPS = [5, 10, 20] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt-BR', 'ja', 'ko', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

const automationSchema = z.object({
  autoOffMinutes: createIntegerSchema(AUTO_OFF_MINUTES_RANGE, 0),
  turnsOffWithScreen: createFlagSchema(false),
  turnsOnWithScreen: createFlagSchema(false),
  isPerAppEnabled: createFlagSchema(false),
  chosenPackageNames: packageNamesSchema,
  excludedPackageNames: packageNamesSchema,
  isTiltEnabled: createFlagSchema(false),
  tiltThresholdDegrees: createIntegerSchema(TILT_THRESHOLD_RANGE, 30),
});

const floatingButtonSchema = z.object({
  isEnabled: createFlagSchema(false),
  xFraction: createFractionSchema(1),
  yFraction: createFractionSchema(0.45),
  sizeDp: createIntegerSchema(FLOATING_BUTTON_SIZE_RANGE, 56),
  opacityPercent: createIntegerSchema(FLOATING_BUTTON_OPACITY_RANGE, 85),
});

const controlsSchema = z.object({
  strengthStep: z.catch(z.literal(STRENGTH_STEPS), 10),
  isClearRegionHandleEnabled: createFlagSchema(true),
  isAccessibilityOverlayEnabled: createFlagSchema(false),
});

const preferencesSchema = z.object({
  isOnboarded: createFlagSchema(false),
  isCrashReportingEnabled: createFlagSchema(false),
  language: z.catch(z.enum([...LANGUAGES, 'system']), 'system'),
});

/** What the app remembers in order to show each offer and notice at the right time. */
const hintsSchema = z.object({
  hasTurnedOn: createFlagSchema(false),
  hasRequestedNotifications: createFlagSchema(false),
  isNotificationHintDismissed: createFlagSchema(false),
  isTileOfferDismissed: createFlagSchema(false),
  isBatteryHintDismissed: createFlagSchema(false),
  wasUsageAccessRevoked: createFlagSchema(false),
});

/** The settings that are one stored record each. Every schema accepts any input. */
export const RECORD_SCHEMAS = {
  strength: strengthSettingSchema,
  appearance: appearanceSchema,
  automation: addObjectDefault(automationSchema),
  floatingButton: addObjectDefault(floatingButtonSchema),
  controls: addObjectDefault(controlsSchema),
  preferences: addObjectDefault(preferencesSchema),
  hints: addObjectDefault(hintsSchema),
};

export type RecordName = keyof typeof RECORD_SCHEMAS;
export type SettingsRecords = { [Name in RecordName]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };

export interface SettingsCollections {
  presets: Preset[];
  customPatterns: CustomPattern[];
  schedules: Schedule[];
}

export interface Settings extends SettingsRecords, SettingsCollections {}

export type Automation = Settings['automation'];

/** A record lists only its changed fields. A collection is replaced whole. */
export type SettingsChange = Partial<SettingsCollections> & {
  [Name in RecordName]?: Partial<SettingsRecords[Name]>;
};

export const RECORD_NAMES = Object.keys(RECORD_SCHEMAS) as RecordName[];

export const DEFAULT_SETTINGS: Settings = {
  ...z.object(RECORD_SCHEMAS).parse({}),
  presets: [],
  customPatterns: [],
  schedules: [],
};

/** Puts each collection that is present in display order. */
export function sortCollections<Collections extends Partial<SettingsCollections>>(
  collections: Collections,
): Collections {
  const { presets, customPatterns, schedules } = collections;
  return {
    ...collections,
    ...(presets && { presets: [...presets].sort(compareByCreation) }),
    ...(customPatterns && { customPatterns: [...customPatterns].sort(compareByCreation) }),
    ...(schedules && { schedules: [...schedules].sort(compareByStartTime) }),
  };
}

function compareByCreation(
  first: { createdAtMs: number },
  second: { createdAtMs: number },
): number {
  return first.createdAtMs - second.createdAtMs;
}

function compareByStartTime(first: Schedule, second: Schedule): number {
  return parseTimeOfDay(first.startTime) - parseTimeOfDay(second.startTime);
}

/** Clamps and sorts what `change` names. Everything else keeps its identity. */
export function applySettingsChange(settings: Settings, change: SettingsChange): Settings {
  const changedRecords = RECORD_NAMES.filter((name) => name in change).map((name) => [
    name,
    RECORD_SCHEMAS[name].parse({ ...settings[name], ...change[name] }),
  ]);
  return { ...settings, ...sortCollections(change), ...Object.fromEntries(changedRecords) };
}

/** For a strength that the user chose, which ends the offer of a dark-mode strength. */
export function getStrengthChange(percent: number): SettingsChange {
  return { strength: { percent, isChosenByUser: true } };
}

/** The current appearance and the presets that use the pattern fall back to the default one. */
export function getPatternRemovalChange(settings: Settings, patternId: string): SettingsChange {
  const fallback = { patternId: DEFAULT_PATTERN_ID };
  return {
    customPatterns: settings.customPatterns.filter(({ id }) => id !== patternId),
    appearance: settings.appearance.patternId === patternId ? fallback : {},
    presets: settings.presets.map((preset) =>
      preset.appearance.patternId === patternId
        ? { ...preset, appearance: { ...preset.appearance, ...fallback } }
        : preset,
    ),
  };
}

/** Per-app mode has no effect until an app is chosen. */
export function isPerAppActive(automation: Automation): boolean {
  return automation.isPerAppEnabled && automation.chosenPackageNames.length > 0;
}
