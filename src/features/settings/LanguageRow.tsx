import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Dialog } from '../../components/feedback/Dialog';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { LANGUAGES, type Language } from '../../domain/settings';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

type LanguageSetting = Language | 'system';

/** Each name is in its own language, so that a user can leave a language that they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};
const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const selectedLanguage = useSettings(({ preferences }) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);
  const getName = (language: LanguageSetting): string =>
    language === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[language];

  function selectLanguage(language: LanguageSetting): void {
    settingsStore.commit({ preferences: { language } });
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        leading="translate"
        title={t('settings.language.title')}
        description={getName(selectedLanguage)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('settings.language.title')}
          text={t('settings.language.note')}
          dismissAction={{ label: t('common.cancel'), onPress: () => setIsOpen(false) }}
        >
          <View role="radiogroup" style={styles.options}>
            {LANGUAGE_SETTINGS.map((language) => (
              <TouchableRipple
                key={language}
                role="radio"
                aria-checked={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              >
                <View style={styles.option}>
                  {language === selectedLanguage ? (
                    <Icon name="radiobox-marked" color="primary" />
                  ) : (
                    <Icon name="radiobox-blank" />
                  )}
                  <Text variant="bodyLarge" style={styles.name}>
                    {getName(language)}
                  </Text>
                </View>
              </TouchableRipple>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.xl },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  name: { flex: 1 },
});
