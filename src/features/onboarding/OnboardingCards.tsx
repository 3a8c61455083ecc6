import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { useCompactLayout } from '../../components/layout/useCompactLayout';
import { useLayoutSize } from '../../components/layout/useLayoutSize';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { PatternsIllustration, PhonesIllustration, PowerIllustration } from './illustrations';

export const CARD_NAMES = ['permission', 'power', 'appearance'] as const;
type CardName = (typeof CARD_NAMES)[number];

const SNAP_TOLERANCE_DP = 2;

const CARDS = {
  permission: { Illustration: PhonesIllustration, noteIcon: 'lock-outline' },
  power: { Illustration: PowerIllustration, noteIcon: 'keyboard-outline' },
  appearance: { Illustration: PatternsIllustration, noteIcon: 'feather' },
} satisfies Record<CardName, { Illustration: unknown; noteIcon: IconName }>;

interface OnboardingCardsProps {
  cardIndex: number;
  onSwipe(cardIndex: number): void;
}

export function OnboardingCards({ cardIndex, onSwipe }: OnboardingCardsProps): ReactNode {
  const pagerRef = useRef<ScrollView>(null);
  const [{ width, height }, onLayout] = useLayoutSize();
  useEffect(() => {
    pagerRef.current?.scrollTo({ x: cardIndex * width });
  }, [cardIndex, width]);

  // Android also ends the momentum when one `scrollTo` interrupts another, between two cards.
  function reportSettledCard({ contentOffset }: NativeScrollEvent): void {
    const nearestIndex = Math.round(contentOffset.x / width);
    if (Math.abs(contentOffset.x - nearestIndex * width) <= SNAP_TOLERANCE_DP)
      onSwipe(nearestIndex);
  }

  return (
    <ScrollView
      ref={pagerRef}
      testID="onboarding-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      onMomentumScrollEnd={({ nativeEvent }) => reportSettledCard(nativeEvent)}
      style={styles.pager}
    >
      {CARD_NAMES.map((name, index) => (
        <View key={name} aria-hidden={index !== cardIndex} style={{ width, height }}>
          <Card name={name} />
        </View>
      ))}
    </ScrollView>
  );
}

function Card({ name }: { name: CardName }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [size, onLayout] = useLayoutSize();
  const { isShortLandscape } = useCompactLayout();
  const { Illustration, noteIcon } = CARDS[name];
  return (
    <ScrollView
      persistentScrollbar
      contentContainerStyle={[styles.card, isShortLandscape && styles.landscapeCard]}
    >
      <View
        aria-hidden
        onLayout={onLayout}
        style={[
          styles.illustration,
          !isShortLandscape && styles.stackedIllustration,
          { backgroundColor: colors.secondaryContainer },
        ]}
      >
        <Illustration size={size} />
      </View>
      <View style={[styles.texts, isShortLandscape && styles.landscapeTexts]}>
        <Text
          variant={isShortLandscape ? 'titleLarge' : 'headlineMedium'}
          role="heading"
          maxFontSizeMultiplier={1.5}
        >
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text variant={isShortLandscape ? 'bodyMedium' : 'bodyLarge'} color="onSurfaceVariant">
          {t(`onboarding.${name}.text`)}
        </Text>
        <View style={styles.note}>
          <Icon name={noteIcon} color="primary" size={20} />
          <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.noteText}>
            {t(`onboarding.${name}.note`)}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  landscapeCard: { flexDirection: 'row', gap: SPACING.sm },
  illustration: { flex: 1, borderRadius: RADIUS.xxl, overflow: 'hidden' },
  stackedIllustration: { minHeight: 140 },
  texts: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
  landscapeTexts: { flex: 3, gap: SPACING.sm },
  note: { flexDirection: 'row', gap: SPACING.sm },
  noteText: { flex: 1 },
});
