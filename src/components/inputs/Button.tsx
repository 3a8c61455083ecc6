import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Colors } from '../../theme/colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const VARIANT_COLORS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'secondaryContainer', content: 'onSecondaryContainer' },
  text: { background: 'transparent', content: 'primary' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For a text button on a coloured surface. */
  color?: keyof Colors;
  /** For a label, such as "Add", that needs its context when it is read aloud. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** Unlike Paper's button, it is at least 48 dp high and its label wraps. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant, icon, accessibilityLabel, isDisabled } = props;
  const colors = useColors();
  const color = props.color ?? VARIANT_COLORS[variant].content;
  const backgroundColor = colors[VARIANT_COLORS[variant].background];
  const isText = variant === 'text';
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <View style={[styles.content, isText ? styles.textContent : styles.containedContent]}>
        {icon && <Icon name={icon} color={color} size={20} />}
        <Text
          variant={isText ? 'labelLarge' : 'titleMedium'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.xxl, maxWidth: '100%' },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  containedContent: { minHeight: 56, paddingHorizontal: SPACING.xl },
  textContent: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
});
