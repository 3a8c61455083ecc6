import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Rows and cells on one tonal surface, with large outer corners and thin gaps. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** A padded member of a `Group`, for content that is not a `Row`. */
export function GroupCell({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.cell, { backgroundColor: colors.surfaceContainer }]}>{children}</View>
  );
}

/** The shape of a `Group` for one item of a virtualized list, which has no common parent view. */
export function getGroupItemStyle(isFirst: boolean, isLast: boolean): ViewStyle {
  const topRadius = isFirst ? RADIUS.xl : RADIUS.xs;
  const bottomRadius = isLast ? RADIUS.xl : RADIUS.xs;
  return {
    overflow: 'hidden',
    marginBottom: SPACING.xxs,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xxs, borderRadius: RADIUS.xl, overflow: 'hidden' },
  cell: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.xs },
});
