import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={t('onboarding.progress', { step: pageIndex + 1, total: pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: 24, backgroundColor: colors.primary }
              : { width: 8, backgroundColor: colors.inactiveTrack },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.sm, marginLeft: SPACING.sm },
  dot: { height: 8, borderRadius: RADIUS.full },
});
