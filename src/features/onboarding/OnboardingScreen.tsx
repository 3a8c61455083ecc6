import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePermission, useSettingsStore } from '../../components/context/AppContext';
import { useBackHandler } from '../../components/context/useBackHandler';
import { usePermissionGate } from '../../components/context/usePermissionGate';
import { RestrictedSettingsHelp } from '../../components/feedback/RestrictedSettingsHelp';
import { Button } from '../../components/inputs/Button';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CARD_NAMES, OnboardingCards } from './OnboardingCards';
import { PageIndicator } from './PageIndicator';

const LAST_CARD_INDEX = CARD_NAMES.length - 1;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const [cardIndex, setCardIndex] = useState(0);
  const hasPermission = usePermission('overlay');
  const permissionGate = usePermissionGate('overlay', () => setCardIndex(1));
  const isAskingPermission = cardIndex === 0 && !hasPermission;

  const showPreviousCard = useCallback(() => setCardIndex(cardIndex - 1), [cardIndex]);
  useBackHandler(cardIndex > 0, showPreviousCard);

  const finishOnboarding = (): void => settingsStore.commit({ preferences: { isOnboarded: true } });
  const nextAction =
    cardIndex === LAST_CARD_INDEX
      ? { label: t('onboarding.start'), onPress: finishOnboarding }
      : { label: t('onboarding.next'), onPress: () => setCardIndex(cardIndex + 1) };
  const grantAction = { label: t('onboarding.grant'), onPress: permissionGate.request };

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.surface }]}>
      <View style={[styles.fill, styles.column]}>
        <View style={styles.header}>
          <Button variant="text" label={t('onboarding.skip')} onPress={finishOnboarding} />
        </View>
        <OnboardingCards cardIndex={cardIndex} onSwipe={setCardIndex} />
        <View style={styles.footer}>
          <View style={styles.progressRow}>
            <PageIndicator pageIndex={cardIndex} pageCount={CARD_NAMES.length} />
            <View style={styles.secondaryAction}>
              {isAskingPermission && <RestrictedSettingsHelp />}
              {cardIndex === LAST_CARD_INDEX && (
                <Button
                  variant="text"
                  icon="eye-check-outline"
                  label={t('appearance.calibration.title')}
                  onPress={() => router.navigate('/strength-calibration')}
                />
              )}
            </View>
          </View>
          <Button variant="filled" {...(isAskingPermission ? grantAction : nextAction)} />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { alignItems: 'flex-end', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  progressRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  secondaryAction: { flex: 1, alignItems: 'flex-end' },
});
