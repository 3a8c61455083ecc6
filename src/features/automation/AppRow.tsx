import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Icon } from '../../components/Icon';
import { getGroupItemStyle } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import type { InstalledApp } from '../../services/nativeContract';

export type AppListName = 'chosenPackageNames' | 'excludedPackageNames';

interface AppRowProps {
  app: InstalledApp;
  listName: AppListName;
  isSuggested: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const AppRow = memo(function AppRow(props: AppRowProps): ReactNode {
  const { app, listName, isSuggested, isFirst, isLast } = props;
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const isListed = useSettings(({ automation }) => automation[listName].includes(app.packageName));

  function toggleApp(): void {
    const { automation } = settingsStore.getState().committed;
    const others = automation[listName].filter((packageName) => packageName !== app.packageName);
    settingsStore.commit({
      automation: { [listName]: isListed ? others : [...others, app.packageName] },
    });
  }

  return (
    <View style={getGroupItemStyle(isFirst, isLast)}>
      <Row
        leading={
          app.iconUri ? <Image source={{ uri: app.iconUri }} style={styles.icon} /> : 'android'
        }
        title={app.label}
        description={isSuggested ? t('automation.picker.suggested') : undefined}
        trailing={
          isListed ? (
            <Icon name="checkbox-marked" color="primary" />
          ) : (
            <Icon name="checkbox-blank-outline" />
          )
        }
        role="checkbox"
        aria-checked={isListed}
        onPress={toggleApp}
      />
    </View>
  );
});

const styles = StyleSheet.create({ icon: { width: 40, height: 40 } });
