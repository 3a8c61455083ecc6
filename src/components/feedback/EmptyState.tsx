import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button, type Action } from '../inputs/Button';
import { PatternFan, type PatternTriple } from '../patterns/PatternFan';
import { Text } from '../Text';

export const ERROR_PATTERN_IDS: PatternTriple = ['triangles', 'maze', 'pebbles'];

interface EmptyStateProps {
  patternIds: PatternTriple;
  title: string;
  text: string;
  action: Action;
}

/** For a list that is empty, has no match or failed to load. */
export function EmptyState({ patternIds, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.emptyState}>
      <PatternFan patternIds={patternIds} cardWidth={60} />
      <View style={styles.texts}>
        <Text variant="titleLarge" role="heading" isCentered>
          {title}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceVariant" isCentered>
          {text}
        </Text>
      </View>
      <Button variant="tonal" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.sm,
  },
  texts: { gap: SPACING.xs, maxWidth: 320 },
});
