import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useSnapshot } from '../../components/context/AppContext';
import { Button } from '../../components/inputs/Button';
import { IconButton } from '../../components/inputs/IconButton';
import { StrengthSlider } from '../../components/inputs/StrengthSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { useCompactLayout } from '../../components/layout/useCompactLayout';
import { PAUSE_DURATION_MS } from '../../domain/filterState';
import { MS_PER_MINUTE } from '../../domain/time';
import { getControlStatus } from '../../runtime/selectors';
import { SPACING } from '../../theme/tokens';
import { HomeNotice } from './HomeNotice';
import { PresetChips } from './PresetChips';
import { StatusPanel } from './StatusPanel';

export function HomeScreen(): ReactNode {
  const { isShort } = useCompactLayout();
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t('common.appName')}
      headerActions={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <ScreenScrollView>
        <View style={styles.content}>
          <HomeNotice />
          <StatusPanel />
          <Group>
            <GroupCell>
              <StrengthSlider isLarge={!isShort} />
            </GroupCell>
          </Group>
          {isShort && <PauseButton />}
          <PresetChips />
          {!isShort && <PauseButton />}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function PauseButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useSnapshot(getControlStatus);
  if (status === 'paused') {
    return (
      <Button
        variant="tonal"
        icon="power"
        label={t('home.turnOff')}
        onPress={() => runtime.send({ type: 'powerButtonPressed', isOn: false })}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      icon="pause"
      label={t('home.pause', { minutes: PAUSE_DURATION_MS / MS_PER_MINUTE })}
      isDisabled={status === 'off'}
      onPress={() => runtime.send({ type: 'pauseRequested' })}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
