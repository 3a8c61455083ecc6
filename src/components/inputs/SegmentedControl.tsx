import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: NoInfer<Value>): string;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const shape = isSelected
          ? { backgroundColor: colors.primary, borderRadius: RADIUS.xl }
          : { backgroundColor: colors.surfaceContainerHigh, borderRadius: RADIUS.sm };
        return (
          <TouchableRipple
            key={value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, shape]}
          >
            <Text variant="labelLarge" color={isSelected ? 'onPrimary' : 'onSurface'} isCentered>
              {getLabel(value)}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.xxs, borderRadius: RADIUS.xl, overflow: 'hidden' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
