import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime, useServices, useSnapshot } from '../../components/context/AppContext';
import { EmptyState, ERROR_PATTERN_IDS } from '../../components/feedback/EmptyState';
import { Button } from '../../components/inputs/Button';
import { ScreenScrollView } from '../../components/layout/Screen';
import { useColors } from '../../theme/useColors';

/** Replaces the screens after one of them throws. The runtime, and so the filter, keeps running. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const { crashReporter } = useServices();
  const isOff = useSnapshot(({ filter }) => filter.status === 'off');
  useEffect(() => crashReporter.captureException(error), [crashReporter, error]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <ScreenScrollView>
        <EmptyState
          patternIds={ERROR_PATTERN_IDS}
          title={t('settings.recovery.title')}
          text={t('settings.recovery.text')}
          action={{ label: t('common.tryAgain'), onPress: () => void retry() }}
        />
        {!isOff && (
          <Button
            variant="text"
            icon="power"
            label={t('home.turnOff')}
            onPress={() => runtime.send({ type: 'powerButtonPressed', isOn: false })}
          />
        )}
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
