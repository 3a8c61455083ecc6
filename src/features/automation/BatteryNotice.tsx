import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { Notice } from '../../components/feedback/Notice';
import type { Settings } from '../../domain/settings';
import { SPACING } from '../../theme/tokens';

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

/** Appears with the first saved automation, below the list so that no row moves under a finger. */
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
    <ScrollView persistentScrollbar style={styles.frame} contentContainerStyle={styles.content}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { padding: SPACING.sm },
});
