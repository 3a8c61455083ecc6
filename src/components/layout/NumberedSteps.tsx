import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.secondaryContainer }]}>
            <Text variant="labelLarge" color="onSecondaryContainer" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodyMedium" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, marginTop: SPACING.xs },
});
