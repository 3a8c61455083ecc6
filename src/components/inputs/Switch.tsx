import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const TRANSITION = { duration: 150 };

/** The Material 3 switch, which Paper does not have. The parent handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? 22 : 2, TRANSITION) },
        { scale: withTiming(isOn ? 1 : 2 / 3, TRANSITION) },
      ],
    }),
    [isOn],
  );
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline };
  const backgroundColor = isOn ? colors.onPrimary : colors.outline;
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchArea}
    >
      <SwitchIndicator isOn={isOn} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    justifyContent: 'center',
  },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
