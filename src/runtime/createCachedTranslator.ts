import type { i18n as I18n, TFunction } from 'i18next';

type Translate = (key: string, values?: object) => string;

/** Looks up each text without values once for each language. A native state holds about twenty. */
export function createCachedTranslator(i18n: I18n): TFunction {
  const translate = i18n.t as Translate;
  const texts = new Map<string, string>();
  const translateWithCache: Translate = (key, values) => {
    if (values !== undefined) return translate(key, values);
    const cacheKey = `${i18n.language}:${key}`;
    const text = texts.get(cacheKey) ?? translate(key);
    texts.set(cacheKey, text);
    return text;
  };
  return translateWithCache as TFunction;
}
