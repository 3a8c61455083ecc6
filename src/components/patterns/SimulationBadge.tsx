import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

/** Marks an image of what an onlooker sees, in the bottom right corner of its parent. */
export function SimulationBadge(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="labelSmall" color="inverseOnSurface" maxFontSizeMultiplier={1.3}>
        {t('common.simulation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.full,
  },
});
