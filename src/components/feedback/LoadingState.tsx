import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

export function LoadingState({ text }: { text: string }): ReactNode {
  const colors = useColors();
  return (
    <View accessible aria-busy style={styles.loadingState}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text variant="bodyLarge" color="onSurfaceVariant" isCentered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loadingState: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
