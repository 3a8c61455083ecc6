import { LANGUAGES, type Language } from '../domain/settings';
import type { DeviceLocale } from '../services/services';
import type { TimeFormat } from './formatTime';

const DEFAULT_LANGUAGE: Language = 'en';
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

/** `system` picks the first of the phone's languages that has a catalogue. */
export function resolveLanguage(setting: Language | 'system', locale: DeviceLocale): Language {
  if (setting !== 'system') return setting;
  return locale.languageTags.map(findLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}

export function getTimeFormat(setting: Language | 'system', locale: DeviceLocale): TimeFormat {
  const { timeZone, uses24HourClock } = locale;
  return { language: resolveLanguage(setting, locale), timeZone, uses24HourClock };
}

function findLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) return undefined;
  return LANGUAGES.find((language) => language.split('-')[0] === languageTag.split('-')[0]);
}
