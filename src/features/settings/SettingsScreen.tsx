import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Group } from '../../components/layout/Group';
import { LinkRow, Row, SwitchRow } from '../../components/layout/Row';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Footnote, Section } from '../../components/layout/Section';
import { LanguageRow } from './LanguageRow';
import { PermissionsSection } from './PermissionsSection';
import { ResetRow } from './ResetRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const settingsStore = useSettingsStore();
  const isReporting = useSettings(({ preferences }) => preferences.isCrashReportingEnabled);
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <Group>
          <LanguageRow />
          <LinkRow
            leading="shield-alert-outline"
            title={t('settings.safety.title')}
            description={t('settings.safety.description')}
            onPress={() => router.navigate('/safety-note')}
          />
        </Group>
        <Section title={t('settings.privacy.title')}>
          <Group>
            <SwitchRow
              leading="bug-outline"
              title={t('settings.privacy.crashReports')}
              description={t('settings.privacy.crashReportsDescription')}
              isOn={isReporting}
              onChange={(isCrashReportingEnabled) =>
                settingsStore.commit({ preferences: { isCrashReportingEnabled } })
              }
            />
          </Group>
          <Footnote text={t('settings.privacy.promise')} />
        </Section>
        <PermissionsSection />
        <Group>
          <Row
            leading="information-outline"
            title={t('settings.version')}
            description={appVersion}
          />
          <ResetRow />
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
