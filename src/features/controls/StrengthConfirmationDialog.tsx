import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime, useSettings, useSnapshot } from '../../components/context/AppContext';
import { useRemainingMs } from '../../components/context/useRemainingMs';
import type { Action } from '../../components/inputs/Button';
import { MS_PER_SECOND } from '../../domain/time';
import { HIGH_CONTRAST_COLORS } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens';

export function StrengthConfirmationDialog(): ReactNode {
  const deadlineMs = useSnapshot(({ filter }) => filter.confirmationDeadlineMs);
  return deadlineMs !== null && <Question deadlineMs={deadlineMs} />;
}

/** Far larger than the pattern's shapes and at full contrast, because it is read through them. */
function Question({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const strength = useSettings((settings) => settings.strength.confirmedPercent);
  const seconds = Math.ceil(useRemainingMs(deadlineMs) / MS_PER_SECOND);
  const sendAnswer = (isReadable: boolean): void =>
    runtime.send({ type: 'strengthConfirmationAnswered', isReadable });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => sendAnswer(false)}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" allowFontScaling={false} style={[styles.text, styles.question]}>
            {t('controls.confirmation.question')}
          </Text>
          <Text allowFontScaling={false} style={[styles.text, styles.countdown, TABULAR_DIGITS]}>
            {t('controls.confirmation.countdown', { strength, seconds })}
          </Text>
          <AnswerButton label={t('controls.confirmation.yes')} onPress={() => sendAnswer(true)} />
          <AnswerButton label={t('controls.confirmation.no')} onPress={() => sendAnswer(false)} />
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}

function AnswerButton({ label, onPress }: Action): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text allowFontScaling={false} style={[styles.text, styles.answer]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: HIGH_CONTRAST_COLORS.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  text: { color: HIGH_CONTRAST_COLORS.text, fontWeight: '900', textAlign: 'center' },
  question: { fontSize: 60, lineHeight: 66 },
  countdown: { fontSize: 28, lineHeight: 34 },
  button: {
    padding: SPACING.md,
    borderRadius: RADIUS.xxl,
    backgroundColor: HIGH_CONTRAST_COLORS.text,
  },
  pressed: { opacity: 0.7 },
  answer: { color: HIGH_CONTRAST_COLORS.background, fontSize: 56, lineHeight: 64 },
});
