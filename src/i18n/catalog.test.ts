import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '../domain/settings';
import { CATALOGS } from './catalog';
import { createI18n } from './createI18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const RESOURCE_DIRECTORY = join(__dirname, '../../modules/privacy-overlay/android/src/main/res');
const VALUES_DIRECTORY_NAMES = {
  en: 'values',
  'pt-BR': 'values-pt-rBR',
  'zh-Hans': 'values-zh-rCN',
};

function listMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(language) {
  return listMessages(CATALOGS[language]).map(([key]) => key);
}

/** One `key {{a}} {{b}}` entry per message, without the plural suffix of the key. */
function listPlaceholders(language) {
  return new Set(
    listMessages(CATALOGS[language]).map(([key, message]) => {
      const placeholders = message.match(/{{.*?}}/g) ?? [];
      return [key.replace(PLURAL_SUFFIX_PATTERN, ''), ...placeholders.sort()].join(' ');
    }),
  );
}

function readAndroidAppName(language) {
  const directoryName = VALUES_DIRECTORY_NAMES[language] ?? `values-${language}`;
  const xml = readFileSync(join(RESOURCE_DIRECTORY, directoryName, 'strings.xml'), 'utf8');
  return xml.match(/<string name="app_name">(.*?)<\/string>/)[1];
}

function createTranslator(language) {
  return createI18n().changeLanguage(language);
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  it('has the placeholders of English in every message', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });

  it('has one plural form for each CLDR category', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listKeys('en')
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));

    const pluralKeys = listKeys(language).filter((key) => PLURAL_SUFFIX_PATTERN.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('resolves common.appName to the Android resource app_name', async () => {
    const t = await createTranslator(language);

    expect(t('common.appName')).toBe(readAndroidAppName(language));
  });

  it.each(['{{x}}', '{{name}}', '$t(common.ok)', '$&', '<b>'])(
    'interpolates the name %s unchanged',
    async (name) => {
      const t = await createTranslator(language);
      const [prefix, suffix] = CATALOGS[language].presets.saved.split('{{name}}');

      expect(t('presets.saved', { name })).toBe(prefix + name + suffix);
    },
  );
});

it.each([
  ['en', 1, '1 app'],
  ['de', 1, '1 App'],
  ['de', 0, '0 Apps'],
  ['es', 1_000_000, '1000000 de apps'],
  ['fr', 0, '0 appli'],
  ['fr', 2, '2 applis'],
  ['pt-BR', 1_000_000, '1000000 de apps'],
  ['ja', 1, '1個のアプリ'],
  ['ko', 1, '앱 1개'],
  ['zh-Hans', 1, '1 个应用'],
])('selects the %s plural form for count %i', async (language, count, expectedText) => {
  const t = await createTranslator(language);

  expect(t('automation.apps.count', { count })).toBe(expectedText);
});
