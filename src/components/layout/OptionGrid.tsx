import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useContentWidth } from './useContentWidth';

const GAP = SPACING.xs;

interface OptionGridProps {
  minCellWidth: number;
  children: ReactElement[];
}

/** Equal cells across a screen, in rows of nearly equal length, so that none wraps alone. */
export function OptionGrid({ minCellWidth, children }: OptionGridProps): ReactNode {
  const availableWidth = useContentWidth() + GAP;
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / (minCellWidth + GAP)));
  const columnCount = Math.ceil(children.length / Math.ceil(children.length / maxColumnCount));
  const width = Math.floor(availableWidth / columnCount - GAP);
  return (
    <View style={styles.grid}>
      {children.map((option) => (
        <View key={option.key} style={{ width }}>
          {option}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
