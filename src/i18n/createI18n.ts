// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { CATALOGS } from './catalog';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      Object.entries(CATALOGS).map(([language, translation]) => [language, { translation }]),
    ),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Nothing renders HTML, and a name that the user typed must never be read as a template.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
