import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { Notice } from '../../components/feedback/Notice';
import type { Settings } from '../../domain/settings';

function hasAnyAutomation({ automation, schedules }: Settings): boolean {
  return (
    schedules.length > 0 ||
    automation.autoOffMinutes > 0 ||
    automation.turnsOffWithScreen ||
    automation.turnsOnWithScreen ||
    automation.isPerAppEnabled ||
    automation.isTiltEnabled
  );
}

/** Shown from the first saved automation until it is resolved or dismissed. */
export function BatteryNotice(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const { requestPermission } = useSystemScreens();
  const isVisible = useSnapshot(
    ({ settings, device }) =>
      hasAnyAutomation(settings) &&
      !device.permissions.unrestrictedBattery &&
      !settings.hints.isBatteryHintDismissed,
  );
  if (!isVisible) return null;
  return (
    <Notice
      icon="battery-clock-outline"
      title={t('automation.battery.title')}
      text={t('automation.battery.text')}
      action={{
        label: t('automation.battery.action'),
        onPress: () => requestPermission('unrestrictedBattery'),
      }}
      onDismiss={() => settingsStore.commit({ hints: { isBatteryHintDismissed: true } })}
    />
  );
}
