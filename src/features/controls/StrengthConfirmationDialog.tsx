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
import { clampToRange } from '../../domain/range';
import { MS_PER_SECOND } from '../../domain/time';
import { HIGH_CONTRAST_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens';

/** The mean advance of a letter in the heaviest weight, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.6;
const MIN_FONT_SIZE = 48;
const DRIFT_DISTANCE = 12;

export function StrengthConfirmationDialog(): ReactNode {
  const deadlineMs = useSnapshot(({ filter }) => filter.confirmationDeadlineMs);
  return deadlineMs !== null && <Question deadlineMs={deadlineMs} />;
}

/**
 * At most a fifth of the contrast passes the pattern. So the type is far larger than the pattern's
 * shapes, and it drifts, because the eye separates a moving figure from a still mask.
 */
function Question({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { width, height } = useWindowDimensions();
  const strength = useSettings((settings) => settings.strength.confirmedPercent);
  const seconds = Math.ceil(useRemainingMs(deadlineMs) / MS_PER_SECOND);
  const drift = useSharedValue(0);
  const driftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drift.get() }] }));
  useEffect(() => {
    drift.set(withRepeat(withTiming(DRIFT_DISTANCE, { duration: 700 }), -1, true));
  }, [drift]);

  const question = t('controls.confirmation.question');
  const longestWordLength = Math.max(...question.split(' ').map((word) => word.length));
  const fittingSize = (width - 2 * SPACING.sm) / (longestWordLength * LETTER_WIDTH_RATIO);
  const fontSize = clampToRange(fittingSize, { min: MIN_FONT_SIZE, max: height / 8.5 });
  const sendAnswer = (isReadable: boolean): void =>
    runtime.send({ type: 'strengthConfirmationAnswered', isReadable });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => sendAnswer(false)}>
      <SafeAreaView style={styles.screen}>
        <Animated.View style={[styles.fill, driftStyle]}>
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
  const fontSize = Math.min(width / 5.5, height / 6);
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
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.xxl,
    backgroundColor: HIGH_CONTRAST_COLORS.text,
  },
  pressed: { opacity: 0.7 },
  answer: { color: HIGH_CONTRAST_COLORS.background },
});
