import type { Language } from '../domain/settings';
import { en } from './en';
import { de } from './translations/de';
import { es } from './translations/es';
import { fr } from './translations/fr';
import { ja } from './translations/ja';
import { ko } from './translations/ko';
import { ptBR } from './translations/pt-BR';
import { zhHans } from './translations/zh-Hans';

type Messages<Source, Category extends Intl.LDMLPluralRule> = {
  [
    Key in keyof Source as Key extends `${infer BaseKey}_${Intl.LDMLPluralRule}`
      ? `${BaseKey}_${Category}`
      : Key
  ]: Source[Key] extends string ? string : Messages<Source[Key], Category>;
};

/** The English keys, with each plural key repeated for the language's CLDR plural categories. */
export type Catalog<Category extends Intl.LDMLPluralRule> = Messages<typeof en, Category>;

export const CATALOGS: Record<Language, Catalog<'other'>> = {
  en,
  de,
  es,
  fr,
  'pt-BR': ptBR,
  ja,
  ko,
  'zh-Hans': zhHans,
};
