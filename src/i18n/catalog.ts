import { en } from './en';
import { de } from './translations/de';

type Messages<Source, Category extends Intl.LDMLPluralRule> = {
  [
    Key in keyof Source as Key extends `${infer BaseKey}_${Intl.LDMLPluralRule}`
      ? `${BaseKey}_${Category}`
      : Key
  ]: Source[Key] extends string ? string : Messages<Source[Key], Category>;
};

/** The English keys, with each plural key repeated for the language's CLDR plural categories. */
export type Catalog<Category extends Intl.LDMLPluralRule> = Messages<typeof en, Category>;

export const CATALOGS: Record<string, Catalog<'other'>> = { en, de };
