import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { AppRulesSection } from './AppRulesSection';
import { BatteryNotice } from './BatteryNotice';
import { SchedulesSection } from './SchedulesSection';
import { TriggersSection } from './TriggersSection';

export function AutomationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('automation.title')}>
      <ScreenScrollView>
        <SchedulesSection />
        <AppRulesSection />
        <TriggersSection />
      </ScreenScrollView>
      <BatteryNotice />
    </Screen>
  );
}
