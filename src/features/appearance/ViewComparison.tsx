import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsOverlayVisible } from '../../components/context/AppContext';
import { Icon } from '../../components/Icon';
import { SampleChat } from '../../components/patterns/SampleChat';
import { usePreviewOverlay } from '../../components/patterns/usePreviewOverlay';
import { Text } from '../../components/Text';
import { clampToRange } from '../../domain/range';
import type { PageTone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSetPreviewMode } from './useSetPreviewMode';

/** The same sample as the owner sees it and as an onlooker would. */
export function ViewComparison({ tone }: { tone: PageTone }): ReactNode {
  const { t } = useTranslation();
  const overlay = usePreviewOverlay();
  // The real overlay already covers these cards. It would lie sharp on top of the simulation.
  const isOverlayVisible = useIsOverlayVisible();
  return (
    <View style={styles.cards}>
      <Card caption={t('appearance.owner')}>
        <SampleChat overlay={isOverlayVisible ? null : overlay} tone={tone} />
      </Card>
      <Card caption={t('appearance.onlooker')} note={t('common.simulation')}>
        {isOverlayVisible ? (
          <SimulationButton />
        ) : (
          <SampleChat overlay={overlay} tone={tone} isOnlookerView />
        )}
      </Card>
    </View>
  );
}

interface CardProps {
  caption: string;
  note?: string;
  children: ReactNode;
}

function Card({ caption, note, children }: CardProps): ReactNode {
  const colors = useColors();
  const height = clampToRange(useWindowDimensions().height - 600, { min: 88, max: 128 });
  return (
    <View style={styles.card}>
      <View style={[styles.sample, { height, borderColor: colors.outlineVariant }]}>
        {children}
      </View>
      <Text variant="labelMedium" color="onSurfaceVariant" isCentered>
        {caption}
        {note && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {` · ${note}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

function SimulationButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const setPreviewMode = useSetPreviewMode();
  return (
    <TouchableRipple
      role="button"
      onPress={() => setPreviewMode('simulation')}
      style={[styles.simulationButton, { backgroundColor: colors.secondaryContainer }]}
    >
      <>
        <Icon name="eye-outline" color="onSecondaryContainer" />
        <Text
          variant="labelLarge"
          color="onSecondaryContainer"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {t('appearance.showSimulation')}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
  card: { flex: 1, gap: SPACING.xs },
  sample: { borderRadius: RADIUS.xl, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  simulationButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
