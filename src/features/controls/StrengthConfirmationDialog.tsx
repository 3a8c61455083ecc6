import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime, useSettings, useSnapshot } from '../../components/context/AppContext';
import { useRemainingMs } from '../../components/context/useRemainingMs';
import type { Action } from '../../components/inputs/Button';
import { MS_PER_SECOND } from '../../domain/time';
import { HIGH_CONTRAST_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { getFittingFontSize } from './getFittingFontSize';

const MIN_FONT_SIZE = 56;
const OSCILLATION_DISTANCE_DP = 12;

export function StrengthConfirmationDialog(): ReactNode {
  const deadlineMs = useSnapshot(({ filter }) => filter.confirmationDeadlineMs);
  return deadlineMs !== null && <ConfirmationModal deadlineMs={deadlineMs} />;
}

/**
 * At most a fifth of the contrast passes the pattern. So the type is far larger than the pattern's
 * shapes, and it oscillates, because the eye separates a moving figure from a still mask.
 */
function ConfirmationModal({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { width, height } = useWindowDimensions();
  const strength = useSettings((settings) => settings.strength.confirmedPercent);
  const seconds = Math.ceil(useRemainingMs(deadlineMs) / MS_PER_SECOND);
  const offsetY = useSharedValue(0);
  const oscillationStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => {
    offsetY.set(withRepeat(withTiming(OSCILLATION_DISTANCE_DP, { duration: 700 }), -1, true));
  }, [offsetY]);

  const question = t('controls.confirmation.question');
  const fittingSize = getFittingFontSize(question, width - 2 * SPACING.sm);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(fittingSize, height / 8.5));
  const sendAnswer = (isReadable: boolean): void =>
    runtime.send({ type: 'strengthConfirmationAnswered', isReadable });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => sendAnswer(false)}>
      <SafeAreaView style={styles.screen}>
        <Animated.View style={[styles.fill, oscillationStyle]}>
          <ScrollView contentContainerStyle={styles.question}>
            <Text
              role="heading"
              allowFontScaling={false}
              style={[styles.text, { fontSize, lineHeight: fontSize * 1.1 }]}
            >
              {question}
            </Text>
            <Text allowFontScaling={false} style={[styles.text, styles.countdown, TABULAR_DIGITS]}>
              {t('controls.confirmation.countdown', { strength, seconds })}
            </Text>
          </ScrollView>
          <View style={styles.answers}>
            <AnswerButton label={t('controls.confirmation.no')} onPress={() => sendAnswer(false)} />
            <AnswerButton label={t('controls.confirmation.yes')} onPress={() => sendAnswer(true)} />
          </View>
        </Animated.View>
      </SafeAreaView>
    </Modal>
  );
}

function AnswerButton({ label, onPress }: Action): ReactNode {
  const { width, height } = useWindowDimensions();
  const fittingSize = getFittingFontSize(label, width / 2 - SPACING.xxl);
  const fontSize = Math.min(fittingSize, width / 5.5, height / 6);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.text, styles.answer, { fontSize }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: HIGH_CONTRAST_COLORS.background },
  question: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.sm },
  text: { color: HIGH_CONTRAST_COLORS.text, fontWeight: '900', textAlign: 'center' },
  countdown: { fontSize: 28 },
  answers: {
    flexDirection: 'row',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.xxl,
    backgroundColor: HIGH_CONTRAST_COLORS.text,
  },
  pressed: { opacity: 0.7 },
  answer: { color: HIGH_CONTRAST_COLORS.background },
});
